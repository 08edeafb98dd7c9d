import { addDays, type Day, instantOf, type Status } from '@timekeeping/rules';
import { asOffered, columnsOf, prepared } from '../db/prepared.ts';
import { liveDay } from '../history/read-days.ts';
import type { Tx } from '../write.ts';
import type { DayTables } from './tables.ts';
import type { LoadedTimesheet, PersonKey, Seat } from './timesheet.ts';

const FIELDS = ['state', 'lastPunchAt', 'lastPunchDate', 'deadline', 'absentUntil', 'onLeave'] as const;

const upsertStatus = prepared((db, row: DayTables['statuses']) =>
  db
    .insertInto('statuses')
    .values(columnsOf(row, 'membershipId', 'companyId', ...FIELDS))
    .onConflict((conflict) => conflict.column('membershipId').doUpdateSet(asOffered(FIELDS))),
);

function lastPunchIn(days: Day[]) {
  let last = null;
  for (const { punches, date } of days) {
    const at = punches.findLast(({ state }) => state === 'counted')?.at;
    if (at !== undefined && (!last || at >= last.lastPunchAt)) last = { lastPunchAt: at, lastPunchDate: date };
  }
  return last;
}

/** For a member with no counted punch in the days just derived. */
async function earlierLastPunch(tx: Tx, personId: string, seat: Seat, fromDate: string) {
  const { lastPunchAt, lastPunchDate } = seat;
  if (lastPunchDate === null || lastPunchDate < fromDate) return { lastPunchAt, lastPunchDate };
  const days = tx.db
    .selectFrom('days')
    .select(['record', 'liveRecord'])
    .where('personId', '=', personId)
    .where('membershipId', '=', seat.membershipId)
    .orderBy('date', 'desc');
  // The columns of a day that changed behind a lock say nothing of the punches that it has now.
  const rows = [
    ...(await days.where('liveRecord', 'is', null).where('firstIn', 'is not', null).limit(1).execute()),
    ...(await days.where('liveRecord', 'is not', null).execute()),
  ];
  return lastPunchIn(rows.flatMap((row) => liveDay(row) ?? [])) ?? { lastPunchAt: null, lastPunchDate: null };
}

/** Someone is absent for the rest of the day, and through the end of a night shift. */
function absentUntil(days: Day[], timeZone: string) {
  const day = days.findLast(({ flags }) => flags.includes('absent'));
  return day ? Math.max(instantOf(addDays(day.date, 1), '00:00', timeZone), ...day.shifts.map(({ end }) => end)) : null;
}

/** One status for each membership, so that a branch's managers see nothing of the person's other branches. */
export async function storeStatuses(
  tx: Tx,
  person: PersonKey,
  timesheet: LoadedTimesheet,
  days: Day[],
  now: Status & { onLeave: boolean },
) {
  for (const seat of timesheet.seats) {
    const { membershipId, branchId } = seat;
    const here = days.filter((day) => day.branchId === branchId);
    const open = now.open?.branchId === branchId ? now.open : null;
    const status = {
      state: open ? now.state : ('off' as const),
      ...(lastPunchIn(here) ?? (await earlierLastPunch(tx, person.personId, seat, timesheet.fromDate))),
      deadline: open?.stint.deadline ?? null,
      absentUntil: absentUntil(here, timesheet.rulebook.get(branchId).timeZone),
      onLeave: now.onLeave ? (1 as const) : (0 as const),
    };
    if (FIELDS.every((field) => status[field] === seat[field])) continue;
    await upsertStatus(tx.db, { membershipId, companyId: person.companyId, ...status });
    tx.emit({ type: 'status', companyId: person.companyId, membershipId });
  }
}
