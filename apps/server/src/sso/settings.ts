import { Name } from '@timekeeping/contract';
import * as v from 'valibot';
import { parseEnvironment } from '../environment.ts';

const isSafeIssuer = (text: string) =>
  URL.canParse(text) && /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/.test(text);

const Environment = v.object({
  TIMEKEEPING_OIDC_ISSUER: v.pipe(v.string(), v.check(isSafeIssuer, 'Use an https:// address')),
  TIMEKEEPING_OIDC_CLIENT_ID: v.string(),
  TIMEKEEPING_OIDC_CLIENT_SECRET: v.optional(v.string()),
  TIMEKEEPING_OIDC_NAME: v.optional(Name, 'single sign-on'),
});

export type SsoSettings = NonNullable<ReturnType<typeof readSsoSettings>>;

export function readSsoSettings(given: Record<string, string | undefined>) {
  if (!Object.keys(Environment.entries).some((name) => name in given)) return undefined;
  const env = parseEnvironment(Environment, given);
  return {
    issuer: new URL(env.TIMEKEEPING_OIDC_ISSUER),
    clientId: env.TIMEKEEPING_OIDC_CLIENT_ID,
    clientSecret: env.TIMEKEEPING_OIDC_CLIENT_SECRET,
    name: env.TIMEKEEPING_OIDC_NAME,
  };
}
