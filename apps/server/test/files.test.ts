import { randomBytes } from 'node:crypto';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { filesFolderIn } from '../src/platform/files.ts';
import { useServer } from './support/index.ts';

const server = useServer();
const AS = { name: 'hours.csv', type: 'text/csv' };

async function* threeMegabytes(written: Buffer[] = []) {
  for (let piece = 0; piece < 6; piece++) yield written[written.push(randomBytes(512 * 1024)) - 1];
}

it('gives back a large file as it was written, streamed or whole', async () => {
  const { files } = server.service;
  const written = [];
  await files.write('large', threeMegabytes(written));
  const file = await files.open('large', AS);
  const whole = Buffer.concat(written);
  expect({ name: file.name, type: file.type, size: file.size }).toEqual({ ...AS, size: whole.length });
  expect(whole.equals(await buffer(file.stream()))).toBe(true);
  expect(whole.equals(Buffer.from(await file.arrayBuffer()))).toBe(true);
});

it.runIf(process.env.TEST_POSTGRES_URL)(
  'fails a download whose file is written again, and mixes no pieces',
  async () => {
    const { files } = server.service;
    await files.write('replaced', threeMegabytes());
    const file = await files.open('replaced', AS);
    await files.write('replaced', threeMegabytes());
    await expect(file.arrayBuffer()).rejects.toThrow();
  },
);

it.skipIf(process.env.TEST_POSTGRES_URL)('removes with a file what a killed server left of it', async () => {
  const { files } = server.service;
  const folder = filesFolderIn(server.dataDir);
  await files.write('cut', threeMegabytes());
  writeFileSync(join(folder, 'cut.part'), 'Ana Ruiz,2026-03-02');
  await files.remove('cut');
  expect(readdirSync(folder).filter((name) => name.startsWith('cut'))).toEqual([]);
});
