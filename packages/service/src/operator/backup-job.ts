import type { BackupTarget } from '@timekeeping/contract';
import { DAY, HOUR, type Instant, MINUTE } from '@timekeeping/rules';
import { toJson } from '../db/columns.ts';
import type { Job } from '../jobs.ts';
import type { Service } from '../ports.ts';
import { write } from '../write.ts';
import type { OperatorTables } from './tables.ts';

type Row = OperatorTables['backup_targets'];

export interface MadeBackup {
  name: string;
  bytes: number;
  /** Why older backups could not be removed. The new one is good all the same. */
  warning?: string;
}

/** Gives null when the server stops first. */
type MakeBackup = (at: Instant) => Promise<MadeBackup | null>;

const PERIODS = { folder: DAY, bucket: HOUR };
const RETRY_AFTER = [MINUTE, 5 * MINUTE, 15 * MINUTE];
const CLAIM = 3 * MINUTE;

export const backupJobName = (target: BackupTarget) => `backup to ${target}`;

const update = (service: Service, target: BackupTarget, fields: Partial<Row>) =>
  write(service, (tx) => tx.db.updateTable('backup_targets').set(fields).where('target', '=', target).execute());

const claim = (service: Service, target: BackupTarget) =>
  write(service, async ({ db, now }) => {
    await db
      .insertInto('backup_targets')
      .values({ target, dueAt: now, claimedUntil: 0, failuresInARow: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // A time far ahead was written while the clock was wrong, and would otherwise stop backups until then.
    const farAhead = now + 2 * PERIODS[target];
    return db
      .updateTable('backup_targets')
      .set({ dueAt: now, claimedUntil: now + CLAIM })
      .where('target', '=', target)
      .where((eb) => eb('dueAt', '<=', now).or('dueAt', '>', farAhead))
      .where((eb) => eb('claimedUntil', '<=', now).or('claimedUntil', '>', farAhead))
      .returningAll()
      .executeTakeFirst();
  });

function afterSuccess({ target, dueAt: at }: Row, { name, bytes, warning }: MadeBackup): Partial<Row> {
  const failure = warning ? toJson({ at, message: warning }) : null;
  return { dueAt: at + PERIODS[target], lastGood: toJson({ at, bytes, name }), failure, failuresInARow: 0 };
}

const afterFailure = ({ failuresInARow }: Row, message: string, at: Instant): Partial<Row> => ({
  dueAt: at + (RETRY_AFTER[failuresInARow] ?? HOUR),
  failure: toJson({ at, message }),
  failuresInARow: failuresInARow + 1,
});

/** Makes a backup when one is due, on one of the servers, and records how it went. */
export const backupJob = (target: BackupTarget, make: MakeBackup): Job => ({
  everyMs: MINUTE,
  async run(service) {
    // A server that has lost its data and started afresh must not put an empty backup on top of the good ones.
    if (!(await service.store.db.selectFrom('users').select('id').limit(1).executeTakeFirst())) return;
    const row = await claim(service, target);
    if (!row) return;

    // A renewal that fails costs at worst a second backup.
    const renew = () => update(service, target, { claimedUntil: service.now() + CLAIM }).catch(() => {});
    const renewal = setInterval(renew, CLAIM / 3);
    let outcome: Partial<Row> = {};
    try {
      const made = await make(row.dueAt);
      if (made) outcome = afterSuccess(row, made);
    } catch (error) {
      outcome = afterFailure(row, (error as Error).message, service.now());
      throw error;
    } finally {
      clearInterval(renewal);
      await update(service, target, { ...outcome, claimedUntil: 0 });
    }
  },
});
