import { sql } from 'kysely';
import { companyTable, index, refersTo, required, type Schema } from '../builders.ts';

export async function createErpTables(schema: Schema) {
  await companyTable(schema, 'erp_connections')
    .addColumn('url', 'text', required)
    .addColumn('sealedSecret', 'text', required)
    .addPrimaryKeyConstraint('erp_connections_key', ['companyId'])
    .execute();

  await companyTable(schema, 'erp_lines')
    .addColumn('personId', 'text', (column) => refersTo('people')(column).primaryKey())
    .addColumn('version', 'bigint', required)
    .addColumn('dueAt', 'bigint')
    .addColumn('claimId', 'text')
    .addColumn('resendFrom', 'text')
    .execute();
  await index(schema, 'erp_lines', 'companyId', 'dueAt').execute();

  await companyTable(schema, 'erp_records')
    .addColumn('id', 'text', required)
    .addColumn('personId', 'text', refersTo('people'))
    .addColumn('membershipId', 'text', refersTo('memberships'))
    .addColumn('externalId', 'text', required)
    .addColumn('version', 'bigint', required)
    .addColumn('facts', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('httpStatus', 'integer')
    .addColumn('failure', 'text')
    .addColumn('queuedAt', 'bigint', required)
    .addColumn('sentAt', 'bigint')
    .addPrimaryKeyConstraint('erp_records_key', ['companyId', 'id'])
    .execute();
  const state = sql.ref('state');
  await index(schema, 'erp_records', 'companyId', 'state', 'id').execute();
  await index(schema, 'erp_records', 'personId', 'version').where(state, 'in', ['pending', 'retrying']).execute();
  await index(schema, 'erp_records', 'externalId').where(state, '=', 'error').execute();
  await index(schema, 'erp_records', 'companyId', 'sentAt').where(sql.ref('sentAt'), 'is not', null).execute();
}
