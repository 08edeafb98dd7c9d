import { memberProblem, problem } from '@timekeeping/contract';
import { standingIn } from '../access/standing.ts';
import { raiseAlert } from '../alerts/raise.ts';
import { audit } from '../audit/audit.ts';
import { selectMembers } from '../members/member.ts';
import { DONE, open, signedIn } from '../procedure.ts';
import { write } from '../write.ts';
import {
  addRequest,
  alertAbout,
  closeRequest,
  forRequester,
  openRequestOf,
  selectRequests,
  withPurgeTime,
} from './requests.ts';

export const ownRequests = signedIn.privacy.ownRequests.handler(async ({ context: { service, db, viewer } }) => {
  const rows = await selectRequests(db).where('r.userId', '=', viewer.userId).execute();
  return { requests: rows.map((row) => forRequester(service, row)) };
});

export const request = signedIn.privacy.request.handler(({ input: { companyId }, context: { service, viewer } }) => {
  const by = standingIn(viewer, companyId);
  const { personId } = by;
  return write(service, async (tx) => {
    await tx.lock('company', companyId);
    const waiting = await openRequestOf(tx.db, personId);
    if (waiting) return forRequester(service, waiting);

    const active = selectMembers(tx.db).where('memberships.companyId', '=', companyId).where('status', '=', 'active');
    const member = await active.where('personId', '=', personId).executeTakeFirst();
    if (!member) throw problem('NOT_FOUND');
    const admins = await active.where('role', '=', 'admin').where('personId', '!=', personId).execute();
    const deciders = new Set(admins.filter(({ userId }) => userId).map((admin) => admin.personId));
    if (deciders.size === 0) throw memberProblem('LAST_ADMIN');

    const made = await addRequest(service, tx, member);
    await audit(tx, { by, action: 'deletion.requested', subjectId: made.id, personId });
    await raiseAlert(tx, member, { kind: 'deletion_requested', ...alertAbout(made) }, [...deciders]);
    return forRequester(service, made);
  });
});

export const withdraw = signedIn.privacy.withdraw.handler(({ input, context: { service, viewer } }) =>
  write(service, async (tx) => {
    const own = selectRequests(tx.db).where('r.id', '=', input.id).where('r.userId', '=', viewer.userId);
    const found = await own.executeTakeFirst();
    if (!found) throw problem('NOT_FOUND');
    await closeRequest(tx, found, found, { status: 'withdrawn', reason: null });
    return DONE;
  }),
);

export const outcome = open.privacy.outcome.handler(async ({ input, context: { service } }) => {
  const tokenHash = service.credentials.digest(input.statusToken);
  const found = await selectRequests(service.store.db).where('r.tokenHash', '=', tokenHash).executeTakeFirst();
  if (!found) throw problem('NOT_FOUND');
  return withPurgeTime(found);
});
