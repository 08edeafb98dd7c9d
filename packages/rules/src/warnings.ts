import { judgeBreaks } from './break-rule.ts';
import { type EpochDay, firstDayOfWeek } from './dates.ts';
import type { DaySheets } from './day-sheet.ts';
import { roundToMinutes } from './durations.ts';
import { judgeLength } from './length-rule.ts';
import type { Policy } from './model.ts';
import { judgeRest } from './rest-rule.ts';
import type { PlacedStint } from './stint-day.ts';
import { isClosed, timeWorked } from './time-worked.ts';
import { type Breach, hasLimits } from './working-time.ts';

/** Puts a warning on the stint's day. `counted` are the stints that went into its figure. */
function raise(sheets: DaySheets, on: PlacedStint, { at: _, ...warning }: Breach, counted: readonly PlacedStint[]) {
  const elsewhere = counted.some(({ terms }) => terms.branchId !== on.terms.branchId);
  const punchId = warning.kind === 'short_rest' || !on.out ? on.stint.inId : on.out.id;
  sheets.at(on.terms).warnings.push({ punchId, warning: elsewhere ? { ...warning, minutes: null } : warning });
}

const workOf = (day: readonly PlacedStint[], { breakPieceMin }: Policy) =>
  timeWorked(day.map(({ stint }) => stint).filter(isClosed), breakPieceMin);

/** A limit is that of the stint during which it is passed, so a day at two branches is judged under both policies. */
function judgeDay(day: EpochDay, byDay: ReadonlyMap<EpochDay, PlacedStint[]>, sheets: DaySheets) {
  const stints = byDay.get(day) ?? [];
  for (const policy of new Set(stints.map(({ terms }) => terms.policy))) {
    if (!hasLimits(policy)) continue;
    const week = [...stints];
    let weekBeforeMin = 0;
    const firstDay = policy.maxWeekMin === null ? day : firstDayOfWeek(day, policy.weekStart);
    for (let earlier = firstDay; earlier < day; earlier++) {
      const worked = byDay.get(earlier) ?? [];
      week.push(...worked);
      weekBeforeMin += roundToMinutes(workOf(worked, policy).workedMs);
    }
    const work = workOf(stints, policy);
    for (const breach of [...judgeBreaks(work, policy), ...judgeLength(work, weekBeforeMin, policy)]) {
      const on = stints.findLast(({ stint }) => stint.start <= breach.at);
      if (on?.terms.policy === policy) raise(sheets, on, breach, breach.kind === 'long_week' ? week : stints);
    }
  }
}

/** Rest, breaks and length, across all of a person's branches. A stint with no clock-out has no length to judge. */
export function judgeWorkingTime(stints: readonly PlacedStint[], sheets: DaySheets, firstDay: EpochDay): void {
  if (!stints.some(({ terms }) => hasLimits(terms.policy))) return;
  const byDay = new Map<EpochDay, PlacedStint[]>();
  let before: PlacedStint | undefined;
  for (const placed of stints) {
    const { day, policy } = placed.terms;
    if (before?.out && before.terms.day !== day) {
      for (const breach of judgeRest(before.out.deviceTime, placed.stint.start, policy)) {
        raise(sheets, placed, breach, [before]);
      }
    }
    if (placed.out) byDay.set(day, [...(byDay.get(day) ?? []), placed]);
    before = placed;
  }
  for (const day of byDay.keys()) if (day >= firstDay) judgeDay(day, byDay, sheets);
}
