import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { findProgram, onPath } from '../../bin/launcher/programs.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const isRoot = process.getuid?.() === 0;

// The shell stops the server and removes its files once its standard input closes, which also happens when the
// test runner is killed outright.
const SUPERVISOR = `
  trap 'rm -rf "$FOLDER"' EXIT
  trap '' PIPE
  echo "$PASSWORD" > password
  [ -d data ] || "$BIN/initdb" -D data -U postgres --pwfile password -A password -E UTF8 --no-locale --no-sync >&2 || exit
  start() { "$BIN/pg_ctl" start -w -D data -l log -o "-p $PORT $SETTINGS" >&2 || { cat log >&2; exit 1; }; }
  crash() { "$BIN/pg_ctl" stop -w -D data -m immediate > /dev/null; }
  start
  while echo ready; read -r order; do $order; done
  crash
`;
const SETTINGS = ['listen_addresses=127.0.0.1', 'unix_socket_directories=', 'max_connections=300'];
const NOT_DURABLE = ['fsync=off', 'synchronous_commit=off', 'full_page_writes=off'];

/** The folder of PostgreSQL's server programs: Debian's (which are not on PATH), those on PATH, or conda-forge's. */
async function findPostgres() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const debian = versions.sort((a, b) => Number(b) - Number(a)).map((version) => join(DEBIAN_VERSIONS, version, 'bin'));
  const initdb =
    onPath('initdb', debian) ??
    (await findProgram('initdb', {
      spec: 'postgresql',
      folder: 'postgresql',
      advice: 'Install the PostgreSQL server and put initdb on PATH.',
      // PostgreSQL refuses to run as root, and no other user can read root's home.
      cache: isRoot ? '/var/cache/timekeeping' : undefined,
    }));
  return dirname(realpathSync(initdb));
}

/**
 * Starts a throwaway PostgreSQL server on a free loopback port. A `durable` one waits for the disk, as PostgreSQL does
 * by default. With `copyOf`, it starts from what another's `saveAs` wrote.
 * @param {{ durable?: boolean, copyOf?: string }} [options]
 */
export async function startPostgres({ durable = false, copyOf } = {}) {
  const bin = await findPostgres();
  const owner = isRoot ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  const folder = mkdtempSync(join(tmpdir(), 'timekeeping-postgres-'));
  if (copyOf) cpSync(copyOf, folder, { recursive: true });
  execFileSync('chmod', ['-R', 'go=', folder]);
  if (owner) execFileSync('chown', ['-R', `${owner.uid}:${owner.gid}`, folder]);
  const port = await freePort();
  const password = copyOf ? readFileSync(join(copyOf, 'password'), 'utf8') : randomUUID();

  const supervisor = spawn('sh', ['-c', SUPERVISOR], {
    ...owner,
    cwd: folder,
    detached: true,
    env: {
      PATH: process.env.PATH,
      LC_ALL: 'C',
      BIN: bin,
      FOLDER: folder,
      PASSWORD: password,
      PORT: String(port),
      SETTINGS: [...SETTINGS, ...(durable ? [] : NOT_DURABLE)].map((setting) => `-c ${setting}`).join(' '),
    },
  });
  let log = '';
  supervisor.stderr.on('data', (chunk) => {
    log += chunk;
  });
  const closed = once(supervisor, 'close');
  const started = await Promise.race([once(supervisor.stdout, 'data').then(() => true), closed.then(() => false)]);
  if (!started) throw new Error(`PostgreSQL did not start:\n${log}`);

  /** @param {'start' | 'crash'} order */
  async function give(order) {
    supervisor.stdin.write(`${order}\n`);
    await once(supervisor.stdout, 'data');
  }

  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  return {
    url,
    pid: () => Number.parseInt(readFileSync(join(folder, 'data/postmaster.pid'), 'utf8'), 10),
    /** @param {string} target */
    saveAs(target) {
      execFileSync(join(bin, 'pg_basebackup'), ['-d', url, '-D', join(target, 'data'), '-c', 'fast', '--no-sync']);
      writeFileSync(join(target, 'password'), password);
    },
    owner,
    /** Stops it with no checkpoint, so that `start` has to recover from the log. */
    crash: () => give('crash'),
    start: () => give('start'),
    async stop() {
      supervisor.stdin.end();
      await closed;
    },
  };
}

/** @param {'-u' | '-g'} kind */
function idOfNobody(kind) {
  return Number(execFileSync('id', [kind, 'nobody'], { encoding: 'utf8' }));
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = /** @type {import('node:net').AddressInfo} */ (server.address());
  await once(server.close(), 'close');
  return port;
}
