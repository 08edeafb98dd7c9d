import { sql } from 'kysely';
import { companyTable, index, key, mayReferTo, refersTo, required, type Schema } from '../builders.ts';

export async function createPrivacyTables(schema: Schema) {
  await companyTable(schema, 'privacy_settings')
    .addColumn('retentionYears', 'integer', required)
    .addColumn('coordinateDays', 'integer')
    .addColumn('coordinatesDueAt', 'bigint')
    .addPrimaryKeyConstraint('privacy_settings_key', ['companyId'])
    .execute();

  await companyTable(schema, 'deletion_requests')
    .addColumn('id', 'text', key)
    .addColumn('personId', 'text', refersTo('people'))
    .addColumn('membershipId', 'text', refersTo('memberships'))
    .addColumn('userId', 'text', mayReferTo('users'))
    .addColumn('status', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('tokenHash', 'text', (column) => column.unique())
    .addColumn('createdAt', 'bigint', required)
    .addColumn('decidedBy', 'text', mayReferTo('people'))
    .addColumn('decidedAt', 'bigint')
    .addColumn('compactedAt', 'bigint')
    .addColumn('purgedAt', 'bigint')
    .execute();
  for (const column of ['companyId', 'personId', 'userId', 'status']) {
    await index(schema, 'deletion_requests', column).execute();
  }

  // Without these, the purge would read each of these tables whole for every row that they could refer to.
  await index(schema, 'punches', 'correctionId').where(sql.ref('correctionId'), 'is not', null).execute();
  await index(schema, 'punch_voids', 'correctionId').execute();
  await index(schema, 'open_findings', 'punchId').execute();
}
