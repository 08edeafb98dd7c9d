const ABOUT_A_MEMBER = `status.member history.days history.day contractHours.balance shifts.list periods.timesheet
  exports.timesheet exports.create exports.get exports.file audit.list audit.listFile`.split(/\s+/);
const ABOUT_THE_COMPANY = `companies.get policies.get holidays.list workJobs.list members.list status.list status.stream
  schedules.week periods.list periods.timesheets reports.summary reports.summaryFile reports.overtime
  reports.overtimeFile exports.list audit.report audit.reportFile`.split(/\s+/);

/** All that each auditor may call, besides what anyone who is signed in may. */
export const OPEN_TO_AUDITOR = {
  auditor: [...ABOUT_THE_COMPANY, ...ABOUT_A_MEMBER],
  otherBranchsAuditor: ABOUT_THE_COMPANY,
  expiredAuditor: [],
};
