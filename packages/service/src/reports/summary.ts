import type { Tally } from '@timekeeping/contract';
import { datesIn, type JobMinutes, type LocalDate, type Period, startOfWeek, type Weekday } from '@timekeeping/rules';
import { chunksOf } from '../db/chunks.ts';
import { fromJson } from '../db/columns.ts';
import { groupBy } from '../db/group.ts';
import { adjustmentsIn } from '../periods/adjustments.ts';
import { weekStartOf } from '../schedules/crew.ts';
import type { TaskContext } from '../tasks.ts';
import { addJobs, jobLines } from './by-job.ts';
import { type ReportRequest, reportedMembers } from './crew.ts';
import { addAdjustment, addDay, byMostHours, emptyTally, isEmpty, sumOf, TALLIED } from './tally.ts';

const PEOPLE_PER_READ = 50;

export type Summary = Awaited<ReturnType<typeof readSummary>>;

function weeksIn({ from, to }: Period, weekStart: Weekday) {
  const byDate = new Map<LocalDate, Tally>();
  const weeks = [...groupBy(datesIn(from, to), (date) => startOfWeek(date, weekStart)).values()].map((dates) => {
    const tally = emptyTally();
    for (const date of dates) byDate.set(date, tally);
    return { from: dates[0] as LocalDate, to: dates.at(-1) as LocalDate, tally };
  });
  return { weeks, weekOf: (date: LocalDate) => byDate.get(date) as Tally };
}

/** One pass over the columns of the range's days. An adjustment counts on the date that it is paid. */
export async function readSummary({ db }: TaskContext, request: ReportRequest & Period) {
  const { companyId } = request.standing;
  const members = await reportedMembers(db, request).execute();
  const { weeks, weekOf } = weeksIn(request, await weekStartOf(db, companyId, members, request.to));
  const tallies = new Map(members.map(({ membershipId }) => [membershipId, emptyTally()]));
  const jobs = new Map<string, JobMinutes>();

  for (const personIds of chunksOf([...new Set(members.map(({ personId }) => personId))], PEOPLE_PER_READ)) {
    const days = await db
      .selectFrom('days')
      .select(['membershipId', 'date', 'jobs', ...TALLIED])
      .where('personId', 'in', personIds)
      .where('date', '>=', request.from)
      .where('date', '<=', request.to)
      .execute();
    for (const day of days) {
      // The person's days at a branch that is out of scope, or filtered out, have no tally.
      const own = tallies.get(day.membershipId);
      if (!own) continue;
      addDay(own, day);
      addDay(weekOf(day.date), day);
      if (day.jobs) addJobs(jobs, fromJson(day.jobs));
    }
  }
  for (const adjustment of await adjustmentsIn(db, { companyId }, request)) {
    const own = tallies.get(adjustment.membershipId);
    if (!own) continue;
    addAdjustment(own, adjustment);
    addAdjustment(weekOf(adjustment.postedOn), adjustment);
  }

  const people = members
    .map((member) => ({ ...member, ...(tallies.get(member.membershipId) as Tally) }))
    .filter((person) => !isEmpty(person));
  const teams = [...groupBy(people, ({ teamId, branchId }) => teamId ?? branchId).values()].map((team) => {
    const { branchId, branchName, teamId, teamName } = team[0] as (typeof people)[number];
    return { branchId, branchName, teamId, teamName, ...sumOf(team) };
  });
  const totals = sumOf(teams);
  return {
    totals,
    weeks: weeks.map(({ tally, ...dates }) => ({ ...dates, ...tally })),
    teams: teams.sort(byMostHours),
    jobs: await jobLines(db, companyId, jobs, totals),
    people,
  };
}
