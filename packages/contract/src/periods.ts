import { PAY_FREQUENCIES } from '@timekeeping/rules';
import * as v from 'valibot';
import { Adjustment, FindingKindName, Minutes } from './days.ts';
import { Member } from './members.ts';
import { problems } from './problem.ts';
import { route } from './route.ts';
import { Created, Done, Id, InCompany, InstantOut, LocalDate, OfMembership, Reason, text } from './values.ts';

export const periodProblem = problems({
  DISPUTE_NEEDS_REASON: [400, 'Say what is wrong, in at least 5 characters.'],
  OWN_TIMESHEET: [403, 'Someone else must approve your own timesheet.'],
  PERIOD_UNRESOLVED: [409, 'This period still has days to resolve.'],
  PERIOD_LOCKED: [409, 'That would change a locked period. An admin must reopen it first.'],
  ADJUSTED_LATER: [409, 'A later locked period has paid adjustments to this one. Reopen that one first.'],
});

export const MAX_PERIOD_DAYS = 366;
export const MAX_APPROVALS = 500;

export const PaySchedule = v.object({ frequency: v.picklist(PAY_FREQUENCIES), anchor: LocalDate });

const Range = { from: LocalDate, to: LocalDate };

const Lock = v.object({ id: v.string(), from: v.string(), to: v.string(), lockedBy: v.string(), lockedAt: InstantOut });

const Signed = {
  by: v.string(),
  at: InstantOut,
  /** The figures have changed since. */
  outdated: v.boolean(),
};

const Timesheet = v.object({
  ...Member.entries,
  companyId: v.string(),
  branchName: v.string(),
  /** The days and the adjustments together, as in the payroll files. */
  totals: Minutes,
  /** Approved leave of every type, beside the totals. */
  leaveMin: v.number(),
  adjustments: v.array(Adjustment),
  /** What keeps the period from being locked. */
  unresolved: v.array(
    v.object({
      date: v.string(),
      kind: v.picklist([...FindingKindName.options, 'open_stint', 'pending_request', 'pending_leave']),
    }),
  ),
  /** Dates with punches that were only uploaded late. They block nothing. */
  lateUploads: v.array(v.string()),
  /**
   * Devices that have not been online since the period ended, and so may still hold punches: the person's own app,
   * a kiosk at which they can punch, or the phone of a lead who punched for them.
   */
  silentDevices: v.array(
    v.object({
      kind: v.picklist(['own', 'kiosk', 'lead']),
      /** The kiosk's, or the person's whose app it is. */
      id: v.string(),
      name: v.string(),
      /** Withheld for a lead. */
      lastSeenAt: v.nullable(InstantOut),
    }),
  ),
  answer: v.nullable(
    v.object({ ...Signed, status: v.picklist(['confirmed', 'disputed']), comment: v.nullable(v.string()) }),
  ),
  approval: v.nullable(v.object(Signed)),
});

/** `totals` are the figures that the caller saw, so that nobody vouches for others. */
export const TimesheetAnswer = v.object({
  status: v.picklist(['confirmed', 'disputed']),
  comment: v.nullish(text(500)),
  totals: Minutes,
});

export const periods = {
  list: route(
    'GET',
    '/companies/{companyId}/pay-periods',
    'The pay schedule, its periods of the last year, and the locks',
  )
    .input(v.object(InCompany))
    .output(
      v.object({
        schedule: v.object({ ...PaySchedule.entries, anchor: v.string() }),
        /** Newest first, from the one that holds today. */
        periods: v.array(v.object({ from: v.string(), to: v.string(), locked: v.boolean() })),
        locks: v.array(Lock),
      }),
    ),
  setSchedule: route('PUT', '/companies/{companyId}/pay-schedule', 'Choose how often the company pays')
    .input(v.object({ ...InCompany, ...PaySchedule.entries }))
    .output(Done),
  timesheets: route('GET', '/companies/{companyId}/timesheets', 'Totals and open points of everyone in scope')
    .input(v.object({ ...InCompany, ...Range }))
    .output(v.object({ timesheets: v.array(Timesheet), totals: Minutes })),
  timesheet: route('GET', '/memberships/{membershipId}/timesheet', 'One member’s totals and open points')
    .input(v.object({ ...OfMembership, ...Range }))
    .output(Timesheet),
  answer: route('POST', '/memberships/{membershipId}/timesheet/answer', 'Confirm or dispute one’s own timesheet')
    .input(v.object({ ...OfMembership, ...Range, ...TimesheetAnswer.entries }))
    .output(Done),
  approve: route(
    'POST',
    '/companies/{companyId}/timesheet-approvals',
    'Approve members’ timesheets; none if one is refused',
  )
    .input(
      v.object({
        ...InCompany,
        ...Range,
        timesheets: v.pipe(
          v.array(v.object({ ...OfMembership, totals: Minutes })),
          v.maxLength(MAX_APPROVALS, `Approve at most ${MAX_APPROVALS} at a time`),
        ),
      }),
    )
    .output(Done),
  lock: route('POST', '/companies/{companyId}/period-locks', 'Approve and lock a range of dates for everyone')
    .input(v.object({ ...InCompany, ...Range }))
    .output(Created),
  reopen: route('POST', '/companies/{companyId}/period-locks/{id}/reopening', 'Reopen a locked range')
    .input(v.object({ ...InCompany, id: Id, reason: Reason }))
    .output(Done),
};
