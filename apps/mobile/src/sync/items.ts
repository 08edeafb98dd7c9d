import type { Inputs } from '@timekeeping/contract';
import type { Instant, PunchType } from '@timekeeping/rules';
import type { Fix, Row } from '@/platform/ports';

/** Where an item was made. */
export interface Place {
  companyId: string;
  membershipId: string;
}

export type Delivery =
  | { state: 'pending' }
  /** `ackedAt` only ever rises, whatever the device's clock does. `held`: stored, but waiting for a manager. */
  | { state: 'synced'; ackedAt: Instant; dataEpoch: string | null; held: boolean }
  | { state: 'failed'; code: string; message: string };

// Items stay on the device across updates of the app, so a new field has to be optional.
interface Queued extends Row, Place {
  /** When it was made, by the device's clock. A punch's `deviceTime`. */
  at: Instant;
  delivery: Delivery;
}

export interface PunchItem extends Queued {
  kind: 'punch';
  type: PunchType;
  /** How far `at` was put past the device's clock, to stay after an earlier punch. */
  aheadMs?: number;
  note: string | null;
  restart: boolean;
  fix: Fix | null;
  /** The upload waits for a fix while the device's clock is in this span. */
  fixWait: { from: Instant; until: Instant } | null;
}

/** A punch for someone else. Its `membershipId` is theirs. */
interface CrewItem extends Omit<PunchItem, 'kind'> {
  kind: 'crew';
  name: string;
}

export type AnyPunch = PunchItem | CrewItem;

interface NoteItem extends Queued {
  kind: 'note';
  punchId: string;
  note: string;
}

interface JobItem extends Queued {
  kind: 'job';
  jobId: string | null;
  /** From when it holds, which may be before it was chosen. */
  from: Instant;
}

export type CorrectionRequest = Omit<Inputs['corrections']['create'], 'id'>;

export interface CorrectionItem extends Queued {
  kind: 'correction';
  request: CorrectionRequest;
}

export type OutboxItem = AnyPunch | NoteItem | JobItem | CorrectionItem;
export type Items = readonly OutboxItem[];

export const isPunch = (item: OutboxItem): item is AnyPunch => item.kind === 'punch' || item.kind === 'crew';
export const isPending = ({ delivery }: OutboxItem): boolean => delivery.state === 'pending';
export const isFailed = ({ delivery }: OutboxItem): boolean => delivery.state === 'failed';

/** Leaves out the acknowledged punches for a crew but each member's last. They are nearly all that a lead keeps. */
export function withoutPastCrew(items: Items): Items {
  const punchedLater = new Set<string>();
  const kept: OutboxItem[] = [];
  for (let index = items.length - 1; index >= 0; index--) {
    const item = items[index] as OutboxItem;
    if (item.kind === 'crew' && item.delivery.state === 'synced' && punchedLater.has(item.membershipId)) continue;
    punchedLater.add(item.membershipId);
    kept.push(item);
  }
  return kept.reverse();
}

/** The fields that put a new item at the end of the queue. */
export const queuedAfter = (items: Items, id: string, { companyId, membershipId }: Place) => ({
  id,
  seq: (items.at(-1)?.seq ?? 0) + 1,
  companyId,
  membershipId,
  delivery: { state: 'pending' } as const,
});

/** The latest acknowledgement. An answer that is asked for afterwards includes every synced item. */
export const ackedThrough = (items: Items): Instant =>
  items.reduce(
    (latest, { delivery }) => (delivery.state === 'synced' ? Math.max(latest, delivery.ackedAt) : latest),
    0,
  );

/** A clock outside the span has been changed, and the wait ends then too. */
export const awaitsFix = (item: OutboxItem, now: Instant): boolean =>
  isPunch(item) && item.fixWait !== null && item.fixWait.from <= now && now < item.fixWait.until;
