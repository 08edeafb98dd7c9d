import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../src/index.ts';
import { at, derived, flagsByDay } from './timesheet.ts';

const flags = (story) => flagsByDay(story)['03-02'];
const findings = (story) => derived(story).days.flatMap((day) => day.findings.map((f) => `${f.kind} ${f.punchId}`));

test.each([
  ['09:00 in', '', 23, '03-02 23:00'],
  ['23:00 in', '', 23, '03-03 23:00'],
  ['09:00 in', '', 0, '03-03 00:00'],
  ['09:00 in', '09:00-17:00', 23, '03-02 23:00'],
  ['15:00 in', '15:00-22:30', 23, '03-02 23:30'],
  ['03-28 22:00 in', '', 2, '03-29 03:00'],
  ['10-25 02:30+02:00 in', '', 2, '10-26 02:00'],
])('"%s" with the shifts "%s" and check hour %i is missing from %s', (punches, shifts, missingPunchHour, deadline) => {
  const story = { punches, shifts, policy: { missingPunchHour } };
  expect(derived({ ...story, now: punches.includes('-') ? punches : '03-02 00:00' }).nextChangeAt).toBe(at(deadline));
  expect(findings({ ...story, now: deadline })).toEqual(['missing_punch p0']);
});

test('a later stint makes the punch missing at once, and a late out clears it', () => {
  expect(findings({ punches: '09:00 in, 10:00 in restart', now: '03-02 10:00' })).toEqual(['missing_punch p0']);
  expect(flags({ punches: '14:00 in, 23:30 out' })).toBe('');
});

test.each([
  ['09:00-17:00', '09:05:00 in, 17:00 out', ''],
  ['09:00-17:00', '09:05:01 in, 17:00 out', 'late'],
  ['09:00-17:00', '18:00 in, 19:00 out', 'late'],
  ['09:00-17:00', '07:00 in, 08:00 out, 10:00 in, 17:00 out', ''],
  ['06:00-10:00, 17:00-21:00', '06:00 in, 10:00 out', ''],
  ['06:00-10:00, 17:00-21:00', '06:00 in, 21:00 out', ''],
  ['06:00-10:00, 17:00-21:00', '06:00 in, 17:00 out, 17:05 in, 21:00 out', ''],
  ['06:00-10:00, 17:00-21:00', '06:00 in, 17:00 out, 17:05:01 in, 21:00 out', 'late'],
  ['06:00-10:00, 17:00-21:00', '06:00 in, 10:00 out, 20:59 in', 'late missing_punch'],
  ['06:00-10:00, 17:00-21:00', '06:00 in, 10:00 out, 21:00 in, 22:00 out', ''],
  ['06:00-10:00, 17:00-21:00', '17:00 in, 21:00 out', 'late'],
])('lateness for %s with "%s", before rounding: "%s"', (shifts, punches, expected) => {
  expect(flags({ shifts, punches, policy: { roundToMin: 15 } })).toBe(expected);
});

test.each([
  ['', '03-02 09:05:00', undefined],
  ['', '03-02 09:05:01', 'absent'],
  ['17:00 out', '03-03 00:00', 'absent needs_review'],
  ['09:00 in voided', '03-03 00:00', 'absent corrected'],
  ['03-01 23:30 in, 03-02 09:05:01 out', '03-03 00:00', undefined],
  ['03-01 23:30 in, 03-02 09:05:00 out', '03-03 00:00', 'absent'],
  ['03-01 23:30 in', '03-03 00:00', undefined],
  ['03-01 22:30 in', '03-03 00:00', 'absent'],
  ['03-01 23:30 in, 03-02 10:00 out, 13:00 in, 17:00 out', '03-03 00:00', ''],
])('a 09:00 shift with "%s" at %s: %s', (punches, now, expected) => {
  expect(flags({ shifts: '09:00-17:00', punches, now })).toBe(expected);
});

test.each([
  ['01:00 in, 17:00 out', []],
  ['01:00 in, 17:00:01 out', ['long_stint p1']],
  ['13:00 in, 03-03 03:00 out', []],
  ['13:00 in, 03-03 03:00:01 out', ['long_stint p1']],
  ['17:00 in, 03-03 06:00 out', []],
  ['17:00 in, 03-03 06:00:01 out', ['long_stint p1']],
  ['09:00 in, 12:00 break_start, 14:00 break_end, 17:00 out', []],
  ['09:00 in, 12:00 break_start, 14:00:01 break_end, 17:00 out', ['long_break p2']],
  ['09:00 in, 12:00 out, 12:01:00 in, 17:00 out', []],
  ['09:00 in, 12:00 out, 12:01:01 in, 17:00 out', ['short_gap p2']],
  ['09:00 in, 12:00 out, 12:20:00 in, 17:00 out', ['short_gap p2']],
  ['09:00 in, 12:00 out, 12:20:01 in, 17:00 out', []],
])('with paid breaks of up to 20 minutes, "%s" finds %j', (punches, expected) => {
  expect(findings({ punches, policy: { paidBreakUpToMin: 20 } })).toEqual(expected);
});

test.each([
  ['15:00:00', ''],
  ['15:00:01', 'needs_review'],
])('a planned two-hour break from 12:00 that ends at %s: "%s"', (end, expected) => {
  const punches = `09:00 in, 12:00 break_start, ${end} break_end, 19:00 out`;
  expect(flags({ shifts: '09:00-19:00 120', punches })).toBe(expected);
});

const nine = at('03-02 09:00');
test.each([
  [{ serverTime: nine + 10 * MINUTE, clockOffsetMs: HOUR }, [], ''],
  [{ serverTime: nine - 10 * MINUTE }, [], ''],
  [{ serverTime: nine + 10 * MINUTE + 1 }, ['late_upload p0'], 'clock_review'],
  [{ serverTime: nine + HOUR, clockOffsetMs: -10 * MINUTE }, ['late_upload p0'], 'clock_review'],
  [{ serverTime: nine + HOUR, clockOffsetMs: -10 * MINUTE - 1 }, ['wrong_clock p0'], 'clock_review'],
  [{ serverTime: nine - 10 * MINUTE - 1, clockOffsetMs: 0 }, ['wrong_clock p0'], 'clock_review'],
  [{ serverTime: nine + 30 * HOUR, source: 'correction', hasFix: false }, [], 'corrected'],
  [{ hasFix: false }, ['no_location p0'], 'no_location'],
  [{ geofenceResult: 'outside' }, ['outside_geofence p0'], 'outside_geofence'],
  [{ mocked: true }, ['mock_location p0'], 'mock_location'],
  [{ afterRemoval: true }, ['after_removal p0'], ''],
])('an in with %j finds %j', (fields, expected, flag) => {
  const story = { punches: '09:00 in, 17:00 out', with: { 0: fields } };
  expect([findings(story), flags(story)]).toEqual([expected, flag]);
});

test('a break needs no fix, and a voided punch raises nothing', () => {
  const punches = '09:00 in, 12:00 break_start, 12:30 break_end, 16:00 out voided, 17:00 out';
  const faulty = { hasFix: false, mocked: true, geofenceResult: 'outside', serverTime: 0, afterRemoval: true };
  expect(findings({ punches, with: { 1: { hasFix: false }, 3: faulty } })).toEqual([]);
});

test.each([
  ['turns up after it', '16:55 out, 17:00 out correction', '18:00', true],
  ['was there before it', '16:55 out, 17:00 out correction', '20:00', false],
  ['was made after it', '18:30 out, 17:00 out correction', '18:00', false],
  ['only repeats it', '17:00:30 out, 17:00 out correction', '18:00', false],
  ['crosses a voided one', '16:55 out, 17:00 out correction voided', '18:00', false],
])('a punch uploaded at 19:00 beside a correction: %s', (_, outs, entered, found) => {
  const arrivals = { 1: { serverTime: at('03-02 19:00') }, 2: { serverTime: at(`03-02 ${entered}`) } };
  expect(findings({ punches: `09:00 in, ${outs}`, with: arrivals }).includes('after_correction p1')).toBe(found);
});
