import { type Instant, MINUTE } from '@timekeeping/rules';

const BEFORE_START = 15 * MINUTE;
const AFTER_END = 15 * MINUTE;
/** iOS keeps 64. */
const MOST = 60;

interface Shift {
  start: Instant;
  end: Instant;
}

export type Reminder<Of> = { at: Instant } & ({ kind: 'starts'; shift: Of } | { kind: 'runsOver'; end: Instant });

/** `open` is the running stint, with the end of the scheduled work that it belongs to. */
export function planReminders<Of extends Shift>(
  shifts: readonly Of[],
  open: { shiftEnd: Instant | null } | null,
  now: Instant,
): Reminder<Of>[] {
  const end = open?.shiftEnd ?? null;
  const ends = new Set(shifts.map((shift) => shift.end));
  const planned: Reminder<Of>[] = shifts
    // Neither the shift that is being worked nor one that follows straight on another needs a clock-in.
    .filter(({ start }) => !ends.has(start) && (end === null || start > end))
    .map((shift) => ({ kind: 'starts', at: shift.start - BEFORE_START, shift }));
  if (end !== null) planned.push({ kind: 'runsOver', at: end + AFTER_END, end });
  return planned
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST);
}
