import { spawn } from 'node:child_process';
import { fromConda } from './programs.js';
import { progress, SetupError } from './run.js';

// Node 22.14 and 23.6 brought it. Without it, better-sqlite3 crashes the process with no message.
const MINIMUM_NODE_API = 10;
/** @type {NodeJS.Signals[]} */
const FORWARDED_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const PARENT_CHECK_MS = 100;

/**
 * Calls `main` with the command line's arguments, under a Node that is new enough.
 * @param {(args: string[]) => Promise<unknown>} main
 */
export function launch(main) {
  stopWithParent();
  const isNewEnough = Number(process.versions.napi) >= MINIMUM_NODE_API;
  (isNewEnough ? main(process.argv.slice(2)) : runAgainUnderNewerNode()).catch((error) => {
    if (!(error instanceof SetupError)) throw error;
    progress(error.message);
    process.exitCode = 1;
  });
}

async function runAgainUnderNewerNode() {
  const node = await fromConda('node', {
    spec: 'nodejs=24',
    folder: 'node24',
    advice: `Timekeeping needs Node 22.14 or newer, and this is ${process.version}. Install Node 24 (https://nodejs.org).`,
  });
  const child = spawn(node, process.argv.slice(1), {
    stdio: 'inherit',
    env: { ...process.env, TIMEKEEPING_LAUNCHER_PID: String(process.pid) },
  });
  for (const signal of FORWARDED_SIGNALS) process.on(signal, () => child.kill(signal));
  child.on('exit', (code, signal) => {
    process.exitCode = code === null ? 1 : code;
    if (signal) process.removeAllListeners(signal).kill(process.pid, signal);
  });
}

/**
 * Stops this process when a parent that only stands in for it is gone: the launcher after a SIGKILL, or the shell of
 * `npm start`, which passes no signal on.
 */
function stopWithParent() {
  const { TIMEKEEPING_LAUNCHER_PID: launcher, npm_lifecycle_event: script, npm_package_name: owner } = process.env;
  delete process.env.TIMEKEEPING_LAUNCHER_PID;
  if (!launcher && !(script === 'start' && owner === 'timekeeping')) return;

  const parent = Number(launcher || process.ppid);
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, PARENT_CHECK_MS).unref();
}
