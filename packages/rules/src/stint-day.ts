import type { CountedStint, Verdict } from './count-punches.ts';
import { dateOf, type EpochDay } from './dates.ts';
import { deadlineOf } from './deadline.ts';
import { HOUR } from './durations.ts';
import type { DatingRule, Instant, Policy, Punch, Rulebook } from './model.ts';
import { policyOn, rulesOf } from './policy.ts';
import { matchShift, type PlannedShift, type Schedule } from './schedule.ts';
import { localDay } from './zone.ts';

/** A stint continues the day before it after a gap shorter than this… */
export const SAME_DAY_GAP_MS = 2 * HOUR;
/** …while that day's first `in` is more recent than this. */
export const SAME_DAY_SPAN_MS = 16 * HOUR;

/** Where something is shown. */
export interface Place {
  branchId: string;
  day: EpochDay;
}

export interface Placement extends Place {
  zone: string;
  policy: Policy;
  shift: PlannedShift | null;
  datedBy: DatingRule;
  deadline: Instant;
  /** The first `in` of the run of stints, at any branch, that share this one's date. */
  dayBeganAt: Instant;
}

export type PlacedStint = CountedStint<Punch, Placement>;
export type JudgedPunch = Verdict<Punch, Placement>;

export const ownPlace = ({ branchId, deviceTime }: Punch, rulebook: Rulebook): Place => ({
  branchId,
  day: localDay(deviceTime, rulesOf(rulebook, branchId).timeZone),
});

function continuedDay(clockIn: Instant, previous: PlacedStint | undefined): EpochDay | null {
  if (!previous || previous.stint.end === null) return null;
  const { day, dayBeganAt } = previous.terms;
  return clockIn - previous.stint.end < SAME_DAY_GAP_MS && clockIn - dayBeganAt < SAME_DAY_SPAN_MS ? day : null;
}

/** A stint takes its shift's date, else the day that it continues, else the local date of its `in`. */
export function placeStint(
  { branchId, deviceTime }: Punch,
  previous: PlacedStint | undefined,
  schedule: Schedule,
  rulebook: Rulebook,
): Placement {
  const rules = rulesOf(rulebook, branchId);
  const zone = rules.timeZone;
  const shift = matchShift(schedule, deviceTime, branchId);
  const continued = continuedDay(deviceTime, previous);
  const day = shift?.day ?? continued ?? localDay(deviceTime, zone);
  const datedBy = shift ? 'shift' : continued === null ? 'clock_in' : 'continued';
  const policy = policyOn(rules, dateOf(day));
  const deadline = deadlineOf(deviceTime, shift?.span, policy, zone);
  const dayBeganAt = previous?.terms.day === day ? previous.terms.dayBeganAt : deviceTime;
  return { branchId, day, zone, policy, shift, datedBy, deadline, dayBeganAt };
}
