import { companyTable, index, key, mayReferTo, refersTo, required, type Schema } from '../builders.ts';

export async function createMemberTables(schema: Schema) {
  await companyTable(schema, 'people')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', mayReferTo('users'))
    .addColumn('name', 'text', required)
    .addColumn('email', 'text')
    .addColumn('searchKey', 'text', required)
    .addColumn('employeeNumber', 'text')
    .addColumn('payrollId', 'text')
    .addUniqueConstraint('one_person_per_number', ['companyId', 'employeeNumber'])
    .addUniqueConstraint('one_person_per_account', ['userId', 'companyId'])
    .addUniqueConstraint('one_person_per_email', ['companyId', 'email'])
    .execute();

  await companyTable(schema, 'memberships')
    .addColumn('id', 'text', key)
    .addColumn('personId', 'text', refersTo('people'))
    .addColumn('branchId', 'text', refersTo('branches'))
    .addColumn('teamId', 'text', mayReferTo('teams'))
    .addColumn('role', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('removedAt', 'bigint')
    .addUniqueConstraint('one_membership_per_branch', ['personId', 'branchId'])
    .execute();
  await index(schema, 'memberships', 'companyId', 'role', 'teamId').execute();
  await index(schema, 'memberships', 'teamId').execute();

  await companyTable(schema, 'invites')
    .addColumn('membershipId', 'text', (column) => refersTo('memberships')(column).primaryKey())
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
