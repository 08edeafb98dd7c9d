import { type Instant, MAX_STINT_MS, type PunchType } from '@timekeeping/rules';
import { readBreak } from './durations.ts';
import { memberIn } from './members.ts';
import { instantsAt } from './moments.ts';
import { quoted, type Rows, Unreadable } from './reading.ts';
import { borneOut, type Context, dated, instantsAfter, readMoment } from './spans.ts';
import type { Cells } from './table.ts';

/** A row with a start and an end, and perhaps one break between them. With no end it stays unclosed. */
export function readStint(cells: Cells, context: Context): Rows['punches'][] {
  const { timeZone } = context;
  const member = memberIn(cells);
  const isDayOff = !cells('start') && !cells('end') && !/[1-9]/.test(cells('duration'));
  if (isDayOff) return [];

  const from = dated(readMoment(cells('start'), cells('date'), context));
  const starts = instantsAt(from.date, from.clock, timeZone);
  const after = (since: Instant, time: string, date = '') =>
    instantsAfter(since, from.date, readMoment(time, date, context), timeZone);
  const punch = (type: PunchType, time: Instant) => ({ member, type, time });

  const pause: Rows['punches'][] = [];
  if (cells('breakStart') || cells('breakEnd')) {
    const [began = 0] = after(starts[0], cells('breakStart'));
    pause.push(punch('break_start', began), punch('break_end', after(began, cells('breakEnd'))[0] ?? 0));
  } else if (readBreak(cells('break'), context.breakHeading)[0] !== 0) {
    throw new Unreadable(
      `The break ${quoted(cells('break'))} has no clock times. Give its start and end, or make two rows.`,
    );
  }
  if (!cells('end')) return [punch('in', starts[0]), ...pause];

  const breakMs = (pause[1]?.time ?? 0) - (pause[0]?.time ?? 0);
  const spans = after(starts[0], cells('end'), cells('endDate')).flatMap((end) =>
    starts.filter((start) => start <= end).map((start) => ({ start, end, breakMs })),
  );
  const [{ start, end }] = borneOut(spans, cells);
  if (end - start > MAX_STINT_MS) throw new Unreadable('It lasts more than 48 hours.');
  if (pause.some(({ time }) => time > end)) throw new Unreadable('The break is not between the start and the end.');
  return [punch('in', start), ...pause, punch('out', end)];
}
