import { addDays, datesIn, type LocalDate, NO_MINUTES } from '@timekeeping/rules';
import type { DateRange, HistoryDay } from '@/data/history';

export const DAY_COUNTS = [7, 14, 30] as const;

/** The last so many days, or a month: this one, or the one that starts on `monthStart`. */
export type Period = { days: (typeof DAY_COUNTS)[number] } | { days: 'month'; monthStart?: LocalDate };

export const startOfMonth = (date: LocalDate): LocalDate => `${date.slice(0, 8)}01`;
export const monthBefore = (start: LocalDate): LocalDate => startOfMonth(addDays(start, -1));
export const monthAfter = (start: LocalDate): LocalDate => startOfMonth(addDays(start, 31));
export const monthFrom = (from: LocalDate): DateRange => ({ from, to: addDays(monthAfter(from), -1) });

export function rangeOf(period: Period, today: LocalDate): DateRange {
  if (period.days === 'month') return monthFrom(period.monthStart ?? startOfMonth(today));
  return { from: addDays(today, 1 - period.days), to: today };
}

export const daysIn = (days: readonly HistoryDay[], { from, to }: DateRange) =>
  days.filter(({ date }) => from <= date && date <= to);

/** Every date of the range, with no minutes where there is no record. */
export const barsOf = (days: readonly HistoryDay[], { from, to }: DateRange) =>
  datesIn(from, to).map((date) => days.find((day) => day.date === date) ?? { date, ...NO_MINUTES });
