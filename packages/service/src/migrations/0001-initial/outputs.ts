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

  await companyTable(schema, 'exports')
    .addColumn('id', 'text', key)
    .addColumn('requestedBy', 'text', refersTo('people'))
    .addColumn('format', 'text', required)
    .addColumn('from', 'text', required)
    .addColumn('to', 'text', required)
    .addColumn('branchId', 'text')
    .addColumn('teamId', 'text')
    .addColumn('membershipIds', 'text')
    .addColumn('status', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('dueAt', 'bigint')
    .addColumn('dayCount', 'integer')
    .addColumn('unresolvedDayCount', 'integer')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(schema, 'exports', 'requestedBy').execute();
  await index(schema, 'exports', 'dueAt').execute();
}
