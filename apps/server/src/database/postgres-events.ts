import { randomUUID } from 'node:crypto';
import { chunksOf, type EventBus, type ServiceEvent } from '@timekeeping/service';
import pg from 'pg';
import { CONNECTION } from './postgres.ts';

const CHANNEL = 'timekeeping_events';
/** NOTIFY takes a lock of the whole database, so events go in batches, outside the transactions that made them. */
const GATHER_MS = 25;
/** Keeps a notification under PostgreSQL's 8,000 bytes. */
const EVENTS_PER_NOTIFICATION = 40;
const RECONNECT_MS = 1000;

/**
 * Carries events between the servers that share a database. They are only hints: those sent while a connection is
 * down are lost, and their listeners catch up by reading.
 */
export async function bridgeEvents(local: EventBus, connectionString: string) {
  const sender = randomUUID();
  let client: pg.Client | undefined;
  let outgoing: ServiceEvent[] = [];
  let closed = false;

  async function connect() {
    if (closed) return;
    const attempt = new pg.Client({ ...CONNECTION, connectionString });
    client = attempt;
    attempt.on('error', () => {}).once('end', () => setTimeout(connect, RECONNECT_MS).unref());
    attempt.on('notification', ({ payload = '' }) => {
      const message: { sender: string; events: ServiceEvent[] } = JSON.parse(payload);
      if (message.sender !== sender) for (const event of message.events) local.publish(event);
    });
    await attempt
      .connect()
      .then(() => attempt.query(`listen ${CHANNEL}`))
      .catch(() => attempt.end());
  }

  function flush() {
    const payloads = [...chunksOf(outgoing, EVENTS_PER_NOTIFICATION)].map((events) =>
      JSON.stringify({ sender, events }),
    );
    outgoing = [];
    client
      ?.query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [CHANNEL, payloads])
      .catch(() => {});
  }

  await connect();
  return {
    subscribe: local.subscribe,
    publish(event: ServiceEvent) {
      local.publish(event);
      // This server has just heard that there is work, and will do it.
      if (event.type !== 'work' && outgoing.push(event) === 1) setTimeout(flush, GATHER_MS).unref();
    },
    async close() {
      closed = true;
      await client?.end();
    },
  };
}
