import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { derive, jobShares, MINUTE } from '../src/index.ts';
import { anyTimesheet, runs, upTo } from './arbitraries.ts';
import { at, timesheet } from './timesheet.ts';

/** `09:00 roof, 12:00 -`, all on 2 March and chosen in that order. */
function dayWith(punches: string, switches: string, policy = {}) {
  const jobSwitches = switches.split(', ').map((entry, index) => {
    const [time, job] = entry.split(' ');
    return { id: `j${9 - index}`, at: at(`03-02 ${time}`), jobId: job === '-' ? null : job, chosenAt: index };
  });
  return derive({ ...timesheet({ punches, policy }), jobSwitches }).days[0];
}
const DAY = '09:00 in, 17:00 out';
const LUNCH = '09:00 in, 12:00 break_start, 13:00 break_end, 17:00 out';

test.each([
  ['a switch before the clock-in does nothing', DAY, '08:59:59 roof', 'null 480'],
  ['a switch at the clock-out does nothing', DAY, '17:00 roof', 'null 480'],
  ['a switch at the clock-in takes the stint', DAY, '09:00 roof', 'roof 480'],
  ['time before the first switch has no job', DAY, '09:01 roof', 'roof 479, null 1'],
  ['a job can be left and taken up again', DAY, '09:00 roof, 10:00 -, 11:00 roof', 'roof 420, null 60'],
  ['the later choice holds at one instant', DAY, '09:00 roof, 09:00 wall', 'wall 480'],
  ['half a minute is counted once', DAY, '09:00 roof, 10:00:30 wall', 'roof 61, wall 419'],
  ['an unpaid break belongs to no job', LUNCH, '09:00 roof, 12:30 wall', 'roof 180, wall 240'],
  ['a job ends with its stint', '09:00 in, 12:00 out, 12:00 in, 13:00 out', '09:00 roof', 'roof 180, null 60'],
  ['nor does it outlive a missing punch', '09:00 in, 12:00 in restart, 13:00 out', '09:00 roof', 'null 60'],
  ['it follows a clock-in moved later', '09:00 in voided, 09:30 in correction, 17:00 out', '09:00 roof', 'roof 450'],
  ['it follows a clock-in moved earlier', '09:00 in voided, 08:30 in correction, 17:00 out', '09:00 roof', 'roof 510'],
  ['it goes with a clock-in voided alone', '08:00 in voided, 09:00 in, 17:00 out', '08:00 roof', 'null 480'],
])('%s', (_, punches, switches, expected) => {
  const shares = jobShares(dayWith(punches, switches));
  expect(shares.map(({ jobId, minutes }) => `${jobId} ${minutes}`).join(', ')).toBe(expected);
});

test('rounding goes to the first and the last job, and overtime to the job that it was worked on', () => {
  const policy = { roundToMin: 15, dailyOvertimeAfterMin: 480, doubleTimeAfterMin: 540 };
  expect(dayWith('09:05 in, 18:55 out', '09:05 roof, 17:30 wall', policy).jobs).toEqual([
    { jobId: 'roof', minutes: 510, overtimeMin: 30, doubleTimeMin: 0 },
    { jobId: 'wall', minutes: 90, overtimeMin: 30, doubleTimeMin: 60 },
  ]);
});

test('a day’s jobs and “no job” add up to its minutes, in any order of arrival, and change nothing else', async () => {
  const anySwitch = fc.tuple(upTo(999), fc.constantFrom(0, 0, 20_500, 95 * MINUTE), fc.constantFrom('a', 'b', null));
  const property = fc.property(anyTimesheet, fc.array(anySwitch, { minLength: 40 }), (sheet, picks) => {
    const jobSwitches = picks.map(([index, after, jobId], id) => {
      const at = sheet.punches[index % sheet.punches.length].deviceTime + after;
      return { id: `j${id}`, at, jobId, chosenAt: id % 3 };
    });
    const { days } = derive({ ...sheet, jobSwitches });
    const sum = (items) => items.reduce((total, { minutes }) => total + minutes, 0);
    for (const day of days.filter(({ jobParts }) => jobParts)) {
      const unassigned = sum(day.jobParts.filter(({ jobId }) => jobId === null));
      expect(sum(day.jobs) + unassigned).toBe(day.workedMin);
      expect(jobShares(day).filter((share) => share.overtimeMin < 0 || share.doubleTimeMin < 0)).toEqual([]);
    }
    const plain = days.map(({ jobs, jobParts, ...day }) => day);
    expect(JSON.stringify(plain)).toBe(JSON.stringify(derive(sheet).days));
    expect(JSON.stringify(derive({ ...sheet, jobSwitches: jobSwitches.toReversed() }).days)).toBe(JSON.stringify(days));
  });
  await fc.assert(property, runs(100));
});
