import { dateOf, type EpochDay, firstDayOfWeek } from './dates.ts';
import { roundToMinutes } from './durations.ts';
import { isHoliday } from './holidays.ts';
import type { BranchRules } from './model.ts';
import { paidStretches, type Stretch } from './paid-time.ts';
import type { PlacedStint } from './stint-day.ts';
import type { NightHours, PremiumKind, PremiumPiece } from './working-time.ts';
import { instantOnDay, localDay, sinceMidnight } from './zone.ts';

/** The night that begins on a date. */
function nightOf(day: EpochDay, { nightStart, nightEnd }: NightHours, zone: string): Stretch | null {
  if (nightStart === null || nightStart === nightEnd) return null;
  return {
    start: instantOnDay(day, sinceMidnight(nightStart), zone),
    end: instantOnDay(nightEnd < nightStart ? day + 1 : day, sinceMidnight(nightEnd), zone),
  };
}

const wholeDay = (day: EpochDay, zone: string): Stretch => ({
  start: instantOnDay(day, 0, zone),
  end: instantOnDay(day + 1, 0, zone),
});

/** The parts of one day's paid time that fall at night, on a Sunday or on a public holiday, by the branch's clock. */
export function premiumPieces(stints: readonly PlacedStint[], rules: BranchRules): PremiumPiece[] {
  const zone = rules.timeZone;
  const pieces: PremiumPiece[] = [];
  const totalMs = { night: 0, sunday: 0, holiday: 0 };

  function take(kind: PremiumKind, paid: readonly Stretch[], span: Stretch | null) {
    if (!span) return;
    for (const stretch of paid) {
      const start = Math.max(stretch.start, span.start);
      const end = Math.min(stretch.end, span.end);
      if (end <= start) continue;
      // Differences of the rounded running total, so that each kind is rounded only once.
      const minutes = roundToMinutes(totalMs[kind] + end - start) - roundToMinutes(totalMs[kind]);
      totalMs[kind] += end - start;
      if (minutes > 0) pieces.push({ kind, start, end, minutes });
    }
  }

  for (const placed of stints) {
    const paid = paidStretches(placed);
    const first = localDay(paid[0]?.start ?? 0, zone);
    const last = localDay(paid.at(-1)?.end ?? 0, zone);
    take('night', paid, nightOf(first - 1, placed.terms.policy, zone));
    for (let day = first; day <= last; day++) {
      if (firstDayOfWeek(day, 'sunday') === day) take('sunday', paid, wholeDay(day, zone));
      if (rules.holidays && isHoliday(rules, dateOf(day))) take('holiday', paid, wholeDay(day, zone));
      take('night', paid, nightOf(day, placed.terms.policy, zone));
    }
  }
  return pieces;
}
