import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { JOBS } from '@timekeeping/service';
import { expect } from 'vitest';
import type { TestServer } from './server.ts';

export const GRANTED = { status: 'done', reason: 'Done as you asked' };

/** Waits until the server has finished every erasure of the company. */
export const erasuresDone = (server: TestServer, { companyId, owner }) =>
  expect
    .poll(
      async () => {
        await JOBS.erasures.run(server.service);
        return (await owner.api.privacy.overview({ companyId })).requests.map(({ status }) => status);
      },
      { timeout: 20_000 },
    )
    .not.toContain('erasing');

export async function askAndErase(server: TestServer, company, member) {
  const request = await member.api.privacy.request({ companyId: company.companyId });
  await company.owner.api.privacy.decide({ id: request.id, ...GRANTED });
  await erasuresDone(server, company);
  return request;
}

/** The tables in which any row has one of the markers. */
export async function tablesHolding({ service }: TestServer, markers: (string | number)[]) {
  const { db } = service.store;
  const found = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    const text = rows
      .flatMap((row) => Object.values(row).map((cell) => (cell instanceof Uint8Array ? Buffer.from(cell) : cell)))
      .join('\n');
    if (markers.some((marker) => text.includes(String(marker)))) found.push(name);
  }
  return found.sort();
}

/** As SQLite stores it. */
function bytesOf(marker: string | number) {
  if (typeof marker === 'string') return Buffer.from(marker);
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(marker);
  return bytes;
}

/** Each file of the data folder with each marker whose bytes are in it. Backups are compressed, and so not searched. */
export async function filesHolding({ dataDir }: TestServer, markers: (string | number)[]) {
  const found = [];
  for (const entry of await readdir(dataDir, { recursive: true, withFileTypes: true })) {
    const path = relative(dataDir, join(entry.parentPath, entry.name));
    if (!entry.isFile() || path.startsWith('backups') || path.endsWith('-shm')) continue;
    const bytes = await readFile(join(dataDir, path));
    found.push(...markers.filter((marker) => bytes.includes(bytesOf(marker))).map((marker) => `${path}: ${marker}`));
  }
  return found;
}
