import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, mkdirSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { startPostgres } from '../../../../scripts/testing/postgres.js';
import { sqliteFileIn } from '../../src/database/open.ts';
import { scratchFolder } from '../support/backup.ts';
import { clientFor, foundCompany } from '../support/index.ts';
import { IS_LONG, report, sized, TIME_LIMIT } from './support/form.ts';
import { expectNothingLost } from './support/nothing-lost.ts';
import { hireMany, keepPunching } from './support/phones.ts';
import { serve } from './support/processes.ts';

const ROUNDS = sized(1, 10);
/** In the long form, enough to start SQLite's punch thread. */
const PHONES = sized(8, 24);
const FULL = '503 STORAGE_FULL, retry after 30';
const DISK_BYTES = 128 * 2 ** 20;
const onPostgres = Boolean(process.env.TEST_POSTGRES_URL);

/** A real file system of the test's own, which a file of ballast fills. */
function smallDisk(skip) {
  const folder = scratchFolder();
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', folder]).status === 0;
  if (!mounted) skip('Mounting a tmpfs needs root on Linux.');
  onTestFinished(() => void execFileSync('umount', ['--lazy', folder]));
  const ballast = join(folder, 'ballast');
  return {
    location: { dataDir: folder },
    fill: () => expect(() => writeFileSync(ballast, Buffer.alloc(DISK_BYTES), { flag: 'a' })).toThrow('ENOSPC'),
    makeRoom: () => rmSync(ballast),
  };
}

/** No file of the server's may grow, its log included. */
function fileSizeLimit(skip) {
  if (spawnSync('prlimit', ['--version']).error) skip('This needs prlimit, from util-linux.');
  const dataDir = scratchFolder();
  const limit = ({ child }, size) => execFileSync('prlimit', ['--pid', `${child.pid}`, `--fsize=${size}:`]);
  return {
    location: { dataDir },
    fill(server) {
      const { size } = statSync(sqliteFileIn(dataDir));
      truncateSync(server.logFile, Math.max(size, statSync(server.logFile).size));
      limit(server, size);
    },
    makeRoom: (server) => limit(server, 'unlimited'),
  };
}

/** PostgreSQL's tables are on the small disk. When its log has no room it stops, which is another test. */
async function smallTablespace(skip) {
  if (!IS_LONG) skip('Only in the long form.');
  const disk = smallDisk(skip);
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const folder = join(disk.location.dataDir, 'tables');
  mkdirSync(folder);
  chownSync(folder, postgres.owner.uid, postgres.owner.gid);
  const admin = new pg.Client(postgres.url);
  await admin.connect();
  await admin.query(`create tablespace small location '${folder}'`);
  await admin.query('create database small tablespace small').finally(() => admin.end());
  return { ...disk, location: { ...disk.location, databaseUrl: new URL('/small', postgres.url).href } };
}

/** Each is a read to its caller, though it would like to note something. */
async function expectReadsToGoOn(server, { owner, companyId }, apiKey: string) {
  // Enough of them to use up any room that was too small for a punch.
  for (let renewal = 0; renewal < 40; renewal++) {
    owner.session = await server.anonymous.api.accounts.refresh({ refreshToken: owner.session.refreshToken });
  }
  for (const token of [owner.session.token, apiKey]) {
    expect((await clientFor(server.url, token).api.status.list({ companyId })).members).toHaveLength(PHONES + 1);
  }
  expect(await server.anonymous.http('GET', '/ready')).toMatchObject({ status: 200, body: { status: 'storage_full' } });
}

const DISKS = onPostgres
  ? { 'a full tablespace': smallTablespace }
  : { 'a full disk': smallDisk, 'a limit on file size': fileSizeLimit };

it.for(Object.keys(DISKS))(
  'refuses punches and serves reads on %s, until there is room',
  TIME_LIMIT,
  async (name, { skip }) => {
    const { location, fill, makeRoom } = await DISKS[name](skip);
    let server = await serve(location);
    const company = await foundCompany(server);
    const { owner, companyId } = company;
    const { key } = await owner.api.apiKeys.create({ companyId, name: 'Payroll', scopes: ['timesheets'] });
    const phones = keepPunching(await hireMany(company, PHONES), server.url);

    for (let round = 0; round < ROUNDS; round++) {
      await phones.progress(5);
      fill(server);
      await phones.meet(FULL, 24);
      await expectReadsToGoOn(server, company, key);
      makeRoom(server);
    }
    await phones.progress(5);
    expect(Object.keys(phones.outcomes).sort()).toEqual([FULL, 'counted']);

    if (IS_LONG) {
      fill(server);
      await phones.meet(FULL, 24);
      await server.kill();
      server = await serve(location, { port: server.port });
      // A limit on file size ended with its process. A disk is still full.
      fill(server);
      await phones.meet(FULL, 24);
      await expectReadsToGoOn(server, company, key);
      makeRoom(server);
    }

    const acknowledged = await phones.finish();
    await expectNothingLost(location, company, acknowledged);
    report(
      `${name}: filled ${ROUNDS + 1} times, ${acknowledged.length} punches, ${phones.outcomes[FULL]} answers of 503`,
    );
  },
);
