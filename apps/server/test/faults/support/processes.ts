import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { clientFor, freshData } from '../../support/index.ts';

const MAIN = fileURLToPath(new URL('../../../src/main.ts', import.meta.url));
const PRELOAD = new URL('preload.js', import.meta.url).href;
/** Halves the time that a server takes to start from its source. */
const COMPILE_CACHE = fileURLToPath(new URL('../../../../../node_modules/.cache/node', import.meta.url));

/** An empty installation, on the database of this run of the tests. */
export async function freshLocation() {
  const { dataDir, DATABASE_URL, remove } = await freshData();
  onTestFinished(remove);
  return { dataDir, databaseUrl: DATABASE_URL };
}

/** `timekeeping serve` in a process of its own, which logs to a file beside its data. */
export async function serve({ dataDir, databaseUrl }, { port = 0, env = {} } = {}) {
  const logFile = join(dataDir, 'server.log');
  const log = openSync(logFile, 'a');
  const child = spawn(process.execPath, ['--import', PRELOAD, MAIN, 'serve', '--port', `${port}`, '--data', dataDir], {
    stdio: ['ignore', 'pipe', log],
    env: {
      NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE ?? COMPILE_CACHE,
      DATABASE_URL: databaseUrl,
      TIMEKEEPING_SIGN_UP: 'open',
      TIMEKEEPING_BACKUP_FOLDER_DAYS: '0',
      ...env,
    },
  });
  closeSync(log);
  const exited = once(child, 'exit');
  const kill = async () => void (child.kill('SIGKILL') && (await exited));
  const logged = () => readFileSync(logFile, 'utf8');
  onTestFinished(kill);

  const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
  const [url] = /http:\S+/.exec(greeting) ?? [];
  if (!url) throw new Error(`The server did not start:\n${logged()}`);
  return { url, port: Number(new URL(url).port), anonymous: clientFor(url), child, kill, logged, logFile };
}

/** Two servers on PostgreSQL. SQLite has one, which then stands for both. */
export async function servePair(location) {
  const [first, second = first] = await Promise.all([
    serve(location),
    ...(location.databaseUrl ? [serve(location)] : []),
  ]);
  return [first, second];
}
