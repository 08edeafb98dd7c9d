import { Platform } from 'react-native';
import { useCompany } from '@/data/company';
import { type Export, useSaveExport } from '@/data/exports';
import { useIsOnDevice } from '@/data/on-device';
import { errorMessage, useFormat, useTranslation } from '@/i18n';
import { Badge, Button, toast } from '@/ui';

const LOOKS = {
  queued: { tone: 'muted', icon: 'clock' },
  ready: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'error' },
} as const;

export function ExportStatus({ file: { status, percentDone, notices } }: { file: Export }) {
  const { t } = useTranslation('export');
  const word = status === 'failed' && notices.length > 0 ? 'refused' : status;
  const running = status === 'queued' && percentDone > 0;
  return <Badge {...LOOKS[status]} label={running ? t('status.running', { percentDone }) : t(`status.${word}`)} />;
}

export function SaveButton({ file, primary }: { file: Export; primary?: boolean }) {
  const { t } = useTranslation(['common', 'export']);
  const format = useFormat();
  const save = useSaveExport(file.id, (error) => toast.error(errorMessage(error)));
  const action = Platform.OS === 'web' ? 'download' : 'share';
  if (file.status !== 'ready') return null;
  return (
    <Button
      variant={primary ? 'primary' : 'quiet'}
      icon={action}
      label={t(`action.${action}`)}
      aria-label={
        primary
          ? undefined
          : t(`export:saveFile.${action}`, {
              kind: t(`export:format.${file.format}.name`),
              range: format.dateRange(file.from, file.to),
            })
      }
      busy={save.isPending}
      onPress={save.mutate}
    />
  );
}

/** Names whom an export covers. */
export function useCoverage(): (file: Export) => string {
  const { t } = useTranslation('export');
  const { branches = [], teams = [] } = useCompany().data ?? {};
  const everyone = t(useIsOnDevice() ? 'ownHours' : 'allBranches');
  return ({ branchId, teamId }) =>
    [branches.find(({ id }) => id === branchId), teams.find(({ id }) => id === teamId)]
      .flatMap((part) => part?.name ?? [])
      .join(' › ') || everyone;
}
