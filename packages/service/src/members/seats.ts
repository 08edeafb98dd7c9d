import { companyProblem, memberProblem } from '@timekeeping/contract';
import { addDays, localDate } from '@timekeeping/rules';
import type { Actor } from '../access/standing.ts';
import { refuseIfBeyondKey, revokeKeysOfFormerAdmin } from '../api-keys/seats.ts';
import { audit } from '../audit/audit.ts';
import { refuseIfAuditor } from '../auditors/apart.ts';
import { partOfCompany } from '../companies/parts.ts';
import { takeLeaveAlong } from '../leave/departure.ts';
import { changeShifts } from '../shifts/change.ts';
import { shiftsOf } from '../shifts/list.ts';
import type { Tx } from '../write.ts';
import type { Member } from './member.ts';

type Placement = Pick<Member, 'personId' | 'branchId' | 'teamId' | 'role' | 'status'>;

/** Gives a person their place at a branch. Someone who returns gets their old membership, and its history, back. */
export async function seatPerson(tx: Tx, by: Actor, placement: Placement): Promise<string> {
  const { companyId } = by;
  const { personId, branchId, teamId, role, status } = placement;
  await refuseIfBeyondKey(tx, by, placement);
  await refuseIfAuditor(tx, personId);
  await partOfCompany(tx.db, 'branches', { companyId, id: branchId });
  if (teamId && (await partOfCompany(tx.db, 'teams', { companyId, id: teamId })).branchId !== branchId) {
    throw companyProblem('TEAM_NOT_IN_BRANCH');
  }
  const place = { teamId, role, status, ...(status === 'active' && { removedAt: null }) };
  const { id } = await tx.db
    .insertInto('memberships')
    .values({ id: tx.newId(), companyId, personId, branchId, ...place })
    .onConflict((conflict) => conflict.columns(['personId', 'branchId']).doUpdateSet(place))
    .returning('id')
    .executeTakeFirstOrThrow();
  await revokeKeysOfFormerAdmin(tx, by, personId);
  await audit(tx, { by, action: 'member.placed', subjectId: id, personId, data: { branchId, teamId, role, status } });
  tx.emit({ type: 'roster', companyId });
  return id;
}

/** Ends a membership and keeps its history. Coming shifts go, or each of them would become an absence. */
export async function unseat(tx: Tx, by: Actor, member: Member, movedTo?: string): Promise<void> {
  const { companyId, membershipId, personId } = member;
  await refuseIfBeyondKey(tx, by, { ...member, status: 'removed' });
  const shifts = await shiftsOf(tx.db, member, { from: addDays(localDate(tx.now, 'UTC'), -1), to: '9999-12-31' });
  const coming = shifts.filter(({ start }) => start > tx.now);
  await changeShifts(tx, by, member, { remove: coming.map(({ id }) => id) });
  await takeLeaveAlong(tx, by, member, movedTo);

  await tx.db.deleteFrom('invites').where('membershipId', '=', membershipId).execute();
  await tx.db
    .updateTable('memberships')
    // Someone who was only invited never worked under this invitation, so it opens no time in which they may punch.
    .set({ status: 'removed', ...(member.status === 'active' && { removedAt: tx.now }) })
    .where('id', '=', membershipId)
    .execute();
  const stillActive = tx.db
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.and({ personId, status: 'active' }));
  if (!(await stillActive.executeTakeFirst()))
    await tx.db.deleteFrom('calendar_links').where('personId', '=', personId).execute();
  await revokeKeysOfFormerAdmin(tx, by, personId);
  await audit(tx, { by, action: 'member.removed', subjectId: membershipId, personId });
  tx.emit({ type: 'roster', companyId });
}

export async function refuseIfSeated(tx: Tx, personId: string, branchId: string): Promise<void> {
  const seated = await tx.db
    .selectFrom('memberships')
    .select('id')
    .where('personId', '=', personId)
    .where('branchId', '=', branchId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (seated) throw memberProblem('ALREADY_MEMBER');
}

/** Call it after a change, with the company locked. */
export async function refuseIfNoAdminLeft(tx: Tx, companyId: string): Promise<void> {
  const admin = await tx.db
    .selectFrom('memberships')
    .innerJoin('people', 'people.id', 'memberships.personId')
    .select('memberships.id')
    .where('memberships.companyId', '=', companyId)
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .where('people.userId', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (!admin) throw memberProblem('LAST_ADMIN');
}
