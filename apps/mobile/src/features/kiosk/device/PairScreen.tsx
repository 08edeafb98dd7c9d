import { PairingCode } from '@timekeeping/contract';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { pairKiosk } from '@/data/kiosk/pairing';
import { ON_DEVICE } from '@/data/on-device/identity';
import { useSession } from '@/data/session';
import { EntryFrame } from '@/features/auth/EntryFrame';
import { useTranslation } from '@/i18n';
import { Banner, Button, FormActions, TextField, useForm } from '@/ui';

const Fields = v.object({ code: PairingCode });

export function PairScreen({ children }: { children?: ReactNode }) {
  const { t } = useTranslation('kiosk');
  const { server, account } = useSession();
  const form = useForm(Fields, { code: '' }, ({ code }) => server && pairKiosk(server, code));
  if (!server || server === ON_DEVICE) return <Redirect href="/sign-in" />;
  return (
    <EntryFrame title={t('pair.title')} subtitle={t('pair.subtitle')}>
      {children}
      {account && <Banner message={t('pair.signsOut', { name: account.user.displayName })} />}
      <TextField kind="code" label={t('pair.code')} autoComplete="off" {...form.field('code')} />
      <FormActions block form={form} submitLabel={t('pair.submit')} />
      <Button variant="quiet" label={t('pair.leave')} onPress={() => router.replace('/')} />
    </EntryFrame>
  );
}
