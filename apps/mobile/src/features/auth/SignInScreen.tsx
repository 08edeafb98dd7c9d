import { SignIn } from '@timekeeping/contract';
import { Redirect } from 'expo-router';
import { signIn, useSession } from '@/data/session';
import { useWantedPage } from '@/features/shell/detour';
import { useTranslation } from '@/i18n';
import { FormActions, Screen, TextField, useForm } from '@/ui';

export function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { account, expired } = useSession();
  const wanted = useWantedPage();
  const form = useForm(SignIn, { email: account?.user.email ?? '', password: '' }, signIn);
  if (account && !expired) return <Redirect href={wanted} />;
  return (
    <Screen title={t('signIn.title')} width="narrow">
      <TextField kind="email" label={t('common:word.email')} {...form.field('email')} />
      <TextField kind="password" label={t('common:word.password')} {...form.field('password')} />
      <FormActions block form={form} submitLabel={t('signIn.title')} />
    </Screen>
  );
}
