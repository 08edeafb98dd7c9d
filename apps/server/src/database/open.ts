import { join } from 'node:path';
import { createPostgresStore, createSqliteStore, type Db, type Files, migrate, type Store } from '@timekeeping/service';
import { filesIn } from '../platform/files.ts';
import { filesInDatabase } from './postgres-files.ts';
import type { Writer } from './punch-thread.ts';
import { connectSqlite } from './sqlite.ts';
import { checkpointingAside } from './sqlite-checkpoints.ts';

/** Where an installation keeps its data. With `databaseUrl`, the folder has only its backups. */
export interface DataLocation {
  dataDir: string;
  databaseUrl: string | undefined;
}

export const sqliteFileIn = (dataDir: string) => join(dataDir, 'timekeeping.db');

async function connect({ dataDir, databaseUrl }: DataLocation, readonly: boolean): Promise<Db> {
  if (!databaseUrl) return connectSqlite(sqliteFileIn(dataDir), { readonly });
  return (await import('./postgres.ts')).connectPostgres(databaseUrl, { forWrites: !readonly });
}

export const filesOf = ({ dataDir, databaseUrl }: DataLocation, db: Db): Files =>
  databaseUrl ? filesInDatabase(db) : filesIn(dataDir);

/** Opens the database and brings its schema up to date, unless `beforeUpgrade` fails. */
export async function openStore(
  location: DataLocation,
  beforeUpgrade?: () => Promise<void>,
): Promise<Store & { forPunches?: Store; sqliteWriter?: Writer; close(): Promise<void> }> {
  const writer = await connect(location, false);
  try {
    await migrate(writer, beforeUpgrade);
  } catch (error) {
    await writer.destroy();
    throw error;
  }
  if (location.databaseUrl) {
    const reserved = await connect(location, false);
    const close = async () => void (await Promise.all([writer.destroy(), reserved.destroy()]));
    return { ...createPostgresStore(writer), forPunches: createPostgresStore(reserved), close };
  }

  const reader = await connect(location, true);
  const store = createSqliteStore(writer, reader, setImmediate);
  const file = sqliteFileIn(location.dataDir);
  const checkpoints = checkpointingAside(file);
  const lend: Writer['lend'] = (writes, work) => {
    checkpoints.noteWrites(writes);
    return writer.connection().execute(work);
  };
  const transact: Store['transact'] = (body) => {
    checkpoints.noteWrites(1);
    return store.transact(body);
  };
  return {
    ...store,
    transact,
    sqliteWriter: { file, lend },
    async close() {
      await checkpoints.close();
      await reader.destroy();
      // Last, so that it can fold the write-ahead log into the database file.
      await writer.destroy();
    },
  };
}

/** Runs a long read on a connection of its own, which sees one moment of the data throughout. */
export async function readSnapshot<Result>(location: DataLocation, read: (db: Db, files: Files) => Promise<Result>) {
  const db = await connect(location, true);
  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return snapshot.execute((tx) => read(tx, filesOf(location, db))).finally(() => db.destroy());
}
