import type { DaySheet } from './day-sheet.ts';
import { type Schedule, shiftsAround } from './schedule.ts';
import { countWhile } from './sorted.ts';
import type { PlacedStint } from './stint-day.ts';
import { LATE_OUT_MS } from './voided-day.ts';

/** Counting could begin afresh at this stint, with only the shifts from the day before it onwards. */
function startsAfresh({ stint, terms, tied }: PlacedStint, schedule: Schedule): boolean {
  if (tied || terms.dayBeganAt !== stint.start) return false;
  return shiftsAround(schedule, stint.start - LATE_OUT_MS).every((shift) => shift.day >= terms.day - 1);
}

/** Gives a day its `resumeAt` where no punch before its first `in` bears on a later day. */
export function markResumePoints(sheets: readonly DaySheet[], schedule: Schedule): void {
  const begun = sheets
    .map(({ punches, reach }) => ({ at: punches[0]?.punch.deviceTime ?? Number.MAX_SAFE_INTEGER, reach }))
    .sort((a, b) => a.at - b.at);
  let reachSoFar = Number.NEGATIVE_INFINITY;
  for (const day of begun) {
    reachSoFar = Math.max(reachSoFar, day.reach);
    day.reach = reachSoFar;
  }
  for (const sheet of sheets) {
    const first = sheet.stints[0];
    if (!first || !startsAfresh(first, schedule)) continue;
    const before = begun[countWhile(begun, ({ at }) => at < first.stint.start) - 1];
    if (!before || before.reach <= sheet.day) sheet.resumeAt = first.stint.start;
  }
}
