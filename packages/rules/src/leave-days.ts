import { type ContractTerms, contractMinOn } from './contract-balance.ts';
import { datesIn, startOfWeek, weekdayOf } from './dates.ts';
import { isHoliday } from './holidays.ts';
import { minutesOfPart, plannedPaidMin } from './leave.ts';
import type { Leave, LocalDate, Rulebook, Shift } from './model.ts';
import { overlaps } from './pay-period.ts';
import { policyOn, rulesOf } from './policy.ts';
import { shiftSpan } from './schedule.ts';

/** Why a date of leave has the minutes that it has. The last two have none. */
export const LEAVE_BASES = ['scheduled', 'contract_day', 'standard_day', 'holiday', 'day_off'] as const;
export type LeaveBasis = (typeof LEAVE_BASES)[number];

export interface LeaveDay {
  date: LocalDate;
  part: Leave['part'];
  basis: LeaveBasis;
  minutes: number;
  /** Half days taken: 0, 1 or 2. */
  halves: number;
}

export interface LeaveRange extends Omit<Leave, 'date'> {
  from: LocalDate;
  to: LocalDate;
}

/**
 * What each date of a range of leave is worth. A date counts if it is scheduled or, in a week with no shifts, if it
 * is no public holiday and a working day: one of the contract's, or with no contract Monday to Friday. `shifts` are
 * the person's at every branch, from six days before the range to six days after it.
 */
export function leaveDays(
  { from, to, part, branchId }: LeaveRange,
  shifts: readonly Shift[],
  rulebook: Rulebook,
  { standardDayMin, contracts }: { standardDayMin: number; contracts: readonly ContractTerms[] },
): LeaveDay[] {
  const branch = rulesOf(rulebook, branchId);
  const { weekStart } = policyOn(branch, from);
  const plannedWeeks = new Set(shifts.map(({ date }) => startOfWeek(date, weekStart)));
  const plannedMin = new Map<LocalDate, number>();
  for (const shift of shifts) {
    const minutes = plannedPaidMin(shiftSpan(shift, rulesOf(rulebook, shift.branchId).timeZone));
    plannedMin.set(shift.date, (plannedMin.get(shift.date) ?? 0) + minutes);
  }

  function basisOf(date: LocalDate): LeaveBasis {
    if (plannedMin.has(date)) return 'scheduled';
    if (isHoliday(branch, date)) return 'holiday';
    if (plannedWeeks.has(startOfWeek(date, weekStart))) return 'day_off';
    const contractMin = contractMinOn(contracts, date);
    if (contractMin !== null) return contractMin > 0 ? 'contract_day' : 'day_off';
    return weekdayOf(date) === 'saturday' || weekdayOf(date) === 'sunday' ? 'day_off' : 'standard_day';
  }

  return datesIn(from, to).map((date) => {
    const basis = basisOf(date);
    if (basis === 'holiday' || basis === 'day_off') return { date, part, basis, minutes: 0, halves: 0 };
    const minutes = minutesOfPart(part, plannedMin.get(date) ?? contractMinOn(contracts, date) ?? standardDayMin);
    return { date, part, basis, minutes, halves: part === 'whole' ? 2 : 1 };
  });
}

/** Only the two halves of a date can be taken side by side. */
export const leaveOverlaps = (a: Omit<LeaveRange, 'branchId'>, b: Omit<LeaveRange, 'branchId'>): boolean =>
  overlaps(a, b) && (a.part === b.part || a.part === 'whole' || b.part === 'whole');
