import type { Period } from '@timekeeping/rules';
import { addDays, balanceWeeks, type Instant, type LocalDate, localDate, policyOn, roleOver } from '@timekeeping/rules';
import type { Reach } from '../access/reach.ts';
import { seesBranch } from '../access/standing.ts';
import { companyRules } from '../companies/rules.ts';
import type { PersonKey } from '../days/timesheet.ts';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { leaveTypesOf } from '../leave/setup.ts';
import { selectMembers } from '../members/member.ts';
import { adjustmentsIn } from '../periods/adjustments.ts';

export async function contractsOf(db: Db, { personId }: PersonKey) {
  const rows = await db
    .selectFrom('contract_hours as c')
    .innerJoin('memberships', 'memberships.id', 'c.membershipId')
    .select(['effectiveFrom', 'weeklyMin', 'weekdays', 'openingMin', 'branchId'])
    .where('c.personId', '=', personId)
    .orderBy('effectiveFrom')
    .execute();
  return rows.map((row) => ({ ...row, weekdays: fromJson(row.weekdays) }));
}

/** A locked day counts as it was locked, and a later change to it counts on the date on which it is paid. */
async function workedIn(db: Db, person: PersonKey, { from, to }: Period) {
  const days = await db
    .selectFrom('days')
    .select(['date', 'workedMin'])
    .where('personId', '=', person.personId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
  const adjustments = (await adjustmentsIn(db, person, { from, to })).filter(({ date }) => date >= from);
  return [...days, ...adjustments.map(({ postedOn, workedMin }) => ({ date: postedOn, workedMin }))];
}

async function leaveIn(db: Db, { companyId, personId }: PersonKey, { from, to }: Period) {
  const types = await leaveTypesOf(db, companyId);
  const days = await db
    .selectFrom('leave_days')
    .select(['date', 'part', 'minutes', 'typeId'])
    .where('personId', '=', personId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
  return days.map((day) => ({ ...day, paid: types.get(day.typeId)?.paid === true }));
}

/** Yesterday, since today is not over. Nothing is owed after someone has left their last branch. */
async function lastCounted(db: Db, { personId }: PersonKey, now: Instant, timeZone: string): Promise<LocalDate> {
  const seats = await db
    .selectFrom('memberships')
    .select(['status', 'removedAt'])
    .where('personId', '=', personId)
    .execute();
  const leftAt = Math.max(...seats.map(({ status, removedAt }) => (status === 'removed' ? (removedAt ?? now) : now)));
  const lastDate = localDate(leftAt, timeZone);
  return lastDate === localDate(now, timeZone) ? addDays(lastDate, -1) : lastDate;
}

/** The balance takes in every branch, so it is for those who may see the person at each. */
async function seesWholePerson(db: Db, { own, standing, member }: Reach): Promise<boolean> {
  if (own) return true;
  const members = await selectMembers(db).where('memberships.personId', '=', member.personId).execute();
  return members.every((each) =>
    standing.auditor ? seesBranch(standing, each.branchId) : roleOver(standing.seats, each),
  );
}

export async function balanceOf(db: Db, reach: Reach, now: Instant, weekCount: number) {
  const { member } = reach;
  const rules = await companyRules(db, member.companyId);
  const branch = rules.get(member.branchId);
  const today = localDate(now, branch.timeZone);
  const contracts = (await contractsOf(db, member)).filter(({ effectiveFrom }) => effectiveFrom <= today);
  const [first] = contracts;
  if (!first || !(await seesWholePerson(db, reach))) return null;

  const through = await lastCounted(db, member, now, branch.timeZone);
  const range = { from: first.effectiveFrom, to: through };
  const weeks = balanceWeeks({
    contracts: contracts.map((terms) => ({ ...terms, holidays: rules.get(terms.branchId).holidays })),
    worked: await workedIn(db, member, range),
    leave: await leaveIn(db, member, range),
    weekStart: policyOn(branch, today).weekStart,
    through,
  }).reverse();
  return {
    balanceMin: weeks[0]?.balanceMin ?? 0,
    through,
    weeklyMin: contracts.at(-1)?.weeklyMin ?? null,
    earlierMin: weeks[weekCount]?.balanceMin ?? null,
    weeks: weeks.slice(0, weekCount),
  };
}
