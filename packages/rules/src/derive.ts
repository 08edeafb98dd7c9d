import { judgeAttendance } from './attendance.ts';
import { countPunches } from './count-punches.ts';
import { dateOf, epochDayOf } from './dates.ts';
import { dayRecord } from './day-record.ts';
import { DaySheets } from './day-sheet.ts';
import { splitJobs } from './job-split.ts';
import { takeLeave } from './leave.ts';
import type { Derivation, LocalDate, Punch, Status, Timesheet } from './model.ts';
import { nextChangeAt } from './next-change.ts';
import { splitPay } from './pay.ts';
import { rulesOf } from './policy.ts';
import { markResumePoints } from './resume.ts';
import { stateOf } from './running-stint.ts';
import { planShifts } from './schedule.ts';
import { ownPlace, type PlacedStint, type Placement, placeStint } from './stint-day.ts';
import { placeVoided } from './voided-day.ts';
import { judgeWorkingTime } from './warnings.ts';

function statusAfter(latest: PlacedStint | undefined): Status {
  if (!latest || latest.out) return { state: 'off', open: null };
  const { stint, terms } = latest;
  return { state: stateOf(stint), open: { branchId: terms.branchId, date: dateOf(terms.day), stint } };
}

/**
 * One person's days and status: a pure function of their punches, shifts, leave and policies, and of `now`. Days before
 * `fromDate` only set the scene, and get no record.
 */
export function derive(timesheet: Timesheet, fromDate?: LocalDate): Derivation {
  const { punches, shifts, leave = [], jobSwitches = [], rulebook, now } = timesheet;
  const firstDay = fromDate ? epochDayOf(fromDate) : Number.NEGATIVE_INFINITY;
  const { schedule, spans } = takeLeave(planShifts(shifts, rulebook), leave, rulebook);
  const { stints, verdicts } = countPunches<Punch, Placement>(
    punches.filter(({ voided }) => !voided),
    (clockIn, previous) => placeStint(clockIn, previous, schedule, rulebook),
  );

  const sheets = new DaySheets();
  for (const shift of schedule) sheets.at(shift).shifts.push(shift);
  for (const stint of stints) sheets.at(stint.terms).stints.push(stint);
  for (const verdict of verdicts) {
    sheets.at(verdict.owner?.terms ?? ownPlace(verdict.punch, rulebook)).punches.push(verdict);
  }
  const voided = punches.filter((punch) => punch.voided);
  for (const { punch, place } of placeVoided(voided, stints, schedule, rulebook)) {
    sheets.at(place).punches.push({ punch, state: 'voided', owner: null });
  }
  const all = sheets.all();
  if (voided.length > 0) for (const sheet of all) sheet.punches.sort((a, b) => a.punch.deviceTime - b.punch.deviceTime);

  judgeAttendance(stints, sheets);
  splitPay(stints, sheets);
  splitJobs(stints, jobSwitches, sheets);
  judgeWorkingTime(stints, sheets, firstDay);
  markResumePoints(all, schedule);

  const latest = stints.at(-1);
  const status = statusAfter(latest);
  return {
    days: all
      .filter(({ day }) => day >= firstDay)
      .map((sheet) => dayRecord(sheet, rulesOf(rulebook, sheet.branchId), latest, now))
      .filter((day) => day !== null),
    status,
    onLeave: spans.some(({ start, end }) => start <= now && now < end),
    nextChangeAt: nextChangeAt(all, spans, status.open?.stint ?? null, now),
  };
}
