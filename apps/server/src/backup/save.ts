import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Instant } from '@timekeeping/rules';
import type { MadeBackup } from '@timekeeping/service';
import { draftBackup } from './create.ts';
import { renameDurably } from './disk.ts';
import { type Kind, nameFor, type Retention, surplus } from './names.ts';
import type { BucketSettings } from './settings.ts';
import type { Source } from './source.ts';

/** One of the server's own backups. Plain data, since it goes to another process. */
export interface Order {
  source: Source;
  at: Instant;
  kind: Kind;
  to: { folder: string } | { bucket: BucketSettings };
  retention: Retention;
}

async function putInFolder(draft: string, name: string, folder: string) {
  const { size } = await stat(draft);
  await renameDurably(draft, join(folder, name));
  const remove = (old: string) => rm(join(folder, old), { force: true });
  return { name, bytes: size, names: await readdir(folder), remove };
}

async function putInBucket(draft: string, name: string, settings: BucketSettings) {
  const [{ openBucket }, { encrypted }] = await Promise.all([import('./bucket.ts'), import('./encryption.ts')]);
  const bucket = openBucket(settings);
  const { body, sizeFor } = await encrypted(draft, settings.passphrase);
  const bytes = sizeFor((await stat(draft)).size);
  await bucket.upload(name, body);
  // A proxy or a wrong address may say yes to anything.
  const sizes = await bucket.list();
  if (sizes.get(name) !== bytes) throw new Error(`The bucket ${settings.url} took the backup, but does not list it.`);
  return { name, bytes, names: [...sizes.keys()], remove: bucket.remove };
}

/** Older backups are removed only once the new one is safe. */
export async function saveBackup({ source, at, kind, to, retention }: Order, scratch: string): Promise<MadeBackup> {
  const { draft, secretKey } = await draftBackup(source, scratch, at);
  const plainName = nameFor(kind, secretKey, at);
  const { name, bytes, names, remove } = await ('bucket' in to
    ? putInBucket(draft, `${plainName}.age`, to.bucket)
    : putInFolder(draft, plainName, to.folder));
  try {
    if (retention.days > 0) for (const old of surplus(names, name, retention)) await remove(old);
    return { name, bytes };
  } catch (error) {
    return { name, bytes, warning: `The backup is good, but older ones were not removed. ${(error as Error).message}` };
  }
}
