import { useTranslation } from '@/i18n';
import { toast } from '@/ui';
import { DangerButton } from './DangerButton';

interface DeleteButtonProps {
  kind: 'branch' | 'site' | 'team' | 'department' | 'holiday' | 'job';
  name: string;
  remove: () => Promise<unknown>;
  onDeleted: () => void;
}

export function DeleteButton({ kind, name, remove, onDeleted }: DeleteButtonProps) {
  const { t } = useTranslation(['setup', 'common']);
  return (
    <DangerButton
      icon="trash"
      label={t(`deleting.open.${kind}`)}
      question={{
        title: t('deleting.title', { name }),
        message: t(`deleting.${kind}`),
        confirmLabel: t('common:action.delete'),
      }}
      onConfirmed={async () => {
        await remove();
        toast.success(t('deleted'));
        onDeleted();
      }}
    />
  );
}
