import { accountProblem, memberProblem } from '@timekeeping/contract';
import { DAY, type Instant } from '@timekeeping/rules';
import { standingIn } from '../access/standing.ts';
import { linkTo } from '../accounts/links.ts';
import { beginAudit, invitedAuditor } from '../auditors/invitation.ts';
import type { Db } from '../db/database.ts';
import { queueLetter } from '../notifications/letters.ts';
import type { Service } from '../ports.ts';
import { open, signedIn } from '../procedure.ts';
import { type Tx, write } from '../write.ts';
import { type Member, selectMembers } from './member.ts';
import { addPerson, setIdentity } from './people.ts';
import { refuseIfSeated, seatPerson } from './seats.ts';

export const INVITE_LIFETIME = 14 * DAY;

/** Whom a link invites: a member or an auditor. */
export async function invitedMember(db: Db, tokenHash: string, now: Instant) {
  const member = await selectMembers(db)
    .innerJoin('invites', 'invites.membershipId', 'memberships.id')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .innerJoin('branches', 'branches.id', 'memberships.branchId')
    .select(['companies.name as companyName', 'branches.name as branchName'])
    .where('invites.tokenHash', '=', tokenHash)
    .where('invites.expiresAt', '>', now)
    .executeTakeFirst();
  const invited = member ?? (await invitedAuditor(db, tokenHash, now));
  if (!invited) throw accountProblem('LINK_EXPIRED');
  return invited;
}

/** The link is the proof, whatever address the account has. It never hands over a person who has another account. */
export async function acceptInvite(tx: Tx, tokenHash: string, userId: string): Promise<string> {
  await tx.lock('company', (await invitedMember(tx.db, tokenHash, tx.now)).companyId);
  const member = await invitedMember(tx.db, tokenHash, tx.now);
  const { companyId, personId } = member;

  if (member.userId === null) {
    const user = await tx.db
      .selectFrom('users')
      .leftJoin('people', (join) => join.onRef('people.userId', '=', 'users.id').on('people.companyId', '=', companyId))
      .select(['users.displayName', 'people.id as personId'])
      .where('users.id', '=', userId)
      .executeTakeFirstOrThrow();
    if (user.personId) throw memberProblem('ALREADY_IN_COMPANY');
    await tx.db.updateTable('people').set({ userId }).where('id', '=', personId).execute();
    if (member.name === member.email) await setIdentity(tx, personId, { name: user.displayName, email: member.email });
  } else if (member.userId !== userId) {
    throw memberProblem('INVITE_FOR_SOMEONE_ELSE');
  }

  if (member.role === 'auditor') return beginAudit(tx, member);
  await tx.db.deleteFrom('invites').where('tokenHash', '=', tokenHash).execute();
  return seatPerson(tx, member, { ...member, status: 'active' });
}

/** Replaces the member's earlier link, and mails the new one where it can. */
export async function storeInvite(
  service: Service,
  tx: Tx,
  { companyId, membershipId, email }: Pick<Member, 'companyId' | 'membershipId' | 'email'>,
  { inviteToken, inviterId }: { inviteToken: string; inviterId: string },
) {
  const link = { tokenHash: service.credentials.digest(inviteToken), expiresAt: tx.now + INVITE_LIFETIME };
  await tx.db
    .insertInto('invites')
    .values({ membershipId, companyId, ...link })
    .onConflict((conflict) => conflict.column('membershipId').doUpdateSet(link))
    .execute();
  const mailed =
    email !== null && (await queueLetter(service, tx, { kind: 'invitation', email, inviteToken, inviterId }));
  return { membershipId, inviteToken, url: linkTo(service, 'invite', inviteToken), expiresAt: link.expiresAt, mailed };
}

/** The person whom the company knows by an address, or else a new one. */
export async function personInvitedAs(tx: Tx, companyId: string, { email, name }: { email: string; name?: string }) {
  const known = await tx.db
    .selectFrom('people')
    .select(['id', 'userId'])
    .where('companyId', '=', companyId)
    .where('email', '=', email)
    .executeTakeFirst();
  // The address stands in for the name until the account that accepts gives one.
  const identity = { name: name ?? email, email };
  if (known && !known.userId && name) await setIdentity(tx, known.id, identity);
  return known?.id ?? addPerson(tx, companyId, { ...identity, userId: null });
}

export const invites = {
  create: signedIn.invites.create.handler(({ input, context: { service, viewer } }) => {
    const { companyId, email, branchId, role, teamId = null } = input;
    const standing = standingIn(viewer, companyId, 'admin');
    const inviteToken = service.credentials.newSecret();

    return write(service, async (tx) => {
      await tx.lock('company', companyId);
      const personId = await personInvitedAs(tx, companyId, input);
      await refuseIfSeated(tx, personId, branchId);

      const membershipId = await seatPerson(tx, standing, { personId, branchId, teamId, role, status: 'invited' });
      return storeInvite(service, tx, { companyId, membershipId, email }, { inviteToken, inviterId: viewer.userId });
    });
  }),

  preview: open.invites.preview.handler(async ({ input, context: { service } }) => {
    const member = await invitedMember(service.store.db, service.credentials.digest(input.inviteToken), service.now());
    return { ...member, hasAccount: member.userId !== null };
  }),

  accept: signedIn.invites.accept.handler(async ({ input, context: { service, viewer } }) => {
    const tokenHash = service.credentials.digest(input.inviteToken);
    return { membershipId: await write(service, (tx) => acceptInvite(tx, tokenHash, viewer.userId)) };
  }),
};
