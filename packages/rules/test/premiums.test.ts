import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { derive } from '../src/index.ts';
import { anyTimesheet, runs } from './arbitraries.ts';
import { branch, derived } from './timesheet.ts';

const holidays = new Map([
  ['2026-05-01', 'Labour Day'],
  ['2026-11-01', 'All Saints'],
]);

test.each([
  ['a weekday', {}, '06:00 in, 22:00 out', [0, 0, 0]],
  ['a minute either side', {}, '05:59 in, 22:01 out', [2, 0, 0]],
  ['seconds, rounded once', {}, '05:59:40 in, 22:00:20 out', [1, 0, 0]],
  ['an unpaid break', {}, '21:00 in, 23:45 break_start, 03-03 00:15 break_end, 07:00 out', [450, 0, 0]],
  [
    'a paid break',
    { paidBreakUpToMin: 30 },
    '21:00 in, 23:45 break_start, 03-03 00:15 break_end, 07:00 out',
    [480, 0, 0],
  ],
  ['a rounded clock-out', { roundToMin: 15 }, '18:00 in, 22:08 out', [15, 0, 0]],
  ['a night within one date', { nightStart: '00:00', nightEnd: '05:00' }, '22:00 in, 03-03 06:00 out', [300, 0, 0]],
  ['no night hours', { nightStart: null }, '22:00 in, 03-03 06:00 out', [0, 0, 0]],
  ['a night into Sunday', {}, '03-07 22:00 in, 03-08 06:00 out', [480, 360, 0]],
  ['a night out of Sunday', {}, '03-08 22:00 in, 03-09 06:00 out', [480, 120, 0]],
  ['the clocks going forward', {}, '03-28 22:00 in, 03-29 06:00 out', [420, 300, 0]],
  ['the clocks going back', {}, '10-24 22:00 in, 10-25 06:00 out', [540, 420, 0]],
  ['a night into a holiday', {}, '04-30 20:00 in, 05-01 04:00 out', [360, 0, 240]],
  ['a holiday on a Sunday', {}, '11-01 09:00 in, 17:00 out', [0, 480, 480]],
])('night, Sunday and holiday minutes of %s', (_, policy, punches, expected) => {
  const rulebook = new Map([['a', { ...branch('Europe/Madrid', policy), holidays }]]);
  const { days } = derived({ rulebook, punches });
  expect(days.map((day) => [day.nightMin, day.sundayMin, day.holidayMin])).toEqual([expected]);
});

test('no premium has more minutes than were worked', async () => {
  const property = fc.property(anyTimesheet, (sheet) =>
    derive(sheet).days.every((day) => Math.max(day.nightMin, day.sundayMin) <= day.workedMin),
  );
  await fc.assert(property, runs(60));
});
