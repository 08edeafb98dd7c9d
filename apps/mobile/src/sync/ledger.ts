import { DAY, type Instant } from '@timekeeping/rules';
import type { Fix } from '@/platform/ports';
import {
  ackedThrough,
  awaitsFix,
  type Delivery,
  type Items,
  isFailed,
  isPending,
  isPunch,
  type OutboxItem,
} from './items';

const KEEP_ACKNOWLEDGED_MS = 35 * DAY;

export type Verdict = { id: string } & ({ held: boolean } | { code: string; message: string });

const requeue = (items: Items, chosen: (item: OutboxItem) => boolean): Items =>
  items.map((item) => (chosen(item) ? { ...item, delivery: { state: 'pending' } } : item));

/** A fix that comes late, as after the phone has slept, would be of another place. */
export const attachFix = (items: Items, ids: ReadonlySet<string>, fix: Fix | null, now: Instant): Items =>
  items.map((item) =>
    ids.has(item.id) && isPunch(item) && isPending(item)
      ? { ...item, fix: awaitsFix(item, now) ? fix : null, fixWait: null }
      : item,
  );

/** Records the server's verdicts, and lets go of what it has had for 35 days. */
export function settle(items: Items, verdicts: readonly Verdict[], dataEpoch: string | null, now: Instant): Items {
  const ackedAt = Math.max(now, ackedThrough(items) + 1);
  const deliveries = new Map<string, Delivery>(
    verdicts.map(({ id, ...verdict }) => [
      id,
      'held' in verdict ? { state: 'synced', ackedAt, dataEpoch, ...verdict } : { state: 'failed', ...verdict },
    ]),
  );
  return items
    .filter(({ delivery }) => delivery.state !== 'synced' || now - delivery.ackedAt <= KEEP_ACKNOWLEDGED_MS)
    .map((item) => {
      const delivery = deliveries.get(item.id);
      return delivery && isPending(item) ? { ...item, delivery } : item;
    });
}

/** A server with a new epoch was restored from a backup, and may have lost the item. */
export const mayBeLost = ({ delivery }: OutboxItem, dataEpoch: string): boolean =>
  delivery.state === 'synced' && delivery.dataEpoch !== dataEpoch;

export const requeueLost = (items: Items, dataEpoch: string): Items =>
  requeue(items, (item) => mayBeLost(item, dataEpoch));

/** One failed item with the notes on it, or all of them. */
export const requeueFailed = (items: Items, id?: string): Items =>
  requeue(items, (item) => isFailed(item) && (!id || item.id === id || (item.kind === 'note' && item.punchId === id)));

/** A punch is somebody's wages, so only a note or a request can be given up. */
export const discardFailed = (items: Items, id: string): Items =>
  items.filter((item) => item.id !== id || isPunch(item) || !isFailed(item));

/** The epoch of the latest acknowledgement. */
export function lastEpoch(items: Items): string | null {
  const latest = ackedThrough(items);
  for (const { delivery } of items) {
    if (delivery.state === 'synced' && delivery.ackedAt === latest) return delivery.dataEpoch;
  }
  return null;
}
