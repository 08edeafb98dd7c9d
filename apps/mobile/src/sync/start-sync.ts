import { query } from '@/data/api';
import { meQuery } from '@/data/me';
import { queryClient } from '@/data/query-client';
import { session } from '@/data/session';
import { onForeground, onReconnect } from '@/platform/signals';
import { currentOutbox, outboxOf, syncNow } from './current-outbox';

function refreshRecords(): void {
  queryClient.invalidateQueries({ queryKey: query.punches.clock.key() });
  queryClient.invalidateQueries({ queryKey: query.history.key() });
  queryClient.invalidateQueries({ queryKey: query.crew.list.key() });
}

/** Every fresh answer about the user tells whether the server has been restored from a backup. */
const watchEpoch = () =>
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const me = queryClient.getQueryCache().find({ queryKey: meQuery.queryKey });
    const dataEpoch = event.query === me && queryClient.getQueryData(meQuery.queryKey)?.dataEpoch;
    if (dataEpoch) currentOutbox()?.hearEpoch(dataEpoch).catch(console.warn);
  });

/** Ties the signed-in user's outbox to the device's signals and to the queries. Returns a way to stop. */
export function startSync(): () => void {
  let stopRefreshing = currentOutbox()?.onSettled(refreshRecords);
  const stops = [
    () => stopRefreshing?.(),
    onReconnect(syncNow),
    onForeground(syncNow),
    watchEpoch(),
    session.store.subscribe(({ account, expired }, was) => {
      if (account !== was.account) {
        stopRefreshing?.();
        if (was.account) outboxOf(was.account).close();
        stopRefreshing = currentOutbox()?.onSettled(refreshRecords);
      } else if (was.expired && !expired) {
        syncNow();
      }
    }),
  ];
  return () => {
    for (const stop of stops) stop();
  };
}
