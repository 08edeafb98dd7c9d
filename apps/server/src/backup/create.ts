import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Instant } from '@timekeeping/rules';
import { type DataLocation, sqliteFileIn } from '../database/open.ts';
import { version } from '../paths.ts';
import { digestOfKey } from '../platform/secret-key.ts';
import { readArchive, readLarge, sha256Of, writeArchive } from './archive.ts';
import { renameDurably, withScratch } from './disk.ts';
import { kindOfFile } from './file-kind.ts';
import { FORMAT, type Manifest } from './manifest.ts';
import { describeSource, type Source } from './source.ts';
import { copySqlite } from './sqlite.ts';

async function copyDatabase({ dataDir, databaseUrl }: DataLocation, to: string) {
  if (databaseUrl) {
    const { dumpPostgres } = await import('./postgres.ts');
    return { database: 'postgres', postgresVersion: await dumpPostgres(databaseUrl, to) } as const;
  }
  copySqlite(sqliteFileIn(dataDir), to);
  return { database: 'sqlite' } as const;
}

/** Writes a backup in `scratch`, and reads it back. */
export async function draftBackup(source: Source, scratch: string, at: Instant) {
  const { migration, secretKey } = await describeSource(source);
  const [copy, draft] = [join(scratch, 'database'), join(scratch, 'backup')];
  const manifest: Manifest = {
    ...FORMAT,
    version,
    createdAt: new Date(at).toISOString(),
    migration,
    ...(await copyDatabase(source, copy)),
    databaseSha256: await sha256Of(readLarge(copy)),
    secretKeyDigest: digestOfKey(secretKey),
  };
  await writeArchive(draft, manifest, secretKey, copy);
  await readArchive(readLarge(draft), sha256Of).catch((cause) => {
    throw new Error('The backup does not read back as it was written. Check the disk.', { cause });
  });
  return { draft, secretKey };
}

/** So that a slip of the hand cannot replace the database, a key or a device. */
async function checkReplaceable(file: string): Promise<void> {
  if (!existsSync(file)) return;
  if (!(await stat(file)).isFile()) throw new Error(`${file} is not a file. Name the file to write.`);
  if (!['empty', 'gzip'].includes(await kindOfFile(file))) {
    throw new Error(`${file} exists and is not a backup. Choose another name.`);
  }
}

/** Gives the file's size. */
export async function backUpToFile(source: Source, file: string): Promise<number> {
  await checkReplaceable(file);
  await withScratch(dirname(file), async (scratch) => {
    const { draft } = await draftBackup(source, scratch, Date.now());
    await renameDurably(draft, file);
  });
  return (await stat(file)).size;
}
