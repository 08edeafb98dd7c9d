import * as v from 'valibot';
import { ALERT_KINDS } from './alerts.ts';
import { problems } from './problem.ts';
import { openRoute, route } from './route.ts';
import { Done, Email } from './values.ts';

export const notificationProblem = problems({
  PUSH_ADDRESS_REFUSED: [400, 'This browser’s push service is not at a public https address.'],
});

/** Expo's push service, Web Push and SMTP. */
export const CHANNELS = ['phone', 'browser', 'email'] as const;
export type Channel = (typeof CHANNELS)[number];

const Kind = v.picklist(ALERT_KINDS);
const Channels = v.pipe(v.array(v.picklist(CHANNELS)), v.maxLength(CHANNELS.length));
const matching = (pattern: RegExp, message: string) => v.pipe(v.string(), v.regex(pattern, message));

const PushDevice = v.variant('channel', [
  v.object({
    channel: v.literal('phone'),
    address: matching(/^Expo(nent)?PushToken\[[\w-]{1,200}]$/, 'Use an Expo push token'),
  }),
  v.object({
    channel: v.literal('browser'),
    address: v.pipe(v.string(), v.maxLength(2000), v.url('Use the subscription’s endpoint')),
    keys: v.object({
      p256dh: matching(/^B[\w-]{86}=?$/, 'Use a P-256 key in base64url'),
      auth: matching(/^[\w-]{22}(==)?$/, 'Use 16 bytes in base64url'),
    }),
  }),
]);
export type PushDevice = v.InferOutput<typeof PushDevice>;

export const ForgotPassword = v.object({ email: Email });

export const notifications = {
  offer: openRoute('GET', '/notifications/channels', 'The channels that this server sends by').output(
    v.object({ channels: Channels, webPushKey: v.nullable(v.string()) }),
  ),

  choices: route('GET', '/notifications/choices', 'The channels by which the caller gets each kind of alert').output(
    v.object({ choices: v.array(v.object({ kind: Kind, channels: Channels })) }),
  ),
  choose: route('PUT', '/notifications/choices/{kind}', 'Choose the channels for one kind of alert')
    .input(v.object({ kind: Kind, channels: Channels }))
    .output(Done),
  reportLanguage: route('PUT', '/notifications/language', 'Set the language of the caller’s messages')
    .input(v.object({ language: matching(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$/, 'Use a language tag, like en') }))
    .output(Done),

  addDevice: route('PUT', '/notifications/device', 'Push to this device for as long as its session lasts')
    .input(PushDevice)
    .output(Done),
  removeDevice: route('DELETE', '/notifications/device', 'Stop pushing to this device').output(Done),

  mailReset: openRoute('POST', '/auth/forgot-password', 'Mail a reset link; the answer is the same for any address')
    .input(ForgotPassword)
    .output(Done),
};
