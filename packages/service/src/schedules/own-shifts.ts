import { addDays, DAY, type Instant, localDate, shiftSpan } from '@timekeeping/rules';
import { standingIn } from '../access/standing.ts';
import type { Db } from '../db/database.ts';
import { SHIFT_COUNTS } from '../imports/published.ts';
import { withoutLeave } from '../leave/shifts-left.ts';
import { signedIn } from '../procedure.ts';

const COMING_DAYS = 93;

/** A person's shifts at every branch, less their leave, that end after `since` and start before `until`, earliest first. */
export async function ownShifts(db: Db, personId: string, since: Instant, until: Instant) {
  const rows = await db
    .selectFrom('shifts')
    .where(SHIFT_COUNTS)
    .innerJoin('memberships', 'memberships.id', 'shifts.membershipId')
    .innerJoin('branches', 'branches.id', 'memberships.branchId')
    .selectAll('shifts')
    .select(['branchId', 'branches.name as branchName', 'branches.timeZone'])
    .where('shifts.personId', '=', personId)
    .where('date', '>=', addDays(localDate(since, 'UTC'), -2))
    .where('date', '<=', addDays(localDate(until, 'UTC'), 1))
    .execute();
  const planned = rows.map((row) => ({ ...row, ...shiftSpan(row, row.timeZone) }));
  return (planned[0] ? await withoutLeave(db, planned[0], planned) : [])
    .filter(({ start, end }) => end > since && start < until)
    .sort((a, b) => a.start - b.start);
}

export const coming = signedIn.schedules.coming.handler(async ({ input, context: { service, db, viewer } }) => {
  const { personId } = standingIn(viewer, input.companyId);
  const now = service.now();
  return { shifts: await ownShifts(db, personId, now, now + COMING_DAYS * DAY) };
});
