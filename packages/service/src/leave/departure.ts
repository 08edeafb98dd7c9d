import { addDays, earliestStartOf, type LocalDate, laterOf } from '@timekeeping/rules';
import { nearestManagers } from '../access/managers.ts';
import type { Actor } from '../access/standing.ts';
import { raiseAlert, resolveAlert } from '../alerts/raise.ts';
import { audit } from '../audit/audit.ts';
import { leaveKey } from '../audit/person-records.ts';
import { rederive } from '../days/rederive.ts';
import { type Member, selectMembers } from '../members/member.ts';
import { locksOf } from '../periods/locks.ts';
import type { Tx } from '../write.ts';
import { todayOf } from './request.ts';
import { cutLeave, settleLeave } from './settle.ts';
import type { LeaveRequest } from './tables.ts';

/** Files leave at another branch from one of its dates on, worth what it was. Earlier dates stay where they are paid. */
async function refile(tx: Tx, by: Actor, request: LeaveRequest, from: LocalDate, { membershipId, branchId }: Member) {
  const original = tx.db.updateTable('leave_requests').where('id', '=', request.id);
  const id = from === request.from ? request.id : tx.newId();
  if (id === request.id) {
    await original.set({ membershipId }).execute();
  } else {
    await original.set({ to: addDays(from, -1) }).execute();
    await tx.db
      .insertInto('leave_requests')
      .values({ ...request, id, from, membershipId })
      .execute();
  }
  const moved = await tx.db
    .updateTable('leave_days')
    .set({ membershipId, requestId: id })
    .where((eb) => eb.and({ personId: request.personId, requestId: request.id }))
    .where('date', '>=', from)
    .returning(['date', 'part'])
    .execute();
  const { personId, to } = request;
  const records = moved.map((day) => ({ ...leaveKey(day), fields: { branchId } }));
  await audit(tx, { by, action: 'leave.moved', subjectId: id, personId, data: { from, to, branchId }, records });
}

async function passOn(tx: Tx, by: Actor, request: LeaveRequest, next: Member) {
  await refile(tx, by, request, request.from, next);
  const cause = { kind: 'leave_requested', date: request.from, subjectId: request.id } as const;
  await resolveAlert(tx, request, cause);
  await raiseAlert(tx, next, cause, await nearestManagers(tx.db, next));
}

/**
 * Coming leave follows someone who stays in the company, to `movedTo` or else to another branch of theirs. For a leaver
 * it ends: it would be paid, and a request would hold up a lock.
 */
export async function takeLeaveAlong(tx: Tx, by: Actor, member: Member, movedTo?: string): Promise<void> {
  const { companyId, personId, membershipId } = member;
  await tx.lock('person', personId);
  const today = await todayOf(tx.db, member, tx.now);
  const requests = await tx.db
    .selectFrom('leave_requests')
    .selectAll()
    .where((eb) => eb.and({ personId, membershipId }))
    .where('to', '>', today)
    .execute();
  const next = await selectMembers(tx.db)
    .where((eb) => (movedTo ? eb('memberships.id', '=', movedTo) : eb('memberships.status', '=', 'active')))
    .where('memberships.personId', '=', personId)
    .where('memberships.id', '!=', membershipId)
    .orderBy('memberships.id')
    .executeTakeFirst();
  const lockedThrough = (await locksOf(tx.db, companyId)).at(-1)?.to ?? today;
  const firstGone = addDays(laterOf(lockedThrough, today), 1);

  for (const request of requests) {
    const { id, status, to } = request;
    const from = laterOf(request.from, firstGone);
    if (status === 'pending') {
      await (next ? passOn(tx, by, request, next) : settleLeave(tx, by, member, { id, status: 'rejected' }));
    } else if (status === 'approved' && to >= firstGone) {
      await (next ? refile(tx, by, request, from, next) : cutLeave(tx, by, request, from));
    }
  }
  if (next && requests.length > 0) await rederive(tx, member, earliestStartOf(today));
}
