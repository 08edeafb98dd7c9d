import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, derive, HOUR, MINUTE, PUNCH_TYPES, stateAfter } from '../src/index.ts';
import { anyTimesheet, runs, upTo } from './arbitraries.ts';
import { minuteByMinute } from './oracle.ts';
import { branch, punch } from './timesheet.ts';

const holds = (check, times = 200) => fc.assert(fc.property(anyTimesheet, check), runs(times));
const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });

test('the order of arrival never matters', async () => {
  const reordered = anyTimesheet.chain((sheet) =>
    fc.tuple(fc.constant(sheet), shuffled(sheet.punches), shuffled(sheet.shifts)),
  );
  const property = fc.property(reordered, ([sheet, punches, shifts]) => {
    expect(JSON.stringify(derive({ ...sheet, punches, shifts }))).toBe(JSON.stringify(derive(sheet)));
  });
  await fc.assert(property, runs(200));
});

test('deriving twice changes nothing, in the result or in what it was given', async () => {
  await holds((sheet) => {
    const before = JSON.stringify([sheet, ...sheet.rulebook]);
    expect(JSON.stringify(derive(sheet))).toBe(JSON.stringify(derive(sheet)));
    expect(JSON.stringify([sheet, ...sheet.rulebook])).toBe(before);
  });
});

test('the buckets add up, and the pieces explain them', async () => {
  await holds((sheet) => {
    for (const { workedMin, regularMin, overtimeMin, doubleTimeMin, pay } of derive(sheet).days) {
      expect(regularMin + overtimeMin + doubleTimeMin).toBe(workedMin);
      expect(pay.reduce((sum, { minutes }) => sum + minutes, 0)).toBe(workedMin);
      expect(pay.filter(({ start, end, minutes }) => Math.abs(end - start - minutes * MINUTE) >= MINUTE)).toEqual([]);
    }
  });
});

test('every punch is shown under exactly one day, and every day has a stint or a flag', async () => {
  await holds((sheet) => {
    const { days } = derive(sheet);
    const shown = days.flatMap(({ punches }) => punches.map(({ id }) => id));
    expect(shown.sort()).toEqual(sheet.punches.map(({ id }) => id).sort());
    expect(days.filter(({ stints, flags }) => stints.length + flags.length === 0)).toEqual([]);
  });
});

test('the status follows the last counted punch', async () => {
  await holds((sheet) => {
    const { days, status } = derive(sheet);
    const counted = days.flatMap(({ punches }) => punches.filter(({ state }) => state === 'counted'));
    const lastAt = Math.max(...counted.map(({ at }) => at));
    const states = counted.filter(({ at }) => at === lastAt).map(({ type }) => stateAfter(type));
    expect(counted.length > 0 ? states : ['off']).toContain(status.state);
  });
});

test('time alone changes nothing before nextChangeAt', async () => {
  await holds((sheet) => {
    const { days, nextChangeAt } = derive(sheet);
    expect(nextChangeAt ?? Number.POSITIVE_INFINITY).toBeGreaterThan(sheet.now);
    const later = derive({ ...sheet, now: (nextChangeAt ?? sheet.now + 400 * DAY) - 1 });
    expect(JSON.stringify(later.days)).toBe(JSON.stringify(days));
  });
});

test('the minutes agree with a count made a minute at a time', async () => {
  const property = fc.property(anyTimesheet, upTo(1), (sheet, pick) => {
    // The oracle reads the clock face, so it gets one week start and a boundary that no clock change skips or repeats.
    const { weekStart } = sheet.rulebook.get(pick ? 'a' : 'b').policies[0].policy;
    const rulebook = structuredClone(sheet.rulebook);
    for (const { policy } of [...rulebook.values()].flatMap(({ policies }) => policies)) {
      Object.assign(policy, { weekStart, workdayStart: policy.workdayStart && (pick ? '05:00' : '22:00') });
    }
    const punches = sheet.punches.map((made, index) => ({
      ...made,
      deviceTime: made.deviceTime - (made.deviceTime % MINUTE) + index * MINUTE,
    }));
    const { days } = derive({ ...sheet, punches, rulebook });
    expect(days).toMatchObject(minuteByMinute(days, rulebook));
  });
  await fc.assert(property, runs(100));
});

// Anything quadratic would run into the test's time limit.
test.each([
  ['over decades', 2 * HOUR],
  ['within a day', 500],
  ['at one instant', 0],
])('100,000 punches %s are all accounted for', (_, step) => {
  const punches = Array.from({ length: 100_000 }, (_, index) =>
    punch({ id: `p${index}`, type: PUNCH_TYPES[index % 4], deviceTime: index * step, voided: index % 40 >= 36 }),
  );
  const { days } = derive({ punches, shifts: [], rulebook: new Map([['a', branch('UTC')]]), now: 0 });
  expect(days.flatMap((day) => day.punches)).toHaveLength(100_000);
});
