import { addDays, type Day, instantOf, type Shift, startOfWeek, totalsOf, windowFor } from '@timekeeping/rules';
import { standingIn } from '../access/standing.ts';
import { companyRules } from '../companies/rules.ts';
import { holidaysAt } from '../holidays/read.ts';
import { awayIn } from '../leave/read.ts';
import { signedIn } from '../procedure.ts';
import { crewOf, shiftsOfCrew, weekStartOf } from './crew.ts';
import { forecastDays } from './forecast.ts';

/** In another zone, a shift dated this much later can still be worked first. */
const LATER_DAYS = 2;

function forecastOf(days: Day[]) {
  const { workedMin, overtimeMin, doubleTimeMin } = totalsOf(days);
  return { plannedMin: workedMin, overtimeMin, doubleTimeMin };
}

/** A plan says how long a break is but not when, so it cannot make one late. */
const warningsOf = (days: Day[]) =>
  days.flatMap(({ warningDetails = [] }) => warningDetails.filter(({ kind }) => kind !== 'late_break'));

function planOf(shifts: Shift[], days: Day[]) {
  const dates = [...new Set(shifts.map(({ date }) => date))];
  const on = (date: string) => (item: { date: string }) => item.date === date;
  return {
    ...forecastOf(days),
    days: dates.map((date) => ({
      date,
      shifts: shifts.filter(on(date)),
      ...forecastOf(days.filter(on(date))),
      warningDetails: warningsOf(days.filter(on(date))),
    })),
  };
}

export const week = signedIn.schedules.week.handler(async ({ input, context: { db, viewer } }) => {
  const { companyId } = input;
  const crew = await crewOf(db, standingIn(viewer, companyId, 'team_lead'), input);
  const rules = await companyRules(db, companyId);

  const branchIds = new Set(crew.map(({ branchId }) => branchId));
  const from = startOfWeek(input.date, await weekStartOf(db, companyId, crew, input.date));
  const to = addDays(from, 6);
  const inWeek = ({ date }: { date: string }) => date >= from && date <= to;

  // Earlier shifts count towards this week's overtime where a branch's week or workday begins before it.
  const { resumeBy } = windowFor(instantOf(from, '00:00', 'UTC'), rules);
  const counted = { from: addDays(resumeBy, 1), to: addDays(to, LATER_DAYS) };

  const awayOf = await awayIn(db, crew, counted);
  const members = [];
  for await (const { member, everywhere, shifts } of shiftsOfCrew(db, crew, counted)) {
    const shown = shifts.filter(inWeek);
    const removed = member.status === 'removed';
    if (removed && shown.length === 0) continue;
    const away = awayOf(member);
    const days = shown.length > 0 ? forecastDays(everywhere, rules, away, from) : [];
    const here = days.filter((day) => day.branchId === member.branchId && inWeek(day));
    members.push({ ...member, removed, away: away.filter(inWeek), ...planOf(shown, here) });
  }
  return { from, to, members, holidays: holidaysAt(rules, branchIds, { from, to }) };
});
