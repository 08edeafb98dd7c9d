import { foldForSearch } from '@timekeeping/contract';
import { standingIn } from '../access/standing.ts';
import { signedIn } from '../procedure.ts';
import { member } from './member.ts';
import { activeStatuses, statusAt } from './read.ts';
import { streamStatuses } from './stream.ts';

export const status = {
  list: signedIn.status.list.handler(async ({ input, context: { service, db, viewer } }) => {
    const sought = foldForSearch(input.q ?? '');
    const standing = standingIn(viewer, input.companyId, 'team_lead');
    // An auditor is shown no addresses, and could spell one out by searching.
    const searched = ({ searchKey = '' }) => (standing.auditor ? (searchKey.split('\t')[0] ?? '') : searchKey);
    let query = activeStatuses(db, standing)
      .$if(sought !== '', (rows) => rows.select('people.searchKey'))
      .orderBy('people.searchKey');
    if (input.branchId) query = query.where('memberships.branchId', '=', input.branchId);

    const at = service.now();
    const counts = { on_shift: 0, on_break: 0, absent: 0, off: 0 };
    const members = [];
    for (const row of await query.execute()) {
      const shown = statusAt(row, at);
      counts[shown.status]++;
      if ((input.status ?? shown.status) === shown.status && searched(row).includes(sought)) members.push(shown);
    }
    return { at, counts, members };
  }),

  stream: signedIn.status.stream.handler(async ({ input, signal, context: { service, viewer } }) =>
    streamStatuses(service, viewer.sessionId, standingIn(viewer, input.companyId, 'team_lead'), signal),
  ),

  member,
};
