import { addDays, instantOf, overlaps, type Period } from '@timekeeping/rules';
import type { PersonKey } from '../days/timesheet.ts';
import type { Db } from '../db/database.ts';
import type { MemberKeys } from '../members/tables.ts';
import {
  branchRecord,
  holidayRecord,
  importRecord,
  lockRecord,
  policyRecord,
  reopeningRecord,
  standingKey,
} from './company-records.ts';
import {
  adjustmentRecord,
  approvalRecord,
  correctionRecord,
  leaveRecord,
  punchRecord,
  shiftRecord,
  switchRecord,
} from './person-records.ts';
import { deleted, type RecordChange } from './records.ts';

// The rows that screens and payroll files are made from, in the words of the chain. Those of an import that does not
// count are among them.

const withFields = (record: RecordChange, more: object | null) => ({
  ...record,
  fields: { ...record.fields, ...more },
});

/** A row that has been damaged past reading goes into the pack with no fields, so that the check can name it. */
function worded<Row extends { id?: string; date?: string; from?: string }>(
  kind: RecordChange['kind'],
  rows: Row[],
  word: (row: Row) => RecordChange,
) {
  return rows.map((row) => {
    try {
      return word(row);
    } catch {
      return deleted(standingKey(kind, `${row.id ?? row.date ?? row.from}`));
    }
  });
}

async function readPersonRows(db: Db, { companyId, personId }: PersonKey, seatIds: string[], { from, to }: Period) {
  const [since, until] = [instantOf(from, '00:00', 'UTC'), instantOf(addDays(to, 1), '00:00', 'UTC')];
  const punches = db
    .selectFrom('punches')
    .leftJoin('punch_details as details', 'details.punchId', 'punches.id')
    .leftJoin('punch_voids as void', 'void.punchId', 'punches.id')
    .selectAll('punches')
    .select(['details.punchId as hasDetails', 'void.correctionId as voidedBy'])
    .select(['lat', 'lng', 'accuracyM', 'note', 'placeSalt', 'noteSalt'])
    .where('punches.personId', '=', personId);
  const switches = db.selectFrom('job_switches').selectAll().where('personId', '=', personId);
  const shifts = db.selectFrom('shifts').selectAll().where('personId', '=', personId);
  const leave = db.selectFrom('leave_days').selectAll().where('personId', '=', personId);
  const corrections = db
    .selectFrom('corrections')
    .selectAll()
    .where('membershipId', 'in', ['', ...seatIds]);
  const approvals = db.selectFrom('timesheet_signatures').selectAll().where('personId', '=', personId);
  const paid = db
    .selectFrom('paid_adjustments')
    .selectAll()
    .where((eb) => eb.and({ companyId, personId }));
  return {
    punches: await punches
      .where('deviceTime', '>=', since)
      .where('deviceTime', '<', until)
      .orderBy('deviceTime')
      .execute(),
    corrections: await corrections.where('date', '>=', from).where('date', '<=', to).orderBy('date').execute(),
    switches: await switches.where('at', '>=', since).where('at', '<', until).orderBy('at').execute(),
    shifts: await shifts.where('date', '>=', from).where('date', '<=', to).orderBy('date').execute(),
    leave: await leave.where('date', '>=', from).where('date', '<=', to).orderBy('date').execute(),
    approvals: await approvals.where('to', '>=', from).where('from', '<=', to).orderBy('to').execute(),
    paid: await paid.where('postedOn', '>=', from).where('date', '<=', to).orderBy('date').execute(),
  };
}

export async function readPersonRecords(db: Db, person: PersonKey, window: Period) {
  const { companyId, personId } = person;
  const seats = await db
    .selectFrom('memberships')
    .select(['id', 'branchId'])
    .where('personId', '=', personId)
    .execute();
  const branchOf = new Map(seats.map(({ id, branchId }) => [id, branchId]));
  /** A row that has been filed under another person, membership or company is at no branch. */
  const placed = <Row extends MemberKeys>(rows: Row[]) =>
    rows.map((row) => {
      const isOwn = row.companyId === companyId && row.personId === personId;
      return Object.assign(row, { branchId: (isOwn && branchOf.get(row.membershipId)) || '' });
    });

  const rows = await readPersonRows(db, person, [...branchOf.keys()], window);
  return [
    ...worded('punch', placed(rows.punches), (row) =>
      withFields(punchRecord(row, row.hasDetails ? row : undefined), { voidedBy: row.voidedBy ?? undefined }),
    ),
    ...worded('correction', placed(rows.corrections), correctionRecord),
    ...worded('switch', rows.switches, switchRecord),
    ...worded('shift', placed(rows.shifts), shiftRecord),
    ...worded('leave', placed(rows.leave), leaveRecord),
    ...worded('approval', placed(rows.approvals), approvalRecord),
    ...worded('adjustment', placed(rows.paid), adjustmentRecord),
  ];
}

export async function readCompanyRecords(db: Db, companyId: string, window: Period) {
  const own = ['companyId', '=', companyId] as const;
  const [branches, policies] = [db.selectFrom('branches').selectAll(), db.selectFrom('policy_changes').selectAll()];
  const holidays = db.selectFrom('holidays').selectAll().orderBy('date');
  const locks = db.selectFrom('period_locks').selectAll().orderBy('from');
  const imports = db.selectFrom('imports').select('id').where('publishedAt', 'is not', null);
  const records = [
    ...(await branches.where(...own).execute()).map(branchRecord),
    ...(await policies.where(...own).execute()).map(policyRecord),
    ...(await holidays.where(...own).execute()).map(holidayRecord),
    ...worded('lock', await locks.where(...own).execute(), (row) => ({
      ...withFields(lockRecord(row), reopeningRecord(row).fields),
      signature: row.signature,
    })),
    ...(await imports.where(...own).execute()).map(importRecord),
  ];
  return records.filter((record) => overlaps(record, window));
}
