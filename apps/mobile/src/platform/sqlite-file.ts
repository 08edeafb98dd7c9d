import { problem } from '@timekeeping/contract';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createLocks } from './locks';

async function open(name: string, migrations: readonly string[]): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync(name);
  const version = (await db.getFirstAsync<{ user_version: number }>('pragma user_version'))?.user_version ?? 0;
  if (version > migrations.length) {
    await db.closeAsync();
    throw problem('NEWER_DATA');
  }
  await db.execAsync('pragma journal_mode = wal; pragma synchronous = full');
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await db.withTransactionAsync(() => db.execAsync(`${migration}; pragma user_version = ${index + 1}`));
  }
  return db;
}

/** Returns a way to run a task on the file. Only ever append to `migrations`: an update of the app finds the old schema. */
export function openSqliteFile(name: string, migrations: readonly string[]) {
  const withLock = createLocks();
  let connection: SQLiteDatabase | undefined;

  // A transaction takes in every statement run on its connection meanwhile, so calls must not overlap.
  return <Result>(task: (db: SQLiteDatabase) => Promise<Result>) =>
    withLock(name, async () => {
      connection ??= await open(name, migrations);
      return task(connection);
    });
}
