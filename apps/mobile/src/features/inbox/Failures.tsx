import { useTranslation } from '@/i18n';
import { Banner } from '@/ui';
import type { Reviewer } from './useReviewer';

const MAX_SHOWN = 3;

export function Failures({ reviewer: { failures, dismiss } }: { reviewer: Reviewer }) {
  const { t } = useTranslation(['inbox', 'common']);
  if (failures.length === 0) return null;
  const rest = failures.length > MAX_SHOWN ? [t('more', { count: failures.length - MAX_SHOWN })] : [];
  return (
    <Banner
      kind="error"
      title={t('notDone')}
      message={[...failures.slice(0, MAX_SHOWN), ...rest].join('\n')}
      action={{ label: t('common:action.close'), onPress: dismiss }}
    />
  );
}
