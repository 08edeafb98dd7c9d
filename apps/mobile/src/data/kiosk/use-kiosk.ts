import { createORPCClient } from '@orpc/client';
import { useQuery } from '@tanstack/react-query';
import type { Api } from '@timekeeping/contract';
import type { PunchType } from '@timekeeping/rules';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { onForeground, onReconnect, useOnline } from '@/platform/signals';
import { openOutbox } from '@/sync/current-outbox';
import { ackedThrough, type Items, isFailed, isPending, type PunchItem, queuedAfter } from '@/sync/items';
import { newOrderedId } from '@/sync/ordered-id';
import type { Outbox } from '@/sync/outbox';
import { hasCode } from '../errors';
import { createHttpLink, type Link } from '../http-link';
import { type Pairing, revisePairing, type Worker } from './pairing';
import { standingOf } from './standing';

const REFRESH_MS = 30_000;

let connection: { secret: string; api: Api; outbox: Outbox } | undefined;

/** The queue is the branch's, so a device that is paired with it again sends what was left. */
function connect({ server, branchId, secret }: Pairing) {
  if (connection?.secret === secret) return connection;
  connection?.outbox.close();
  const link = createHttpLink(server, (request, init) => fetch(request, init), {});
  // This outbox holds only punches, so its every call is an upload.
  const uploads: Link = {
    call: (_path, input, options) => link.call(['kiosks', 'upload'], { ...(input as object), secret }, options),
  };
  connection = { secret, api: createORPCClient(link), outbox: openOutbox(`kiosk ${server} ${branchId}`, uploads) };
  return connection;
}

async function refreshRoster(pairing: Pairing): Promise<null> {
  const { secret, api, outbox } = connect(pairing);
  const acked = ackedThrough(outbox.items.getState().items);
  try {
    const { people, dataEpoch, ...posting } = await api.kiosks.roster({ secret });
    revisePairing(secret, { ...posting, roster: { people, ackedThrough: acked } });
    outbox.hearEpoch(dataEpoch).catch(console.warn);
  } catch (error) {
    if (!hasCode(error, 'KIOSK_REFUSED')) throw error;
    revisePairing(secret, { revoked: true, roster: null });
  }
  return null;
}

export type Kiosk = ReturnType<typeof useKiosk>;

/** Keeps the roster fresh and the queue moving for as long as it is mounted. */
export function useKiosk(pairing: Pairing) {
  const { outbox } = connect(pairing);
  const { items, loaded } = useStore(outbox.items);
  const online = useOnline();
  const refresh = useQuery({
    queryKey: ['kiosk roster', pairing.secret],
    queryFn: () => refreshRoster(pairing),
    enabled: !pairing.revoked,
    networkMode: 'always',
    retry: false,
    staleTime: 0,
    gcTime: 0,
    refetchOnReconnect: true,
    refetchInterval: REFRESH_MS,
  });
  useEffect(() => onReconnect(outbox.syncNow), [outbox]);
  useEffect(() => onForeground(outbox.syncNow), [outbox]);
  const known = (items: Items) => ({ ...pairing, items, ackedThrough: pairing.roster?.ackedThrough ?? 0 });

  return {
    ...pairing,
    people: loaded ? pairing.roster?.people : undefined,
    waiting: items.filter(isPending).length,
    refused: items.filter(isFailed).length,
    retry: () => outbox.retry(),
    /** The roster may be out of date. */
    offline: !online || refresh.isError,
    refresh: () => refresh.refetch(),
    standingOf: (worker: Worker) => standingOf(worker, known(items), Date.now()),

    /** Resolves with the punch's time, once it is on disk. */
    async punch(worker: Worker, type: PunchType, restart: boolean) {
      const now = Date.now();
      let at = now;
      await outbox.change((items) => {
        at = Math.max(now, (standingOf(worker, known(items), now).lastPunchAt ?? -1) + 1);
        // A kiosk is never told its company: it has only one.
        const queued = queuedAfter(items, newOrderedId(), { companyId: '', membershipId: worker.membershipId });
        const bare = { note: null, fix: null, fixWait: null };
        const punch: PunchItem = { ...queued, ...bare, kind: 'punch', at, aheadMs: at - now, type, restart };
        return [...items, punch];
      });
      return at;
    },
  };
}
