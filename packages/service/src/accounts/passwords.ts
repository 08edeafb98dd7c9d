import { accountProblem } from '@timekeeping/contract';
import { localDate } from '@timekeeping/rules';
import { reachMember } from '../access/reach.ts';
import { raiseAlert } from '../alerts/raise.ts';
import { audit } from '../audit/audit.ts';
import { branchRulesOf } from '../companies/rules.ts';
import type { Service } from '../ports.ts';
import { DONE, open, signedIn } from '../procedure.ts';
import { afterSecondStep } from '../two-step/codes.ts';
import { removeAuthenticator } from '../two-step/enrolment.ts';
import { type Tx, write } from '../write.ts';
import { auditAccount } from './account-audit.ts';
import { confirmPassword } from './attempts.ts';
import { issueLink, liveLink, useUpLink } from './links.ts';
import { endSessions, handOver, startSession } from './sessions.ts';

/** An admin who holds a reset link can sign in as the worker, so the account must open nothing but that company. */
async function refuseIfWiderThan(tx: Tx, companyId: string, userId: string) {
  const wider = await tx.db
    .selectFrom('users')
    .leftJoin('people', 'people.userId', 'users.id')
    .select('users.id')
    .where('users.id', '=', userId)
    .where((eb) => eb('users.isOperator', '=', 1).or('people.companyId', '!=', companyId))
    .executeTakeFirst();
  if (wider) throw accountProblem('RESET_NOT_ALLOWED');
}

async function setPassword(tx: Tx, userId: string, passwordHash: string, keptSessionId?: string) {
  await tx.db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await endSessions(tx, userId, keptSessionId);
  await tx.db.deleteFrom('account_links').where('userId', '=', userId).execute();
}

export const issuePasswordReset = signedIn.accounts.issuePasswordReset.handler(
  ({ input, context: { service, viewer } }) =>
    write(service, async (tx) => {
      const { standing, member } = await reachMember(tx.db, viewer, input.membershipId, 'admin');
      const { userId, companyId, personId } = member;
      if (!userId) throw accountProblem('NO_ACCOUNT_YET');
      await refuseIfWiderThan(tx, companyId, userId);
      const link = await issueLink(service, tx, { kind: 'reset', userId, issuedInCompanyId: companyId });
      await audit(tx, { by: standing, action: 'password.reset_issued', subjectId: personId, personId });
      const date = localDate(tx.now, (await branchRulesOf(tx.db, member)).timeZone);
      await raiseAlert(tx, member, { kind: 'password_reset', date, subjectId: tx.newId() }, [personId]);
      return { ...link, resetToken: link.secret };
    }),
);

export const resetPassword = open.accounts.resetPassword.handler(async ({ input, context }) => {
  const { service } = context;
  const link = await liveLink(service.store.db, 'reset', service.credentials.digest(input.resetToken), service.now());
  const userId = link.userId as string;
  const passwordHash = await service.credentials.hashPassword(input.password);
  const session = await afterSecondStep(service, { userId, code: input.code }, async (tx) => {
    await useUpLink(tx, link);
    if (link.issuedInCompanyId) await refuseIfWiderThan(tx, link.issuedInCompanyId, userId);
    await setPassword(tx, userId, passwordHash);
    // Whoever had the old password could have linked an identity of their own.
    await tx.db.deleteFrom('sso_identities').where('userId', '=', userId).execute();
    return startSession(context, tx, userId);
  });
  return handOver(context, session);
});

export const changePassword = signedIn.accounts.changePassword.handler(async ({ input, context }) => {
  const { service, viewer } = context;
  await confirmPassword(context, viewer.userId, input.currentPassword);
  const passwordHash = await service.credentials.hashPassword(input.password);
  await write(service, (tx) => setPassword(tx, viewer.userId, passwordHash, viewer.sessionId));
  return DONE;
});

/** For whoever runs the server: a reset link for any account, or null where the address has none. */
export const recoveryLink = (service: Service, email: string, { removeTwoStep = false } = {}) =>
  write(service, async (tx) => {
    const user = await tx.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
    if (!user) return null;
    await auditAccount(tx, user.id, 'password.reset_issued', 'operator');
    if (removeTwoStep) await removeAuthenticator(tx, user.id, 'operator');
    return issueLink(service, tx, { kind: 'reset', userId: user.id, issuedInCompanyId: null });
  });
