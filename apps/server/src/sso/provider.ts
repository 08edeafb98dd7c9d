import { Email, Name } from '@timekeeping/contract';
import type { IdentityProvider } from '@timekeeping/service';
import * as oidc from 'openid-client';
import * as v from 'valibot';
import type { SsoSettings } from './settings.ts';

const TIMEOUT_SEC = 8;

const Profile = v.object({ email: v.fallback(v.nullable(Email), null), name: v.fallback(v.nullable(Name), null) });

/** The library's errors carry the provider's whole answer, tokens included, which must not reach the log. */
function inBrief({ message, error, cause }: Error & { error?: string }): never {
  throw new Error([message, error, cause instanceof Error && cause.message].filter(Boolean).join(': '));
}

export function createIdentityProvider({ issuer, clientId, clientSecret, name }: SsoSettings): IdentityProvider {
  let discovery: Promise<oidc.Configuration> | undefined;

  /** Asked at the first sign-in and not at the start, which a provider that is down must not hold up. */
  function configuration() {
    const execute = issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [];
    discovery ??= oidc
      .discovery(issuer, clientId, clientSecret, undefined, { execute, timeout: TIMEOUT_SEC })
      .catch((error) => {
        discovery = undefined;
        return inBrief(error);
      });
    return discovery;
  }

  return {
    name,

    authorizationUrl: async ({ redirectUri, state, nonce, codeVerifier }) =>
      oidc.buildAuthorizationUrl(await configuration(), {
        redirect_uri: redirectUri,
        scope: 'openid email profile',
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      }).href,

    async identify(answer, { redirectUri, state, nonce, codeVerifier }) {
      const config = await configuration();
      const checks = { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: codeVerifier };
      const tokens = await oidc
        .authorizationCodeGrant(config, new URL(`${redirectUri}?${answer}`), checks)
        .catch(inBrief);
      // With a nonce expected, the library has already refused an answer that has no ID token.
      const claims = tokens.claims() as oidc.IDToken;
      // Some providers keep the profile out of the token. It is only for show, so sign-in does not depend on it.
      const profile = claims.email
        ? claims
        : await oidc.fetchUserInfo(config, tokens.access_token, claims.sub).catch(() => claims);
      return { issuer: claims.iss, subject: claims.sub, ...v.parse(Profile, profile) };
    },
  };
}
