import * as fc from 'fast-check';
import { addDays, DAY, HOUR, instantOf, localDate, MINUTE, PUNCH_TYPES, WEEKDAYS } from '../src/index.ts';
import { punch } from './timesheet.ts';

/** `PROPERTY_SEED=7 PROPERTY_RUNS=5000 npx vitest run packages/rules` searches further than CI does. */
export const runs = (numRuns: number) => ({
  seed: Number(process.env.PROPERTY_SEED ?? 20260302),
  numRuns: Number(process.env.PROPERTY_RUNS ?? numRuns),
});

export const upTo = (max: number) => fc.noBias(fc.integer({ min: 0, max }));
const pick = (...values) => fc.noBias(fc.constantFrom(...values));
export const branchId = pick('a', 'a', 'a', 'b');

export const policy = fc.record({
  graceMin: pick(0, 5, 60),
  missingPunchHour: pick(0, 2, 12, 23),
  dailyOvertimeAfterMin: pick(null, 240, 480),
  weeklyOvertimeAfterMin: pick(null, null, 900, 2400),
  doubleTimeAfterMin: pick(null, 420, 720),
  seventhDay: pick(false, false, true),
  weekStart: pick('sunday', 'sunday', ...WEEKDAYS),
  workdayStart: pick(null, null, null, '00:00', '02:30', '23:30'),
  paidBreakUpToMin: pick(0, 20),
  roundToMin: pick(0, 0, 6, 15),
  longStintMin: pick(600, 960, 2880),
  minRestMin: pick(null, 660, 1440),
  breakAfterMin: pick(null, 180, 360),
  breakOwedMin: pick(15, 30),
  secondBreakAfterMin: pick(null, 540),
  secondBreakOwedMin: pick(15, 30),
  breakPieceMin: pick(15, 30),
  mealBreaks: pick(false, true),
  maxDayMin: pick(null, 600),
  maxWeekMin: pick(null, null, 900),
  nightStart: pick(null, '22:00', '02:30'),
  nightEnd: pick('06:00', '02:15'),
});

// 25 hours apart at most, with changes of half an hour and changes at midnight among them.
const zone = pick(
  ...['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Los_Angeles', 'Europe/Madrid'],
  ...['Australia/Lord_Howe', 'America/Santiago', 'Asia/Kathmandu', 'America/Nuuk'],
);

/** The clocks change in most of those zones within four weeks of each. */
const firstDate = pick('2026-03-02', '2026-03-20', '2026-10-14');
const SPAN_DAYS = 28;

const swipe = fc.record({
  type: pick(...PUNCH_TYPES),
  restart: pick(false, false, false, true),
  voided: pick(false, false, false, true),
  source: pick('self', 'self', 'correction'),
  uploadDelay: pick(0, 0, 0, 0, HOUR, 3 * DAY, -2 * DAY),
  branchId,
});

const gap = pick(0, 20_000, MINUTE, 15 * MINUTE, 15 * MINUTE, HOUR + 29_500, 2 * HOUR, 4 * HOUR, 4 * HOUR, 9 * HOUR);

/** Mostly what a person would swipe on a day, with slips. */
const workday = fc.record({
  startHour: pick(0, 2, 6, 9, 9, 14, 21, 23),
  lateBy: pick(-3 * HOUR, -10 * MINUTE, 0, 0, 7 * MINUTE, 5 * HOUR, 22 * HOUR),
  shiftHours: pick(null, null, 4, 8, 8, 16, 24),
  shiftAt: branchId,
  workedAt: branchId,
  types: pick(
    ...['', 'in', 'in out', 'in out', 'in out', 'in out in out', 'in break_start', 'out in out'],
    ...['in break_start break_end out', 'in break_start break_end out', 'in in break_start break_end'],
  ),
  gaps: fc.array(gap, { minLength: 4, maxLength: 4 }),
  slip: fc.option(fc.tuple(swipe, pick(0, 0, HOUR, -HOUR, 30 * HOUR, 47 * HOUR)), { freq: 2 }),
});

export function shiftAt(id: string, branchId: string, date: string, startHour: number, hours: number) {
  const time = (hour: number) => `${`${hour % 24}`.padStart(2, '0')}:30`;
  return { id, branchId, date, startLocal: time(startHour), endLocal: time(startHour + hours), breakMin: 30 };
}

export const anyPunch = swipe.map(
  ({ uploadDelay, ...fields }) =>
    (id: string, deviceTime: number) =>
      punch({ ...fields, id, deviceTime, serverTime: deviceTime + uploadDelay }),
);

function tell(first: string, rulebook, workdays) {
  const punches = [];
  const shifts = [];
  workdays.forEach(({ startHour, lateBy, shiftHours, workedAt, types, gaps, slip, ...day }, index) => {
    const date = addDays(first, index);
    if (shiftHours) shifts.push(shiftAt(`s${index}`, day.shiftAt, date, startHour, shiftHours));
    let time = instantOf(date, '00:30', rulebook.get(workedAt).timeZone) + startHour * HOUR + lateBy;
    const add = (fields) => punches.push(punch({ id: `p${punches.length}`, ...fields }));
    if (slip) {
      const [{ uploadDelay, ...fields }, after] = slip;
      add({ ...fields, deviceTime: time + after, serverTime: time + after + uploadDelay });
    }
    for (const [step, type] of (types ? types.split(' ') : []).entries()) {
      add({ type, branchId: workedAt, deviceTime: time, serverTime: time });
      time += gaps[step];
    }
  });
  return { punches, shifts };
}

const branchRules = (first: string) =>
  fc.record({
    timeZone: zone,
    policies: fc
      .tuple(policy, fc.option(policy, { freq: 2 }), upTo(SPAN_DAYS))
      .map(([original, later, after]) => [
        { effectiveFrom: '2000-01-01', policy: original },
        ...(later ? [{ effectiveFrom: addDays(first, after), policy: later }] : []),
      ]),
  });

/** Four weeks of one person at one or two branches. `now` is somewhere in the last week. */
export const anyTimesheet = firstDate.chain((first) =>
  fc
    .record({
      a: branchRules(first),
      b: fc.option(branchRules(first), { freq: 3 }),
      workdays: fc.array(workday, { minLength: SPAN_DAYS, maxLength: SPAN_DAYS }),
      hoursLeft: upTo(7 * 24),
    })
    .map(({ a, b, workdays, hoursLeft }) => {
      const rulebook = new Map(Object.entries({ a, b: b ?? a }));
      const now = Date.parse(addDays(first, SPAN_DAYS)) - hoursLeft * HOUR;
      const { punches, shifts } = tell(first, rulebook, workdays);
      const arrived = punches.map((made) => ({ ...made, serverTime: Math.min(made.serverTime, now) }));
      return { punches: arrived, shifts, rulebook, now };
    }),
);

export const utcDate = (instant: number) => localDate(instant, 'UTC');
