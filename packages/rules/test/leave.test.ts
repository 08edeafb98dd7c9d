import { describe, expect, test } from 'vitest';
import { derive, leaveDays, leaveOverlaps, localTime } from '../src/index.ts';
import { at, branch, everyDay, timesheet } from './timesheet.ts';

const on = (date: string, part = 'whole') => ({ date: `2026-${date}`, part, branchId: 'a' });
const withLeave = (story, ...leave) => derive({ ...timesheet(story), leave });
const flagsOf = ({ days }) => days.map(({ date, flags }) => `${date.slice(5)} ${flags.join(' ')}`.trim());
const clock = (instant: number) => localTime(instant, 'Europe/Madrid');

describe('leave and attendance', () => {
  test('whole leave takes away the shifts of its date at every branch, and no others', () => {
    const shifts = '03-02 09:00-12:00, 14:00-18:00 @b, 03-03 09:00-17:00';
    expect(flagsOf(withLeave({ shifts }, on('03-02')))).toEqual(['03-03 absent']);
  });

  test('two halves make a whole', () => {
    const { days } = withLeave({ shifts: '03-02 09:00-17:00' }, on('03-02', 'first_half'), on('03-02', 'second_half'));
    expect(days).toEqual([]);
  });

  test.each([
    ['09:00-17:00', 'first_half', '13:00-17:00'],
    ['09:00-17:00', 'second_half', '09:00-13:00'],
    ['09:00-17:00 60', 'first_half', '13:30-17:00'],
    ['09:00-17:00 60', 'second_half', '09:00-12:30'],
    ['09:00-17:01', 'first_half', '13:01-17:01'],
    ['09:00-17:01', 'second_half', '09:00-13:01'],
    ['22:00-06:00', 'first_half', '02:00-06:00'],
    ['08:00-12:00, 16:00-20:00', 'first_half', '16:00-20:00'],
    ['08:00-10:00, 14:00-20:00', 'second_half', '08:00-10:00 14:00-16:00'],
  ])('of %s, leave for the %s leaves %s to work', (shifts, part, left) => {
    const [day] = withLeave({ shifts }, on('03-02', part)).days;
    expect(day.flags).toEqual(['absent']);
    expect(day.shifts.map(({ start, end }) => `${clock(start)}-${clock(end)}`).join(' ')).toBe(left);
  });

  test.each([
    ['13:05:00', '03-02'],
    ['13:05:01', '03-02 late'],
  ])('after a first half of leave, a clock-in at %s gives “%s”', (time, expected) => {
    const story = { shifts: '09:00-17:00', punches: `${time} in, 17:00 out` };
    expect(flagsOf(withLeave(story, on('03-02', 'first_half')))).toEqual([expected]);
  });

  test('leave counts toward neither daily nor weekly overtime', () => {
    const punches = `${everyDay('03-03 03-04 03-05 03-06', '09:00', '17:00')}, 03-07 09:00 in, 17:00 out`;
    const story = { punches, shifts: '03-02 09:00-17:00', policy: { weeklyOvertimeAfterMin: 2400 } };
    const { days } = withLeave(story, on('03-02'), on('03-03', 'first_half'));
    expect(days.map(({ regularMin }) => regularMin)).toEqual([480, 480, 480, 480, 480]);
  });

  test.each([
    ['whole', '', '03-01 23:59:59', false, '03-02 00:00'],
    ['whole', '', '03-02 00:00', true, '03-03 00:00'],
    ['whole', '', '03-03 00:00', false, null],
    ['whole', '22:00-06:00', '03-03 05:59', true, '03-03 06:00'],
    ['first_half', '', '03-02 11:59', true, '03-02 12:00'],
    ['first_half', '09:00-17:00', '03-02 12:59', true, '03-02 13:00'],
    ['second_half', '', '03-02 11:59', false, '03-02 12:00'],
    ['second_half', '09:00-17:00', '03-02 13:00', true, '03-03 00:00'],
  ])('with %s leave and shift “%s”, at %s on leave is %s until %s', (part, shifts, now, onLeave, next) => {
    expect(withLeave({ shifts, now }, on('03-02', part))).toMatchObject({ onLeave, nextChangeAt: next && at(next) });
  });
});

describe('what leave is worth', () => {
  const rulebook = new Map([
    ['a', { ...branch('Europe/Madrid'), holidays: new Map([['2026-03-04', 'Feast']]) }],
    ['b', branch('Europe/Madrid')],
  ]);
  const worth = (from: string, to: string, shifts = '', part = 'whole', contracts = []) =>
    leaveDays({ from: `2026-${from}`, to: `2026-${to}`, part, branchId: 'a' }, timesheet({ shifts }).shifts, rulebook, {
      standardDayMin: 450,
      contracts,
    }).map(({ basis, minutes, halves }) => `${basis} ${minutes} ${halves}`);

  test('a week with no shifts counts standard weekdays, but no holiday or weekend', () => {
    const [standard, off] = ['standard_day 450 2', 'day_off 0 0'];
    expect(worth('03-03', '03-09')).toEqual([standard, 'holiday 0 0', standard, standard, off, off, standard]);
  });

  test('contract hours set the days and their length, from their date until they end', () => {
    const contracts = [
      { effectiveFrom: '2026-03-03', weeklyMin: 901, weekdays: ['tuesday', 'wednesday', 'saturday'] },
      { effectiveFrom: '2026-03-09', weeklyMin: null, weekdays: [] },
    ];
    const [standard, off] = ['standard_day 450 2', 'day_off 0 0'];
    expect(worth('03-02', '03-09', '', 'whole', contracts)).toEqual([
      ...[standard, 'contract_day 301 2', 'holiday 0 0', off, off, 'contract_day 300 2', off],
      standard,
    ]);
    expect(worth('03-03', '03-03', '03-03 09:00-11:00', 'whole', contracts)).toEqual(['scheduled 120 2']);
  });

  test('one shift on a week’s last day makes its other dates days off, and leaves the next week alone', () => {
    const expected = ['day_off 0 0', 'day_off 0 0', 'scheduled 210 2', 'standard_day 450 2'];
    expect(worth('03-06', '03-09', '03-08 09:00-13:00 30')).toEqual(expected);
    expect(worth('03-02', '03-02', '03-08 09:00-13:00')).toEqual(['day_off 0 0']);
  });

  test('shifts count on a holiday too, at every branch, and by the real clock', () => {
    expect(worth('03-04', '03-04', '03-04 08:00-12:00, 14:00-16:00 @b')).toEqual(['scheduled 360 2']);
    expect(worth('03-28', '03-28', '03-28 22:00-06:00')).toEqual(['scheduled 420 2']);
  });

  test('the two halves add up to the day', () => {
    expect(worth('03-02', '03-02', '09:00-17:01', 'first_half')).toEqual(['scheduled 241 1']);
    expect(worth('03-02', '03-02', '09:00-17:01', 'second_half')).toEqual(['scheduled 240 1']);
  });
});

test.each([
  ['02 04 whole', '04 06 whole', true],
  ['02 04 whole', '05 06 whole', false],
  ['02 04 whole', '04 04 second_half', true],
  ['04 04 first_half', '04 04 first_half', true],
  ['04 04 first_half', '04 04 second_half', false],
])('%s and %s overlap: %s', (one, other, expected) => {
  const [a, b] = [one, other].map((text) => text.split(' ')).map(([from, to, part]) => ({ from, to, part }));
  expect([leaveOverlaps(a, b), leaveOverlaps(b, a)]).toEqual([expected, expected]);
});
