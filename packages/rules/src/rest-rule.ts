import { roundToMinutes } from './durations.ts';
import type { Instant } from './model.ts';
import type { Breach, Limits } from './working-time.ts';

/** The rest from one day's last clock-out to the next day's first clock-in. */
export function judgeRest(out: Instant, clockIn: Instant, { minRestMin }: Limits): Breach[] {
  const minutes = roundToMinutes(clockIn - out);
  if (minRestMin === null || minutes >= minRestMin) return [];
  return [{ kind: 'short_rest', at: clockIn, minutes, limitMin: minRestMin }];
}
