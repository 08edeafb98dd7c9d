import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { JOBS } from '@timekeeping/service';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { moveToPostgres } from '../src/database/move-to-postgres.ts';
import { sqliteFileIn } from '../src/database/open.ts';
import { startServer } from '../src/server.ts';
import { clientFor, foundCompany, freshData, PASSWORD, refusal, startTestServer } from './support/index.ts';

const NOW = '2026-03-02T07:00:00+01:00';
const DAY = { from: '2026-03-02', to: '2026-03-02' };

/** An identical server with a data folder of its own. */
async function another(first, settings = first.settings) {
  const dataDir = await mkdtemp(join(tmpdir(), 'timekeeping-test-'));
  const server = await startServer({ host: '127.0.0.1', port: 0, dataDir, settings, now: first.now });
  onTestFinished(() => server.close().then(() => rm(dataDir, { recursive: true })));
  return { ...server, as: ({ token }) => clientFor(server.url, token).api };
}

async function pair() {
  const first = await startTestServer({ now: NOW, env: { TIMEKEEPING_LOG_LEVEL: 'silent' } });
  onTestFinished(first.close);
  return { first, second: await another(first), company: await foundCompany(first) };
}

describe.runIf(process.env.TEST_POSTGRES_URL)('on PostgreSQL', () => {
  it('shares sessions, files, rules and limits on failed attempts', async () => {
    const { first, second, company } = await pair();
    const { owner, companyId } = company;
    await owner.punch('in', '2026-03-02T08:00:00+01:00');
    await second.as(owner).policies.change({ companyId, dailyOvertimeAfterMin: 60 });
    await owner.punch('out', '2026-03-02T10:00:00+01:00');
    const { id, text } = await company.exportFile(DAY);
    expect(text).toContain(',2:00,1:00,1:00,');
    expect(await (await second.as(owner).exports.file({ id })).text()).toBe(text.slice(1));

    const signIn = (api, password) => refusal(api.accounts.signIn({ email: owner.email, password }));
    for (let tries = 0; tries < 10; tries++) await signIn(first.anonymous.api, 'wrong');
    expect(await signIn(second.as({}), PASSWORD)).toBe('429 TOO_MANY_ATTEMPTS');
  });

  it('tells the other server of a punch, also after the database has dropped every connection', async () => {
    const { first, second, company } = await pair();
    const { owner } = company;
    const heard = vi.fn();
    second.service.events.subscribe(heard, owner.membershipId);
    await owner.punch('in', '2026-03-02T08:00:00+01:00');
    await vi.waitFor(() => expect(heard).toHaveBeenCalledOnce(), 10_000);

    const others = sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`;
    await others.execute(first.service.store.db);
    await vi.waitFor(
      async () => {
        await owner.work(first.now() + 120_000, first.now() + 240_000);
        expect(heard.mock.calls.length).toBeGreaterThan(1);
      },
      { timeout: 20_000, interval: 250 },
    );
  });

  it('makes an alert once, though both look for it', async () => {
    const { first, company } = await pair();
    const ana = await company.hire();
    await company.schedule(ana, '2026-03-02', '08:00', '16:00');
    await Promise.all([1, 2, 3].map(() => first.travelTo('2026-03-02T08:06:00+01:00')));
    expect(await ana.alerts()).toMatchObject([{ kind: 'no_show' }]);
  });

  it('honours at once an API key that the other server made or revoked', async () => {
    const { second, company } = await pair();
    const { owner, companyId } = company;
    const { id, key } = await owner.api.apiKeys.create({ companyId, name: 'Payroll', scopes: ['timesheets'] });
    const read = () => refusal(second.as({ token: key }).status.member(owner.key));
    expect(await read()).toBe('not refused');
    await owner.api.apiKeys.revoke({ companyId, id });
    expect(await read()).toMatch(/^401/);
  });

  it('writes each export once, though both look for it', async () => {
    const { first, second, company } = await pair();
    const { owner, companyId } = company;
    await Promise.all([owner.api, second.as(owner), owner.api].map((api) => api.exports.create({ companyId, ...DAY })));
    await Promise.all([first, second].map(({ service }) => JOBS.exports.run(service)));
    const exports = first.service.store.db.selectFrom('exports').select(['status', 'tries']);
    await vi.waitFor(
      async () => expect(await exports.execute()).toEqual(Array(3).fill({ status: 'ready', tries: 1 })),
      20_000,
    );
  });

  it('takes over a SQLite installation whole, once that has stopped', async () => {
    const first = await startTestServer({ now: NOW, env: { DATABASE_URL: '' } });
    const target = await freshData();
    onTestFinished(() => first.close().then(target.remove));
    const company = await foundCompany(first);
    const ana = await company.hire({ name: 'Zoë "Z" Müller' });
    await ana.work('2026-03-02T08:00:00.123+01:00', '2026-03-02T17:30:00+01:00');
    const [day, file] = [await ana.day('2026-03-02'), await company.exportFile(DAY)];
    const move = () =>
      moveToPostgres({ dataDir: first.dataDir, databaseUrl: target.DATABASE_URL, givenKey: undefined }, () => {});

    await expect(move()).rejects.toThrow('Stop the server first');
    await first.stop();
    await move();
    expect(existsSync(sqliteFileIn(first.dataDir))).toBe(false);

    const second = await another(first, { ...first.settings, databaseUrl: target.DATABASE_URL });
    expect(await second.as(ana).history.day({ ...ana.key, date: '2026-03-02' })).toEqual(day);
    expect((await second.as(company.owner).exports.file({ id: file.id })).size).toBe(file.bytes.length);
  });
});
