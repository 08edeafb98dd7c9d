import { dateOf } from './dates.ts';
import type { DaySheets } from './day-sheet.ts';
import { MINUTE, roundToMinutes } from './durations.ts';
import type { PayPiece, StintBasis } from './model.ts';
import { OvertimeCounters } from './overtime.ts';
import { paidStretches, type Stretch } from './paid-time.ts';
import type { PlacedStint } from './stint-day.ts';
import { workdayAt } from './workday.ts';

function basisOf({ stint, terms }: PlacedStint, stretches: readonly Stretch[]): StintBasis {
  const basis: StintBasis = { datedBy: terms.datedBy };
  const [start, end] = [stretches[0]?.start, stretches.at(-1)?.end];
  if (start !== stint.start) basis.roundedIn = start;
  if (stint.end !== null && end !== stint.end) basis.roundedOut = end;
  return basis;
}

/** Cuts paid time at workday boundaries and thresholds, and files each piece under its stint's day. */
export function splitPay(stints: readonly PlacedStint[], sheets: DaySheets): void {
  const counters = new OvertimeCounters();
  for (const placed of stints) {
    const sheet = sheets.at(placed.terms);
    const stretches = paidStretches(placed);
    sheet.bases.push(basisOf(placed, stretches));
    for (const stretch of stretches) {
      let { start } = stretch;
      while (start < stretch.end) {
        const { workday, endsAt } = workdayAt(start, placed.terms);
        const cut = Math.min(stretch.end, endsAt);
        // Differences of the rounded running total, so that the day is rounded only once.
        let left = roundToMinutes(sheet.paidMs + cut - start) - roundToMinutes(sheet.paidMs);
        sheet.paidMs += cut - start;
        sheet.reach = Math.max(sheet.reach, workday);
        while (left > 0) {
          const { rule, afterMin, minutes, elsewhere } = counters.take(left, workday, placed.terms);
          left -= minutes;
          const end = left === 0 ? cut : start + minutes * MINUTE;
          const piece: PayPiece = { start, end, minutes, workday: dateOf(workday), rule, afterMin };
          if (elsewhere) piece.elsewhere = true;
          sheet.pay.push(piece);
          start = end;
        }
        start = cut;
      }
    }
  }
}
