import { SignIn } from '@timekeeping/contract';
import { signIn } from '@/data/session';
import { useTranslation } from '@/i18n';
import { FormActions, Stack, TextField, useForm } from '@/ui';
import { useSecondStep } from './CodeDialog';

interface SignInFormProps {
  email?: string | null;
  submitLabel: string;
  onSignedIn?: () => void;
}

export function SignInForm({ email, submitLabel, onSignedIn }: SignInFormProps) {
  const { t } = useTranslation();
  const { attempt, dialog } = useSecondStep();
  const form = useForm(SignIn, { email: email ?? '', password: '' }, (values) =>
    attempt((code) => signIn({ ...values, code }).then(onSignedIn)),
  );
  return (
    // In a browser this is a <form>, which is what password managers look for.
    <Stack role="form" gap={16}>
      <TextField kind="email" autoComplete="username" label={t('word.email')} {...form.field('email')} />
      <TextField kind="password" label={t('word.password')} {...form.field('password')} />
      <FormActions block form={form} submitLabel={submitLabel} />
      {dialog}
    </Stack>
  );
}
