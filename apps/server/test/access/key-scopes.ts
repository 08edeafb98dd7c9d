const DIRECTORY = 'companies.get members.list';

/** All that a key of each scope may call, besides what anyone may. */
export const OPEN_TO_SCOPE = {
  timesheets: `${DIRECTORY} status.list status.member history.days history.day policies.get workJobs.list
    periods.list periods.timesheets periods.timesheet`.split(/\s+/),
  schedules: `${DIRECTORY} shifts.list shifts.create shifts.update shifts.remove
    schedules.week schedules.fill schedules.copyWeek schedules.clear`.split(/\s+/),
  members: `${DIRECTORY} invites.create members.update members.remove`.split(/\s+/),
  exports: `${DIRECTORY} exports.create exports.list exports.get exports.file`.split(/\s+/),
};
