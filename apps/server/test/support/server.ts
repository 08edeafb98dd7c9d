import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { JOBS } from '@timekeeping/service';
import pg from 'pg';
import { startServer } from '../../src/server.ts';
import { readSettings } from '../../src/settings.ts';
import { clientFor } from './client.ts';

async function asPostgresAdmin(sql: string) {
  const admin = new pg.Client(process.env.TEST_POSTGRES_URL);
  await admin.connect();
  await admin.query(sql).finally(() => admin.end());
}

/** An empty data folder and, when the tests run on PostgreSQL, an empty database. */
export async function freshData() {
  const dataDir = await mkdtemp(join(tmpdir(), 'timekeeping-test-'));
  const name = process.env.TEST_POSTGRES_URL && `test_${randomUUID().replaceAll('-', '')}`;
  if (name) await asPostgresAdmin(`create database ${name}`);
  return {
    dataDir,
    DATABASE_URL: name && new URL(`/${name}`, process.env.TEST_POSTGRES_URL).href,
    async remove() {
      await rm(dataDir, { recursive: true, force: true });
      if (name) await asPostgresAdmin(`drop database ${name} with (force)`);
    },
  };
}

/**
 * The real server on a free loopback port. With `now`, its clock stands still at that time until `travelTo` moves it;
 * without, it runs on the real clock, from wherever `travelTo` last put it. `fill` puts data in place before the start.
 */
export async function startTestServer({
  now,
  env = {},
  fill,
}: {
  now?: string;
  env?: Record<string, string>;
  fill?;
} = {}) {
  const data = await freshData();
  await fill?.({ dataDir: data.dataDir, databaseUrl: data.DATABASE_URL });
  const source = now ? () => Date.parse(now) : Date.now;
  let offset = 0;
  const clock = () => source() + offset;
  const settings = readSettings({ TIMEKEEPING_SIGN_UP: 'open', DATABASE_URL: data.DATABASE_URL, ...env });
  const start = (port: number) => startServer({ host: '127.0.0.1', port, dataDir: data.dataDir, settings, now: clock });
  let running = await start(0);
  const { url } = running;

  /** Sets the clock. Work that falls due waits for the jobs' next turn. */
  const setClock = (time: string | number) => {
    offset = new Date(time).getTime() - source();
  };
  return {
    url,
    dataDir: data.dataDir,
    settings,
    get service() {
      return running.service;
    },
    now: clock,
    anonymous: clientFor(url),
    setClock,
    /** Sets the clock, and waits until the days have caught up with it. */
    async travelTo(time: string | number) {
      setClock(time);
      await JOBS.days.run(running.service);
    },
    stop: () => running.close(),
    /** Stops the server and starts it again on the same data and port. */
    async restart(whileDown?: () => unknown) {
      await running.close();
      // Lets clients in this process notice that their kept-alive connections have closed.
      await setTimeout(50);
      await whileDown?.();
      running = await start(Number(new URL(url).port));
    },
    async close() {
      await running.close();
      await data.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
