import { plannedPaidMin } from './leave.ts';
import type { Day } from './model.ts';

export type Punctuality = 'onTime' | 'late' | 'absent';

/**
 * The paid minutes that a day's shifts plan, or null where no shift has been kept or missed yet. While a stint runs,
 * the plan counts only as far as it has been worked, so that an unfinished day is no shortfall.
 */
export function scheduledMinOf({ shifts, stints, flags, workedMin }: Day): number | null {
  if (shifts.length === 0 || (stints.length === 0 && punctualityOf(flags) === 'onTime')) return null;
  const plannedMin = shifts.reduce((sum, shift) => sum + plannedPaidMin(shift), 0);
  const running = stints.at(-1)?.end === null && !flags.includes('missing_punch');
  return running ? Math.min(plannedMin, workedMin) : plannedMin;
}

/** Of a day that had a shift. */
export function punctualityOf(flags: readonly string[]): Punctuality {
  if (flags.includes('absent')) return 'absent';
  return flags.includes('late') ? 'late' : 'onTime';
}
