import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import { newId } from '@/platform/ids';
import { keyValue } from '@/platform/key-value';
import { startDeviceService } from './service';

export async function openDeviceService() {
  const db = await openDatabaseAsync('timekeeping-device');
  // A rollback journal, since a browser's file system has no shared memory for a write-ahead log.
  await db.execAsync(`pragma journal_mode = truncate; pragma synchronous = full; pragma fullfsync = on;
    pragma foreign_keys = on; pragma temp_store = memory`);

  async function query(sql: string, parameters: readonly unknown[]) {
    const statement = await db.prepareAsync(sql);
    try {
      const result = await statement.executeAsync(parameters as SQLiteBindValue[]);
      return { rows: await result.getAllAsync(), numAffectedRows: BigInt(result.changes) };
    } finally {
      await statement.finalizeAsync();
    }
  }

  const sqlite = { query, close: () => db.closeAsync() };
  return startDeviceService({ sqlite, keyValue, now: () => Date.now(), randomId: newId });
}
