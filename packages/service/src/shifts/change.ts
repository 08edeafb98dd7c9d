import { memberProblem, shiftProblem } from '@timekeeping/contract';
import { addDays, MINUTE, type Shift, type ShiftSpan, shiftSpan } from '@timekeeping/rules';
import type { Standing } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { companyRules } from '../companies/rules.ts';
import { rederive } from '../days/rederive.ts';
import { chunksOf } from '../db/chunks.ts';
import type { Member } from '../members/member.ts';
import type { Tx } from '../write.ts';

export type PlannedShift = Omit<Shift, 'branchId'>;

const planOf = ({ date, startLocal, endLocal, breakMin }: PlannedShift) => ({ date, startLocal, endLocal, breakMin });

/** Looks at all the person's branches. Two days either way reach across midnight and between any two zones. */
async function refuseOverlaps(tx: Tx, member: Member, added: PlannedShift[], spanOf: (shift: Shift) => ShiftSpan) {
  const dates = added.map(({ date }) => date).sort();
  const nearby = await tx.db
    .selectFrom('shifts')
    .innerJoin('memberships', 'memberships.id', 'shifts.membershipId')
    .select(['shifts.id', 'branchId', 'date', 'startLocal', 'endLocal', 'breakMin'])
    .where('shifts.personId', '=', member.personId)
    .where('date', '>=', addDays(dates[0] as string, -2))
    .where('date', '<=', addDays(dates.at(-1) as string, 2))
    .execute();
  const isNew = new Map(added.map(({ id, date }) => [id, date]));
  let latest: ShiftSpan | undefined;
  for (const span of nearby.map(spanOf).sort((a, b) => a.start - b.start)) {
    const date = latest && span.start < latest.end && (isNew.get(span.id) ?? isNew.get(latest.id));
    if (date) throw shiftProblem('SHIFT_OVERLAP', { data: { membershipId: member.membershipId, date } });
    if (!latest || span.end > latest.end) latest = span;
  }
}

/** Makes every change to a member's schedule, all or nothing. To edit a shift, remove it and add it under its id. */
export async function changeShifts(
  tx: Tx,
  by: Pick<Standing, 'companyId' | 'personId'>,
  member: Member,
  { add = [], remove = [] }: { add?: PlannedShift[]; remove?: string[] },
): Promise<void> {
  const { companyId, personId, membershipId, branchId } = member;
  if (add.length > 0 && member.status === 'removed') throw memberProblem('MEMBER_REMOVED');
  await tx.lock('person', personId);
  const rules = await companyRules(tx.db, companyId);
  const spanOf = (shift: Shift) => shiftSpan(shift, rules.get(shift.branchId).timeZone);

  let changedAt = Number.POSITIVE_INFINITY;
  const record = async (action: 'shift.added' | 'shift.removed', shift: PlannedShift) => {
    const { start, end } = spanOf({ ...shift, branchId });
    if (action === 'shift.added' && shift.breakMin * MINUTE >= end - start) throw shiftProblem('BREAK_TOO_LONG');
    changedAt = Math.min(changedAt, start);
    await audit(tx, { by, action, subjectId: shift.id, personId, data: { membershipId, ...planOf(shift) } });
  };

  for (const ids of chunksOf(remove)) {
    const removal = tx.db.deleteFrom('shifts').where('id', 'in', ids).where('membershipId', '=', membershipId);
    for (const shift of await removal.returningAll().execute()) await record('shift.removed', shift);
  }
  for (const shifts of chunksOf(add)) {
    const keys = { companyId, personId, membershipId, updatedBy: by.personId, updatedAt: tx.now };
    await tx.db
      .insertInto('shifts')
      .values(shifts.map((shift) => ({ id: shift.id, ...planOf(shift), ...keys })))
      .execute();
    for (const shift of shifts) await record('shift.added', shift);
  }
  if (add.length > 0) await refuseOverlaps(tx, member, add, spanOf);
  if (Number.isFinite(changedAt)) await rederive(tx, member, changedAt);
}
