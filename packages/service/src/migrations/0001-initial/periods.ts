import { companyTable, index, key, mayReferTo, refersTo, required, type Schema } from '../builders.ts';

export async function createPeriodTables(schema: Schema) {
  const memberTable = (name: string) =>
    companyTable(schema, name)
      .addColumn('personId', 'text', refersTo('people'))
      .addColumn('membershipId', 'text', refersTo('memberships'));

  await companyTable(schema, 'pay_schedules')
    .addColumn('frequency', 'text', required)
    .addColumn('anchor', 'text', required)
    .addPrimaryKeyConstraint('pay_schedules_key', ['companyId'])
    .execute();

  await companyTable(schema, 'period_locks')
    .addColumn('id', 'text', key)
    .addColumn('from', 'text', required)
    .addColumn('to', 'text', required)
    .addColumn('lockedBy', 'text', refersTo('people'))
    .addColumn('lockedAt', 'bigint', required)
    .addColumn('reopenedBy', 'text', mayReferTo('people'))
    .addColumn('reopenedAt', 'bigint')
    .addColumn('reason', 'text')
    .addColumn('signature', 'text')
    .execute();
  await index(schema, 'period_locks', 'companyId').execute();

  await memberTable('paid_adjustments')
    .addColumn('lockId', 'text', refersTo('period_locks'))
    .addColumn('date', 'text', required)
    .addColumn('postedOn', 'text', required)
    .addColumn('minutes', 'text', required)
    .addPrimaryKeyConstraint('paid_adjustments_key', ['companyId', 'personId', 'membershipId', 'date', 'lockId'])
    .execute();

  await memberTable('timesheet_signatures')
    .addColumn('from', 'text', required)
    .addColumn('to', 'text', required)
    .addColumn('side', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('comment', 'text')
    .addColumn('commentSalt', 'text')
    .addColumn('totals', 'text', required)
    .addColumn('leave', 'text', required)
    .addColumn('signedBy', 'text', refersTo('people'))
    .addColumn('signedAt', 'bigint', required)
    .addPrimaryKeyConstraint('timesheet_signatures_key', [
      'companyId',
      'from',
      'to',
      'personId',
      'membershipId',
      'side',
    ])
    .execute();
  await index(schema, 'timesheet_signatures', 'personId', 'to').execute();
}
