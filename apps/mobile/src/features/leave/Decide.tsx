import { Decision } from '@timekeeping/contract';
import { useState } from 'react';
import { decideLeave, type LeaveRequest } from '@/data/leave';
import { useTranslation } from '@/i18n';
import { Banner, Button, FormDialog, Row, TextField, toast, useAttempt, useForm } from '@/ui';
import { useLeaveWords } from './useLeaveWords';

interface DecideProps {
  request: LeaveRequest;
  name: string;
}

function RejectDialog({ request, name, onClose }: DecideProps & { onClose: () => void }) {
  const { t } = useTranslation('leave');
  const subtitle = `${name} · ${useLeaveWords().when(request)}`;
  const form = useForm(Decision, { status: 'rejected', comment: '' }, async (decision) => {
    await decideLeave({ id: request.id, ...decision });
    toast.success(t('decide.rejected'));
    onClose();
  });
  return (
    <FormDialog
      danger
      form={form}
      title={t('decide.rejectTitle')}
      subtitle={subtitle}
      submitLabel={t('decide.reject')}
      onClose={onClose}
    >
      <TextField {...form.field('comment')} autoFocus multiline label={t('decide.comment')} />
    </FormDialog>
  );
}

export function Decide({ request, name }: DecideProps) {
  const { t } = useTranslation('leave');
  const [rejecting, setRejecting] = useState(false);
  const { run, busy, failure } = useAttempt();
  const about = { name, when: useLeaveWords().when(request) };

  async function approve() {
    await decideLeave({ id: request.id, status: 'approved' });
    toast.success(t('decide.approved'));
  }

  return (
    <>
      {failure && <Banner kind="error" message={failure} />}
      <Row wrap>
        <Button
          variant="primary"
          icon="check"
          label={t('decide.approve')}
          aria-label={t('decide.approveFor', about)}
          busy={busy}
          onPress={() => run(approve)}
        />
        <Button
          label={t('decide.reject')}
          aria-label={t('decide.rejectFor', about)}
          onPress={() => setRejecting(true)}
        />
      </Row>
      {rejecting && <RejectDialog request={request} name={name} onClose={() => setRejecting(false)} />}
    </>
  );
}
