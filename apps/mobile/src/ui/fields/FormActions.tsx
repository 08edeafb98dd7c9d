import { useTranslation } from '@/i18n';
import { Actions } from '../Actions';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Stack } from '../layout';
import type { Submittable } from './useForm';

export interface FormActionsProps {
  form: Submittable;
  /** "Save" unless given. */
  submitLabel?: string;
  danger?: boolean;
  onCancel?: () => void;
  /** One button across the whole width, also on desktops. */
  block?: boolean;
}

export function FormActions({ form, submitLabel, danger, onCancel, block }: FormActionsProps) {
  const { t } = useTranslation();
  const submit = (
    <Button
      variant={danger ? 'danger' : 'primary'}
      label={submitLabel ?? t('action.save')}
      busy={form.busy}
      onPress={form.submit}
    />
  );
  return (
    <Stack>
      {form.failure ? <Banner kind="error" message={form.failure} /> : null}
      {block ? (
        submit
      ) : (
        <Actions>
          {onCancel && <Button label={t('action.cancel')} onPress={onCancel} />}
          {submit}
        </Actions>
      )}
    </Stack>
  );
}
