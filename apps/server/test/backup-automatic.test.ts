import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { DAY, HOUR, MINUTE } from '@timekeeping/rules';
import { MIGRATIONS } from '@timekeeping/service';
import { describe, expect, it, onTestFinished } from 'vitest';
import { nameFor } from '../src/backup/names.ts';
import { openInstallation } from '../src/installation.ts';
import { backUpNow, bucketSettings, operatedServer, startBucket, tablesOf, timekeeping } from './support/backup.ts';
import { foundCompany, freshData, refusal, startTestServer } from './support/index.ts';

const BUCKET_ONLY = { TIMEKEEPING_BACKUP_FOLDER_DAYS: '0' };
// Each encryption takes seconds on purpose.
const SLOW = { timeout: 120_000 };

const folderOf = ({ dataDir }) => join(dataDir, 'backups');
const runJob = (service, target = 'folder') => service.backups.jobs[`backup to ${target}`].run(service);

async function restoreAfresh(args: string[], env = {}) {
  const { dataDir, DATABASE_URL, remove } = await freshData();
  onTestFinished(remove);
  const result = await timekeeping(['restore', ...args, '--data', dataDir], { DATABASE_URL, ...env });
  return { ...result, tables: () => tablesOf({ dataDir, databaseUrl: DATABASE_URL }) };
}

describe('beside the data', () => {
  it('nothing is backed up before there is an account', async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    await runJob(server.service);
    expect(readdirSync(server.dataDir)).not.toContain('backups');
  });

  it('one of several servers makes a backup each day, and old ones go', SLOW, async () => {
    const { server, operator } = await operatedServer({ TIMEKEEPING_BACKUP_FOLDER_DAYS: '2' });
    const other = await openInstallation({ ...server, now: () => server.now() + 1000 });
    onTestFinished(other.close);
    const counts = [];
    for (const wait of [0, HOUR, DAY, DAY + MINUTE]) {
      server.setClock(server.now() + wait);
      await Promise.all([runJob(server.service), runJob(other)]);
      counts.push(readdirSync(folderOf(server)).length);
    }
    expect(counts).toEqual([1, 1, 2, 2]);
    const name = readdirSync(folderOf(server)).sort().at(-1);
    const bytes = readFileSync(join(folderOf(server), name)).length;
    expect(name).toMatch('20260304');
    expect(await operator.api.operator.overview()).toMatchObject({
      database: server.settings.databaseUrl ? 'postgres' : 'sqlite',
      publicUrl: server.url,
      backups: [{ place: folderOf(server), underWay: false, lastGood: { name, bytes }, failure: null }],
    });
  });

  it('a failure is shown, and is gone after the retry', async () => {
    const { server, operator } = await operatedServer();
    writeFileSync(folderOf(server), 'in the way');
    expect((await backUpNow(operator)).folder).toMatchObject({
      lastGood: null,
      failure: { message: expect.stringMatching('EEXIST') },
    });
    rmSync(folderOf(server));
    server.setClock(server.now() + MINUTE);
    await runJob(server.service);
    const [folder] = (await operator.api.operator.overview()).backups;
    expect([folder.failure, folder.lastGood.name]).toEqual([null, readdirSync(folderOf(server))[0]]);
  });

  it('“back up now” says when backups are off', async () => {
    const { operator } = await operatedServer(BUCKET_ONLY);
    expect(await refusal(operator.api.operator.backUp())).toBe('409 BACKUPS_OFF');
  });

  it('a migration waits for a backup of the data as it was', async () => {
    const { server, location } = await operatedServer();
    const before = await tablesOf(location);
    MIGRATIONS['9999-next'] = { up: (db) => db.updateTable('users').set({ displayName: 'Migrated' }).execute() };
    const forget = () => void delete MIGRATIONS['9999-next'];
    onTestFinished(forget);

    writeFileSync(folderOf(server), 'in the way');
    await expect(openInstallation(server)).rejects.toThrow('not upgraded, because the backup before it failed');
    expect(await tablesOf(location)).toEqual(before);

    rmSync(folderOf(server));
    await (await openInstallation(server)).close();
    expect((await tablesOf(location)).users[0]).toMatch('Migrated');
    const name = readdirSync(folderOf(server)).find((name) => name.startsWith('before-upgrade-'));
    expect(await (await restoreAfresh([join(folderOf(server), name)])).tables()).toEqual(before);
  });
});

describe('in a bucket', () => {
  it('backups are encrypted, rotate, and bring every table back', SLOW, async ({ skip }) => {
    const bucket = await startBucket(skip);
    const env = { ...bucket.env, TIMEKEEPING_BACKUP_BUCKET_DAYS: '1' };
    const { server, operator, location } = await operatedServer({ ...env, ...BUCKET_ONLY });
    const company = await foundCompany(server);
    const ana = await company.hire({ name: 'Añá 😀' });
    await company.schedule(ana, '2026-03-02', '08:00', '16:00');
    await ana.work('2026-03-02T08:30:00+01:00', '2026-03-02T17:00:00+01:00');

    const first = (await backUpNow(operator)).bucket.lastGood;
    expect(readFileSync(join(bucket.folder, first.name), 'latin1')).toMatch(/^age-encryption.org\/v1\n-> scrypt /);
    const earlier = Array.from({ length: 24 }, (_, day) => first.name.replace('20260302', String(20260101 + day)));
    for (const name of [...earlier, 'notes.txt']) writeFileSync(join(bucket.folder, name), 'x');
    await server.travelTo(server.now() + HOUR);
    await runJob(server.service, 'bucket');
    const [{ lastGood }] = (await operator.api.operator.overview()).backups;
    expect(readdirSync(bucket.folder).sort()).toEqual(['notes.txt', ...earlier.slice(2), first.name, lastGood.name]);

    const latest = await restoreAfresh(['--from-bucket'], env);
    expect(latest.stdout).toMatch(lastGood.name);
    expect(await latest.tables()).toEqual(await tablesOf(location));

    writeFileSync(join(bucket.folder, `${nameFor('timekeeping', 'another key', server.now())}.age`), 'x');
    expect((await restoreAfresh(['--from-bucket'], env)).stderr).toMatch(/several installations/);
  });

  it.skipIf(process.env.TEST_POSTGRES_URL)('one that fails, lies or hangs holds up nothing', SLOW, async () => {
    let answer = (response) => response.writeHead(503).end('<h1>Down</h1>');
    const s3 = createServer((request, response) => request.resume().on('end', () => answer(response)));
    await once(s3.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => s3.close().closeAllConnections());
    const { server, operator } = await operatedServer(bucketSettings(`http://127.0.0.1:${s3.address().port}/acme`));
    const { owner } = await foundCompany(server);

    const down = await backUpNow(operator);
    expect([down.folder.failure, down.bucket.lastGood]).toEqual([null, null]);
    expect(down.bucket.failure.message).toMatch('status 503');
    expect(Date.parse(down.bucket.nextAt) - server.now()).toBe(MINUTE);

    answer = (response) => response.end('<Fine/>');
    const lying = await backUpNow(operator);
    expect([lying.bucket.lastGood, lying.bucket.failure.message]).toEqual([null, expect.stringMatching('not list it')]);

    const hanging = Promise.withResolvers();
    answer = hanging.resolve;
    await operator.api.operator.backUp();
    await hanging.promise;
    expect((await owner.punch('in', server.now())).state).toBe('counted');
    await server.restart(() => expect(readdirSync(folderOf(server))).toEqual([down.folder.lastGood.name]));
    expect((await operator.api.operator.overview()).backups[1].underWay).toBe(true);
  });
});
