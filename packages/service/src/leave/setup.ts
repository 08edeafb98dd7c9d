import type { Db } from '../db/database.ts';

/** Every company has these without a row. A row with the same id replaces one. */
const BUILT_IN = [
  { id: 'paid', name: 'Paid leave', payCode: 'PTO', paid: true, usesAllowance: true, retired: false },
  { id: 'sick', name: 'Sick leave', payCode: 'SICK', paid: true, usesAllowance: false, retired: false },
  { id: 'unpaid', name: 'Unpaid leave', payCode: 'UNPAID', paid: false, usesAllowance: false, retired: false },
];

export type LeaveType = (typeof BUILT_IN)[number];

/** By id: the built-in types, then the company's own, oldest first. */
export async function leaveTypesOf(db: Db, companyId: string): Promise<Map<string, LeaveType>> {
  const rows = await db
    .selectFrom('leave_types')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('id')
    .execute();
  const stored = rows.map(({ id, name, payCode, paid, usesAllowance, retired }) => ({
    ...{ id, name, payCode },
    ...{ paid: paid === 1, usesAllowance: usesAllowance === 1, retired: retired === 1 },
  }));
  return new Map([...BUILT_IN, ...stored].map((type) => [type.id, type]));
}

export async function leaveSettingsOf(db: Db, companyId: string) {
  const row = await db.selectFrom('leave_settings').selectAll().where('companyId', '=', companyId).executeTakeFirst();
  const { allowanceHalves = null, standardDayMin = 480 } = row ?? {};
  return { allowanceDays: allowanceHalves === null ? null : allowanceHalves / 2, standardDayMin };
}
