import { addDays, type LeaveDay, leaveDays, leaveOverlaps, yearOf } from '@timekeeping/rules';
import { companyRules } from '../companies/rules.ts';
import { contractsOf } from '../contract-hours/balance.ts';
import type { Db } from '../db/database.ts';
import type { Member } from '../members/member.ts';
import { shiftsEverywhere } from '../shifts/list.ts';
import { balancesIn } from './balance.ts';
import { leaveSettingsOf } from './setup.ts';
import type { LeaveRequest } from './tables.ts';

type Asked = Pick<LeaveRequest, 'from' | 'to' | 'part'>;
type Asker = Pick<Member, 'companyId' | 'personId' | 'branchId'>;

export const daysIn = (days: readonly { halves: number }[]) => days.reduce((sum, { halves }) => sum + halves, 0) / 2;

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
