import { TypedPassword } from '@timekeeping/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { useSession } from '@/data/session';
import { linkSso, pendingTrip, type SsoReturn, signInBySso } from '@/data/sso';
import { useTranslation } from '@/i18n';
import { Banner, FormActions, Loading, Stack, TextField, toast, useAttempt, useForm } from '@/ui';
import { useSecondStep } from './CodeDialog';
import { EntryFrame } from './EntryFrame';
import { LeaveLink } from './LinkGate';
import { SsoButton } from './SsoButton';

const FAILURES = ['denied', 'failed'] as const;
const Confirmation = v.object({ password: TypedPassword });

/** Where the provider's answer arrives. */
export function SsoScreen() {
  const params = useLocalSearchParams<{ handoff?: string; failure?: string }>();
  return <Answer key={params.handoff} {...params} />;
}

function Answer({ handoff, failure }: { handoff?: string; failure?: string }) {
  const { t } = useTranslation('security');
  const [trip] = useState(pendingTrip);
  if (trip && handoff)
    return trip.linking ? <Linking {...trip} handoff={handoff} /> : <SigningIn {...trip} handoff={handoff} />;
  return (
    <EntryFrame title={t('sso.title')}>
      <Banner kind="error" message={t(`sso.${FAILURES.find((known) => known === failure) ?? 'expired'}`)} />
      {trip && <SsoButton {...trip} />}
      <LeaveLink />
    </EntryFrame>
  );
}

function SigningIn(answer: SsoReturn) {
  const { t } = useTranslation('security');
  const { attempt, dialog } = useSecondStep();
  const { run, busy, failure } = useAttempt();
  // biome-ignore lint/correctness/useExhaustiveDependencies: a handoff works once
  useEffect(() => run(() => attempt((code) => signInBySso(answer, code).then(() => router.replace(answer.next)))), []);
  return (
    <EntryFrame title={t('sso.title')}>
      {failure && <Banner kind="error" message={failure} />}
      {busy ? <Loading /> : <SsoButton {...answer} />}
      <LeaveLink />
      {dialog}
    </EntryFrame>
  );
}

function Linking(answer: SsoReturn) {
  const { t } = useTranslation(['security', 'common']);
  const email = useSession().account?.user.email;
  const form = useForm(Confirmation, { password: '' }, async ({ password }) => {
    await linkSso({ ...answer, password });
    toast.success(t('sso.linked'));
    router.replace(answer.next);
  });
  return (
    <EntryFrame title={t('sso.confirmTitle')} subtitle={t('sso.confirm', { email })}>
      <Stack role="form" gap={16}>
        <TextField kind="password" label={t('common:word.password')} {...form.field('password')} />
        <FormActions block form={form} submitLabel={t('sso.confirmAction')} />
      </Stack>
      <LeaveLink />
    </EntryFrame>
  );
}
