import { problem } from '@timekeeping/contract';
import { type Migration, Migrator } from 'kysely/migration';
import type { Db } from '../db/database.ts';
import { initial } from './0001-initial/index.ts';

/** A released migration never changes: add the next one. */
export const MIGRATIONS: Record<string, Migration> = { '0001-initial': initial };

/** `beforeUpgrade` runs when existing data is about to change. */
export async function migrate(db: Db, beforeUpgrade?: () => Promise<void>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const firstPending = (await migrator.getMigrations()).findIndex(({ executedAt }) => !executedAt);
  if (firstPending > 0) await beforeUpgrade?.();
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw problem('NEWER_DATA');
  }
  throw error;
}
