import { sql } from 'kysely';
import type { Db } from './database.ts';

/** A file of this size is rewritten in a fraction of a second. */
const SMALL_BYTES = 32 * 1024 * 1024;

async function pragma(db: Db, statement: string): Promise<number> {
  const [row = {}] = (await sql.raw<Record<string, number>>(`pragma ${statement}`).execute(db)).rows;
  return Number(Object.values(row)[0]);
}

async function withPragma<Result>(db: Db, name: string, value: number, body: () => Promise<Result>) {
  const usual = await pragma(db, name);
  await pragma(db, `${name} = ${value}`);
  return body().finally(() => pragma(db, `${name} = ${usual}`));
}

/** The write-ahead log holds pages as they were. To wait here for a reader to end would hold up every punch. */
export const emptyLog = (db: Db): Promise<boolean> =>
  withPragma(db, 'busy_timeout', 0, async () => (await pragma(db, 'wal_checkpoint(truncate)')) === 0);

/** `secure_delete` wipes a row where it lies, but not the copies that it left behind when it moved between pages. */
export async function rewriteFile(db: Db, mayPause: boolean): Promise<boolean> {
  const bytes = (await pragma(db, 'page_count')) * (await pragma(db, 'page_size'));
  if ((bytes > SMALL_BYTES && !mayPause) || !(await emptyLog(db))) return false;
  // 1 puts the working copy on disk, where else it would take as much memory as the database is large.
  await withPragma(db, 'temp_store', 1, () => sql`vacuum`.execute(db));
  return emptyLog(db);
}
