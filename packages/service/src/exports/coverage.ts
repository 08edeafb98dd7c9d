import { membersInScope } from '../access/reach.ts';
import type { Standing } from '../access/standing.ts';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { type Member, selectMembers } from '../members/member.ts';
import type { ExportRow } from './tables.ts';

type Filter = Partial<Pick<ExportRow, 'branchId' | 'teamId'>>;

function narrowed(members: ReturnType<typeof selectMembers>, { branchId, teamId }: Filter) {
  const inBranch = branchId ? members.where('memberships.branchId', '=', branchId) : members;
  return teamId ? inBranch.where('memberships.teamId', '=', teamId) : inBranch;
}

export async function exportableIds(db: Db, standing: Standing, filter: Filter = {}): Promise<string[]> {
  const members = await narrowed(membersInScope(db, standing, 'dept_manager'), filter).execute();
  return members.map(({ membershipId }) => membershipId);
}

/** By name. People who have left are among them. */
export async function membersOfExport(db: Db, request: ExportRow): Promise<Member[]> {
  const members = await narrowed(selectMembers(db), request)
    .where('memberships.companyId', '=', request.companyId)
    .orderBy('people.searchKey')
    .orderBy('memberships.id')
    .execute();
  const allowed = request.membershipIds && new Set(fromJson(request.membershipIds));
  return allowed ? members.filter(({ membershipId }) => allowed.has(membershipId)) : members;
}
