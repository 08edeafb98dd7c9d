import { plannedPaidMin } from './leave.ts';
import type { Day } from './model.ts';

export type Punctuality = 'onTime' | 'late' | 'absent';

/**
 * The paid minutes that a day's shifts plan, or null where no shift has been kept or missed yet. A running stint has
 * no worked minutes, so its shift counts only once it is over.
 */
export function scheduledMinOf({ shifts, stints, flags }: Day): number | null {
  if (shifts.length === 0 || (stints.length === 0 && punctualityOf(flags) === 'onTime')) return null;
  const latest = stints.at(-1);
  const runningSince = latest?.end === null && !flags.includes('missing_punch') ? latest.start : Infinity;
  return shifts.reduce((sum, shift) => sum + (shift.end <= runningSince ? plannedPaidMin(shift) : 0), 0);
}

/** Of a day that had a shift. */
export function punctualityOf(flags: readonly string[]): Punctuality {
  if (flags.includes('absent')) return 'absent';
  return flags.includes('late') ? 'late' : 'onTime';
}
