import { hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const secretKeyFileIn = (dataDir: string) => join(dataDir, 'secret.key');

/** The installation's one secret, made on the first start. It is kept out of the database, and so out of its dumps. */
export function loadSecretKey(dataDir: string): string {
  const file = secretKeyFileIn(dataDir);
  if (!existsSync(file)) {
    writeFileSync(`${file}.new`, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  const key = readFileSync(file, 'utf8').trim();
  if (key.length < 32) throw new Error(`${file} is damaged. Restore it from a backup.`);
  return key;
}

/** A key of its own for each use of the secret. */
export const keyFor = (secretKey: string, purpose: string) =>
  Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32));
