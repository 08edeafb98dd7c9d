import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { foundCompany, MADRID, refusal, useServer } from './support/index.ts';

const server = useServer();
const at = (time: string, date = '2026-03-02') => `${date}T${time}:00+01:00`;
const entry = ({ membershipId }, type, time, more = {}) => ({
  id: randomUUID(),
  membershipId,
  type,
  deviceTime: at(time),
  ...more,
});
const statesOf = ({ results }) => results.map(({ state }) => state);

describe('refusals', () => {
  it('needs a sign-in', async () => {
    expect(await refusal(server.anonymous.api.punches.upload({ punches: [] }))).toBe('401 NOT_SIGNED_IN');
  });

  it('refuses a punch for someone else, even from an admin', async () => {
    const company = await foundCompany(server);
    const ana = await company.hire();
    const { results } = await company.owner.api.punches.upload({ punches: [entry(ana, 'in', '06:00')] });
    expect(results).toMatchObject([{ state: 'refused', message: 'Not permitted' }]);
    expect((await ana.day('2026-03-02')).punches).toEqual([]);
  });

  it("refuses an id that is another person's, and leaves that punch alone", async () => {
    const company = await foundCompany(server);
    const [ana, ben] = [await company.hire(), await company.hire()];
    const { id } = await ana.punch('in', at('08:00'));
    expect(await ben.punch('in', at('08:01'), { id })).toMatchObject({ state: 'refused' });
    expect((await ana.day('2026-03-02')).punches).toMatchObject([{ id, deviceTime: '2026-03-02T07:00:00.000Z' }]);
    expect(await ben.days('2026-03-02')).toEqual([]);
  });

  it.each([
    [{ type: 'lunch' }, /type/],
    [{ id: 'seven' }, /id: Use a UUID/],
    [{ deviceTime: '2026-02-30T08:00:00Z' }, /deviceTime/],
    [{ deviceTime: '2026-03-02T08:00:00' }, /offset/],
    [{ lat: 91, lng: 0 }, /lat/],
    [{ lat: 40 }, /both lat and lng/],
    [{ note: 'x'.repeat(501) }, /500/],
    [{ note: 'a\0b' }, /unreadable/],
  ])('answers a malformed punch alone, and stores those behind it: %j', async (fault, message) => {
    const { owner } = await foundCompany(server);
    const punches = [
      entry(owner, 'in', '04:00', fault),
      null,
      entry(owner, 'in', '05:00'),
      entry(owner, 'out', '06:00'),
    ];
    const { body } = await owner.http('POST', '/punches', { punches });
    expect(statesOf(body)).toEqual(['refused', 'refused', 'counted', 'counted']);
    expect(body.results[0].message).toMatch(message);
    expect(await owner.days('2026-03-02')).toMatchObject([{ workedMin: 60 }]);
  });

  it('refuses more than 500 at once, and stores none', async () => {
    const { owner } = await foundCompany(server);
    const punches = Array.from({ length: 501 }, () => entry(owner, 'in', '06:00'));
    expect(await refusal(owner.api.punches.upload({ punches }))).toBe('400 BAD_INPUT');
    expect(await owner.days('2026-03-02')).toEqual([]);
  });
});

describe('counting', () => {
  it('turns a day of swipes into hours', async () => {
    const { owner } = await foundCompany(server);
    for (const [type, time] of [
      ['in', '08:00'],
      ['break_start', '12:00'],
      ['break_end', '12:30'],
      ['out', '18:00'],
    ]) {
      expect(await owner.punch(type, at(time))).toMatchObject({ state: 'counted' });
    }
    expect(await owner.days('2026-03-02')).toMatchObject([
      {
        firstIn: '2026-03-02T07:00:00.000Z',
        workedMin: 570,
        breakMin: 30,
        regularMin: 480,
        overtimeMin: 90,
        flags: [],
      },
    ]);
  });

  it('changes nothing when an id comes again, whatever it says now', async () => {
    const { owner } = await foundCompany(server);
    const { id, receipt } = await owner.punch('in', at('08:00'), { note: 'first' });
    const before = await owner.day('2026-03-02');
    expect(await owner.punch('out', at('09:00'), { id, note: 'second' })).toEqual({ id, state: 'counted', receipt });
    expect(await owner.day('2026-03-02')).toEqual(before);
  });

  it('stores a punch once when its retries race', async () => {
    const { owner } = await foundCompany(server);
    const punches = [entry(owner, 'in', '06:00')];
    const answers = await Promise.all(Array.from({ length: 8 }, () => owner.api.punches.upload({ punches })));
    expect(answers.flatMap(statesOf)).toEqual(Array(8).fill('counted'));
    expect((await owner.day('2026-03-02')).punches).toHaveLength(1);
  });

  it('ignores a repeat, holds a punch out of order, and counts it when the missing one arrives', async () => {
    const { owner } = await foundCompany(server);
    expect(await owner.punch('out', at('17:00'))).toMatchObject({ state: 'held', message: 'Not allowed now' });
    expect(await owner.days('2026-03-02')).toMatchObject([{ workedMin: 0, flags: ['needs_review'] }]);
    expect(await owner.upload('in', at('09:00'))).toMatchObject({ state: 'counted' });
    expect(await owner.upload('in', at('09:01'))).toMatchObject({ state: 'ignored' });
    expect(await owner.days('2026-03-02')).toMatchObject([{ workedMin: 480, flags: ['clock_review'] }]);
  });

  it('keeps a punch from a clock that was reset, or that is years ahead', async () => {
    const { owner } = await foundCompany(server);
    expect(await owner.upload('in', '1970-01-01T00:00:05Z')).toMatchObject({ state: 'counted' });
    expect(await owner.upload('in', '2099-01-01T09:00:00Z')).toMatchObject({ state: 'held' });
    expect(await owner.work(at('08:00'), at('09:00'))).toMatchObject([{ state: 'counted' }, { state: 'counted' }]);
    expect((await owner.day('2099-01-01')).flags).toContain('needs_review');
  });

  it('opens the record of a reset clock west of Greenwich', async () => {
    const { owner } = await foundCompany(server, { timeZone: 'America/Chicago' });
    const { id } = await owner.upload('in', '1970-01-01T00:00:05Z');
    expect((await owner.day('1969-12-31')).punches).toMatchObject([{ id }]);
  });

  it('tells a late upload from a wrong clock', async () => {
    const { owner } = await foundCompany(server);
    await owner.api.punches.upload({ punches: [entry(owner, 'in', '03:00', MADRID)], sentAt: at('06:00') });
    await owner.api.punches.upload({ punches: [entry(owner, 'out', '05:00', MADRID)], sentAt: at('05:00') });
    expect((await owner.day('2026-03-02')).findings.map(({ kind }) => kind).sort()).toEqual([
      'late_upload',
      'wrong_clock',
    ]);
  });

  it('counts overtime across branches, and shows each branch only its own stints', async () => {
    const company = await foundCompany(server);
    const main = await company.hire();
    const north = await company.place(main, { branchId: await company.addBranch() });
    await main.work(at('06:00'), at('11:00'));
    await north.work(at('14:00'), at('19:00'));
    expect(await main.days('2026-03-02')).toMatchObject([{ workedMin: 300, overtimeMin: 0 }]);
    expect(await north.days('2026-03-02')).toMatchObject([{ workedMin: 300, overtimeMin: 120 }]);
  });

  it('never mixes two companies, even in one upload', async () => {
    const [first, second] = [await foundCompany(server), await foundCompany(server)];
    const here = await first.hire();
    const there = await second.place(here);
    const punches = [
      entry(here, 'in', '01:00'),
      entry(there, 'in', '02:00'),
      entry(there, 'out', '03:00'),
      entry(here, 'out', '06:00'),
    ];
    expect(statesOf(await here.api.punches.upload({ punches }))).toEqual(Array(4).fill('counted'));
    expect([await here.days('2026-03-02'), await there.days('2026-03-02')]).toMatchObject([
      [{ workedMin: 300 }],
      [{ workedMin: 60 }],
    ]);
  });
});

describe('people who have left', () => {
  it('takes their earlier punches for review, and refuses later ones', async () => {
    const company = await foundCompany(server);
    const ana = await company.hire();
    server.setClock(at('12:00'));
    await company.owner.api.members.remove(ana.key);
    const punches = [entry(ana, 'in', '08:00'), entry(ana, 'out', '11:00'), entry(ana, 'in', '12:01')];
    expect(statesOf(await ana.api.punches.upload({ punches }))).toEqual(['counted', 'counted', 'refused']);
    const day = await company.owner.api.history.day({ membershipId: ana.membershipId, date: '2026-03-02' });
    expect(day.workedMin).toBe(180);
    expect(day.findings.map(({ kind }) => kind)).toContain('after_removal');
  });

  it('takes a punch for the old branch from someone who was moved while offline', async () => {
    const company = await foundCompany(server);
    const ana = await company.hire();
    await company.owner.api.members.update({ membershipId: ana.membershipId, branchId: await company.addBranch() });
    expect(await ana.punch('in', at('09:00'))).toMatchObject({ state: 'counted' });
  });
});

describe('location', () => {
  it('judges the fence and the sites on the server, and flags without blocking', async () => {
    const company = await foundCompany(server);
    const branchId = await company.addBranch({
      geofenceLat: MADRID.lat,
      geofenceLng: MADRID.lng,
      geofenceRadiusM: 100,
    });
    const site = { lat: 40.5, lng: -3.6 };
    await company.owner.api.sites.create({
      companyId: company.companyId,
      branchId,
      name: 'Depot',
      ...site,
      radiusM: 50,
    });
    const ana = await company.hire({ branchId });
    await ana.punch('in', at('08:00'));
    await ana.punch('break_start', at('09:00'), site);
    await ana.punch('break_end', at('09:10'), { mocked: true });
    await ana.punch('out', at('10:00'), { lat: MADRID.lat + 0.001 });
    await ana.punch('in', at('11:00'), { lat: null, lng: null, accuracyM: null });
    const day = await ana.day('2026-03-02');
    expect(day.punches.map((punch) => punch.geofenceResult)).toEqual(['inside', 'inside', 'inside', 'outside', 'none']);
    expect(day.punches[0]).toMatchObject(MADRID);
    expect(day.flags).toEqual(['outside_geofence', 'no_location', 'mock_location']);
  });
});

describe('the running stint', () => {
  it('is there for a new device, with its note and the end of its shifts', async () => {
    const company = await foundCompany(server);
    const ana = await company.hire();
    await company.schedule(ana, '2026-03-02', '08:00', '12:00');
    await company.schedule(ana, '2026-03-02', '12:00', '16:00');
    const { id } = await ana.punch('in', at('08:00'), { note: 'Roof' });
    await ana.punch('break_start', at('10:00'));
    expect(await ana.api.punches.clock(ana.key)).toMatchObject({
      state: 'on_break',
      open: { membershipId: ana.membershipId, note: 'Roof', shiftEnd: '2026-03-02T15:00:00.000Z', stint: { inId: id } },
      lastPunchAt: '2026-03-02T09:00:00.000Z',
    });
    expect(await refusal(company.owner.api.punches.clock(ana.key))).toBe('404 NOT_FOUND');
  });

  it("keeps the latest edit of a note, and lets nobody edit another's", async () => {
    const company = await foundCompany(server);
    const ana = await company.hire();
    const { id } = await ana.punch('in', at('08:00'));
    server.setClock(at('12:00'));
    await ana.api.punches.setNote({ id, note: '<b>later</b>', editedAt: at('11:00') });
    await ana.api.punches.setNote({ id, note: 'earlier', editedAt: at('09:00') });
    expect(await refusal(company.owner.api.punches.setNote({ id, note: 'boss' }))).toBe('404 NOT_FOUND');
    expect((await ana.day('2026-03-02')).punches).toMatchObject([{ note: '<b>later</b>', lat: MADRID.lat }]);
  });
});
