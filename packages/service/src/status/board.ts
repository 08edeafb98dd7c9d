import type { Instant } from '@timekeeping/rules';
import type { Standing } from '../access/standing.ts';
import { chunksOf } from '../db/chunks.ts';
import type { ServiceEvent } from '../events.ts';
import type { Service } from '../ports.ts';
import {
  activeStatuses,
  activeStatusesAmong,
  type MemberStatus,
  nextTurnOf,
  type StatusRow,
  statusAt,
} from './read.ts';

interface Entry {
  shown: MemberStatus;
  turnsAt: Instant;
  unsubscribe(): void;
}

function isSame(a: MemberStatus, b: MemberStatus): boolean {
  for (const field in a) if (a[field as keyof MemberStatus] !== b[field as keyof MemberStatus]) return false;
  return true;
}

/** The statuses of one scope, in memory. It hears only of its own members, and each read tells who changed. */
export function createBoard({ store, events, now }: Service, standing: Standing, onNews: () => void) {
  const entries = new Map<string, Entry>();
  const outdated = new Set<string>();

  function hear(event: ServiceEvent) {
    if (event.type !== 'status' || event.companyId !== standing.companyId) return;
    outdated.add(event.membershipId);
    onNews();
  }

  function forget(id: string): boolean {
    entries.get(id)?.unsubscribe();
    return entries.delete(id);
  }

  /** Those who were `sought` and are not among the rows have left the scope. */
  function absorb(sought: Iterable<string>, rows: StatusRow[]): string[] {
    const at = now();
    const missing = new Set(sought);
    const changed: string[] = [];
    for (const row of rows) {
      const id = row.membershipId;
      const old = entries.get(id);
      const shown = statusAt(row, at);
      missing.delete(id);
      if (!old || !isSame(old.shown, shown)) changed.push(id);
      entries.set(id, {
        shown,
        turnsAt: nextTurnOf(row, at),
        unsubscribe: old?.unsubscribe ?? events.subscribe(hear, id),
      });
    }
    return changed.concat([...missing].filter(forget));
  }

  return {
    size: () => entries.size,
    get: (id: string) => entries.get(id)?.shown,
    all: () => Array.from(entries.values(), ({ shown }) => shown),

    async readAll(): Promise<string[]> {
      outdated.clear();
      // Someone whom this read is about to find may punch while it runs.
      const unsubscribe = events.subscribe(hear);
      try {
        return absorb(entries.keys(), await activeStatuses(store.db, standing).execute());
      } finally {
        unsubscribe();
        for (const id of outdated) if (!entries.has(id)) outdated.delete(id);
      }
    },

    async readOutdated(): Promise<string[]> {
      const at = now();
      for (const [id, { turnsAt }] of entries) if (turnsAt <= at) outdated.add(id);
      const ids = [...outdated];
      outdated.clear();
      const rows: StatusRow[] = [];
      for (const chunk of chunksOf(ids)) {
        rows.push(...(await activeStatusesAmong(store.db, standing, chunk).execute()));
      }
      return absorb(ids, rows);
    },

    close() {
      for (const id of entries.keys()) forget(id);
    },
  };
}
