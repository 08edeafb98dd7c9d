import { accountProblem } from '@timekeeping/contract';
import { bit } from '../db/columns.ts';
import { acceptInvite, invitedMember } from '../members/invites.ts';
import { open } from '../procedure.ts';
import { afterSecondStep } from '../two-step/codes.ts';
import { type Tx, write } from '../write.ts';
import { limitedAttempt, passwordLimits } from './attempts.ts';
import { isFirstRun, liveLink, useUpLink } from './links.ts';
import { handOver, startSession } from './sessions.ts';
import type { AccountTables } from './tables.ts';

export const server = open.accounts.server.handler(async ({ context: { service } }) => ({
  firstRun: await isFirstRun(service.store.db),
  signUpOpen: service.settings.signUpOpen,
  ssoName: service.sso?.name ?? null,
}));

export async function addUser(tx: Tx, fields: Omit<AccountTables['users'], 'id' | 'createdAt'>): Promise<string> {
  const user = await tx.db
    .insertInto('users')
    .values({ id: tx.newId(), ...fields, createdAt: tx.now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user) throw accountProblem('EMAIL_TAKEN');
  return user.id;
}

export const signUp = open.accounts.signUp.handler(async ({ input, context }) => {
  const { service } = context;
  const { credentials, store } = service;
  const { email, displayName, inviteToken, setupToken } = input;

  // The links are checked before the costly hash, and again as they are used up.
  const setup = setupToken && (await liveLink(store.db, 'setup', credentials.digest(setupToken), service.now()));
  const inviteHash = inviteToken && credentials.digest(inviteToken);
  if (inviteHash) await invitedMember(store.db, inviteHash, service.now());
  if (!setup && !inviteHash && !service.settings.signUpOpen) throw accountProblem('SIGN_UP_CLOSED');
  const passwordHash = await credentials.hashPassword(input.password);

  const session = await write(service, async (tx) => {
    if (setup) await useUpLink(tx, setup);
    const userId = await addUser(tx, { email, displayName, passwordHash, isOperator: bit(Boolean(setup)) });
    if (inviteHash) await acceptInvite(tx, inviteHash, userId);
    return startSession(context, tx, userId);
  });
  return handOver(context, session);
});

export const signIn = open.accounts.signIn.handler(async ({ input: { email, password, code }, context }) => {
  const { service } = context;
  const user = await service.store.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const passed = await limitedAttempt(service, passwordLimits(context, email), () =>
    service.credentials.verifyPassword(user?.passwordHash ?? null, password),
  );
  if (!passed || !user) throw accountProblem('SIGN_IN_FAILED');
  const session = await afterSecondStep(service, { userId: user.id, code }, (tx) => startSession(context, tx, user.id));
  return handOver(context, session);
});
