import { memberProblem, shiftProblem } from '@timekeeping/contract';
import { shiftSpan } from '@timekeeping/rules';
import type { Actor } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { shiftRecord } from '../audit/person-records.ts';
import { deleted } from '../audit/records.ts';
import { companyRules } from '../companies/rules.ts';
import { rederive } from '../days/rederive.ts';
import { chunksOf } from '../db/chunks.ts';
import { columnsOf, prepared } from '../db/prepared.ts';
import { findMember, type Member } from '../members/member.ts';
import type { Tx } from '../write.ts';
import { fitShifts, type Misfit, type PlannedShift } from './fit.ts';
import type { ShiftTables } from './tables.ts';

export interface ShiftChange {
  add?: PlannedShift[];
  remove?: string[];
  /** Leaves out the shifts that do not fit, where otherwise the first of them refuses the whole change. */
  skipMisfits?: boolean;
}

const planOf = ({ date, startLocal, endLocal, breakMin }: PlannedShift) => ({ date, startLocal, endLocal, breakMin });

const insertShift = prepared((db, row: ShiftTables['shifts']) =>
  db.insertInto('shifts').values({
    ...columnsOf(row, 'id', 'companyId', 'personId', 'membershipId', 'updatedBy', 'updatedAt'),
    ...planOf(row),
  }),
);

function refusalOf({ reason, date, breakMin }: Misfit, membershipId: string) {
  if (reason === 'member_removed') return memberProblem('MEMBER_REMOVED');
  if (reason === 'too_short') return shiftProblem(breakMin > 0 ? 'BREAK_TOO_LONG' : 'SHIFT_IN_SKIPPED_HOUR');
  return shiftProblem('SHIFT_OVERLAP', { data: { membershipId, date } });
}

/** Makes every change to a member's schedule. To edit a shift, remove it and add it under its id. */
export async function changeShifts(
  tx: Tx,
  by: Actor,
  { companyId, personId, membershipId }: Pick<Member, 'companyId' | 'personId' | 'membershipId'>,
  { add = [], remove = [], skipMisfits = false }: ShiftChange,
) {
  // Removals and changes of zone hold the company's lock, so what is read after it stays true. Punches never take it.
  await tx.lock('company', companyId);
  await tx.lock('person', personId);
  const member = (await findMember(tx.db, membershipId)) as Member;
  const rules = await companyRules(tx.db, companyId);

  let changedAt = Number.POSITIVE_INFINITY;
  async function record(action: 'shift.added' | 'shift.removed', shift: PlannedShift) {
    const { branchId } = member;
    changedAt = Math.min(changedAt, shiftSpan({ ...shift, branchId }, rules.get(branchId).timeZone).start);
    const planned = shiftRecord({ id: shift.id, branchId, ...planOf(shift) });
    const records = [action === 'shift.added' ? planned : deleted(planned)];
    await audit(tx, { by, action, subjectId: shift.id, personId, data: { membershipId, ...planOf(shift) }, records });
  }

  const removed: PlannedShift[] = [];
  for (const ids of chunksOf(remove)) {
    const removal = tx.db.deleteFrom('shifts').where('id', 'in', ids).where('membershipId', '=', membershipId);
    removed.push(...(await removal.returningAll().execute()));
  }
  for (const shift of removed) await record('shift.removed', shift);

  const { fitting: added, misfits: skipped } = await fitShifts(tx.db, rules, member, add);
  if (skipped[0] && !skipMisfits) throw refusalOf(skipped[0], membershipId);
  for (const shift of added) {
    await insertShift(tx.db, {
      ...shift,
      companyId,
      personId,
      membershipId,
      updatedBy: by.personId,
      updatedAt: tx.now,
    });
    await record('shift.added', shift);
  }

  if (Number.isFinite(changedAt)) await rederive(tx, member, changedAt);
  return { added, removed, skipped };
}
