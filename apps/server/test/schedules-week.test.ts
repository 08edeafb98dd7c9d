import { expect, it } from 'vitest';
import { foundCompany, useServer } from './support/index.ts';

const server = useServer();

const weekOf = (company, by = company.owner, more = {}) =>
  by.api.schedules.week({ companyId: company.companyId, date: '2026-03-04', ...more });
const rowOf = (week, { membershipId }) => week.members.find((member) => member.membershipId === membershipId);
const names = (week) => week.members.map(({ name }) => name);

it('lists by name the members whom the caller plans for, by branch and team', async () => {
  const company = await foundCompany(server);
  const [branchId, teamId] = [await company.addBranch(), await company.addTeam()];
  const lead = await company.hire({ name: 'Lena', role: 'team_lead' });
  await company.place(lead, { branchId });
  await company.hire({ name: 'Álvaro' });
  await company.hire({ name: 'Bea', teamId });

  expect(names(await weekOf(company, lead))).toEqual(['Álvaro', 'Lena', 'Olga Owner']);
  expect(names(await weekOf(company, lead, { teamId }))).toEqual([]);
  expect(names(await weekOf(company, company.owner, { teamId }))).toEqual(['Bea']);
  expect(names(await weekOf(company, company.owner, { branchId }))).toEqual(['Lena']);
});

it('lists a removed member only in the weeks in which they had shifts', async () => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  await company.schedule(ana, '2026-02-24', '09:00', '17:00');
  await company.owner.api.members.remove(ana.key);
  expect(rowOf(await weekOf(company), ana)).toBeUndefined();
  expect(rowOf(await weekOf(company, company.owner, { date: '2026-02-24' }), ana)).toMatchObject({ removed: true });
});

it('starts the week as the policy says, the branch’s where the crew has one branch', async () => {
  const company = await foundCompany(server);
  const { companyId, owner } = company;
  const branchId = await company.addBranch();
  await company.hire({ branchId });
  await owner.api.policies.change({ companyId, weekStart: 'sunday', effectiveFrom: '2026-01-01' });
  await owner.api.policies.change({ companyId, branchId, weekStart: 'thursday', effectiveFrom: '2026-01-01' });
  expect(await weekOf(company)).toMatchObject({ from: '2026-03-01', to: '2026-03-07' });
  expect(await weekOf(company, owner, { branchId })).toMatchObject({ from: '2026-02-26', to: '2026-03-04' });
});

it('plans split, back-to-back and overnight shifts, less their unpaid breaks, through a change of the clocks', async () => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  await company.owner.api.policies.change({ companyId: company.companyId, paidBreakUpToMin: 15 });
  await company.schedule(ana, '2026-03-23', '07:00', '12:00', 15);
  await company.schedule(ana, '2026-03-23', '16:00', '21:00', 30);
  await company.schedule(ana, '2026-03-25', '06:00', '14:00');
  await company.schedule(ana, '2026-03-25', '14:00', '15:01');
  await company.schedule(ana, '2026-03-28', '22:00', '07:00');
  expect(rowOf(await weekOf(company, company.owner, { date: '2026-03-29' }), ana)).toMatchObject({
    plannedMin: 1591,
    overtimeMin: 151,
    days: [
      { date: '2026-03-23', plannedMin: 570, overtimeMin: 90, shifts: [{ endLocal: '12:00' }, { endLocal: '21:00' }] },
      { date: '2026-03-25', plannedMin: 541, overtimeMin: 61 },
      { date: '2026-03-28', plannedMin: 480, overtimeMin: 0 },
    ],
  });
});

it('forecasts the very figures that working the plan then pays', async () => {
  const company = await foundCompany(server, { preset: 'us-california', timeZone: 'America/Los_Angeles' });
  const ana = await company.hire();
  const { from, to } = await weekOf(company, company.owner, { date: '2026-03-18' });
  const pattern = { membershipIds: [ana.membershipId], from, to, startLocal: '07:00', endLocal: '20:00' };
  await company.owner.api.schedules.fill({ companyId: company.companyId, ...pattern });
  const plan = rowOf(await weekOf(company, company.owner, { date: from }), ana);
  expect(plan).toMatchObject({ plannedMin: 91 * 60, overtimeMin: 40 * 60, doubleTimeMin: 11 * 60 });

  for (const { start, end } of (await ana.api.shifts.list({ ...ana.key, from, to })).shifts) await ana.work(start, end);
  expect(await ana.days(from, to)).toMatchObject(
    plan.days.map(({ plannedMin, shifts, warningDetails, ...figures }) => ({ ...figures, workedMin: plannedMin })),
  );
});

it('counts the part of a branch’s own week that lies before the week shown', async () => {
  const company = await foundCompany(server);
  const { companyId, owner } = company;
  const branchId = await company.addBranch();
  const ana = await company.hire({ branchId });
  const policy = { weekStart: 'tuesday', weeklyOvertimeAfterMin: 600, effectiveFrom: '2026-01-01' } as const;
  await owner.api.policies.change({ companyId, branchId, ...policy });
  for (const date of ['2026-02-24', '2026-03-02']) await company.schedule(ana, date, '09:00', '17:00');
  expect(rowOf(await weekOf(company), ana)).toMatchObject({ plannedMin: 480, overtimeMin: 360 });
});

it('counts another branch’s hours towards overtime without showing its shifts', async () => {
  const company = await foundCompany(server);
  const [lead, ana] = [await company.hire({ role: 'team_lead' }), await company.hire()];
  const north = await company.place(ana, { branchId: await company.addBranch() });
  const hidden = await company.schedule(north, '2026-03-03', '06:10', '11:10');
  await company.schedule(ana, '2026-03-03', '14:00', '19:00');
  const week = await weekOf(company, lead);
  expect(rowOf(week, ana)).toMatchObject({ plannedMin: 300, overtimeMin: 120 });
  expect(JSON.stringify(week)).not.toMatch(new RegExp(`${hidden}|${north.membershipId}|06:10`));
});
