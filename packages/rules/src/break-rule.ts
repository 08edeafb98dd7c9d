import { roundToMinutes } from './durations.ts';
import { passedAt, type TimeWorked } from './time-worked.ts';
import type { Breach, Limits } from './working-time.ts';

/** A break that is owed once more than `afterMin` have been worked. */
interface Owed {
  afterMin: number;
  minutes: number;
}

function owedBreaks(work: TimeWorked, limits: Limits): Owed[] {
  const workedMin = roundToMinutes(work.workedMs);
  return [
    { afterMin: limits.breakAfterMin, minutes: limits.breakOwedMin },
    { afterMin: limits.secondBreakAfterMin, minutes: limits.secondBreakOwedMin },
  ].filter((owed): owed is Owed => owed.afterMin !== null && workedMin > owed.afterMin);
}

/** Each meal is one whole break, begun by the time that it is owed. */
function judgeMeals(work: TimeWorked, owed: readonly Owed[]): Breach[] {
  const breaches: Breach[] = [];
  let left = work.pauses;
  for (const { afterMin, minutes } of owed) {
    const at = passedAt(work, afterMin);
    const meal = left.find((pause) => pause.minutes >= minutes);
    if (!meal) {
      const longest = Math.max(0, ...left.map((pause) => pause.minutes));
      return [...breaches, { kind: 'short_break', at, minutes: longest, limitMin: minutes, afterMin }];
    }
    const before = roundToMinutes(meal.afterMs);
    if (before > afterMin && breaches.length === 0) {
      breaches.push({ kind: 'late_break', at, minutes: before, limitMin: afterMin });
    }
    left = left.slice(left.indexOf(meal) + 1);
  }
  return breaches;
}

/** Pieces that are long enough add up, and no run of work between them may pass the first threshold. */
function judgePieces(work: TimeWorked, owed: readonly Owed[], { breakPieceMin, breakAfterMin }: Limits): Breach[] {
  const pieces = work.pauses.filter(({ minutes }) => minutes >= breakPieceMin);
  const taken = pieces.reduce((sum, { minutes }) => sum + minutes, 0);
  let limitMin = 0;
  let short: Breach | null = null;
  for (const { afterMin, minutes } of owed) {
    limitMin += minutes;
    if (taken >= limitMin) continue;
    const at: number = short ? short.at : passedAt(work, afterMin);
    short = { kind: 'short_break', at, minutes: taken, limitMin, afterMin };
  }
  if (short) return [short];
  if (breakAfterMin === null) return [];

  let late: Breach | null = null;
  let from = 0;
  for (const until of [...pieces.map(({ afterMs }) => afterMs), work.workedMs]) {
    const minutes = roundToMinutes(until - from);
    if (minutes > breakAfterMin) {
      late = { kind: 'late_break', at: passedAt(work, breakAfterMin, from), minutes, limitMin: breakAfterMin };
    }
    from = until;
  }
  return late ? [late] : [];
}

/** A break that is missing altogether is a short one. */
export function judgeBreaks(work: TimeWorked, limits: Limits): Breach[] {
  const owed = owedBreaks(work, limits);
  if (owed.length === 0) return [];
  return limits.mealBreaks ? judgeMeals(work, owed) : judgePieces(work, owed, limits);
}
