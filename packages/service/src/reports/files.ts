import type { ReportFile, Tally } from '@timekeeping/contract';
import { formatMinutes, localDate, localTime } from '@timekeeping/rules';
import { BYTE_ORDER_MARK, csvLines } from '../exports/csv.ts';
import type { Outlook } from './outlook.ts';
import type { Summary } from './summary.ts';

/** A file's columns, by their headings. */
export type Columns<Row> = Record<string, (row: Row) => string | null>;

const duration =
  <Field extends string>(field: Field) =>
  (row: Record<Field, number>) =>
    formatMinutes(row[field]);

const WEEK: Columns<Summary['weeks'][number]> = { from: ({ from }) => from, to: ({ to }) => to };
const TEAM: Columns<{ branchName: string; teamName: string | null }> = {
  branch: ({ branchName }) => branchName,
  team: ({ teamName }) => teamName,
};
const NAME: Columns<{ name: string }> = { name: ({ name }) => name };
const HOURS: Columns<Omit<Summary['jobs'][number], 'jobId' | 'name'>> = {
  worked: duration('workedMin'),
  regular: duration('regularMin'),
  overtime: duration('overtimeMin'),
  double_time: duration('doubleTimeMin'),
};
const ADJUSTED: Columns<Tally> = { of_which_adjustments: duration('adjustedMin') };
const SCHEDULE: Columns<Tally> = {
  scheduled: duration('scheduledMin'),
  worked: duration('workedMin'),
  difference: ({ workedMin, scheduledMin }) => formatMinutes(workedMin - scheduledMin),
};
const PUNCTUALITY: Columns<Tally> = {
  days_on_time: ({ onTime }) => String(onTime),
  days_late: ({ late }) => String(late),
  days_absent: ({ absent }) => String(absent),
};

export function tableOf<Row>(rows: readonly Row[], ...parts: Columns<NoInfer<Row>>[]): string[][] {
  const columns = parts.flatMap((part) => Object.entries(part));
  return [columns.map(([heading]) => heading), ...rows.map((row) => columns.map(([, cell]) => cell(row) ?? ''))];
}

export const SUMMARY_TABLES: Record<ReportFile, (summary: Summary) => string[][]> = {
  'hours-by-week': ({ weeks }) => tableOf(weeks, WEEK, HOURS, ADJUSTED),
  'hours-by-team': ({ teams }) => tableOf(teams, TEAM, HOURS, ADJUSTED),
  'hours-by-job': ({ jobs }) => tableOf(jobs, { job: ({ name }) => name }, HOURS),
  'schedule-by-week': ({ weeks }) => tableOf(weeks, WEEK, SCHEDULE, ADJUSTED),
  'schedule-by-team': ({ teams }) => tableOf(teams, TEAM, SCHEDULE, ADJUSTED),
  'punctuality-by-week': ({ weeks }) => tableOf(weeks, WEEK, PUNCTUALITY),
  'punctuality-by-person': ({ people }) => tableOf(people, NAME, TEAM, PUNCTUALITY),
};

export const outlookTable = (people: Outlook): string[][] =>
  tableOf(people, NAME, TEAM, {
    week_from: ({ weekFrom }) => weekFrom,
    worked: duration('workedMin'),
    overtime_so_far: duration('overtimeMin'),
    still_planned: duration('plannedMin'),
    overtime_ahead: duration('plannedOvertimeMin'),
    starts_on: ({ startsAt, timeZone }) => (startsAt === null ? null : localDate(startsAt, timeZone)),
    starts_at: ({ startsAt, timeZone }) => (startsAt === null ? null : localTime(startsAt, timeZone)),
  });

export const csvFile = (name: string, table: string[][]): File =>
  new File([BYTE_ORDER_MARK + csvLines(table)], `${name}.csv`, { type: 'text/csv; charset=utf-8' });
