import { judgeBreaks } from './break-rule.ts';
import { startOfWeek } from './dates.ts';
import { MINUTE, roundToMinutes } from './durations.ts';
import { judgeLength } from './length-rule.ts';
import type { Instant, LocalDate, Stint, Weekday } from './model.ts';
import { judgeRest } from './rest-rule.ts';
import { SAME_DAY_GAP_MS } from './stint-day.ts';
import { type ClosedStint, isClosed, timeWorked } from './time-worked.ts';
import type { Breach, Limits } from './working-time.ts';

/** How long before a limit is passed the worker is told. */
const NOTICE_MS = 30 * MINUTE;

export interface DatedStint extends Stint {
  date: LocalDate;
}

export interface RecentWork {
  limits: Limits & { weekStart: Weekday };
  /** The week's finished stints at every branch, in order. */
  ended: readonly DatedStint[];
  running: DatedStint | null;
  /** The date that a clock-in now would begin. */
  today: LocalDate;
}

/** `at` is when the limit is passed or, for `resting` and `on_break`, when the rest or the break is long enough. */
export interface ComingWarning extends Omit<Breach, 'kind'> {
  kind: Exclude<Breach['kind'], 'short_rest'> | 'resting' | 'on_break';
}

function whileOff({ ended, today, limits }: RecentWork, now: Instant): ComingWarning[] {
  const last = ended.filter(isClosed).at(-1);
  if (!last || last.date === today || now - last.end < SAME_DAY_GAP_MS) return [];
  return judgeRest(last.end, now, limits).map((rest) => ({
    ...rest,
    kind: 'resting',
    at: last.end + rest.limitMin * MINUTE,
  }));
}

/** How long the running break must last, given the work that would follow if it had not been taken. */
function whileOnBreak(before: ClosedStint[], stint: Stint, since: Instant, limits: Limits): ComingWarning[] {
  const until = (end: Instant) =>
    timeWorked([...before, { ...stint, breaks: stint.breaks.slice(0, -1), end }], limits.breakPieceMin);
  const toFirstBreak = ((limits.breakAfterMin ?? 0) + 1) * MINUTE - until(since).workedMs;
  return judgeBreaks(until(since + Math.max(NOTICE_MS, toFirstBreak)), limits)
    .filter(({ kind }) => kind === 'short_break')
    .map((owed) => {
      const needed = limits.mealBreaks ? owed.limitMin : Math.max(limits.breakPieceMin, owed.limitMin - owed.minutes);
      return { ...owed, kind: 'on_break', at: since + needed * MINUTE };
    });
}

/** What going on as now would break within half an hour, or is breaking. It needs no zone, so it runs offline. */
export function comingWarnings(recent: RecentWork, now: Instant): ComingWarning[] {
  const { running, limits } = recent;
  if (!running) return whileOff(recent, now);
  const ended = recent.ended.filter(isClosed);
  const on = (date: LocalDate) => ended.filter((stint) => stint.date === date);
  const pause = running.breaks.at(-1);
  if (pause?.end === null)
    return whileOnBreak(on(running.date), running, pause.start, limits).filter(({ at }) => at > now);

  const weekFrom = startOfWeek(running.date, limits.weekStart);
  let weekBeforeMin = 0;
  for (const date of new Set(ended.map((stint) => stint.date))) {
    if (date < weekFrom || date >= running.date) continue;
    weekBeforeMin += roundToMinutes(timeWorked(on(date), limits.breakPieceMin).workedMs);
  }
  const work = timeWorked([...on(running.date), { ...running, end: now + NOTICE_MS }], limits.breakPieceMin);
  const workingSince = pause?.end ?? running.start;
  // A break that came late is over and done with.
  return [...judgeBreaks(work, limits), ...judgeLength(work, weekBeforeMin, limits)].filter(
    ({ kind, at }) => kind !== 'late_break' || at >= workingSince,
  ) as ComingWarning[];
}
