import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import type { DataLocation } from '../../src/database/open.ts';
import { startTestServer } from '../support/index.ts';
import { unzipInto } from './folders.ts';

export const NO_BACKUPS = { TIMEKEEPING_BACKUP_FOLDER_DAYS: '0' };

/** Puts a format's data where a server will look for it. */
export async function unpack({ path }, { dataDir, databaseUrl }: DataLocation) {
  if (!databaseUrl) return unzipInto(dataDir, path('server.zip'));
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(gunzipSync(readFileSync(path('postgres.sql.gz'))).toString()).finally(() => client.end());
}

/** Today's server on a format's data, at the moment when that was frozen. */
export async function serverOn(format, { env = {}, fill = (location) => unpack(format, location) } = {}) {
  const server = await startTestServer({ now: format.json('server.json').now, env: { ...NO_BACKUPS, ...env }, fill });
  onTestFinished(() => server.close());
  return server;
}
