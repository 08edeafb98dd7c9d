import { addDays, instantOf, overlaps, type Period } from '@timekeeping/rules';
import type { Db } from '../db/database.ts';
import {
  branchRecord,
  holidayRecord,
  importRecord,
  lockRecord,
  policyRecord,
  reopeningRecord,
} from './company-records.ts';
import { approvalRecord, correctionRecord, leaveRecord, punchRecord, shiftRecord } from './person-records.ts';
import type { RecordChange } from './records.ts';

// The rows that screens and payroll files are made from, in the words of the chain. Those of an import that does not
// count are among them.

const withFields = (record: RecordChange, more: object | null) => ({
  ...record,
  fields: { ...record.fields, ...more },
});

async function readPunches(db: Db, personId: string, { from, to }: Period) {
  const rows = await db
    .selectFrom('punches')
    .leftJoin('memberships', 'memberships.id', 'punches.membershipId')
    .leftJoin('punch_details as details', 'details.punchId', 'punches.id')
    .leftJoin('punch_voids as void', 'void.punchId', 'punches.id')
    .selectAll('punches')
    .select(['memberships.branchId', 'details.punchId as hasDetails', 'void.correctionId as voidedBy'])
    .select(['lat', 'lng', 'accuracyM', 'note', 'placeSalt', 'noteSalt'])
    .where('punches.personId', '=', personId)
    .where('deviceTime', '>=', instantOf(from, '00:00', 'UTC'))
    .where('deviceTime', '<', instantOf(addDays(to, 1), '00:00', 'UTC'))
    .orderBy('deviceTime')
    .execute();
  return rows.map((row) =>
    withFields(punchRecord({ ...row, branchId: row.branchId ?? '' }, row.hasDetails ? row : undefined), {
      voidedBy: row.voidedBy ?? undefined,
    }),
  );
}

export async function readPersonRecords(
  db: Db,
  { companyId, personId }: { companyId: string; personId: string },
  window: Period,
) {
  const seats = await db
    .selectFrom('memberships')
    .select(['id', 'branchId'])
    .where('personId', '=', personId)
    .execute();
  const branchOf = new Map(seats.map(({ id, branchId }) => [id, branchId]));
  const placed = <Row extends { membershipId: string }>(rows: Row[]) =>
    rows.map((row) => ({ ...row, branchId: branchOf.get(row.membershipId) ?? '' }));
  const { from, to } = window;

  const shifts = db.selectFrom('shifts').selectAll().where('personId', '=', personId);
  const leave = db.selectFrom('leave_days').selectAll().where('personId', '=', personId);
  const corrections = db
    .selectFrom('corrections')
    .selectAll()
    .where('membershipId', 'in', ['', ...branchOf.keys()]);
  const approvals = db
    .selectFrom('timesheet_signatures')
    .selectAll()
    .where((eb) => eb.and({ companyId, personId }));
  return [
    ...(await readPunches(db, personId, window)),
    ...(await corrections.where('date', '>=', from).where('date', '<=', to).orderBy('date').execute()).map(
      correctionRecord,
    ),
    ...placed(await shifts.where('date', '>=', from).where('date', '<=', to).orderBy('date').execute()).map(
      shiftRecord,
    ),
    ...placed(await leave.where('date', '>=', from).where('date', '<=', to).orderBy('date').execute()).map(leaveRecord),
    ...placed(await approvals.where('to', '>=', from).where('from', '<=', to).orderBy('from').execute()).map(
      approvalRecord,
    ),
  ];
}

export async function readCompanyRecords(db: Db, companyId: string, window: Period) {
  const own = ['companyId', '=', companyId] as const;
  const branches = await db
    .selectFrom('branches')
    .selectAll()
    .where(...own)
    .execute();
  const policies = await db
    .selectFrom('policy_changes')
    .selectAll()
    .where(...own)
    .execute();
  const holidays = await db
    .selectFrom('holidays')
    .selectAll()
    .where(...own)
    .orderBy('date')
    .execute();
  const locks = await db
    .selectFrom('period_locks')
    .selectAll()
    .where(...own)
    .orderBy('from')
    .execute();
  const imports = await db
    .selectFrom('imports')
    .select('id')
    .where(...own)
    .where('publishedAt', 'is not', null)
    .execute();
  const records = [
    ...branches.map(branchRecord),
    ...policies.map(policyRecord),
    ...holidays.map(holidayRecord),
    ...locks.map((row) => ({ ...withFields(lockRecord(row), reopeningRecord(row).fields), signature: row.signature })),
    ...imports.map(importRecord),
  ];
  return records.filter((record) => overlaps(record, window));
}
