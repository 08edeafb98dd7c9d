import { router } from 'expo-router';
import { useServerOffer } from '@/data/account';
import { useSession } from '@/data/session';
import { useTranslation } from '@/i18n';
import { EntryFrame } from './EntryFrame';
import { LeaveLink, LinkGate } from './LinkGate';
import { ServerLine } from './ServerLine';
import { SignUpForm } from './SignUpForm';

export function FirstAccountScreen() {
  return <LinkGate>{(setupToken) => <FirstAccount setupToken={setupToken} />}</LinkGate>;
}

function FirstAccount({ setupToken }: { setupToken: string }) {
  const { t } = useTranslation('auth');
  const { server } = useSession();
  if (useServerOffer().data?.firstRun === false) {
    return (
      <EntryFrame title={t('setup.done')} subtitle={t('setup.doneAdvice')}>
        <LeaveLink />
      </EntryFrame>
    );
  }
  return (
    <EntryFrame title={t('setup.title')} subtitle={t('setup.subtitle')}>
      <ServerLine server={server} />
      <SignUpForm
        link={{ setupToken }}
        submitLabel={t('signUp.submit')}
        onSignedUp={() => router.replace('/workspaces')}
      />
    </EntryFrame>
  );
}
