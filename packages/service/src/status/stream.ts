import { STATUS_HEARTBEAT_MS } from '@timekeeping/contract';
import { type Standing, standingIn } from '../access/standing.ts';
import { loadViewer } from '../access/viewer.ts';
import { auditorGate } from '../auditors/gate.ts';
import { createBell } from '../bell.ts';
import type { Service } from '../ports.ts';
import { joinFeed, scopeKeyOf } from './feed.ts';

/** A snapshot of one scope, then its changes. Changes merge while the client is slow, so none pile up. */
async function* eventsOf(service: Service, standing: Standing, signal: AbortSignal | undefined) {
  const bell = createBell();
  const pending = new Set<string>();
  let ready = false;
  let failure: unknown;
  const { board, leave } = joinFeed(service, standing, {
    hear(ids) {
      ready = true;
      for (const id of ids) pending.add(id);
      bell.ring();
    },
    fail(error) {
      failure = error;
      bell.ring();
    },
  });
  signal?.addEventListener('abort', bell.ring);

  try {
    for (let begun = false; ; ) {
      await bell.sleep(STATUS_HEARTBEAT_MS);
      if (signal?.aborted) return;
      if (failure) throw failure;
      if (!ready) continue;
      const ids = begun ? [...pending] : [];
      pending.clear();
      yield {
        type: begun ? ('change' as const) : ('snapshot' as const),
        at: service.now(),
        members: begun ? ids.flatMap((id) => board.get(id) ?? []) : board.all(),
        removed: ids.filter((id) => !board.get(id)),
      };
      begun = true;
    }
  } finally {
    signal?.removeEventListener('abort', bell.ring);
    leave();
  }
}

/**
 * Each event is checked as a request would be, after it was read and before it is sent. A reader whose scope has
 * changed starts again with a snapshot, and one who has lost the hub or their session gets a direct read's error.
 */
export async function* streamStatuses(service: Service, sessionId: string, first: Standing, signal?: AbortSignal) {
  let standing = first;
  while (!signal?.aborted) {
    const scope = scopeKeyOf(standing);
    for await (const event of eventsOf(service, standing, signal)) {
      const gate = auditorGate(await loadViewer(service.store.db, sessionId), 'status.stream', service.now());
      standing = standingIn(gate.viewer, first.companyId, 'team_lead');
      if (scopeKeyOf(standing) !== scope) break;
      yield gate.release(event);
    }
  }
}
