import { MAX_STINT_MS } from './count-punches.ts';
import { dateOf, type EpochDay, epochDayOf, firstDayOfWeek } from './dates.ts';
import { HOUR } from './durations.ts';
import type { Day, Instant, LocalDate, Rulebook, Weekday } from './model.ts';
import { EARLY_IN_MS } from './schedule.ts';
import { SAME_DAY_SPAN_MS } from './stint-day.ts';
import { instantOnDay, localDay, sinceMidnight } from './zone.ts';

/** Room for a change of the clocks, for rounding and for a repeated swipe. */
const SLACK_MS = 2 * HOUR;

function survey(rulebook: Rulebook) {
  const zones = new Set<string>();
  const weekStarts = new Set<Weekday>();
  let latestWorkdayStart: number | null = null;
  for (const { timeZone, policies } of rulebook.values()) {
    zones.add(timeZone);
    for (const { policy } of policies) {
      if ((policy.weeklyOvertimeAfterMin ?? policy.maxWeekMin) !== null || policy.seventhDay)
        weekStarts.add(policy.weekStart);
      if (policy.workdayStart !== null)
        latestWorkdayStart = Math.max(latestWorkdayStart ?? 0, sinceMidnight(policy.workdayStart));
    }
  }
  return { zones: [...zones], weekStarts: [...weekStarts], latestWorkdayStart };
}

export interface Window {
  fromDate: LocalDate;
  resumeBy: LocalDate;
}

/**
 * Which days a change can alter, and how far back deriving them has to begin.
 *
 * `changedAt` is the earliest of: the instants that the change touches, `now`, and the stored `nextChangeAt`. Take the
 * latest stored day up to `resumeBy` that has a `resumeAt`. Derive from the punches since that instant and the shifts
 * since the day before it (from everything, if there is no such day), and replace the days from `fromDate` on.
 *
 * Any of the `stored` days, as they were before the change, can only make the window shorter.
 */
export function windowFor(
  changedAt: Instant,
  rulebook: Rulebook,
  stored: readonly Pick<Day, 'date' | 'resumeAt'>[] = [],
): Window {
  const { zones, weekStarts, latestWorkdayStart } = survey(rulebook);
  const earliestDay = (instant: Instant) => Math.min(...zones.map((zone) => localDay(instant, zone)));
  const earliestWeek = (day: EpochDay) => Math.min(day, ...weekStarts.map((start) => firstDayOfWeek(day, start)));
  const earliestIn = (day: EpochDay) =>
    Math.min(...zones.map((zone) => instantOnDay(day, 0, zone))) - EARLY_IN_MS - SLACK_MS;

  // The change may close a stint that continued a day that began late in a night shift of the date before.
  let from = earliestDay(changedAt - MAX_STINT_MS - SAME_DAY_SPAN_MS - SLACK_MS) - 1;

  // It cannot reach past a fresh start that no shift of its date could claim, but for a night shift still running then.
  const outOfReach = earliestIn(earliestDay(changedAt));
  for (const { date, resumeAt } of stored) {
    if (resumeAt === null || resumeAt >= outOfReach) continue;
    from = Math.max(from, Math.min(epochDayOf(date), earliestDay(resumeAt)) - 1);
  }

  // Those days' minutes count on from the earlier minutes of their workdays and weeks.
  let counted = earliestWeek(latestWorkdayStart === null ? from : earliestDay(earliestIn(from) - latestWorkdayStart));
  // A day in that week may be the seventh of a week that starts on another weekday.
  if (weekStarts.length > 1) counted -= 6;

  return { fromDate: dateOf(from), resumeBy: dateOf(counted - 1) };
}
