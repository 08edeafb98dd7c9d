import { Reason } from '@timekeeping/contract';
import * as v from 'valibot';
import { useWorkspace } from '@/data/me';
import { type Lock, reopenPeriod } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { FormDialog, Text, TextField, toast, useForm } from '@/ui';

const Reopening = v.object({ reason: Reason });

export function ReopenDialog({ lock, onClose }: { lock: Lock; onClose: () => void }) {
  const { t } = useTranslation(['timesheets', 'common']);
  const { companyId } = useWorkspace();
  const form = useForm(Reopening, { reason: '' }, async ({ reason }) => {
    await reopenPeriod({ companyId, id: lock.id, reason });
    toast.success(t('reopen.done'));
    onClose();
  });
  return (
    <FormDialog
      danger
      title={t('reopen.title')}
      subtitle={useFormat().dateRange(lock.from, lock.to)}
      form={form}
      submitLabel={t('reopen.submit')}
      onClose={onClose}
    >
      <Text>{t('reopen.effect')}</Text>
      <TextField
        label={t('common:word.reason')}
        hint={t('reopen.hint')}
        multiline
        maxLength={500}
        {...form.field('reason')}
      />
    </FormDialog>
  );
}
