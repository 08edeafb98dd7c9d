import { problem } from '@timekeeping/contract';
import { type Role, rankOf, roleOver, scopeOf } from '@timekeeping/rules';
import type { Db } from '../db/database.ts';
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
  return selectMembers(db).where(({ eb, or, selectFrom }) => {
    const departmentTeams = selectFrom('teams as t').select('t.id').where('t.departmentId', 'in', departmentIds);
    return or([
      eb('memberships.personId', '=', personId),
      ...(teamIds.length > 0 ? [eb('memberships.teamId', 'in', teamIds)] : []),
      ...(departmentIds.length > 0 ? [eb('memberships.teamId', 'in', departmentTeams)] : []),
    ]);
  });
}
