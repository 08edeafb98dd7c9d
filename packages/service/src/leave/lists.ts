import { LEAVE_PAGE_SIZE } from '@timekeeping/contract';
import { wholeYear, yearOf } from '@timekeeping/rules';
import { membersInScope, reachMember } from '../access/reach.ts';
import { type Standing, standingIn } from '../access/standing.ts';
import { mayReview } from '../corrections/permission.ts';
import type { Db } from '../db/database.ts';
import { findMember, type Member } from '../members/member.ts';
import { signedIn } from '../procedure.ts';
import { waitingFor } from '../review/waiting.ts';
import { balancesIn } from './balance.ts';
import { costOf, daysIn, inYear, priceLeave } from './cost.ts';
import { mayManage } from './decide.ts';
import { todayOf } from './request.ts';
import { type LeaveType, leaveTypesOf } from './setup.ts';
import type { LeaveRequest } from './tables.ts';

function requestsIn(db: Db, personId: string, year: number) {
  const { from, to } = wholeYear(year);
  const days = db
    .selectFrom('leave_days')
    .select(db.fn.sum<number | null>('halves').as('halves'))
    .where('leave_days.personId', '=', personId);
  return db
    .selectFrom('leave_requests as r')
    .leftJoin('people as decider', 'decider.id', 'r.decidedBy')
    .selectAll('r')
    .select((eb) => ['decider.name as decidedByName', days.where('requestId', '=', eb.ref('r.id')).as('halves')])
    .where('r.personId', '=', personId)
    .where('r.to', '>=', from)
    .where('r.from', '<=', to)
    .orderBy('r.from', 'desc')
    .orderBy('r.requestedAt', 'desc')
    .execute();
}

const MAX_ALSO_AWAY = 20;

/** Within the caller's scope. Someone with no team is compared with the others of their branch who have none. */
async function alsoAway(db: Db, standing: Standing, member: Member, { from, to }: LeaveRequest) {
  const rows = await membersInScope(db, standing)
    .innerJoin('leave_requests as r', 'r.personId', 'memberships.personId')
    .clearSelect()
    .select(['people.name', 'r.from', 'r.to', 'r.part', 'r.status'])
    .where((eb) => eb.and({ 'memberships.branchId': member.branchId, 'memberships.teamId': member.teamId }))
    .where('memberships.status', '=', 'active')
    .where('memberships.personId', '!=', member.personId)
    .where('r.to', '>=', from)
    .where('r.from', '<=', to)
    .where((eb) =>
      eb('r.status', '=', 'approved').or(
        eb('r.status', '=', 'pending').and('r.membershipId', '=', eb.ref('memberships.id')),
      ),
    )
    .orderBy('r.from')
    .limit(MAX_ALSO_AWAY)
    .execute();
  return rows.map((row) => ({ ...row, pending: row.status === 'pending' }));
}

export const lists = {
  list: signedIn.leave.list.handler(async ({ input, context: { service, db, viewer } }) => {
    const reach = await reachMember(db, viewer, input.membershipId);
    const { member, own } = reach;
    const { companyId, personId } = member;
    const today = await todayOf(db, member, service.now());
    const { year = yearOf(today) } = input;
    const types = await leaveTypesOf(db, companyId);

    let pendingDays = 0;
    const requests = [];
    for (const row of await requestsIn(db, personId, year)) {
      if (!own && row.membershipId !== member.membershipId) continue;
      const type = types.get(row.typeId) as LeaveType;
      const asker = row.status === 'pending' && (await findMember(db, row.membershipId));
      const priced = asker ? await priceLeave(db, asker, row) : [];
      if (type.usesAllowance) pendingDays += daysIn(inYear(priced, year));
      requests.push({ ...row, typeName: type.name, days: daysIn(asker ? priced : [{ halves: row.halves ?? 0 }]) });
    }
    return {
      name: member.name,
      today,
      balance: { ...(await balancesIn(db, companyId, [personId], year))(personId), pendingDays },
      requests,
      can: { request: own, manage: await mayManage(db, reach), decide: await mayReview(db, reach) },
    };
  }),

  waiting: signedIn.leave.waiting.handler(async ({ input: { companyId }, context: { db, viewer } }) => {
    const { standing, leave } = await waitingFor(db, viewer, companyId);
    const types = await leaveTypesOf(db, companyId);
    const requests = [];
    for (const row of await leave.selectAll().orderBy('from').orderBy('id').limit(LEAVE_PAGE_SIZE).execute()) {
      const member = (await findMember(db, row.membershipId)) as Member;
      const type = types.get(row.typeId) as LeaveType;
      requests.push({
        ...row,
        ...(await costOf(db, member, row, type.usesAllowance)),
        name: member.name,
        typeName: type.name,
        decidedByName: null,
        alsoAway: await alsoAway(db, standing, member, row),
      });
    }
    return { requests };
  }),

  balances: signedIn.leave.balances.handler(async ({ input: { companyId, year }, context: { db, viewer } }) => {
    const members = await membersInScope(db, standingIn(viewer, companyId, 'team_lead'))
      .where('memberships.status', '=', 'active')
      .orderBy('people.searchKey')
      .execute();
    const balanceOf = await balancesIn(
      db,
      companyId,
      members.map(({ personId }) => personId),
      year,
    );
    return {
      members: members.map(({ membershipId, name, personId }) => ({ membershipId, name, ...balanceOf(personId) })),
    };
  }),
};
