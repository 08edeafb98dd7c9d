import { NO_LINK } from '../auditors/invitation.ts';
import type { Store } from '../db/store.ts';

interface RestoreOptions {
  backupMadeAt: string;
  /** Nothing in a backup tells what has been revoked since, so all of it goes. */
  revokeAccess?: boolean | undefined;
}

/** Drops what would be wrong in data that has just gone back in time. */
export const resetAfterRestore = (store: Store, { backupMadeAt, revokeAccess }: RestoreOptions): Promise<void> =>
  store.transact(async (db) => {
    // The next start makes a new epoch, at which devices send their recent punches again.
    await db.deleteFrom('server_state').where('name', '=', 'dataEpoch').execute();
    // A backup of data that was restored and never started still bears the earlier date, which is the one that counts.
    await db
      .insertInto('server_state')
      .values({ name: 'restoredFrom', value: backupMadeAt })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // A one-time link may have been used since.
    await db.deleteFrom('account_links').execute();
    await db.deleteFrom('kiosks').where('codeExpiresAt', 'is not', null).execute();
    // A phone may have changed hands since, and what waited has been sent. Apps register again when they start.
    for (const table of ['push_devices', 'notifications', 'letters'] as const) await db.deleteFrom(table).execute();
    // Their files are not in a backup. Made again now, they would lack the punches that devices have yet to send.
    await db.deleteFrom('exports').execute();
    await db.deleteFrom('backup_targets').execute();
    if (!revokeAccess) return;
    // Kept, so that the punches which they hold are still taken, for review.
    await db.updateTable('kiosks').set({ revokedAt: Date.now() }).where('revokedAt', 'is', null).execute();
    await db.updateTable('auditors').set(NO_LINK).execute();
    for (const table of ['sessions', 'api_keys', 'invites', 'calendar_links', 'kiosk_keys'] as const) {
      await db.deleteFrom(table).execute();
    }
  });
