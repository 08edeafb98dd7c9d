import * as v from 'valibot';
import { parseEnvironment } from '../environment.ts';

const days = (usual: number) =>
  v.optional(v.pipe(v.string(), v.regex(/^\d{1,4}$/, 'Use a number of days'), v.transform(Number)), String(usual));

const isBucketUrl = (text: string) => /^https?:\/\/[^/?#@]+(\/[\w.-]+)+\/?$/.test(text) && URL.canParse(text);

const Environment = v.object({
  TIMEKEEPING_BACKUP_FOLDER_DAYS: days(7),
  TIMEKEEPING_BACKUP_BUCKET_DAYS: days(30),
  TIMEKEEPING_BACKUP_BUCKET_URL: v.optional(
    v.pipe(v.string(), v.check(isBucketUrl, 'Use an address like https://s3.example.com/BUCKET/FOLDER')),
  ),
  TIMEKEEPING_BACKUP_REGION: v.optional(v.string(), 'us-east-1'),
  TIMEKEEPING_BACKUP_ACCESS_KEY_ID: v.optional(v.string()),
  TIMEKEEPING_BACKUP_SECRET_ACCESS_KEY: v.optional(v.string()),
  TIMEKEEPING_BACKUP_PASSPHRASE: v.optional(v.pipe(v.string(), v.minLength(16, 'Use at least 16 characters'))),
});

function bucketOf(url: string, env: v.InferOutput<typeof Environment>) {
  const accessKeyId = env.TIMEKEEPING_BACKUP_ACCESS_KEY_ID;
  const secretAccessKey = env.TIMEKEEPING_BACKUP_SECRET_ACCESS_KEY;
  const passphrase = env.TIMEKEEPING_BACKUP_PASSPHRASE;
  if (!passphrase) {
    throw new Error(
      'TIMEKEEPING_BACKUP_PASSPHRASE: Required with a bucket, since backups leave this machine only encrypted. ' +
        'Keep a copy elsewhere: without it they cannot be restored.',
    );
  }
  if (!accessKeyId || !secretAccessKey) {
    throw new Error('TIMEKEEPING_BACKUP_ACCESS_KEY_ID, TIMEKEEPING_BACKUP_SECRET_ACCESS_KEY: Required with a bucket.');
  }
  return {
    url,
    region: env.TIMEKEEPING_BACKUP_REGION,
    credentials: { accessKeyId, secretAccessKey },
    passphrase,
    days: env.TIMEKEEPING_BACKUP_BUCKET_DAYS,
  };
}

export type BucketSettings = ReturnType<typeof bucketOf>;

export function readBackupSettings(given: Record<string, string | undefined>) {
  const env = parseEnvironment(Environment, given);
  const url = env.TIMEKEEPING_BACKUP_BUCKET_URL;
  if (!url && env.TIMEKEEPING_BACKUP_ACCESS_KEY_ID) {
    throw new Error('TIMEKEEPING_BACKUP_BUCKET_URL: Required with an access key.');
  }
  return {
    folderDays: env.TIMEKEEPING_BACKUP_FOLDER_DAYS,
    passphrase: env.TIMEKEEPING_BACKUP_PASSPHRASE,
    bucket: url ? bucketOf(url, env) : undefined,
  };
}
