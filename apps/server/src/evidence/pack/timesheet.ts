import { MINUTE_FIELDS, periodHolding } from '@timekeeping/rules';
import { BYTE_ORDER_MARK, csvLines, type ExportSource, liveDay } from '@timekeeping/service';
import { CHECKED_COLUMNS, linesOfDate } from '../timesheet-lines.ts';

/** The days as the server stores them, for `verify` to count again. */
export async function timesheetOf(
  { db, request, rules, branchName }: ExportSource,
  person: { id: string; name: string },
) {
  const rows = await db
    .selectFrom('days')
    .innerJoin('memberships', 'memberships.id', 'days.membershipId')
    .select(['branchId', 'date', 'firstIn', 'lastOut', 'flags', 'record', 'liveRecord', ...MINUTE_FIELDS])
    .where('days.personId', '=', person.id)
    .where('date', '>=', request.from)
    .where('date', '<=', request.to)
    .orderBy('date')
    .orderBy('branchId')
    .execute();

  const lines = rows.flatMap((row) => {
    const place = { ...row, timeZone: rules.get(row.branchId).timeZone };
    const isLocked = periodHolding(rules.locks, row.date) !== undefined;
    // Files read the columns and screens the record. Where the two disagree, both are given.
    const versions = [{ ...row, flags: row.flags.split(';') }, JSON.parse(row.record)].flatMap((day) =>
      isLocked ? linesOfDate(place, row.liveRecord ? liveDay(row) : day, { day }) : linesOfDate(place, day),
    );
    const distinct = new Map(versions.map((line) => [line.join(), line]));
    return [...distinct.values()].map((line) => [person.name, branchName(row.branchId), ...line]);
  });
  return BYTE_ORDER_MARK + csvLines([['name', 'branch', ...CHECKED_COLUMNS], ...lines]);
}
