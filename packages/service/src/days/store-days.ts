import type { Day, LocalDate } from '@timekeeping/rules';
import { fromJson, toJson } from '../db/columns.ts';
import { columnsOf, prepared } from '../db/prepared.ts';
import type { MemberKeys } from '../members/tables.ts';
import type { Tx } from '../write.ts';
import type { DayTables } from './tables.ts';
import type { LoadedTimesheet, PersonKey } from './timesheet.ts';

export interface DayChange extends MemberKeys {
  date: LocalDate;
  before: Day | null;
  after: Day | null;
}

const selectStored = prepared((db, p: { personId: string; from: LocalDate }) =>
  db
    .selectFrom('days')
    .select(['membershipId', 'date', 'record'])
    .where('personId', '=', p.personId)
    .where('date', '>=', p.from),
);

const upsertDay = prepared((db, row: DayTables['days']) => {
  const figures = {
    ...columnsOf(row, 'workedMin', 'breakMin', 'regularMin', 'overtimeMin', 'doubleTimeMin'),
    ...columnsOf(row, 'firstIn', 'lastOut', 'flags', 'resumeAt', 'record'),
  };
  return db
    .insertInto('days')
    .values({ ...columnsOf(row, 'companyId', 'personId', 'date', 'membershipId'), ...figures })
    .onConflict((conflict) => conflict.columns(['personId', 'date', 'membershipId']).doUpdateSet(figures));
});

/** Replaces the person's cached days from the timesheet's first date on, and tells which of them differ. */
export async function storeDays(tx: Tx, person: PersonKey, timesheet: LoadedTimesheet, days: Day[]) {
  const rows = await selectStored(tx.db, { personId: person.personId, from: timesheet.fromDate });
  const stored = new Map(rows.map((row) => [row.date + row.membershipId, row]));
  const changes: DayChange[] = [];

  for (const day of days) {
    const keys = { ...person, membershipId: timesheet.membershipAt(day.branchId), date: day.date };
    const old = stored.get(keys.date + keys.membershipId);
    stored.delete(keys.date + keys.membershipId);
    const record = toJson(day);
    if (old?.record === record) continue;
    await upsertDay(tx.db, { ...day, ...keys, flags: day.flags.join(';'), record });
    changes.push({ ...keys, before: old ? fromJson(old.record) : null, after: day });
  }

  for (const { membershipId, date, record } of stored.values()) {
    await tx.db
      .deleteFrom('days')
      .where('personId', '=', person.personId)
      .where('date', '=', date)
      .where('membershipId', '=', membershipId)
      .execute();
    changes.push({ ...person, membershipId, date, before: fromJson(record), after: null });
  }
  return changes;
}
