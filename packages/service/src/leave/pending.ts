import { laterOf, type Period } from '@timekeeping/rules';
import type { Db } from '../db/database.ts';
import { type Whose, whoseColumns } from '../periods/adjustments.ts';

export const pendingLeave = (db: Db, whose: Whose) =>
  db.selectFrom('leave_requests').where((eb) => eb.and({ ...whoseColumns(whose), status: 'pending' as const }));

/** The requests that touch a range, each at its first date in it. */
export async function pendingLeaveIn(db: Db, whose: Whose, { from, to }: Period) {
  const rows = await pendingLeave(db, whose)
    .select(['membershipId', 'from'])
    .where('to', '>=', from)
    .where('from', '<=', to)
    .execute();
  return rows.map((row) => ({ membershipId: row.membershipId, date: laterOf(row.from, from) }));
}
