import { ANYONE, type Expectation, SIGNED_IN } from '../world.ts';

/** The world's server has no channels, and so no job that would send. Some operations only need one to be there. */
const withChannel =
  (channel: string, input: () => unknown) =>
  ({ server }) => {
    server.service.couriers[channel] = {};
    return input();
  };

export const expectations: Record<string, Expectation> = {
  'notifications.offer': { allowed: ANYONE },
  'notifications.choices': { allowed: SIGNED_IN },
  'notifications.choose': { allowed: SIGNED_IN, input: () => ({ kind: 'late', channels: [] }) },
  'notifications.reportLanguage': { allowed: SIGNED_IN, input: () => ({ language: 'en' }) },
  'notifications.addDevice': {
    allowed: SIGNED_IN,
    input: withChannel('phone', () => ({ channel: 'phone', address: 'ExponentPushToken[x]' })),
  },
  'notifications.removeDevice': { allowed: SIGNED_IN },
  'notifications.mailReset': {
    allowed: ANYONE,
    input: withChannel('email', () => ({ email: `${crypto.randomUUID()}@example.test` })),
  },
};
