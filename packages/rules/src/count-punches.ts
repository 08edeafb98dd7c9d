import { DAY, HOUR, MINUTE } from './durations.ts';
import type { Instant, Policy, PunchState, Stint, WorkState } from './model.ts';
import { comparePunches, isAllowed, type Swipe, stateAfter, tieBreaker } from './punch-order.ts';

/** A punch later than this after the open stint's `in` finds the person off. */
export const MAX_STINT_MS = 48 * HOUR;
export const REPEAT_MS = MINUTE;

export type CountingPolicy = Pick<Policy, 'longStintMin' | 'paidBreakUpToMin'>;

/** What a stint is worked under. It is settled at the `in`. */
export interface Terms {
  deadline: Instant;
  policy: CountingPolicy;
}

export interface CountedStint<P, T> {
  stint: Stint;
  terms: T;
  out: P | null;
  /** Another punch has the same instant as the `in`. */
  tied: boolean;
}

export interface Verdict<P, T> {
  punch: P;
  state: PunchState;
  /** The stint that the punch is part of, repeats a punch of, or was held during. */
  owner: CountedStint<P, T> | null;
}

/** Such a punch is held whatever the state, since no true clock could have made it. */
export const isDatedAhead = ({ deviceTime, serverTime }: Swipe): boolean =>
  deviceTime - (serverTime ?? deviceTime) > DAY;

function restarts(punch: Swipe, { stint, terms }: CountedStint<Swipe, Terms>): boolean {
  const { type, restart, deviceTime } = punch;
  const overdue = deviceTime >= stint.deadline || deviceTime - stint.start > terms.policy.longStintMin * MINUTE;
  return type === 'in' && (restart === true || overdue);
}

function extend<P extends Swipe>(open: CountedStint<P, Terms>, punch: P): void {
  const { stint, terms } = open;
  const lastBreak = stint.breaks.at(-1);
  if (punch.type === 'break_start') {
    stint.breaks.push({ start: punch.deviceTime, end: null, paid: false });
  } else if (punch.type === 'out') {
    stint.end = punch.deviceTime;
    open.out = punch;
  } else if (lastBreak) {
    const paidUpTo = terms.policy.paidBreakUpToMin * MINUTE;
    lastBreak.end = punch.deviceTime;
    lastBreak.paid = paidUpTo > 0 && lastBreak.end - lastBreak.start <= paidUpTo;
  }
}

/** Decides which punches count, and builds stints of those. It needs no zone, so the device runs it too. */
export function countPunches<P extends Swipe, T extends Terms>(
  punches: readonly P[],
  termsOf: (clockIn: P, previous: CountedStint<P, T> | undefined) => T,
) {
  const stints: CountedStint<P, T>[] = [];
  const verdicts: Verdict<P, T>[] = [];
  let last = null as P | null;

  function stateAt(instant: Instant): WorkState {
    const latest = stints.at(-1);
    return last && latest && instant - latest.stint.start <= MAX_STINT_MS ? stateAfter(last.type) : 'off';
  }

  function judge(punch: P, tied: boolean): Verdict<P, T> {
    const { id, type, deviceTime } = punch;
    const latest = stints.at(-1);
    if (latest && last?.type === type && deviceTime - last.deviceTime <= REPEAT_MS) {
      return { punch, state: 'ignored', owner: latest };
    }
    const state = stateAt(deviceTime);
    const open = latest && state !== 'off' ? latest : null;
    const fits = isAllowed(state, type) || (open !== null && restarts(punch, open));
    if (!fits || isDatedAhead(punch)) return { punch, state: 'held', owner: open };
    last = punch;
    if (open && type !== 'in') {
      extend(open, punch);
      return { punch, state: 'counted', owner: open };
    }
    const terms = termsOf(punch, latest);
    const stint: Stint = { inId: id, start: deviceTime, end: null, deadline: terms.deadline, breaks: [] };
    const owner = { stint, terms, out: null, tied };
    stints.push(owner);
    return { punch, state: 'counted', owner };
  }

  const sorted = [...punches].sort(comparePunches);
  for (let first = sorted[0]; first; first = sorted[verdicts.length]) {
    const instant = first.deviceTime;
    let end = verdicts.length + 1;
    while (sorted[end]?.deviceTime === instant) end++;
    if (end === verdicts.length + 1) {
      verdicts.push(judge(first, false));
      continue;
    }
    const next = tieBreaker(sorted.slice(verdicts.length, end));
    while (verdicts.length < end) {
      verdicts.push(judge(next(last?.deviceTime === instant ? last.type : null, stateAt(instant)), true));
    }
  }
  return { stints, verdicts };
}
