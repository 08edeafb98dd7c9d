import { addDays, HOUR, type Instant, instantOf, localDate, type Stint } from '@timekeeping/rules';
import type { ServerClock } from './clock-view';

const EARLY_IN_MS = 3 * HOUR;

function nextCheck(after: Instant, hour: number, timeZone: string): Instant {
  const on = (date: string) => instantOf(date, `${String(hour).padStart(2, '0')}:00`, timeZone);
  const today = localDate(after, timeZone);
  return on(today) > after ? on(today) : on(addDays(today, 1));
}

/** When to start asking "Still working, or forgot?": at the end of the stint's shift, or else at its deadline. */
export function askFrom(stint: Stint, clock: ServerClock | undefined, timeZone: string): Instant {
  if (!clock) return stint.deadline;
  if (clock.open?.stint.inId === stint.inId) {
    return clock.open.shiftEnd ? Date.parse(clock.open.shiftEnd) : stint.deadline;
  }
  // The server has not seen this stint, so the cached schedule and check hour stand in for its answer.
  const shift = clock.shifts.find(
    ({ start, end }) => Date.parse(start) - EARLY_IN_MS <= stint.start && stint.start < Date.parse(end),
  );
  return shift ? Date.parse(shift.end) : nextCheck(stint.start, clock.missingPunchHour, timeZone);
}
