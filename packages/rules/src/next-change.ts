import type { EpochDay } from './dates.ts';
import type { DaySheet } from './day-sheet.ts';
import { DAY, HOUR } from './durations.ts';
import type { LeaveSpan } from './leave.ts';
import type { Instant, LocalDate, Stint } from './model.ts';

const NEAR_DAYS = 2;
const EARLIEST_ZONE_MS = 14 * HOUR;

/** When a date first begins on Earth. */
export const earliestStartOf = (date: LocalDate): Instant => Date.parse(date) - EARLIEST_ZONE_MS;

/**
 * When an open stint next becomes a missing punch or a shift an absence, or leave begins or ends. A date more than two
 * days off gives the instant at which it first begins on Earth, so that the answer needs nothing beyond the first such date.
 */
export function nextChangeAt(
  sheets: readonly DaySheet[],
  leave: readonly LeaveSpan[],
  open: Stint | null,
  now: Instant,
): Instant | null {
  const lastNearDay = Math.floor(now / DAY) + NEAR_DAYS;
  let next = open && open.deadline > now ? open.deadline : null;
  function consider(day: EpochDay, changeAt: Instant | null) {
    if (changeAt === null || changeAt <= now) return;
    const at = day > lastNearDay ? day * DAY - EARLIEST_ZONE_MS : changeAt;
    next = Math.min(next ?? at, at);
  }
  for (const { day, absentAt } of sheets) consider(day, absentAt);
  for (const { day, start, end } of leave) consider(day, start > now ? start : end);
  return next;
}
