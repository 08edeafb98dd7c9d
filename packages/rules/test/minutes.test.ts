import { expect, test } from 'vitest';
import { PRESETS } from '../src/index.ts';
import { at, byDay, derived, everyDay } from './timesheet.ts';

const buckets = (story) => byDay(story, (day) => [day.regularMin, day.overtimeMin, day.doubleTimeMin]);
const pieces = (story) =>
  derived(story)
    .days.at(-1)
    .pay.map(({ minutes, rule, afterMin }) => [minutes, rule, afterMin]);
const california = PRESETS['us-california'];

test.each([
  ['09:00 in, 09:10:29 out', {}, 10, 0],
  ['09:00 in, 09:10:30 out', {}, 11, 0],
  ['09:00 in, 09:10:20 out, 10:00 in, 10:10:20 out', {}, 21, 0],
  ['09:00 in, 10:00 break_start, 10:00:20 break_end, 11:00 break_start, 11:00:20 break_end', {}, 120, 1],
  ['09:00 in, 12:00 break_start', {}, 180, 0],
  ['09:00 in, 10:00 break_start, 10:20:00 break_end, 11:00 out', { paidBreakUpToMin: 20 }, 120, 0],
  ['09:00 in, 10:00 break_start, 10:20:01 break_end, 11:00 out', { paidBreakUpToMin: 20 }, 100, 20],
  ['09:00 in, 10:00 break_start, 10:10 break_end', { paidBreakUpToMin: 20 }, 70, 0],
  ['09:07:29 in, 10:07:29 out', { roundToMin: 15 }, 60, 0],
  ['09:07:30 in, 10:07:29 out', { roundToMin: 15 }, 45, 0],
  ['09:02:59 in, 10:03 out', { roundToMin: 6 }, 66, 0],
  ['09:08 in, 09:10 break_start, 09:20 break_end, 10:00 out', { roundToMin: 15, paidBreakUpToMin: 20 }, 50, 0],
  ['09:00 in, 09:50 break_start, 10:04 break_end, 10:06 out', { roundToMin: 15, paidBreakUpToMin: 20 }, 64, 0],
  ['09:08 in, 09:10 break_start, 10:04 break_end, 10:06 out', { roundToMin: 15 }, 0, 54],
  ['09:08 in', { roundToMin: 15 }, 0, 0],
])('"%s" under %j gives %i paid minutes and %i of break', (punches, policy, workedMin, breakMin) => {
  expect(derived({ punches, policy }).days).toMatchObject([{ workedMin, breakMin }]);
});

test('rounding follows the local clock', () => {
  const story = { zone: 'Asia/Kathmandu', policy: { roundToMin: 10 }, punches: '09:04 in, 10:05 out' };
  expect(derived(story).days[0].pay).toMatchObject([{ start: at('03-02 09:00+05:45'), minutes: 70 }]);
});

test('a planned break is never deducted', () => {
  expect(buckets({ shifts: '09:00-17:00 60', punches: '09:00 in, 17:00 out' })).toEqual({ '03-02': [480, 0, 0] });
});

test.each([
  ['16:00', {}, [480, 0, 0]],
  ['16:01', {}, [480, 1, 0]],
  ['22:00', { dailyOvertimeAfterMin: null }, [840, 0, 0]],
  ['20:00', { doubleTimeAfterMin: 720 }, [480, 240, 0]],
  ['20:01', { doubleTimeAfterMin: 720 }, [480, 240, 1]],
  ['16:00', { doubleTimeAfterMin: 300 }, [300, 0, 180]],
  ['16:00', { dailyOvertimeAfterMin: 0 }, [0, 480, 0]],
])('08:00 to %s under %j gives %j', (out, policy, expected) => {
  expect(buckets({ punches: `08:00 in, ${out} out`, policy })).toEqual({ '03-02': expected });
});

test('a fixed workday cuts paid time at its boundary, and the day is still rounded once', () => {
  const [day] = derived({ punches: '22:59:30 in, 03-03 05:00:30 out', policy: { workdayStart: '04:00' } }).days;
  expect(day.pay).toMatchObject([
    { workday: '2026-03-02', minutes: 301, end: at('03-03 04:00') },
    { workday: '2026-03-03', minutes: 60, start: at('03-03 04:00') },
  ]);
});

test('a night’s end counts towards the next workday, and its overtime is shown under the later stint', () => {
  const punches = '22:00 in, 03-03 06:00 out, 14:00 in, 18:00 out';
  expect(buckets({ punches, policy: california })).toEqual({ '03-02': [480, 0, 0], '03-03': [120, 120, 0] });
});

test.each([
  ['monday', [120, 360, 0]],
  ['sunday', [480, 0, 0]],
])('in weeks from %s, a Sunday after a worked Saturday gives %j', (weekStart, expected) => {
  const punches = everyDay('03-07 03-08', '09:00', '17:00');
  expect(buckets({ punches, policy: { weekStart, weeklyOvertimeAfterMin: 600 } })['03-08']).toEqual(expected);
});

test.each([
  ['the week’s other six were worked', '03-01 03-02 03-03 03-04 03-05 03-06', '03-07', [0, 480, 60]],
  ['one of them was not', '03-01 03-02 03-04 03-05 03-06', '03-07', [480, 60, 0]],
  ['seven in a row span two weeks', '03-02 03-03 03-04 03-05 03-06 03-07', '03-08', [480, 60, 0]],
])('a seventh day when %s', (_, earlier, date, expected) => {
  const punches = `${everyDay(earlier, '09:00', '09:01')}, ${date} 09:00 in, 18:00 out`;
  expect(buckets({ punches, policy: california })[date]).toEqual(expected);
});

test('the pieces name the rule and the threshold behind each minute', () => {
  const punches = `${everyDay('03-02 03-03 03-04 03-05', '09:00', '17:00')}, 03-06 09:00 in, 15:00 out`;
  expect(pieces({ punches: `${punches}, 03-07 08:00 in, 21:00 out`, policy: california })).toEqual([
    [120, 'regular', null],
    [360, 'weekly_overtime', 2400],
    [240, 'daily_overtime', 480],
    [60, 'daily_double_time', 720],
  ]);
});

test('Alberta pays the daily or the weekly overtime, whichever is more', () => {
  const overtime = (dates: string, out: string) =>
    derived({ punches: everyDay(dates, '08:00', out), policy: PRESETS['ca-alberta'] }).days.reduce(
      (sum, day) => sum + day.overtimeMin / 60,
      0,
    );
  expect(overtime('03-02 03-03 03-04 03-05', '20:00')).toBe(16);
  expect(overtime('03-02 03-03 03-04 03-05 03-06 03-07', '17:00')).toBe(10);
});
