import { MINUTE_FIELDS, periodHolding } from '@timekeeping/rules';
import { BYTE_ORDER_MARK, csvLines, type ExportSource, liveDay } from '@timekeeping/service';
import { CHECKED_COLUMNS, damagedLine, linesOfDate } from '../timesheet-lines.ts';

/** A day that has been filed under someone else's membership is paid to nobody, so it is left out here too. */
const readDays = ({ db, request }: ExportSource, personId: string) =>
  db
    .selectFrom('days')
    .innerJoin('memberships', (join) =>
      join.onRef('memberships.id', '=', 'days.membershipId').onRef('memberships.personId', '=', 'days.personId'),
    )
    .select(['branchId', 'date', 'firstIn', 'lastOut', 'flags', 'record', 'liveRecord', ...MINUTE_FIELDS])
    .where('days.personId', '=', personId)
    .where('date', '>=', request.from)
    .where('date', '<=', request.to)
    .orderBy('date')
    .orderBy('branchId')
    .execute();

function linesOfRow({ rules }: ExportSource, row: Awaited<ReturnType<typeof readDays>>[number]) {
  const place = { date: row.date, branchId: row.branchId, timeZone: rules.get(row.branchId).timeZone };
  // Payroll takes any day with a second record for a locked one, and pays the difference.
  const isLocked = row.liveRecord !== null || periodHolding(rules.locks, row.date) !== undefined;
  // Files read the columns and screens the record. Where the two disagree, both are given.
  const versions = [{ ...row, flags: row.flags.split(';') }, JSON.parse(row.record)].flatMap((day) =>
    isLocked ? linesOfDate(place, row.liveRecord ? liveDay(row) : day, { day }) : linesOfDate(place, day),
  );
  return [...new Map(versions.map((line) => [line.join(), line])).values()];
}

/** The days as the server stores them, for `verify` to count again. */
export async function timesheetOf(source: ExportSource, person: { id: string; name: string }) {
  const lines = (await readDays(source, person.id)).flatMap((row) => {
    const named = (line: string[]) => [person.name, source.branchName(row.branchId), ...line];
    try {
      return linesOfRow(source, row).map(named);
    } catch {
      return [named(damagedLine(row))];
    }
  });
  return BYTE_ORDER_MARK + csvLines([['name', 'branch', ...CHECKED_COLUMNS], ...lines]);
}
