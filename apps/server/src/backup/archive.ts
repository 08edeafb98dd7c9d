import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';
import { digestOfKey } from '../platform/secret-key.ts';
import { BadBackup, damaged, foreign, type Manifest, parseManifest } from './manifest.ts';

type Bytes = AsyncIterable<Uint8Array>;

const MANIFEST = 'manifest.json';
const KEY = 'secret.key';
const DATABASES = { sqlite: 'timekeeping.db', postgres: 'timekeeping.pgdump' };
const MAX_TEXT_BYTES = 64 * 1024;
const PRIVATE = 0o600;
/** Level 6 takes over twice as long, for a file that is 15% smaller. */
const GZIP = { level: 1, chunkSize: 256 * 1024 };

export async function sha256Of(bytes: Bytes): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of bytes) hash.update(chunk);
  return hash.digest('hex');
}

export const readLarge = (file: string) => createReadStream(file, { highWaterMark: GZIP.chunkSize });
export const writePrivate = (file: string, bytes: Bytes) =>
  pipeline(bytes, createWriteStream(file, { mode: PRIVATE, flush: true }));

export async function writeArchive(file: string, manifest: Manifest, secretKey: string, databaseFile: string) {
  const tar = pack();
  const { size } = await stat(databaseFile);
  tar.entry({ name: MANIFEST, mode: PRIVATE }, `${JSON.stringify(manifest, null, 2)}\n`);
  tar.entry({ name: KEY, mode: PRIVATE }, secretKey);
  const database = tar.entry({ name: DATABASES[manifest.database], mode: PRIVATE, size });
  await Promise.all([
    pipeline(readLarge(databaseFile), database).then(() => tar.finalize()),
    pipeline(tar, createGzip(GZIP), (bytes: Bytes) => writePrivate(file, bytes)),
  ]);
}

/**
 * Reads an archive to its end, so that gzip's checksum is tested too. `takeDatabase` consumes the database and gives
 * its SHA-256. An entry's name is only ever compared, so no archive can choose where something is written.
 */
export async function readArchive(source: Bytes, takeDatabase: (bytes: Bytes, manifest: Manifest) => Promise<string>) {
  const tar = extract();
  const entries = tar[Symbol.asyncIterator]();

  async function next(name: string, maxBytes: number, otherwise: () => Error): Promise<Bytes> {
    const { value: entry } = await entries.next();
    if (entry?.header.name !== name || entry.header.type !== 'file' || entry.header.size > maxBytes) throw otherwise();
    return entry;
  }

  async function readEntries() {
    const manifest = parseManifest(await text(await next(MANIFEST, MAX_TEXT_BYTES, foreign)));
    const secretKey = await text(await next(KEY, MAX_TEXT_BYTES, damaged));
    if (digestOfKey(secretKey) !== manifest.secretKeyDigest) throw damaged();
    const sha256 = await takeDatabase(await next(DATABASES[manifest.database], Infinity, damaged), manifest);
    if (sha256 !== manifest.databaseSha256 || !(await entries.next()).done) throw damaged();
    return { manifest, secretKey };
  }

  try {
    const [contents] = await Promise.all([readEntries(), pipeline(source, createGunzip(GZIP), tar)]);
    return contents;
  } catch (error) {
    tar.destroy();
    // A full disk or a failing one is not the backup's fault.
    if (error instanceof BadBackup || 'syscall' in Object(error)) throw error;
    throw String(error).includes('Invalid tar header') ? foreign() : damaged(error);
  }
}
