import { Banner, Button, confirm, type IconName, useAttempt } from '@/ui';

interface DangerButtonProps {
  icon: IconName;
  label: string;
  question: { title: string; message: string; confirmLabel: string };
  onConfirmed: () => Promise<unknown>;
}

/** Asks first, and says why if it then fails. */
export function DangerButton({ icon, label, question, onConfirmed }: DangerButtonProps) {
  const { run, busy, failure } = useAttempt();
  async function ask() {
    if (await confirm({ ...question, danger: true })) await onConfirmed();
  }
  return (
    <>
      {failure && <Banner kind="error" message={failure} />}
      <Button
        variant="danger"
        icon={icon}
        label={label}
        busy={busy}
        onPress={() => run(ask)}
        style={{ alignSelf: 'flex-start' }}
      />
    </>
  );
}
