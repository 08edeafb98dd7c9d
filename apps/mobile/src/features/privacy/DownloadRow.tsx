import { useSaveOwnData } from '@/data/privacy';
import { errorMessage, useTranslation } from '@/i18n';
import { ListRow, toast } from '@/ui';

export function DownloadRow() {
  const { t } = useTranslation('privacy');
  const { mutate, isPending } = useSaveOwnData((error) => toast.error(errorMessage(error)));
  return (
    <ListRow
      icon="download"
      title={t('download.title')}
      subtitle={t(isPending ? 'download.busy' : 'download.subtitle')}
      onPress={() => isPending || mutate()}
    />
  );
}
