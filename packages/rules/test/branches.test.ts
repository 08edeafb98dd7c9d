import { expect, test } from 'vitest';
import { DEFAULT_POLICY, PRESET_NAMES, PRESETS, policyOn, suggestPreset } from '../src/index.ts';
import { branch, byDay, derived, everyDay, flagsByDay } from './timesheet.ts';

const overtime = (story) => byDay(story, (day) => day.overtimeMin);
const rulebookOf = (branches) => new Map(Object.entries(branches));

test('a punch at a branch that the rulebook lacks is an error, not a guess', () => {
  expect(() => derived({ punches: '09:00 in', with: { 0: { branchId: 'gone' } } })).toThrow('no branch gone');
});

test('five hours at each of two branches give two of overtime', () => {
  expect(overtime({ punches: '06:00 in, 11:00 out, 14:00 in @b, 19:00 out @b' })).toEqual({
    '03-02': 0,
    '03-02@b': 120,
  });
});

test('nobody is on shift twice, and a stint stays with the branch of its in', () => {
  const { days } = derived({ punches: '09:00 in, 10:00 in @b, 17:00 out @b' });
  expect(days).toMatchObject([{ branchId: 'a', workedMin: 480, flags: ['needs_review'] }]);
});

test('each stint takes its own branch’s zone and policy', () => {
  const rulebook = rulebookOf({
    a: branch('Asia/Tokyo'),
    b: branch('Pacific/Honolulu', { dailyOvertimeAfterMin: 60 }),
  });
  const punches = '03-03 06:00 in, 08:00 out, 03-02 22:00 in @b, 23:30 out @b';
  expect(overtime({ rulebook, punches })).toEqual({ '03-02@b': 30, '03-03': 0 });
});

test.each([
  ['worked on time elsewhere', '09:00-17:00', '09:00 in @b, 17:00 out @b', { '03-02@b': '' }],
  ['worked late elsewhere', '09:00-17:00', '09:20 in @b, 17:00 out @b', { '03-02': 'late', '03-02@b': '' }],
  ['missed after work elsewhere', '14:00-18:00', '11:30 in @b, 13:00 out @b', { '03-02': 'absent', '03-02@b': '' }],
  [
    'missed before one elsewhere',
    '09:00-13:00, 13:00-17:00 @b',
    '12:50 in @b, 17:00 out',
    { '03-02': 'absent', '03-02@b': '' },
  ],
  ['due while at work elsewhere', '06:00-12:00 @b, 12:00-17:00', '06:00 in @b, 17:00 out', { '03-02@b': '' }],
])('a shift that is %s', (_, shifts, punches, expected) => {
  expect(flagsByDay({ shifts, punches })).toEqual(expected);
});

test('a week runs across branches whose weeks start on different days', () => {
  const weekly = (weekStart) => branch('UTC', { weekStart, weeklyOvertimeAfterMin: 600 });
  const punches = `${everyDay('03-02', '09:00', '17:00')}, 03-03 09:00 in @b, 17:00 out @b`;
  const rulebook = rulebookOf({ a: weekly('monday'), b: weekly('sunday') });
  expect(overtime({ rulebook, punches })).toEqual({ '03-02': 0, '03-03@b': 360 });
});

test('a policy holds from its date, and the first also before its own', () => {
  const shorter = { ...DEFAULT_POLICY, dailyOvertimeAfterMin: 420 };
  const policies = [
    { effectiveFrom: '2026-03-02', policy: DEFAULT_POLICY },
    { effectiveFrom: '2026-03-03', policy: shorter },
  ];
  const a = { timeZone: 'UTC', policies };
  expect(policyOn(a, '1999-01-01')).toBe(DEFAULT_POLICY);
  const punches = '22:00 in, 03-03 06:00 out, 15:00 in, 23:00 out';
  expect(overtime({ rulebook: rulebookOf({ a }), punches })).toEqual({ '03-02': 0, '03-03': 60 });
});

test('each preset pays four 13-hour days by its own law', () => {
  const hours = (name) => {
    const { days } = derived({ punches: everyDay('03-02 03-03 03-04 03-05', '07:00', '20:00'), policy: PRESETS[name] });
    return ['overtimeMin', 'doubleTimeMin'].map((field) => days.reduce((sum, day) => sum + day[field], 0) / 60);
  };
  expect(Object.fromEntries(PRESET_NAMES.map((name) => [name, hours(name)]))).toEqual({
    standard: [20, 0],
    'us-federal': [12, 0],
    'us-california': [16, 4],
    'ca-ontario': [8, 0],
    'ca-british-columbia': [16, 4],
    'ca-alberta': [20, 0],
    eu: [20, 0],
    de: [20, 0],
    es: [20, 0],
  });
});

test.each([
  ['America/Los_Angeles', 'us-california'],
  ['America/Indiana/Knox', 'us-federal'],
  ['America/Toronto', 'ca-ontario'],
  ['America/Vancouver', 'ca-british-columbia'],
  ['America/Edmonton', 'ca-alberta'],
  ['Europe/Berlin', 'de'],
  ['Atlantic/Canary', 'es'],
  ['Europe/Paris', 'eu'],
  ['Europe/London', 'standard'],
  ['America/Mexico_City', 'standard'],
])('%s suggests %s', (zone, preset) => {
  expect(suggestPreset(zone)).toBe(preset);
});
