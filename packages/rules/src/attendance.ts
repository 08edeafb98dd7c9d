import { MAX_STINT_MS } from './count-punches.ts';
import type { DaySheet, DaySheets } from './day-sheet.ts';
import type { PlannedShift } from './schedule.ts';
import { countWhile } from './sorted.ts';
import type { PlacedStint } from './stint-day.ts';

const outlasts = ({ stint }: PlacedStint, { span }: PlannedShift) => stint.end === null || stint.end > span.start;

function runningWhenDue(stints: readonly PlacedStint[], { due }: PlannedShift): PlacedStint[] {
  const from = countWhile(stints, ({ stint }) => stint.start < due - MAX_STINT_MS);
  const to = countWhile(stints, ({ stint }) => stint.start <= due);
  return stints.slice(from, to).filter(({ stint }) => due < (stint.end ?? stint.deadline));
}

/** Someone who is at work for another day is neither late nor absent. */
function isExcused(shift: PlannedShift, stints: readonly PlacedStint[], sheets: DaySheets): boolean {
  let excused = false;
  for (const { terms } of runningWhenDue(stints, shift)) {
    const other = sheets.at(terms);
    if (other === sheets.at(shift)) continue;
    other.reach = Math.max(other.reach, shift.day);
    excused = true;
  }
  return excused;
}

/** The stint with which the person came to this shift, if that was too late. */
function lateArrival(shift: PlannedShift, { shifts }: DaySheet, attended: readonly PlacedStint[]): PlacedStint | null {
  const isFirst = shift === shifts[0];
  const came = isFirst ? attended[0] : attended.find((stint) => outlasts(stint, shift));
  return came && came.stint.start > shift.due && (isFirst || came.stint.start < shift.span.end) ? came : null;
}

/** Settles for each day whether the person came late, or from when they are absent. */
export function judgeAttendance(stints: readonly PlacedStint[], sheets: DaySheets): void {
  for (const placed of stints) {
    const { shift, branchId } = placed.terms;
    if (shift && shift.branchId !== branchId && outlasts(placed, shift)) sheets.at(shift).guests.push(placed);
  }
  for (const sheet of sheets.all()) {
    const attended = [...sheet.stints, ...sheet.guests].sort((a, b) => a.stint.start - b.stint.start);
    for (const shift of sheet.shifts) {
      const late = lateArrival(shift, sheet, attended);
      if (attended.length > 0 && !late) continue;
      if (isExcused(shift, stints, sheets)) continue;
      if (late) {
        const arrival = late.terms.branchId === sheet.branchId ? late.stint.start : null;
        sheet.lateness.push({ shiftStart: shift.span.start, due: shift.due, arrival });
      } else sheet.absentAt ??= shift.due + 1;
    }
  }
}
