import { companyTable, index, key, refersTo, required, type Schema } from '../builders.ts';

export async function createExportTables(schema: Schema) {
  await companyTable(schema, 'exports')
    .addColumn('id', 'text', key)
    .addColumn('requestedBy', 'text', refersTo('people'))
    .addColumn('format', 'text', required)
    .addColumn('from', 'text', required)
    .addColumn('to', 'text', required)
    .addColumn('branchId', 'text')
    .addColumn('teamId', 'text')
    .addColumn('personId', 'text')
    .addColumn('language', 'text', required)
    .addColumn('settings', 'text', required)
    .addColumn('membershipIds', 'text')
    .addColumn('seesCoordinates', 'integer', required)
    .addColumn('seesPayrollDetails', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('percentDone', 'integer', required)
    .addColumn('tries', 'integer', required)
    .addColumn('dueAt', 'bigint')
    .addColumn('dayCount', 'integer')
    .addColumn('unresolvedDayCount', 'integer')
    .addColumn('notices', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(schema, 'exports', 'requestedBy').execute();
  await index(schema, 'exports', 'dueAt').execute();

  await companyTable(schema, 'payroll_settings')
    .addColumn('settings', 'text', required)
    .addPrimaryKeyConstraint('one_payroll_setup_per_company', ['companyId'])
    .execute();
}
