import type { PunchItem } from '@/sync/items';
import type { Outbox } from '@/sync/outbox';
import type { KeptReceipt } from './kept';

const BARE = { kind: 'punch', note: null, fix: null, fixWait: null, delivery: { state: 'pending' } } as const;

/** Sends again what a restore has lost. A punch that has left the outbox is rebuilt, without its note and location. */
export async function resend(outbox: Outbox, lost: readonly KeptReceipt[], dataEpoch: string): Promise<void> {
  await outbox.change((items) => {
    const queued = new Set(items.map(({ id }) => id));
    const rebuilt: PunchItem[] = [];
    for (const { punchId: id, type, at, swipe } of lost) {
      if (!swipe || queued.has(id)) continue;
      queued.add(id);
      rebuilt.unshift({ ...BARE, ...swipe, id, type, at, seq: ((rebuilt[0] ?? items[0])?.seq ?? 0) - 1 });
    }
    return [...rebuilt, ...items];
  });
  await outbox.hearEpoch(dataEpoch);
}
