import { foldForSearch } from '@timekeeping/contract';
import { membersInScope } from '../access/reach.ts';
import { standingIn } from '../access/standing.ts';
import { signedIn } from '../procedure.ts';

export const status = {
  list: signedIn.status.list.handler(async ({ input, context: { service, db, viewer } }) => {
    let query = membersInScope(db, standingIn(viewer, input.companyId, 'team_lead'))
      .leftJoin('statuses', 'statuses.membershipId', 'memberships.id')
      .select([
        'people.searchKey',
        'statuses.state',
        'statuses.lastPunchAt',
        'statuses.deadline',
        'statuses.absentUntil',
      ])
      .where('memberships.status', '=', 'active')
      .orderBy('people.searchKey');
    if (input.branchId) query = query.where('memberships.branchId', '=', input.branchId);

    const now = service.now();
    const sought = foldForSearch(input.q ?? '');
    const counts = { on_shift: 0, on_break: 0, absent: 0, off: 0 };
    const members = [];
    for (const row of await query.execute()) {
      const idle = (row.absentUntil ?? 0) > now ? ('absent' as const) : ('off' as const);
      const status = row.state === null || row.state === 'off' ? idle : row.state;
      counts[status]++;
      if ((input.status ?? status) !== status || !row.searchKey.includes(sought)) continue;
      members.push({ ...row, status, forgotClockOut: row.deadline !== null && row.deadline <= now });
    }
    return { counts, members };
  }),
};
