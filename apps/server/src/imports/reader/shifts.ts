import { addDays, HOUR, localDate, localTime, MINUTE, shiftSpan } from '@timekeeping/rules';
import { readBreak } from './durations.ts';
import { memberIn } from './members.ts';
import { instantsAt } from './moments.ts';
import { type AtLine, type Problem, quoted, type Rows, Unreadable } from './reading.ts';
import {
  borneOut,
  breakAfter,
  breakOutside,
  type Context,
  dated,
  instantsAfter,
  readMoment,
  refuseIfHalfUnclear,
} from './spans.ts';
import type { Cells } from './table.ts';

type Shift = Rows['shifts'];

export function readShift(cells: Cells, context: Context): Shift[] {
  const { timeZone } = context;
  const member = memberIn(cells);
  const from = dated(readMoment(cells('start'), cells('date'), context));
  const [start] = instantsAt(from.date, from.clock, timeZone);
  refuseIfHalfUnclear(from.clock, cells);
  const [end = start] = instantsAfter(
    start + 1,
    from.date,
    readMoment(cells('end'), cells('endDate'), context),
    timeZone,
  );
  const shift = {
    date: localDate(start, timeZone),
    startLocal: localTime(start, timeZone),
    endLocal: localTime(end, timeZone),
  };
  const lastDate = shift.endLocal <= shift.startLocal ? addDays(shift.date, 1) : shift.date;
  if (localDate(end, timeZone) !== lastDate) throw new Unreadable('A shift cannot be longer than a day.');

  // A schedule's hours are often those on the clock, which differ on a night when the clocks change.
  const onTheClock = shiftSpan({ id: '', branchId: '', breakMin: 0, ...shift }, 'UTC');
  const rest = breakAfter(start, from.date, cells, context);
  if (rest && rest.end > end) throw breakOutside();
  const breaks = rest && !cells('break') ? [rest.end - rest.start] : readBreak(cells('break'), context.breakHeading);
  const spans = breaks.flatMap((breakMs) => [
    { start, end, breakMs },
    { ...onTheClock, breakMs },
  ]);
  const [{ breakMs }, ...others] = borneOut(spans, cells, context);
  if (others.some((other) => other.breakMs !== breakMs)) {
    throw new Unreadable(`The break ${quoted(cells('break'))} could be hours or minutes. Write it like 1:00.`);
  }
  if (breakMs >= end - start || breakMs > 12 * HOUR) throw new Unreadable('The break must be shorter than the shift.');
  return [{ member, ...shift, breakMin: Math.round(breakMs / MINUTE) }];
}

/** Each shift that begins before another of the same person's has ended. */
export function overlapsIn(shifts: AtLine<Shift>[], timeZone: string): Problem[] {
  const spans = shifts.map((shift) => ({ ...shift, ...shiftSpan({ id: '', branchId: '', ...shift }, timeZone) }));
  const latest = new Map<string, { end: number; line: number }>();
  const problems: Problem[] = [];
  for (const span of spans.sort((a, b) => a.start - b.start)) {
    const before = latest.get(span.member);
    if (before && span.start < before.end)
      problems.push({ line: span.line, message: `It overlaps the shift on line ${before.line}.` });
    else latest.set(span.member, span);
  }
  return problems;
}
