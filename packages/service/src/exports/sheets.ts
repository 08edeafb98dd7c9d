import type { Period } from '@timekeeping/rules';
import { MINUTE_FIELDS } from '@timekeeping/rules';
import type { DayTables } from '../days/tables.ts';
import { chunksOf } from '../db/chunks.ts';
import type { Db } from '../db/database.ts';
import { byMembership } from '../db/group.ts';
import { isAttendance } from '../history/read-days.ts';
import { withLeaveFlags } from '../leave/for-files.ts';
import { type CountedLeave, countedLeave } from '../leave/read.ts';
import type { Member } from '../members/member.ts';
import { type Adjustment, adjustmentsIn, type Whose } from '../periods/adjustments.ts';

const FIGURES = ['date', 'firstIn', 'lastOut', 'flags', ...MINUTE_FIELDS] as const;
const MEMBERS_PER_READ = 100;

/** One member's days in a range. */
export interface Sheet<Who extends Member = Member> {
  member: Who;
  days: (Pick<DayTables['days'], (typeof FIGURES)[number]> & { jobs?: DayTables['days']['jobs'] })[];
  /** Changes to locked days that are paid with this range. */
  adjustments: Adjustment[];
  leave: CountedLeave[];
}

export const hasRecords = ({ days, adjustments, leave }: Sheet): boolean =>
  days.length + adjustments.length + leave.length > 0;

/** The lines of a file that has one for each day: first the adjustments, then the days. */
export const linesOf = (sheet: Sheet): Sheet['days'] => [
  ...sheet.adjustments.map((minutes) => ({ ...minutes, firstIn: null, lastOut: null, flags: 'adjustment' })),
  ...withLeaveFlags(sheet),
];

/** Reads a few members at a time, so that memory does not grow with the company. */
export async function* readSheets<Who extends Member>(
  db: Db,
  whose: Whose,
  members: Who[],
  { from, to }: Period,
): AsyncGenerator<Sheet<Who>> {
  const adjustmentsOf = byMembership(await adjustmentsIn(db, whose, { from, to }));
  for (const some of chunksOf(members, MEMBERS_PER_READ)) {
    const personIds = some.map(({ personId }) => personId);
    const leaveOf = byMembership(await countedLeave(db, whose.companyId, personIds, { from, to }));
    const days = await db
      .selectFrom('days')
      .select(['membershipId', 'jobs', ...FIGURES])
      .where('personId', 'in', personIds)
      .where('date', '>=', from)
      .where('date', '<=', to)
      .orderBy('personId')
      .orderBy('date')
      .execute();
    const daysOf = byMembership(days.filter(isAttendance));
    for (const member of some)
      yield { member, days: daysOf(member), adjustments: adjustmentsOf(member), leave: leaveOf(member) };
  }
}
