import { execFile } from 'node:child_process';
import { devNull } from 'node:os';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { connectPostgres } from '../database/postgres.ts';

type Tool = 'pg_dump' | 'pg_restore';

/** The restored tables belong to whoever restores them. */
const PORTABLE = ['--no-owner', '--no-privileges'];

async function run(tool: Tool, args: string[], env = {}): Promise<string> {
  const running = promisify(execFile)(tool, args, { env: { ...process.env, ...env } });
  const stop = () => running.child.kill();
  process.once('exit', stop);
  try {
    return (await running).stdout;
  } catch (error) {
    const { code, stderr } = error as { code?: unknown; stderr?: string };
    if (code === 'ENOENT') throw new Error(`${tool} is not on PATH. Install PostgreSQL’s client tools.`);
    throw new Error(stderr?.trim() || `${tool} was cut off.`);
  } finally {
    process.off('exit', stop);
  }
}

/** Anyone on the machine can read a command line, so the password goes in the environment. */
function runOn(databaseUrl: string, tool: Tool, args: string[]) {
  const url = new URL(databaseUrl);
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  // Not through `searchParams`, which would spell a space as "+". The second is a setting of the Node driver alone.
  const parameters = url.search.slice(1).split('&');
  url.search = parameters.filter((parameter) => !/^(password|uselibpqcompat)=/.test(parameter)).join('&');
  return run(tool, [...args, '--no-password', `--dbname=${url.href}`], password ? { PGPASSWORD: password } : {});
}

async function versionOf(tool: Tool, atLeast: number): Promise<number> {
  const version = Number(/\d+/.exec(await run(tool, ['--version'])));
  if (version >= atLeast) return version;
  throw new Error(`${tool} ${version} is too old. Put PostgreSQL’s client tools of version ${atLeast} on PATH.`);
}

async function describe(databaseUrl: string) {
  const db = connectPostgres(databaseUrl);
  const query = sql<{ version: number; tables: number }>`
    select current_setting('server_version_num')::int / 10000 as version,
      (select count(*) from pg_tables where schemaname = current_schema()) as tables`;
  const [{ version = 0, tables = 0 } = {}] = (await query.execute(db).finally(() => db.destroy())).rows;
  return { version, tables };
}

/** Gives the major version of the tool, which is the oldest that can read the dump. */
export async function dumpPostgres(databaseUrl: string, to: string): Promise<number> {
  const version = await versionOf('pg_dump', (await describe(databaseUrl)).version);
  await runOn(databaseUrl, 'pg_dump', ['--format=custom', '--compress=0', ...PORTABLE, `--file=${to}`]);
  await run('pg_restore', [`--file=${devNull}`, to]);
  return version;
}

export const hasTables = async (databaseUrl: string) => (await describe(databaseUrl)).tables > 0;

/** All of it or nothing. */
export async function loadPostgres(databaseUrl: string, dump: string, dumpVersion = 0): Promise<void> {
  await versionOf('pg_restore', dumpVersion);
  await runOn(databaseUrl, 'pg_restore', ['--single-transaction', ...PORTABLE, dump]);
}
