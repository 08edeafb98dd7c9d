import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { type DataLocation, readSnapshot, sqliteFileIn } from '../../src/database/open.ts';

export function schemaOfFile(file: string) {
  const db = new Sqlite(file);
  const definitions = db.prepare('select sql from sqlite_schema where sql is not null order by name').pluck().all();
  const version = db.pragma('user_version', { simple: true });
  db.close();
  // The query planner's statistics come and go.
  return { version, definitions: definitions.filter((definition) => !definition.includes('sqlite_stat')) };
}

const POSTGRES_SCHEMA = sql`
  select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) as line
    from information_schema.columns where table_schema = 'public'
  union select indexdef from pg_indexes where schemaname = 'public'
  union select concat_ws(' ', conrelid::regclass, pg_get_constraintdef(oid))
    from pg_constraint where connamespace = 'public'::regnamespace
  order by 1`;

export const schemaOf = async (location: DataLocation) =>
  location.databaseUrl
    ? (await readSnapshot(location, (db) => POSTGRES_SCHEMA.execute(db))).rows
    : schemaOfFile(sqliteFileIn(location.dataDir));
