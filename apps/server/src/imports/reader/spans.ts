import { addDays, formatMinutes, HOUR, type Instant, type LocalDate, MINUTE } from '@timekeeping/rules';
import { readDate } from './dates.ts';
import { matches, namesHours, readDuration } from './durations.ts';
import { type Clock, instantsAt, readClock, splitMoment } from './moments.ts';
import { type DateOrder, quoted, Unreadable } from './reading.ts';
import type { Cells } from './table.ts';

/** What holds for every row of a file. */
export interface Context {
  timeZone: string;
  dateOrder: DateOrder | undefined;
  /** These headings may name a unit. */
  breakHeading: string;
  durationHeading: string;
}

interface Moment {
  date: LocalDate | null;
  clock: Clock;
}

/** The date is in the time's own cell, or in the one beside it. */
export function readMoment(timeCell: string, dateCell: string, { dateOrder }: Context): Moment {
  const both = splitMoment(timeCell || dateCell);
  const date = both?.date ?? splitMoment(dateCell)?.date ?? dateCell;
  if (!both && !timeCell) throw new Unreadable('The row has no time.');
  return { date: date ? readDate(date, dateOrder) : null, clock: readClock(both?.clock ?? timeCell) };
}

export function dated({ date, clock }: Moment): { date: LocalDate; clock: Clock } {
  if (!date) throw new Unreadable('The row has no date.');
  return { date, clock };
}

/** A time with no date of its own is the next one on the clock after `since`. */
export function instantsAfter(since: Instant, startDate: LocalDate, { date, clock }: Moment, zone: string): Instant[] {
  const on = (day: LocalDate) => instantsAt(day, clock, zone).filter((instant) => instant >= since);
  const instants = on(date ?? startDate);
  if (instants.length > 0) return instants;
  if (date) throw new Unreadable('It ends before it starts.');
  return on(addDays(startDate, 1));
}

/** "9:00" to "5:00" is eight hours or twenty, unless the row has an end date or a duration. */
export function refuseIfHalfUnclear(start: Clock, cells: Cells) {
  const end = cells('end');
  if (cells('endDate') || cells('duration') || !/^([1-9]|1[01]):\d\d(:\d\d)?$/.test(end)) return;
  if (start.sinceMidnight < 13 * HOUR && readClock(end).sinceMidnight < start.sinceMidnight) {
    throw new Unreadable(`${quoted(end)} could be that afternoon or the next morning. Add AM or PM.`);
  }
}

export interface Span {
  start: Instant;
  end: Instant;
  breakMs: number;
}

/** The break's own start and end, where the row has them. */
export function breakAfter(start: Instant, date: LocalDate, cells: Cells, context: Context) {
  if (!cells('breakStart') && !cells('breakEnd')) return null;
  const after = (since: Instant, time: string) =>
    instantsAfter(since, date, readMoment(time, '', context), context.timeZone)[0] ?? since;
  const began = after(start, cells('breakStart'));
  return { start: began, end: after(began, cells('breakEnd')) };
}

export const breakOutside = () => new Unreadable('The break is not between the start and the end.');

/** Of the spans that a row's cells can mean, those that its duration bears out, with or without the break. */
export function borneOut(spans: Span[], cells: Cells, { durationHeading }: Context): [Span, ...Span[]] {
  const written = cells('duration');
  const [likeliest] = spans as [Span];
  if (!written) return spans as [Span];
  const meanings = readDuration(written, namesHours(durationHeading) ? [HOUR] : [HOUR, MINUTE, 1000]);
  const net = spans.filter(({ start, end, breakMs }) => matches(meanings, end - start - breakMs));
  const fitting = net.length > 0 ? net : spans.filter(({ start, end }) => matches(meanings, end - start));
  if (fitting.length > 0) return fitting as [Span];
  const length = formatMinutes(Math.round((likeliest.end - likeliest.start - likeliest.breakMs) / MINUTE));
  throw new Unreadable(
    `The duration ${quoted(written)} contradicts the times, which give ${length}. Correct one of them.`,
  );
}
