import { LEAVE_BASES, LEAVE_PARTS } from '@timekeeping/rules';
import * as v from 'valibot';
import { Decision } from './corrections.ts';
import { problems } from './problem.ts';
import { route } from './route.ts';
import {
  ClientId,
  Created,
  Done,
  Id,
  InCompany,
  InstantOut,
  LocalDate,
  Name,
  Note,
  OfMembership,
  text,
  wholeNumber,
} from './values.ts';

export const leaveProblem = problems({
  HALF_OF_SEVERAL_DAYS: [400, 'A half day begins and ends on the same date.'],
  UNKNOWN_LEAVE_TYPE: [400, 'That type of leave is not in use.'],
  LEAVE_OF_HIGHER_ROLE: [403, 'Someone with a higher role asks for their leave, and cancels it, themselves.'],
  LEAVE_BEGUN: [403, 'This leave has begun. Ask your manager to change it.'],
  LEAVE_OVERLAP: [409, 'Leave is already approved or requested for some of those days.'],
  LEAVE_NOT_APPROVED: [409, 'Only approved leave can be cancelled.'],
  LEAVE_ID_TAKEN: [409, 'That id belongs to another request.'],
  PAY_CODE_TAKEN: [409, 'Another type of leave has that pay code.'],
  TOO_MANY_LEAVE_TYPES: [409, 'There is no room for more types of leave. Change one that is not in use.'],
});

export const MAX_LEAVE_DAYS = 366;
export const MAX_LEAVE_TYPES = 30;
export const LEAVE_PAGE_SIZE = 50;

export const LEAVE_STATUSES = ['pending', 'approved', 'rejected', 'withdrawn', 'cancelled'] as const;
const Status = v.picklist(LEAVE_STATUSES);
const Part = v.picklist(LEAVE_PARTS, `Use one of ${LEAVE_PARTS.join(', ')}`);

/** A calendar year; in a query it is text. */
export const Year = v.pipe(v.union([v.string(), v.number()]), v.transform(Number), wholeNumber(1970, 2999));

const ALLOWANCE_MESSAGE = 'Enter whole or half days, from 0 to 366';
const AllowanceDays = v.nullable(
  v.pipe(
    v.number(ALLOWANCE_MESSAGE),
    v.minValue(0, ALLOWANCE_MESSAGE),
    v.maxValue(366, ALLOWANCE_MESSAGE),
    v.multipleOf(0.5, ALLOWANCE_MESSAGE),
  ),
);

/** With a null allowance, leave is counted but has no limit. */
export const LeaveSettings = v.object({ allowanceDays: AllowanceDays, standardDayMin: wholeNumber(60, 1440) });
/** Null follows the company's. */
export const OwnAllowance = v.object({ allowanceDays: AllowanceDays });

export const LeaveTypeFields = v.object({
  name: Name,
  payCode: v.pipe(text(20), v.regex(/^[A-Za-z0-9][\w-]*$/, 'Use letters, digits, - and _')),
  paid: v.boolean(),
  usesAllowance: v.boolean(),
  /** Kept for the leave that has it, and no longer offered. */
  retired: v.optional(v.boolean(), false),
});

const Range = { from: LocalDate, to: LocalDate, part: v.optional(Part, 'whole'), typeId: v.optional(Id, 'paid') };
export const NewLeave = v.object({ ...Range, note: v.nullish(Note) });

/** One date of approved leave, for the person and their managers. */
export const LeaveDay = v.object({
  date: v.string(),
  part: Part,
  basis: v.picklist(LEAVE_BASES),
  minutes: v.number(),
  typeName: v.string(),
  payCode: v.string(),
  paid: v.boolean(),
});

/** That someone is away, and nothing of why. */
export const Away = v.object({ date: v.string(), part: Part });

/** In days. `leftDays` is the allowance less what is approved, and can be negative. */
const Balance = v.object({
  year: v.number(),
  allowanceDays: v.nullable(v.number()),
  approvedDays: v.number(),
  leftDays: v.nullable(v.number()),
});

/** `balances` has each year from which it would draw, as it would be afterwards. */
const Cost = { days: v.number(), minutes: v.number(), balances: v.array(Balance) };

const LeaveRequest = v.object({
  id: v.string(),
  membershipId: v.string(),
  typeId: v.string(),
  typeName: v.string(),
  from: v.string(),
  to: v.string(),
  part: Part,
  note: v.nullable(v.string()),
  status: Status,
  /** Fixed once approved; while pending, as the schedule stands. */
  days: v.number(),
  requestedAt: InstantOut,
  decidedByName: v.nullable(v.string()),
  comment: v.nullable(v.string()),
});

const WaitingLeave = v.object({
  ...LeaveRequest.entries,
  ...Cost,
  name: v.string(),
  /** Others of the team with approved or requested leave on any of those dates. */
  alsoAway: v.array(v.object({ name: v.string(), from: v.string(), to: v.string(), part: Part, pending: v.boolean() })),
});

/** The page of the app that shows a member's leave around a date. */
export const leavePath = ({ membershipId, date }: { membershipId: string; date: string }) =>
  `/leave?member=${membershipId}&year=${date.slice(0, 4)}`;

const Outcome = v.object({ id: v.string(), status: Status });
const OF_COMPANY = '/companies/{companyId}/leave';
const OF_MEMBER = '/memberships/{membershipId}/leave';

export const leave = {
  create: route('POST', OF_MEMBER, 'Request leave for oneself, or give it to a member')
    .input(v.object({ id: v.optional(ClientId), ...OfMembership, ...NewLeave.entries }))
    .output(Outcome),
  preview: route('GET', `${OF_MEMBER}/preview`, 'What leave would count, and what it would leave of the allowance')
    .input(v.object({ ...OfMembership, ...Range }))
    .output(v.object({ ...Cost, overlaps: v.boolean() })),
  list: route('GET', OF_MEMBER, 'A member’s balance and requests in a year; this year by default')
    .input(v.object({ ...OfMembership, year: v.optional(Year) }))
    .output(
      v.object({
        name: v.string(),
        today: v.string(),
        balance: v.object({ ...Balance.entries, pendingDays: v.number(), ownAllowance: v.boolean() }),
        requests: v.array(LeaveRequest),
        can: v.object({ request: v.boolean(), manage: v.boolean(), decide: v.boolean() }),
      }),
    ),
  decide: route('POST', '/leave/{id}/decision', 'Approve or reject a request')
    .input(v.object({ id: Id, ...Decision.entries }))
    .output(Outcome),
  withdraw: route('POST', '/leave/{id}/withdrawal', 'Take back one’s own request while it is pending')
    .input(v.object({ id: Id }))
    .output(Outcome),
  cancel: route('POST', '/leave/{id}/cancellation', 'Cancel approved leave; with `from`, only from that date on')
    .input(v.object({ id: Id, from: v.optional(LocalDate) }))
    .output(Outcome),
  waiting: route('GET', `${OF_COMPANY}/waiting`, `The ${LEAVE_PAGE_SIZE} soonest requests that await the caller`)
    .input(v.object(InCompany))
    .output(v.object({ requests: v.array(WaitingLeave) })),
  balances: route('GET', `${OF_COMPANY}/balances`, 'The balance of each active member in scope')
    .input(v.object({ ...InCompany, year: Year }))
    .output(
      v.object({ members: v.array(v.object({ membershipId: v.string(), name: v.string(), ...Balance.entries })) }),
    ),

  setup: route('GET', OF_COMPANY, 'The company’s allowance and types of leave')
    .input(v.object(InCompany))
    .output(
      v.object({ ...LeaveSettings.entries, types: v.array(v.object({ id: v.string(), ...LeaveTypeFields.entries })) }),
    ),
  configure: route('PUT', OF_COMPANY, 'Set the yearly allowance and the standard day')
    .input(v.object({ ...InCompany, ...LeaveSettings.entries }))
    .output(Done),
  addType: route('POST', `${OF_COMPANY}/types`, 'Add a type of leave')
    .input(v.object({ ...InCompany, ...LeaveTypeFields.entries }))
    .output(Created),
  updateType: route('PUT', `${OF_COMPANY}/types/{id}`, 'Change a type of leave; whether it is paid stays')
    .input(v.object({ ...InCompany, id: Id, ...v.omit(LeaveTypeFields, ['paid']).entries }))
    .output(Done),
  setAllowance: route('PUT', `${OF_MEMBER}/allowance`, 'Give a person their own yearly allowance')
    .input(v.object({ ...OfMembership, ...OwnAllowance.entries }))
    .output(Done),
};
