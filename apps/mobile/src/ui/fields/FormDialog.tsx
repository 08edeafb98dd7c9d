import { closeUnlessKept, Dialog, type DialogProps } from '../Dialog';
import { FormActions, type FormActionsProps } from './FormActions';

type FormDialogProps = Omit<DialogProps, 'dirty' | 'footer'> &
  Pick<FormActionsProps, 'form' | 'submitLabel' | 'danger'>;

/** A form in a dialog. The form's `save` closes it, so a failed save leaves it open. */
export function FormDialog({ form, submitLabel, danger, ...dialog }: FormDialogProps) {
  const cancel = () => closeUnlessKept(form.dirty, dialog.onClose);
  return (
    <Dialog
      {...dialog}
      dirty={form.dirty}
      footer={<FormActions form={form} submitLabel={submitLabel} danger={danger} onCancel={cancel} />}
    />
  );
}
