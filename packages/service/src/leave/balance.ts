import { addDays, type LeaveDay, leaveDays, leaveOverlaps, type Period } from '@timekeeping/rules';
import { companyRules } from '../companies/rules.ts';
import { contractsOf } from '../contract-hours/balance.ts';
import { chunksOf } from '../db/chunks.ts';
import type { Db } from '../db/database.ts';
import { SHIFT_COUNTS } from '../imports/published.ts';
import type { Member } from '../members/member.ts';
import { leaveSettingsOf } from './setup.ts';
import type { LeaveRequest } from './tables.ts';

type Asked = Pick<LeaveRequest, 'from' | 'to' | 'part'>;
type Asker = Pick<Member, 'companyId' | 'personId' | 'branchId'>;

export const yearOf = (date: string) => Number(date.slice(0, 4));
export const wholeYear = (year: number) => ({ from: `${year}-01-01`, to: `${year}-12-31` });
export const daysIn = (days: readonly { halves: number }[]) => days.reduce((sum, { halves }) => sum + halves, 0) / 2;

export const shiftsEverywhere = (db: Db, personId: string, { from, to }: Period) =>
  db
    .selectFrom('shifts')
    .where(SHIFT_COUNTS)
    .innerJoin('memberships', 'memberships.id', 'shifts.membershipId')
    .select(['shifts.id', 'branchId', 'date', 'startLocal', 'endLocal', 'breakMin'])
    .where('shifts.personId', '=', personId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();

/** What each date would be worth if the leave were approved now. */
export async function priceLeave(db: Db, { companyId, personId, branchId }: Asker, { from, to, part }: Asked) {
  const shifts = await shiftsEverywhere(db, personId, { from: addDays(from, -6), to: addDays(to, 6) });
  const { standardDayMin } = await leaveSettingsOf(db, companyId);
  const usual = { standardDayMin, contracts: await contractsOf(db, { companyId, personId }) };
  return leaveDays({ from, to, part, branchId }, shifts, await companyRules(db, companyId), usual);
}

export async function overlapsOtherLeave(db: Db, personId: string, asked: Asked): Promise<boolean> {
  const others = await db
    .selectFrom('leave_requests')
    .select(['from', 'to', 'part', 'status'])
    .where('personId', '=', personId)
    .where('to', '>=', asked.from)
    .execute();
  return others.some((other) => ['pending', 'approved'].includes(other.status) && leaveOverlaps(other, asked));
}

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

export const inYear = (days: LeaveDay[], year: number) => days.filter(({ date }) => yearOf(date) === year);

/** What leave would count, and the balances that it would leave. */
export async function costOf(db: Db, member: Asker, asked: Asked, usesAllowance: boolean) {
  const { companyId, personId } = member;
  const priced = await priceLeave(db, member, asked);
  const balances = [];
  for (const year of usesAllowance ? new Set([yearOf(asked.from), yearOf(asked.to)]) : []) {
    balances.push((await balancesIn(db, companyId, [personId], year))(personId, daysIn(inYear(priced, year))));
  }
  return { days: daysIn(priced), minutes: priced.reduce((sum, { minutes }) => sum + minutes, 0), balances };
}
