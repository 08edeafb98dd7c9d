import { existsSync, openAsBlob } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Files } from '@timekeeping/service';

export const filesFolderIn = (dataDir: string) => join(dataDir, 'files');

export function filesIn(dataDir: string): Files {
  const folder = filesFolderIn(dataDir);
  const pathOf = (id: string) => join(folder, id);
  // One name, so that what a killed server left half written is replaced or removed with its file.
  const draftOf = (id: string) => pathOf(`${id}.part`);
  return {
    async write(id, chunks) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      const draft = draftOf(id);
      try {
        await writeFile(draft, chunks, { mode: 0o600, flush: true });
        await rename(draft, pathOf(id));
      } finally {
        await rm(draft, { force: true });
      }
    },
    open: async (id, { name, type }) =>
      existsSync(pathOf(id)) ? new File([await openAsBlob(pathOf(id))], name, { type }) : null,
    async remove(id) {
      await rm(draftOf(id), { force: true });
      await rm(pathOf(id), { force: true });
    },
  };
}
