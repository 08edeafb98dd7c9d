import { KEY_SCOPES, type KeyScope, type Operation } from '@timekeeping/contract';

/** Every key has to look up the ids that it works with. */
const DIRECTORY: Operation[] = ['companies.get', 'members.list'];

/** An operation that is not named here is closed to keys. */
const OPENED_BY: Record<KeyScope, Operation[]> = {
  timesheets: [
    ...DIRECTORY,
    'status.list',
    'status.member',
    'history.days',
    'history.day',
    'periods.list',
    'periods.timesheets',
    'periods.timesheet',
    'policies.get',
    'workJobs.list',
  ],
  schedules: [
    ...DIRECTORY,
    'shifts.list',
    'shifts.create',
    'shifts.update',
    'shifts.remove',
    'schedules.week',
    'schedules.fill',
    'schedules.copyWeek',
    'schedules.clear',
  ],
  members: [...DIRECTORY, 'invites.create', 'members.update', 'members.remove'],
  exports: [...DIRECTORY, 'exports.create', 'exports.list', 'exports.get', 'exports.file'],
};

export const scopesOpening = (operation: string): KeyScope[] =>
  KEY_SCOPES.filter((scope) => OPENED_BY[scope].includes(operation as Operation));
