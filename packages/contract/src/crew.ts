import { WORK_STATES } from '@timekeeping/rules';
import * as v from 'valibot';
import { PunchAnswers, PunchSending } from './punches.ts';
import { route } from './route.ts';
import { Id, InCompany, InstantOut } from './values.ts';

const CrewMember = v.object({
  membershipId: v.string(),
  name: v.string(),
  state: v.picklist(WORK_STATES),
  lastPunchAt: v.nullable(InstantOut),
  /** When the running stint becomes a missing punch. */
  deadline: v.nullable(InstantOut),
});

export const crew = {
  list: route('GET', '/companies/{companyId}/crew', 'Whom the caller may punch for at a branch, and how each stands')
    .input(v.object({ ...InCompany, branchId: Id }))
    .output(v.object({ members: v.array(CrewMember) })),
  punch: route('POST', '/crew-punches', 'Store punches made for other people; each is judged alone, as one’s own are')
    .input(PunchSending)
    .output(PunchAnswers),
};
