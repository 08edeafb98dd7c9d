import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { foundCompany, refusal, useServer } from './support/index.ts';

const server = useServer();
const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const APRIL = { from: '2026-04-01', to: '2026-04-30' };
const MAY = { from: '2026-05-01', to: '2026-05-31' };
const at = (day: string, time: string) => `2026-03-${day}T${time}:00+01:00`;

async function payroll() {
  const company = await foundCompany(server);
  const { owner, companyId } = company;
  const ana = await company.hire();
  return {
    ...company,
    ana,
    lock: (range = MARCH) => owner.api.periods.lock({ companyId, ...range }),
    reopen: ({ id }) => owner.api.periods.reopen({ companyId, id, reason: 'Payroll asked' }),
    sheet: (range = MARCH) => ana.api.periods.timesheet({ ...ana.key, ...range }),
  };
}

async function closedMarch() {
  const company = await payroll();
  await company.ana.work(at('02', '08:00'), at('02', '15:00'));
  await server.travelTo('2026-04-02T09:00:00Z');
  return { ...company, march: await company.lock() };
}

describe('what keeps a period open', () => {
  it.each([
    ['open_stint', ({ ana }) => ana.punch('in', at('02', '08:00'))],
    ['missing_punch', ({ ana }) => ana.punch('in', at('02', '08:00')).then(() => server.setClock(at('04', '08:00')))],
    ['held_punch', ({ ana }) => ana.punch('out', at('02', '08:00'))],
    ['long_stint', ({ ana }) => ana.work(at('02', '08:00'), at('03', '07:00'))],
    ['wrong_clock', ({ ana }) => ana.upload('in', at('02', '09:00')).then(() => ana.punch('out', at('02', '12:00')))],
    [
      'pending_request',
      ({ ana }) =>
        ana.api.corrections.create({
          ...ana.key,
          proposedType: 'in',
          proposedTime: at('02', '05:00'),
          reason: 'Forgot it',
        }),
    ],
  ])('%s', async (kind, cause) => {
    const company = await payroll();
    await cause(company);
    expect(await refusal(company.lock())).toBe('409 PERIOD_UNRESOLVED');
    expect((await company.sheet()).unresolved).toEqual([{ date: '2026-03-02', kind }]);
    expect(await refusal(company.lock({ from: '2026-02-01', to: '2026-03-01' }))).toBe('not refused');
  });

  it('is not a late upload, lateness or a missing fix', async () => {
    const { ana, schedule, sheet, lock } = await payroll();
    await schedule(ana, '2026-03-02', '07:00', '12:00');
    server.setClock(at('09', '08:00'));
    await ana.upload('in', at('02', '08:00'), { lat: null, lng: null });
    await ana.upload('out', at('02', '12:00'));
    expect(await sheet()).toMatchObject({ unresolved: [], lateUploads: ['2026-03-02'] });
    expect(await refusal(lock())).toBe('not refused');
  });
});

describe('a locked period', () => {
  it('refuses a second lock, a policy that reaches into it, and another zone', async () => {
    const { lock, owner, companyId, branchId } = await closedMarch();
    expect(await refusal(lock({ from: '2026-03-31', to: '2026-04-01' }))).toBe('409 PERIOD_LOCKED');
    const change = (effectiveFrom) => refusal(owner.api.policies.change({ companyId, graceMin: 1, effectiveFrom }));
    expect([await change('2026-03-31'), await change('2026-02-01'), await change('2026-04-01')]).toEqual([
      '409 PERIOD_LOCKED',
      '409 PERIOD_LOCKED',
      'not refused',
    ]);
    expect(
      await refusal(owner.api.branches.update({ companyId, id: branchId, name: 'Main', timeZone: 'Asia/Tokyo' })),
    ).toBe('409 PERIOD_LOCKED');
  });

  it('keeps its figures and its file when punches arrive, and pays them in the next', async () => {
    const { ana, exportFile, sheet } = await closedMarch();
    const [days, file] = [await ana.days(MARCH.from, MARCH.to), await exportFile(MARCH)];
    for (const day of ['02', '10']) {
      expect(await ana.upload('in', at(day, '18:00'))).toMatchObject({ state: 'counted' });
      await ana.upload('out', at(day, '20:00'));
    }
    expect(await ana.days(MARCH.from, MARCH.to)).toEqual(days);
    expect((await exportFile(MARCH)).text).toBe(file.text);
    const day = await ana.day('2026-03-02');
    expect(day).toMatchObject({ locked: true, workedMin: 420, sinceLock: { workedMin: 120, overtimeMin: 60 } });
    expect(day.punches).toHaveLength(4);

    const totals = { workedMin: 240, regularMin: 180, overtimeMin: 60 };
    expect(await sheet(APRIL)).toMatchObject({
      totals,
      adjustments: [{ date: '2026-03-02', postedOn: '2026-04-01' }, { date: '2026-03-10' }],
    });
    expect((await ana.api.history.days({ ...ana.key, ...APRIL })).totals).toMatchObject(totals);
    expect((await exportFile(APRIL)).text).toContain('Ana Ruiz,2026-03-02,,,2:00,1:00,1:00,adjustment\r\n');
  });

  it('pays an adjustment once, and takes it back in a later period if it is undone', async () => {
    const { ana, owner, lock, reopen, march, sheet, exportFile } = await closedMarch();
    const late = [await ana.upload('in', at('10', '08:00')), await ana.upload('out', at('10', '08:30'))];
    const april = await lock(APRIL);
    expect((await sheet(MAY)).adjustments).toEqual([]);
    await owner.api.corrections.create({ ...ana.key, voidPunchIds: late.map(({ id }) => id), reason: 'Not at work' });
    expect([(await sheet(APRIL)).totals.workedMin, (await sheet(MAY)).totals.workedMin]).toEqual([30, -30]);
    expect((await exportFile(MAY)).text).toContain(',2026-03-10,,,-0:30,-0:30,0:00,adjustment');

    expect(await refusal(reopen(march))).toBe('409 ADJUSTED_LATER');
    await reopen(april);
    expect([(await sheet(APRIL)).adjustments, (await sheet(MAY)).adjustments]).toEqual([[], []]);
  });

  it('takes the late punches in when it is reopened', async () => {
    const { ana, owner, companyId, reopen, march, sheet } = await closedMarch();
    await ana.upload('in', at('10', '08:00'));
    await ana.upload('out', at('10', '09:00'));
    expect(await refusal(owner.api.periods.reopen({ companyId, id: march.id, reason: '' }))).toBe('400 BAD_INPUT');
    await reopen(march);
    expect([(await sheet()).totals.workedMin, (await sheet(APRIL)).totals.workedMin]).toEqual([480, 0]);
    expect(await refusal(reopen(march))).toBe('404 NOT_FOUND');
  });

  it('pays every minute exactly once, through any order of punches, locks and reopenings', async () => {
    const weeks = [2, 9, 16].map((day) => ({
      from: `2026-03-${`${day}`.padStart(2, '0')}`,
      to: `2026-03-${`${day + 6}`.padStart(2, '0')}`,
    }));
    const step = fc.record({
      act: fc.constantFrom('work', 'work', 'void', 'lock', 'reopen'),
      day: fc.integer({ min: 0, max: 20 }),
    });
    const scenario = fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 25 }), async (steps) => {
      server.setClock('2026-04-02T09:00:00Z');
      const { ana, owner, companyId, lock, reopen, sheet } = await payroll();
      await owner.api.policies.change({ companyId, effectiveFrom: '2026-01-01', weeklyOvertimeAfterMin: 600 });
      const worked = new Map();
      const locks = new Map();
      for (const { act, day } of steps) {
        const week = weeks[Math.floor(day / 7)];
        const date = `${day + 2}`.padStart(2, '0');
        if (act === 'work' && !worked.has(day)) {
          worked.set(day, [
            (await ana.upload('in', at(date, '08:00'))).id,
            (await ana.upload('out', at(date, '14:00'))).id,
          ]);
        } else if (act === 'void' && worked.size > 0) {
          const [[first, voidPunchIds]] = worked;
          worked.delete(first);
          await owner.api.corrections.create({ ...ana.key, voidPunchIds, reason: 'By mistake' });
        } else if (act === 'lock' && !locks.has(week)) {
          locks.set(week, { ...(await lock(week)), totals: (await sheet(week)).totals });
        } else if (act === 'reopen' && locks.has(week) && (await refusal(reopen(locks.get(week)))) === 'not refused') {
          locks.delete(week);
        }
      }
      for (const [week, { totals }] of locks) expect((await sheet(week)).totals).toEqual(totals);
      const perWeek = weeks.map(
        (_, index) => [...worked.keys()].filter((day) => Math.floor(day / 7) === index).length * 360,
      );
      expect((await sheet(MARCH)).totals).toMatchObject({
        workedMin: worked.size * 360,
        overtimeMin: perWeek.reduce((sum, minutes) => sum + Math.max(0, minutes - 600), 0),
      });
    });
    await fc.assert(scenario, { seed: 31, numRuns: Number(process.env.PROPERTY_RUNS ?? 5), endOnFailure: true });
  }, 600_000);
});

describe('confirming and approving', () => {
  it('records both words, and shows when the figures have moved since', async () => {
    const { ana, owner, companyId, sheet } = await payroll();
    await ana.work(at('02', '08:00'), at('02', '15:00'));
    const { totals } = await sheet();
    const answer = (more) => refusal(ana.api.periods.answer({ ...ana.key, ...MARCH, totals, ...more }));
    expect(await answer({ status: 'disputed' })).toBe('400 DISPUTE_NEEDS_REASON');
    await answer({ status: 'disputed', comment: 'Tuesday is missing' });
    const approve = (...members) =>
      refusal(
        owner.api.periods.approve({ companyId, ...MARCH, timesheets: members.map(({ key }) => ({ ...key, totals })) }),
      );
    expect(await approve(ana, owner)).toBe('403 OWN_TIMESHEET');
    expect((await sheet()).approval).toBeNull();
    await approve(ana);
    expect(await sheet()).toMatchObject({
      answer: { status: 'disputed', outdated: false },
      approval: { by: 'Olga Owner', outdated: false },
    });
    await ana.work(at('03', '08:00'), at('03', '09:00'));
    expect(await sheet()).toMatchObject({ answer: { outdated: true }, approval: { outdated: true } });
  });

  it('lists leavers who worked, and whose devices have not reported since the end', async () => {
    const { ana, owner, companyId, hire } = await payroll();
    const [ben, gone] = [await hire({ name: 'Ben Cole' }), await hire({ name: 'Gone Early' })];
    await ben.work(at('02', '08:00'), at('02', '09:00'));
    for (const { key } of [ben, gone]) await owner.api.members.remove(key);
    server.setClock('2026-04-01T00:00:00+02:00');
    await server.anonymous.api.accounts.refresh({ refreshToken: owner.session.refreshToken });
    expect(await owner.api.periods.timesheets({ companyId, ...MARCH })).toMatchObject({
      totals: { workedMin: 60 },
      timesheets: [
        { ...ana.key, silentDevices: [{ kind: 'own', name: 'Ana Ruiz' }] },
        { ...ben.key, silentDevices: [] },
        { ...owner.key, silentDevices: [] },
      ],
    });
  });

  it('takes a punch after the end as word from the device', async () => {
    const { ana, sheet } = await payroll();
    await ana.punch('in', '2026-04-01T08:00:00+02:00');
    expect(await sheet()).toMatchObject({ silentDevices: [] });
  });

  it('cuts the year by the pay schedule', async () => {
    const { owner, companyId } = await closedMarch();
    await owner.api.periods.setSchedule({ companyId, frequency: 'two_weekly', anchor: '2026-01-05' });
    expect((await owner.api.periods.list({ companyId })).periods.slice(0, 2)).toEqual([
      { from: '2026-03-30', to: '2026-04-12', locked: false },
      { from: '2026-03-16', to: '2026-03-29', locked: true },
    ]);
  });
});
