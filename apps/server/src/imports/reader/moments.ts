import { addDays, HOUR, type Instant, instantOf, instantsOf, type LocalDate, MINUTE } from '@timekeeping/rules';
import { quoted, Unreadable } from './reading.ts';

/** A time as written. */
export interface Clock {
  sinceMidnight: number;
  /** From UTC, where the text gives it. */
  offset: number | null;
}

const MAX_LENGTH = 80;
const CLOCK =
  /^(\d\d?)(?:(?::|h ?|\.(?=\d\d ?[apu])|(?=\d\d$))(\d\d)(?::(\d\d(?:[.,]\d+)?))?)? ?(?:([ap])\.? ?(?:m\.?)?|uhr|h)? ?(?:(z|utc|gmt)|(?:utc|gmt)?([+-])(\d\d):?(\d\d)?)?$/;
/** Where a time begins after a date. */
const CLOCK_AFTER_DATE = /(?<=\d)(?:t|,? (?:at |- )?)(?=\d\d?(?::\d\d|h\d\d|\.\d\d ?[apu]| ?[ap]\.?m))/;

/** A spreadsheet's own number for a date and time, once the cell has lost its format. */
const SERIAL_WITH_TIME = /^(\d{5})[.,](\d+)$/;

/** A cell may hold a date, a time or both. */
export function splitMoment(cell: string): { date: string; clock: string } | null {
  const text = cell.slice(0, MAX_LENGTH).normalize('NFKC').toLowerCase();
  const [, days, fraction] = SERIAL_WITH_TIME.exec(text) ?? [];
  if (days) {
    const seconds = Math.min(86_399, Math.round(Number(`0.${fraction}`) * 86_400));
    return { date: days, clock: new Date(seconds * 1000).toISOString().slice(11, 19) };
  }
  const gap = CLOCK_AFTER_DATE.exec(text);
  return gap && { date: text.slice(0, gap.index), clock: text.slice(gap.index + gap[0].length) };
}

export function readClock(text: string): Clock {
  const [, hours, minutes, seconds = '0', half, utc, sign, offsetHours, offsetMinutes = 0] =
    CLOCK.exec(text.normalize('NFKC').toLowerCase()) ?? [];
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const second = Number(seconds.replace(',', '.'));
  const sinceMidnight = hour * HOUR + Number(minutes ?? 0) * MINUTE + Math.round(second * 1000);
  const fits = sinceMidnight <= 24 * HOUR && Number(minutes ?? 0) < 60 && second < 60 && !(half && Number(hours) > 12);
  if (!fits || !(minutes || half))
    throw new Unreadable(`${quoted(text)} is not a time. Write it like 08:30 or 8:30 AM.`);
  const offset = sign ? Number(`${sign}1`) * (Number(offsetHours) * HOUR + Number(offsetMinutes) * MINUTE) : null;
  return { sinceMidnight, offset: utc ? 0 : offset };
}

/** What a time on a date can mean, likeliest first: a second instant where the clocks go back. */
export function instantsAt(date: LocalDate, { sinceMidnight, offset }: Clock, zone: string): [Instant, ...Instant[]] {
  if (offset !== null) return [Date.parse(date) + sinceMidnight - offset];
  const day = sinceMidnight === 24 * HOUR ? addDays(date, 1) : date;
  const time = new Date(sinceMidnight).toISOString().slice(11, 16);
  const [, ...later] = instantsOf(day, time, zone);
  const seconds = sinceMidnight % MINUTE;
  return [instantOf(day, time, zone) + seconds, ...later.map((instant) => instant + seconds)];
}
