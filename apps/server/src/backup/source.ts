import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { type DataLocation, readSnapshot, sqliteFileIn } from '../database/open.ts';
import { digestOfKey, readKeyFile } from '../platform/secret-key.ts';

/** An installation to back up. It may be running in another process, so it is only ever read. */
export interface Source extends DataLocation {
  /** TIMEKEEPING_SECRET_KEY. */
  givenKey: string | undefined;
}

const readState = (location: DataLocation) =>
  readSnapshot(location, async (db) => {
    const tables = await db.introspection.getTables();
    if (!tables.some(({ name }) => name === 'server_state')) throw new Error('The database holds no Timekeeping data.');
    const migrations = await sql<{ name: string }>`select max(name) as name from kysely_migration`.execute(db);
    const rows = await db.selectFrom('server_state').selectAll().execute();
    return { migration: migrations.rows[0]?.name ?? '', state: new Map(rows.map(({ name, value }) => [name, value])) };
  });

/** The schema that the data has, and the key that belongs to it. */
export async function describeSource(source: Source) {
  const { dataDir, databaseUrl, givenKey } = source;
  if (!databaseUrl && !existsSync(sqliteFileIn(dataDir))) throw new Error(`${dataDir} holds no Timekeeping data.`);
  const { migration, state } = await readState(source);
  const secretKey = givenKey ?? (databaseUrl ? state.get('secretKey') : readKeyFile(dataDir));
  if (!secretKey || digestOfKey(secretKey) !== state.get('secretKeyDigest')) {
    throw new Error('The data’s secret key is not at hand. Put back secret.key, or give TIMEKEEPING_SECRET_KEY.');
  }
  return { migration, secretKey };
}
