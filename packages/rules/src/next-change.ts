import type { DaySheet } from './day-sheet.ts';
import { DAY, HOUR } from './durations.ts';
import type { Instant, Stint } from './model.ts';

const NEAR_DAYS = 2;
const EARLIEST_ZONE_MS = 14 * HOUR;

/**
 * When an open stint next becomes a missing punch or a shift an absence. A shift more than two days off gives the
 * instant at which its date first begins on Earth, so that the answer needs no shifts beyond the first such date.
 */
export function nextChangeAt(sheets: readonly DaySheet[], open: Stint | null, now: Instant): Instant | null {
  const lastNearDay = Math.floor(now / DAY) + NEAR_DAYS;
  let next = open && open.deadline > now ? open.deadline : null;
  for (const { day, absentAt } of sheets) {
    if (absentAt === null || absentAt <= now) continue;
    const at = day > lastNearDay ? day * DAY - EARLIEST_ZONE_MS : absentAt;
    next = Math.min(next ?? at, at);
  }
  return next;
}
