import type { LocalDate } from '@timekeeping/rules';
import { reachMember } from '../access/reach.ts';
import { branchRulesOf } from '../companies/rules.ts';
import type { Db } from '../db/database.ts';
import { readDays } from '../history/read-days.ts';
import { type Member, selectMembers } from '../members/member.ts';
import { signedIn } from '../procedure.ts';
import { storedPunches } from '../punches/stored.ts';
import { statusAt, withStatus } from './read.ts';

async function lastPunchOn(db: Db, member: Member, date: LocalDate) {
  const [day] = await readDays(db, member, { from: date, to: date });
  const counted = day?.punches.filter(({ state }) => state === 'counted') ?? [];
  const [punch] = await storedPunches(db, counted.slice(-1));
  return punch ? { ...punch, date } : null;
}

export const member = signedIn.status.member.handler(async ({ input, context: { service, db, viewer } }) => {
  const { member } = await reachMember(db, viewer, input.membershipId);
  const { timeZone, fences } = await branchRulesOf(db, member);
  const row = await withStatus(selectMembers(db))
    .innerJoin('branches', 'branches.id', 'memberships.branchId')
    .select(['statuses.lastPunchDate', 'branches.name as branchName', 'teams.name as teamName'])
    .where('memberships.id', '=', member.membershipId)
    .executeTakeFirstOrThrow();
  const at = service.now();
  return {
    ...member,
    ...row,
    ...statusAt(row, at),
    at,
    active: member.status === 'active',
    timeZone,
    fences,
    lastPunch: row.lastPunchDate === null ? null : await lastPunchOn(db, member, row.lastPunchDate),
  };
});
