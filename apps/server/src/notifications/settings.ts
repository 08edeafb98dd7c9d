import * as v from 'valibot';
import { parseEnvironment, Switch } from '../environment.ts';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

const isSmtpUrl = (text: string) => /^smtps?:\/\/[^/?#]+\/?(\?.*)?$/.test(text) && URL.canParse(text);

/** Mail holds links that open accounts, so it leaves the machine encrypted unless the address says otherwise. */
function requiringTls(text: string): string {
  const url = new URL(text);
  if (!LOOPBACK.includes(url.hostname) && !url.searchParams.has('requireTLS'))
    url.searchParams.set('requireTLS', 'true');
  return url.href;
}

const Environment = v.object({
  TIMEKEEPING_SMTP_URL: v.optional(
    v.pipe(v.string(), v.check(isSmtpUrl, 'Use an address like smtps://USER:PASSWORD@mail.example.com')),
  ),
  TIMEKEEPING_MAIL_FROM: v.optional(
    v.pipe(v.string(), v.regex(/^(.*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/, 'Use an e-mail address')),
  ),
  TIMEKEEPING_WEB_PUSH: Switch,
  TIMEKEEPING_EXPO_PUSH: Switch,
  TIMEKEEPING_EXPO_ACCESS_TOKEN: v.optional(v.string()),
});

export function readNotificationSettings(given: Record<string, string | undefined>) {
  const { TIMEKEEPING_SMTP_URL: url, TIMEKEEPING_MAIL_FROM: from, ...env } = parseEnvironment(Environment, given);
  if (url && !from) throw new Error('TIMEKEEPING_MAIL_FROM: Required with an SMTP address.');
  return {
    smtp: url && from ? { url: requiringTls(url), from } : undefined,
    webPush: env.TIMEKEEPING_WEB_PUSH,
    expo: env.TIMEKEEPING_EXPO_PUSH ? { accessToken: env.TIMEKEEPING_EXPO_ACCESS_TOKEN } : undefined,
  };
}
