import type { Day, LocalDate, Minutes } from './model.ts';

export const NO_MINUTES: Minutes = {
  workedMin: 0,
  breakMin: 0,
  regularMin: 0,
  overtimeMin: 0,
  doubleTimeMin: 0,
  nightMin: 0,
  sundayMin: 0,
  holidayMin: 0,
};

export const MINUTE_FIELDS = Object.keys(NO_MINUTES) as (keyof Minutes)[];

export function totalsOf(added: readonly Minutes[], subtracted: readonly Minutes[] = []): Minutes {
  const totals = { ...NO_MINUTES };
  for (const field of MINUTE_FIELDS) {
    for (const minutes of added) totals[field] += minutes[field];
    for (const minutes of subtracted) totals[field] -= minutes[field];
  }
  return totals;
}

export const sameMinutes = (a: Minutes, b: Minutes): boolean => MINUTE_FIELDS.every((field) => a[field] === b[field]);

/** A date with nothing on it. */
export const emptyDay = (branchId: string, date: LocalDate): Day => ({
  branchId,
  date,
  firstIn: null,
  lastOut: null,
  ...NO_MINUTES,
  flags: [],
  warnings: [],
  stints: [],
  shifts: [],
  pay: [],
  bases: [],
  lateness: [],
  punches: [],
  findings: [],
  resumeAt: null,
});
