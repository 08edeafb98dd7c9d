import { type Instant, MAX_STINT_MS, type PunchType } from '@timekeeping/rules';
import { readBreak } from './durations.ts';
import { memberIn } from './members.ts';
import { instantsAt } from './moments.ts';
import { quoted, type Rows, Unreadable } from './reading.ts';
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

/** A row with a start and an end, and perhaps one break between them. With no end it stays unclosed. */
export function readStint(cells: Cells, context: Context): Rows['punches'][] {
  const { timeZone } = context;
  const member = memberIn(cells);
  const isDayOff = !cells('start') && !cells('end') && !/[1-9]/.test(cells('duration'));
  if (isDayOff) return [];

  const from = dated(readMoment(cells('start'), cells('date'), context));
  const starts = instantsAt(from.date, from.clock, timeZone);
  refuseIfHalfUnclear(from.clock, cells);
  const punch = (type: PunchType, time: Instant) => ({ member, type, time });

  const rest = breakAfter(starts[0], from.date, cells, context);
  const pause = rest ? [punch('break_start', rest.start), punch('break_end', rest.end)] : [];
  if (!rest && readBreak(cells('break'), context.breakHeading)[0] !== 0) {
    throw new Unreadable(
      `The break ${quoted(cells('break'))} has no clock times. Give its start and end, or make two rows.`,
    );
  }
  if (!cells('end')) return [punch('in', starts[0]), ...pause];

  const breakMs = rest ? rest.end - rest.start : 0;
  const until = readMoment(cells('end'), cells('endDate'), context);
  const spans = instantsAfter(starts[0], from.date, until, timeZone).flatMap((end) =>
    starts.filter((start) => start <= end).map((start) => ({ start, end, breakMs })),
  );
  const [{ start, end }] = borneOut(spans, cells, context);
  if (end - start > MAX_STINT_MS) throw new Unreadable('It lasts more than 48 hours.');
  if (rest && rest.end > end) throw breakOutside();
  return [punch('in', start), ...pause, punch('out', end)];
}
