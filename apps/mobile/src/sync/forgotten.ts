import { DEFAULT_POLICY, deadlineOf, EARLY_IN_MS, type Instant, type Stint } from '@timekeeping/rules';
import { instantOrNull, toSpan } from '@/data/instants';
import type { ServerClock } from './clock-view';

interface ExpectedEnd {
  /** The end of the scheduled shift that the stint is working. */
  shiftEnd: Instant | null;
  /** When it becomes a missing punch. */
  deadline: Instant;
}

export function expectedEnd(stint: Stint, clock: ServerClock | undefined, timeZone: string): ExpectedEnd {
  if (!clock) return { shiftEnd: null, deadline: stint.deadline };
  if (clock.open?.stint.inId === stint.inId) {
    return { shiftEnd: instantOrNull(clock.open.shiftEnd), deadline: stint.deadline };
  }
  // The server has not seen this stint, so the cached schedule and check hour stand in for its answer.
  const shift = clock.shifts
    .map(toSpan)
    .find(({ start, end }) => start - EARLY_IN_MS <= stint.start && stint.start < end);
  const policy = { ...DEFAULT_POLICY, missingPunchHour: clock.missingPunchHour };
  return { shiftEnd: shift?.end ?? null, deadline: deadlineOf(stint.start, shift, policy, timeZone) };
}
