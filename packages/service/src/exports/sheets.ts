import { MINUTE_FIELDS } from '@timekeeping/rules';
import type { DateRange } from '../days/range.ts';
import type { DayTables } from '../days/tables.ts';
import { chunksOf } from '../db/chunks.ts';
import type { Db } from '../db/database.ts';
import { byMembership } from '../db/group.ts';
import { isAttendance } from '../history/read-days.ts';
import type { Member } from '../members/member.ts';
import { type Adjustment, adjustmentsIn, type Whose } from '../periods/adjustments.ts';

const FIGURES = ['date', 'firstIn', 'lastOut', 'flags', ...MINUTE_FIELDS] as const;
const MEMBERS_PER_READ = 100;

/** One member's days in a range. */
export interface Sheet<Who extends Member = Member> {
  member: Who;
  days: Pick<DayTables['days'], (typeof FIGURES)[number]>[];
  /** Changes to locked days that are paid with this range. */
  adjustments: Adjustment[];
}

export const hasRecords = ({ days, adjustments }: Sheet): boolean => days.length + adjustments.length > 0;

/** The lines of a file that has one for each day: first the adjustments, then the days. */
export const linesOf = ({ days, adjustments }: Sheet): Sheet['days'] => [
  ...adjustments.map((minutes) => ({ ...minutes, firstIn: null, lastOut: null, flags: 'adjustment' })),
  ...days,
];

/** Reads a few members at a time, so that memory does not grow with the company. */
export async function* readSheets<Who extends Member>(
  db: Db,
  whose: Whose,
  members: Who[],
  { from, to }: DateRange,
): AsyncGenerator<Sheet<Who>> {
  const adjustmentsOf = byMembership(await adjustmentsIn(db, whose, { from, to }));
  for (const some of chunksOf(members, MEMBERS_PER_READ)) {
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
    const daysOf = byMembership(days.filter(isAttendance));
    for (const member of some) yield { member, days: daysOf(member), adjustments: adjustmentsOf(member) };
  }
}
