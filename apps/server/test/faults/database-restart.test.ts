import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startPostgres } from '../../../../scripts/testing/postgres.js';
import { scratchFolder } from '../support/backup.ts';
import { clientFor, foundCompany } from '../support/index.ts';
import { PATIENCE, report, sized, TIME_LIMIT } from './support/form.ts';
import { holdLock } from './support/locks.ts';
import { expectNothingLost } from './support/nothing-lost.ts';
import { hireMany, keepPunching } from './support/phones.ts';
import { servePair } from './support/processes.ts';

const RESTARTS = sized(1, 20);
const DOWN = '503 DATABASE_DOWN, retry after 5';

/** Resolves once a punch at one server has been announced to those that listen, both servers among them. */
async function expectAnnouncements(databaseUrl: string) {
  const listener = new pg.Client(databaseUrl);
  await listener.connect();
  const heard = vi.fn();
  await listener.on('notification', heard).query('listen timekeeping_events');
  const others = `select from pg_stat_activity where pid <> pg_backend_pid() and query ~ '^(listen|select pg_notify)'`;
  await vi.waitUntil(
    async () => heard.mock.calls.length > 0 && (await listener.query(others)).rowCount === 2,
    PATIENCE,
  );
  await listener.end();
}

it.runIf(process.env.TEST_POSTGRES_URL)(
  'answers 503 while PostgreSQL is down, and then goes on',
  TIME_LIMIT,
  async () => {
    const postgres = await startPostgres({ durable: true });
    onTestFinished(postgres.stop);
    const location = { dataDir: scratchFolder(), databaseUrl: postgres.url };
    const [first, second] = await servePair(location);
    const company = await foundCompany(first);
    const { owner, companyId } = company;
    const phones = keepPunching(await hireMany(company, sized(8, 32)), first.url);
    const openHub = () => clientFor(second.url, owner.token).api.status.stream({ companyId });
    const probes = () =>
      Promise.all(['/health', '/ready'].map(async (path) => (await first.anonymous.http('GET', path)).status));

    const lock = await holdLock(postgres.url, 'lock table file_pieces in share mode');
    const { id } = await owner.api.exports.create({ companyId, from: '2020-01-01', to: '2020-01-31' });
    await lock.cutOff('file_pieces');

    for (let restart = 0; restart < RESTARTS; restart++) {
      const hub = await openHub();
      await phones.progress(9);
      await postgres.crash();
      await phones.meet(DOWN);
      expect(await probes()).toEqual([200, 503]);
      expect(await owner.http('GET', '/me')).toMatchObject({ status: 503, body: { code: 'DATABASE_DOWN' } });
      // A hub is told, and does not go on showing old statuses as live.
      await expect(Array.fromAsync(hub)).rejects.toThrow();

      await postgres.start();
      await phones.progress(2);
      expect(await probes()).toEqual([200, 200]);
      await expectAnnouncements(postgres.url);
      for await (const { type } of await openHub()) if (type === 'change') break;
    }

    const acknowledged = await phones.finish();
    expect(Object.keys(phones.outcomes).sort()).toEqual([DOWN, 'counted']);
    first.child.kill('SIGUSR2');
    await expect.poll(async () => (await owner.api.exports.get({ id })).status, PATIENCE).not.toBe('queued');
    expect(await owner.api.exports.get({ id })).toMatchObject({ status: 'ready' });
    await expectNothingLost(location, company, acknowledged);
    report(`${RESTARTS} restarts, ${acknowledged.length} punches, ${phones.outcomes[DOWN]} answers of 503`);
  },
);
