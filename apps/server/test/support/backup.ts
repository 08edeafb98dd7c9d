import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { firstRunLink } from '@timekeeping/service';
import { sql } from 'kysely';
import { onTestFinished, vi } from 'vitest';
import { findProgram } from '../../../../bin/launcher/programs.js';
import { freePort } from '../../../../scripts/testing/postgres.js';
import { readSnapshot } from '../../src/database/open.ts';
import { signUp } from './company.ts';
import { startTestServer } from './server.ts';

const MAIN = fileURLToPath(new URL('../../src/main.ts', import.meta.url));
const databaseUrl = process.env.TEST_POSTGRES_URL;

// The client tools beside the tests' PostgreSQL are not always on PATH. The server's own backups need them too.
if (databaseUrl) {
  const query = sql<{ setting: string }>`select setting from pg_config where name = 'BINDIR'`;
  const { rows } = await readSnapshot({ dataDir: '', databaseUrl }, (db) => query.execute(db));
  process.env.PATH = rows[0].setting + delimiter + process.env.PATH;
}

/** Starts the command line with no settings but `env`. */
export function start(args: string[], env = {}, main = MAIN) {
  const ended = Promise.withResolvers();
  const options = { env: { PATH: process.env.PATH, NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE, ...env } };
  const child = execFile(process.execPath, [main, ...args], options, (error, stdout, stderr) =>
    ended.resolve({ failed: Boolean(error), stdout, stderr }),
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, ended: ended.promise };
}

export const timekeeping = (args: string[], env = {}) => start(args, env).ended;

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'timekeeping-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Every row of every table, but for what a restore resets on purpose. */
export const tablesOf = (location) =>
  readSnapshot(location, async (db) => {
    const tables = {};
    for (const { name } of await db.introspection.getTables({ withInternalKyselyTables: true })) {
      if (name === 'backup_targets') continue;
      const rows = await db.selectFrom(name).selectAll().execute();
      tables[name] = rows
        .filter((row) => row.name !== 'dataEpoch' && row.name !== 'restoredFrom')
        .map((row) => JSON.stringify(row))
        .sort();
    }
    return tables;
  });

/** Asks for a backup as the operator does, and gives the state of each target once it is over. */
export async function backUpNow({ api }) {
  await api.operator.backUp();
  const finished = async () => {
    const { backups } = await api.operator.overview();
    return !backups.some(({ underWay }) => underWay) && Object.fromEntries(backups.map((each) => [each.target, each]));
  };
  return vi.waitUntil(finished, { timeout: 60_000, interval: 100 });
}

/** A server of one test's own, with its operator. */
export async function operatedServer(env = {}) {
  const server = await startTestServer({ now: '2026-03-02T06:00:00+01:00', env });
  onTestFinished(() => server.close());
  const location = { dataDir: server.dataDir, databaseUrl: server.settings.databaseUrl };
  return {
    server,
    location,
    operator: await signUp(server, { setupToken: (await firstRunLink(server.service)).secret }),
  };
}

export const bucketSettings = (url: string) => ({
  TIMEKEEPING_BACKUP_BUCKET_URL: url,
  TIMEKEEPING_BACKUP_ACCESS_KEY_ID: 'test-key',
  TIMEKEEPING_BACKUP_SECRET_ACCESS_KEY: 'test-secret',
  TIMEKEEPING_BACKUP_PASSPHRASE: 'six quiet herons wade ashore',
});

/** A real S3 server on loopback, whose objects are the files in `folder`. Without one, only CI fails. */
export async function startBucket(skip: (reason: string) => never) {
  const source = { spec: 'rclone', folder: 'rclone', advice: 'Install rclone, which the bucket tests use as S3.' };
  const rclone = await findProgram('rclone', source).catch((error) => {
    if (process.env.CI === 'true') throw error;
    console.warn(error.message);
    return skip(error.message);
  });
  const root = scratchFolder();
  const folder = join(root, 'acme', 'time');
  mkdirSync(folder, { recursive: true });
  const address = `127.0.0.1:${await freePort()}`;
  const options = ['--addr', address, '--auth-key', 'test-key,test-secret', '--dir-cache-time', '0s', '--config', ''];
  const child = spawn(rclone, ['serve', 's3', root, ...options], { stdio: 'ignore', env: { HOME: root } });
  const exited = once(child, 'exit');
  onTestFinished(async () => void (child.kill('SIGKILL') && (await exited)));
  await vi.waitFor(() => fetch(`http://${address}`), { timeout: 20_000 });
  return { folder, env: bucketSettings(`http://${address}/acme/time`) };
}
