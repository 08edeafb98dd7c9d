import { wholeNumber } from '@timekeeping/contract';
import ipaddr from 'ipaddr.js';
import * as v from 'valibot';
import { readBackupSettings } from './backup/settings.ts';
import { parseEnvironment, Switch } from './environment.ts';
import { readNotificationSettings } from './notifications/settings.ts';
import { readSsoSettings } from './sso/settings.ts';

const isOrigin = (text: string) => /^https?:\/\/[^/?#@]+\/?$/.test(text) && URL.canParse(text);

const isProxy = (text: string) =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(text) || ipaddr.isValid(text) || ipaddr.isValidCIDR(text);

const Environment = v.object({
  DATABASE_URL: v.optional(v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'Use a postgres:// address'))),
  TIMEKEEPING_PUBLIC_URL: v.optional(
    v.pipe(
      v.string(),
      v.check(isOrigin, 'Use an address with no path, like https://time.example.com'),
      v.transform((url) => new URL(url).origin),
    ),
  ),
  TIMEKEEPING_SIGN_UP: v.optional(v.picklist(['open', 'invite'], 'Use open or invite'), 'invite'),
  TIMEKEEPING_SECRET_KEY: v.optional(v.pipe(v.string(), v.minLength(32, 'Use at least 32 random characters'))),
  TIMEKEEPING_ACCEPT_NEW_KEY: Switch,
  TIMEKEEPING_ALLOW_PRIVATE_TARGETS: Switch,
  TIMEKEEPING_MAX_BACKLOG: v.optional(v.pipe(v.string(), v.transform(Number), wholeNumber(8, 1_000_000)), '2000'),
  TIMEKEEPING_METRICS_PORT: v.optional(v.pipe(v.string(), v.transform(Number), wholeNumber(1, 65_535))),
  TIMEKEEPING_METRICS_HOST: v.optional(v.string(), '127.0.0.1'),
  TIMEKEEPING_TRUSTED_PROXIES: v.optional(
    v.pipe(
      v.string(),
      v.check(
        (list) => list.split(',').every((text) => isProxy(text.trim())),
        'Use addresses or ranges, joined by commas',
      ),
    ),
    'loopback',
  ),
  TIMEKEEPING_LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error', 'silent']), 'info'),
});

export type Settings = ReturnType<typeof readSettings>;

/** An empty setting is an unset one. */
export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const env = parseEnvironment(Environment, given);
  return {
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.TIMEKEEPING_PUBLIC_URL,
    signUpOpen: env.TIMEKEEPING_SIGN_UP === 'open',
    secretKey: env.TIMEKEEPING_SECRET_KEY,
    acceptNewKey: env.TIMEKEEPING_ACCEPT_NEW_KEY,
    allowPrivateTargets: env.TIMEKEEPING_ALLOW_PRIVATE_TARGETS,
    metrics: env.TIMEKEEPING_METRICS_PORT && { host: env.TIMEKEEPING_METRICS_HOST, port: env.TIMEKEEPING_METRICS_PORT },
    maxBacklog: env.TIMEKEEPING_MAX_BACKLOG,
    trustedProxies: env.TIMEKEEPING_TRUSTED_PROXIES,
    logLevel: env.TIMEKEEPING_LOG_LEVEL,
    backup: readBackupSettings(given),
    sso: readSsoSettings(given),
    notifications: readNotificationSettings(given),
  };
}
