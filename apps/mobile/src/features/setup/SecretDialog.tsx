import type { ComponentProps } from 'react';
import { Actions, Banner, Button, CopyField, Dialog } from '@/ui';

interface SecretDialogProps {
  title: string;
  subtitle?: string;
  warning: string;
  field: ComponentProps<typeof CopyField>;
  doneLabel: string;
  onClose: () => void;
}

/** A secret that is shown once, to be copied into another system. */
export function SecretDialog({ warning, field, doneLabel, ...dialog }: SecretDialogProps) {
  const done = <Button variant="primary" label={doneLabel} onPress={dialog.onClose} />;
  return (
    <Dialog {...dialog} footer={<Actions>{done}</Actions>}>
      <Banner kind="caution" icon="key" message={warning} />
      <CopyField {...field} />
    </Dialog>
  );
}
