import { fill } from '@timekeeping/contract';
import {
  type Day,
  daysBetween,
  type Flag,
  type Instant,
  type LocalDate,
  localDate,
  localTime,
  MINUTE,
} from '@timekeeping/rules';
import type { SignableSheet } from '@timekeeping/service';
import type { Words } from './words.ts';

type Correction = SignableSheet['corrections'][number];

/** Users' line breaks could push a row past the foot of its page. */
export const oneLine = (text: string) => text.replace(/\s+/g, ' ');

/** Puts one branch's records into words. */
export function linesIn(words: Words, timeZone: string) {
  const dates = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(words.locale, {
      day: 'numeric',
      month: 'short',
      timeZone: 'UTC',
      ...options,
    });
    return (date: LocalDate) => format.format(Date.parse(date));
  };
  const [dayName, fullDate] = [dates({ weekday: 'short' }), dates({ year: 'numeric' })];
  const twelveHours = new Intl.DateTimeFormat(words.locale, { timeStyle: 'short', hourCycle: 'h12', timeZone });
  const timeOf = (at: Instant) => (words.uses12Hours ? twelveHours.format(at) : localTime(at, timeZone));
  const moment = (at: Instant) => `${fullDate(localDate(at, timeZone))} ${timeOf(at)}`;
  const wallTime = (at: Instant) => Date.parse(`${localDate(at, timeZone)}T${localTime(at, timeZone)}Z`);

  /** "06:00+1" is the morning after `date`. */
  function clock(at: Instant | null, date: LocalDate) {
    if (at === null) return '?';
    const days = daysBetween(date, localDate(at, timeZone));
    return timeOf(at) + (days === 0 ? '' : `${days > 0 ? '+' : '−'}${Math.abs(days)}`);
  }

  const flagWords: Partial<Record<Flag, string>> = words.flags;

  function intervals({ date, stints, flags, firstIn, lastOut }: Day): string {
    // PDFKit shapes and keeps each different word. With the spaces those are a day's times, and not every pair of them.
    const span = ({ start, end }: { start: Instant; end: Instant | null }) =>
      `${clock(start, date)} – ${clock(end, date)}`;
    const spans = stints.map((stint) => {
      const breaks = stint.breaks.map((rest) =>
        fill(rest.paid ? words.paidBreak : words.unpaidBreak, { span: span(rest) }),
      );
      return [span(stint), ...breaks].join(', ');
    });
    const shifted =
      firstIn !== null &&
      lastOut !== null &&
      Math.abs(wallTime(lastOut) - wallTime(firstIn) - (lastOut - firstIn)) > 2 * MINUTE;
    const remarks = [...flags.flatMap((flag) => flagWords[flag] ?? []), ...(shifted ? [words.clocksChanged] : [])];
    return [spans.join('\n'), ...remarks].filter(Boolean).join(' · ');
  }

  function correction(made: Correction): string[] {
    const { date, requestedByName, decidedByName, requestedAt, decidedAt } = made;
    const change = [
      ...made.voids.map(({ type, time }) =>
        fill(words.removed, { punch: words.punches[type], time: clock(time, date) }),
      ),
      ...made.adds.map(({ type, time }) => fill(words.added, { punch: words.punches[type], time: clock(time, date) })),
    ];
    const asked = { name: requestedByName, when: moment(requestedAt) };
    const people =
      made.decidedBy === made.requestedBy || decidedAt === null
        ? [fill(words.madeBy, asked)]
        : [fill(words.askedBy, asked), fill(words.approvedBy, { name: decidedByName ?? '', when: moment(decidedAt) })];
    return [dayName(date), change.join('\n'), oneLine(made.reason), people.map(oneLine).join('\n')];
  }

  return { dayName, fullDate, moment, intervals, correction };
}

export type Lines = ReturnType<typeof linesIn>;
