import { expect, test } from 'vitest';
import { addDays, datesIn, daysBetween, formatMinutes, isLocalDate, startOfWeek, weekdayOf } from '../src/index.ts';

test.each(['2026-02-29', '2026-04-31', '2026-13-01', '2026-00-10', '2026-3-2', '2026-03-02T00:00', '', 'today'])(
  '"%s" is not a date',
  (text) => expect(isLocalDate(text)).toBe(false),
);

test('dates cross months, years and leap days', () => {
  expect(isLocalDate('2028-02-29')).toBe(true);
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(daysBetween('2028-03-01', '2028-02-28')).toBe(-2);
  expect(datesIn('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  expect(datesIn('2026-03-09', '2026-03-02')).toEqual([]);
});

test.each([
  ['2026-03-01', 'sunday', 'monday', '2026-02-23'],
  ['2026-03-01', 'sunday', 'sunday', '2026-03-01'],
  ['1969-12-24', 'wednesday', 'saturday', '1969-12-20'],
])('%s is a %s, and its week from %s starts on %s', (date, weekday, weekStart, first) => {
  expect([weekdayOf(date), startOfWeek(date, weekStart)]).toEqual([weekday, first]);
});

test('minutes are written as H:MM', () => {
  expect([0, 5, 570, 6000, -30].map(formatMinutes)).toEqual(['0:00', '0:05', '9:30', '100:00', '-0:30']);
});
