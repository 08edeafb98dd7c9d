import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { foundCompany, MADRID, useServer } from './support/index.ts';

const server = useServer();
const DATE = '2026-03-02';
const at = (time: string) => `${DATE}T${time}:00+01:00`;
const entry = ({ membershipId }, type, time, more = {}) => ({
  id: randomUUID(),
  membershipId,
  type,
  deviceTime: at(time),
  ...MADRID,
  ...more,
});

async function onSite() {
  server.setClock(at('08:00'));
  const company = await foundCompany(server);
  const lead = await company.hire({ name: 'Lena Lead', role: 'team_lead' });
  const [ana, ben] = [await company.hire(), await company.hire({ name: 'Ben Ode' })];
  const send = async (punches, sentAt?) =>
    (await lead.api.crew.punch({ punches, sentAt })).results.map(({ state }) => state);
  const listed = async () => (await lead.api.crew.list(company)).members.sort((a, b) => a.name.localeCompare(b.name));
  return { company, lead, ana, ben, send, listed };
}
const findingsOf = async (member) => (await member.day(DATE)).findings.map(({ kind }) => kind).sort();

describe('refusals', () => {
  it('refuses oneself, another team, a higher role at any branch and a bad entry, and takes the rest', async () => {
    const { company, lead, ana, ben, send, listed } = await onSite();
    const outsider = await company.hire({ teamId: await company.addTeam() });
    await company.place(ben, { role: 'dept_manager', branchId: await company.addBranch() });
    const refused = [lead, outsider, ben, company.owner, { membershipId: randomUUID() }];
    const punches = [...refused.map((member) => entry(member, 'in', '08:00')), entry(ana, 'lunch', '08:00')];
    expect(await send([...punches, entry(ana, 'in', '08:00')])).toEqual([...punches.map(() => 'refused'), 'counted']);
    for (const member of [lead, outsider, ben]) expect(await member.days(DATE)).toEqual([]);
    expect(await listed()).toMatchObject([{ name: 'Ana Ruiz' }]);
  });

  it('refuses an id that is another person’s', async () => {
    const { ana, ben, send } = await onSite();
    const { id } = await ana.punch('in', at('08:00'));
    expect(await send([entry(ben, 'in', '08:00', { id })])).toEqual(['refused']);
  });

  it('takes a removed member’s punch from before the removal for review, and none from after it', async () => {
    const { company, ana, send, listed } = await onSite();
    await company.owner.api.members.remove(ana.key);
    expect(await send([entry(ana, 'in', '07:55'), entry(ana, 'out', '08:05')])).toEqual(['counted', 'refused']);
    const day = await company.owner.api.history.day({ ...ana.key, date: DATE });
    expect(day.findings).toMatchObject([{ kind: 'after_removal' }]);
    expect(await listed()).toMatchObject([{ name: 'Ben Ode' }]);
    await company.owner.api.privacy.eraseFormer({ ...ana.key, reason: 'She asked by letter' });
    expect(await send([entry(ana, 'out', '07:58')])).toEqual(['refused']);
  });
});

it('counts each punch once, names who made it, and leaves the lead’s own day alone', async () => {
  const { lead, ana, ben, send, listed } = await onSite();
  const punches = [entry(ana, 'in', '08:00', { note: 'Not hers', restart: true }), entry(ben, 'in', '08:00')];
  for (const _ of [1, 2]) expect(await send(punches)).toEqual(['counted', 'counted']);
  server.setClock(at('12:00'));
  expect(await send([entry(ana, 'out', '12:00'), entry(ben, 'break_end', '12:00')])).toEqual(['counted', 'held']);

  const made = { source: 'crew', madeBy: 'Lena Lead', note: null, restart: false, lat: MADRID.lat };
  expect(await ana.day(DATE)).toMatchObject({ workedMin: 240, findings: [], punches: [made, made] });
  expect(await lead.days(DATE)).toEqual([]);
  expect(await listed()).toMatchObject([
    { state: 'off', lastPunchAt: '2026-03-02T11:00:00.000Z', deadline: null },
    { state: 'on_shift', deadline: expect.any(String) },
  ]);
});

it.each([
  ['late_upload', '06:00', {}, '08:00'],
  ['wrong_clock', '06:00', {}, '06:00'],
  ['mock_location', '08:00', { mocked: true }, '08:00'],
  ['no_location', '08:00', { lat: null, lng: null }, '08:00'],
])('raises %s as for a member’s own punch', async (kind, time, more, sentAt) => {
  const { ana, send } = await onSite();
  await send([entry(ana, 'in', time, more)], at(sentAt));
  expect(await findingsOf(ana)).toEqual([kind]);
});

it('judges the lead’s fix against the member’s geofence', async () => {
  const { company, ana, send } = await onSite();
  await company.owner.api.branches.update({
    companyId: company.companyId,
    id: company.branchId,
    name: 'Yard',
    timeZone: 'Europe/Madrid',
    geofenceLat: 41.39,
    geofenceLng: 2.17,
    geofenceRadiusM: 100,
  });
  await send([entry(ana, 'in', '08:00')]);
  expect(await findingsOf(ana)).toEqual(['outside_geofence']);
});
