import { correctionProblem } from '@timekeeping/contract';
import { addDays, earliestStartOf, type LocalDate } from '@timekeeping/rules';
import type { Actor } from '../access/standing.ts';
import { raiseAlert, resolveAlert } from '../alerts/raise.ts';
import { audit } from '../audit/audit.ts';
import { leaveKey, leaveRecord } from '../audit/person-records.ts';
import { deleted } from '../audit/records.ts';
import { rederive } from '../days/rederive.ts';
import { bit } from '../db/columns.ts';
import type { Member } from '../members/member.ts';
import { refuseIfLocked } from '../periods/locks.ts';
import type { Tx } from '../write.ts';
import { priceLeave } from './cost.ts';
import { leaveTypesOf } from './setup.ts';
import type { LeaveRequest } from './tables.ts';

export type Verdict = { id: string; status: 'approved' | 'rejected' | 'withdrawn'; comment?: string | null };

async function fixDays(tx: Tx, member: Member, request: LeaveRequest) {
  const { id: requestId, companyId, personId, membershipId, typeId } = request;
  const usesAllowance = bit((await leaveTypesOf(tx.db, companyId)).get(typeId)?.usesAllowance ?? false);
  const keys = { companyId, personId, membershipId, requestId, typeId, usesAllowance };
  const rows = (await priceLeave(tx.db, member, request)).map((day) => ({ ...keys, ...day }));
  await tx.db.insertInto('leave_days').values(rows).execute();
  await rederive(tx, member, earliestStartOf(request.from));
  return rows.map((row) => leaveRecord({ ...row, branchId: member.branchId }));
}

/** Decides a pending request, whose dates no lock can hold while it waits. The caller has locked the person. */
export async function settleLeave(tx: Tx, by: Actor, member: Member, { id, status, comment }: Verdict) {
  const { personId } = member;
  const request = await tx.db
    .updateTable('leave_requests')
    .set({ status, comment: comment || null, decidedBy: by.personId, decidedAt: tx.now })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirst();
  if (!request) throw correctionProblem('ALREADY_DECIDED');

  const records = status === 'approved' ? await fixDays(tx, member, request) : [];
  await audit(tx, { by, action: `leave.${status}`, subjectId: id, personId, records });

  const about = { date: request.from, subjectId: id };
  await resolveAlert(tx, member, { kind: 'leave_requested', ...about });
  if (by.personId !== personId) await raiseAlert(tx, member, { kind: 'leave_decided', ...about }, [personId]);
  return { id, status };
}

/** Takes back approved leave from one of its dates on. The caller has locked the person. */
export async function cutLeave(tx: Tx, by: Actor, request: LeaveRequest, from: LocalDate) {
  const { id, companyId, personId, to } = request;
  await refuseIfLocked(tx.db, companyId, { from, to });
  const left = from === request.from ? { status: 'cancelled' as const } : { to: addDays(from, -1) };
  await tx.db.updateTable('leave_requests').set(left).where('id', '=', id).execute();
  const gone = await tx.db
    .deleteFrom('leave_days')
    .where((eb) => eb.and({ personId, requestId: id }))
    .where('date', '>=', from)
    .returning(['date', 'part'])
    .execute();
  const records = gone.map((day) => deleted(leaveKey(day)));
  await audit(tx, { by, action: 'leave.cancelled', subjectId: id, personId, data: { from, to }, records });
  await rederive(tx, request, earliestStartOf(from));
  return { id, status: left.status ?? request.status };
}
