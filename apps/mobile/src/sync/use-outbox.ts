import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '@/data/me';
import { useSession } from '@/data/session';
import { outboxOf, syncNow } from './current-outbox';
import { type CorrectionRequest, type Items, isFailed, isPending } from './items';
import type { Outbox } from './outbox';

/** A screen may render once more after sign-out, before its layout removes it. */
export function useOwnOutbox(): Outbox {
  const last = useRef<ReturnType<typeof useSession>['account']>(null);
  last.current = useSession().account ?? last.current;
  if (!last.current) throw new Error('The outbox needs a signed-in user');
  return outboxOf(last.current);
}

/** The user's items of every workspace, oldest first, but not a crew's past ones. Each names its `membershipId`. */
export function useOutbox() {
  const outbox = useOwnOutbox();
  const { companyId } = useWorkspace();
  const { current: items } = useStore(outbox.items);
  const problem = useStore(outbox.progress, ({ problem }) => problem);
  const [pending, failed] = useMemo(() => [items.filter(isPending), items.filter(isFailed)], [items]);
  return {
    items,
    pending,
    failed,
    /** Why the last try did not get through, or null. */
    problem,
    syncNow,
    /** One failed item, or with no id all of them. */
    retry: outbox.retry,
    /** Gives up a failed note or request. A failed punch stays. */
    discard: outbox.discard,
    /** For one's own punches. A manager's correction is a plain call, and does not queue. */
    requestCorrection: (request: CorrectionRequest) => outbox.requestCorrection(companyId, request),
  };
}

/** Hears of items as the server accepts or refuses them. The clock and `history` are refreshed without this. */
export function useOnSettled(listener: (settled: Items) => void): void {
  const outbox = useOwnOutbox();
  const hear = useEffectEvent(listener);
  useEffect(() => outbox.onSettled((settled) => hear(settled)), [outbox]);
}
