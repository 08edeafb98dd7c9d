import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { parseServerAddress } from '@/data/server-address';
import { canChooseServer, setServer, useSession } from '@/data/session';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui';
import { EntryFrame } from './EntryFrame';
import { ServerLine } from './ServerLine';

export function LeaveLink() {
  const { t } = useTranslation('auth');
  const { account } = useSession();
  return (
    <Button variant="quiet" label={t(account ? 'link.toApp' : 'link.toSignIn')} onPress={() => router.replace('/')} />
  );
}

/** Reads a link's secret. A link that names another server changes nothing until the person has seen that address. */
export function LinkGate({ children }: { children: (token: string) => ReactNode }) {
  const { t } = useTranslation(['auth', 'common']);
  const params = useLocalSearchParams<{ '#'?: string; token?: string; server?: string }>();
  const session = useSession();
  const token = new URLSearchParams(params['#']).get('token') ?? params.token;
  const server = canChooseServer && params.server ? parseServerAddress(String(params.server))?.server : session.server;

  if (typeof token !== 'string' || !token || !server) {
    return (
      <EntryFrame title={t('link.incomplete')} subtitle={t('link.incompleteAdvice')}>
        <LeaveLink />
      </EntryFrame>
    );
  }
  if (server === session.server) return children(token);
  return (
    <EntryFrame title={t('link.checkServer')} subtitle={t('link.checkServerAdvice')}>
      <ServerLine server={server} />
      <Button variant="primary" label={t('common:action.continue')} onPress={() => setServer(server)} />
      <LeaveLink />
    </EntryFrame>
  );
}
