import { type CountingPolicy, countPunches } from './count-punches.ts';
import { MINUTE } from './durations.ts';
import type { Instant, Stint, WorkState } from './model.ts';
import { DEFAULT_POLICY } from './policy.ts';
import type { Swipe } from './punch-order.ts';

export function stateOf(open: Stint | null): WorkState {
  if (!open) return 'off';
  return open.breaks.at(-1)?.end === null ? 'on_break' : 'on_shift';
}

/** The live timer. It stands still during every break, paid or not. */
export function workedMs({ start, end, breaks }: Stint, now: Instant): number {
  const until = Math.min(end ?? now, now);
  let worked = until - start;
  for (const pause of breaks) worked -= Math.max(0, Math.min(pause.end ?? until, until) - pause.start);
  return Math.max(0, worked);
}

function punchesOf({ inId, start, breaks }: Stint): Swipe[] {
  const punches: Swipe[] = [{ id: inId, type: 'in', deviceTime: start }];
  for (const pause of breaks) {
    punches.push({ id: inId, type: 'break_start', deviceTime: pause.start });
    if (pause.end !== null) punches.push({ id: inId, type: 'break_end', deviceTime: pause.end });
  }
  return punches;
}

/**
 * The running stint once the device's waiting punches are counted with the server's, or null when off. A punch that
 * `open` already holds changes nothing. A deadline needs the zone and the schedule, so a stint that the server has
 * not seen gets its `in` plus `longStintMin`.
 */
export function continueStint(
  open: Stint | null,
  punches: readonly Swipe[],
  policy: CountingPolicy = DEFAULT_POLICY,
): Stint | null {
  const { stints } = countPunches([...(open ? punchesOf(open) : []), ...punches], ({ deviceTime }) => ({
    deadline: deviceTime === open?.start ? open.deadline : deviceTime + policy.longStintMin * MINUTE,
    policy,
  }));
  const latest = stints.at(-1)?.stint;
  return latest?.end === null ? latest : null;
}
