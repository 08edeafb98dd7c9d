import type { EpochDay } from './dates.ts';
import type { Instant } from './model.ts';
import type { Placement } from './stint-day.ts';
import { instantOnDay, localDay, sinceMidnight } from './zone.ts';

/** The workday towards which a stint's minute at this instant counts, and when that workday ends. */
export function workdayAt(instant: Instant, { day, policy, zone }: Placement): { workday: EpochDay; endsAt: Instant } {
  if (policy.workdayStart === null) return { workday: day, endsAt: Number.POSITIVE_INFINITY };
  const boundary = sinceMidnight(policy.workdayStart);
  // Two days back, since daylight saving can push yesterday's boundary past midnight.
  for (let workday = localDay(instant, zone) - 2; ; workday++) {
    const endsAt = instantOnDay(workday + 1, boundary, zone);
    if (instant < endsAt) return { workday, endsAt };
  }
}
