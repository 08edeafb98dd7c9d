import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/**
 * A digest of the names and contents of files and folders. Paths that don't exist count as empty.
 * @param {string} base
 * @param {string[]} paths Relative to `base`.
 */
export function digest(base, paths) {
  const hash = createHash('sha1');
  /** @param {string} path */
  const add = (path) => {
    const absolute = join(base, path);
    const stats = statSync(absolute, { throwIfNoEntry: false });
    if (stats?.isDirectory()) for (const name of readdirSync(absolute).sort()) add(`${path}/${name}`);
    else if (stats) hash.update(`${path}\0${stats.size}\0`).update(readFileSync(absolute));
  };
  for (const path of paths) add(path);
  return hash.digest('hex');
}

/** Whether a stamp file records this digest. @param {string} file @param {string} expected */
export function isStamped(file, expected) {
  return existsSync(file) && readFileSync(file, 'utf8') === expected;
}
