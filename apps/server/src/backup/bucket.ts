import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { DeleteObjectCommand, GetObjectCommand, paginateListObjectsV2, S3Client } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { MINUTE } from '@timekeeping/rules';
import { writePrivate } from './archive.ts';
import { seriesOf } from './names.ts';
import type { Origin } from './restore.ts';
import type { BucketSettings } from './settings.ts';

/** S3 takes 10,000 parts, so this allows 160 GB. */
const PART_BYTES = 16 * 1024 * 1024;

function explain(url: string, error: Error & { code?: string; $metadata?: { httpStatusCode?: number } }): never {
  const status = error.$metadata?.httpStatusCode;
  const [reason] = (error.message || error.code || error.name).split('\n');
  const what = status ? `answered with status ${status}` : 'could not be used';
  throw new Error(`The bucket ${url} ${what}: ${reason?.slice(0, 200)}`, { cause: error });
}

export function openBucket({ url, region, credentials }: BucketSettings) {
  const { origin, pathname } = new URL(url);
  const [Bucket, ...folders] = pathname.split('/').filter(Boolean);
  const Prefix = folders.map((folder) => `${folder}/`).join('');
  // Everything that the library would otherwise look up on this machine or ask its metadata service for is given.
  const client = new S3Client({
    endpoint: origin,
    forcePathStyle: true,
    region,
    credentials: { ...credentials },
    defaultsMode: 'standard',
    // Many stores other than Amazon's refuse the newer checksums. The signature already covers each part's SHA-256.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 10_000, socketTimeout: MINUTE },
  });
  const object = (name: string) => ({ Bucket, Key: Prefix + name });
  const explained = <Result>(work: Promise<Result>) => work.catch((error) => explain(url, error));

  async function list() {
    const sizes = new Map<string, number | undefined>();
    const pages = paginateListObjectsV2({ client, stopOnSameToken: true }, { Bucket, Prefix, Delimiter: '/' });
    for await (const { Contents = [] } of pages) {
      for (const { Key = '', Size } of Contents) sizes.set(Key.slice(Prefix.length), Size);
    }
    return sizes;
  }

  async function download(name: string, file: string) {
    const { Body } = await client.send(new GetObjectCommand(object(name)));
    await writePrivate(file, Body as Readable);
  }

  return {
    /** The size of each object, by name. */
    list: () => explained(list()),
    upload: (name: string, Body: Readable) =>
      explained(new Upload({ client, params: { ...object(name), Body }, partSize: PART_BYTES, queueSize: 2 }).done()),
    download: (name: string, file: string) => explained(download(name, file)),
    remove: (name: string) => explained(client.send(new DeleteObjectCommand(object(name)))),
  };
}

function latestOf(names: string[], url: string): string {
  const backups = names.filter((name) => seriesOf(name)).sort();
  const [latest, ...others] = new Map(backups.map((name) => [seriesOf(name), name])).values();
  if (!latest) throw new Error(`The bucket ${url} holds no backup.`);
  if (others.length === 0) return latest;
  const choice = [latest, ...others].join('\n  ');
  throw new Error(`The bucket holds backups of several installations. Name one. The latest of each:\n  ${choice}`);
}

/** The named backup in the bucket, or else the latest. */
export async function bucketOrigin(settings: BucketSettings, wanted: string | undefined): Promise<Origin> {
  const bucket = openBucket(settings);
  const names = [...(await bucket.list()).keys()];
  const name = wanted ?? latestOf(names, settings.url);
  if (!names.includes(name)) throw new Error(`The bucket ${settings.url} holds no ${name}.`);
  return {
    name,
    async fetch(scratch) {
      const file = join(scratch, 'download');
      await bucket.download(name, file);
      return file;
    },
  };
}
