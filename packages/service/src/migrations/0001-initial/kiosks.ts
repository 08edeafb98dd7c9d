import { companyTable, index, key, refersTo, required, type Schema } from '../builders.ts';

export async function createKioskTables(schema: Schema) {
  await companyTable(schema, 'kiosks')
    .addColumn('id', 'text', key)
    .addColumn('branchId', 'text', (column) => refersTo('branches')(column).onDelete('cascade'))
    .addColumn('name', 'text', required)
    .addColumn('codeHash', 'text', (column) => column.unique())
    .addColumn('codeExpiresAt', 'bigint')
    .addColumn('secretHash', 'text', (column) => column.unique())
    .addColumn('lastSeenAt', 'bigint')
    .addColumn('revokedAt', 'bigint')
    .execute();
  await index(schema, 'kiosks', 'companyId').execute();

  await companyTable(schema, 'kiosk_keys')
    .addColumn('personId', 'text', (column) => refersTo('people')(column).primaryKey())
    .addColumn('pinSalt', 'text')
    .addColumn('pinVerifier', 'text')
    .addColumn('badgeDigest', 'text')
    .execute();

  await schema.alterTable('punches').addColumn('kioskId', 'text').execute();
}
