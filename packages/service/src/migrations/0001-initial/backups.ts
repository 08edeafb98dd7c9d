import { key, required, type Schema } from '../builders.ts';

export async function createBackupTables(schema: Schema) {
  await schema
    .createTable('backup_targets')
    .addColumn('target', 'text', key)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('claimedUntil', 'bigint', required)
    .addColumn('lastGood', 'text')
    .addColumn('failure', 'text')
    .addColumn('failuresInARow', 'integer', required)
    .execute();
}
