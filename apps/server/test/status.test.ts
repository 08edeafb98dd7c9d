import { expect, it } from 'vitest';
import { foundCompany, MADRID, refusal, useServer } from './support/index.ts';

const server = useServer();
const at = (time: string, date = '2026-03-02') => `${date}T${time}:00+01:00`;
const statusOf = async (company, member) => {
  const { members } = await company.owner.api.status.list({ companyId: company.companyId });
  return members.find(({ membershipId }) => membershipId === member.membershipId);
};

it('refuses the hub to an employee, and a member’s status to another team’s lead', async () => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  const otherLead = await company.hire({ role: 'team_lead', teamId: await company.addTeam() });
  expect(await refusal(ana.api.status.list({ companyId: company.companyId }))).toBe('403 NOT_PERMITTED');
  expect(await refusal(otherLead.api.status.member(ana.key))).toBe('404 NOT_FOUND');
});

it('counts everyone in scope, and filters by status, branch, and name or e-mail without case or accents', async () => {
  const company = await foundCompany(server);
  const { companyId } = company;
  const lead = await company.hire({ name: 'Lena Lead', role: 'team_lead' });
  const zoe = await company.hire({ name: 'Zoë Müller', email: 'zm.crew@example.test' });
  const ben = await company.hire({ name: 'Ben Ode' });
  const north = await company.addBranch();
  await company.hire({ name: 'Nora North', branchId: north });
  await company.invite({ email: 'not.yet@example.test' });
  await company.owner.api.members.remove((await company.hire({ name: 'Gone' })).key);
  await zoe.punch('in', at('07:00'));
  await ben.punch('in', at('07:00'));
  await zoe.punch('break_start', at('08:00'));

  const names = async (who, filter = {}) =>
    (await who.api.status.list({ companyId, ...filter })).members.map(({ name }) => name);
  expect(await names(lead)).toEqual(['Ben Ode', 'Lena Lead', 'Olga Owner', 'Zoë Müller']);
  expect(await names(lead, { q: 'ZOE MULL' })).toEqual(['Zoë Müller']);
  expect(await names(lead, { q: 'm.crew@', status: 'on_break' })).toEqual(['Zoë Müller']);
  expect(await names(lead, { q: 'm.crew@', status: 'on_shift' })).toEqual([]);
  expect(await names(lead, { q: '%' })).toEqual([]);
  expect(await names(lead, { branchId: north })).toEqual([]);
  expect(await names(company.owner, { branchId: north })).toEqual(['Nora North']);
  const { counts } = await lead.api.status.list({ companyId, q: 'ben' });
  expect(counts).toEqual({ on_shift: 1, on_break: 1, absent: 0, off: 2 });
});

it('calls someone absent from the end of their grace to the end of the day', async () => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  await company.schedule(ana, '2026-03-02', '09:00', '17:00');
  const seen = [];
  for (const time of [at('09:05'), at('09:06'), at('23:59'), at('00:00', '2026-03-03')]) {
    await server.travelTo(time);
    seen.push((await statusOf(company, ana)).status);
  }
  expect(seen).toEqual(['off', 'absent', 'absent', 'off']);
});

it('marks a forgotten clock-out until the clock-out comes', async () => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  await ana.punch('in', at('09:00'));
  await server.travelTo(at('22:59'));
  expect(await statusOf(company, ana)).toMatchObject({ status: 'on_shift', forgotClockOut: false });
  await server.travelTo(at('23:00'));
  expect(await statusOf(company, ana)).toMatchObject({ status: 'on_shift', forgotClockOut: true });
  await ana.upload('out', at('17:00'));
  expect(await statusOf(company, ana)).toMatchObject({ status: 'off', forgotClockOut: false });
});

it('tells a member’s last counted punch at that branch, with its fix and the fences', async () => {
  const company = await foundCompany(server);
  const fence = { geofenceLat: MADRID.lat, geofenceLng: MADRID.lng, geofenceRadiusM: 150 };
  const ana = await company.hire({ branchId: await company.addBranch(fence) });
  const elsewhere = await company.place(ana);
  const read = () => company.owner.api.status.member(ana.key);
  expect(await read()).toMatchObject({ name: 'Ana Ruiz', branchName: 'North', status: 'off', lastPunch: null });

  const [, out] = await ana.work(at('07:00'), at('09:00'));
  expect((await ana.punch('break_end', at('09:30'))).state).toBe('held');
  await elsewhere.punch('in', at('12:00'), { lat: 41, lng: 2 });
  expect(await read()).toMatchObject({
    status: 'off',
    active: true,
    fences: [{ lat: MADRID.lat, radiusM: 150 }],
    lastPunch: { id: out.id, type: 'out', date: '2026-03-02', geofenceResult: 'inside', ...MADRID },
  });

  await company.owner.api.members.remove(ana.key);
  expect(await read()).toMatchObject({ active: false, lastPunch: { id: out.id } });
});
