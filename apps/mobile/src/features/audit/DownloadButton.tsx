import { type AuditFile, useSaveAuditFile } from '@/data/audit';
import { errorMessage } from '@/i18n';
import { toast } from '@/ui';
import { CsvButton } from '../reports/CsvButton';

export function DownloadButton({ file, of }: { file: AuditFile; of: string }) {
  const save = useSaveAuditFile(file, (error) => toast.error(errorMessage(error)));
  return <CsvButton title={of} save={save} />;
}
