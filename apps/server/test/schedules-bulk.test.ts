import { describe, expect, it } from 'vitest';
import { foundCompany, refusal, useServer } from './support/index.ts';

const server = useServer();
const WEEK = { from: '2026-03-09', to: '2026-03-15' };
const datesOf = (shifts) => shifts.map(({ date }) => date.slice(5));

async function crewed() {
  const company = await foundCompany(server);
  const { companyId } = company;
  const lead = await company.hire({ name: 'Lena', role: 'team_lead' });
  const [ana, ben] = [await company.hire({ name: 'Ana' }), await company.hire({ name: 'Ben' })];
  const { schedules } = lead.api;
  return {
    company,
    lead,
    ana,
    ben,
    fill(members, more = {}) {
      const membershipIds = members.map(({ membershipId }) => membershipId);
      return schedules.fill({ companyId, membershipIds, ...WEEK, startLocal: '09:00', endLocal: '17:00', ...more });
    },
    copy: (sourceStart, targetStart) => schedules.copyWeek({ companyId, sourceStart, targetStart }),
    clear: (more = {}) => schedules.clear({ companyId, ...WEEK, ...more }),
    stored: async ({ key }) =>
      (await company.owner.api.shifts.list({ ...key, from: '2026-01-01', to: '2027-12-31' })).shifts,
  };
}

describe('a pattern', () => {
  it('is refused whole when it is impossible, too large or names someone out of scope', async () => {
    const { company, ana, fill, stored } = await crewed();
    const outsider = await company.hire({ teamId: await company.addTeam() });
    expect(await refusal(fill([ana, outsider]))).toBe('404 NOT_FOUND');
    expect(await refusal(fill([]))).toBe('400 BAD_INPUT');
    expect(await refusal(fill([ana], { to: '2026-03-08' }))).toBe('400 BAD_RANGE');
    expect(await refusal(fill([ana], { to: '2027-03-10' }))).toBe('400 RANGE_TOO_LONG');
    expect(await refusal(fill([ana], { to: '2026-03-10', weekdays: ['friday'] }))).toBe('400 NO_DATES');
    expect(await refusal(fill([ana], { breakMin: 480 }))).toBe('400 BREAK_TOO_LONG');

    const crowd = await Promise.all(
      Array.from({ length: 27 }, (_, n) => company.invite({ email: `${n}@example.test` })),
    );
    expect(await refusal(fill([ana, ...crowd], { to: '2027-03-09' }))).toBe('400 TOO_MANY_SHIFTS');
    expect(await stored(ana)).toEqual([]);
  });

  it('repeats on its weekdays every n weeks, counted from the week of its first day', async () => {
    const { company, ana, ben, fill } = await crewed();
    const pattern = {
      from: '2026-03-11',
      to: '2026-03-29',
      weekdays: ['monday', 'wednesday', 'sunday'],
      everyWeeks: 2,
    };
    expect(datesOf((await fill([ana], pattern)).added)).toEqual(['03-11', '03-15', '03-23', '03-25', '03-29']);
    await company.owner.api.policies.change({ companyId: company.companyId, weekStart: 'sunday' });
    expect(datesOf((await fill([ben], pattern)).added)).toEqual(['03-11', '03-22', '03-23', '03-25']);
  });

  it('tells exactly what it added and skipped, and adds nothing the second time', async () => {
    const { company, ana, ben, fill, stored } = await crewed();
    await company.schedule(ben, '2026-03-09', '23:00', '09:30');
    const first = await fill([ana, ben, ana]);
    const times = { startLocal: '09:00', endLocal: '17:00' };
    expect(first.skipped).toEqual([{ ...ben.key, date: '2026-03-10', ...times, reason: 'overlap' }]);
    expect(first.added).toHaveLength(13);
    expect(await stored(ana)).toMatchObject(first.added.slice(0, 7));

    const again = await fill([ana, ben]);
    expect(again.added).toEqual([]);
    expect(again.skipped.filter(({ reason }) => reason === 'already_there')).toHaveLength(13);
  });

  it('adds each shift once when two managers send it together', async () => {
    const { ana, ben, fill, stored } = await crewed();
    const year = { to: '2027-03-09' };
    const outcomes = await Promise.all([fill([ana, ben], year), fill([ben, ana], year)]);
    expect(outcomes.flatMap(({ added }) => added)).toHaveLength(2 * 366);
    expect(await stored(ben)).toHaveLength(366);
  });

  it('skips a removed member, a night that the clocks shorten, and a twin elsewhere as a plain overlap', async () => {
    const { company, ana, ben, fill } = await crewed();
    const night = { from: '2026-03-28', to: '2026-03-30', startLocal: '02:00', endLocal: '03:00' };
    await company.schedule(
      await company.place(ana, { branchId: await company.addBranch() }),
      night.from,
      '02:00',
      '03:00',
    );
    await company.owner.api.members.remove(ben.key);
    const { added, skipped } = await fill([ana, ben], night);
    expect(datesOf(added)).toEqual(['03-30']);
    expect(skipped.map(({ reason }) => reason)).toEqual(['overlap', 'too_short', ...Array(3).fill('member_removed')]);
  });

  it('is audited shift by shift, and re-derives the days that have passed', async () => {
    const { ana, fill, clear } = await crewed();
    const past = { from: '2026-02-23', to: '2026-02-24' };
    const { added } = await fill([ana], past);
    expect(await ana.days(past.from, past.to)).toMatchObject([{ flags: ['absent'] }, { flags: ['absent'] }]);
    await clear(past);
    expect(await ana.days(past.from, past.to)).toEqual([]);
    const ids = added.map(({ id }) => id);
    const entries = server.service.store.db.selectFrom('audit_entries').select('action').where('subjectId', 'in', ids);
    expect(await entries.execute()).toHaveLength(4);
  });
});

describe('copying a week', () => {
  it('is refused onto itself', async () => {
    const { copy } = await crewed();
    expect(await refusal(copy('2026-03-09', '2026-03-15'))).toBe('400 SAME_WEEK');
  });

  it('keeps wall times through a change of the clocks, skips overlaps and stays in scope', async () => {
    const { company, ana, ben, copy, stored } = await crewed();
    const north = await company.place(ana, { branchId: await company.addBranch() });
    await company.schedule(north, '2026-03-25', '09:00', '17:00');
    await company.schedule(ana, '2026-03-23', '09:00', '17:00', 30);
    await company.schedule(ben, '2026-03-23', '05:00', '13:00');
    await company.schedule(ben, '2026-03-29', '22:00', '06:00');

    const { added, skipped } = await copy('2026-03-23', '2026-03-30');
    expect(datesOf(added)).toEqual(['03-30', '04-05']);
    expect(skipped).toMatchObject([{ ...ben.key, date: '2026-03-30', reason: 'overlap' }]);
    expect((await stored(ana))[1]).toMatchObject({ start: '2026-03-30T07:00:00.000Z', breakMin: 30 });
    expect(await stored(north)).toHaveLength(1);
    expect((await copy('2026-03-23', '2026-03-30')).added).toEqual([]);
  });
});

describe('clearing', () => {
  it('takes only the range, and only the people in scope or named', async () => {
    const { company, ana, ben, fill, clear, stored } = await crewed();
    const north = await company.place(ana, { branchId: await company.addBranch() });
    const hidden = await company.schedule(north, '2026-03-10', '19:00', '21:00');
    await fill([ana, ben], { from: '2026-03-08', to: '2026-03-16' });

    expect(await clear({ shiftIds: [hidden] })).toEqual({ removed: [] });
    expect((await clear({ membershipIds: [ben.membershipId] })).removed).toHaveLength(7);
    expect(await stored(ana)).toHaveLength(9);
    await clear();
    expect(datesOf(await stored(ana))).toEqual(['03-08', '03-16']);
    expect(await stored(north)).toHaveLength(1);
  });

  it('undoes a bulk change by its ids, and leaves what was there before', async () => {
    const { company, ana, fill, clear, stored } = await crewed();
    const earlier = await company.schedule(ana, '2026-03-10', '09:00', '17:00');
    const { added } = await fill([ana]);
    await clear({ shiftIds: added.map(({ id }) => id) });
    expect(await stored(ana)).toMatchObject([{ id: earlier }]);
  });
});
