import { settledValue } from '../accounts/server-state.ts';
import type { Service } from '../ports.ts';
import { write } from '../write.ts';
import { sealValue, unsealValue } from './sealed.ts';

const NAME = 'vapidKeys';

/** The installation's Web Push keys. The first server to ask, also after a new secret key, sets them to `fresh`. */
export async function settledVapidKeys<Keys>(service: Service, fresh: Keys): Promise<Keys> {
  const value = await settledValue(service.store, NAME, sealValue(service, fresh, NAME));
  const keys = unsealValue<Keys>(service, value, NAME);
  if (keys) return keys;
  await write(service, ({ db }) =>
    db
      .deleteFrom('server_state')
      .where((eb) => eb.and({ name: NAME, value }))
      .execute(),
  );
  return settledVapidKeys(service, fresh);
}
