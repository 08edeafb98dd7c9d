import type { Day, Minutes } from '@timekeeping/rules';
import type { DateRange } from '../days/range.ts';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { MemberKeys } from '../members/tables.ts';

export const NO_MINUTES: Minutes = { workedMin: 0, breakMin: 0, regularMin: 0, overtimeMin: 0, doubleTimeMin: 0 };

const selectDays = prepared((db, p: MemberKeys & DateRange) =>
  db
    .selectFrom('days')
    .select('record')
    .where('personId', '=', p.personId)
    .where('date', '>=', p.from)
    .where('date', '<=', p.to)
    .where('membershipId', '=', p.membershipId)
    .orderBy('date'),
);

export async function readDays(db: Db, member: MemberKeys, range: DateRange): Promise<Day[]> {
  return (await selectDays(db, { ...member, ...range })).map(({ record }) => fromJson(record));
}

/** A date that holds nothing but an ignored punch is not a day of attendance. */
export const isAttendance = (day: { firstIn: number | null; flags: { length: number } }) =>
  day.firstIn !== null || day.flags.length > 0;

export function totalsOf(days: readonly Minutes[]): Minutes {
  const totals = { ...NO_MINUTES };
  for (const field of Object.keys(totals) as (keyof Minutes)[]) {
    for (const day of days) totals[field] += day[field];
  }
  return totals;
}
