import { WEEKDAYS } from '@timekeeping/rules';
import * as v from 'valibot';
import { Correction } from './corrections.ts';
import { Adjustment, DaySummary, Fence, FindingKindName, Minutes, StoredPunch, Workings } from './days.ts';
import { LeaveDay } from './leave.ts';
import { Member } from './members.ts';
import { route } from './route.ts';
import { InstantOut, LocalDate, OfMembership } from './values.ts';

export const MAX_HISTORY_DAYS = 1100;

const DayDetail = v.object({
  ...Workings.entries,
  member: Member,
  timeZone: v.string(),
  fences: v.array(Fence),
  companyId: v.string(),
  /** Whether the company keeps any jobs. */
  hasJobs: v.boolean(),
  /** The terms of the day's policy that its workings refer to. */
  policy: v.object({
    roundToMin: v.number(),
    paidBreakUpToMin: v.number(),
    workdayStart: v.nullable(v.string()),
    weekStart: v.picklist(WEEKDAYS),
    nightStart: v.nullable(v.string()),
    nightEnd: v.string(),
  }),
  punches: v.array(StoredPunch),
  corrections: v.array(Correction),
  /** Beside the worked minutes, and in none of the day's figures. */
  leave: v.array(LeaveDay),
  findings: v.array(
    v.object({
      kind: FindingKindName,
      punchId: v.string(),
      accepted: v.nullable(v.object({ by: v.string(), at: InstantOut })),
    }),
  ),
  /** In a locked period the figures are those of the lock, while `punches` and `findings` go on. */
  locked: v.boolean(),
  /** How far the figures have changed behind the lock. It is paid as an adjustment in a later period. */
  sinceLock: Minutes,
  /** Where that change has been paid, or will be. */
  adjustments: v.array(Adjustment),
  /** A locked day as it works out now, if anything has reached it since the lock. */
  live: v.nullable(Workings),
  /** What the caller may do: `request` for their own day, `correct` and `review` for someone else's. */
  can: v.object({ request: v.boolean(), correct: v.boolean(), review: v.boolean() }),
});

export const history = {
  days: route('GET', '/memberships/{membershipId}/days', 'A member’s days at one branch; the last 30 by default')
    .input(v.object({ ...OfMembership, from: v.optional(LocalDate), to: v.optional(LocalDate) }))
    .output(
      v.object({
        timeZone: v.string(),
        days: v.array(DaySummary),
        leave: v.array(LeaveDay),
        /** Those that are paid with this range. */
        adjustments: v.array(Adjustment),
        /** Those that come from this range's days, wherever they are paid. */
        changedSinceLock: v.array(Adjustment),
        locks: v.array(v.object({ from: v.string(), to: v.string() })),
        /** The days and the adjustments together, as in the payroll files. */
        totals: Minutes,
      }),
    ),
  day: route('GET', '/memberships/{membershipId}/days/{date}', 'One day with every stored punch and correction')
    .input(v.object({ ...OfMembership, date: LocalDate }))
    .output(DayDetail),
};
