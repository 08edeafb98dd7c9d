import { companyTable, index, key, refersTo, required, type Schema } from '../builders.ts';

export async function createImportTables(schema: Schema) {
  await companyTable(schema, 'imports')
    .addColumn('id', 'text', key)
    .addColumn('requestedBy', 'text', refersTo('people'))
    .addColumn('kind', 'text', required)
    .addColumn('branchId', 'text', required)
    .addColumn('teamId', 'text')
    .addColumn('fileName', 'text', required)
    .addColumn('choices', 'text', required)
    .addColumn('preview', 'text')
    .addColumn('status', 'text', required)
    .addColumn('percentDone', 'integer', required)
    .addColumn('newCount', 'integer', required)
    .addColumn('turn', 'integer', required)
    .addColumn('tries', 'integer', required)
    .addColumn('dueAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('publishedAt', 'bigint')
    .execute();
  await index(schema, 'imports', 'companyId').execute();
  await index(schema, 'imports', 'dueAt').execute();

  await companyTable(schema, 'import_people')
    .addColumn('importId', 'text', refersTo('imports'))
    .addColumn('personId', 'text', required)
    .addColumn('membershipId', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('settled', 'integer', required)
    .addColumn('since', 'bigint')
    .addColumn('from', 'text')
    .addColumn('to', 'text')
    .addColumn('openAt', 'bigint')
    .addColumn('name', 'text')
    .addColumn('email', 'text')
    .addColumn('searchKey', 'text')
    .addColumn('employeeNumber', 'text')
    .addPrimaryKeyConstraint('import_people_key', ['importId', 'personId'])
    .execute();
  await index(schema, 'import_people', 'personId').execute();

  for (const table of ['punches', 'shifts']) await schema.alterTable(table).addColumn('importId', 'text').execute();
}
