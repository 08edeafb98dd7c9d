import { companyTable, index, key, mayReferTo, refersTo, required, type Schema } from '../builders.ts';

export async function createLeaveTables(schema: Schema) {
  await companyTable(schema, 'leave_settings')
    .addColumn('allowanceHalves', 'integer')
    .addColumn('standardDayMin', 'integer', required)
    .addPrimaryKeyConstraint('leave_settings_key', ['companyId'])
    .execute();

  await companyTable(schema, 'leave_types')
    .addColumn('id', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('payCode', 'text', required)
    .addColumn('paid', 'integer', required)
    .addColumn('usesAllowance', 'integer', required)
    .addColumn('retired', 'integer', required)
    .addPrimaryKeyConstraint('leave_types_key', ['companyId', 'id'])
    .execute();

  await companyTable(schema, 'leave_allowances')
    .addColumn('personId', 'text', (column) => refersTo('people')(column).primaryKey())
    .addColumn('allowanceHalves', 'integer', required)
    .execute();

  await companyTable(schema, 'leave_requests')
    .addColumn('id', 'text', key)
    .addColumn('personId', 'text', refersTo('people'))
    .addColumn('membershipId', 'text', refersTo('memberships'))
    .addColumn('typeId', 'text', required)
    .addColumn('from', 'text', required)
    .addColumn('to', 'text', required)
    .addColumn('part', 'text', required)
    .addColumn('note', 'text')
    .addColumn('status', 'text', required)
    .addColumn('requestedBy', 'text', refersTo('people'))
    .addColumn('requestedAt', 'bigint', required)
    .addColumn('decidedBy', 'text', mayReferTo('people'))
    .addColumn('decidedAt', 'bigint')
    .addColumn('comment', 'text')
    .execute();
  await index(schema, 'leave_requests', 'personId', 'to').execute();
  await index(schema, 'leave_requests', 'companyId', 'status', 'to').execute();

  await companyTable(schema, 'leave_days')
    .addColumn('personId', 'text', refersTo('people'))
    .addColumn('date', 'text', required)
    .addColumn('part', 'text', required)
    .addColumn('membershipId', 'text', refersTo('memberships'))
    .addColumn('requestId', 'text', refersTo('leave_requests'))
    .addColumn('typeId', 'text', required)
    .addColumn('basis', 'text', required)
    .addColumn('minutes', 'integer', required)
    .addColumn('halves', 'integer', required)
    .addColumn('usesAllowance', 'integer', required)
    .addPrimaryKeyConstraint('leave_days_key', ['personId', 'date', 'part'])
    .execute();

  await companyTable(schema, 'holiday_calendars')
    .addColumn('branchId', 'text', (column) => refersTo('branches')(column).onDelete('cascade').primaryKey())
    .addColumn('country', 'text', required)
    .addColumn('region', 'text')
    .addColumn('throughYear', 'integer', required)
    .execute();

  await companyTable(schema, 'holidays')
    .addColumn('branchId', 'text', (column) => refersTo('branches')(column).onDelete('cascade'))
    .addColumn('date', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('source', 'text', required)
    .addPrimaryKeyConstraint('holidays_key', ['companyId', 'branchId', 'date'])
    .execute();
}
