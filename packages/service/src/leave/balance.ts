import { wholeYear } from '@timekeeping/rules';
import { chunksOf } from '../db/chunks.ts';
import type { Db } from '../db/database.ts';
import { leaveSettingsOf } from './setup.ts';

/** Looks up the people's balances in a year, as they would be after `moreDays`. An allowance spans all branches. */
export async function balancesIn(db: Db, companyId: string, personIds: string[], year: number) {
  const { from, to } = wholeYear(year);
  const settings = await leaveSettingsOf(db, companyId);
  const [own, approved] = [new Map<string, number>(), new Map<string, number>()];
  for (const ids of chunksOf(personIds)) {
    const allowances = await db.selectFrom('leave_allowances').selectAll().where('personId', 'in', ids).execute();
    for (const { personId, allowanceHalves } of allowances) own.set(personId, allowanceHalves / 2);
    const sums = await db
      .selectFrom('leave_days')
      .select(['personId', db.fn.sum<number>('halves').as('halves')])
      .where('personId', 'in', ids)
      .where('date', '>=', from)
      .where('date', '<=', to)
      .where('usesAllowance', '=', 1)
      .groupBy('personId')
      .execute();
    for (const { personId, halves } of sums) approved.set(personId, halves / 2);
  }
  return (personId: string, moreDays = 0) => {
    const allowanceDays = own.get(personId) ?? settings.allowanceDays;
    const approvedDays = (approved.get(personId) ?? 0) + moreDays;
    const leftDays = allowanceDays === null ? null : allowanceDays - approvedDays;
    return { year, allowanceDays, ownAllowance: own.has(personId), approvedDays, leftDays };
  };
}
