import { expect, it } from 'vitest';
import { at, derived } from './timesheet.ts';

it('notes which rule gave each stint its date', () => {
  const [day] = derived({
    shifts: '03-02 14:00-22:00',
    punches: '03-02 05:00 in, 06:00 out, 14:00 in, 19:30 out, 22:00 in, 22:30 out',
  }).days;
  expect(day.bases.map(({ datedBy }) => datedBy)).toEqual(['clock_in', 'shift', 'clock_in']);
  const [night] = derived({ punches: '03-02 20:00 in, 23:30 out, 03-03 00:30 in, 02:00 out' }).days;
  expect(night.bases).toEqual([{ datedBy: 'clock_in' }, { datedBy: 'continued' }]);
});

it('notes only the ends that rounding moved', () => {
  const [day] = derived({
    policy: { roundToMin: 15 },
    punches: '08:53 in, 12:00 out, 13:00 in, 17:08 out, 18:00 in',
  }).days;
  expect(day.bases).toEqual([
    { datedBy: 'clock_in', roundedIn: at('03-02 09:00') },
    { datedBy: 'continued', roundedOut: at('03-02 17:15') },
    { datedBy: 'continued' },
  ]);
});

it('notes each late arrival, but not the time of one at another branch', () => {
  const lateFor = (punches) => derived({ shifts: '09:00-17:00', punches }).days[0].lateness;
  const shift = { shiftStart: at('03-02 09:00'), due: at('03-02 09:05') };
  expect(lateFor('09:05 in')).toEqual([]);
  expect(lateFor('09:07 in')).toEqual([{ ...shift, arrival: at('03-02 09:07') }]);
  expect(lateFor('09:07 in @b')).toEqual([{ ...shift, arrival: null }]);
});

it.each([
  ['the same day, under a daily rule', {}, '06:00 in @b, 11:00 out @b, 12:00 in, 17:00 out', true],
  ['the day before, under a daily rule', {}, '06:00 in @b, 11:00 out @b, 03-03 08:00 in, 17:00 out', undefined],
  [
    'the day before, under a weekly rule',
    { weeklyOvertimeAfterMin: 600 },
    '06:00 in @b, 11:00 out @b, 03-03 08:00 in, 15:00 out',
    true,
  ],
])('tells whether hours at another branch on %s led to overtime', (_, policy, punches, elsewhere) => {
  const { pay } = derived({ policy, punches }).days.find(({ branchId }) => branchId === 'a');
  expect(pay.map((piece) => piece.elsewhere)).toEqual([undefined, elsewhere]);
});
