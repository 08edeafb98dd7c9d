import * as v from 'valibot';
import { route } from './route.ts';
import { Id, InCompany, InstantOut, text } from './values.ts';

export const MEMBER_STATUSES = ['on_shift', 'on_break', 'absent', 'off'] as const;
const Status = v.picklist(MEMBER_STATUSES);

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
});

export const status = {
  list: route('GET', '/companies/{companyId}/status', 'Who is working now; `counts` ignores `q` and `status`')
    .input(v.object({ ...InCompany, branchId: v.optional(Id), q: v.optional(text(254)), status: v.optional(Status) }))
    .output(
      v.object({
        counts: v.object(v.entriesFromList(MEMBER_STATUSES, v.number())),
        members: v.array(MemberStatus),
      }),
    ),
};
