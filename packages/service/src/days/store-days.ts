import { type Day, emptyDay, type LocalDate, MINUTE_FIELDS, periodHolding, scheduledMinOf } from '@timekeeping/rules';
import { fromJson, type Json, toJson } from '../db/columns.ts';
import { asOffered, columnsOf, prepared } from '../db/prepared.ts';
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

export const selectStoredDays = prepared((db, p: { personId: string; from: LocalDate }) =>
  db
    .selectFrom('days')
    .select(['membershipId', 'date', 'resumeAt', 'record', 'liveRecord'])
    .where('personId', '=', p.personId)
    .where('date', '>=', p.from)
    .orderBy('date'),
);

type StoredDay = Awaited<ReturnType<typeof selectStoredDays>>[number];
type Keys = MemberKeys & { date: LocalDate };

const FIGURES = [
  ...MINUTE_FIELDS,
  ...(['firstIn', 'lastOut', 'scheduledMin', 'flags', 'resumeAt', 'jobs', 'record', 'liveRecord'] as const),
];

const upsertDay = prepared((db, row: DayTables['days']) =>
  db
    .insertInto('days')
    .values(columnsOf(row, 'companyId', 'personId', 'date', 'membershipId', ...FIGURES))
    .onConflict((conflict) => conflict.columns(['personId', 'date', 'membershipId']).doUpdateSet(asOffered(FIGURES))),
);

/** `shown` is the day as it derives now, or the snapshot of a locked date. */
function rowOf(keys: Keys, shown: Day, record: Json<Day>, live: Day | null): DayTables['days'] {
  return {
    companyId: keys.companyId,
    personId: keys.personId,
    membershipId: keys.membershipId,
    date: keys.date,
    firstIn: shown.firstIn,
    lastOut: shown.lastOut,
    scheduledMin: scheduledMinOf(shown),
    flags: shown.flags.join(';'),
    resumeAt: live?.resumeAt ?? null,
    jobs: shown.jobs ? toJson(shown.jobs) : null,
    record,
    liveRecord: shown === live ? null : toJson(live),
    ...columnsOf(shown, ...MINUTE_FIELDS),
  };
}

/** Writes what a date derives to now, if that is news. A locked date keeps its figures, and gets the new day beside them. */
async function storeDay(tx: Tx, keys: Keys, locked: boolean, row: StoredDay | undefined, day: Day | null) {
  const derivedBefore = row ? (row.liveRecord ?? row.record) : toJson(null);
  const derivedNow = toJson(day);
  const reopened = !locked && Boolean(row?.liveRecord);
  if (derivedBefore === derivedNow && !reopened) return null;

  if (locked) {
    const record = row?.record ?? toJson(emptyDay(day?.branchId as string, keys.date));
    await upsertDay(tx.db, rowOf(keys, fromJson(record), record, day));
  } else if (day) {
    await upsertDay(tx.db, rowOf(keys, day, derivedNow as Json<Day>, day));
  } else {
    await tx.db
      .deleteFrom('days')
      .where((eb) => eb.and(keys))
      .execute();
  }
  return { locked, before: fromJson<Day | null>(derivedBefore), after: day, ...keys };
}

/** Replaces the person's `stored` days from the timesheet's first date on, and tells which of them differ. */
export async function storeDays(
  tx: Tx,
  { companyId, personId }: PersonKey,
  timesheet: LoadedTimesheet,
  stored: StoredDay[],
  days: Day[],
) {
  const slots = new Map<string, { keys: Keys; row?: StoredDay; day?: Day }>();
  function slotAt(date: LocalDate, membershipId: string) {
    const name = date + membershipId;
    const slot = slots.get(name) ?? { keys: { companyId, personId, membershipId, date } };
    slots.set(name, slot);
    return slot;
  }
  for (const row of stored) if (row.date >= timesheet.fromDate) slotAt(row.date, row.membershipId).row = row;
  for (const day of days) slotAt(day.date, timesheet.membershipAt(day.branchId)).day = day;

  const changes: DayChange[] = [];
  for (const { keys, row, day = null } of slots.values()) {
    const locked = periodHolding(timesheet.rulebook.locks, keys.date) !== undefined;
    const change = await storeDay(tx, keys, locked, row, day);
    if (change) changes.push(change);
  }
  return changes;
}
