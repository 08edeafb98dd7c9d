import { type Import, isRunning, undoImport } from '@/data/imports';
import { useFormat, useTranslation } from '@/i18n';
import { Banner, Button, confirm, ProgressBar, Text, useAttempt } from '@/ui';
import { PrintInvitations } from './PrintInvitations';

/** An import that has started: its progress, and then what can be done with it. */
export function Outcome({ job }: { job: Import }) {
  const { t } = useTranslation('imports');
  const { run, busy, failure } = useAttempt();
  const { id, kind, status, newCount } = job;
  const what = t(`count.${kind}`, { count: newCount, number: useFormat().number(newCount) });

  async function undo() {
    const question = { title: t('undo.title', { what }), message: t(`undo.effect.${kind}`) };
    if (await confirm({ ...question, confirmLabel: t('undo.confirm'), danger: true })) await undoImport({ id });
  }

  if (isRunning(job)) {
    return (
      <>
        <Text strong>{t(`status.${status}`)}</Text>
        <ProgressBar value={job.percentDone / 100} label={t(`status.${status}`)} />
        <Text tone="muted">{t('outcome.running')}</Text>
      </>
    );
  }
  if (status === 'failed') return <Banner kind="error" title={t('status.failed')} message={t('outcome.failed')} />;
  if (status === 'undone') return <Banner title={t('status.undone')} message={t('outcome.undone', { what })} />;
  return (
    <>
      <Banner icon="check" title={t('outcome.done', { what })} message={t('outcome.fileGone')} />
      {kind === 'members' && <PrintInvitations importId={id} />}
      {failure && <Banner kind="error" message={failure} />}
      <Button icon="undo" label={t('undo.open')} busy={busy} onPress={() => run(undo)} />
    </>
  );
}
