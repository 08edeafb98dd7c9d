import { type EpochDay, epochDayOf } from './dates.ts';
import { HOUR, MINUTE } from './durations.ts';
import type { Instant, Rulebook, Shift, ShiftSpan } from './model.ts';
import { policyOn, rulesOf } from './policy.ts';
import { compareText, countWhile } from './sorted.ts';
import { instantOnDay, sinceMidnight } from './zone.ts';

/** How long before a shift's start an `in` matches it. */
export const EARLY_IN_MS = 3 * HOUR;
/** A full day, on a night when the clocks go back by up to two hours. */
const LONGEST_SHIFT_MS = 26 * HOUR;

export interface PlannedShift {
  span: ShiftSpan;
  branchId: string;
  day: EpochDay;
  /** Its start plus grace. */
  due: Instant;
}

/** A person's shifts at every branch, earliest first. */
export type Schedule = readonly PlannedShift[];

function spanOn(day: EpochDay, { id, startLocal, endLocal, breakMin }: Shift, zone: string): ShiftSpan {
  const overnight = endLocal <= startLocal;
  const start = instantOnDay(day, sinceMidnight(startLocal), zone);
  const end = instantOnDay(overnight ? day + 1 : day, sinceMidnight(endLocal), zone);
  // A start that daylight saving skips can move past the end.
  return { id, start, end: Math.max(start, end), breakMin };
}

export const shiftSpan = (shift: Shift, zone: string): ShiftSpan => spanOn(epochDayOf(shift.date), shift, zone);

export const inOrder = (shifts: PlannedShift[]): Schedule =>
  shifts.sort((a, b) => a.span.start - b.span.start || a.span.end - b.span.end || compareText(a.span.id, b.span.id));

export function planShifts(shifts: readonly Shift[], rulebook: Rulebook): Schedule {
  return inOrder(
    shifts.map((shift) => {
      const rules = rulesOf(rulebook, shift.branchId);
      const day = epochDayOf(shift.date);
      const span = spanOn(day, shift, rules.timeZone);
      return { span, branchId: shift.branchId, day, due: span.start + policyOn(rules, shift.date).graceMin * MINUTE };
    }),
  );
}

/** The shifts that an `in` at this instant could match, earliest first. */
export function shiftsAround(schedule: Schedule, instant: Instant): PlannedShift[] {
  const around: PlannedShift[] = [];
  let index = countWhile(schedule, ({ span }) => span.start < instant - LONGEST_SHIFT_MS);
  for (let shift = schedule[index]; shift && shift.span.start - EARLY_IN_MS <= instant; shift = schedule[++index]) {
    if (instant < shift.span.end) around.push(shift);
  }
  return around;
}

/** A shift at the punch's own branch comes first. One elsewhere still matches: the person was sent to another site. */
export function matchShift(schedule: Schedule, instant: Instant, branchId: string): PlannedShift | null {
  const around = shiftsAround(schedule, instant);
  return around.find((shift) => shift.branchId === branchId) ?? around[0] ?? null;
}
