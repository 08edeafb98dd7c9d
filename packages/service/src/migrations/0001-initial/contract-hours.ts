import { companyTable, refersTo, required, type Schema } from '../builders.ts';

export async function createContractHoursTables(schema: Schema) {
  await companyTable(schema, 'contract_hours')
    .addColumn('personId', 'text', refersTo('people'))
    .addColumn('membershipId', 'text', refersTo('memberships'))
    .addColumn('effectiveFrom', 'text', required)
    .addColumn('weeklyMin', 'integer')
    .addColumn('weekdays', 'text', required)
    .addColumn('openingMin', 'integer', required)
    .addPrimaryKeyConstraint('contract_hours_key', ['personId', 'effectiveFrom'])
    .execute();
}
