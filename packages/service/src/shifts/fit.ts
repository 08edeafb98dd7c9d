import type { SKIP_REASONS } from '@timekeeping/contract';
import { addDays, type LocalDate, MINUTE, type Shift, type ShiftSpan, shiftSpan } from '@timekeeping/rules';
import type { CompanyRules } from '../companies/rules.ts';
import type { Db } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { Member } from '../members/member.ts';
import { selectPlacedShifts } from './list.ts';

export type PlannedShift = Omit<Shift, 'branchId'>;
export interface Misfit extends PlannedShift {
  reason: (typeof SKIP_REASONS)[number];
}

/** A 24-hour shift in the last zone to begin a date can meet one dated three days later in the first. */
const REACH_DAYS = 3;

const selectNearby = prepared((db, p: { personId: string; from: LocalDate; to: LocalDate }) =>
  selectPlacedShifts(db, p).where('shifts.personId', '=', p.personId),
);

/** Parts new shifts into those that fit among the person's shifts at every branch, and those that do not. */
export async function fitShifts(db: Db, rules: CompanyRules, member: Member, wanted: PlannedShift[]) {
  const fitting: PlannedShift[] = [];
  const misfits: Misfit[] = [];
  const dates = wanted.map(({ date }) => date).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return { fitting, misfits };

  const spanOf = (shift: Shift) => ({ ...shift, ...shiftSpan(shift, rules.get(shift.branchId).timeZone) });
  const range = { from: addDays(first, -REACH_DAYS), to: addDays(last, REACH_DAYS) };
  const taken = (await selectNearby(db, { personId: member.personId, ...range })).map(spanOf);

  function whyNot({ start, end, breakMin }: ShiftSpan): Misfit['reason'] | null {
    if (member.status === 'removed') return 'member_removed';
    if (breakMin * MINUTE >= end - start) return 'too_short';
    const other = taken.find((shift) => shift.start < end && start < shift.end);
    if (!other) return null;
    // Only a twin at this branch is told apart: the caller may not see the person's other branches.
    const isTwin = other.start === start && other.end === end && other.breakMin === breakMin;
    return isTwin && other.branchId === member.branchId ? 'already_there' : 'overlap';
  }

  for (const shift of wanted) {
    const span = spanOf({ ...shift, branchId: member.branchId });
    const reason = whyNot(span);
    if (reason) {
      misfits.push({ ...shift, reason });
    } else {
      fitting.push(shift);
      taken.push(span);
    }
  }
  return { fitting, misfits };
}
