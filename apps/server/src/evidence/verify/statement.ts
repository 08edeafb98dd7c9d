import { createPublicKey } from 'node:crypto';
import type { StatementType } from '@timekeeping/contract';
import { createDecoder, createVerifier } from 'fast-jwt';
import { jwkOf } from '../signing-keys.ts';

const decode = createDecoder({ complete: true });
const verifiers = new Map<string, (jws: string) => unknown>();

function verifierFor(kid: string) {
  const key = createPublicKey({ format: 'jwk', key: jwkOf(kid) }).export({ format: 'pem', type: 'spki' });
  return createVerifier({ key, algorithms: ['EdDSA'] });
}

/** What a JWS says and which key signed it, or undefined where it is damaged. Whose key that is, the caller must judge. */
export function openStatement(type: StatementType, jws: string): { kid: string; payload: unknown } | undefined {
  try {
    const { kid, typ } = decode(jws).header;
    const verify = verifiers.get(kid) ?? verifierFor(kid);
    verifiers.set(kid, verify);
    return typ === type ? { kid, payload: verify(jws) } : undefined;
  } catch {
    return undefined;
  }
}
