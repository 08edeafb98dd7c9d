import { OUTCOME_DAYS } from '@timekeeping/contract';
import { router } from 'expo-router';
import { hasStatus } from '@/data/errors';
import { forgetStatusToken, keptStatusToken, useDeletionOutcome } from '@/data/privacy';
import { useSession } from '@/data/session';
import { askToSignOut } from '@/features/auth/askToSignOut';
import { EntryFrame } from '@/features/auth/EntryFrame';
import { LeaveLink, LinkGate } from '@/features/auth/LinkGate';
import { useTranslation } from '@/i18n';
import { Banner, Button, QueryView } from '@/ui';
import { OutcomeCard } from './OutcomeCard';

/** Needs no account, since "done" may have erased it. */
export function StatusScreen() {
  return <LinkGate>{(statusToken) => <Status statusToken={statusToken} />}</LinkGate>;
}

function Status({ statusToken }: { statusToken: string }) {
  const { t } = useTranslation('privacy');
  const { expired } = useSession();
  const outcome = useDeletionOutcome(statusToken);

  // An expired session still has its records on the device, which signing out clears.
  async function forget() {
    forgetStatusToken();
    if (expired) await askToSignOut();
    router.replace('/');
  }

  return (
    <EntryFrame title={t('page.title')}>
      {hasStatus(outcome.error, 404) ? (
        <Banner message={t('page.gone', { days: OUTCOME_DAYS })} />
      ) : (
        <QueryView query={outcome}>{(found) => <OutcomeCard outcome={found} />}</QueryView>
      )}
      {keptStatusToken() === statusToken && <Button label={t('page.forget')} onPress={forget} />}
      <LeaveLink />
    </EntryFrame>
  );
}
