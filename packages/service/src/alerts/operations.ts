import { ALERTS_PER_PAGE, problem } from '@timekeeping/contract';
import { chunksOf } from '../db/chunks.ts';
import type { Service } from '../ports.ts';
import { DONE, signedIn } from '../procedure.ts';
import { write } from '../write.ts';
import { alertOutcome } from './outcome.ts';
import { inEveryCompany, newestAlerts, receivedAlerts } from './received.ts';

/** Few enough that punches get their turn in between. */
const MARKED_AT_ONCE = 2000;

async function markRead(service: Service, alerts: { id: string }[]) {
  for (const chunk of chunksOf(alerts, MARKED_AT_ONCE)) {
    const ids = chunk.map(({ id }) => id);
    await write(service, ({ db, now }) =>
      db.updateTable('alerts').set({ readAt: now }).where('id', 'in', ids).where('readAt', 'is', null).execute(),
    );
  }
  return DONE;
}

export const alerts = {
  list: signedIn.alerts.list.handler(async ({ input: { before }, context: { db, viewer } }) => {
    const rows = await inEveryCompany(viewer, async (standing) => {
      let query = newestAlerts(db, standing, ALERTS_PER_PAGE + 1)
        .innerJoin('branches', 'branches.id', 'memberships.branchId')
        .select(['alerts.kind', 'alerts.companyId', 'alerts.membershipId', 'alerts.date', 'alerts.createdAt'])
        .select(['alerts.readAt', 'memberships.personId', 'people.name', 'branches.name as branchName'])
        .select(alertOutcome);
      if (before) query = query.where('alerts.id', '<', before);
      const found = await query.execute();
      return found.map((row) => ({ ...row, read: row.readAt !== null, own: row.personId === standing.personId }));
    });
    const page = rows.slice(0, ALERTS_PER_PAGE);
    return { alerts: page, next: (rows.length > page.length && page.at(-1)?.id) || null };
  }),

  unread: signedIn.alerts.unread.handler(async ({ context: { db, viewer } }) => {
    const rows = await inEveryCompany(viewer, (standing) =>
      newestAlerts(db, standing, ALERTS_PER_PAGE).select('alerts.readAt').execute(),
    );
    return { count: rows.slice(0, ALERTS_PER_PAGE).filter(({ readAt }) => readAt === null).length };
  }),

  markRead: signedIn.alerts.markRead.handler(async ({ input, context: { service, db, viewer } }) => {
    const found = await inEveryCompany(viewer, (standing) =>
      receivedAlerts(db, standing).where('alerts.id', '=', input.id).execute(),
    );
    if (found.length === 0) throw problem('NOT_FOUND');
    return markRead(service, found);
  }),

  markAllRead: signedIn.alerts.markAllRead.handler(async ({ input: { upTo }, context: { service, db, viewer } }) => {
    const unread = await inEveryCompany(viewer, (standing) => {
      const query = receivedAlerts(db, standing).where('readAt', 'is', null).where('resolvedAt', 'is', null);
      return (upTo ? query.where('alerts.id', '<=', upTo) : query).execute();
    });
    return markRead(service, unread);
  }),
};
