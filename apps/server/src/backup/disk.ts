import { readdirSync, rmdirSync, rmSync } from 'node:fs';
import { mkdir, mkdtemp, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { DAY } from '@timekeeping/rules';

const SCRATCH = '.timekeeping-unfinished-';

/** Removes `folder` and its parents up to `top`, as far as they are empty. */
function removeEmpty(folder: string, top: string): void {
  if (readdirSync(folder).length > 0) return;
  rmdirSync(folder);
  if (folder !== top) removeEmpty(dirname(folder), top);
}

/**
 * Lends a private folder inside `parent`, from which a finished file can be renamed into place. It goes when the work
 * or the process ends, and so does a `parent` that was made for it and got nothing.
 */
export async function withScratch<Result>(parent: string, work: (folder: string) => Promise<Result>): Promise<Result> {
  const firstMade = await mkdir(resolve(parent), { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(resolve(parent, SCRATCH));
  const removeNow = () => {
    rmSync(folder, { recursive: true, force: true });
    if (firstMade) removeEmpty(resolve(parent), firstMade);
  };
  process.once('exit', removeNow);
  try {
    return await work(folder);
  } finally {
    // Large files take long to delete, so they go first without blocking.
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    process.off('exit', removeNow);
    removeNow();
  }
}

/** Removes what a power cut left. Anything younger may be another server's work. */
export async function removeAbandonedScratch(parent: string): Promise<void> {
  for (const name of await readdir(parent)) {
    if (!name.startsWith(SCRATCH)) continue;
    const folder = join(parent, name);
    const stats = await stat(folder).catch(() => null);
    if (stats && stats.mtimeMs < Date.now() - DAY) await rm(folder, { recursive: true, force: true });
  }
}

/** The new name survives a power cut only once its folder is on disk. */
export async function renameDurably(from: string, to: string): Promise<void> {
  await rename(from, to);
  const folder = await open(dirname(to));
  await folder.sync().finally(() => folder.close());
}
