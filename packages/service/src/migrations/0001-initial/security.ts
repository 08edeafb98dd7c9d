import type { ColumnDefinitionBuilder } from 'kysely';
import { companyTable, index, key, refersTo, required, type Schema } from '../builders.ts';

const ofUser = (column: ColumnDefinitionBuilder) => refersTo('users')(column).onDelete('cascade');

export async function createSecurityTables(schema: Schema) {
  await schema
    .createTable('authenticators')
    .addColumn('userId', 'text', (column) => ofUser(column).primaryKey())
    .addColumn('sealedSecret', 'text', required)
    .addColumn('confirmedAt', 'bigint')
    .addColumn('lastCounter', 'bigint', required)
    .addColumn('failures', 'integer', required)
    .addColumn('failuresEndAt', 'bigint', required)
    .addColumn('recoveryHashes', 'text', required)
    .execute();

  await companyTable(schema, 'two_step_rules').addPrimaryKeyConstraint('two_step_rules_key', ['companyId']).execute();

  await schema
    .createTable('sso_identities')
    .addColumn('userId', 'text', (column) => ofUser(column).primaryKey())
    .addColumn('issuer', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('email', 'text')
    .execute();
  await index(schema, 'sso_identities', 'issuer', 'subject').unique().execute();

  await schema
    .createTable('sso_handoffs')
    .addColumn('proofHash', 'text', key)
    .addColumn('identity', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await companyTable(schema, 'api_keys')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('keyHash', 'text', (column) => required(column).unique())
    .addColumn('ending', 'text', required)
    .addColumn('scopes', 'text', required)
    .addColumn('createdBy', 'text', refersTo('people'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint')
    .addColumn('lastUsedAt', 'bigint')
    .addColumn('revokedAt', 'bigint')
    .execute();
  await index(schema, 'api_keys', 'companyId', 'createdBy').execute();
}
