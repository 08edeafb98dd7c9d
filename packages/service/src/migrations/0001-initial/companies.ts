import { companyTable, index, key, mayReferTo, refersTo, required, type Schema } from '../builders.ts';

export async function createCompanyTables(schema: Schema) {
  const namedTable = (name: string) =>
    companyTable(schema, name).addColumn('id', 'text', key).addColumn('name', 'text', required);

  await schema
    .createTable('companies')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('mapProvider', 'text', required)
    .addColumn('mapboxToken', 'text')
    .addColumn('rulesVersion', 'text', required)
    .addColumn('createdBy', 'text', refersTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await namedTable('branches')
    .addColumn('timeZone', 'text', required)
    .addColumn('geofenceLat', 'double precision')
    .addColumn('geofenceLng', 'double precision')
    .addColumn('geofenceRadiusM', 'integer')
    .execute();

  await namedTable('sites')
    .addColumn('branchId', 'text', refersTo('branches'))
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('radiusM', 'integer', required)
    .execute();

  await namedTable('departments').execute();

  await namedTable('teams')
    .addColumn('branchId', 'text', refersTo('branches'))
    .addColumn('departmentId', 'text', refersTo('departments'))
    .execute();

  await companyTable(schema, 'policy_changes')
    .addColumn('id', 'text', key)
    .addColumn('branchId', 'text', mayReferTo('branches'))
    .addColumn('effectiveFrom', 'text', required)
    .addColumn('fields', 'text', required)
    .addColumn('inherit', 'text', required)
    .execute();

  await index(schema, 'teams', 'departmentId').execute();
  for (const table of ['branches', 'sites', 'departments', 'teams', 'policy_changes']) {
    await index(schema, table, 'companyId').execute();
  }
}
