import { type Minutes, NO_MINUTES, totalsOf } from '@timekeeping/rules';
import { addLeave, type LeaveByCode } from '../leave/for-files.ts';
import type { Payee } from './coverage.ts';
import { hasRecords, type Sheet } from './sheets.ts';

export interface PersonTotal extends Pick<Payee, 'name' | 'email' | 'employeeNumber' | 'payrollId'> {
  branchIds: string[];
  minutes: Minutes;
  leave: LeaveByCode;
}

/** Adds a sheet to its person, so that someone at two branches is one line. */
export function addToPerson(people: Map<string, PersonTotal>, sheet: Sheet<Payee>): void {
  if (!hasRecords(sheet)) return;
  const { personId, branchId, name, email, employeeNumber, payrollId } = sheet.member;
  const { branchIds = [], minutes = NO_MINUTES, leave } = people.get(personId) ?? {};
  people.set(personId, {
    name,
    email,
    employeeNumber,
    payrollId,
    branchIds: [...branchIds, branchId],
    minutes: totalsOf([minutes, ...sheet.days, ...sheet.adjustments]),
    leave: addLeave(leave, sheet.leave),
  });
}
