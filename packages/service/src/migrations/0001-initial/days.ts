import { sql } from 'kysely';
import { companyTable, index, refersTo, required, type Schema } from '../builders.ts';

export async function createDayTables(schema: Schema) {
  await companyTable(schema, 'days')
    .addColumn('personId', 'text', refersTo('people'))
    .addColumn('date', 'text', required)
    .addColumn('membershipId', 'text', refersTo('memberships'))
    .addColumn('firstIn', 'bigint')
    .addColumn('lastOut', 'bigint')
    .addColumn('workedMin', 'integer', required)
    .addColumn('breakMin', 'integer', required)
    .addColumn('regularMin', 'integer', required)
    .addColumn('overtimeMin', 'integer', required)
    .addColumn('doubleTimeMin', 'integer', required)
    .addColumn('nightMin', 'integer', required)
    .addColumn('sundayMin', 'integer', required)
    .addColumn('holidayMin', 'integer', required)
    .addColumn('scheduledMin', 'integer')
    .addColumn('flags', 'text', required)
    .addColumn('resumeAt', 'bigint')
    .addColumn('jobs', 'text')
    .addColumn('record', 'text', required)
    .addColumn('liveRecord', 'text')
    .addPrimaryKeyConstraint('days_key', ['personId', 'date', 'membershipId'])
    .execute();
  await index(schema, 'days', 'companyId', 'personId').where(sql.ref('liveRecord'), 'is not', null).execute();

  await companyTable(schema, 'open_findings')
    .addColumn('membershipId', 'text', refersTo('memberships'))
    .addColumn('date', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('punchId', 'text', refersTo('punches'))
    .addPrimaryKeyConstraint('open_findings_key', ['membershipId', 'date', 'kind', 'punchId'])
    .execute();
  await index(schema, 'open_findings', 'companyId', 'date', 'membershipId', 'kind').execute();

  await companyTable(schema, 'statuses')
    .addColumn('membershipId', 'text', (column) => refersTo('memberships')(column).primaryKey())
    .addColumn('state', 'text', required)
    .addColumn('lastPunchAt', 'bigint')
    .addColumn('lastPunchDate', 'text')
    .addColumn('deadline', 'bigint')
    .addColumn('absentUntil', 'bigint')
    .addColumn('onLeave', 'integer', required)
    .execute();

  await companyTable(schema, 'day_checks')
    .addColumn('personId', 'text', (column) => refersTo('people')(column).primaryKey())
    .addColumn('dueAt', 'bigint', required)
    .execute();
  await index(schema, 'day_checks', 'dueAt').execute();
}
