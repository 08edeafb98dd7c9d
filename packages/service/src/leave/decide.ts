import { correctionProblem, leaveProblem, problem } from '@timekeeping/contract';
import { nearestManagers } from '../access/managers.ts';
import { type Reach, reachMember } from '../access/reach.ts';
import type { Viewer } from '../access/viewer.ts';
import { raiseAlert } from '../alerts/raise.ts';
import { mayCorrect, mayReview } from '../corrections/permission.ts';
import type { Db } from '../db/database.ts';
import { signedIn } from '../procedure.ts';
import { type Tx, write } from '../write.ts';
import { todayOf } from './request.ts';
import { cutLeave, settleLeave, type Verdict } from './settle.ts';

/** Locks the person, and reads the request as it stands then. */
async function reachRequest(tx: Tx, viewer: Viewer, id: string) {
  const query = tx.db.selectFrom('leave_requests').selectAll().where('id', '=', id);
  const found = await query.executeTakeFirst();
  if (!found) throw problem('NOT_FOUND');
  const reach = await reachMember(tx.db, viewer, found.membershipId);
  await tx.lock('person', found.personId);
  return { ...reach, request: await query.executeTakeFirstOrThrow() };
}

/** May give and cancel this member's leave with nobody's approval. */
export const mayManage = (db: Db, reach: Reach) => (reach.own ? mayReview(db, reach) : mayCorrect(db, reach));

export async function decideLeave(tx: Tx, viewer: Viewer, verdict: Verdict) {
  const reach = await reachRequest(tx, viewer, verdict.id);
  if (!(await mayReview(tx.db, reach))) throw correctionProblem('OWN_REQUEST');
  return settleLeave(tx, reach.standing, reach.member, verdict);
}

export const decisions = {
  decide: signedIn.leave.decide.handler(({ input, context: { service, viewer } }) =>
    write(service, (tx) => decideLeave(tx, viewer, input)),
  ),

  withdraw: signedIn.leave.withdraw.handler(({ input: { id }, context: { service, viewer } }) =>
    write(service, async (tx) => {
      const { own, standing, member } = await reachRequest(tx, viewer, id);
      if (!own) throw problem('NOT_PERMITTED');
      return settleLeave(tx, standing, member, { id, status: 'withdrawn' });
    }),
  ),

  cancel: signedIn.leave.cancel.handler(({ input, context: { service, viewer } }) =>
    write(service, async (tx) => {
      const reach = await reachRequest(tx, viewer, input.id);
      const { own, standing, member, request } = reach;
      const { from = request.from } = input;
      if (!(await mayManage(tx.db, reach))) {
        if (!own) throw leaveProblem('LEAVE_OF_HIGHER_ROLE');
        if (from <= (await todayOf(tx.db, member, tx.now))) throw leaveProblem('LEAVE_BEGUN');
      }
      if (request.status !== 'approved') throw leaveProblem('LEAVE_NOT_APPROVED');
      if (from < request.from || from > request.to) {
        throw problem('BAD_INPUT', { message: 'from: Choose one of the dates of this leave' });
      }
      const outcome = await cutLeave(tx, standing, request, from);
      const told = own ? await nearestManagers(tx.db, member) : [member.personId];
      await raiseAlert(tx, member, { kind: 'leave_cancelled', date: from, subjectId: request.id }, told);
      return outcome;
    }),
  ),
};
