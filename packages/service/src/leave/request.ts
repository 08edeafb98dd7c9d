import { leaveProblem, MAX_LEAVE_DAYS, memberProblem, type NewLeave } from '@timekeeping/contract';
import { type Instant, localDate } from '@timekeeping/rules';
import type * as v from 'valibot';
import { nearestManagers } from '../access/managers.ts';
import { reachMember } from '../access/reach.ts';
import type { Viewer } from '../access/viewer.ts';
import { raiseAlert } from '../alerts/raise.ts';
import { audit } from '../audit/audit.ts';
import { branchRulesOf } from '../companies/rules.ts';
import { mayCorrect } from '../corrections/permission.ts';
import { checkRange } from '../days/range.ts';
import type { Db } from '../db/database.ts';
import type { Member } from '../members/member.ts';
import { refuseIfLocked } from '../periods/locks.ts';
import type { Tx } from '../write.ts';
import { overlapsOtherLeave } from './cost.ts';
import { settleLeave } from './settle.ts';
import { leaveTypesOf } from './setup.ts';

type Asked = v.InferOutput<typeof NewLeave>;

export const todayOf = async (db: Db, member: Member, now: Instant) =>
  localDate(now, (await branchRulesOf(db, member)).timeZone);

/** Refuses what could never be leave, and gives the type. */
export async function checkAsked(db: Db, companyId: string, asked: Asked) {
  checkRange(asked, MAX_LEAVE_DAYS);
  if (asked.part !== 'whole' && asked.from !== asked.to) throw leaveProblem('HALF_OF_SEVERAL_DAYS');
  const type = (await leaveTypesOf(db, companyId)).get(asked.typeId);
  if (!type || type.retired) throw leaveProblem('UNKNOWN_LEAVE_TYPE');
  return type;
}

/** Files a request for one's own leave, or gives someone else leave at once. */
export async function requestLeave(tx: Tx, viewer: Viewer, input: Asked & { id?: string; membershipId: string }) {
  const reach = await reachMember(tx.db, viewer, input.membershipId);
  const { member, standing: by, own } = reach;
  const { companyId, personId, membershipId } = member;
  if (!own && !(await mayCorrect(tx.db, reach))) throw leaveProblem('LEAVE_OF_HIGHER_ROLE');
  await tx.lock('person', personId);

  const { id = tx.newId(), from, to, part, typeId } = input;
  const earlier = await tx.db.selectFrom('leave_requests').selectAll().where('id', '=', id).executeTakeFirst();
  if (earlier?.requestedBy === by.personId && earlier.membershipId === membershipId) return earlier;
  if (earlier) throw leaveProblem('LEAVE_ID_TAKEN');

  await checkAsked(tx.db, companyId, input);
  // Past leave of someone who has left may still belong in their last payroll.
  if (member.status === 'removed' && to > (await todayOf(tx.db, member, tx.now))) throw memberProblem('MEMBER_REMOVED');
  await refuseIfLocked(tx.db, companyId, { from, to });
  if (await overlapsOtherLeave(tx.db, personId, input)) throw leaveProblem('LEAVE_OVERLAP');

  const request = { typeId, note: input.note || null, requestedBy: by.personId, requestedAt: tx.now };
  await tx.db
    .insertInto('leave_requests')
    .values({ id, companyId, personId, membershipId, from, to, part, status: 'pending', ...request })
    .execute();
  // The type may tell of someone's health, and audit entries are kept for good.
  await audit(tx, { by, action: 'leave.requested', subjectId: id, personId, data: { membershipId, from, to, part } });

  const deciders = own ? await nearestManagers(tx.db, member) : [];
  if (deciders.length === 0) return settleLeave(tx, by, member, { id, status: 'approved' });
  await raiseAlert(tx, member, { kind: 'leave_requested', date: from, subjectId: id }, deciders);
  return { id, status: 'pending' as const };
}
