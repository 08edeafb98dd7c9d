import { Command } from 'commander';
import type { BucketSettings } from '../backup/settings.ts';
import { dataOption } from './options.ts';
import { exitOnSignal } from './signals.ts';

interface Options {
  data: string;
  fromBucket?: true;
  revokeAccess?: true;
}

async function inBucket(bucket: BucketSettings | undefined, name: string | undefined) {
  if (!bucket) throw new Error('Set TIMEKEEPING_BACKUP_BUCKET_URL, its access key and the passphrase.');
  return (await import('../backup/bucket.ts')).bucketOrigin(bucket, name);
}

export const restoreCommand = new Command('restore')
  .description('put a backup into a data folder that holds no data')
  .argument('[FILE]', 'the backup, which may be encrypted')
  .addOption(dataOption())
  .option('--from-bucket', 'fetch FILE, or without it the latest backup, from the configured bucket')
  .option(
    '--revoke-access',
    'end every session, API key, kiosk, PIN, badge, invitation and calendar link in the backup',
  )
  .action(async (file: string | undefined, { data, fromBucket, revokeAccess }: Options) => {
    exitOnSignal();
    const [{ fileOrigin, restore }, { readSettings }] = await Promise.all([
      import('../backup/restore.ts'),
      import('../settings.ts'),
    ]);
    const settings = readSettings(process.env);
    const origin = fromBucket ? await inBucket(settings.backup.bucket, file) : file && fileOrigin(file);
    if (!origin) throw new Error('Name the backup’s file, or use --from-bucket.');
    const { createdAt } = await restore(origin, data, settings, { revokeAccess });
    console.log(`Restored ${origin.name} into ${data}, as the data was at ${createdAt}.`);
    console.error('Start the server. Devices send their later punches again; other later changes must be made again.');
    console.error('Repeat removals, erasures and password changes first.');
    if (!revokeAccess) console.error('Sessions and keys that were revoked since work again. See --revoke-access.');
  });
