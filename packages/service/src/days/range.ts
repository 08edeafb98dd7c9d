import { problem } from '@timekeeping/contract';
import { daysBetween, type LocalDate } from '@timekeeping/rules';

/** Both ends count. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export function checkRange({ from, to }: DateRange, maxDays: number): void {
  if (to < from) throw problem('BAD_RANGE');
  if (daysBetween(from, to) >= maxDays) {
    throw problem('RANGE_TOO_LONG', { message: `Choose at most ${maxDays} days.`, data: { maxDays } });
  }
}
