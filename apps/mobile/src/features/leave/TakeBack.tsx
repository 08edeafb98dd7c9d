import { NewLeave } from '@timekeeping/contract';
import type { LocalDate } from '@timekeeping/rules';
import { useState } from 'react';
import * as v from 'valibot';
import { cancelLeave, type LeaveRequest, withdrawLeave } from '@/data/leave';
import { useTranslation } from '@/i18n';
import { Banner, Button, DateField, FormDialog, Text, toast, useAttempt, useForm } from '@/ui';
import { useLeaveWords } from './useLeaveWords';

const AT_START = { alignSelf: 'flex-start' } as const;

export function Withdraw({ request: { id } }: { request: LeaveRequest }) {
  const { t } = useTranslation('leave');
  const { run, busy, failure } = useAttempt();
  return (
    <>
      {failure && <Banner kind="error" message={failure} />}
      <Button
        icon="undo"
        label={t('withdraw')}
        busy={busy}
        style={AT_START}
        onPress={() => run(() => withdrawLeave({ id }))}
      />
    </>
  );
}

interface CancelProps {
  request: LeaveRequest;
  /** The first date that the user may cancel. */
  earliest: LocalDate;
}

const CancelFrom = v.pick(NewLeave, ['from']);

function CancelDialog({ request, earliest, onClose }: CancelProps & { onClose: () => void }) {
  const { t } = useTranslation('leave');
  const subtitle = useLeaveWords().when(request);
  const form = useForm(CancelFrom, { from: earliest }, async ({ from }) => {
    await cancelLeave({ id: request.id, from });
    toast.success(t('cancel.done'));
    onClose();
  });
  return (
    <FormDialog
      danger
      form={form}
      title={t('cancel.open')}
      subtitle={subtitle}
      submitLabel={t('cancel.submit')}
      width={420}
      onClose={onClose}
    >
      <Text>{t('cancel.message')}</Text>
      {request.from !== request.to && (
        <DateField
          {...form.field('from')}
          label={t('cancel.from')}
          hint={t('cancel.fromHint')}
          min={earliest}
          max={request.to}
        />
      )}
    </FormDialog>
  );
}

export function Cancel(props: CancelProps) {
  const { t } = useTranslation('leave');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label={t('cancel.open')} style={AT_START} onPress={() => setOpen(true)} />
      {open && <CancelDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
