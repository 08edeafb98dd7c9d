import { ALL_KINDS, HOUR_KINDS, type HourKind } from '@timekeeping/contract';
import type { Flag, PunchType } from '@timekeeping/rules';

const en = {
  /** For dates and weekdays. */
  locale: 'en-GB',
  title: 'Timesheet',
  employeeNumber: (number: string) => `Employee number ${number}`,
  timesIn: (zone: string) => `Times in ${zone}`,
  locked: (when: string) => `Locked on ${when}`,
  notLocked: (when: string) => `Not locked: hours as of ${when}`,
  page: (number: number) => `Page ${number}`,
  date: 'Date',
  intervals: 'Intervals and breaks',
  kinds: Object.fromEntries(ALL_KINDS.map((kind) => [kind, HOUR_KINDS[kind].heading])) as Record<HourKind, string>,
  paidBreak: (span: string) => `paid break ${span}`,
  unpaidBreak: (span: string) => `break ${span}`,
  clocksChanged: 'Clocks changed',
  /** Those that explain the hours. The rest are a matter for review, not for signing. */
  flags: { absent: 'Absent', missing_punch: 'Missing punch', corrected: 'Corrected' } as Partial<Record<Flag, string>>,
  adjustment: 'Adjustment to a locked day',
  total: 'Total',
  noHours: 'No hours in this period.',
  leave: 'Leave',
  leaveType: 'Type',
  payCode: 'Pay code',
  hours: 'Hours',
  corrections: 'Corrections',
  change: 'Change',
  reason: 'Reason',
  whoAndWhen: 'Who and when',
  punches: { in: 'clock-in', out: 'clock-out', break_start: 'break start', break_end: 'break end' } satisfies Record<
    PunchType,
    string
  >,
  removed: (punch: string, time: string) => `Removed ${punch} ${time}`,
  added: (punch: string, time: string) => `Added ${punch} ${time}`,
  madeBy: (name: string, when: string) => `Made by ${name}, ${when}`,
  askedBy: (name: string, when: string) => `Asked by ${name}, ${when}`,
  approvedBy: (name: string, when: string) => `Approved by ${name}, ${when}`,
  workerSigns: 'Employee: date and signature',
  employerSigns: 'For the company: name, date and signature',
};

export type Words = typeof en;

const WORDS = new Map<string, Words>(Object.entries({ en }));

export const wordsIn = (language: string): Words => WORDS.get(language.replace(/-.*/, '')) ?? en;
