import { covers, ROLES, scopeOf } from '@timekeeping/rules';
import type { Db } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { Member } from '../members/member.ts';

type Managed = Pick<Member, 'companyId' | 'personId' | 'teamId' | 'departmentId'>;

const selectCandidates = prepared((db, member: Managed) => {
  const seats = db
    .selectFrom('memberships as m')
    .innerJoin('people', 'people.id', 'm.personId')
    .leftJoin('teams', 'teams.id', 'm.teamId')
    .select(['m.personId', 'm.role', 'm.teamId', 'teams.departmentId'])
    .where('m.companyId', '=', member.companyId)
    .where('m.status', '=', 'active')
    .where('m.personId', '!=', member.personId)
    .where('people.userId', 'is not', null);
  return seats
    .where('m.role', '=', 'team_lead')
    .where('m.teamId', '=', member.teamId)
    .unionAll(seats.where('m.role', 'in', ['dept_manager', 'admin']));
});

/** The people of the lowest role that manages a member: their leads, else the next role up. Never the member. */
export async function nearestManagers(db: Db, member: Managed): Promise<string[]> {
  const managers = (await selectCandidates(db, member)).filter((seat) => covers(scopeOf([seat]), member));
  const nearest = ROLES.find((role) => managers.some((seat) => seat.role === role));
  return [...new Set(managers.filter(({ role }) => role === nearest).map(({ personId }) => personId))];
}
