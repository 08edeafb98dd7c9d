import { membersInScope } from '../access/reach.ts';
import type { Standing } from '../access/standing.ts';
import type { Db } from '../db/database.ts';
import { narrowedTo } from '../exports/coverage.ts';

export interface ReportRequest {
  standing: Standing;
  branchId?: string;
  teamId?: string;
}

/** The members whose timesheets the caller sees, by name. People who have left are among them. */
export const reportedMembers = (db: Db, request: ReportRequest) =>
  membersInScope(db, request.standing)
    .innerJoin('branches', 'branches.id', 'memberships.branchId')
    .select(['branches.name as branchName', 'teams.name as teamName'])
    .where((eb) => eb.and(narrowedTo(request)))
    .orderBy('people.searchKey')
    .orderBy('memberships.id');
