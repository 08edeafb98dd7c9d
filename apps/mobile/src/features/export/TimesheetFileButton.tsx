import type { Period } from '@timekeeping/rules';
import { useSaveTimesheet } from '@/data/exports';
import { useIsOnDevice } from '@/data/on-device';
import { errorMessage, useFormat, useTranslation } from '@/i18n';
import { Button, toast } from '@/ui';

/** One member's PDF to sign, which only a server can make. */
export function TimesheetFileButton({ membershipId, period }: { membershipId: string; period: Period }) {
  const { languageTag } = useFormat();
  const { t } = useTranslation('export');
  const save = useSaveTimesheet((error) => toast.error(errorMessage(error)));
  if (useIsOnDevice()) return null;
  return (
    <Button
      icon="file"
      label={t('ownTimesheet')}
      busy={save.isPending}
      onPress={() => save.mutate({ membershipId, from: period.from, to: period.to, language: languageTag })}
      style={{ alignSelf: 'flex-start' }}
    />
  );
}
