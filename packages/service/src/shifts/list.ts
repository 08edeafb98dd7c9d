import type { Period } from '@timekeeping/rules';
import { shiftSpan } from '@timekeeping/rules';
import { branchRulesOf } from '../companies/rules.ts';
import type { Db } from '../db/database.ts';
import { SHIFT_COUNTS } from '../imports/published.ts';
import type { MemberKeys } from '../members/tables.ts';

/** A member's shifts with their instants, earliest first. */
export async function shiftsOf(db: Db, member: MemberKeys & { branchId: string }, { from, to }: Period) {
  const { timeZone } = await branchRulesOf(db, member);
  const rows = await db
    .selectFrom('shifts')
    .where(SHIFT_COUNTS)
    .selectAll()
    .where('personId', '=', member.personId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where('membershipId', '=', member.membershipId)
    .orderBy('date')
    .orderBy('startLocal')
    .execute();
  return rows.map((row) => ({ ...row, ...shiftSpan({ ...row, branchId: member.branchId }, timeZone) }));
}

/** Shifts as the rules take them, at whichever branch. Those that an import has only staged are among them. */
export const selectPlacedShifts = (db: Db, { from, to }: Period) =>
  db
    .selectFrom('shifts')
    .innerJoin('memberships', 'memberships.id', 'shifts.membershipId')
    .select(['shifts.id', 'branchId', 'date', 'startLocal', 'endLocal', 'breakMin'])
    .where('date', '>=', from)
    .where('date', '<=', to);

export const shiftsEverywhere = (db: Db, personId: string, range: Period) =>
  selectPlacedShifts(db, range).where('shifts.personId', '=', personId).where(SHIFT_COUNTS).execute();
