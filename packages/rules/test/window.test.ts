import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  DAY,
  datesIn,
  derive,
  earliestStartOf,
  HOUR,
  instantOf,
  LEAVE_PARTS,
  PRESETS,
  shiftSpan,
  windowFor,
} from '../src/index.ts';
import { anyPunch, anyTimesheet, branchId, policy, runs, shiftAt, upTo, utcDate } from './arbitraries.ts';
import { at, branch, derived, everyDay, timesheet } from './timesheet.ts';

/** What a store of days does after a change: it loads no more than the window asks for. */
function refresh(stored, sheet, touchedAt: number) {
  const changedAt = Math.min(touchedAt, sheet.now, stored.nextChangeAt ?? sheet.now);
  const { fromDate, resumeBy } = windowFor(changedAt, sheet.rulebook, stored.days);
  const shortened = fromDate > windowFor(changedAt, sheet.rulebook).fromDate;
  const resume = stored.days.findLast(({ date, resumeAt }) => date <= resumeBy && resumeAt !== null);
  const horizon = addDays(utcDate(sheet.now), 2);
  function near(dated = []) {
    const dates = dated.map(({ date }) => date).sort();
    const lastDate = dates.find((date) => date > horizon) ?? horizon;
    return dated.filter(({ date }) => date <= lastDate && (!resume || date >= addDays(resume.date, -1)));
  }
  const fresh = derive(
    {
      ...sheet,
      punches: sheet.punches.filter(({ deviceTime }) => !resume || deviceTime >= resume.resumeAt),
      shifts: near(sheet.shifts),
      leave: near(sheet.leave),
      jobSwitches: sheet.jobSwitches?.filter(({ at }) => !resume || at >= resume.resumeAt),
    },
    fromDate,
  );
  const kept = stored.days.filter(({ date }) => date < fromDate);
  return { resumed: !!resume, shortened, ...fresh, days: [...kept, ...fresh.days] };
}

const startOf = (shift, { rulebook }) => shiftSpan(shift, rulebook.get(shift.branchId).timeZone).start;
const nth = (items, index: number) => items[index % items.length];

// Each makes its change to the sheet and returns the earliest instant that it touched.
function addPunch(sheet, id, make, deviceTime) {
  const made = make(id, deviceTime);
  sheet.punches.push({ ...made, serverTime: Math.min(made.serverTime, sheet.now) });
  return deviceTime;
}
const anyChange = fc.oneof(
  fc.tuple(anyPunch, upTo(24 * 24)).map(([make, hours]) => (sheet, id) => {
    return addPunch(sheet, id, make, sheet.now + 10 * DAY - hours * HOUR);
  }),
  fc.tuple(anyPunch, upTo(999), fc.constantFrom(0, 30_000, 48 * HOUR)).map(([make, index, after]) => (sheet, id) => {
    return addPunch(sheet, id, make, (nth(sheet.punches, index)?.deviceTime ?? sheet.now) + after);
  }),
  upTo(999).map((index) => (sheet) => {
    const target = nth(sheet.punches, index);
    if (target) target.voided = true;
    return target?.deviceTime ?? sheet.now;
  }),
  fc.tuple(branchId, upTo(24), upTo(23), upTo(23)).map(([where, days, hour, hours]) => (sheet, id) => {
    sheet.shifts.push(shiftAt(id, where, addDays(utcDate(sheet.now), 10 - days), hour, hours));
    return startOf(sheet.shifts.at(-1), sheet);
  }),
  upTo(999).map((index) => (sheet) => {
    const [removed] = sheet.shifts.splice(index % sheet.shifts.length, 1);
    return removed ? startOf(removed, sheet) : sheet.now;
  }),
  fc
    .tuple(branchId, upTo(20), upTo(4), fc.constantFrom(...LEAVE_PARTS))
    .map(([branchId, days, more, part]) => (sheet) => {
      const from = addDays(utcDate(sheet.now), 6 - days);
      sheet.leave.push(...datesIn(from, addDays(from, more)).map((date) => ({ branchId, date, part })));
      return earliestStartOf(from);
    }),
  upTo(999).map((index) => (sheet) => {
    const [cancelled] = sheet.leave.splice(index % sheet.leave.length, 1);
    return cancelled ? earliestStartOf(cancelled.date) : sheet.now;
  }),
  fc.tuple(upTo(999), fc.constantFrom(0, HOUR, 47 * HOUR)).map(([index, after]) => (sheet, id) => {
    const at = (nth(sheet.punches, index)?.deviceTime ?? sheet.now) + after;
    sheet.jobSwitches.push({ id, at, jobId: id, chosenAt: sheet.now });
    return at;
  }),
  upTo(5 * 24).map((hours) => (sheet) => {
    sheet.now += hours * HOUR;
    return sheet.now;
  }),
  fc.tuple(branchId, policy, upTo(14)).map(([where, policy, days]) => (sheet) => {
    const { timeZone, policies } = sheet.rulebook.get(where);
    const effectiveFrom = addDays(utcDate(sheet.now), 3 - days);
    const earlier = policies.filter((dated) => dated.effectiveFrom < effectiveFrom);
    sheet.rulebook.set(where, { timeZone, policies: [...earlier, { effectiveFrom, policy }] });
    return instantOf(effectiveFrom, '00:00', timeZone);
  }),
);

/** Takes a punch back and sends it again, so that days are built up out of order, as from phones that were offline. */
const resent = fc.tuple(upTo(12), fc.boolean()).map(([back, arrives]) => (sheet) => {
  sheet.unsent ??= [];
  const [from, to] = arrives ? [sheet.unsent, sheet.punches] : [sheet.punches, sheet.unsent];
  to.push(...from.splice(-1 - (back % from.length), 1));
  return to.at(-1)?.deviceTime ?? sheet.now;
});

const underAPreset = fc.tuple(anyTimesheet, fc.constantFrom(...Object.values(PRESETS))).map(([sheet, preset]) => {
  const rules = branch(sheet.rulebook.get('a').timeZone, preset);
  return { ...sheet, rulebook: new Map(Object.entries({ a: rules, b: rules })) };
});

test.each([
  ['any policies', anyTimesheet, anyChange, 250],
  ['each preset, as punches arrive shuffled', underAPreset, fc.oneof(resent, anyChange), 100],
])(
  'deriving only the window after each change equals deriving everything, under %s',
  async (_, sheets, change, count) => {
    const tally = { changes: 0, resumed: 0, shortened: 0 };
    const changes = fc.array(change, { minLength: 15, maxLength: 15 });
    const property = fc.property(sheets, changes, (original, steps) => {
      const jobSwitches = original.punches
        .filter((_, index) => index % 2 === 0)
        .map(({ id, deviceTime }) => ({ id, at: deviceTime, jobId: id, chosenAt: 0 }));
      const sheet = { ...structuredClone(original), leave: [], jobSwitches };
      let stored = derive(sheet);
      for (const [step, change] of steps.entries()) {
        const { resumed, shortened, ...refreshed } = refresh(stored, sheet, change(sheet, `new${step}`));
        const full = derive(sheet);
        if (JSON.stringify(refreshed) !== JSON.stringify(full)) expect(refreshed).toStrictEqual(full);
        stored = refreshed;
        tally.changes++;
        if (resumed) tally.resumed++;
        if (shortened) tally.shortened++;
      }
    });
    await fc.assert(property, runs(count));
    // A window that always fell back to everything would pass the property and prove nothing.
    expect(tally.resumed / tally.changes).toBeGreaterThan(0.5);
    expect(tally.shortened / tally.changes).toBeGreaterThan(0.25);
  },
  90_000,
);

test('deriving from any resumeAt gives the later days as before', async () => {
  const property = fc.property(anyTimesheet, (sheet) => {
    // Counting on from earlier workdays and weeks is the window's part, so overtime is left out here.
    const after = (date, { days }) =>
      JSON.stringify(days.filter((day) => day.date > date).map((day) => [day.punches, day.stints, day.flags]));
    const full = derive(sheet);
    for (const { date, resumeAt } of full.days.filter((day) => day.resumeAt !== null)) {
      const punches = sheet.punches.filter(({ deviceTime }) => deviceTime >= resumeAt);
      const shifts = sheet.shifts.filter((shift) => shift.date >= addDays(date, -1));
      expect(after(date, derive({ ...sheet, punches, shifts }))).toBe(after(date, full));
    }
  });
  await fc.assert(property, runs(150));
});

const weekly = (weekStart) => ({ weekStart, weeklyOvertimeAfterMin: 300, seventhDay: true });
const farApart = new Map(Object.entries({ a: branch('Pacific/Pago_Pago'), b: branch('Pacific/Kiritimati') }));

// Too rare for the random histories to meet on every run.
test.each([
  {
    name: 'a day that begins in the workday of two days before',
    policy: { workdayStart: '23:30' },
    shifts: '03-04 01:00-09:00',
    punches: '03-02 23:40 in, 03-03 07:40 out, 14:00 in, 15:00 out, 22:30 in, 03-04 09:00 out',
  },
  {
    name: 'a week that holds the seventh day of another branch’s week',
    rulebook: new Map(Object.entries({ a: branch('UTC', weekly('monday')), b: branch('UTC', weekly('sunday')) })),
    punches: `${everyDay('03-02 03-03 03-04 03-05 03-06 03-07 03-08', '09:00', '14:00')}, 03-13 09:00 in @b, 12:00 out`,
  },
  {
    name: 'an in at the instant of an out',
    punches: '03-02 07:00 in, 03-03 09:00 out, 09:00 in, 03-04 09:00 out, 10:00 in, 17:00 out',
  },
  {
    name: 'a shift that is still running two dates later in another zone',
    rulebook: farApart,
    shifts: '03-02 20:00-19:00, 03-04 04:00-05:00 @b',
    punches: '03-04 04:00 in @b, 04:30 out @b, 19:30 in @b, 23:30 out @b, 03-05 00:30 in @b, 01:00 out @b',
  },
  {
    name: 'a later date that starts sooner in another zone',
    rulebook: farApart,
    shifts: '03-20 22:00-23:00, 03-21 06:00-07:00 @b',
    now: '03-02 12:00',
  },
])('every window equals the whole with $name', (story) => {
  const sheet = timesheet(story);
  const full = derive(sheet);
  for (let touchedAt = at('03-02 00:00'); touchedAt < at('03-22 00:00'); touchedAt += DAY) {
    expect(refresh(full, sheet, touchedAt)).toMatchObject(full);
  }
});

test.each([
  ['standard', '2026-03-09'],
  ['ca-ontario', '2026-03-08'],
  ['us-california', '2026-03-07'],
])('under %s a Saturday punch goes back no further than its rules need', (preset, resumeBy) => {
  const rulebook = new Map([['a', branch('UTC', PRESETS[preset])]]);
  expect(windowFor(at('03-14 09:00Z'), rulebook)).toEqual({ fromDate: '2026-03-10', resumeBy });
});

test('a punch after an ordinary day goes back to the day before that one', () => {
  const sheet = timesheet({ punches: everyDay('03-09 03-10 03-11 03-12', '09:00', '17:00') });
  expect(windowFor(at('03-13 09:00'), sheet.rulebook, derive(sheet).days).fromDate).toBe('2026-03-11');
});

test('every ordinary day and night can be resumed from', () => {
  const punches = `${everyDay('03-02 03-03', '09:00', '17:00')}, 03-04 22:00 in, 03-05 06:00 out, 22:00 in`;
  const { days } = derived({ punches, policy: PRESETS['us-california'] });
  expect(days.map(({ resumeAt }) => resumeAt)).toEqual(days.map(({ firstIn }) => firstIn));
});
