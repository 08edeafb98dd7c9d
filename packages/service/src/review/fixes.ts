import type { Day, FindingKind, Instant, PunchType } from '@timekeeping/rules';
import { CLOCK_TOLERANCE } from '../corrections/change.ts';
import type { StoredPunch } from './evidence.ts';

interface Fix {
  voids: { id: string; type: PunchType; time: Instant }[];
  adds: { type: PunchType; time: Instant }[];
}
type Fixer = (day: Day, punches: StoredPunch[], now: Instant) => Fix | null;

const voidsOf = (punches: StoredPunch[]) => punches.map(({ id, type, deviceTime: time }) => ({ id, type, time }));

/** Each unclosed stint ends with its shift, unless its own punches say otherwise. */
const outAtShiftEnd: Fixer = ({ stints, shifts, punches: all }, clockIns, now) => {
  const adds = clockIns.flatMap(({ id, deviceTime: start }) => {
    const end = shifts.find((shift) => shift.end > start)?.end;
    const index = stints.findIndex(({ inId }) => inId === id);
    const lastBreak = stints[index]?.breaks.at(-1);
    const [from, until] = [lastBreak ? lastBreak.end : start, stints[index + 1]?.start ?? now];
    const fits = end !== undefined && from !== null && from < end && end <= until;
    return fits ? [{ type: 'out' as const, time: end }] : [];
  });
  return adds.length === clockIns.length && !all.some(({ state }) => state === 'held') ? { voids: [], adds } : null;
};

/** The punches move by the error that was measured at their upload. */
const byTrueClock: Fixer = (_, punches) => {
  const adds = punches.flatMap(({ type, deviceTime, serverTime, clockOffsetMs }) => {
    const offset = clockOffsetMs ?? 0;
    const time = deviceTime - offset;
    // A time after the upload means that the clock was changed in between, and the measure says nothing.
    return Math.abs(offset) > CLOCK_TOLERANCE && time <= serverTime + CLOCK_TOLERANCE ? [{ type, time }] : [];
  });
  return adds.length === punches.length ? { voids: voidsOf(punches), adds } : null;
};

/** A held punch may be the only trace of some work. It is a stray only where voiding it can cost the worker nothing. */
function isStray({ type, deviceTime: at, source }: StoredPunch, { stints }: Day, now: Instant): boolean {
  const covered = stints.some(({ start, end }) => start <= at && (end === null ? type === 'in' : at <= end));
  return covered || at > now || source === 'correction';
}

const forHeld: Fixer = (day, held, now) => {
  const retimed = byTrueClock(day, held, now);
  if (retimed) return retimed;
  if (held.every((punch) => isStray(punch, day, now))) return { voids: voidsOf(held), adds: [] };
  const start = day.shifts[0]?.start;
  const forgotIn = day.stints.length === 0 && start !== undefined && held.every(({ deviceTime }) => deviceTime > start);
  return forgotIn ? { voids: [], adds: [{ type: 'in', time: start }] } : null;
};

/** The corrections that the evidence alone points to. A manager still chooses to make one. */
export const FIXERS: Partial<Record<FindingKind, Fixer>> = {
  missing_punch: outAtShiftEnd,
  held_punch: forHeld,
  wrong_clock: byTrueClock,
};
