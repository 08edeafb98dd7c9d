import type { Database, Db } from '@timekeeping/service';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { PreparingClient } from './postgres-statements.ts';

/** Each side soon notices that the other's machine has gone. The kernel's default is two hours. */
export const CONNECTION = { keepAlive: true, keepAliveInitialDelayMillis: 15_000, connectionTimeoutMillis: 10_000 };
const KEEP_ALIVE = 'set tcp_keepalives_idle = 15; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3';
/** A write never pauses, so one that does belongs to a server that has frozen, and its locks would hold up the others. */
const END_STALLED_WRITES = `set idle_in_transaction_session_timeout = '10s'`;

export function connectPostgres(connectionString: string, { forWrites = false } = {}): Db {
  const types = new pg.TypeOverrides();
  // Instants and counts are far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const setUp = forWrites ? `${KEEP_ALIVE}; ${END_STALLED_WRITES}` : KEEP_ALIVE;
  // A broken connection fails its query and leaves the pool. Its error event, unheard, would end the process.
  const ignore = () => {};
  const onConnect = (client: pg.ClientBase) => client.on('error', ignore).query(setUp);
  const pool = new pg.Pool({ ...CONNECTION, Client: PreparingClient, connectionString, types, onConnect }).on(
    'error',
    ignore,
  );
  return new Kysely<Database>({ dialect: new PostgresDialect({ pool }) });
}
