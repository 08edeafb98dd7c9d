import { expect, test } from 'vitest';
import { DAY } from '../src/index.ts';
import { at, byDay, derived, flagsByDay } from './timesheet.ts';

/** The punches' states in the order in which they are written. */
function states(story) {
  const shown = derived(story).days.flatMap(({ punches }) => punches);
  shown.sort((a, b) => a.id.localeCompare(b.id));
  return shown.map(({ state }) => state).join(' ');
}

test.each([
  ['09:00 out', 'held'],
  ['09:00 break_start, 09:30 break_end', 'held held'],
  ['09:00 in, 10:00 break_end', 'counted held'],
  ['09:00 in, 10:00 break_start, 11:00 out', 'counted counted held'],
  ['09:00 in, 10:00 break_start, 10:30 break_end, 11:00 out', 'counted counted counted counted'],
  ['09:00 in voided, 17:00 out', 'voided held'],
])('the order of punches: %s → %s', (punches, expected) => {
  expect(states({ punches })).toBe(expected);
});

test.each([
  ['09:00 in, 09:01:00 in', 'counted ignored'],
  ['09:00 in, 09:01:01 in', 'counted held'],
  ['09:00 in, 09:00:40 in, 09:01:20 in', 'counted ignored held'],
  ['09:00 in, 09:00:30 in restart', 'counted ignored'],
  ['09:00 in, 09:00:10 break_end, 09:00:20 in', 'counted held ignored'],
  ['09:00 in, 17:00 out, 17:01 out', 'counted counted ignored'],
  ['09:00 out, 09:00:10 out', 'held held'],
])('a repeat within 60 s of the last counted punch: %s → %s', (punches, expected) => {
  expect(states({ punches })).toBe(expected);
});

test.each([
  ['09:00 out, 09:00 in', 'counted counted'],
  ['09:00 in, 12:00 in, 12:00 out, 12:00 out', 'counted counted counted ignored'],
  ['09:00 in, 12:00 out, 12:00 break_start', 'counted held counted'],
  ['09:00 in, 12:00 out, 12:00 break_end, 12:00 break_start', 'counted counted counted counted'],
  ['09:00 in, 12:00 in, 12:00 in restart', 'counted ignored counted'],
  ['09:00 in, 11:00 break_start, 12:00 out, 12:00 in restart', 'counted counted counted counted'],
  ['09:00 in, 09:00 in', 'counted ignored'],
])('punches of one instant: %s → %s', (punches, expected) => {
  expect(states({ punches })).toBe(expected);
});

test.each([
  ['09:00 in, 22:59:59 in', 'counted held'],
  ['09:00 in, 23:00 in', 'counted counted'],
  ['01:00 in, 17:00 in', 'counted held'],
  ['01:00 in, 17:00:01 in', 'counted counted'],
  ['09:00 in, 10:00 in restart', 'counted counted'],
  ['09:00 in, 10:00 break_start, 11:00 in restart', 'counted counted counted'],
  ['09:00 in, 03-04 09:00 out', 'counted counted'],
  ['09:00 in, 03-04 09:00:01 out', 'counted held'],
])('a stint that was left open: %s → %s', (punches, expected) => {
  expect(states({ punches })).toBe(expected);
});

test('a punch dated more than 24 hours after it arrived is held, however much time passes', () => {
  const arrived = (ms: number) => ({ punches: '09:00 in', with: { 0: { serverTime: at('03-02 09:00') - ms } } });
  expect(states(arrived(DAY))).toBe('counted');
  expect(states(arrived(DAY + 1))).toBe('held');
});

test('a held punch flags the open stint’s day, or its own date when off', () => {
  expect(flagsByDay({ punches: '22:00 in, 03-03 02:00 break_end, 06:00 out' })).toEqual({ '03-02': 'needs_review' });
  expect(flagsByDay({ punches: '22:00 in, 23:00 out, 03-03 02:00 out' })).toEqual({
    '03-02': '',
    '03-03': 'needs_review',
  });
});

test('punches after now count', () => {
  expect(byDay({ punches: '09:00 in, 17:00 out', now: '03-02 08:00' }, (day) => day.workedMin)).toEqual({
    '03-02': 480,
  });
});

test.each([
  ['', 'off', undefined],
  ['09:00 in', 'on_shift', 'p0'],
  ['09:00 in, 12:00 break_start, 13:00 out', 'on_break', 'p0'],
  ['09:00 in, 12:00 break_start, 13:00 break_end', 'on_shift', 'p0'],
  ['09:00 in, 17:00 out', 'off', undefined],
  ['09:00 in, 17:00 out voided', 'on_shift', 'p0'],
  ['09:00 in, 17:00 in restart', 'on_shift', 'p1'],
  ['09:00 in, 03-21 16:00 out', 'on_shift', 'p0'],
])('the status after "%s" is %s', (punches, state, inId) => {
  const { status } = derived({ punches });
  expect([status.state, status.open?.stint.inId]).toEqual([state, inId]);
});
