import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { calculateCommand } from '../src/cli/calculate.ts';

const folder = mkdtempSync(join(tmpdir(), 'calculate-'));
const file = join(folder, 'job.json');
afterAll(() => rmSync(folder, { recursive: true }));
calculateCommand.exitOverride().configureOutput({ writeErr: () => {} });

async function runOn(path: string) {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  try {
    await calculateCommand.parseAsync([path], { from: 'user' });
    return JSON.parse(printed.mock.calls[0][0]);
  } finally {
    printed.mockRestore();
  }
}

function run(content: unknown) {
  writeFileSync(file, typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content));
  return runOn(file);
}

const clockIn = { type: 'in', deviceTime: '2026-03-02T08:07:00Z' };
const clockOut = { type: 'out', deviceTime: '2026-03-02T17:37:00Z' };
const shift = { date: '2026-03-02', startLocal: '09:00', endLocal: '17:00', breakMin: 0 };
const bare = { timeZone: 'Europe/Madrid', now: '2026-03-03T12:00:00+01:00', punches: [clockIn, clockOut] };
const job = { ...bare, policy: { graceMin: 5 }, shifts: [shift] };
const day = {
  date: '2026-03-02',
  firstIn: '2026-03-02T08:07:00.000Z',
  lastOut: '2026-03-02T17:37:00.000Z',
  workedMin: 570,
  breakMin: 0,
  regularMin: 480,
  overtimeMin: 90,
  doubleTimeMin: 0,
  nightMin: 0,
  sundayMin: 0,
  holidayMin: 0,
  warnings: [],
  flags: ['late'],
};
const refusal = (message: string) => ({ exitCode: 1, message: expect.stringContaining(message) });

test.each([
  ['', 'job.json: Not valid JSON'],
  ['{\n"timeZone" 1}', 'line 2 column 12'],
  ['null', 'Expected Object'],
  [{ ...job, now: undefined }, 'now: Required'],
  [{ ...job, timeZone: '+01:00' }, 'timeZone: Use a time zone like'],
  [{ ...job, shift: [] }, 'shift: Not a field of a job'],
  [{ ...job, policy: { graceMins: 10 } }, 'policy.graceMins: Not a field of a policy'],
  [{ ...job, policy: { roundToMin: 7 } }, 'policy.roundToMin: Use one of'],
  [{ ...job, shifts: [{ ...shift, date: '2026-02-30' }] }, 'shifts.0.date: That date does not exist'],
  [[job, { ...job, punches: [clockIn, { ...clockOut, type: 'lunch' }] }], '1.punches.1.type: Use one of'],
  [{ ...job, punches: [{ ...clockIn, deviceTime: '2026-03-02T08:07:00' }] }, 'punches.0.deviceTime: Use an ISO 8601'],
])('refuses bad input and names its place (%#)', async (content, message) => {
  await expect(run(content)).rejects.toMatchObject(refusal(message));
});

test('refuses a file that is missing or too large', async () => {
  await expect(runOn(join(folder, 'none.json'))).rejects.toMatchObject(refusal('no such file'));
  writeFileSync(file, '');
  truncateSync(file, 65 * 2 ** 20);
  await expect(runOn(file)).rejects.toMatchObject(refusal('Larger than 64 MiB'));
});

test('prints one result for a job, and an array for an array', async () => {
  expect(await run(job)).toStrictEqual({ days: [day] });
  expect(await run([job, bare])).toStrictEqual([{ days: [day] }, { days: [{ ...day, flags: [] }] }]);
  expect(await run([])).toStrictEqual([]);
});

test.each(['utf8', 'utf16le'])('reads %s with a byte-order mark, as Windows saves it', async (encoding) => {
  expect(await run(Buffer.from(`\uFEFF${JSON.stringify(job)}\r\n`, encoding))).toEqual({ days: [day] });
});

test.each([
  [{ id: 'any', note: 'Van 2', lat: 40.4, lng: -3.7, geofenceResult: 'inside' }, []],
  [{ lat: null, lng: null }, ['no_location']],
  [{ lat: null, lng: null, source: 'correction' }, ['corrected']],
  [{ geofenceResult: 'outside', mocked: true }, ['outside_geofence', 'mock_location']],
  [{ serverTime: '2026-03-02T18:00:00Z' }, ['clock_review']],
  [{ voided: true }, ['missing_punch', 'corrected']],
  [{ type: 'in', restart: true }, ['missing_punch']],
])('an out with %j gives the flags %j', async (fields, flags) => {
  const { days } = await run({ ...bare, punches: [clockIn, { ...clockOut, ...fields }] });
  expect(days.map((result) => result.flags)).toEqual([flags]);
});
