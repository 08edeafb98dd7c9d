import type { BackupTarget } from '@timekeeping/contract';
import type { Instant } from '@timekeeping/rules';
import type { Json } from '../db/columns.ts';

interface GoodBackup {
  at: Instant;
  bytes: number;
  name: string;
}

export interface OperatorTables {
  backup_targets: {
    target: BackupTarget;
    dueAt: Instant;
    /** A server renews this while it makes the backup, so another takes over only if that one dies. */
    claimedUntil: Instant;
    lastGood: Json<GoodBackup> | null;
    failure: Json<{ at: Instant; message: string }> | null;
    failuresInARow: number;
  };
}
