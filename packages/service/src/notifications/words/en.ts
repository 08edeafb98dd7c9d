import type { AlertKind } from '@timekeeping/contract';

export const en = {
  /** An alert about its reader. */
  own: {
    late: 'You clocked in late',
    missing_punch: 'You have a missing punch',
    no_show: 'You did not clock in for a shift',
    correction_requested: 'You asked for a correction',
    correction_decided: 'A correction to your record was decided',
    leave_requested: 'You asked for leave',
    leave_decided: 'There is a decision on your leave',
    leave_cancelled: 'Leave of yours was cancelled',
    timesheet_disputed: 'You disputed a timesheet',
    deletion_requested: 'You asked for your data to be deleted',
    deletion_refused: 'Your request for data deletion was refused',
    password_reset: 'An admin made a link to reset your password',
  } satisfies Record<AlertKind, string>,
  other: {
    late: '{name} clocked in late',
    missing_punch: '{name} has a missing punch',
    no_show: '{name} did not clock in for a shift',
    correction_requested: '{name} asks for a correction',
    correction_decided: 'A correction for {name} was decided',
    leave_requested: '{name} asks for leave',
    leave_decided: 'Leave for {name} was decided',
    leave_cancelled: '{name} cancelled leave',
    timesheet_disputed: '{name} disputes a timesheet',
    deletion_requested: '{name} asks for their data to be deleted',
    deletion_refused: 'The data deletion that {name} asked for was refused',
    password_reset: 'A link was made to reset the password of {name}',
  } satisfies Record<AlertKind, string>,
  approved: {
    correction_decided: 'A correction to your record was approved',
    leave_decided: 'Your leave was approved',
  },
  rejected: { correction_decided: 'Your correction was rejected', leave_decided: 'Your leave was rejected' },
  /** `count` is 2 or more. */
  several: '{count} new alerts',
  allAlerts: 'See all your alerts:',
  chooseAlerts: 'Choose which alerts you get by e-mail:',
  invitation: {
    title: 'Join {company} to record your working time',
    body: '{name} invites you to {company} on Timekeeping. Open this link to join:\n\n{url}\n\nThe link is yours alone. It works once, for 14 days.',
  },
  auditorInvitation: {
    title: 'Read the time records of {company}',
    body: '{name} invites you to read the time records of {company} on Timekeeping, as an auditor. Open this link to accept:\n\n{url}\n\nThe link is yours alone. It works once, for at most 14 days.',
  },
  reset: {
    title: 'Set a new password for Timekeeping',
    body: 'Open this link to set a new password:\n\n{url}\n\nIt works once, for an hour. If you did not ask for it, ignore this message: your password stays as it is.',
  },
};
