import { describe, expect, it } from 'vitest';
import { foundCompany, refusal, useServer } from './support/index.ts';

const server = useServer();
const nineHours = (member, date: string) => member.work(`${date}T08:00:00+01:00`, `${date}T17:00:00+01:00`);
const overtime = async (member) => (await member.days('2026-03-01', '2026-03-31')).map((day) => day.overtimeMin);

describe('set-up', () => {
  it.each([
    [{ timeZone: 'Mars/Olympus' }, 'BAD_INPUT'],
    [{ timeZone: '+01:00' }, 'BAD_INPUT'],
    [{ name: '  ' }, 'BAD_INPUT'],
    [{ geofenceLat: 1, geofenceLng: 1, geofenceRadiusM: 49 }, 'BAD_INPUT'],
    [{ geofenceLat: 1, geofenceLng: 1 }, 'INCOMPLETE_FENCE'],
  ])('refuses a branch with %j', async (fields, code) => {
    const { owner, companyId, addBranch } = await foundCompany(server);
    expect(await refusal(addBranch(fields))).toBe(`400 ${code}`);
    expect((await owner.api.companies.get({ companyId })).branches).toHaveLength(1);
  });

  it("does not let an admin reach another company's parts through their own", async () => {
    const [{ owner, companyId, addTeam }, other] = [await foundCompany(server), await foundCompany(server)];
    expect(await refusal(addTeam({ departmentId: other.departmentId }))).toBe('404 NOT_FOUND');
    expect(await refusal(owner.api.teams.remove({ companyId, id: other.teamId }))).toBe('404 NOT_FOUND');
    expect(await refusal(owner.api.policies.change({ companyId, branchId: other.branchId, graceMin: 0 }))).toBe(
      '404 NOT_FOUND',
    );
  });

  it('deletes nothing that is in use', async () => {
    const { owner, companyId, branchId, departmentId, teamId } = await foundCompany(server);
    for (const [part, id] of Object.entries({ branches: branchId, departments: departmentId, teams: teamId })) {
      expect(await refusal(owner.api[part].remove({ companyId, id }))).toBe('409 STILL_IN_USE');
    }
  });

  it('shows a lead only the parts in their scope', async () => {
    const company = await foundCompany(server);
    await company.addTeam({ branchId: await company.addBranch(), departmentId: await company.addDepartment() });
    const lead = await company.hire({ role: 'team_lead' });
    expect(await lead.api.companies.get({ companyId: company.companyId })).toMatchObject({
      branches: [{ id: company.branchId }],
      departments: [{ id: company.departmentId }],
      teams: [{ id: company.teamId }],
    });
  });

  it('names no map host until an admin chooses one, and takes no secret token', async () => {
    const { owner, companyId } = await foundCompany(server);
    const tiles = async () => (await owner.api.accounts.me()).workspaces[0].tiles;
    const update = (fields) => owner.api.companies.update({ companyId, ...fields });
    expect(await refusal(update({ mapProvider: 'mapbox' }))).toBe('400 MAP_TOKEN_MISSING');
    expect(await refusal(update({ mapboxToken: 'sk.abc' }))).toBe('400 BAD_INPUT');
    expect(await tiles()).toBeNull();
    await update({ mapboxToken: 'pk.abc' });
    expect((await tiles()).url).toMatch(/^https:\/\/api\.mapbox\.com\/.*access_token=pk\.abc$/);
    await update({ mapProvider: 'openstreetmap' });
    expect((await tiles()).attribution).toContain('OpenStreetMap');
  });

  it("derives the days again when a branch's zone is put right", async () => {
    const { owner, companyId, branchId } = await foundCompany(server);
    await owner.work('2026-03-03T02:00:00Z', '2026-03-03T04:00:00Z');
    await server.travelTo('2026-06-01T00:00:00Z');
    await owner.api.branches.update({ companyId, id: branchId, name: 'Main', timeZone: 'America/Los_Angeles' });
    expect(await owner.days('2026-03-01', '2026-03-31')).toMatchObject([{ date: '2026-03-02', workedMin: 120 }]);
  });
});

describe('policy', () => {
  it.each([{ graceMin: 61 }, { roundToMin: 7 }, { weekStart: 'Monday' }, { graceMinutes: 3 }])(
    'refuses %j',
    async (fields) => {
      const { owner, companyId } = await foundCompany(server);
      const { status, body } = await owner.http('PUT', `/companies/${companyId}/policy`, fields);
      expect([status, body.message]).toEqual([400, expect.stringContaining(Object.keys(fields)[0])]);
    },
  );

  it('holds from today, or from its date, and never rewrites earlier days', async () => {
    const { owner, companyId } = await foundCompany(server);
    for (const date of ['2026-03-02', '2026-03-10', '2026-03-20']) await nineHours(owner, date);
    await owner.api.policies.change({ companyId, dailyOvertimeAfterMin: 420 });
    expect(await overtime(owner)).toEqual([60, 60, 120]);
    await owner.api.policies.change({ companyId, dailyOvertimeAfterMin: null, effectiveFrom: '2026-03-10' });
    expect(await overtime(owner)).toEqual([60, 0, 120]);
  });

  it('changes only the fields that it names, and only the branch that it names', async () => {
    const company = await foundCompany(server, { preset: 'us-california' });
    const { owner, companyId } = company;
    const branchId = await company.addBranch();
    await owner.api.policies.change({ companyId, branchId, dailyOvertimeAfterMin: 600 });
    await owner.api.policies.change({ companyId, graceMin: 0, dailyOvertimeAfterMin: 450 });
    const inherited = { graceMin: 0, doubleTimeAfterMin: 720 };
    expect((await owner.api.policies.get({ companyId, branchId })).policy).toMatchObject({
      ...inherited,
      dailyOvertimeAfterMin: 600,
    });
    expect((await owner.api.policies.get({ companyId })).policy).toMatchObject({
      ...inherited,
      dailyOvertimeAfterMin: 450,
    });
  });

  it('lets a branch follow the company again from a date, and keeps its earlier days', async () => {
    const { owner, companyId, branchId } = await foundCompany(server);
    const change = (fields) => owner.api.policies.change({ companyId, ...fields });
    const inherit = ['dailyOvertimeAfterMin'];
    expect(await refusal(change({ inherit }))).toBe('400 BAD_INPUT');

    await change({ branchId, dailyOvertimeAfterMin: 600, graceMin: 0, effectiveFrom: '2026-03-01' });
    for (const day of ['02', '03', '04']) await owner.work(`2026-03-${day}T08:00+01:00`, `2026-03-${day}T17:00+01:00`);
    await change({ branchId, inherit, effectiveFrom: '2026-03-03' });
    await change({ dailyOvertimeAfterMin: 450, effectiveFrom: '2026-03-04' });
    expect(await overtime(owner)).toEqual([0, 60, 90]);
    expect((await owner.api.policies.get({ companyId, branchId })).policy.graceMin).toBe(0);
  });

  it('reaches a punch that races with the change', async () => {
    const company = await foundCompany(server);
    const crew = await Promise.all([1, 2, 3, 4, 5, 6].map(() => company.hire()));
    for (const member of crew) await member.punch('in', '2026-03-02T08:00:00+01:00');
    await Promise.all([
      company.owner.api.policies.change({ companyId: company.companyId, dailyOvertimeAfterMin: 60 }),
      ...crew.map((member) => member.punch('out', '2026-03-02T17:00:00+01:00')),
    ]);
    expect((await Promise.all(crew.map(overtime))).flat()).toEqual(Array(6).fill(480));
  });
});

it('tells a lead on which day the week starts, though not the other rules', async () => {
  const { companyId, owner, hire } = await foundCompany(server);
  const lead = await hire({ role: 'team_lead' });
  await owner.api.policies.change({ companyId, weekStart: 'sunday' });
  expect((await lead.api.companies.get({ companyId })).branches).toMatchObject([{ weekStart: 'sunday' }]);
  expect(await refusal(lead.api.policies.get({ companyId }))).toBe('403 NOT_PERMITTED');
});
