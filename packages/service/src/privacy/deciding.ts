import { privacyProblem, problem } from '@timekeeping/contract';
import { reachMember } from '../access/reach.ts';
import { type Standing, standingIn } from '../access/standing.ts';
import { raiseAlert } from '../alerts/raise.ts';
import { selectMembers } from '../members/member.ts';
import { DONE, signedIn } from '../procedure.ts';
import { type Tx, write } from '../write.ts';
import { beginErasure } from './erase.ts';
import { addRequest, alertAbout, closeRequest, openRequestOf, type Row, selectRequests } from './requests.ts';

async function grant(tx: Tx, by: Standing, request: Row, reason: string) {
  await closeRequest(tx, by, request, { status: 'erasing', reason });
  // The person has yet to read this one reason. Those of earlier refusals go with everything else.
  await tx.db
    .updateTable('deletion_requests')
    .set({ reason: null, tokenHash: null, userId: null })
    .where('personId', '=', request.personId)
    .where('id', '!=', request.id)
    .execute();
  await beginErasure(tx, by, request.personId);
}

export const decide = signedIn.privacy.decide.handler(async ({ input, context: { service, db, viewer } }) => {
  const request = await selectRequests(db).where('r.id', '=', input.id).executeTakeFirst();
  if (!request) throw problem('NOT_FOUND');
  const by = standingIn(viewer, request.companyId, 'admin');
  if (request.personId === by.personId) throw privacyProblem('OWN_DELETION');

  return write(service, async (tx) => {
    await tx.lock('company', by.companyId);
    if (input.status === 'done') {
      await grant(tx, by, request, input.reason);
    } else {
      await closeRequest(tx, by, request, { status: 'refused', reason: input.reason });
      await raiseAlert(tx, request, { kind: 'deletion_refused', ...alertAbout(request) }, [request.personId]);
    }
    return DONE;
  });
});

export const eraseFormer = signedIn.privacy.eraseFormer.handler(async ({ input, context: { service, db, viewer } }) => {
  const { standing: by, member } = await reachMember(db, viewer, input.membershipId, 'admin');
  const { personId } = member;
  return write(service, async (tx) => {
    await tx.lock('company', by.companyId);
    const seated = selectMembers(tx.db).where('personId', '=', personId).where('status', '!=', 'removed');
    if (await seated.executeTakeFirst()) throw privacyProblem('STILL_A_MEMBER');
    const erased = selectRequests(tx.db)
      .where('r.personId', '=', personId)
      .where('r.status', 'in', ['erasing', 'done']);
    if (await erased.executeTakeFirst()) throw privacyProblem('ALREADY_ERASED');

    const request = (await openRequestOf(tx.db, personId)) ?? (await addRequest(service, tx, member));
    await grant(tx, by, request, input.reason);
    return DONE;
  });
});
