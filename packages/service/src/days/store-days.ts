import { type Day, emptyDay, type LocalDate, MINUTE_FIELDS, periodHolding, scheduledMinOf } from '@timekeeping/rules';
import { fromJson, toJson } from '../db/columns.ts';
import { columnsOf, prepared } from '../db/prepared.ts';
import type { MemberKeys } from '../members/tables.ts';
import type { Tx } from '../write.ts';
import type { DayTables } from './tables.ts';
import type { LoadedTimesheet, PersonKey } from './timesheet.ts';

export interface DayChange extends MemberKeys {
  date: LocalDate;
  /** The date is in a locked period, so what screens and files show for it has not changed. */
  locked: boolean;
  before: Day | null;
  after: Day | null;
}

const selectStored = prepared((db, p: { personId: string; from: LocalDate }) =>
  db
    .selectFrom('days')
    .select(['membershipId', 'date', 'record', 'liveRecord'])
    .where('personId', '=', p.personId)
    .where('date', '>=', p.from),
);

const upsertDay = prepared((db, row: DayTables['days']) => {
  const figures = {
    ...columnsOf(row, ...MINUTE_FIELDS),
    ...columnsOf(row, 'firstIn', 'lastOut', 'scheduledMin', 'flags', 'resumeAt', 'jobs', 'record', 'liveRecord'),
  };
  return db
    .insertInto('days')
    .values({ ...columnsOf(row, 'companyId', 'personId', 'date', 'membershipId'), ...figures })
    .onConflict((conflict) => conflict.columns(['personId', 'date', 'membershipId']).doUpdateSet(figures));
});

/** Writes what a date derives to now. A locked date keeps its figures, and gets the new day beside them. */
async function storeDay(tx: Tx, keys: MemberKeys & { date: LocalDate }, day: Day | null, locked: Day | null) {
  const shown = locked ?? day;
  if (!shown) {
    await tx.db
      .deleteFrom('days')
      .where((eb) => eb.and(keys))
      .execute();
    return;
  }
  await upsertDay(tx.db, {
    ...shown,
    ...keys,
    scheduledMin: scheduledMinOf(shown),
    flags: shown.flags.join(';'),
    resumeAt: day?.resumeAt ?? null,
    jobs: shown.jobs ? toJson(shown.jobs) : null,
    record: toJson(shown),
    liveRecord: locked && toJson(day),
  });
}

/** Replaces the person's cached days from the timesheet's first date on, and tells which of them differ. */
export async function storeDays(tx: Tx, person: PersonKey, timesheet: LoadedTimesheet, days: Day[]) {
  const rows = await selectStored(tx.db, { personId: person.personId, from: timesheet.fromDate });
  const slots = new Map<string, { membershipId: string; date: LocalDate; row?: (typeof rows)[number]; day?: Day }>();
  for (const row of rows)
    slots.set(row.date + row.membershipId, { membershipId: row.membershipId, date: row.date, row });
  for (const day of days) {
    const { date } = day;
    const membershipId = timesheet.membershipAt(day.branchId);
    slots.set(date + membershipId, { membershipId, date, row: slots.get(date + membershipId)?.row, day });
  }

  const changes: DayChange[] = [];
  for (const { membershipId, date, row, day = null } of slots.values()) {
    const derivedBefore = row ? (row.liveRecord ?? row.record) : toJson(null);
    const locked = periodHolding(timesheet.rulebook.locks, date) !== undefined;
    const reopened = !locked && Boolean(row?.liveRecord);
    if (derivedBefore === toJson(day) && !reopened) continue;

    const keys = { ...person, membershipId, date };
    const snapshot = () => (row ? fromJson(row.record) : emptyDay(day?.branchId as string, date));
    await storeDay(tx, keys, day, locked ? snapshot() : null);
    changes.push({ ...keys, locked, before: fromJson<Day | null>(derivedBefore), after: day });
  }
  return changes;
}
