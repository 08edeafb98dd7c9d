import type { Day, LocalDate, Period } from '@timekeeping/rules';
import type { DayTables } from '../days/tables.ts';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { MemberKeys } from '../members/tables.ts';

const selectDays = prepared((db, p: MemberKeys & Period) =>
  db
    .selectFrom('days')
    .select(['record', 'liveRecord'])
    .where('personId', '=', p.personId)
    .where('date', '>=', p.from)
    .where('date', '<=', p.to)
    .where('membershipId', '=', p.membershipId)
    .orderBy('date'),
);

export async function readDays(db: Db, member: MemberKeys, { from, to }: Period): Promise<Day[]> {
  return (await selectDays(db, { ...member, from, to })).map(({ record }) => fromJson(record));
}

/** A stored day as it derives now, also behind a lock. Evidence and status are read from this. */
export const liveDay = ({ record, liveRecord }: Pick<DayTables['days'], 'record' | 'liveRecord'>): Day | null =>
  liveRecord ? fromJson(liveRecord) : fromJson(record);

/** A date as it is shown and paid, and as it derives now. The two differ only after a change to a locked date. */
export async function readDay(db: Db, member: MemberKeys, date: LocalDate) {
  const [row] = await selectDays(db, { ...member, from: date, to: date });
  const shown = row ? fromJson(row.record) : null;
  return { shown, live: row ? liveDay(row) : null, changed: Boolean(row?.liveRecord) };
}

/** A date that holds nothing but an ignored punch is not a day of attendance. */
export const isAttendance = (day: { firstIn: number | null; flags: { length: number } }) =>
  day.firstIn !== null || day.flags.length > 0;
