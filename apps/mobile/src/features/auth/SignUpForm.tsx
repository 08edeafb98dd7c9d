import { SignUp } from '@timekeeping/contract';
import { signUp } from '@/data/session';
import { useTranslation } from '@/i18n';
import { FormActions, Stack, TextField, useForm } from '@/ui';

interface SignUpFormProps {
  email?: string | null;
  link?: { inviteToken: string } | { setupToken: string };
  submitLabel: string;
  onSignedUp?: () => void;
}

export function SignUpForm({ email, link, submitLabel, onSignedUp }: SignUpFormProps) {
  const { t } = useTranslation(['auth', 'common']);
  const form = useForm(SignUp, { displayName: '', email: email ?? '', password: '' }, (values) =>
    signUp({ ...values, ...link }).then(onSignedUp),
  );
  return (
    <Stack role="form" gap={16}>
      <TextField kind="name" autoComplete="name" label={t('yourName')} {...form.field('displayName')} />
      <TextField kind="email" autoComplete="username" label={t('common:word.email')} {...form.field('email')} />
      <TextField
        kind="newPassword"
        label={t('common:word.password')}
        hint={t('passwordHint')}
        {...form.field('password')}
      />
      <FormActions block form={form} submitLabel={submitLabel} />
    </Stack>
  );
}
