import {
  addDays,
  type Instant,
  instantOf,
  localDate,
  MINUTE,
  type PayPiece,
  policyOn,
  startOfWeek,
} from '@timekeeping/rules';
import { companyRules } from '../companies/rules.ts';
import { loadTimesheet } from '../days/timesheet.ts';
import type { TaskContext } from '../tasks.ts';
import { type ReportRequest, reportedMembers } from './crew.ts';
import { projectedDays } from './projection.ts';

export type Outlook = Awaited<ReturnType<typeof readOutlook>>;

function minutesAfter({ start, end, minutes }: PayPiece, now: Instant): number {
  return now <= start ? minutes : Math.max(0, Math.min(minutes, Math.round((end - now) / MINUTE)));
}

function splitAt(pieces: readonly PayPiece[], now: Instant) {
  const ahead = pieces.reduce((sum, piece) => sum + minutesAfter(piece, now), 0);
  return { ahead, behind: pieces.reduce((sum, { minutes }) => sum + minutes, 0) - ahead };
}

/** Those with overtime this week: first whoever is heading for more, soonest first, then the rest by how much. */
export async function readOutlook({ db }: TaskContext, request: ReportRequest & { now: Instant }) {
  const { now } = request;
  const rules = await companyRules(db, request.standing.companyId);
  const people = [];
  for (const member of await reportedMembers(db, request).where('memberships.status', '=', 'active').execute()) {
    const branch = rules.get(member.branchId);
    const { timeZone } = branch;
    const today = localDate(now, timeZone);
    const weekFrom = startOfWeek(today, policyOn(branch, today).weekStart);
    const nextWeek = addDays(weekFrom, 7);
    const [begins, ends] = [instantOf(weekFrom, '00:00', timeZone), instantOf(nextWeek, '00:00', timeZone)];

    // Loaded as of the week's end, so that all of its shifts and leave come along.
    const timesheet = { ...(await loadTimesheet(db, member, begins, ends)), now };
    const pieces = projectedDays(timesheet, weekFrom)
      .filter(({ branchId, date }) => branchId === member.branchId && weekFrom <= date && date < nextWeek)
      .flatMap(({ pay }) => pay);
    const lifted = pieces.filter(({ rule, minutes }) => rule !== 'regular' && minutes > 0);
    if (lifted.length === 0) continue;

    const [all, overtime] = [splitAt(pieces, now), splitAt(lifted, now)];
    people.push({
      ...member,
      timeZone,
      weekFrom,
      workedMin: all.behind,
      overtimeMin: overtime.behind,
      plannedMin: all.ahead,
      plannedOvertimeMin: overtime.ahead,
      startsAt: lifted.find((piece) => minutesAfter(piece, now) > 0)?.start ?? null,
    });
  }
  const never = Number.MAX_SAFE_INTEGER;
  return people.sort((a, b) => (a.startsAt ?? never) - (b.startsAt ?? never) || b.overtimeMin - a.overtimeMin);
}
