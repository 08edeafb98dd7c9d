import { index, key, mayReferTo, refersTo, required, type Schema } from '../builders.ts';

export async function createAccountTables(schema: Schema) {
  await schema
    .createTable('server_state')
    .addColumn('name', 'text', key)
    .addColumn('value', 'text', required)
    .execute();

  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('passwordHash', 'text')
    .addColumn('isOperator', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('previousTokenHash', 'text', (column) => column.unique())
    .addColumn('deviceName', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('refreshedAt', 'bigint', required)
    .execute();
  await index(schema, 'sessions', 'userId').execute();

  await schema
    .createTable('account_links')
    .addColumn('tokenHash', 'text', key)
    .addColumn('kind', 'text', required)
    .addColumn('userId', 'text', mayReferTo('users'))
    .addColumn('issuedInCompanyId', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await schema
    .createTable('failed_attempts')
    .addColumn('key', 'text', key)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
