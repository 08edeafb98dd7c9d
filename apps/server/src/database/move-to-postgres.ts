import { createReadStream, existsSync, readdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import type { Database, Db } from '@timekeeping/service';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { filesFolderIn } from '../platform/files.ts';
import { keyInFolder } from '../platform/secret-key.ts';
import { openStore, sqliteFileIn } from './open.ts';
import { insertFile } from './postgres-files.ts';

const ROWS_PER_INSERT = 2000;

/** Nobody else can open the database while this connection lasts, so no punch can arrive and be left behind. */
function openAlone(file: string) {
  const source = new Sqlite(file, { timeout: 0 });
  try {
    source.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return source;
  } catch (cause) {
    source.close();
    throw new Error('The SQLite database is in use. Stop the server first.', { cause });
  }
}

async function copyTable(source: Sqlite.Database, tx: Db, name: keyof Database): Promise<number> {
  const table = sql.table(name);
  const insert = (rows: unknown[]) =>
    sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`.execute(
      tx,
    );
  let batch: unknown[] = [];
  let count = 0;
  for (const row of source.prepare(`select * from "${name}"`).iterate()) {
    count++;
    if (batch.push(row) < ROWS_PER_INSERT) continue;
    await insert(batch);
    batch = [];
  }
  await insert(batch);
  return count;
}

async function copyEverything(source: Sqlite.Database, tx: Db, dataDir: string, report: (line: string) => void) {
  if (await tx.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new Error('The PostgreSQL database already has accounts. Give an empty one.');
  }
  // In the order of their creation, in which each comes after those that it refers to.
  const tables = source
    .prepare<[], keyof Database>(
      `select name from sqlite_schema where type = 'table' and name not glob 'kysely_*' and name not glob 'sqlite_*' order by rowid`,
    )
    .pluck()
    .all();
  for (const table of tables.toReversed()) await tx.deleteFrom(table).execute();
  for (const table of tables) report(`${table}: ${await copyTable(source, tx, table)} rows`);

  const folder = filesFolderIn(dataDir);
  for (const id of existsSync(folder) ? readdirSync(folder) : [])
    await insertFile(tx, id, createReadStream(join(folder, id)));
}

/** Copies an installation into an empty PostgreSQL database, all or nothing, and retires its SQLite file. */
export async function moveToPostgres(
  { dataDir, databaseUrl, givenKey }: { dataDir: string; databaseUrl: string; givenKey: string | undefined },
  report: (line: string) => void,
): Promise<string> {
  const file = sqliteFileIn(dataDir);
  if (!existsSync(file)) throw new Error(`${dataDir} holds no SQLite database.`);
  openAlone(file).close();
  await (
    await openStore({ dataDir, databaseUrl: undefined }, () =>
      Promise.reject(new Error('Start this version on the SQLite data once first, to upgrade it.')),
    )
  ).close();

  const target = await openStore({ dataDir, databaseUrl });
  const source = openAlone(file);
  try {
    await target.transact(async (tx) => {
      await copyEverything(source, tx, dataDir, report);
      if (!givenKey)
        await tx
          .insertInto('server_state')
          .values({ name: 'secretKey', value: keyInFolder(dataDir) })
          .execute();
    });
    await sql`analyze`.execute(target.db);
  } finally {
    source.close();
    await target.close();
  }
  // A server started on the old file by mistake would take punches that the new database never sees.
  renameSync(file, `${file}.moved`);
  return `${file}.moved`;
}
