import { companyTable, index, key, refersTo, required, type Schema } from '../builders.ts';

export async function createOutputTables(schema: Schema) {
  await companyTable(schema, 'alerts')
    .addColumn('id', 'text', key)
    .addColumn('recipientId', 'text', refersTo('people'))
    .addColumn('membershipId', 'text', refersTo('memberships'))
    .addColumn('date', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('readAt', 'bigint')
    .addColumn('resolvedAt', 'bigint')
    .addUniqueConstraint('each_alert_once', ['membershipId', 'date', 'kind', 'subjectId', 'recipientId'])
    .execute();
  await index(schema, 'alerts', 'recipientId', 'id').execute();
}
