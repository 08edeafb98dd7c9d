import { roundToMinutes } from './durations.ts';
import { passedAt, type TimeWorked } from './time-worked.ts';
import type { Breach, Limits } from './working-time.ts';

/** `weekBeforeMin` is the work on the week's earlier days. Each day that ends past the weekly limit is warned of. */
export function judgeLength(work: TimeWorked, weekBeforeMin: number, { maxDayMin, maxWeekMin }: Limits): Breach[] {
  const over = (kind: Breach['kind'], beforeMin: number, limitMin: number | null): Breach[] => {
    const minutes = beforeMin + roundToMinutes(work.workedMs);
    if (limitMin === null || minutes <= limitMin || minutes === beforeMin) return [];
    return [{ kind, at: passedAt(work, limitMin - beforeMin), minutes, limitMin }];
  };
  return [...over('long_day', 0, maxDayMin), ...over('long_week', weekBeforeMin, maxWeekMin)];
}
