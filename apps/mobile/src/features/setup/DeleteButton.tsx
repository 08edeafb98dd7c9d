import { useTranslation } from '@/i18n';
import { Banner, Button, confirm, toast, useAttempt } from '@/ui';

interface DeleteButtonProps {
  kind: 'branch' | 'site' | 'team' | 'department' | 'holiday' | 'job';
  name: string;
  remove: () => Promise<unknown>;
  onDeleted: () => void;
}

export function DeleteButton({ kind, name, remove, onDeleted }: DeleteButtonProps) {
  const { t } = useTranslation(['setup', 'common']);
  const { run, busy, failure } = useAttempt();

  async function ask() {
    const question = { title: t('deleting.title', { name }), message: t(`deleting.${kind}`) };
    if (!(await confirm({ ...question, confirmLabel: t('common:action.delete'), danger: true }))) return;
    await remove();
    toast.success(t('deleted'));
    onDeleted();
  }

  return (
    <>
      {failure && <Banner kind="error" message={failure} />}
      <Button
        variant="danger"
        icon="trash"
        label={t(`deleting.open.${kind}`)}
        busy={busy}
        onPress={() => run(ask)}
        style={{ alignSelf: 'flex-start' }}
      />
    </>
  );
}
