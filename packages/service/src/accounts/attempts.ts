import { accountProblem, problem } from '@timekeeping/contract';
import { MINUTE } from '@timekeeping/rules';
import type { RequestContext, Service } from '../ports.ts';
import { type Tx, write } from '../write.ts';

const WINDOW = 15 * MINUTE;

/** How many failures each key may have in one window. */
export type Limits = Record<string, number>;

/** A whole workplace shares one address, so its limit is high, and one stranger cannot use up an account's. */
export const passwordLimits = ({ address }: RequestContext, email: string): Limits => ({
  [`account ${email} from ${address}`]: 10,
  [`account ${email}`]: 100,
  [`from ${address}`]: 1000,
});

export const tooManyAttempts = (waitMs: number, message?: string) =>
  problem('TOO_MANY_ATTEMPTS', { ...(message && { message }), data: { retryAfterSec: Math.ceil(waitMs / 1000) } });

async function refuseIfSpent(service: Service, limits: Limits) {
  const failures = await service.store.db
    .selectFrom('failed_attempts')
    .selectAll()
    .where('key', 'in', Object.keys(limits))
    .where('expiresAt', '>', service.now())
    .execute();
  const spent = failures.find(({ key, count }) => count >= (limits[key] ?? 0));
  if (spent) throw tooManyAttempts(spent.expiresAt - service.now());
}

async function countOne({ db, now }: Tx, limits: Limits) {
  const keys = Object.keys(limits);
  await db.deleteFrom('failed_attempts').where('key', 'in', keys).where('expiresAt', '<=', now).execute();
  return db
    .insertInto('failed_attempts')
    .values(keys.map((key) => ({ key, count: 1, expiresAt: now + WINDOW })))
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ count: eb('failed_attempts.count', '+', 1) })),
    )
    .returningAll()
    .execute();
}

/** For a costly request, of which each one counts. Requests that are sent together are counted one by one. */
export async function countRequest(tx: Tx, limits: Limits): Promise<void> {
  const over = (await countOne(tx, limits)).find(({ key, count }) => count > (limits[key] ?? 0));
  if (over)
    throw tooManyAttempts(over.expiresAt - tx.now, 'That has been asked for too often. Try again in 15 minutes.');
}

/** Runs a check of a guessable secret. Only failures count against the limits. */
export async function limitedAttempt(service: Service, limits: Limits, check: () => Promise<boolean>) {
  await refuseIfSpent(service, limits);
  const passed = await check();
  // Again, since guesses sent all at once pass the first look together.
  await refuseIfSpent(service, limits);
  if (!passed) await write(service, (tx) => countOne(tx, limits));
  return passed;
}

/** Asked before a change to how an account signs in, so that a device left open is not enough to take it over. */
export async function confirmPassword(context: RequestContext, userId: string, password = '') {
  const { service } = context;
  const { email, passwordHash } = await service.store.db
    .selectFrom('users')
    .select(['email', 'passwordHash'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  // An account that came by single sign-on has nothing to confirm, so any password given for it is wrong.
  if (passwordHash === null && password === '') return;
  const passed = await limitedAttempt(service, passwordLimits(context, email), () =>
    service.credentials.verifyPassword(passwordHash, password),
  );
  if (!passed) throw accountProblem('WRONG_PASSWORD');
}
