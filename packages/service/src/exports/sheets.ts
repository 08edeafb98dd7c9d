import type { DateRange } from '../days/range.ts';
import type { DayTables } from '../days/tables.ts';
import { chunksOf } from '../db/chunks.ts';
import type { Db } from '../db/database.ts';
import { isAttendance } from '../history/read-days.ts';
import type { Member } from '../members/member.ts';

const FIGURES = [
  'date',
  'firstIn',
  'lastOut',
  'workedMin',
  'regularMin',
  'overtimeMin',
  'doubleTimeMin',
  'flags',
] as const;
const MEMBERS_PER_READ = 100;

/** One member's days in a range. */
export interface Sheet {
  member: Member;
  days: Pick<DayTables['days'], (typeof FIGURES)[number]>[];
}

/** Reads a few members at a time, so that memory does not grow with the company. */
export async function* readSheets(db: Db, members: Member[], { from, to }: DateRange): AsyncGenerator<Sheet> {
  for (const some of chunksOf(members, MEMBERS_PER_READ)) {
    const sheets = new Map(some.map((member): [string, Sheet] => [member.membershipId, { member, days: [] }]));
    const days = await db
      .selectFrom('days')
      .select(['membershipId', ...FIGURES])
      .where(
        'personId',
        'in',
        some.map(({ personId }) => personId),
      )
      .where('date', '>=', from)
      .where('date', '<=', to)
      .orderBy('personId')
      .orderBy('date')
      .execute();
    for (const day of days) if (isAttendance(day)) sheets.get(day.membershipId)?.days.push(day);
    yield* sheets.values();
  }
}
