import { HOUR } from './durations.ts';
import type { Instant, Policy, ShiftSpan } from './model.ts';
import { instantOnDay, localDay } from './zone.ts';

/** When a stint with no `out` becomes a missing punch: at the next check hour, but never during its shift. */
export function deadlineOf(clockIn: Instant, shift: ShiftSpan | undefined, policy: Policy, zone: string): Instant {
  let day = localDay(clockIn, zone) - 1;
  let check: Instant;
  do check = instantOnDay(day++, policy.missingPunchHour * HOUR, zone);
  while (check <= clockIn);
  return shift ? Math.max(check, shift.end + HOUR) : check;
}
