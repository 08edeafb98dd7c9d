import { sql } from 'kysely';
import { index, type Schema } from '../builders.ts';

export async function createAuditLogIndexes(schema: Schema) {
  // A punch adds to none of these. `audit-log/page.ts` repeats the condition word for word, or they would go unused.
  const withoutPunches = (...columns: string[]) =>
    index(schema, 'audit_entries', ...columns)
      .where(sql<boolean>`action <> 'punch.recorded' and action <> 'job.switched'`)
      .execute();
  await withoutPunches('companyId', 'action', 'at', 'chainId', 'seq');
  await withoutPunches('actorId', 'action', 'at', 'chainId', 'seq');
  await withoutPunches('chainId', 'action', 'at', 'seq');
  await withoutPunches('chainId', 'actorId', 'action', 'at', 'seq');

  await schema.alterTable('corrections').addColumn('effectMin', 'integer').execute();
  await index(schema, 'corrections', 'companyId', 'decidedAt').execute();
}
