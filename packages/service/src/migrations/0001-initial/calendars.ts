import { companyTable, refersTo, required, type Schema } from '../builders.ts';

export async function createCalendarTables(schema: Schema) {
  await companyTable(schema, 'calendar_links')
    .addColumn('personId', 'text', (column) => refersTo('people')(column).primaryKey())
    .addColumn('tokenHash', 'text', (column) => required(column).unique())
    .addColumn('createdAt', 'bigint', required)
    .execute();
}
