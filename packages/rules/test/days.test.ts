import { expect, test } from 'vitest';
import { at, byDay, derived } from './timesheet.ts';

const shown = (story) => byDay(story, ({ punches }) => punches.map(({ id }) => id).join(' '));

test.each([
  ['03-03 01:00-09:00', '03-02 21:59:59 in', { '03-02': 'p0', '03-03': '' }],
  ['03-03 01:00-09:00', '03-02 22:00 in', { '03-03': 'p0' }],
  ['03-02 22:00-06:00', '03-03 05:59:59 in', { '03-02': 'p0' }],
  ['03-02 22:00-06:00', '03-03 06:00 in', { '03-02': '', '03-03': 'p0' }],
  ['03-02 09:00-09:00', '03-03 08:00 in', { '03-02': 'p0' }],
  ['03-03 02:00-06:00, 03-02 20:00-01:00', '03-03 00:30 in', { '03-02': 'p0' }],
  ['03-03 01:00-09:00', '03-02 18:00 in, 23:00 out, 23:30 in', { '03-02': 'p0 p1', '03-03': 'p2' }],
])('with the shifts %s, "%s" is shown as %j', (shifts, punches, expected) => {
  expect(shown({ shifts, punches })).toEqual(expected);
});

test.each([
  ['18:00 in, 23:00 out, 03-03 00:59:59 in', { '03-02': 'p0 p1 p2' }],
  ['18:00 in, 23:00 out, 03-03 01:00 in', { '03-02': 'p0 p1', '03-03': 'p2' }],
  ['09:00 in, 13:00 out, 18:00 in, 03-03 00:30 out, 00:59:59 in', { '03-02': 'p0 p1 p2 p3 p4' }],
  ['09:00 in, 13:00 out, 18:00 in, 03-03 00:30 out, 01:00 in', { '03-02': 'p0 p1 p2 p3', '03-03': 'p4' }],
  ['23:30 in, 03-03 00:30 in restart', { '03-02': 'p0', '03-03': 'p1' }],
  ['22:00 in, 03-03 06:00 out, 06:00:30 out', { '03-02': 'p0 p1 p2' }],
])('with no shift, "%s" is shown as %j', (punches, expected) => {
  expect(shown({ punches })).toEqual(expected);
});

test.each([
  ['an out of an open night', '22:00 in, 03-03 06:00 out voided', { '03-02': 'p0 p1' }],
  ['an out moved later', '22:00 in, 03-03 06:00 out voided, 06:30 out correction', { '03-02': 'p0 p1 p2' }],
  ['an out moved back a night', '09:00 in, 17:00 out correction, 03-03 08:30 out voided', { '03-02': 'p0 p1 p2' }],
  ['a second out', '22:00 in, 03-03 06:00 out, 06:05 out voided', { '03-02': 'p0 p1 p2' }],
  ['an in moved past midnight', '23:50 in voided, 03-03 00:10 in correction', { '03-03': 'p0 p1' }],
  ['an in moved before midnight', '23:50 in correction, 03-03 00:10 in voided', { '03-02': 'p0 p1' }],
  ['a whole night', '22:00 in voided, 03-03 06:00 out voided', { '03-02': 'p0 p1' }],
  [
    'an out that was meant as an in',
    '09:00 in, 03-03 09:00 out voided, 09:00 in correction',
    { '03-02': 'p0', '03-03': 'p2 p1' },
  ],
  ['a stray out', '09:00 in, 17:00 out, 03-03 17:00 out voided', { '03-02': 'p0 p1', '03-03': 'p2' }],
  ['a day after an open one', '09:00 in, 03-03 09:00 in voided, 17:00 out voided', { '03-02': 'p0', '03-03': 'p1 p2' }],
])('a voided punch goes with what it was made for: %s', (_, punches, expected) => {
  expect(shown({ punches })).toEqual(expected);
});

test('a voided punch with no stint goes with its shift', () => {
  expect(shown({ shifts: '22:00-06:00', punches: '03-03 06:10 out voided' })).toEqual({ '03-02': 'p0' });
});

test('firstIn and lastOut are counted punches, unrounded', () => {
  const punches = '08:00 out, 09:02 in, 12:01 out, 12:30 out, 13:00 in';
  const [day] = derived({ punches, policy: { roundToMin: 15 } }).days;
  expect(day).toMatchObject({ firstIn: at('03-02 09:02'), lastOut: at('03-02 12:01') });
});

test.each([
  ['nothing is pending', { punches: '09:00 in, 17:00 out', shifts: '09:00-17:00' }, null],
  ['a stint is open', { punches: '09:00 in' }, at('03-02 23:00')],
  ['a shift is near', { shifts: '03-04 09:00-17:00' }, at('03-04 09:05') + 1],
  ['a shift is far off', { shifts: '03-05 09:00-17:00' }, at('03-05 00:00+14:00')],
])('nextChangeAt when %s', (_, story, expected) => {
  expect(derived({ ...story, now: '03-02 18:00' }).nextChangeAt).toBe(expected);
});
