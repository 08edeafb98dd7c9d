import { existsSync } from 'node:fs';
import { sqliteFileIn } from '../database/open.ts';
import { openInstallation } from '../installation.ts';
import { readSettings } from '../settings.ts';

/** A mistyped folder must not become a new installation. */
export async function openExisting(dataDir: string) {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl && !existsSync(sqliteFileIn(dataDir)))
    throw new Error(`${dataDir} holds no Timekeeping data.`);
  return openInstallation({ dataDir, settings });
}
