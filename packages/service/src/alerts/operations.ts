import { membersInScope } from '../access/reach.ts';
import { allStandings } from '../access/standing.ts';
import { signedIn } from '../procedure.ts';

const MAX_LISTED = 200;

export const alerts = {
  list: signedIn.alerts.list.handler(async ({ context: { db, viewer } }) => {
    const lists = allStandings(viewer).map((standing) =>
      membersInScope(db, standing)
        .innerJoin('alerts', 'alerts.membershipId', 'memberships.id')
        .select(['alerts.id', 'alerts.kind', 'alerts.date', 'alerts.readAt', 'alerts.createdAt'])
        .where('alerts.recipientId', '=', standing.personId)
        .where('alerts.resolvedAt', 'is', null)
        .orderBy('alerts.id', 'desc')
        .limit(MAX_LISTED)
        .execute(),
    );
    const rows = (await Promise.all(lists)).flat().sort((a, b) => b.createdAt - a.createdAt);
    return { alerts: rows.map((row) => ({ ...row, read: row.readAt !== null })) };
  }),
};
