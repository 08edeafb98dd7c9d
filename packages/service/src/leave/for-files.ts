import { formatMinutes, NO_MINUTES } from '@timekeeping/rules';
import type { Sheet } from '../exports/sheets.ts';
import type { CountedLeave } from './read.ts';

/** Minutes of leave by pay code. */
export type LeaveByCode = Map<string, number>;

export function addLeave(totals: LeaveByCode | undefined, leave: readonly CountedLeave[]): LeaveByCode {
  const sums = new Map(totals);
  for (const { payCode, minutes } of leave) sums.set(payCode, (sums.get(payCode) ?? 0) + minutes);
  return sums;
}

/** The codes under which anyone has leave, so that a file with none keeps its usual columns. */
export const leaveCodesOf = (people: readonly { leave: LeaveByCode }[]): string[] =>
  [...new Set(people.flatMap(({ leave }) => [...leave.keys()]))].sort();

/** For a file with fixed columns: a date's leave goes among its flags, as in `leave PTO 8:00`. */
export function withLeaveFlags({ days, leave }: Sheet): Sheet['days'] {
  if (leave.length === 0) return days;
  const byDate = new Map(days.map((day) => [day.date, day]));
  for (const { date, payCode, minutes } of leave) {
    const day = byDate.get(date) ?? { date, firstIn: null, lastOut: null, flags: '', ...NO_MINUTES };
    const flags = [day.flags, `leave ${payCode} ${formatMinutes(minutes)}`].filter(Boolean).join(';');
    byDate.set(date, { ...day, flags });
  }
  return [...byDate.values()].sort((a, b) => a.date.localeCompare(b.date));
}
