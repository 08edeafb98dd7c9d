import { companyTable, index, key, mayReferTo, refersTo, required, type Schema } from '../builders.ts';

export async function createRecordTables(schema: Schema) {
  const memberRecords = (name: string) =>
    companyTable(schema, name)
      .addColumn('id', 'text', key)
      .addColumn('personId', 'text', refersTo('people'))
      .addColumn('membershipId', 'text', refersTo('memberships'));
  const besidePunch = (name: string) =>
    companyTable(schema, name).addColumn('punchId', 'text', (column) => refersTo('punches')(column).primaryKey());

  await memberRecords('shifts')
    .addColumn('date', 'text', required)
    .addColumn('startLocal', 'text', required)
    .addColumn('endLocal', 'text', required)
    .addColumn('breakMin', 'integer', required)
    .addColumn('updatedBy', 'text', refersTo('people'))
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await index(schema, 'shifts', 'personId', 'date').execute();

  await memberRecords('corrections')
    .addColumn('date', 'text', required)
    .addColumn('change', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('requestedBy', 'text', refersTo('people'))
    .addColumn('requestedAt', 'bigint', required)
    .addColumn('decidedBy', 'text', mayReferTo('people'))
    .addColumn('decidedAt', 'bigint')
    .addColumn('comment', 'text')
    .addColumn('reasonSalt', 'text')
    .addColumn('commentSalt', 'text')
    .execute();
  await index(schema, 'corrections', 'membershipId', 'date').execute();
  await index(schema, 'corrections', 'companyId', 'status', 'date').execute();

  await memberRecords('punches')
    .addColumn('type', 'text', required)
    .addColumn('deviceTime', 'bigint', required)
    .addColumn('serverTime', 'bigint', required)
    .addColumn('clockOffsetMs', 'bigint')
    .addColumn('source', 'text', required)
    .addColumn('madeBy', 'text', refersTo('people'))
    .addColumn('correctionId', 'text', mayReferTo('corrections'))
    .addColumn('restart', 'integer', required)
    .addColumn('hasFix', 'integer', required)
    .addColumn('mocked', 'integer', required)
    .addColumn('geofenceResult', 'text', required)
    .addColumn('afterRemoval', 'integer', required)
    .execute();
  await index(schema, 'punches', 'personId', 'deviceTime').execute();

  await besidePunch('punch_details')
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('accuracyM', 'double precision')
    .addColumn('note', 'text')
    .addColumn('noteEditedAt', 'bigint')
    .addColumn('placeSalt', 'text')
    .addColumn('noteSalt', 'text')
    .execute();

  await besidePunch('punch_voids').addColumn('correctionId', 'text', refersTo('corrections')).execute();

  await companyTable(schema, 'acceptances')
    .addColumn('punchId', 'text', refersTo('punches'))
    .addColumn('kind', 'text', required)
    .addColumn('acceptedBy', 'text', refersTo('people'))
    .addColumn('acceptedAt', 'bigint', required)
    .addPrimaryKeyConstraint('acceptances_key', ['punchId', 'kind'])
    .execute();
}
