import { randomUUID } from 'node:crypto';
import { existsSync, openAsBlob } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Files } from '@timekeeping/service';

export const filesFolderIn = (dataDir: string) => join(dataDir, 'files');

export function filesIn(dataDir: string): Files {
  const folder = filesFolderIn(dataDir);
  const pathOf = (id: string) => join(folder, id);
  return {
    async write(id, chunks) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      const draft = pathOf(`${id}.${randomUUID()}.part`);
      try {
        await writeFile(draft, chunks, { mode: 0o600, flush: true });
        await rename(draft, pathOf(id));
      } finally {
        await rm(draft, { force: true });
      }
    },
    open: async (id, { name, type }) =>
      existsSync(pathOf(id)) ? new File([await openAsBlob(pathOf(id))], name, { type }) : null,
    remove: (id) => rm(pathOf(id), { force: true }),
  };
}
