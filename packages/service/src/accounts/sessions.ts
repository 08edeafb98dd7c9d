import { problem } from '@timekeeping/contract';
import { DAY } from '@timekeeping/rules';
import type { ExpressionBuilder } from 'kysely';
import type { Database, Db } from '../db/database.ts';
import { unlessStorageFull } from '../db/outages.ts';
import type { RequestContext } from '../ports.ts';
import { DONE, open } from '../procedure.ts';
import { type Tx, write } from '../write.ts';

/** Long enough for a season's absence not to sign a worker out. */
export const SESSION_IDLE_LIFETIME = 90 * DAY;
/** For one account. One more ends the session that has been idle longest. */
const MAX_SESSIONS = 100;

interface Session {
  sessionId: string;
  userId: string;
  refreshToken: string;
}

export async function userOf(db: Db, id: string) {
  const user = await db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'isOperator'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...user, isOperator: user.isOperator === 1 };
}

/** The most recently seen first. */
export const sessionsOf = (db: Db, userId: string) =>
  db.selectFrom('sessions').where('userId', '=', userId).orderBy('refreshedAt', 'desc').orderBy('id', 'desc');

export const endSessions = (tx: Tx, userId: string, keptSessionId = '') =>
  tx.db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', keptSessionId).execute();

export async function startSession({ service, deviceName }: RequestContext, tx: Tx, userId: string): Promise<Session> {
  const kept = sessionsOf(tx.db, userId)
    .select('id')
    .limit(MAX_SESSIONS - 1);
  await tx.db.deleteFrom('sessions').where('userId', '=', userId).where('id', 'not in', kept).execute();

  const refreshToken = service.credentials.newSecret();
  const tokenHash = service.credentials.digest(refreshToken);
  const id = tx.newId();
  await tx.db
    .insertInto('sessions')
    .values({ id, userId, tokenHash, deviceName: deviceName?.() ?? null, createdAt: tx.now, refreshedAt: tx.now })
    .execute();
  return { sessionId: id, userId, refreshToken };
}

/** The answer to a sign-in, once its session is committed. */
export async function handOver({ service, cookie }: RequestContext, { refreshToken, ...claims }: Session) {
  cookie?.write(refreshToken);
  return {
    ...service.credentials.signAccessToken(claims),
    refreshToken: cookie ? undefined : refreshToken,
    user: await userOf(service.store.db, claims.userId),
  };
}

export const refresh = open.accounts.refresh.handler(async ({ input, context }) => {
  const { credentials } = context.service;
  const presented = input.refreshToken ?? context.cookie?.read();
  if (!presented) throw problem('NOT_SIGNED_IN');
  const refreshToken = credentials.nextSecret(presented);
  const presentedHash = credentials.digest(presented);

  // Replies get lost, so the old token works, and gives the same new one, until the new one has been used.
  const { store, now } = context.service;
  const isLive = (eb: ExpressionBuilder<Database, 'sessions'>) =>
    eb.and([
      eb('tokenHash', '=', presentedHash).or('previousTokenHash', '=', presentedHash),
      eb('refreshedAt', '>', now() - SESSION_IDLE_LIFETIME),
    ]);
  const columns = ['id as sessionId', 'userId'] as const;
  const rotated = await write(context.service, (tx) =>
    tx.db
      .updateTable('sessions')
      .set({ previousTokenHash: presentedHash, tokenHash: credentials.digest(refreshToken), refreshedAt: tx.now })
      .where(isLive)
      .returning(columns)
      .executeTakeFirst(),
  ).catch(unlessStorageFull);
  if (rotated) return handOver(context, { ...rotated, refreshToken });

  // On a full disk the device keeps the token that it has, or nobody could read anything after 15 minutes.
  const session = await store.db.selectFrom('sessions').select(columns).where(isLive).executeTakeFirst();
  if (!session) throw problem('NOT_SIGNED_IN');
  return handOver(context, { ...session, refreshToken: presented });
});

export const signOut = open.accounts.signOut.handler(async ({ input, context: { service, cookie } }) => {
  const hash = service.credentials.digest(input.refreshToken ?? cookie?.read() ?? '');
  await write(service, (tx) =>
    tx.db
      .deleteFrom('sessions')
      .where((eb) => eb('tokenHash', '=', hash).or('previousTokenHash', '=', hash))
      .execute(),
  );
  cookie?.write(null);
  return DONE;
});
