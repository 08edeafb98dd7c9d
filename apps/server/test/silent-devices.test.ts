import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { foundCompany, useServer } from './support/index.ts';

const server = useServer();
const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const IN_MARCH = '2026-03-30T08:00:00.000Z';
const IN_APRIL = '2026-04-01T08:00:00.000Z';

async function workplace() {
  server.setClock(IN_MARCH);
  const company = await foundCompany(server);
  const [ana, ben] = [await company.hire(), await company.hire({ name: 'Ben Cole' })];
  /** As payroll's list has them, which the member's own timesheet must repeat. */
  async function othersOf(member) {
    const { timesheets } = await company.owner.api.periods.timesheets({ companyId: company.companyId, ...MARCH });
    const { silentDevices } = timesheets.find(({ membershipId }) => membershipId === member.membershipId);
    expect(await member.api.periods.timesheet({ ...member.key, ...MARCH })).toMatchObject({ silentDevices });
    return silentDevices.filter(({ kind }) => kind !== 'own');
  }
  return { ...company, ana, ben, othersOf };
}

it('names a kiosk for those who can punch at it, until it reports or is revoked', async () => {
  const { owner, companyId, branchId, ana, ben, othersOf } = await workplace();
  async function pair(name: string) {
    const { id, code } = await owner.api.kiosks.create({ companyId, branchId, name });
    return { id, secret: (await server.anonymous.api.kiosks.pair({ code })).secret };
  }
  const [gate, yard] = [await pair('Gate'), await pair('Yard')];
  await owner.api.kiosks.create({ companyId, branchId, name: 'Never paired' });
  await owner.api.members.update({ ...ana.key, employeeNumber: '0042' });
  await owner.api.kiosks.setPin({ ...ana.key, pin: '0815' });
  expect(await othersOf(ana)).toEqual([]);

  server.setClock(IN_APRIL);
  await owner.api.kiosks.revoke({ companyId, id: yard.id });
  expect(await othersOf(ana)).toEqual([{ kind: 'kiosk', id: gate.id, name: 'Gate', lastSeenAt: IN_MARCH }]);
  expect(await othersOf(ben)).toEqual([]);
  await server.anonymous.api.kiosks.roster({ secret: gate.secret });
  expect(await othersOf(ana)).toEqual([]);
});

it('names the lead who punched for someone, without saying when the lead was online', async () => {
  const { hire, ana, ben, othersOf } = await workplace();
  const lead = await hire({ name: 'Lena Lead', role: 'team_lead' });
  await lead.api.crew.punch({ punches: [{ id: randomUUID(), ...ana.key, type: 'in', deviceTime: IN_MARCH }] });

  server.setClock(IN_APRIL);
  expect(await othersOf(ana)).toMatchObject([{ kind: 'lead', name: 'Lena Lead', lastSeenAt: null }]);
  expect(await othersOf(ben)).toEqual([]);
  await server.anonymous.api.accounts.refresh({ refreshToken: lead.session.refreshToken });
  expect(await othersOf(ana)).toEqual([]);
});
