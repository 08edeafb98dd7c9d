import type { Database, Db } from '@timekeeping/service';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

export function connectPostgres(connectionString: string): Db {
  const types = new pg.TypeOverrides();
  // Instants and counts are far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A broken connection fails its query and leaves the pool. Its error event, unheard, would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely<Database>({ dialect: new PostgresDialect({ pool }) });
}
