import { companyTable, index, mayReferTo, refersTo, required, type Schema } from '../builders.ts';

export async function createAuditorTables(schema: Schema) {
  await companyTable(schema, 'auditors')
    .addColumn('personId', 'text', (column) => refersTo('people')(column).primaryKey())
    .addColumn('branchId', 'text', (column) => mayReferTo('branches')(column).onDelete('cascade'))
    .addColumn('endsAt', 'bigint', required)
    .addColumn('seesCoordinates', 'integer', required)
    .addColumn('seesPayrollDetails', 'integer', required)
    .addColumn('acceptedAt', 'bigint')
    .addColumn('tokenHash', 'text', (column) => column.unique())
    .addColumn('linkExpiresAt', 'bigint')
    .execute();
  await index(schema, 'auditors', 'companyId').execute();
}
