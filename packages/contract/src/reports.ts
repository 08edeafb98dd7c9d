import * as v from 'valibot';
import { route } from './route.ts';
import { Id, InCompany, InstantOut, LocalDate } from './values.ts';

export const REPORT_FILES = [
  'hours-by-week',
  'hours-by-team',
  'hours-by-job',
  'schedule-by-week',
  'schedule-by-team',
  'punctuality-by-week',
  'punctuality-by-person',
] as const;
export type ReportFile = (typeof REPORT_FILES)[number];

const Crew = { ...InCompany, branchId: v.optional(Id), teamId: v.optional(Id) };
const CrewInRange = { ...Crew, from: LocalDate, to: LocalDate };

/** The days and the adjustments together, as in the payroll files. */
const Hours = { workedMin: v.number(), regularMin: v.number(), overtimeMin: v.number(), doubleTimeMin: v.number() };

const Tally = v.object({
  ...Hours,
  /** The part of `workedMin` that adjusts locked days. */
  adjustedMin: v.number(),
  /** The paid time of the shifts that were kept or missed. Leave takes a shift away. */
  scheduledMin: v.number(),
  /** Each day with a shift is one of these three. */
  onTime: v.number(),
  late: v.number(),
  absent: v.number(),
});
export type Tally = v.InferOutput<typeof Tally>;

const Placed = { branchName: v.string(), teamName: v.nullable(v.string()) };
const Who = { membershipId: v.string(), name: v.string(), ...Placed };

const Summary = v.object({
  totals: Tally,
  /** Every week of the range, oldest first. The first and the last are cut to the range. */
  weeks: v.array(v.object({ from: v.string(), to: v.string(), ...Tally.entries })),
  /** Most hours first. People count under the team that they are in now. */
  teams: v.array(v.object({ branchId: v.string(), teamId: v.nullable(v.string()), ...Placed, ...Tally.entries })),
  /** Most hours first, and empty where nobody worked on a job. The line without an id holds the rest of the hours. */
  jobs: v.array(v.object({ jobId: v.nullable(v.string()), name: v.nullable(v.string()), ...Hours })),
  /** By name. */
  people: v.array(v.object({ ...Who, ...Tally.entries })),
});

const Outlook = v.object({
  ...Who,
  timeZone: v.string(),
  /** The first day of this week at the member's branch. */
  weekFrom: v.string(),
  /** Up to now, the running stint included. Overtime here includes double time. */
  workedMin: v.number(),
  overtimeMin: v.number(),
  /** From now on, if the plan is kept. */
  plannedMin: v.number(),
  plannedOvertimeMin: v.number(),
  /** When the planned overtime begins, or began if it is running. Null where none is planned. */
  startsAt: v.nullable(InstantOut),
});

export const reports = {
  summary: route('GET', '/companies/{companyId}/reports/summary', 'Hours, schedule and punctuality of those in scope')
    .input(v.object(CrewInRange))
    .output(Summary),
  summaryFile: route('GET', '/companies/{companyId}/reports/summary/{report}', 'One report of the summary as CSV')
    .input(v.object({ ...CrewInRange, report: v.picklist(REPORT_FILES, `Use one of ${REPORT_FILES.join(', ')}`) }))
    .output(v.file()),
  overtime: route('GET', '/companies/{companyId}/reports/overtime', 'Who has overtime this week, or is heading for it')
    .input(v.object(Crew))
    .output(v.object({ people: v.array(Outlook) })),
  overtimeFile: route('GET', '/companies/{companyId}/reports/overtime/file', 'This week’s overtime as CSV')
    .input(v.object(Crew))
    .output(v.file()),
};
