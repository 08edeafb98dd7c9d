import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { BackupTarget } from '@timekeeping/contract';
import type { Instant } from '@timekeeping/rules';
import { backupJob, backupJobName, type Host, type Job } from '@timekeeping/service';
import { version } from '../paths.ts';
import type { Settings } from '../settings.ts';
import { removeAbandonedScratch, withScratch } from './disk.ts';
import { saveInOwnProcess } from './own-process.ts';
import type { Order } from './save.ts';
import type { Source } from './source.ts';

type Plan = Omit<Order, 'source' | 'at'>;

/** The backups that a server makes by itself. */
export function automaticBackups(source: Source, { folderDays, bucket }: Settings['backup']) {
  const folder = join(source.dataDir, 'backups');
  const stopping = new AbortController();

  async function make(plan: Plan, at: Instant) {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await removeAbandonedScratch(folder);
    return withScratch(folder, (scratch) => saveInOwnProcess({ ...plan, source, at }, scratch, stopping.signal));
  }

  const jobs: Record<string, Job> = {};
  const host: Host = { version, database: source.databaseUrl ? 'postgres' : 'sqlite', backupPlaces: [] };
  function schedule(target: BackupTarget, place: string, plan: Omit<Plan, 'kind'>) {
    host.backupPlaces.push({ target, place });
    jobs[backupJobName(target)] = backupJob(target, (at) =>
      make({ ...plan, kind: 'timekeeping' }, at).catch((error) =>
        stopping.signal.aborted ? null : Promise.reject(error),
      ),
    );
  }
  if (folderDays) schedule('folder', folder, { to: { folder }, retention: { latest: 2, days: folderDays } });
  if (bucket) schedule('bucket', bucket.url, { to: { bucket }, retention: { latest: 24, days: bucket.days } });

  return {
    host,
    jobs,
    /** Gives up a backup that is under way. It stays due. */
    stop: async () => stopping.abort(),

    async beforeUpgrade(at: Instant): Promise<void> {
      if (!folderDays) return;
      const plan: Plan = { kind: 'before-upgrade', to: { folder }, retention: { latest: 1, days: 3 } };
      await make(plan, at).catch((cause: Error) => {
        throw new Error(`The data was not upgraded, because the backup before it failed. ${cause.message}`, { cause });
      });
    },
  };
}

export type AutomaticBackups = ReturnType<typeof automaticBackups>;
