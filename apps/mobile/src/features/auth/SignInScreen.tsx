import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useServerOffer } from '@/data/account';
import { canChooseServer, useSession } from '@/data/session';
import { KioskOffer } from '@/features/kiosk/KioskOffer';
import { DeviceModeOffer } from '@/features/local/DeviceModeOffer';
import { KeptStatusLink } from '@/features/privacy/KeptStatusLink';
import { useWantedPage } from '@/features/shell/detour';
import { useTranslation } from '@/i18n';
import { Banner, Button, Row } from '@/ui';
import { EntryFrame } from './EntryFrame';
import { ForgotPasswordDialog } from './ForgotPasswordDialog';
import { LeaveLink } from './LinkGate';
import { ServerForm } from './ServerForm';
import { ServerLine } from './ServerLine';
import { SignInForm } from './SignInForm';
import { SignUpForm } from './SignUpForm';
import { SsoButton } from './SsoButton';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const { account, expired, server } = useSession();
  const wanted = useWantedPage();
  const offer = useServerOffer();
  const [step, setStep] = useState<'signIn' | 'signUp' | 'server' | 'forgot'>('signIn');
  const toSignIn = () => setStep('signIn');

  if (account && !expired) return <Redirect href={wanted} />;

  if (!server || step === 'server') {
    return (
      <EntryFrame title={t('server.title')} subtitle={t('server.subtitle')}>
        <ServerForm server={server} onChosen={toSignIn} />
        {!account && <DeviceModeOffer />}
      </EntryFrame>
    );
  }

  const serverLine = <ServerLine server={server} onChange={() => setStep('server')} />;
  if (step === 'signUp') {
    return (
      <EntryFrame key={step} title={t('signUp.title')} subtitle={t('signUp.subtitle')}>
        {serverLine}
        <SignUpForm submitLabel={t('signUp.submit')} />
        <Button variant="quiet" label={t('haveAccount')} onPress={toSignIn} />
      </EntryFrame>
    );
  }

  return (
    <EntryFrame title={t('signIn.title')} subtitle={account ? t('expired.message') : undefined}>
      {serverLine}
      {canChooseServer && offer.isError && <Banner kind="caution" message={t('server.silent')} />}
      {offer.data?.firstRun && !offer.data.signUpOpen && (
        <Banner title={t('firstRun.title')} message={t('firstRun.message')} />
      )}
      <SignInForm email={account?.user.email} submitLabel={t('signIn.title')} />
      <SsoButton next={wanted} />
      <Row wrap gap={0} justify="center">
        <Button variant="quiet" label={t('forgot.title')} onPress={() => setStep('forgot')} />
        {offer.data?.signUpOpen && (
          <Button variant="quiet" label={t('signUp.title')} onPress={() => setStep('signUp')} />
        )}
        <KioskOffer />
      </Row>
      <KeptStatusLink />
      {account ? <LeaveLink /> : <DeviceModeOffer />}
      {step === 'forgot' && <ForgotPasswordDialog onClose={toSignIn} />}
    </EntryFrame>
  );
}
