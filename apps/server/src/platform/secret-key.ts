import { hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Store, settledValue } from '@timekeeping/service';
import type { Settings } from '../settings.ts';

export const secretKeyFileIn = (dataDir: string) => join(dataDir, 'secret.key');

const newKey = () => randomBytes(32).toString('base64url');

export function readKeyFile(dataDir: string): string | undefined {
  const file = secretKeyFileIn(dataDir);
  return existsSync(file) ? readFileSync(file, 'utf8').trim() : undefined;
}

function makeKeyFile(dataDir: string): string {
  const [file, key] = [secretKeyFileIn(dataDir), newKey()];
  writeFileSync(`${file}.new`, key, { mode: 0o600, flush: true });
  renameSync(`${file}.new`, file);
  return key;
}

export const keyInFolder = (dataDir: string) => readKeyFile(dataDir) ?? makeKeyFile(dataDir);

/** Stored with the data, to tell its key from any other. */
export const digestOfKey = (secretKey: string) => keyFor(secretKey, 'digest').toString('base64url');

/**
 * The installation's one secret, made on the first start. Servers that share a PostgreSQL database must agree on it,
 * so there it is in the database until the operator takes it out by giving it as a setting.
 */
export async function loadSecretKey(store: Store, dataDir: string, settings: Settings): Promise<string> {
  const forget = (name: 'secretKey' | 'secretKeyDigest') =>
    store.transact((db) => db.deleteFrom('server_state').where('name', '=', name).execute());
  const key =
    settings.secretKey ??
    (settings.databaseUrl ? await settledValue(store, 'secretKey', newKey()) : keyInFolder(dataDir));

  // With another key the server would seem to work, while every stored secret had become unreadable.
  const digest = digestOfKey(key);
  if (settings.acceptNewKey && (await settledValue(store, 'secretKeyDigest', digest)) !== digest) {
    await (await import('../evidence/reseal.ts')).resealTrail(store, key);
    await forget('secretKeyDigest');
  }
  if ((await settledValue(store, 'secretKeyDigest', digest)) !== digest) {
    if (!settings.secretKey) await forget('secretKey');
    throw new Error(
      'The secret key is not the one that this data was made with. Put back secret.key or TIMEKEEPING_SECRET_KEY. ' +
        'If it is lost, start once with TIMEKEEPING_ACCEPT_NEW_KEY=true: hours are unharmed, stored secrets must be set again.',
    );
  }
  if (settings.secretKey) await forget('secretKey');
  return key;
}

/** A key of its own for each use of the secret. */
export const keyFor = (secretKey: string, purpose: string) =>
  Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32));
