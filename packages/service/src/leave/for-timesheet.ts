import type { LocalDate } from '@timekeeping/rules';
import { prepared } from '../db/prepared.ts';

/** Like shifts, up to the first date past the horizon, so that the derivation knows when to look again. */
export const selectLeave = prepared((db, p: { personId: string; from: LocalDate; horizon: LocalDate }) => {
  const own = db.selectFrom('leave_days').where('personId', '=', p.personId);
  const next = own.where('date', '>', p.horizon).select((eb) => eb.fn.min('date').as('date'));
  return own
    .select(['membershipId', 'date', 'part'])
    .where('date', '>=', p.from)
    .where('date', '<=', (eb) => eb.fn.coalesce(next, eb.val(p.horizon)));
});
