import { type EpochDay, epochDayOf } from './dates.ts';
import { HOUR, MINUTE } from './durations.ts';
import type { Instant, Leave, Rulebook, Shift, ShiftSpan } from './model.ts';
import { rulesOf } from './policy.ts';
import { inOrder, type PlannedShift, planShifts, type Schedule } from './schedule.ts';
import { instantOnDay } from './zone.ts';

/** While someone counts as on leave. */
export interface LeaveSpan {
  day: EpochDay;
  start: Instant;
  end: Instant;
}

export const plannedPaidMin = ({ start, end, breakMin }: ShiftSpan): number =>
  Math.max(0, Math.round((end - start) / MINUTE) - breakMin);

/** The first half has the odd minute. */
export function minutesOfPart(part: Leave['part'], wholeMin: number): number {
  if (part === 'whole') return wholeMin;
  return part === 'first_half' ? Math.ceil(wholeMin / 2) : Math.floor(wholeMin / 2);
}

/** What is left to work of a date's shifts: the other half of their paid time. A shift that is cut loses its break. */
function otherHalf(shifts: readonly PlannedShift[], away: 'first_half' | 'second_half'): PlannedShift[] {
  const wholeMin = shifts.reduce((sum, { span }) => sum + plannedPaidMin(span), 0);
  let leftMin = wholeMin - minutesOfPart(away, wholeMin);
  const kept: PlannedShift[] = [];
  for (const shift of away === 'first_half' ? [...shifts].reverse() : shifts) {
    if (leftMin <= 0) break;
    const { span, due } = shift;
    const start = away === 'first_half' ? span.end - leftMin * MINUTE : span.start;
    const cut = { ...span, start, end: start + leftMin * MINUTE, breakMin: 0 };
    kept.push(plannedPaidMin(span) <= leftMin ? shift : { ...shift, span: cut, due: due + start - span.start });
    leftMin -= plannedPaidMin(span);
  }
  return kept;
}

/** Takes away the shifts that leave covers, at every branch. With no shift, a date's halves meet at noon. */
export function takeLeave(planned: Schedule, leave: readonly Leave[], rulebook: Rulebook) {
  let schedule = planned;
  const spans: LeaveSpan[] = [];
  for (const { date, branchId, part: own } of leave) {
    const day = epochDayOf(date);
    const part = leave.some((other) => other.date === date && other.part !== own) ? 'whole' : own;
    const shifts = planned.filter((shift) => shift.day === day);
    const kept = part === 'whole' ? [] : otherHalf(shifts, part);
    schedule = [...schedule.filter((shift) => shift.day !== day), ...kept];

    const { timeZone } = rulesOf(rulebook, branchId);
    const noon = instantOnDay(day, 12 * HOUR, timeZone);
    const nightEnd = Math.max(instantOnDay(day + 1, 0, timeZone), ...shifts.map(({ span }) => span.end));
    const farthestKept = kept.at(-1)?.span;
    spans.push({
      day,
      start: part === 'second_half' ? (farthestKept?.end ?? noon) : instantOnDay(day, 0, timeZone),
      end: part === 'first_half' ? (farthestKept?.start ?? noon) : nightEnd,
    });
  }
  return { schedule: leave.length === 0 ? planned : inOrder([...schedule]), spans };
}

export const shiftsToWork = (shifts: readonly Shift[], leave: readonly Leave[], rulebook: Rulebook): Schedule =>
  takeLeave(planShifts(shifts, rulebook), leave, rulebook).schedule;
