import { type AuditFile, useSaveAuditFile } from '@/data/audit';
import { errorMessage, useTranslation } from '@/i18n';
import { Button, toast } from '@/ui';

export function DownloadButton({ file, of }: { file: AuditFile; of: string }) {
  const { t } = useTranslation('reports');
  const save = useSaveAuditFile(file, (error) => toast.error(errorMessage(error)));
  return (
    <Button
      variant="quiet"
      icon="download"
      label={t('show.file')}
      aria-label={t('show.fileOf', { title: of })}
      busy={save.isPending}
      onPress={() => save.mutate()}
    />
  );
}
