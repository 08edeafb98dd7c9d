import { DAY, twoDigits } from './durations.ts';
import { memoized } from './memoized.ts';
import { type LocalDate, WEEKDAYS, type Weekday } from './model.ts';

/** A date as days since 1970-01-01. The calculation works in these, and writes a date only into its results. */
export type EpochDay = number;

export const epochDayOf = memoized((date: LocalDate): EpochDay => Date.parse(date) / DAY);

export const dateOf = memoized((day: EpochDay): LocalDate => {
  const utc = new Date(day * DAY);
  const year = `${utc.getUTCFullYear()}`.padStart(4, '0');
  return `${year}-${twoDigits(utc.getUTCMonth() + 1)}-${twoDigits(utc.getUTCDate())}`;
});

/** 1970-01-01 was a Thursday. */
function daysIntoWeek(day: EpochDay, weekStart: Weekday): number {
  return (((day + 3 - WEEKDAYS.indexOf(weekStart)) % 7) + 7) % 7;
}

export const firstDayOfWeek = (day: EpochDay, weekStart: Weekday): EpochDay => day - daysIntoWeek(day, weekStart);

export const isLocalDate = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && dateOf(epochDayOf(text)) === text;

export const addDays = (date: LocalDate, days: number): LocalDate => dateOf(epochDayOf(date) + days);

export const daysBetween = (from: LocalDate, to: LocalDate): number => epochDayOf(to) - epochDayOf(from);

export const laterOf = (a: LocalDate, b: LocalDate): LocalDate => (b > a ? b : a);

/** Both ends included. */
export function datesIn(from: LocalDate, to: LocalDate): LocalDate[] {
  const first = epochDayOf(from);
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => dateOf(first + index));
}

export const weekdayOf = (date: LocalDate): Weekday => WEEKDAYS[daysIntoWeek(epochDayOf(date), 'monday')] as Weekday;

export const startOfWeek = (date: LocalDate, weekStart: Weekday): LocalDate =>
  dateOf(firstDayOfWeek(epochDayOf(date), weekStart));

export const yearOf = (date: string) => Number(date.slice(0, 4));
export const wholeYear = (year: number) => ({ from: `${year}-01-01`, to: `${year}-12-31` });
