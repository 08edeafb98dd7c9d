import { isDatedAhead } from './count-punches.ts';
import { dateOf } from './dates.ts';
import type { DaySheet } from './day-sheet.ts';
import { roundToMinutes } from './durations.ts';
import { minutesByJob } from './job-split.ts';
import {
  type BranchRules,
  type Day,
  FINDING_FLAGS,
  type Finding,
  FLAGS,
  type Flag,
  type Instant,
  PAY_RULES,
} from './model.ts';
import { unpaidBreakMs } from './paid-time.ts';
import { premiumPieces } from './premiums.ts';
import { punchFindings } from './punch-findings.ts';
import type { PlacedStint } from './stint-day.ts';
import { stintFindings } from './stint-findings.ts';
import { PREMIUMS } from './working-time.ts';

function flagsOf(sheet: DaySheet, findings: readonly Finding[], absent: boolean): Flag[] {
  const raised: (Flag | null)[] = findings.map(({ kind }) => FINDING_FLAGS[kind]);
  if (sheet.lateness.length > 0) raised.push('late');
  if (absent) raised.push('absent');
  if (sheet.punches.some(({ punch }) => punch.voided || punch.source === 'correction')) raised.push('corrected');
  return raised.length === 0 ? [] : FLAGS.filter((flag) => raised.includes(flag));
}

/** The finished record, or null for a day with nothing to show. `latest` is the person's last stint of all. */
export function dayRecord(
  sheet: DaySheet,
  rules: BranchRules,
  latest: PlacedStint | undefined,
  now: Instant,
): Day | null {
  const absent = sheet.absentAt !== null && now >= sheet.absentAt;
  const late = sheet.lateness.length > 0;
  if (sheet.punches.length === 0 && !late && !absent) return null;
  const findings = [...stintFindings(sheet, latest, now), ...punchFindings(sheet)];
  for (const { warning, punchId } of sheet.warnings) findings.push({ kind: warning.kind, punchId });
  // A wrong clock can put a punch years ahead, and its day must not depend on a schedule that far out.
  const showsShifts = absent || late || sheet.punches.some(({ punch }) => !isDatedAhead(punch));
  const day: Day = {
    branchId: sheet.branchId,
    date: dateOf(sheet.day),
    firstIn: sheet.stints[0]?.stint.start ?? null,
    lastOut: sheet.stints.reduce<Instant | null>((last, { stint }) => stint.end ?? last, null),
    workedMin: 0,
    breakMin: roundToMinutes(unpaidBreakMs(sheet.stints)),
    regularMin: 0,
    overtimeMin: 0,
    doubleTimeMin: 0,
    nightMin: 0,
    sundayMin: 0,
    holidayMin: 0,
    flags: flagsOf(sheet, findings, absent),
    warnings: [],
    stints: sheet.stints.map(({ stint }) => stint),
    shifts: showsShifts ? sheet.shifts.map(({ span }) => span) : [],
    pay: sheet.pay,
    bases: sheet.bases,
    lateness: sheet.lateness,
    punches: sheet.punches.map(({ punch, state }) => ({ id: punch.id, type: punch.type, at: punch.deviceTime, state })),
    findings,
    resumeAt: sheet.resumeAt,
  };
  for (const { rule, minutes } of sheet.pay) {
    day.workedMin += minutes;
    day[PAY_RULES[rule]] += minutes;
  }
  if (sheet.warnings.length > 0) {
    day.warningDetails = sheet.warnings.map(({ warning }) => warning);
    day.warnings = [...new Set(day.warningDetails.map(({ kind }) => kind))];
  }
  const premiums = premiumPieces(sheet.stints, rules);
  for (const { kind, minutes } of premiums) day[PREMIUMS[kind]] += minutes;
  if (premiums.length > 0) day.premiums = premiums;
  if (sheet.jobParts) {
    day.jobs = minutesByJob(sheet.jobParts, sheet.pay);
    day.jobParts = sheet.jobParts;
  }
  return day;
}
