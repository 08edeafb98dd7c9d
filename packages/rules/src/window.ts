import { MAX_STINT_MS } from './count-punches.ts';
import { dateOf, type EpochDay, firstDayOfWeek } from './dates.ts';
import { HOUR } from './durations.ts';
import type { Instant, LocalDate, Rulebook, Weekday } from './model.ts';
import { EARLY_IN_MS } from './schedule.ts';
import { SAME_DAY_SPAN_MS } from './stint-day.ts';
import { instantOnDay, localDay } from './zone.ts';

/** Room for a change of the clocks, for rounding and for a repeated swipe. */
const SLACK_MS = 2 * HOUR;

function survey(rulebook: Rulebook) {
  const zones = new Set<string>();
  const weekStarts = new Set<Weekday>();
  let fixedWorkdays = false;
  for (const { timeZone, policies } of rulebook.values()) {
    zones.add(timeZone);
    for (const { policy } of policies) {
      if ((policy.weeklyOvertimeAfterMin ?? policy.maxWeekMin) !== null || policy.seventhDay)
        weekStarts.add(policy.weekStart);
      fixedWorkdays ||= policy.workdayStart !== null;
    }
  }
  return { zones: [...zones], weekStarts: [...weekStarts], fixedWorkdays };
}

/**
 * Which days a change can alter, and how far back deriving them has to begin.
 *
 * `changedAt` is the earliest of: the instants that the change touches, `now`, and the stored `nextChangeAt`. Take the
 * latest stored day up to `resumeBy` that has a `resumeAt`. Derive from the punches since that instant and the shifts
 * since the day before it (from everything, if there is no such day), and replace the days from `fromDate` on.
 */
export function windowFor(changedAt: Instant, rulebook: Rulebook): { fromDate: LocalDate; resumeBy: LocalDate } {
  const { zones, weekStarts, fixedWorkdays } = survey(rulebook);
  const earliestDay = (instant: Instant) => Math.min(...zones.map((zone) => localDay(instant, zone)));
  const earliestWeek = (day: EpochDay) => Math.min(day, ...weekStarts.map((start) => firstDayOfWeek(day, start)));

  // The change may close a stint that continued a day that began late in a night shift of the date before.
  const from = earliestDay(changedAt - MAX_STINT_MS - SAME_DAY_SPAN_MS - SLACK_MS) - 1;

  // Those days' minutes count on from the earlier minutes of their workdays and weeks.
  let counted = from;
  if (fixedWorkdays) {
    const firstMidnight = Math.min(...zones.map((zone) => instantOnDay(from, 0, zone)));
    counted = earliestDay(firstMidnight - EARLY_IN_MS - SLACK_MS) - 1;
  }
  counted = earliestWeek(counted);
  // A day in that week may be the seventh of a week that starts on another weekday.
  if (weekStarts.length > 1) counted -= 6;

  return { fromDate: dateOf(from), resumeBy: dateOf(counted - 1) };
}
