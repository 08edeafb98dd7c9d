import { HOUR, instantsOf, localDate, localTime, MINUTE, type PunchType } from '@timekeeping/rules';
import { keyOf } from './columns.ts';
import { memberIn } from './members.ts';
import { instantsAt } from './moments.ts';
import { type AtLine, quoted, type Rows, Unreadable } from './reading.ts';
import { type Context, dated, readMoment } from './spans.ts';
import type { Cells } from './table.ts';

type Punch = Rows['punches'];

/** The digits are a ZKTeco clock's state keys. */
const WORDS: Record<PunchType, string> = {
  in: '0 4 in i clockin checkin cin punchin start overtimein entrada kommen',
  out: '1 5 out o clockout checkout cout punchout end stop overtimeout salida gehen',
  break_start: '2 breakstart startbreak breakout lunchstart',
  break_end: '3 breakend endbreak breakin lunchend',
};
const TYPES = new Map(
  Object.entries(WORDS).flatMap(([type, words]) => words.split(' ').map((word) => [word, type as PunchType])),
);

/** A clock on which nobody presses the state keys writes the same code on every line. */
export function hasDirections(rows: Cells[]): boolean {
  const [first = '', ...others] = new Set(rows.map((cells) => cells('type')));
  return others.length > 0 || /\D/.test(first);
}

/** A row that is one punch. In a file with no directions, `tidyLog` gives it its type. */
export function readLogEntry(cells: Cells, context: Context, directed: boolean): Punch[] {
  const member = memberIn(cells);
  const { date, clock } = dated(readMoment(cells('time'), cells('date'), context));
  const type = directed ? TYPES.get(keyOf(cells('type'))) : 'in';
  if (!type)
    throw new Unreadable(`${quoted(cells('type'))} is not a kind of punch. Use in, out, break start or break end.`);
  return [{ member, type, time: instantsAt(date, clock, context.timeZone)[0] }];
}

/** In a log that runs forward, a person's time steps back within the hour that repeats when the clocks go back. */
function pastRepeatedHour(entries: AtLine<Punch>[], timeZone: string): AtLine<Punch>[] {
  if ((entries[0]?.time ?? 0) > (entries.at(-1)?.time ?? 0)) return entries;
  const latest = new Map<string, number>();
  return entries.map((entry) => {
    let { time } = entry;
    const back = (latest.get(entry.member) ?? time) - time;
    if (back > MINUTE && back < 2 * HOUR) {
      const [, again] = instantsOf(localDate(time, timeZone), localTime(time, timeZone), timeZone);
      if (again) time = again + (time % MINUTE);
    }
    latest.set(entry.member, time);
    return time === entry.time ? entry : { ...entry, time };
  });
}

/** A finger pressed twice is one punch. With no directions, each person's punches of a day are in and out by turns. */
export function tidyLog(entries: AtLine<Punch>[], directed: boolean, timeZone: string): AtLine<Punch>[] {
  const last = new Map<string, Punch>();
  const kept: AtLine<Punch>[] = [];
  for (const entry of pastRepeatedHour(entries, timeZone).toSorted((a, b) => a.time - b.time)) {
    const before = last.get(entry.member);
    if (before && entry.time - before.time <= MINUTE && (!directed || before.type === entry.type)) continue;
    const closes =
      !directed && before?.type === 'in' && localDate(before.time, timeZone) === localDate(entry.time, timeZone);
    const punch = closes ? { ...entry, type: 'out' as const } : entry;
    last.set(entry.member, punch);
    kept.push(punch);
  }
  return kept.sort((a, b) => a.line - b.line);
}
