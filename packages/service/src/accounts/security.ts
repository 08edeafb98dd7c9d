import { problem } from '@timekeeping/contract';
import { fromJson } from '../db/columns.ts';
import { DONE, signedIn } from '../procedure.ts';
import { confirmedAuthenticator } from '../two-step/codes.ts';
import { write } from '../write.ts';
import { endSessions, sessionsOf } from './sessions.ts';

export const security = {
  overview: signedIn.security.overview.handler(async ({ context: { service, db, viewer } }) => {
    const user = await db
      .selectFrom('users')
      .leftJoin('sso_identities as identity', 'identity.userId', 'users.id')
      .select(['users.passwordHash', 'identity.subject', 'identity.email'])
      .where('users.id', '=', viewer.userId)
      .executeTakeFirstOrThrow();
    const authenticator = await confirmedAuthenticator(db, viewer.userId);
    const devices = await sessionsOf(db, viewer.userId)
      .select(['id', 'deviceName as name', 'createdAt as signedInAt', 'refreshedAt as lastSeenAt'])
      .execute();
    return {
      hasPassword: user.passwordHash !== null,
      twoStep: authenticator?.confirmedAt
        ? { since: authenticator.confirmedAt, recoveryCodesLeft: fromJson(authenticator.recoveryHashes).length }
        : null,
      sso: service.sso ? { name: service.sso.name, linked: user.subject !== null, email: user.email } : null,
      devices: devices.map((device) => ({ ...device, current: device.id === viewer.sessionId })),
    };
  }),

  signOutDevice: signedIn.security.signOutDevice.handler(async ({ input, context: { service, viewer } }) => {
    const ended = await write(service, (tx) =>
      tx.db
        .deleteFrom('sessions')
        .where('id', '=', input.id)
        .where('userId', '=', viewer.userId)
        .returning('id')
        .executeTakeFirst(),
    );
    if (!ended) throw problem('NOT_FOUND');
    return DONE;
  }),

  signOutOthers: signedIn.security.signOutOthers.handler(async ({ context: { service, viewer } }) => {
    await write(service, (tx) => endSessions(tx, viewer.userId, viewer.sessionId));
    return DONE;
  }),
};
