import { correctionProblem, problem } from '@timekeeping/contract';
import { reachMember } from '../access/reach.ts';
import type { Viewer } from '../access/viewer.ts';
import type { Tx } from '../write.ts';
import { mayReview } from './permission.ts';
import { settle, type Verdict } from './settle.ts';

export async function decideCorrection(tx: Tx, viewer: Viewer, verdict: Verdict) {
  const request = await tx.db
    .selectFrom('corrections')
    .select('membershipId')
    .where('id', '=', verdict.id)
    .executeTakeFirst();
  if (!request) throw problem('NOT_FOUND');
  const reach = await reachMember(tx.db, viewer, request.membershipId);
  if (!(await mayReview(tx.db, reach))) throw correctionProblem('OWN_REQUEST');
  await tx.lock('person', reach.member.personId);
  return settle(tx, reach, verdict);
}
