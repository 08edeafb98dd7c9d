import { existsSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { resetAfterRestore, settledValue } from '@timekeeping/service';
import { type DataLocation, openStore, sqliteFileIn } from '../database/open.ts';
import { readKeyFile, secretKeyFileIn } from '../platform/secret-key.ts';
import type { Settings } from '../settings.ts';
import { readArchive, readLarge, sha256Of, writePrivate } from './archive.ts';
import { renameDurably, withScratch } from './disk.ts';
import { kindOfFile } from './file-kind.ts';
import { BadBackup, checkNotNewer, damaged, foreign, type Manifest } from './manifest.ts';
import { hasTables, loadPostgres } from './postgres.ts';

type Reset = Parameters<typeof resetAfterRestore>[1];
type RestoreOptions = Omit<Reset, 'backupMadeAt'>;

/** A backup to restore. `fetch` gives the path of its file, which it may first put in `scratch`. */
export interface Origin {
  name: string;
  fetch(scratch: string): Promise<string>;
}

export function fileOrigin(file: string): Origin {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Error(`There is no file named ${file}.`);
  return { name: file, fetch: async () => file };
}

const occupied = (file: string) =>
  new Error(`${file} exists, and a restore overwrites nothing. Move the folder away, or use another.`);

async function checkVacant({ dataDir, databaseUrl }: DataLocation): Promise<void> {
  // A write-ahead log that was left behind would be replayed into the restored database.
  const taken = ['', '-wal'].map((suffix) => sqliteFileIn(dataDir) + suffix).find((file) => existsSync(file));
  if (taken) throw occupied(taken);
  if (databaseUrl && (await hasTables(databaseUrl))) {
    throw new Error('The database of DATABASE_URL has tables, and a restore overwrites nothing. Use an empty one.');
  }
}

function checkFits(manifest: Manifest, { databaseUrl }: Settings): void {
  checkNotNewer(manifest);
  if (manifest.database === 'sqlite' && databaseUrl) throw new BadBackup('is of SQLite. Unset DATABASE_URL.');
  if (manifest.database === 'postgres' && !databaseUrl) {
    throw new BadBackup('is of PostgreSQL. Set DATABASE_URL to an empty database.');
  }
}

async function plainBytesOf(file: string, passphrase: string | undefined) {
  const kind = await kindOfFile(file);
  if (kind === 'gzip') return readLarge(file);
  if (kind === 'age') return (await import('./encryption.ts')).decrypted(file, passphrase);
  throw kind === 'empty' ? damaged() : foreign();
}

/** Also brings an older backup's schema up to date. */
async function prepareForUse(location: DataLocation, reset: Reset, keyToStore?: string): Promise<void> {
  const store = await openStore(location);
  try {
    await resetAfterRestore(store, reset);
    if (keyToStore) await settledValue(store, 'secretKey', keyToStore);
  } finally {
    await store.close();
  }
}

async function intoFolder(scratch: string, dataDir: string, keyToStore: string | undefined): Promise<void> {
  // A service manager may have started a server here in the meantime.
  await checkVacant({ dataDir, databaseUrl: undefined });
  if (keyToStore) {
    if ((readKeyFile(dataDir) ?? keyToStore) !== keyToStore) throw occupied(secretKeyFileIn(dataDir));
    await writeFile(secretKeyFileIn(scratch), keyToStore, { mode: 0o600, flush: true });
    await renameDurably(secretKeyFileIn(scratch), secretKeyFileIn(dataDir));
  }
  await renameDurably(sqliteFileIn(scratch), sqliteFileIn(dataDir));
}

async function restoreThrough(
  scratch: string,
  origin: Origin,
  dataDir: string,
  settings: Settings,
  options: RestoreOptions,
) {
  const { databaseUrl } = settings;
  const unpacked = databaseUrl ? join(scratch, 'dump') : sqliteFileIn(scratch);
  const source = await plainBytesOf(await origin.fetch(scratch), settings.backup.passphrase);
  const { manifest, secretKey } = await readArchive(source, async (bytes, manifest) => {
    checkFits(manifest, settings);
    await writePrivate(unpacked, bytes);
    return sha256Of(readLarge(unpacked));
  });
  if (settings.secretKey && settings.secretKey !== secretKey) {
    throw new BadBackup('has another key than TIMEKEEPING_SECRET_KEY. Unset that, and the backup’s own key is used.');
  }
  // A key that the operator keeps in the settings stays there alone.
  const keyToStore = settings.secretKey ? undefined : secretKey;
  const reset = { ...options, backupMadeAt: manifest.createdAt };

  if (databaseUrl) {
    await loadPostgres(databaseUrl, unpacked, manifest.postgresVersion);
    await prepareForUse({ dataDir, databaseUrl }, reset, keyToStore).catch((error: Error) => {
      throw new Error(`The restore did not finish. Empty the database and try again. ${error.message}`);
    });
  } else {
    await prepareForUse({ dataDir: scratch, databaseUrl: undefined }, reset);
    await intoFolder(scratch, dataDir, keyToStore);
  }
  return manifest;
}

/** Nothing takes its place in `dataDir` or in the database before the whole backup has been read and checked. */
export async function restore(
  origin: Origin,
  dataDir: string,
  settings: Settings,
  options: RestoreOptions = {},
): Promise<Manifest> {
  await checkVacant({ dataDir, databaseUrl: settings.databaseUrl });
  return withScratch(dataDir, (scratch) => restoreThrough(scratch, origin, dataDir, settings, options)).catch(
    (error) => {
      throw error instanceof BadBackup ? new Error(`${origin.name} ${error.message}`, { cause: error }) : error;
    },
  );
}
