import { derive, PRESETS } from '@timekeeping/rules';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { loadTimesheet } from '../../../packages/service/src/days/timesheet.ts';
import { foundCompany, refusal, useServer } from './support/index.ts';

const START = Date.parse('2026-03-02T00:00:00Z');
const HOUR = 3_600_000;
const server = useServer();

it('lists a range with both its ends, and totals just those days', async () => {
  const { owner } = await foundCompany(server);
  for (const day of ['02', '03', '04', '05']) await owner.work(`2026-03-${day}T08:00:00Z`, `2026-03-${day}T17:00:00Z`);
  const read = (from, to) => owner.api.history.days({ ...owner.key, from, to });
  const { days, totals } = await read('2026-03-03', '2026-03-04');
  expect(days.map(({ date }) => date)).toEqual(['2026-03-03', '2026-03-04']);
  expect(totals).toMatchObject({ workedMin: 1080, breakMin: 0, regularMin: 960, overtimeMin: 120, doubleTimeMin: 0 });
  expect(await refusal(read('2026-03-04', '2026-03-03'))).toBe('400 BAD_RANGE');
  expect(await refusal(read('2016-03-04', '2026-03-03'))).toBe('400 RANGE_TOO_LONG');
});

const step = fc.record({
  act: fc.constantFrom('in', 'in', 'out', 'out', 'break_start', 'break_end', 'shift', 'void', 'policy', 'wait'),
  branch: fc.constantFrom(0, 0, 1),
  hoursLater: fc.integer({ min: 0, max: 20 }),
  hoursAgo: fc.oneof({ weight: 3, arbitrary: fc.constant(0) }, fc.integer({ min: -30, max: 300 })),
});

it('keeps the cached days, findings and status equal to a fresh derivation, whatever happens', async () => {
  const story = fc.array(step, { minLength: 40, maxLength: 40 });
  const presets = fc.constantFrom('us-california', ...Object.keys(PRESETS));
  const scenario = fc.asyncProperty(story, presets, async (steps, preset) => {
    server.setClock(START);
    const company = await foundCompany(server, { preset });
    const { owner, companyId } = company;
    const main = await company.hire();
    const seats = [main, await company.place(main, { branchId: await company.addBranch({ timeZone: 'Asia/Tokyo' }) })];
    const punched = [];

    for (const { act, branch, hoursLater, hoursAgo } of steps) {
      server.setClock(server.now() + hoursLater * HOUR);
      const time = server.now() - hoursAgo * HOUR;
      const date = new Date(time).toISOString().slice(0, 10);
      const seat = seats[branch];
      if (act === 'shift') await refusal(company.schedule(seat, date, '22:00', '06:00'));
      else if (act === 'policy')
        await owner.api.policies.change({ companyId, effectiveFrom: date, dailyOvertimeAfterMin: hoursLater * 30 });
      else if (act === 'void')
        await refusal(
          owner.api.corrections.create({ ...seat.key, voidPunchIds: punched.splice(-1), reason: 'By mistake' }),
        );
      else if (act !== 'wait') punched.push((await seat.upload(act, time)).id);
    }
    await server.travelTo(server.now());

    const { db } = server.service.store;
    const { personId } = (await main.day('2026-03-02')).member;
    const fresh = derive(await loadTimesheet(db, { companyId, personId }, 0, server.now()));
    const cached = await db.selectFrom('days').select('record').where('personId', '=', personId).execute();
    expect(cached.map(({ record }) => record).sort()).toEqual(fresh.days.map((day) => JSON.stringify(day)).sort());

    const findings = await db.selectFrom('open_findings').selectAll().where('companyId', '=', companyId).execute();
    expect(findings.map(({ date, kind, punchId }) => date + kind + punchId).sort()).toEqual(
      fresh.days.flatMap(({ date, findings }) => findings.map(({ kind, punchId }) => date + kind + punchId)).sort(),
    );
    const { members } = await owner.api.status.list({ companyId });
    expect(
      members.filter(({ status }) => status.startsWith('on_')).map(({ status, branchId }) => [status, branchId]),
    ).toEqual(fresh.status.open ? [[fresh.status.state, fresh.status.open.branchId]] : []);
  });
  await fc.assert(scenario, { seed: 20260302, numRuns: Number(process.env.PROPERTY_RUNS ?? 6), endOnFailure: true });
}, 600_000);
