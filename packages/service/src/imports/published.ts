import { addDays, localDate } from '@timekeeping/rules';
import { sql } from 'kysely';
import type { Tx } from '../write.ts';

const published = (table: string) => {
  const importId = sql.ref(`${table}.importId`);
  return sql<boolean>`(${importId} is null or exists (
    select 1 from imports where imports.id = ${importId} and imports."publishedAt" is not null))`;
};

/** Every read of a person's punches or shifts has one of these: an import's rows count only while it is published. */
export const PUNCH_COUNTS = published('punches');
export const SHIFT_COUNTS = published('shifts');

/** Whether a change to a past day comes from an import, which is no news to anyone. */
export async function isImportedHistory(tx: Tx, { personId, date }: { personId: string; date: string }) {
  if (date >= addDays(localDate(tx.now, 'UTC'), -1)) return false;
  const unsettled = tx.db
    .selectFrom('import_people')
    .select('importId')
    .where('personId', '=', personId)
    .where('settled', '=', 0);
  return (await unsettled.executeTakeFirst()) !== undefined;
}
