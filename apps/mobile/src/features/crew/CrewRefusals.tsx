import { errorMessage, useTranslation } from '@/i18n';
import { useOutbox } from '@/sync';
import { Banner, toast } from '@/ui';
import { useItemName } from '../sync/use-item-name';
import { useNameList } from './useNameList';

/** Names the people whose punches the server refused, since they cannot see those themselves. */
export function CrewRefusals() {
  const { t } = useTranslation(['crew', 'sync']);
  const name = useItemName();
  const listOf = useNameList();
  const { failed, retry } = useOutbox();
  const refused = failed.filter(({ kind }) => kind === 'crew');
  if (refused.length === 0) return null;
  const onPress = () => retry().catch((error) => toast.error(errorMessage(error)));
  return (
    <Banner
      kind="error"
      title={t('sync:refused.title')}
      message={t('refused', { items: listOf(refused.map(name.full)) })}
      action={{ label: t('sync:refused.retry'), onPress }}
    />
  );
}
