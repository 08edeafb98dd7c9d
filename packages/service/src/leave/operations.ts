import { reachMember } from '../access/reach.ts';
import { signedIn } from '../procedure.ts';
import { write } from '../write.ts';
import { leaveSetup } from './configure.ts';
import { costOf, overlapsOtherLeave } from './cost.ts';
import { decisions } from './decide.ts';
import { lists } from './lists.ts';
import { checkAsked, requestLeave } from './request.ts';

export const leave = {
  create: signedIn.leave.create.handler(({ input, context: { service, viewer } }) =>
    write(service, (tx) => requestLeave(tx, viewer, input)),
  ),

  preview: signedIn.leave.preview.handler(async ({ input, context: { db, viewer } }) => {
    const { member } = await reachMember(db, viewer, input.membershipId);
    const { usesAllowance } = await checkAsked(db, member.companyId, input);
    const overlaps = await overlapsOtherLeave(db, member.personId, input);
    return { ...(await costOf(db, member, input, usesAllowance)), overlaps };
  }),

  ...decisions,
  ...lists,
  ...leaveSetup,
};
