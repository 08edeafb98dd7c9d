import { existsSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, join, resolve } from 'node:path';
import { withLock } from './lock.js';
import { progress, run, SetupError } from './run.js';

/**
 * @typedef {object} CondaSource
 * @property {string} spec The conda-forge package, such as `nodejs=24`.
 * @property {string} folder Its folder in the cache.
 * @property {string} advice What to install by hand where micromamba is missing.
 * @property {string} [cache] The cache to use when TIMEKEEPING_CACHE_DIR names none.
 */

/** @param {string} name @param {string[]} [folders] */
export function onPath(name, folders = (process.env.PATH || '').split(delimiter)) {
  const file = process.platform === 'win32' ? `${name}.exe` : name;
  return folders
    .filter(Boolean)
    .map((folder) => resolve(folder, file))
    .find((path) => existsSync(path) && statSync(path).isFile());
}

/** The path of a program: the one on PATH, or else conda-forge's. @param {string} name @param {CondaSource} source */
export async function findProgram(name, source) {
  return onPath(name) || fromConda(name, source);
}

/** The path of a program in a conda-forge package, which is downloaded once. @param {string} name @param {CondaSource} source */
export async function fromConda(name, { spec, folder, advice, cache }) {
  const userCache = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'timekeeping');
  const prefix = resolve(process.env.TIMEKEEPING_CACHE_DIR || cache || userCache, folder);
  // A conda folder holds its own absolute path, so it can't be filled elsewhere and renamed when complete.
  const unfinished = `${prefix}.unfinished`;
  const installed = () => {
    const path = onPath(name, [join(prefix, 'bin'), prefix, join(prefix, 'Library', 'bin')]);
    return existsSync(unfinished) ? undefined : path;
  };

  if (!installed()) {
    const micromamba = onPath('micromamba');
    if (!micromamba) {
      throw new SetupError(`${advice} With micromamba on PATH (https://mamba.readthedocs.io), it is fetched for you.`);
    }
    await withLock(`${prefix}.lock`, async () => {
      if (installed()) return;
      progress(`Fetching ${spec} from conda-forge into ${prefix}…`);
      writeFileSync(unfinished, '');
      rmSync(prefix, { recursive: true, force: true });
      await run(micromamba, ['create', '-qy', '-p', prefix, '--override-channels', '-c', 'conda-forge', spec]);
      rmSync(unfinished);
    });
  }

  const path = installed();
  if (!path) throw new SetupError(`conda-forge's ${spec} has no program named ${name}. ${advice}`);
  return path;
}
