import { companyTable, index, key, mayReferTo, refersTo, required, type Schema } from '../builders.ts';

export async function createWorkJobTables(schema: Schema) {
  await companyTable(schema, 'work_jobs')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('code', 'text')
    .addColumn('branchId', 'text', (column) => mayReferTo('branches')(column).onDelete('set null'))
    .addColumn('siteId', 'text', (column) => mayReferTo('sites')(column).onDelete('set null'))
    .addColumn('archivedAt', 'bigint')
    .execute();
  await index(schema, 'work_jobs', 'companyId').execute();

  await companyTable(schema, 'job_switches')
    .addColumn('id', 'text', key)
    .addColumn('personId', 'text', refersTo('people'))
    .addColumn('at', 'bigint', required)
    .addColumn('jobId', 'text', mayReferTo('work_jobs'))
    .addColumn('chosenAt', 'bigint', required)
    .addColumn('madeBy', 'text', refersTo('people'))
    .execute();
  await index(schema, 'job_switches', 'personId', 'at').execute();
  await index(schema, 'job_switches', 'jobId').execute();
}
