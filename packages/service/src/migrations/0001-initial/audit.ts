import { companyTable, key, mayReferTo, required, type Schema } from '../builders.ts';

export async function createAuditTables(schema: Schema) {
  await companyTable(schema, 'audit_entries')
    .addColumn('chainId', 'text', required)
    .addColumn('seq', 'integer', required)
    .addColumn('at', 'bigint', required)
    .addColumn('action', 'text', required)
    .addColumn('actorId', 'text', mayReferTo('people'))
    .addColumn('personId', 'text', mayReferTo('people'))
    .addColumn('subjectId', 'text', required)
    .addColumn('from', 'text')
    .addColumn('to', 'text')
    .addColumn('reach', 'text', required)
    .addColumn('salt', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('seal', 'text', required)
    .addColumn('data', 'text', required)
    .addColumn('records', 'text', required)
    .addPrimaryKeyConstraint('audit_entries_key', ['chainId', 'seq'])
    .execute();

  await schema
    .createTable('signing_keys')
    .addColumn('position', 'integer', key)
    .addColumn('publicKey', 'text', required)
    .addColumn('sealed', 'text', required)
    .execute();
}
