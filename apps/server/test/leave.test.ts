import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { foundCompany, useServer } from './support/index.ts';

const server = useServer();
const refusal = (code: string, status: number) => ({ code, status });

/** It is Friday 27 February 2026. */
async function crew() {
  server.setClock('2026-02-27T12:00:00+01:00');
  const company = await foundCompany(server);
  const { companyId, owner } = company;
  const [lead, ana] = [await company.hire({ name: 'Lea Lead', role: 'team_lead' }), await company.hire()];
  await owner.api.leave.configure({ companyId, allowanceDays: 22, standardDayMin: 450 });
  const give = (from: string, to = from, more = {}, by = lead, whom = ana) =>
    by.api.leave.create({ ...whom.key, from: `2026-${from}`, to: `2026-${to}`, ...more });
  const ask = (from: string, to = from, more = {}) => give(from, to, more, ana);
  const list = (year = 2026) => ana.api.leave.list({ ...ana.key, year });
  const lock = (from: string, to: string) =>
    owner.api.periods.lock({ companyId, from: `2026-${from}`, to: `2026-${to}` });
  return { company, companyId, owner, lead, ana, give, ask, list, lock };
}

const kindsOf = async (member) => (await member.alerts()).map(({ kind }) => kind);

test('refuses bad ranges, unknown types, overlaps, a higher role and one’s own decision', async () => {
  const { owner, lead, give, ask } = await crew();
  await expect(ask('03-03', '03-02')).rejects.toMatchObject(refusal('BAD_RANGE', 400));
  await expect(ask('03-03', '03-03', { to: '2027-03-04' })).rejects.toMatchObject(refusal('RANGE_TOO_LONG', 400));
  await expect(ask('03-02', '03-03', { part: 'first_half' })).rejects.toMatchObject({ code: 'HALF_OF_SEVERAL_DAYS' });
  await expect(ask('03-02', '03-02', { typeId: 'nap' })).rejects.toMatchObject(refusal('UNKNOWN_LEAVE_TYPE', 400));
  await expect(give('03-02', '03-02', {}, lead, owner)).rejects.toMatchObject(refusal('LEAVE_OF_HIGHER_ROLE', 403));

  await ask('03-02', '03-04');
  await expect(give('03-04', '03-06')).rejects.toMatchObject(refusal('LEAVE_OVERLAP', 409));
  await ask('03-05', '03-05', { part: 'first_half' });
  await give('03-05', '03-05', { part: 'second_half', typeId: 'sick' });
  const both = await Promise.allSettled([ask('04-01'), give('04-01')]);
  expect(both.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);

  const { id } = await give('03-02', '03-02', {}, lead, lead);
  await expect(lead.api.leave.decide({ id, status: 'approved' })).rejects.toMatchObject(refusal('OWN_REQUEST', 403));
  const { owner: alone } = await foundCompany(server);
  expect(await give('03-02', '03-02', {}, alone, alone)).toMatchObject({ status: 'approved' });
});

test('a request waits with its cost and who else is away, and approval fixes its days for good', async () => {
  const { company, companyId, owner, lead, ana, give, ask, list } = await crew();
  const shiftId = await company.schedule(ana, '2026-03-02', '09:00', '17:00', 60);
  await give('03-09', '03-12', { typeId: 'sick' }, lead, await company.hire({ name: 'Ben Ode' }));
  const id = randomUUID();
  expect(await ask('03-02', '03-10', { id })).toEqual({ id, status: 'pending' });
  expect(await ask('03-02', '03-10', { id })).toEqual({ id, status: 'pending' });

  const { requests } = await lead.api.leave.waiting({ companyId });
  expect(requests).toMatchObject([{ id, days: 3, minutes: 420 + 900, balances: [{ year: 2026, leftDays: 19 }] }]);
  expect(requests[0].alsoAway).toEqual([
    { name: 'Ben Ode', from: '2026-03-09', to: '2026-03-12', part: 'whole', pending: false },
  ]);
  expect(await lead.api.review.badge({ companyId })).toEqual({ total: 1 });
  expect(await kindsOf(lead)).toEqual(['leave_requested']);
  expect((await list()).balance).toMatchObject({ leftDays: 22, pendingDays: 3 });

  await lead.api.leave.decide({ id, status: 'approved', comment: 'Enjoy' });
  await expect(owner.api.leave.decide({ id, status: 'rejected' })).rejects.toMatchObject({ status: 409 });
  expect([await kindsOf(lead), await kindsOf(ana)]).toEqual([[], ['leave_decided']]);

  await owner.api.shifts.remove({ id: shiftId });
  await company.schedule(ana, '2026-03-03', '09:00', '17:00');
  await owner.api.leave.updateType({ companyId, id: 'paid', name: 'Vacation', payCode: 'VAC', usesAllowance: false });
  expect(await list()).toMatchObject({
    balance: { approvedDays: 3, leftDays: 19, pendingDays: 0 },
    requests: [{ days: 3, typeName: 'Vacation', decidedByName: 'Lea Lead', comment: 'Enjoy' }],
  });
  await server.travelTo('2026-03-04T12:00:00+01:00');
  expect((await ana.days('2026-03-02', '2026-03-03')).flatMap(({ flags }) => flags)).toEqual([]);
});

test('each year has its own balance, and a person can have their own allowance', async () => {
  const { companyId, owner, lead, ana, give, list } = await crew();
  await give('12-30', '12-30', { to: '2027-01-04' });
  await give('06-01', '06-01', { part: 'first_half' });
  await give('06-02', '06-05', { typeId: 'unpaid' });
  await owner.api.leave.setAllowance({ ...ana.key, allowanceDays: 2 });
  expect((await list()).balance).toMatchObject({ allowanceDays: 2, ownAllowance: true, leftDays: -0.5 });
  await owner.api.leave.setAllowance({ ...ana.key, allowanceDays: null });
  const { members } = await lead.api.leave.balances({ companyId, year: 2027 });
  expect(members[0]).toMatchObject({ name: 'Ana Ruiz', approvedDays: 2, leftDays: 20 });
});

test('leave clears an absence at every branch, shows in the hub while it lasts, and cancelling undoes it', async () => {
  const { company, companyId, owner, lead, ana, give } = await crew();
  const north = await company.place(ana, { branchId: await company.addBranch() });
  await company.schedule(north, '2026-02-27', '08:00', '16:00');
  const hub = async () => {
    const { members } = await owner.api.status.list({ companyId, q: 'Ana' });
    return members.map(({ status, onLeave }) => `${status} ${onLeave}`).sort();
  };
  expect(await hub()).toEqual(['absent false', 'off false']);

  const { id } = await give('02-27', '02-27', { typeId: 'sick' });
  expect(await hub()).toEqual(['off true', 'off true']);
  expect(await north.days('2026-02-27')).toEqual([]);
  expect(await kindsOf(ana)).toEqual(['leave_decided']);

  await expect(ana.api.leave.cancel({ id })).rejects.toMatchObject(refusal('LEAVE_BEGUN', 403));
  expect(await lead.api.leave.cancel({ id })).toEqual({ id, status: 'cancelled' });
  expect(await hub()).toEqual(['absent false', 'off false']);

  await give('06-01');
  await server.travelTo('2026-06-01T00:00:00+02:00');
  expect(await hub()).toEqual(['off true', 'off true']);
  await server.travelTo('2026-06-02T00:00:00+02:00');
  expect(await hub()).toEqual(['off false', 'off false']);
});

test('a pending request blocks a lock, and a lock holds its dates of leave but not the later ones', async () => {
  const { lead, ana, give, ask, list, lock } = await crew();
  const request = await ask('01-30', '02-02', { typeId: 'unpaid' });
  await expect(lock('02-01', '02-15')).rejects.toMatchObject(refusal('PERIOD_UNRESOLVED', 409));
  await ana.api.leave.withdraw(request);

  const { id } = await give('02-12', '02-18');
  await lock('02-01', '02-15');
  await expect(ask('02-02')).rejects.toMatchObject(refusal('PERIOD_LOCKED', 409));
  await expect(lead.api.leave.cancel({ id })).rejects.toMatchObject(refusal('PERIOD_LOCKED', 409));
  await expect(lead.api.leave.cancel({ id, from: '2026-02-19' })).rejects.toMatchObject({ status: 400 });
  expect(await lead.api.leave.cancel({ id, from: '2026-02-17' })).toEqual({ id, status: 'approved' });
  expect((await list()).requests).toMatchObject([{ to: '2026-02-16', days: 3 }, { status: 'withdrawn' }]);
});

test('a change of leave outdates a confirmed timesheet', async () => {
  const { ana, lead, give } = await crew();
  const period = { ...ana.key, from: '2026-02-01', to: '2026-02-15' };
  const { id } = await give('02-02');
  const sheet = () => ana.api.periods.timesheet(period);
  await ana.api.periods.answer({ ...period, status: 'confirmed', totals: (await sheet()).totals });
  expect((await sheet()).answer).toMatchObject({ outdated: false });
  await lead.api.leave.cancel({ id });
  await give('02-02', '02-02', { typeId: 'unpaid' });
  expect((await sheet()).answer).toMatchObject({ outdated: true });
});

test('removing a member ends their leave after today, and their requests', async () => {
  const { owner, ana, give, ask } = await crew();
  await give('02-26', '03-06');
  await ask('04-01');
  await owner.api.members.remove(ana.key);
  const { requests } = await owner.api.leave.list(ana.key);
  expect(requests).toMatchObject([{ status: 'rejected' }, { to: '2026-02-27', days: 2 }]);
  await expect(give('05-04')).rejects.toMatchObject({ code: 'MEMBER_REMOVED' });
});

test('someone who moves to another branch keeps their leave and their requests', async () => {
  const { company, owner, ana, give, ask } = await crew();
  await give('02-26', '03-03');
  await give('03-10');
  const { id } = await ask('04-01');
  const moved = await owner.api.members.update({ ...ana.key, branchId: await company.addBranch() });
  const datesOf = async (key) =>
    (await owner.api.history.days({ ...key, from: '2026-02-01', to: '2026-04-30' })).leave.map(({ date }) => date);
  expect(await datesOf(ana.key)).toEqual(['2026-02-26', '2026-02-27']);
  expect(await datesOf(moved)).toEqual(['2026-03-02', '2026-03-03', '2026-03-10']);
  expect(await ana.api.leave.list({ ...moved, year: 2026 })).toMatchObject({
    balance: { approvedDays: 5, pendingDays: 1 },
    requests: [
      { id, status: 'pending' },
      { from: '2026-03-10', days: 1 },
      { from: '2026-02-28', to: '2026-03-03', days: 2, status: 'approved' },
      { from: '2026-02-26', to: '2026-02-27', days: 2, status: 'approved' },
    ],
  });
  expect(await owner.alerts()).toContainEqual(expect.objectContaining({ kind: 'leave_requested', ...moved }));
});

test('someone who gives up one of two branches keeps their leave', async () => {
  const { company, owner, ana, give } = await crew();
  const north = await company.place(ana, { branchId: await company.addBranch() });
  await give('03-10');
  await owner.api.members.remove(ana.key);
  expect((await ana.api.leave.list({ ...north.key, year: 2026 })).requests).toMatchObject([{ status: 'approved' }]);
});

test('a part-timer’s week of leave is worth their contract’s week, and leaves the balance level', async () => {
  const { owner, ana, give, list } = await crew();
  const terms = { weeklyMin: 1200, weekdays: ['monday', 'tuesday', 'saturday'], openingMin: 0 };
  await owner.api.contractHours.set({ ...ana.key, effectiveFrom: '2026-02-02', ...terms });
  await give('02-02', '02-08');
  expect((await list()).balance.approvedDays).toBe(3);
  const { balance } = await ana.api.contractHours.balance(ana.key);
  expect(balance.weeks.at(-1)).toMatchObject({ paidLeaveMin: 1200, targetMin: 1200, balanceMin: 0 });
});

test('a request is also decided where corrections are, by the same people', async () => {
  const { company, lead, ana, ask, list } = await crew();
  const { id } = await ask('03-02');
  const decide = ({ api }) => api.corrections.decide({ id, status: 'approved' });
  await expect(decide(ana)).rejects.toMatchObject({ code: 'OWN_REQUEST' });
  await expect(decide(await company.hire({ name: 'Ben Cole' }))).rejects.toMatchObject({ status: 404 });
  expect(await decide(lead)).toEqual({ id, status: 'approved' });
  expect((await list()).balance.approvedDays).toBe(1);
});

test('a person’s own lists of shifts leave out what their leave covers', async () => {
  const { company, companyId, ana, give } = await crew();
  for (const day of ['02', '03', '04']) await company.schedule(ana, `2026-03-${day}`, '09:00', '17:00');
  await give('03-02');
  await give('03-03', '03-03', { part: 'first_half' });
  const left = [
    { date: '2026-03-03', startLocal: '13:00', start: '2026-03-03T12:00:00.000Z' },
    { date: '2026-03-04', startLocal: '09:00' },
  ];
  expect((await ana.api.schedules.coming({ companyId })).shifts).toMatchObject(left);
  expect((await ana.api.punches.clock(ana.key)).shifts).toMatchObject([{ start: left[0].start }, {}]);
});

test('the company’s own types have their own codes, and a retired one is no longer offered', async () => {
  const { companyId, owner, ask } = await crew();
  const type = { companyId, name: 'Study', payCode: 'STUDY', paid: true, usesAllowance: false };
  await expect(owner.api.leave.addType({ ...type, payCode: 'sick' })).rejects.toMatchObject({ code: 'PAY_CODE_TAKEN' });
  await expect(owner.api.leave.addType({ ...type, payCode: '=1' })).rejects.toMatchObject({ status: 400 });
  const { id } = await owner.api.leave.addType(type);
  await ask('03-02', '03-02', { typeId: id });
  await owner.api.leave.updateType({ ...type, id, retired: true });
  await expect(ask('03-03', '03-03', { typeId: id })).rejects.toMatchObject({ code: 'UNKNOWN_LEAVE_TYPE' });
});

test('the kind is told to the person and their own managers, and to nobody else', async () => {
  const { company, companyId, owner, lead, ana, give } = await crew();
  const branchId = await company.addBranch();
  const place = { branchId, teamId: await company.addTeam({ branchId }) };
  const [north, northLead] = [
    await company.place(ana, place),
    await company.hire({ ...place, name: 'Nora', role: 'team_lead' }),
  ];
  await company.schedule(north, '2026-02-27', '08:00', '16:00');
  await give('02-27', '02-27', { typeId: 'sick', note: 'Migraine' });

  const date = '2026-02-27';
  const told = { date, typeName: 'Sick leave', payCode: 'SICK', minutes: 480, basis: 'scheduled' };
  expect((await lead.api.history.day({ ...ana.key, date })).leave).toMatchObject([told]);
  expect((await ana.api.history.days(ana.key)).leave).toMatchObject([told]);

  const week = await northLead.api.schedules.week({ companyId, date });
  expect(week.members[0]).toMatchObject({ name: 'Ana Ruiz', plannedMin: 0, away: [{ date, part: 'whole' }] });
  const seen = [
    week,
    await northLead.api.history.day({ ...north.key, date }),
    await northLead.api.leave.list(north.key),
    await owner.api.status.list({ companyId }),
    await ana.alerts(),
    await server.service.store.db.selectFrom('audit_entries').selectAll().where('companyId', '=', companyId).execute(),
  ];
  expect(JSON.stringify(seen)).not.toMatch(/sick|migraine/i);
});
