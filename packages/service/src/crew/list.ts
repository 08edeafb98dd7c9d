import { roleOver } from '@timekeeping/rules';
import { membersInScope } from '../access/reach.ts';
import { standingIn } from '../access/standing.ts';
import { mayCorrect } from '../corrections/permission.ts';
import { signedIn } from '../procedure.ts';

export const list = signedIn.crew.list.handler(async ({ input: { companyId, branchId }, context: { db, viewer } }) => {
  const standing = standingIn(viewer, companyId, 'team_lead');
  const others = await membersInScope(db, standing)
    .leftJoin('statuses', 'statuses.membershipId', 'memberships.id')
    .select(['statuses.state', 'statuses.lastPunchAt', 'statuses.deadline'])
    .where('memberships.branchId', '=', branchId)
    .where('memberships.status', '=', 'active')
    .where('memberships.personId', '!=', standing.personId)
    .execute();
  // Only someone with one of these roles can outrank a manager, so the rest cost no query each.
  const seniors = await db
    .selectFrom('memberships')
    .select('personId')
    .where('companyId', '=', companyId)
    .where('role', 'in', ['dept_manager', 'admin'])
    .execute();
  const seniorIds = new Set(seniors.map(({ personId }) => personId));

  const members = [];
  for (const member of others) {
    const reach = { standing, member, own: false, role: roleOver(standing.seats, member) };
    if (seniorIds.has(member.personId) && !(await mayCorrect(db, reach))) continue;
    const { membershipId, name, state, lastPunchAt, deadline } = member;
    members.push({ membershipId, name, state: state ?? 'off', lastPunchAt, deadline });
  }
  return { members };
});
