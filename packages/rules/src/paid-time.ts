import { MINUTE } from './durations.ts';
import type { Instant } from './model.ts';
import type { PlacedStint, Placement } from './stint-day.ts';
import { offsetAt } from './zone.ts';

export interface Stretch {
  start: Instant;
  end: Instant;
}

/** To the nearest step on the local clock. Half goes up. */
function rounded(instant: Instant, { policy, zone }: Placement): Instant {
  if (policy.roundToMin === 0) return instant;
  const step = policy.roundToMin * MINUTE;
  const offset = offsetAt(instant, zone);
  return Math.floor((instant + offset) / step + 0.5) * step - offset;
}

/** A stint's finished work and paid breaks. Rounding moves its ends, but never past a break punch. */
export function paidStretches({ stint, terms }: PlacedStint): Stretch[] {
  const stretches: Stretch[] = [];
  let start = Math.min(rounded(stint.start, terms), stint.breaks[0]?.start ?? Number.POSITIVE_INFINITY);
  let lastPunch = start;
  for (const pause of stint.breaks) {
    lastPunch = pause.end ?? pause.start;
    if (pause.paid) continue;
    stretches.push({ start, end: pause.start });
    start = lastPunch;
  }
  stretches.push({ start, end: stint.end === null ? lastPunch : Math.max(rounded(stint.end, terms), lastPunch) });
  return stretches;
}

export function unpaidBreakMs(stints: readonly PlacedStint[]): number {
  let total = 0;
  for (const { stint } of stints) {
    for (const { start, end, paid } of stint.breaks) if (end !== null && !paid) total += end - start;
  }
  return total;
}
