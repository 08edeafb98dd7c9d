import { reachMember } from '../access/reach.ts';
import { createCorrection } from '../corrections/create.ts';
import { decideCorrection } from '../corrections/decide.ts';
import { mayReview } from '../corrections/permission.ts';
import { signedIn } from '../procedure.ts';
import { acceptFindings } from './accept.ts';
import { countByKind, countForBadge } from './counts.ts';
import { eachAlone } from './each-alone.ts';
import { itemsOf } from './items.ts';
import { readPage } from './page.ts';
import { openFindings, pendingRequests, waitingFor } from './waiting.ts';

export const review = {
  list: signedIn.review.list.handler(async ({ input, context: { service, db, viewer } }) => {
    const waiting = await waitingFor(db, viewer, input.companyId);
    const page = await readPage(waiting, input);
    const items = await itemsOf(db, waiting.standing, page, service.now());
    return { items, next: (page.more && items.at(-1)?.key) || null };
  }),

  counts: signedIn.review.counts.handler(async ({ input, context: { db, viewer } }) =>
    countByKind(db, await waitingFor(db, viewer, input.companyId)),
  ),

  badge: signedIn.review.badge.handler(async ({ input, context: { db, viewer } }) => ({
    total: await countForBadge(await waitingFor(db, viewer, input.companyId)),
  })),

  day: signedIn.review.day.handler(async ({ input: { membershipId, date }, context: { service, db, viewer } }) => {
    const reach = await reachMember(db, viewer, membershipId);
    if (!(await mayReview(db, reach))) return { items: [] };
    const requests = await pendingRequests(db)
      .where((eb) => eb.and({ 'corrections.membershipId': membershipId, 'corrections.date': date }))
      .orderBy('corrections.requestedAt')
      .execute();
    const findings = await openFindings(db)
      .where((eb) => eb.and({ 'f.membershipId': membershipId, 'f.date': date }))
      .orderBy('f.kind')
      .execute();
    return { items: await itemsOf(db, reach.standing, { requests, findings }, service.now()) };
  }),

  accept: signedIn.review.accept.handler(eachAlone(acceptFindings)),
  decide: signedIn.review.decide.handler(eachAlone(decideCorrection)),
  correct: signedIn.review.correct.handler(eachAlone(createCorrection)),
};
