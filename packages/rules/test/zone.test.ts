import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import {
  HOUR,
  instantOf,
  instantsOf,
  isTimeZone,
  localDate,
  localTime,
  MINUTE,
  parseInstant,
  shiftSpan,
} from '../src/index.ts';
import { runs, upTo } from './arbitraries.ts';
import { at } from './timesheet.ts';

test.each(['', '+01:00', '-0800', 'T1200+0100', '2026-03-02T00:00Z', 'Europe/Atlantis', 'Europe/Madrid ', 'Z'])(
  '"%s" is not a time zone',
  (name) => expect(isTimeZone(name)).toBe(false),
);

test.each(['UTC', 'Europe/Madrid', 'America/Port-au-Prince', 'Asia/Kolkata', 'Asia/Calcutta', 'Etc/GMT+5'])(
  '%s is a time zone',
  (name) => expect(isTimeZone(name)).toBe(true),
);

test.each([
  ['2026-03-29', '02:30', [], '03:30+02:00'],
  ['2026-03-29', '03:00', ['03:00+02:00'], '03:00+02:00'],
  ['2026-10-25', '02:30', ['02:30+02:00', '02:30+01:00'], '02:30+02:00'],
  ['2026-10-25', '03:00', ['03:00+01:00'], '03:00+01:00'],
])('%s %s in Madrid happens at %j and means %s', (date, time, all, meant) => {
  expect(instantsOf(date, time, 'Europe/Madrid')).toEqual(all.map((one) => at(`${date} ${one}`)));
  expect(instantOf(date, time, 'Europe/Madrid')).toBe(at(`${date} ${meant}`));
});

test.each([
  ['2026-03-02', '09:00', '17:00', 8],
  ['2026-03-02', '09:00', '09:00', 24],
  ['2026-03-28', '22:00', '06:00', 7],
  ['2026-10-24', '22:00', '06:00', 9],
  ['2026-03-29', '02:30', '03:00', 0],
])('a shift on %s from %s to %s lasts %i hours', (date, startLocal, endLocal, hours) => {
  const { start, end } = shiftSpan({ id: 's', date, startLocal, endLocal, breakMin: 0 }, 'Europe/Madrid');
  expect(end - start).toBe(hours * HOUR);
});

function agreesWithTemporal(instant: number, zone: string, wallShiftMin: number) {
  const local = Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(zone).toPlainDateTime();
  expect(`${localDate(instant, zone)}T${localTime(instant, zone)}`).toBe(local.toString().slice(0, 16));

  const text = local.add({ minutes: wallShiftMin }).toString().slice(0, 16);
  const [date, time] = text.split('T');
  const resolve = (disambiguation) => Temporal.PlainDateTime.from(text).toZonedDateTime(zone, { disambiguation });
  const real = [resolve('earlier'), resolve('later')].filter((zoned) => zoned.toString().startsWith(text));
  expect(instantOf(date, time, zone)).toBe(resolve('compatible').epochMilliseconds);
  expect(instantsOf(date, time, zone)).toEqual([...new Set(real.map((zoned) => zoned.epochMilliseconds))]);
}

test('every zone agrees with Temporal around its changes of the clocks', async () => {
  const zone = fc.noBias(fc.constantFrom(...Intl.supportedValuesOf('timeZone')));
  const property = fc.property(zone, upTo(40), upTo(16), upTo(16), (name, years, quarters, wallQuarters) => {
    const from = Temporal.PlainDate.from(`${1995 + years}-06-01`).toZonedDateTime(name);
    const change = (from.getTimeZoneTransition('next') ?? from).epochMilliseconds;
    agreesWithTemporal(change + (quarters - 8) * 15 * MINUTE - (years % 2), name, (wallQuarters - 8) * 15);
  });
  await fc.assert(property, runs(600));
});

test('the day that Samoa skipped agrees with Temporal', () => {
  for (let hours = -2; hours < 27; hours++) agreesWithTemporal(at('2011-12-30 09:30Z'), 'Pacific/Apia', hours * 60);
});

test.each([
  ['2026-03-02T08:00:00.123Z', Date.UTC(2026, 2, 2, 8, 0, 0, 123)],
  ['2026-03-02T09:00+01:00', Date.UTC(2026, 2, 2, 8)],
  ['2026-02-30T08:00:00.000Z', Number.NaN],
  ['2026-13-02T08:00:00.000Z', Number.NaN],
  ['2026-03-02T24:00:00.000Z', Number.NaN],
  ['March 2 26T08:00:00.000Z', Number.NaN],
])('%s is read as %d', (text, instant) => {
  expect(parseInstant(text)).toBe(instant);
});
