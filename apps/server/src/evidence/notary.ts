import { createHmac, createSecretKey, randomUUID } from 'node:crypto';
import { STATEMENTS, type StatementType } from '@timekeeping/contract';
import type { Db, Notary } from '@timekeeping/service';
import { createSigner } from 'fast-jwt';
import { keyFor } from '../platform/secret-key.ts';
import { createVault } from '../platform/vault.ts';
import { digest } from './digest.ts';
import { currentKey, publicKeys } from './signing-keys.ts';

/** 132 bits. */
const SEAL_LENGTH = 22;

export function sealerFor(secretKey: string): Notary['seal'] {
  const key = createSecretKey(keyFor(secretKey, 'audit seals'));
  return (hash) => createHmac('sha256', key).update(hash).digest('base64url').slice(0, SEAL_LENGTH);
}

export async function openNotary(db: Db, secretKey: string): Promise<Notary> {
  const vault = createVault(secretKey);
  const current = await currentKey(db, vault);
  if (!current) throw new Error('The signing key is missing. Start the server again to make one.');
  const key = current.key.export({ format: 'pem', type: 'pkcs8' });
  const signerOf = (typ: StatementType) =>
    createSigner({ key, kid: current.kid, header: { alg: 'EdDSA', typ }, noTimestamp: true });
  const signers = Object.fromEntries(Object.values(STATEMENTS).map((type) => [type, signerOf(type)]));
  return {
    digest,
    newSalt: randomUUID,
    seal: sealerFor(secretKey),
    sign: (type, payload) => (signers[type] as ReturnType<typeof signerOf>)(payload),
    publicKeys: (db) => publicKeys(db, vault),
  };
}
