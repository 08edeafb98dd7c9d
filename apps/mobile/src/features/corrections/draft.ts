import {
  addDays,
  HOUR,
  type Instant,
  instantOf,
  instantsOf,
  localDate,
  localTime,
  type PunchType,
} from '@timekeeping/rules';
import type { PunchChange } from '@/data/corrections';
import type { ShownPunch } from '@/features/record/useShownDay';

/** A time as the branch's clocks show it. */
export interface WallTime {
  date: string;
  /** Empty until it is chosen. */
  time: string;
  /** The person chose the date, so it no longer follows the time. */
  dateChosen?: boolean;
  /** Which of the two, where daylight saving repeats the time. */
  occurrence?: number;
}

/** One line of the form: a punch that is kept, moved or voided, or with no `original`, one that is added. */
export interface DraftPunch {
  key: string;
  type: PunchType;
  original?: ShownPunch;
  voided?: boolean;
  wall?: WallTime;
}

const LONGEST_LIKELY_STINT = 16 * HOUR;

export function wallTimeOf(at: Instant, timeZone: string): WallTime {
  const [date, time] = [localDate(at, timeZone), localTime(at, timeZone)];
  return { date, time, occurrence: instantsOf(date, time, timeZone).findLastIndex((instant) => instant <= at) };
}

export const candidatesOf = ({ date, time }: WallTime, timeZone: string): Instant[] =>
  date && time ? instantsOf(date, time, timeZone) : [];

/** The instant that a wall time means, or why it means none. */
export function resolve(wall: WallTime, timeZone: string, now: Instant) {
  if (!wall.date || !wall.time) return 'incomplete';
  const candidates = candidatesOf(wall, timeZone);
  const at = candidates[candidates.length > 1 ? (wall.occurrence ?? -1) : 0];
  if (at === undefined) return candidates.length > 1 ? 'repeated' : 'skipped';
  return at > now ? 'future' : at;
}

function instantOfLine({ original, wall }: DraftPunch, timeZone: string): Instant | undefined {
  if (!wall) return original?.at;
  return wall.date && wall.time ? instantOf(wall.date, wall.time, timeZone) : undefined;
}

/** Dates each break and clock-out by the clock-in above it, so that 06:00 after 22:00 is the next morning. */
export function withLikelyDates(draft: DraftPunch[], timeZone: string): DraftPunch[] {
  let clockIn: Instant | undefined;
  return draft.map((line) => {
    const { type, wall, voided } = line;
    if (type === 'in' && !voided) clockIn = instantOfLine(line, timeZone);
    const start = clockIn;
    if (type === 'in' || start === undefined || !wall?.time || wall.dateChosen) return line;
    const first = localDate(start, timeZone);
    const date = [first, addDays(first, 1)].find((each) => {
      const length = instantOf(each, wall.time, timeZone) - start;
      return length > 0 && length <= LONGEST_LIKELY_STINT;
    });
    return date ? { ...line, wall: { ...wall, date } } : line;
  });
}

const iso = (at: Instant) => new Date(at).toISOString();

/** A time that was opened and left as it was keeps its seconds. */
export function isUntouched({ original, wall }: DraftPunch, timeZone: string): boolean {
  if (!original || !wall) return !wall;
  const was = wallTimeOf(original.at, timeZone);
  const sameOne = candidatesOf(was, timeZone).length < 2 || was.occurrence === wall.occurrence;
  return was.date === wall.date && was.time === wall.time && sameOne;
}

/** What the form asks for, or null while one of its times is unusable. */
export function changeOf(draft: DraftPunch[], timeZone: string, now: Instant): PunchChange | null {
  const change: PunchChange = { voids: [], adds: [] };
  for (const line of draft) {
    const { type, original, voided, wall } = line;
    if (!voided && isUntouched(line, timeZone)) continue;
    if (original) change.voids.push({ id: original.id, type, time: iso(original.at) });
    if (voided || !wall) continue;
    const at = resolve(wall, timeZone, now);
    if (typeof at !== 'number') return null;
    change.adds.push({ type, time: iso(at) });
  }
  change.adds.sort((a, b) => Date.parse(a.time) - Date.parse(b.time));
  return change;
}
