import type { Operation } from '@timekeeping/contract';

/**
 * All that an auditor may call in the company that they audit. Their role is not checked again, so before adding an
 * operation, see that it changes no record and that it keeps to `reachMember`, `membersInScope` or `seesBranch`.
 */
const OPEN_TO_AUDITORS: ReadonlySet<string> = new Set<Operation>([
  'companies.get',
  'policies.get',
  'holidays.list',
  'workJobs.list',
  'members.list',
  'status.list',
  'status.stream',
  'status.member',
  'history.days',
  'history.day',
  'contractHours.balance',
  'shifts.list',
  'schedules.week',
  'periods.list',
  'periods.timesheets',
  'periods.timesheet',
  'reports.summary',
  'reports.summaryFile',
  'reports.overtime',
  'reports.overtimeFile',
  'audit.list',
  'audit.listFile',
  'audit.report',
  'audit.reportFile',
  'exports.create',
  'exports.list',
  'exports.get',
  'exports.file',
  'exports.timesheet',
]);

export const isOpenToAuditors = (operation: string): boolean => OPEN_TO_AUDITORS.has(operation);
