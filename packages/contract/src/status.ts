import { eventIterator } from '@orpc/contract';
import * as v from 'valibot';
import { Fence, StoredPunch } from './days.ts';
import { route } from './route.ts';
import { Id, InCompany, InstantOut, OfMembership, Role, text } from './values.ts';

export const MEMBER_STATUSES = ['on_shift', 'on_break', 'absent', 'off'] as const;
const Status = v.picklist(MEMBER_STATUSES);

/** A stream with nothing to tell sends an empty change this often, so that silence means that it is broken. */
export const STATUS_HEARTBEAT_MS = 5000;

const MemberStatus = v.object({
  membershipId: v.string(),
  name: v.string(),
  email: v.nullable(v.string()),
  branchId: v.string(),
  teamId: v.nullable(v.string()),
  status: Status,
  lastPunchAt: v.nullable(InstantOut),
  /** Still clocked in past the stint's deadline. */
  forgotClockOut: v.boolean(),
  /** On approved leave right now, of whatever kind. */
  onLeave: v.boolean(),
});

/** A snapshot replaces all that came before it. A change holds only the members who changed, joined or left. */
const StatusEvent = v.object({
  type: v.picklist(['snapshot', 'change']),
  /** The server's clock. */
  at: InstantOut,
  members: v.array(MemberStatus),
  removed: v.array(v.string()),
});

export const status = {
  list: route('GET', '/companies/{companyId}/status', 'Who is working now; `counts` ignores `q` and `status`')
    .input(v.object({ ...InCompany, branchId: v.optional(Id), q: v.optional(text(254)), status: v.optional(Status) }))
    .output(
      v.object({
        at: InstantOut,
        counts: v.object(v.entriesFromList(MEMBER_STATUSES, v.number())),
        members: v.array(MemberStatus),
      }),
    ),

  stream: route('GET', '/companies/{companyId}/status/stream', 'Who is working: a snapshot, then each change')
    .input(v.object(InCompany))
    .output(eventIterator(StatusEvent)),

  member: route('GET', '/memberships/{membershipId}/status', 'One member’s status and last punch, with its fix')
    .input(v.object(OfMembership))
    .output(
      v.object({
        ...MemberStatus.entries,
        at: InstantOut,
        companyId: v.string(),
        role: Role,
        /** False for someone who is only invited, or was removed. */
        active: v.boolean(),
        branchName: v.string(),
        teamName: v.nullable(v.string()),
        timeZone: v.string(),
        fences: v.array(Fence),
        /** `date` is the day that shows it. */
        lastPunch: v.nullable(v.object({ ...StoredPunch.entries, date: v.string() })),
      }),
    ),
};
