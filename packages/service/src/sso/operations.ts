import { securityProblem } from '@timekeeping/contract';
import { auditAccount } from '../accounts/account-audit.ts';
import { confirmPassword } from '../accounts/attempts.ts';
import { handOver, startSession } from '../accounts/sessions.ts';
import { addUser } from '../accounts/sign-in.ts';
import { acceptInvite, invitedMember } from '../members/invites.ts';
import { DONE, open, signedIn } from '../procedure.ts';
import { afterSecondStep } from '../two-step/codes.ts';
import { type Tx, write } from '../write.ts';
import type { Identity } from './provider.ts';
import { start, waitingIdentity } from './round-trip.ts';

async function linkIdentity(tx: Tx, userId: string, { issuer, subject, email }: Identity) {
  await tx.db.deleteFrom('sso_identities').where('userId', '=', userId).execute();
  const linked = await tx.db
    .insertInto('sso_identities')
    .values({ userId, issuer, subject, email })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (!linked) throw securityProblem('SSO_TAKEN');
  await auditAccount(tx, userId, 'sso.linked', 'self');
}

/** A new account with no password. It takes the invitation's address, since a provider may not have checked its own. */
async function join(tx: Tx, identity: Identity, inviteHash: string | undefined): Promise<string> {
  const email = inviteHash && ((await invitedMember(tx.db, inviteHash, tx.now)).email ?? identity.email);
  if (!inviteHash || !email) throw securityProblem('SSO_NOT_LINKED');
  const userId = await addUser(tx, { email, displayName: identity.name ?? email, passwordHash: null, isOperator: 0 });
  await acceptInvite(tx, inviteHash, userId);
  await linkIdentity(tx, userId, identity);
  return userId;
}

/** Without a password, to remove or replace the link is to lose the account. */
async function refuseIfOnlyWayIn(tx: Tx, userId: string) {
  const user = await tx.db.selectFrom('users').select('passwordHash').where('id', '=', userId).executeTakeFirst();
  if (!user?.passwordHash) throw securityProblem('ONLY_WAY_IN');
}

export const sso = {
  start,

  signIn: open.sso.signIn.handler(async ({ input, context }) => {
    const { service } = context;
    const { identity, useUp } = await waitingIdentity(service, input);
    const inviteHash = input.inviteToken && service.credentials.digest(input.inviteToken);
    const known = await service.store.db
      .selectFrom('sso_identities')
      .select('userId')
      .where('issuer', '=', identity.issuer)
      .where('subject', '=', identity.subject)
      .executeTakeFirst();

    async function enter(tx: Tx) {
      await useUp(tx);
      if (known && inviteHash) await acceptInvite(tx, inviteHash, known.userId);
      return startSession(context, tx, known?.userId ?? (await join(tx, identity, inviteHash)));
    }
    const entered = known ? afterSecondStep(service, { ...known, code: input.code }, enter) : write(service, enter);
    return handOver(context, await entered);
  }),

  link: signedIn.sso.link.handler(async ({ input, context }) => {
    const { service, viewer } = context;
    const { identity, useUp } = await waitingIdentity(service, input);
    await confirmPassword(context, viewer.userId, input.password);
    await write(service, async (tx) => {
      await refuseIfOnlyWayIn(tx, viewer.userId);
      await useUp(tx);
      await linkIdentity(tx, viewer.userId, identity);
    });
    return DONE;
  }),

  unlink: signedIn.sso.unlink.handler(({ context: { service, viewer } }) =>
    write(service, async (tx) => {
      const { userId } = viewer;
      await refuseIfOnlyWayIn(tx, userId);
      const unlinked = tx.db.deleteFrom('sso_identities').where('userId', '=', userId).returning('userId');
      if (await unlinked.executeTakeFirst()) await auditAccount(tx, userId, 'sso.unlinked', 'self');
      return DONE;
    }),
  ),
};
