import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { progress } from './run.js';

const HEARTBEAT_MS = 5000;
const ABANDONED_AFTER_MS = 120000;

/**
 * Runs `work` while no other process does so for the same folder. A killed holder blocks nobody.
 *
 * Each contender leaves a claim named after its process and goes ahead only if it then sees no other live claim,
 * so there is never a shared lock file that two processes could both decide to take over.
 * @template T
 * @param {string} folder
 * @param {() => Promise<T>} work
 * @returns {Promise<T>}
 */
export async function withLock(folder, work) {
  mkdirSync(folder, { recursive: true });
  const own = String(process.pid);
  const claim = () => writeFileSync(join(folder, own), String(Date.now()));
  const withdraw = () => rmSync(join(folder, own), { force: true });

  for (let attempt = 0; ; attempt++) {
    claim();
    const rival = readdirSync(folder).find((pid) => pid !== own && isLive(folder, pid));
    if (!rival) break;
    withdraw();
    if (attempt === 5) progress(`Waiting for process ${rival}, which is setting up the same thing…`);
    await new Promise((resolve) => setTimeout(resolve, 50 + Math.random() * 150));
  }

  const heartbeat = setInterval(claim, HEARTBEAT_MS);
  try {
    return await work();
  } finally {
    clearInterval(heartbeat);
    withdraw();
  }
}

/** The heartbeat tells a holder from a stranger that was given its process id. @param {string} folder @param {string} pid */
function isLive(folder, pid) {
  const stats = statSync(join(folder, pid), { throwIfNoEntry: false });
  if (!stats || Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS) return false;
  try {
    return process.kill(Number(pid), 0);
  } catch (error) {
    return /** @type {NodeJS.ErrnoException} */ (error).code === 'EPERM';
  }
}
