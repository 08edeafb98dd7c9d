import { NewPassword } from '@timekeeping/contract';
import { router } from 'expo-router';
import * as v from 'valibot';
import { resetPassword, useSession } from '@/data/session';
import { useTranslation } from '@/i18n';
import { FormActions, Stack, TextField, toast, useForm } from '@/ui';
import { useSecondStep } from './CodeDialog';
import { EntryFrame } from './EntryFrame';
import { LeaveLink, LinkGate } from './LinkGate';
import { ServerLine } from './ServerLine';

const Reset = v.object({ password: NewPassword });

export function ResetScreen() {
  return <LinkGate>{(resetToken) => <ResetForm resetToken={resetToken} />}</LinkGate>;
}

function ResetForm({ resetToken }: { resetToken: string }) {
  const { t } = useTranslation('auth');
  const { attempt, dialog } = useSecondStep();
  const form = useForm(Reset, { password: '' }, ({ password }) =>
    attempt(async (code) => {
      const { email } = await resetPassword({ resetToken, password, code });
      toast.success(t('passwordChanged'), email);
      router.replace('/');
    }),
  );
  return (
    <EntryFrame title={t('reset.title')} subtitle={t('reset.subtitle')}>
      <ServerLine server={useSession().server} />
      <Stack role="form" gap={16}>
        <TextField kind="newPassword" label={t('newPassword')} hint={t('passwordHint')} {...form.field('password')} />
        <FormActions block form={form} submitLabel={t('reset.submit')} />
      </Stack>
      <LeaveLink />
      {dialog}
    </EntryFrame>
  );
}
