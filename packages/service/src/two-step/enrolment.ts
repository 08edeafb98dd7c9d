import { securityProblem } from '@timekeeping/contract';
import { TOTP } from 'otpauth';
import { auditAccount } from '../accounts/account-audit.ts';
import { confirmPassword } from '../accounts/attempts.ts';
import { endSessions, userOf } from '../accounts/sessions.ts';
import { toJson } from '../db/columns.ts';
import { needed } from '../ports.ts';
import { DONE, signedIn } from '../procedure.ts';
import { type Tx, write } from '../write.ts';
import { newRecoveryCodes, sealedFor, withCode } from './codes.ts';

export async function removeAuthenticator(tx: Tx, userId: string, by: 'self' | 'operator') {
  const removed = await tx.db
    .deleteFrom('authenticators')
    .where('userId', '=', userId)
    .returning('confirmedAt')
    .executeTakeFirst();
  if (removed?.confirmedAt) await auditAccount(tx, userId, 'two_step.turned_off', by);
}

export const begin = signedIn.twoStep.begin.handler(async ({ input, context }) => {
  const { service, db } = context;
  const { userId } = context.viewer;
  const vault = needed(service.vault);
  await confirmPassword(context, userId, input.password);
  const totp = new TOTP({ issuer: 'Timekeeping', label: (await userOf(db, userId)).email });
  const sealedSecret = vault.seal(totp.secret.base32, sealedFor(userId));

  const begun = await write(service, (tx) =>
    tx.db
      .insertInto('authenticators')
      .values({
        userId,
        sealedSecret,
        lastCounter: 0,
        failures: 0,
        failuresEndAt: 0,
        recoveryHashes: toJson<string[]>([]),
      })
      .onConflict((conflict) =>
        conflict
          .column('userId')
          .doUpdateSet({ sealedSecret, failures: 0 })
          .where('authenticators.confirmedAt', 'is', null),
      )
      .returning('userId')
      .executeTakeFirst(),
  );
  if (!begun) throw securityProblem('TWO_STEP_IS_ON');
  return { secret: totp.secret.base32, uri: totp.toString() };
});

export const confirm = signedIn.twoStep.confirm.handler(({ input: { code }, context: { service, viewer } }) => {
  const { userId } = viewer;
  return withCode(service, { userId, code }, async (tx, { confirmedAt }) => {
    if (confirmedAt !== null) throw securityProblem('TWO_STEP_IS_ON');
    const { recoveryCodes, recoveryHashes } = newRecoveryCodes(service);
    await tx.db
      .updateTable('authenticators')
      .set({ confirmedAt: tx.now, recoveryHashes })
      .where('userId', '=', userId)
      .execute();
    // They were opened with a password alone, and would now count as having passed two steps.
    await endSessions(tx, userId, viewer.sessionId);
    await auditAccount(tx, userId, 'two_step.turned_on', 'self');
    return { recoveryCodes };
  });
});

export const renewCodes = signedIn.twoStep.renewCodes.handler(({ input: { code }, context: { service, viewer } }) =>
  withCode(service, { userId: viewer.userId, code }, async (tx, { userId, confirmedAt }) => {
    if (confirmedAt === null) throw securityProblem('TWO_STEP_IS_OFF');
    const { recoveryCodes, recoveryHashes } = newRecoveryCodes(service);
    await tx.db.updateTable('authenticators').set({ recoveryHashes }).where('userId', '=', userId).execute();
    return { recoveryCodes };
  }),
);

export const turnOff = signedIn.twoStep.turnOff.handler(async ({ input: { code }, context: { service, viewer } }) => {
  await withCode(service, { userId: viewer.userId, code }, (tx, { userId }) => removeAuthenticator(tx, userId, 'self'));
  return DONE;
});
