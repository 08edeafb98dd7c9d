import { MAX_BULK_DAYS, patternDates, scheduleProblem, shiftProblem } from '@timekeeping/contract';
import { addDays, daysBetween, MINUTE, policyOn, shiftSpan } from '@timekeeping/rules';
import { standingIn } from '../access/standing.ts';
import { companyRules } from '../companies/rules.ts';
import { checkRange } from '../days/range.ts';
import { signedIn } from '../procedure.ts';
import { bulkChange } from './batches.ts';
import { crewOf, shiftsOfCrew } from './crew.ts';

export const fill = signedIn.schedules.fill.handler(async ({ input, context: { service, db, viewer } }) => {
  const by = standingIn(viewer, input.companyId, 'team_lead');
  const crew = await crewOf(db, by, input);
  checkRange(input, MAX_BULK_DAYS);
  const { from, startLocal, endLocal, breakMin } = input;
  const times = { startLocal, endLocal, breakMin };
  // By the clock alone. A night that daylight saving makes too short is skipped by itself.
  const { start, end } = shiftSpan({ id: '', branchId: '', date: from, ...times }, 'UTC');
  if (breakMin * MINUTE >= end - start) throw shiftProblem('BREAK_TOO_LONG');

  const rules = await companyRules(db, by.companyId);
  const datesAt = new Map<string, string[]>();
  const change = bulkChange(service, by);
  for (const member of crew) {
    const { branchId } = member;
    const dates = datesAt.get(branchId) ?? patternDates(input, policyOn(rules.get(branchId), from).weekStart);
    if (dates.length === 0) throw scheduleProblem('NO_DATES');
    datesAt.set(branchId, dates);
    change.include({ member, add: dates.map((date) => ({ id: service.newId(), date, ...times })) });
  }
  return change.apply();
});

export const copyWeek = signedIn.schedules.copyWeek.handler(async ({ input, context: { service, db, viewer } }) => {
  const by = standingIn(viewer, input.companyId, 'team_lead');
  const crew = (await crewOf(db, by, input)).filter(({ status }) => status !== 'removed');
  const { sourceStart, targetStart } = input;
  const distance = daysBetween(sourceStart, targetStart);
  if (Math.abs(distance) < 7) throw scheduleProblem('SAME_WEEK');

  const change = bulkChange(service, by);
  for await (const { member, shifts } of shiftsOfCrew(db, crew, { from: sourceStart, to: addDays(sourceStart, 6) })) {
    const add = shifts.map((shift) => ({ ...shift, id: service.newId(), date: addDays(shift.date, distance) }));
    change.include({ member, add });
  }
  return change.apply();
});

export const clear = signedIn.schedules.clear.handler(async ({ input, context: { service, db, viewer } }) => {
  const by = standingIn(viewer, input.companyId, 'team_lead');
  const crew = await crewOf(db, by, input);
  checkRange(input, MAX_BULK_DAYS);

  const named = input.shiftIds && new Set(input.shiftIds);
  const change = bulkChange(service, by);
  for await (const { member, shifts } of shiftsOfCrew(db, crew, input)) {
    change.include({ member, remove: shifts.map(({ id }) => id).filter((id) => named?.has(id) ?? true) });
  }
  return change.apply();
});
