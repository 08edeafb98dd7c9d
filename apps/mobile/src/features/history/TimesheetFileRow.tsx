import { useSaveTimesheet } from '@/data/exports';
import type { DateRange } from '@/data/history';
import { errorMessage, useFormat, useTranslation } from '@/i18n';
import { ListRow, toast } from '@/ui';

export function TimesheetFileRow({ membershipId, range }: { membershipId: string; range: DateRange }) {
  const { t } = useTranslation(['export', 'history']);
  const { languageTag: language, dateRange } = useFormat();
  const save = useSaveTimesheet((error) => toast.error(errorMessage(error)));
  return (
    <ListRow
      icon="download"
      title={t('ownTimesheet')}
      subtitle={save.isPending ? t('history:makingFile') : dateRange(range.from, range.to)}
      onPress={() => save.isPending || save.mutate({ membershipId, ...range, language })}
    />
  );
}
