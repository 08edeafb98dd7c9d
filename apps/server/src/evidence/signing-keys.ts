import { createPrivateKey, generateKeyPairSync, type KeyObject } from 'node:crypto';
import type { SigningKey } from '@timekeeping/contract';
import type { Db, Store, Vault } from '@timekeeping/service';

const CURVE = { kty: 'OKP', crv: 'Ed25519' } as const;

export const jwkOf = (publicKey: string): SigningKey => ({ ...CURVE, x: publicKey, kid: publicKey });

const ownerOf = (publicKey: string) => `signing key ${publicKey}`;

/** Leaves out a row that someone without the server's secret has added. */
async function ownKeys(db: Db, vault: Vault) {
  const rows = await db.selectFrom('signing_keys').selectAll().orderBy('position').execute();
  return rows.flatMap(({ publicKey, sealed }) => {
    try {
      return { publicKey, privateKey: vault.unseal(sealed, ownerOf(publicKey)) };
    } catch {
      return [];
    }
  });
}

export const publicKeys = async (db: Db, vault: Vault) =>
  (await ownKeys(db, vault)).map(({ publicKey }) => jwkOf(publicKey));

export async function currentKey(db: Db, vault: Vault): Promise<{ kid: string; key: KeyObject } | undefined> {
  const own = (await ownKeys(db, vault)).findLast(({ privateKey }) => privateKey);
  if (!own) return undefined;
  const key = createPrivateKey({ format: 'jwk', key: { ...CURVE, x: own.publicKey, d: own.privateKey } });
  return { kid: own.publicKey, key };
}

/** Forgets the private halves, and goes on vouching for the public ones. */
export async function retireKeys(db: Db, vault: Vault, keys: { publicKey: string }[]) {
  for (const { publicKey } of keys) {
    const sealed = vault.seal('', ownerOf(publicKey));
    await db.updateTable('signing_keys').set({ sealed }).where('publicKey', '=', publicKey).execute();
  }
}

/** Of servers that start together, the first one's key is kept. */
async function addKey(db: Db, vault: Vault, after: number) {
  const { x = '', d = '' } = generateKeyPairSync('ed25519').privateKey.export({ format: 'jwk' });
  await db
    .insertInto('signing_keys')
    .values({ position: after + 1, publicKey: x, sealed: vault.seal(d, ownerOf(x)) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function lastPosition(db: Db) {
  const last = db.selectFrom('signing_keys').select('position').orderBy('position', 'desc').limit(1);
  return (await last.executeTakeFirst())?.position ?? 0;
}

export const ensureSigningKey = (store: Store, vault: Vault) =>
  store.transact(async (db) => {
    const after = await lastPosition(db);
    if (!(await currentKey(db, vault))) await addKey(db, vault, after);
  });

export const rotateSigningKey = (store: Store, vault: Vault) =>
  store.transact(async (db) => {
    await retireKeys(db, vault, await ownKeys(db, vault));
    await addKey(db, vault, await lastPosition(db));
    return (await currentKey(db, vault))?.kid;
  });
