import { localTime, type Shift, type ShiftSpan, shiftsToWork } from '@timekeeping/rules';
import { companyRules } from '../companies/rules.ts';
import type { PersonKey } from '../days/timesheet.ts';
import type { Db } from '../db/database.ts';
import { shiftsEverywhere } from '../shifts/list.ts';
import { awayIn } from './read.ts';

/** What someone is still expected to work of their own shifts, so that nothing calls them in from leave. */
export async function withoutLeave<Row extends Omit<Shift, 'branchId'> & ShiftSpan>(
  db: Db,
  person: PersonKey,
  shifts: Row[],
): Promise<Row[]> {
  const dates = shifts.map(({ date }) => date).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  const away = from && to ? (await awayIn(db, [person], { from, to }))(person) : [];
  if (!from || !to || away.length === 0) return shifts;

  const rules = await companyRules(db, person.companyId);
  const toWork = shiftsToWork(await shiftsEverywhere(db, person.personId, { from, to }), away, rules);
  const byId = new Map(toWork.map((shift) => [shift.span.id, shift]));
  return shifts.flatMap((row) => {
    const left = byId.get(row.id);
    if (!left) return [];
    const clock = (at: number) => localTime(at, rules.get(left.branchId).timeZone);
    return { ...row, ...left.span, startLocal: clock(left.span.start), endLocal: clock(left.span.end) };
  });
}
