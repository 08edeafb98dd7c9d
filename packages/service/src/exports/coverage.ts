import type { InferResult } from 'kysely';
import { membersInScope } from '../access/reach.ts';
import type { Standing } from '../access/standing.ts';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { selectMembers } from '../members/member.ts';
import type { ExportRow } from './tables.ts';

type Filter = Partial<Pick<ExportRow, 'branchId' | 'teamId' | 'personId'>>;

export const selectPayees = (db: Db) => selectMembers(db).select(['people.employeeNumber', 'people.payrollId']);

/** A member with the numbers that payroll knows them by. */
export type Payee = InferResult<ReturnType<typeof selectPayees>>[number];

export const narrowedTo = ({ branchId, teamId, personId }: Filter) => ({
  ...(personId && { 'memberships.personId': personId }),
  ...(branchId && { 'memberships.branchId': branchId }),
  ...(teamId && { 'memberships.teamId': teamId }),
});

export async function exportableIds(db: Db, standing: Standing, filter: Filter = {}): Promise<string[]> {
  const members = await membersInScope(db, standing, 'dept_manager')
    .where((eb) => eb.and(narrowedTo(filter)))
    .execute();
  return members.map(({ membershipId }) => membershipId);
}

/** By name. People who have left are among them. */
export async function membersOfExport(db: Db, request: ExportRow): Promise<Payee[]> {
  const members = await selectPayees(db)
    .where((eb) => eb.and(narrowedTo(request)))
    .where('memberships.companyId', '=', request.companyId)
    .orderBy('people.searchKey')
    .orderBy('memberships.id')
    .execute();
  const allowed = request.membershipIds && new Set(fromJson(request.membershipIds));
  return allowed ? members.filter(({ membershipId }) => allowed.has(membershipId)) : members;
}
