import { dateOf } from './dates.ts';
import type { DaySheets } from './day-sheet.ts';
import { MINUTE, roundToMinutes } from './durations.ts';
import { OvertimeCounters } from './overtime.ts';
import { paidStretches } from './paid-time.ts';
import type { PlacedStint } from './stint-day.ts';
import { workdayAt } from './workday.ts';

/** Cuts paid time at workday boundaries and thresholds, and files each piece under its stint's day. */
export function splitPay(stints: readonly PlacedStint[], sheets: DaySheets): void {
  const counters = new OvertimeCounters();
  for (const placed of stints) {
    const sheet = sheets.at(placed.terms);
    for (const stretch of paidStretches(placed)) {
      let { start } = stretch;
      while (start < stretch.end) {
        const { workday, endsAt } = workdayAt(start, placed.terms);
        const cut = Math.min(stretch.end, endsAt);
        // Differences of the rounded running total, so that the day is rounded only once.
        let left = roundToMinutes(sheet.paidMs + cut - start) - roundToMinutes(sheet.paidMs);
        sheet.paidMs += cut - start;
        sheet.reach = Math.max(sheet.reach, workday);
        while (left > 0) {
          const { rule, afterMin, minutes } = counters.take(left, workday, placed.terms.policy);
          left -= minutes;
          const end = left === 0 ? cut : start + minutes * MINUTE;
          sheet.pay.push({ start, end, minutes, workday: dateOf(workday), rule, afterMin });
          start = end;
        }
        start = cut;
      }
    }
  }
}
