import { instantOf, localTime } from '@timekeeping/rules';
import { expect, test } from 'vitest';
import { bandsOf, hourMarks, sharedAxis } from '@/ui/charts/timeline';

const zone = 'Europe/Madrid';
const at = (time, date = '2026-03-28') => instantOf(date, time, zone);
const drawn = (stint, now) =>
  bandsOf([stint], now).map(({ kind, start, end }) => `${kind} ${localTime(start, zone)}-${localTime(end, zone)}`);

test('a forgotten clock-out is not drawn as hours of work', () => {
  const stint = { start: at('09:00'), end: null, deadline: at('23:00'), breaks: [] };
  expect(drawn(stint, at('08:00', '2026-04-02'))).toEqual(['unclosed 09:00-10:00']);
});

test('breaks cut the work, and an open break runs until now', () => {
  const breaks = [
    { start: at('11:00'), end: at('11:15') },
    { start: at('13:00'), end: null },
  ];
  expect(drawn({ start: at('09:00'), end: null, breaks }, at('13:20'))).toEqual([
    'work 09:00-11:00',
    'break 11:00-11:15',
    'work 11:15-13:00',
    'break 13:00-13:20',
  ]);
});

test('rows line up by the hour across a change of the clocks', () => {
  const dates = ['2026-03-28', '2026-03-29'];
  const days = dates.map((date) => ({
    date,
    stints: [],
    shifts: [{ start: at('09:00', date), end: at('18:00', date) }],
  }));
  const axis = sharedAxis(days, zone, 0);
  expect(dates.map((date) => localTime(axis(date).start, zone))).toEqual(['08:30', '08:30']);
});

test('ticks fall on the full hours of a zone that is not a whole hour off', () => {
  const marks = hourMarks({ start: at('09:00'), end: at('11:00') }, 'Asia/Kathmandu');
  expect(marks.map((mark) => localTime(mark, 'Asia/Kathmandu'))).toEqual(['14:00', '15:00']);
});
