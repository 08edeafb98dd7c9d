import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { comingWarnings, derive, localTime, NO_LIMITS, PRESETS, totalsOf } from '../src/index.ts';
import { anyTimesheet, runs } from './arbitraries.ts';
import { at, branch, byDay, derived, everyDay } from './timesheet.ts';

const { de, eu, standard, 'us-california': california } = PRESETS;

const figures = ({ warningDetails = [] }) =>
  warningDetails.map(({ kind, minutes, limitMin }) => `${kind} ${minutes}/${limitMin}`).join(', ');
const lastDay = (policy, punches: string) => figures(derived({ policy, punches }).days.at(-1));

/** `08:00 12:00-12:30 17:00` is a stint with one break. */
function stint(text: string) {
  const [start, ...rest] = text.split(' ');
  const punches = rest.map((part) =>
    part.includes('-') ? `${part.replace('-', ' break_start, ')} break_end` : `${part} out`,
  );
  return [`${start} in`, ...punches].join(', ');
}

test.each([
  ['08:00 14:00', ''],
  ['08:00 14:00:29', ''],
  ['08:00 14:01', 'short_break 0/30'],
  ['08:00 11:00-11:20 14:20', ''],
  ['08:00 12:00-12:29 16:00', 'short_break 29/30'],
  ['08:00 12:00-12:30 17:30', ''],
  ['08:00 12:00-12:30 17:31', 'short_break 30/45'],
  ['08:00 12:00-12:45 18:45', ''],
  ['08:00 13:00-13:45 18:46', 'long_day 601/600'],
  ['08:00 10:00-10:15 13:00-13:15 16:00', ''],
  ['08:00 10:00-10:14 13:00-13:16 16:00', 'short_break 16/30'],
  ['08:00 14:00-14:30 16:00', ''],
  ['08:00 14:01-14:30:40 16:00', 'late_break 361/360'],
  ['08:00 09:00-09:30 15:31', 'late_break 361/360'],
])('in Germany, %s gives "%s"', (day, expected) => expect(lastDay(de, stint(day))).toBe(expected));

test.each([
  ['08:00 13:00', ''],
  ['08:00 13:01', 'short_break 0/30'],
  ['08:00 10:00-10:10 13:01', 'short_break 0/30'],
  ['08:00 13:00-13:30 17:00', ''],
  ['08:00 13:01-13:31 17:00', 'late_break 301/300'],
  ['08:00 12:00-12:29 17:00', 'short_break 29/30'],
  ['08:00 10:00-10:25 12:00-12:25 17:00', 'short_break 25/30'],
  ['08:00 09:00-09:30 18:30', ''],
  ['08:00 12:00-13:00 19:01', 'short_break 0/30'],
  ['08:00 12:00-12:30 18:30-19:00 21:00', ''],
  ['08:00 12:00-12:30 18:31-19:01 21:00', 'late_break 601/600'],
  ['08:00 13:30-14:00 19:00', 'late_break 330/300, short_break 0/30'],
])('in California, %s gives "%s"', (day, expected) => expect(lastDay(california, stint(day))).toBe(expected));

test.each([
  ['time off between stints is a break', de, '08:00 in, 12:00 out, 12:30 in, 17:00 out', ''],
  ['too little time off is not', de, '08:00 in, 12:00 out, 12:10 in, 17:00 out', 'short_break 0/30'],
  ['a stint with no clock-out has no length', de, '08:00 in, 18:00 break_start, 18:01 break_end', ''],
  ['eleven hours of rest are enough', eu, '17:00 in, 22:00 out, 03-03 09:00 in', ''],
  ['a minute less is not', eu, '17:00 in, 22:00 out, 03-03 08:59 in', 'short_rest 659/660'],
  ['a split shift is one day', eu, '08:00 in, 12:00 out, 17:00 in, 21:00 out', ''],
  ['a break past midnight is no rest', eu, '20:00 in, 23:45 out, 03-03 00:15 in, 04:00 out', ''],
  ['rest runs from the end of a night', eu, '23:00 in, 03-03 05:00 out, 14:00 in', 'short_rest 540/660'],
  ['the spring night is an hour short', eu, '03-28 18:00 in, 22:00 out, 03-29 09:00 in', 'short_rest 600/660'],
  ['a forgotten clock-out says nothing of rest', eu, '17:00 in, 03-03 06:00 in', ''],
  ['the standard preset warns of nothing', standard, '06:00 in, 21:00 out, 03-03 04:00 in, 19:00 out', ''],
])('%s', (_, policy, punches, expected) => expect(lastDay(policy, punches)).toBe(expected));

test('each day that ends past the weekly limit is warned of, until the week turns', () => {
  const punches = `${everyDay('03-03 03-04 03-05 03-06', '08:00', '20:00')}, ${everyDay('03-07 03-08 03-09', '08:00', '08:01')}`;
  expect(Object.values(byDay({ policy: { maxWeekMin: 2880 }, punches }, figures))).toEqual([
    ...['', '', '', ''],
    ...['long_week 2881/2880', 'long_week 2882/2880', ''],
  ]);
});

test('work at another branch counts under this branch’s limits, and its figures are not told', () => {
  const rulebook = new Map(Object.entries({ a: branch('UTC', de), b: branch('UTC') }));
  const punches = '06:00 in @b, 12:00 out @b, 13:00 in, 18:00 out, 03-03 15:00 in @b, 23:00 out @b, 03-04 06:00 in';
  expect(byDay({ rulebook, punches }, figures)).toEqual({
    '03-02': 'long_day null/600',
    '03-02@b': '',
    '03-03@b': '',
    '03-04': 'short_rest null/660',
  });
});

test('limits change no minutes and no flags', async () => {
  const hours = (sheet) => derive(sheet).days.map((day) => [totalsOf([day]), day.flags]);
  const property = fc.property(anyTimesheet, (sheet) => {
    const free = structuredClone(sheet);
    for (const { policies } of free.rulebook.values())
      for (const { policy } of policies) Object.assign(policy, NO_LIMITS);
    expect(hours(sheet)).toEqual(hours(free));
  });
  await fc.assert(property, runs(40));
});

describe('before it happens', () => {
  const week = everyDay('03-02 03-03 03-04 03-05', '08:00', '19:00');
  test.each([
    [de, '08:00 in', '03-02 13:30', ''],
    [de, '08:00 in', '03-02 13:31', 'short_break 14:00'],
    [de, '08:00 in', '03-02 15:00', 'short_break 14:00'],
    [de, '08:00 in, 10:00 break_start, 10:15 break_end, 13:00 break_start', '03-02 13:05', 'on_break 13:15'],
    [de, '08:00 in, 12:00 break_start', '03-02 12:29', 'on_break 12:30'],
    [de, '08:00 in, 12:00 break_start', '03-02 12:30', ''],
    [de, '08:00 in, 12:00 break_start, 12:30 break_end, 14:00 break_start', '03-02 14:05', ''],
    [de, '08:00 in, 12:00 out, 12:30 in', '03-02 17:10', 'short_break 17:30'],
    [de, '08:00 in, 09:00 out, 09:30 in', '03-02 15:10', 'late_break 15:30'],
    [de, '08:00 in, 14:30 break_start, 15:00 break_end', '03-02 15:10', ''],
    [de, '08:00 in, 13:00 out, 13:45 in', '03-02 18:20', 'long_day 18:45'],
    [california, '08:00 in', '03-02 12:45', 'short_break 13:00'],
    [eu, `${week}, 03-06 08:00 in`, '03-06 11:45', 'long_week 12:00'],
    [eu, `${week}, 03-09 08:00 in`, '03-09 11:45', ''],
    [eu, '17:00 in, 22:00 out', '03-02 23:00', ''],
    [eu, '17:00 in, 22:00 out', '03-03 08:59', 'resting 09:00'],
    [eu, '17:00 in, 22:00 out', '03-03 09:00', ''],
  ])('case %#', (limits, punches, now, expected) => {
    const stints = derived({ policy: limits, punches, now }).days.flatMap(({ date, stints }) =>
      stints.map((each) => ({ ...each, date })),
    );
    const running = stints.find(({ end }) => end === null) ?? null;
    const coming = comingWarnings({ limits, ended: stints, running, today: `2026-${now.slice(0, 5)}` }, at(now));
    expect(coming.map(({ kind, at }) => `${kind} ${localTime(at, 'Europe/Madrid')}`).join()).toBe(expected);
  });
});
