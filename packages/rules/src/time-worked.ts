import { MINUTE, roundToMinutes } from './durations.ts';
import type { Instant, Stint } from './model.ts';
import type { Stretch } from './paid-time.ts';

export type ClosedStint = Stint & { end: Instant };

export const isClosed = <S extends Stint>(stint: S): stint is S & ClosedStint => stint.end !== null;

/** A day as the working-time rules see it: by the real clock, whatever is rounded or paid. */
export interface TimeWorked {
  stretches: Stretch[];
  workedMs: number;
  /** Breaks, and time off between stints. `afterMs` is the work that came before. */
  pauses: { afterMs: number; minutes: number }[];
}

/** A paid break too short to count as one is time worked. `stints` are one day's, in order. */
export function timeWorked(stints: readonly ClosedStint[], breakPieceMin: number): TimeWorked {
  const work: TimeWorked = { stretches: [], workedMs: 0, pauses: [] };
  function add(start: Instant, end: Instant) {
    const before = work.stretches.at(-1);
    if (before) work.pauses.push({ afterMs: work.workedMs, minutes: roundToMinutes(start - before.end) });
    work.stretches.push({ start, end });
    work.workedMs += end - start;
  }
  for (const stint of stints) {
    let { start } = stint;
    for (const pause of stint.breaks) {
      const end = pause.end ?? stint.end;
      if (pause.paid && roundToMinutes(end - pause.start) < breakPieceMin) continue;
      add(start, pause.start);
      start = end;
    }
    add(start, stint.end);
  }
  return work;
}

/** When the work went past so many minutes, counted from `afterMs` of it. */
export function passedAt({ stretches }: TimeWorked, minutes: number, afterMs = 0): Instant {
  let left = Math.max(0, afterMs + minutes * MINUTE);
  for (const { start, end } of stretches) {
    if (left < end - start) return start + left;
    left -= end - start;
  }
  return stretches.at(-1)?.end ?? 0;
}
