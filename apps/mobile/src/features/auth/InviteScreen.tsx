import type { Outputs } from '@timekeeping/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useAcceptInvite, useInvitePreview } from '@/data/account';
import { isRefusal } from '@/data/errors';
import { useSession } from '@/data/session';
import { errorMessage, useTranslation } from '@/i18n';
import { Banner, Button, Loading, QueryView, Text } from '@/ui';
import { askToSignOut } from './askToSignOut';
import { EntryFrame } from './EntryFrame';
import { LeaveLink, LinkGate } from './LinkGate';
import { OpenInApp } from './OpenInApp';
import { ServerLine } from './ServerLine';
import { SignInForm } from './SignInForm';
import { SignUpForm } from './SignUpForm';
import { SsoButton } from './SsoButton';

const toPunch = () => router.replace('/');

export function InviteScreen() {
  return <LinkGate>{(inviteToken) => <Invitation key={inviteToken} inviteToken={inviteToken} />}</LinkGate>;
}

function Invitation({ inviteToken }: { inviteToken: string }) {
  const { t } = useTranslation(['auth', 'common', 'auditor']);
  const { account, expired, server } = useSession();
  const preview = useInvitePreview(inviteToken);
  const accept = useAcceptInvite(inviteToken, toPunch);
  const joining = accept.isPending || accept.isSuccess;

  if (!joining && isRefusal(preview.error)) {
    return (
      <EntryFrame title={t('invite.dead')} subtitle={errorMessage(preview.error)}>
        <LeaveLink />
      </EntryFrame>
    );
  }
  if (joining || !preview.data) {
    return (
      <EntryFrame title={t('invite.plainTitle')}>
        {joining ? <Loading /> : <QueryView query={preview}>{() => null}</QueryView>}
      </EntryFrame>
    );
  }

  const { companyName, branchName, role } = preview.data;
  const canAccept = account?.server === server && !expired;
  return (
    <EntryFrame
      title={t('invite.title', { companyName })}
      subtitle={
        role === 'auditor'
          ? t('auditor:invitation')
          : t('invite.subtitle', { branchName, role: t(`common:role.${role}`) })
      }
    >
      <ServerLine server={server} />
      {accept.error && <Banner kind="error" message={errorMessage(accept.error)} />}
      {account ? (
        <>
          <Text>{canAccept ? t('signedInAs', { email: account.user.email }) : t('invite.signOutFirst')}</Text>
          {canAccept && <Button variant="primary" label={t('invite.accept')} onPress={accept.mutate} />}
          <Button label={t(canAccept ? 'invite.otherAccount' : 'signOut.title')} onPress={askToSignOut} />
          <LeaveLink />
        </>
      ) : (
        <JoinForms invitation={preview.data} inviteToken={inviteToken} onSignedIn={() => accept.mutate()} />
      )}
      <OpenInApp inviteToken={inviteToken} />
    </EntryFrame>
  );
}

interface JoinFormsProps {
  invitation: Outputs['invites']['preview'];
  inviteToken: string;
  onSignedIn: () => void;
}

function JoinForms({ invitation: { email, hasAccount }, inviteToken, onSignedIn }: JoinFormsProps) {
  const { t } = useTranslation('auth');
  const [signingIn, setSigningIn] = useState(hasAccount);
  return (
    <>
      {signingIn ? (
        <SignInForm email={email} submitLabel={t('invite.signIn')} onSignedIn={onSignedIn} />
      ) : (
        <SignUpForm email={email} link={{ inviteToken }} submitLabel={t('invite.signUp')} onSignedUp={toPunch} />
      )}
      <SsoButton inviteToken={inviteToken} next="/" />
      {!hasAccount && (
        <Button
          variant="quiet"
          label={t(signingIn ? 'needAccount' : 'haveAccount')}
          onPress={() => setSigningIn(!signingIn)}
        />
      )}
    </>
  );
}
