import { ALERT_KINDS, CHANNELS, notificationProblem } from '@timekeeping/contract';
import { needed } from '../ports.ts';
import { DONE, open, signedIn } from '../procedure.ts';
import { write } from '../write.ts';
import { choicesOf } from './choices.ts';
import { mailReset } from './letters.ts';
import { sealValue } from './sealed.ts';

export const notifications = {
  offer: open.notifications.offer.handler(async ({ context: { service } }) => ({
    channels: CHANNELS.filter((channel) => service.couriers?.[channel]),
    webPushKey: (await service.couriers?.browser?.publicKey()) ?? null,
  })),

  choices: signedIn.notifications.choices.handler(async ({ context: { db, viewer } }) => {
    const channelsFor = await choicesOf(db, [viewer.userId]);
    return { choices: ALERT_KINDS.map((kind) => ({ kind, channels: channelsFor(viewer.userId, kind) })) };
  }),

  choose: signedIn.notifications.choose.handler(async ({ input, context: { service, viewer } }) => {
    const channels = JSON.stringify(CHANNELS.filter((channel) => input.channels.includes(channel)));
    await write(service, ({ db }) =>
      db
        .insertInto('notification_choices')
        .values({ userId: viewer.userId, kind: input.kind, channels })
        .onConflict((conflict) => conflict.columns(['userId', 'kind']).doUpdateSet({ channels }))
        .execute(),
    );
    return DONE;
  }),

  reportLanguage: signedIn.notifications.reportLanguage.handler(async ({ input, context: { service, viewer } }) => {
    await write(service, ({ db }) =>
      db
        .insertInto('user_languages')
        .values({ userId: viewer.userId, ...input })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(input))
        .execute(),
    );
    return DONE;
  }),

  addDevice: signedIn.notifications.addDevice.handler(async ({ input, context: { service, viewer } }) => {
    const { channel, ...to } = input;
    needed(service.couriers?.[channel]);
    if (channel === 'browser' && !(await service.couriers?.browser?.accepts(to.address))) {
      throw notificationProblem('PUSH_ADDRESS_REFUSED');
    }
    const { sessionId } = viewer;
    const addressDigest = service.credentials.digest(to.address);
    const sealed = sealValue(service, to, addressDigest);
    await write(service, async ({ db, newId }) => {
      // The session's earlier address goes, and so does the address's earlier session, which may have ended offline.
      await db
        .deleteFrom('push_devices')
        .where((eb) => eb.or({ sessionId, addressDigest }))
        .where((eb) => eb.not(eb.and({ sessionId, addressDigest })))
        .execute();
      await db
        .insertInto('push_devices')
        .values({ id: newId(), sessionId, channel, addressDigest, sealed })
        .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ addressDigest, sealed }))
        .execute();
    });
    return DONE;
  }),

  removeDevice: signedIn.notifications.removeDevice.handler(async ({ context: { service, viewer } }) => {
    await write(service, ({ db }) => db.deleteFrom('push_devices').where('sessionId', '=', viewer.sessionId).execute());
    return DONE;
  }),

  mailReset,
};
