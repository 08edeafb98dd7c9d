import { allowedPunches, DEFAULT_POLICY, deadlineOf, type Instant, MAX_STINT_MS, stateAfter } from '@timekeeping/rules';
import { type Items, isFailed } from '@/sync/items';
import { instantOrNull } from '../instants';
import type { Worker } from './pairing';

interface Known {
  items: Items;
  /** The roster includes every punch acknowledged until then. */
  ackedThrough: Instant;
  timeZone: string;
}

/** The roster's word on a person, with this kiosk's punches that it does not include yet. */
export function standingOf(worker: Worker, { items, ackedThrough, timeZone }: Known, now: Instant) {
  let { state } = worker;
  let lastPunchAt = instantOrNull(worker.lastPunchAt);
  let deadline = instantOrNull(worker.deadline);
  for (const item of items) {
    if (item.kind !== 'punch' || item.membershipId !== worker.membershipId || isFailed(item)) continue;
    const included = item.delivery.state === 'synced' && item.delivery.ackedAt <= ackedThrough;
    if (included || item.at <= (lastPunchAt ?? -1)) continue;
    state = stateAfter(item.type);
    lastPunchAt = item.at;
    if (item.type === 'in') deadline = deadlineOf(item.at, undefined, DEFAULT_POLICY, timeZone);
  }
  if (now - (lastPunchAt ?? now) > MAX_STINT_MS) state = 'off';
  const mayHaveForgotten = state !== 'off' && now > (deadline ?? now);
  return { state, lastPunchAt, allowed: allowedPunches(state), mayHaveForgotten };
}
