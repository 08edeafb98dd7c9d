import { addDays, daysBetween } from './dates.ts';
import type { LocalDate } from './model.ts';

export const PAY_FREQUENCIES = ['weekly', 'two_weekly', 'half_monthly', 'monthly'] as const;

export interface PaySchedule {
  frequency: (typeof PAY_FREQUENCIES)[number];
  /** The first day of any one period. Only weekly and two-weekly periods need it. */
  anchor: LocalDate;
}

/** Both ends count. */
export interface Period {
  from: LocalDate;
  to: LocalDate;
}

export function payPeriodOf(date: LocalDate, { frequency, anchor }: PaySchedule): Period {
  if (frequency === 'weekly' || frequency === 'two_weekly') {
    const length = frequency === 'weekly' ? 7 : 14;
    const from = addDays(anchor, Math.floor(daysBetween(anchor, date) / length) * length);
    return { from, to: addDays(from, length - 1) };
  }
  const month = date.slice(0, 8);
  const lastDay = addDays(`${addDays(`${month}01`, 31).slice(0, 8)}01`, -1);
  if (frequency === 'monthly') return { from: `${month}01`, to: lastDay };
  return date <= `${month}15` ? { from: `${month}01`, to: `${month}15` } : { from: `${month}16`, to: lastDay };
}

export const overlaps = (a: Period, b: Period): boolean => a.from <= b.to && b.from <= a.to;

export const periodHolding = <Range extends Period>(periods: readonly Range[], date: LocalDate): Range | undefined =>
  periods.find(({ from, to }) => from <= date && date <= to);

/** The day on which a change to a locked date is paid: the first later one that is not locked. */
export function postingDate(locks: readonly Period[], date: LocalDate): LocalDate {
  const lock = periodHolding(locks, date);
  return lock ? postingDate(locks, addDays(lock.to, 1)) : date;
}
