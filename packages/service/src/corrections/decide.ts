import { correctionProblem, problem } from '@timekeeping/contract';
import { reachMember } from '../access/reach.ts';
import type { Viewer } from '../access/viewer.ts';
import type { Tx } from '../write.ts';
import { mayReview } from './permission.ts';
import { settle, type Verdict } from './settle.ts';

async function reachRequester(tx: Tx, viewer: Viewer, id: string) {
  const request = await tx.db.selectFrom('corrections').select('membershipId').where('id', '=', id).executeTakeFirst();
  if (!request) throw problem('NOT_FOUND');
  return reachMember(tx.db, viewer, request.membershipId);
}

export async function withdrawCorrection(tx: Tx, viewer: Viewer, id: string) {
  const reach = await reachRequester(tx, viewer, id);
  if (!reach.own) throw problem('NOT_PERMITTED');
  await tx.lock('person', reach.member.personId);
  return settle(tx, reach, { id, status: 'withdrawn' });
}

export async function decideCorrection(tx: Tx, viewer: Viewer, verdict: Verdict) {
  const reach = await reachRequester(tx, viewer, verdict.id);
  if (!(await mayReview(tx.db, reach))) throw correctionProblem('OWN_REQUEST');
  await tx.lock('person', reach.member.personId);
  return settle(tx, reach, verdict);
}
