import { Temporal } from 'temporal-polyfill';
import { dateOf, type EpochDay, epochDayOf, isLocalDate } from './dates.ts';
import { DAY, HOUR, MINUTE, twoDigits } from './durations.ts';
import { memoized } from './memoized.ts';
import type { Instant, LocalDate, LocalTime } from './model.ts';

/** A zone's offsets during one UTC day. No zone changes its clocks twice in a day. */
interface DayOffsets {
  before: number;
  changeAt: Instant;
  after: number;
}

// Temporal takes microseconds for an answer that every punch needs many times, so each day is asked about once.
const MAX_REMEMBERED_DAYS = 50_000;
const remembered = { zones: new Map<string, Map<EpochDay, DayOffsets>>(), days: 0 };

function askTemporal(day: EpochDay, zone: string): DayOffsets {
  const at = (instant: Instant) => Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(zone);
  const start = at(day * DAY);
  const before = start.offsetNanoseconds / 1e6;
  const after = at((day + 1) * DAY).offsetNanoseconds / 1e6;
  const change = before === after ? null : start.getTimeZoneTransition('next');
  return { before, changeAt: change?.epochMilliseconds ?? (day + 1) * DAY, after };
}

function remember(day: EpochDay, zone: string): DayOffsets {
  const offsets = askTemporal(day, zone);
  if (++remembered.days > MAX_REMEMBERED_DAYS) {
    remembered.zones.clear();
    remembered.days = 1;
  }
  remembered.zones.set(zone, (remembered.zones.get(zone) ?? new Map()).set(day, offsets));
  return offsets;
}

/** How far the zone's clocks are ahead of UTC, in milliseconds. */
export function offsetAt(instant: Instant, zone: string): number {
  const day = Math.floor(instant / DAY);
  const offsets = remembered.zones.get(zone)?.get(day) ?? remember(day, zone);
  return instant < offsets.changeAt ? offsets.before : offsets.after;
}

export const localDay = (instant: Instant, zone: string): EpochDay =>
  Math.floor((instant + offsetAt(instant, zone)) / DAY);

export const localDate = (instant: Instant, zone: string): LocalDate => dateOf(localDay(instant, zone));

export function localTime(instant: Instant, zone: string): LocalTime {
  const wall = instant + offsetAt(instant, zone);
  const minutes = Math.floor((wall - Math.floor(wall / DAY) * DAY) / MINUTE);
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

export const sinceMidnight = memoized(
  (time: LocalTime): number => Number(time.slice(0, 2)) * HOUR + Number(time.slice(3, 5)) * MINUTE,
);

/** A repeated wall time means its first occurrence, and a skipped one moves forward by the gap. */
export function instantOnDay(day: EpochDay, msSinceMidnight: number, zone: string): Instant {
  const wall = day * DAY + msSinceMidnight;
  const before = offsetAt(wall - DAY, zone);
  const after = offsetAt(wall - before, zone);
  return after !== before && offsetAt(wall - after, zone) === after ? wall - after : wall - before;
}

export const instantOf = (date: LocalDate, time: LocalTime, zone: string): Instant =>
  instantOnDay(epochDayOf(date), sinceMidnight(time), zone);

/** Every instant at which the zone's clocks show this time: none where they skip it, two where they repeat it. */
export function instantsOf(date: LocalDate, time: LocalTime, zone: string): Instant[] {
  const wall = epochDayOf(date) * DAY + sinceMidnight(time);
  const offsets = new Set([offsetAt(wall - DAY, zone), offsetAt(wall + DAY, zone)]);
  return [...offsets].filter((offset) => offsetAt(wall - offset, zone) === offset).map((offset) => wall - offset);
}

/** IANA names only: a raw offset would miss daylight saving. */
export function isTimeZone(name: string): boolean {
  if (!/^[A-Za-z][\w+/-]*$/.test(name)) return false;
  try {
    return new Temporal.ZonedDateTime(0n, name).timeZoneId.toLowerCase() === name.toLowerCase();
  } catch {
    return false;
  }
}

/** The app's own spelling, which `Date` reads ten times as fast. It would bend a 30 February. */
const AS_DATE_WRITES = /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

/** Reads any spelling of an ISO 8601 time that has an offset. Anything else is NaN. */
export function parseInstant(text: string): Instant {
  if (AS_DATE_WRITES.test(text) && isLocalDate(text.slice(0, 10))) return Date.parse(text);
  try {
    return Temporal.Instant.from(text).epochMilliseconds;
  } catch {
    return Number.NaN;
  }
}
