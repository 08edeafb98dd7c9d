import { expect, test } from 'vitest';
import { allowedPunches, continueStint, MINUTE, stateOf, WORK_STATES, workedMs } from '../src/index.ts';
import { at, derived, timesheet } from './timesheet.ts';

const onServer = (punches: string) => derived({ punches }).status.open?.stint ?? null;
const waiting = (punches: string) => timesheet({ punches }).punches;

test('each state offers only the swipes that would count', () => {
  expect(WORK_STATES.map(allowedPunches)).toEqual([['in'], ['break_start', 'out'], ['break_end']]);
});

test.each([
  ['', '', 'off', undefined],
  ['', '17:00 out', 'off', undefined],
  ['', '09:00 in, 12:00 break_start', 'on_break', '09:00'],
  ['09:00 in', '17:00 out', 'off', undefined],
  ['09:00 in', '10:00 in', 'on_shift', '09:00'],
  ['09:00 in', '10:00 in restart', 'on_shift', '10:00'],
  ['09:00 in', '23:00 in', 'on_shift', '23:00'],
  ['09:00 in', '03-05 09:00 out', 'on_shift', '09:00'],
  ['09:00 in, 12:00 break_start', '13:00 out', 'on_break', '09:00'],
  ['09:00 in, 12:00 break_start', '12:30 break_end, 13:00 out, 14:00 in', 'on_shift', '14:00'],
])('"%s" on the server and "%s" on the device give %s, as after upload', (sent, unsent, state, since) => {
  const stint = continueStint(onServer(sent), waiting(unsent));
  const uploaded = onServer([sent, unsent].filter(Boolean).join(', '));
  expect([stateOf(stint), stint?.start]).toEqual([state, since && at(`03-02 ${since}`)]);
  expect([stint?.start, stint?.breaks]).toEqual([uploaded?.start, uploaded?.breaks]);
});

test('punches whose upload went unanswered are not counted twice', () => {
  const punches = '09:00 in restart, 12:00 break_start, 12:30 break_end';
  expect(continueStint(onServer(punches), waiting(punches))).toEqual(onServer(punches));
});

test.each([
  ['09:00 in', '08:00', 0],
  ['09:00 in', '09:10', 10],
  ['09:00 in, 10:00 break_start', '10:30', 60],
  ['09:00 in, 10:00 break_start, 10:02 break_end', '11:00', 118],
  ['09:00 in, 10:00 break_start, 10:02 break_end', '09:30', 30],
  ['09:00 in, 10:00 out', '11:00', 60],
])('after "%s" the timer at %s shows %i minutes', (punches, now, minutes) => {
  expect(workedMs(derived({ punches }).days[0].stints[0], at(`03-02 ${now}`))).toBe(minutes * MINUTE);
});
