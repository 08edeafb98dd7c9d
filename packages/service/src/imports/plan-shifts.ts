import { periodHolding, shiftSpan } from '@timekeeping/rules';
import type { CompanyRules } from '../companies/rules.ts';
import { chunksOf } from '../db/chunks.ts';
import type { Db } from '../db/database.ts';
import type { Member } from '../members/member.ts';
import { fitShifts } from '../shifts/fit.ts';
import type { Draft, NewShift } from './draft.ts';
import type { AtLine } from './reader.ts';

/** Fitting compares each shift with each other one. */
const FITTED_AT_ONCE = 100;

const MISFITS = {
  overlap: 'It overlaps another of this person’s shifts.',
  too_short: 'The break must be shorter than the shift.',
  member_removed: 'This member has been removed.',
};

export const IN_LOCKED_PERIOD = 'Its day is in a locked period.';

export async function planShifts(
  { db, draft, rules }: { db: Db; draft: Draft; rules: CompanyRules },
  member: Member,
  rows: AtLine<NewShift>[],
) {
  const inOrder = rows.toSorted((a, b) => (a.date + a.startLocal < b.date + b.startLocal ? -1 : 1));
  const added: AtLine<NewShift & { id: string }>[] = [];
  for (const some of chunksOf(inOrder, FITTED_AT_ONCE)) {
    const wanted = some.map((row) => ({ ...row, id: String(row.line) }));
    const { fitting, misfits } = await fitShifts(db, rules, member, wanted);
    for (const { id, reason } of misfits) {
      if (reason === 'already_there') draft.known();
      else draft.refuse([{ line: Number(id) }], MISFITS[reason]);
    }
    for (const { id, date, startLocal, endLocal, breakMin } of fitting) {
      const shift = { id, line: Number(id), date, startLocal, endLocal, breakMin };
      if (periodHolding(rules.locks, date)) draft.refuse([shift], IN_LOCKED_PERIOD);
      else added.push(shift);
    }
  }

  const [first, last] = [added[0], added.at(-1)];
  if (!first || !last) return;
  const { branchId } = member;
  const since = shiftSpan({ ...first, branchId }, rules.get(branchId).timeZone).start;
  draft.addRecords(member, added, { since, first: first.date, last: last.date, openAt: null });
  draft.show(member.name, added, ({ date, startLocal, endLocal, breakMin }) => ({
    date,
    start: startLocal,
    end: endLocal,
    break: String(breakMin),
  }));
}
