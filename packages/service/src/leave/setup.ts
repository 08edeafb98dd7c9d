import { bit } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { en } from '../words/en.ts';

const NAMES = en.names.leave;

/** Every company has these without a row. A row with the same id replaces one. */
const BUILT_IN = [
  { id: 'paid', name: NAMES.paid, payCode: 'PTO', paid: true, usesAllowance: true, retired: false },
  { id: 'sick', name: NAMES.sick, payCode: 'SICK', paid: true, usesAllowance: false, retired: false },
  { id: 'unpaid', name: NAMES.unpaid, payCode: 'UNPAID', paid: false, usesAllowance: false, retired: false },
];

export type LeaveType = (typeof BUILT_IN)[number];

/** Gives a new company's built-in types the names of its language. */
export async function nameLeaveTypes(db: Db, companyId: string, names: Record<string, string>): Promise<void> {
  const rows = BUILT_IN.filter(({ id, name }) => names[id] !== name).map(
    ({ id, name, payCode, paid, usesAllowance }) => ({
      ...{ companyId, id, name: names[id] ?? name, payCode },
      ...{ paid: bit(paid), usesAllowance: bit(usesAllowance), retired: bit(false) },
    }),
  );
  if (rows.length > 0) await db.insertInto('leave_types').values(rows).execute();
}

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
