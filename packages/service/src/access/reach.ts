import { problem } from '@timekeeping/contract';
import { type Role, rankOf, roleOver, scopeOf } from '@timekeeping/rules';
import type { ExpressionBuilder } from 'kysely';
import type { Database, Db } from '../db/database.ts';
import { findMember, type Member, selectMembers } from '../members/member.ts';
import { type Standing, seesBranch, standingIn } from './standing.ts';
import type { Viewer } from './viewer.ts';

/** How the caller stands to one member. */
export interface Reach {
  standing: Standing;
  member: Member;
  /** The same person, through any membership. */
  own: boolean;
  /** The highest role through which the caller manages the member. */
  role: Role | null;
}

/**
 * Every operation on one member starts here. Without `atLeast`, the caller must be the member or manage them;
 * with it, they must manage them in that role or a higher one.
 */
export async function reachMember(db: Db, viewer: Viewer, membershipId: string, atLeast?: Role): Promise<Reach> {
  const member = await findMember(db, membershipId);
  if (!member) throw problem('NOT_FOUND');
  const standing = standingIn(viewer, member.companyId);
  if (standing.auditor) {
    if (!seesBranch(standing, member.branchId)) throw problem('NOT_FOUND');
    return { standing, member, own: false, role: null };
  }
  const own = standing.personId === member.personId;
  const role = roleOver(standing.seats, member);
  if (!own && !role) throw problem('NOT_FOUND');
  if (atLeast && (!role || rankOf(role) < rankOf(atLeast))) throw problem('NOT_PERMITTED');
  return { standing, member, own, role };
}

/**
 * Every list, stream and file starts here: the members whom `reachMember` would allow, as a query over
 * `memberships`, `people` and `teams`. With `atLeast`, only seats of that role or higher count.
 */
export function membersInScope(db: Db, { companyId, personId, seats, auditor }: Standing, atLeast?: Role) {
  const { everyone, teamIds, departmentIds } = scopeOf(seats, atLeast);
  if (everyone || auditor) {
    const all = selectMembers(db).where('memberships.companyId', '=', companyId);
    return auditor?.branchId ? all.where('memberships.branchId', '=', auditor.branchId) : all;
  }
  // These ids are all the company's own. Naming it too would make SQLite walk the whole company.
  const isNear = (eb: ExpressionBuilder<Database, 'memberships'>) =>
    eb.or([
      eb('memberships.personId', '=', personId),
      ...(teamIds.length > 0 ? [eb('memberships.teamId', 'in', teamIds)] : []),
    ]);
  if (departmentIds.length === 0) return selectMembers(db).where(isNear);
  // A union, since a subquery under `or` would make PostgreSQL walk the whole company.
  const ids = db.selectFrom('memberships').select('memberships.id');
  const inDepartments = ids
    .innerJoin('teams', 'teams.id', 'memberships.teamId')
    .where('teams.departmentId', 'in', departmentIds);
  return selectMembers(db).where('memberships.id', 'in', ids.where(isNear).unionAll(inDepartments));
}
