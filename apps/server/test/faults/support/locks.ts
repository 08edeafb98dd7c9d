import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { PATIENCE } from './form.ts';

/** Takes a lock in PostgreSQL, to hold a server's job at a known point. */
export async function holdLock(databaseUrl: string, statement: string) {
  const client = new pg.Client(databaseUrl).on('error', () => {});
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; ${statement}`);

  async function blocked(words: string) {
    await client.query('select pg_stat_clear_snapshot()');
    const waiting =
      'select pid from pg_stat_activity where pg_backend_pid() = any(pg_blocking_pids(pid)) and query ~ $1';
    return (await client.query(waiting, [words])).rows[0]?.pid;
  }
  const blocks = (words: string) => vi.waitUntil(() => blocked(words), PATIENCE);
  return {
    /** Waits until a query with these words is held up by the lock. */
    blocks,
    /** Ends that query's connection, as a failover does, while the database stays up. */
    cutOff: async (words: string) => client.query('select pg_terminate_backend($1, 10000)', [await blocks(words)]),
    release: () => client.query('rollback'),
  };
}
