import type { Outputs } from '@timekeeping/contract';
import {
  allowedPunches,
  continueStint,
  type Instant,
  MAX_STINT_MS,
  type PunchType,
  type Stint,
  stateOf,
  type WorkState,
} from '@timekeeping/rules';
import { instantOrNull, toStint } from '@/data/instants';
import { type Items, isFailed, type OutboxItem, type Place } from './items';

export type ServerClock = Outputs['punches']['clock'];

/** The server's answer, and the outbox's latest acknowledgement at the time of asking. */
export interface ClockSnapshot {
  clock: ServerClock;
  ackedThrough: Instant;
}

interface OpenStint {
  stint: Stint;
  /** It may be another of the person's branches than the active one. */
  membershipId: string;
  note: string;
  job: { jobId: string | null; since: Instant };
}

export interface ClockView {
  state: WorkState;
  open: OpenStint | null;
  lastPunchAt: Instant | null;
}

/**
 * The server's clock with the device's items that it does not include yet. An acknowledged item is counted here until
 * an answer arrives that was asked for after the acknowledgement, so the state never steps back in between.
 */
export function viewClock(snapshot: ClockSnapshot | undefined, items: Items, companyId: Place['companyId']): ClockView {
  const served = snapshot?.clock.open;
  const servedUntil = instantOrNull(snapshot?.clock.lastPunchAt);
  const servedIds = new Set(snapshot?.clock.recentPunchIds);
  const isIncluded = ({ id, delivery }: OutboxItem) =>
    servedIds.has(id) || (delivery.state === 'synced' && delivery.ackedAt <= (snapshot?.ackedThrough ?? 0));

  const unheard = items.filter((item) => item.companyId === companyId && !isFailed(item) && !isIncluded(item));
  // A waiting punch from before the server's last, made on another device, cannot change how things stand now.
  const punches = unheard.filter((item) => item.kind === 'punch').filter(({ at }) => at > (servedUntil ?? -1));
  const stint = continueStint(
    served ? toStint(served.stint) : null,
    punches.map(({ id, type, at, restart }) => ({ id, type, deviceTime: at, restart })),
  );
  const lastPunchAt = punches.reduce((latest, { at }) => Math.max(latest ?? at, at), servedUntil);
  const clockIn = punches.find(({ id }) => id === stint?.inId) ?? served;
  if (!stint || !clockIn) return { state: 'off', open: null, lastPunchAt };

  const edits = unheard.filter((item) => item.kind === 'note').filter(({ punchId }) => punchId === stint.inId);
  const servedJob = served?.stint.inId === stint.inId ? served.job : undefined;
  const known = { jobId: servedJob?.jobId ?? null, since: instantOrNull(servedJob?.start) ?? stint.start };
  const switched = unheard.filter((item) => item.kind === 'job').findLast(({ from }) => from >= known.since);
  const open = {
    stint,
    job: switched ? { jobId: switched.jobId, since: switched.from } : known,
    membershipId: clockIn.membershipId,
    note: (edits.at(-1) ?? clockIn).note ?? '',
  };
  return { state: stateOf(stint), open, lastPunchAt };
}

/** After 48 hours the server counts nothing more towards a stint, so only a new one can begin. */
export const allowedAt = ({ state, open }: ClockView, now: Instant): PunchType[] =>
  allowedPunches(open && now - open.stint.start > MAX_STINT_MS ? 'off' : state);
