import { expect, it } from 'vitest';
import { emptyDay, HOUR, punctualityOf, scheduledMinOf } from '../src/index.ts';

const shifts = [{ id: 'day', start: 9 * HOUR, end: 17 * HOUR, breakMin: 30 }];
const stintTo = (end: number | null) => [{ start: 9 * HOUR, end, breaks: [] }];

it.each([
  ['work with no shift', { stints: stintTo(17 * HOUR), workedMin: 480 }, null],
  ['a shift that is not due, with a stray punch', { shifts, flags: ['needs_review'] }, null],
  ['a missed shift', { shifts, flags: ['absent'] }, 450],
  ['a shift left early', { shifts, stints: stintTo(10 * HOUR), workedMin: 60 }, 450],
  ['a split shift', { shifts: [...shifts, { start: 18 * HOUR, end: 19 * HOUR, breakMin: 0 }], flags: ['absent'] }, 510],
  ['a running stint', { shifts, stints: stintTo(null), workedMin: 180 }, 180],
  ['a stint that has run past the plan', { shifts, stints: stintTo(null), workedMin: 451 }, 450],
  ['a missing clock-out', { shifts, stints: stintTo(null), flags: ['missing_punch'] }, 450],
])('schedules %s', (_name, day, minutes) => {
  expect(scheduledMinOf({ ...emptyDay('north', '2026-03-02'), ...day })).toBe(minutes);
});

it('judges a day by lateness and absence alone', () => {
  const flags = [['corrected', 'no_location'], ['late', 'corrected'], ['absent']];
  expect(flags.map(punctualityOf)).toEqual(['onTime', 'late', 'absent']);
});
