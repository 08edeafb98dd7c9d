import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';
import type { Credentials } from '@timekeeping/service';
import { createSigner, createVerifier } from 'fast-jwt';
import { keyFor } from './secret-key.ts';

const ACCESS_TOKEN_SEC = 15 * 60;

export interface ServerCredentials extends Credentials {
  /** Null for a token that is forged or has expired. */
  sessionIdOf(accessToken: string): string | null;
}

export function createCredentials(secretKey: string): ServerCredentials {
  const key = keyFor(secretKey, 'access tokens');
  const refreshKey = keyFor(secretKey, 'refresh tokens');
  const sign = createSigner({ key, algorithm: 'HS256', expiresIn: ACCESS_TOKEN_SEC * 1000 });
  const verify = createVerifier({ key, algorithms: ['HS256'], requiredClaims: ['sid', 'exp'] });

  // Keyboards differ in how they spell "é". The library's defaults are argon2id at OWASP's costs.
  const hashPassword = (password: string) => argon2.hash(password.normalize('NFKC'));

  return {
    hashPassword,
    verifyPassword: (stored, password) =>
      stored ? argon2.verify(stored, password.normalize('NFKC')) : hashPassword(password).then(() => false),
    newSecret: () => randomBytes(24).toString('base64url'),
    randomBelow: (limit) => randomInt(limit),
    nextSecret: (secret) => createHmac('sha256', refreshKey).update(secret).digest('base64url'),
    digest: (secret) => hash('sha256', secret, 'base64url'),
    signAccessToken: ({ userId, sessionId }) => ({
      token: sign({ sub: userId, sid: sessionId }),
      expiresInSec: ACCESS_TOKEN_SEC,
    }),
    sessionIdOf(accessToken) {
      try {
        return verify(accessToken).sid;
      } catch {
        return null;
      }
    },
  };
}
