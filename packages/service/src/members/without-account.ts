import { memberProblem } from '@timekeeping/contract';
import { reachMember } from '../access/reach.ts';
import { standingIn } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { signedIn } from '../procedure.ts';
import { write } from '../write.ts';
import { storeInvite } from './invites.ts';
import { setNumbers } from './numbers.ts';
import { addPerson, setIdentity } from './people.ts';
import { refuseIfSeated, seatPerson } from './seats.ts';

/** The name and number of someone who has no account bring them back, or add them to another branch. */
export const create = signedIn.members.create.handler(({ input, context: { service, viewer } }) => {
  const { companyId, name, employeeNumber, branchId, teamId = null } = input;
  const standing = standingIn(viewer, companyId, 'admin');
  return write(service, async (tx) => {
    await tx.lock('company', companyId);
    const known = await tx.db
      .selectFrom('people')
      .select('id')
      .where((eb) => eb.and({ companyId, name, employeeNumber }))
      .where('userId', 'is', null)
      .executeTakeFirst();
    const personId = known?.id ?? (await addPerson(tx, companyId, { name, email: null, userId: null }));
    await setNumbers(tx, standing, personId, { employeeNumber });
    await refuseIfSeated(tx, personId, branchId);
    const place = { personId, branchId, teamId, role: 'employee', status: 'active' } as const;
    return { membershipId: await seatPerson(tx, standing, place) };
  });
});

/** Unlike an invitation to a branch, it leaves the member's place as it is while they have not accepted. */
export const invite = signedIn.members.invite.handler(async ({ input, context: { service, db, viewer } }) => {
  const { companyId } = (await reachMember(db, viewer, input.membershipId, 'admin')).member;
  const inviteToken = service.credentials.newSecret();
  return write(service, async (tx) => {
    await tx.lock('company', companyId);
    const { member, standing: by } = await reachMember(tx.db, viewer, input.membershipId, 'admin');
    if (member.status === 'removed') throw memberProblem('MEMBER_REMOVED');
    if (member.userId) throw memberProblem('HAS_ACCOUNT');
    const { personId, name } = member;
    const email = input.email ?? member.email;
    if (email && email !== member.email) {
      const holder = tx.db
        .selectFrom('people')
        .select('id')
        .where((eb) => eb.and({ companyId, email }));
      if (await holder.executeTakeFirst()) throw memberProblem('ADDRESS_IN_COMPANY');
      await setIdentity(tx, personId, { name, email });
    }
    await audit(tx, { by, action: 'member.invited', subjectId: member.membershipId, personId });
    return storeInvite(service, tx, { ...member, email }, { inviteToken, inviterId: viewer.userId });
  });
});
