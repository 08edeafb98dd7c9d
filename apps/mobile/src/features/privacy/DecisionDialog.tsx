import { DeletionDecision } from '@timekeeping/contract';
import { type DeletionRequest, decideDeletion } from '@/data/privacy';
import { useTranslation } from '@/i18n';
import { Banner, Chips, Field, FormDialog, Stack, TextField, toast, useForm } from '@/ui';
import { EraseWarning } from './EraseWarning';

interface DecisionDialogProps {
  request: DeletionRequest;
  retentionYears: number;
  onClose: () => void;
}

export function DecisionDialog({ request: { id, name }, retentionYears, onClose }: DecisionDialogProps) {
  const { t } = useTranslation('privacy');
  // It opens on the choice that can be undone.
  const form = useForm(DeletionDecision, { status: 'refused', reason: '' }, async (decision) => {
    await decideDeletion({ id, ...decision });
    toast.success(t(`decide.saved.${decision.status}`));
    onClose();
  });
  const { status } = form.values;
  return (
    <FormDialog
      title={t('decide.title', { name })}
      form={form}
      submitLabel={t(`decide.submit.${status}`)}
      danger={status === 'done'}
      onClose={onClose}
    >
      <Stack role="form" gap={16}>
        <Field label={t('decide.decision')}>
          <Chips
            label={t('decide.decision')}
            options={DeletionDecision.entries.status.options.map((value) => ({ value, label: t(`decide.${value}`) }))}
            value={status}
            onChange={(value) => form.set('status', value)}
          />
        </Field>
        {status === 'done' ? (
          <EraseWarning retentionYears={retentionYears} />
        ) : (
          <Banner message={t('decide.refusedEffect')} />
        )}
        <TextField multiline label={t('decide.reason')} hint={t('decide.reasonHint')} {...form.field('reason')} />
      </Stack>
    </FormDialog>
  );
}
