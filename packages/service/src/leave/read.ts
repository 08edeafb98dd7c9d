import type { Period } from '@timekeeping/rules';
import { chunksOf } from '../db/chunks.ts';
import type { Db } from '../db/database.ts';
import { groupBy } from '../db/group.ts';
import type { MemberKeys } from '../members/tables.ts';
import { type LeaveType, leaveTypesOf } from './setup.ts';

const selectLeaveDays = (db: Db, personIds: string[], { from, to }: Period) =>
  db
    .selectFrom('leave_days')
    .where('leave_days.personId', 'in', personIds)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('leave_days.personId')
    .orderBy('date')
    .orderBy('part');

/** The dates of some people's leave that count, with their kind. For the person, their managers and payroll. */
export async function countedLeave(db: Db, companyId: string, personIds: string[], range: Period) {
  const rows = await selectLeaveDays(db, personIds, range)
    .select(['membershipId', 'date', 'part', 'basis', 'minutes', 'halves', 'typeId'])
    .where('halves', '>', 0)
    .execute();
  if (rows.length === 0) return [];
  const types = await leaveTypesOf(db, companyId);
  return rows.map((row) => {
    const { name: typeName, payCode, paid } = types.get(row.typeId) as LeaveType;
    return { ...row, typeName, payCode, paid };
  });
}

export type CountedLeave = Awaited<ReturnType<typeof countedLeave>>[number];

/** Equal for equal leave, so that a signature can tell whether it has changed since. */
export const leaveAsSigned = (leave: readonly CountedLeave[]): string =>
  leave.map(({ date, part, typeId, minutes }) => `${date} ${part} ${typeId} ${minutes}`).join(';');

/** Only what was filed at this branch: another branch's managers are not told the kind. */
export async function leaveOfMember(db: Db, { companyId, personId, membershipId }: MemberKeys, range: Period) {
  return (await countedLeave(db, companyId, [personId], range)).filter((day) => day.membershipId === membershipId);
}

/** Looks up when people are away, through whichever branch, and nothing of why. */
export async function awayIn(db: Db, people: readonly { personId: string }[], range: Period) {
  const rows = [];
  for (const ids of chunksOf([...new Set(people.map(({ personId }) => personId))])) {
    const some = await selectLeaveDays(db, ids, range)
      .innerJoin('memberships', 'memberships.id', 'leave_days.membershipId')
      .select(['leave_days.personId', 'branchId', 'date', 'part'])
      .execute();
    for (const row of some) rows.push(row);
  }
  const byPerson = groupBy(rows, ({ personId }) => personId);
  return ({ personId }: { personId: string }) => byPerson.get(personId) ?? [];
}
