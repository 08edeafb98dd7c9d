import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { foundCompany, PASSWORD, uniqueEmail, useServer } from './support/index.ts';

// What clients in other languages send, which the typed client never does.

const server = useServer();
const DATE = '2026-03-02';

async function clockIn(member, fields) {
  server.setClock(`${DATE}T12:00:00Z`);
  const punch = { id: randomUUID(), ...member.key, type: 'in', deviceTime: `${DATE}T08:00:00Z`, ...fields };
  return (await member.http('POST', '/punches', { punches: [punch] })).body.results[0];
}

it('refuses a time that names no instant', async () => {
  const { owner } = await foundCompany(server);
  for (const deviceTime of [DATE, `${DATE}T08:00`, `${DATE}T25:00Z`, '20260230T0800Z', '9999-01-01T00:00Z']) {
    expect(await clockIn(owner, { deviceTime }), deviceTime).toMatchObject({ state: 'refused', code: 'MALFORMED' });
  }
});

it('takes an instant in any spelling of ISO 8601', async () => {
  const { owner } = await foundCompany(server);
  const spellings = [
    '2026-03-02T08:00Z',
    '2026-03-02T09:00:00+01',
    '2026-03-02T13:30:00+0530',
    '2026-03-02t08:00:00z',
    '2026-03-02 08:00:00,000000999+00:00',
    '20260302T080000Z',
    '2026-03-02T09:00+01:00[Europe/Madrid]',
  ];
  for (const deviceTime of spellings) await clockIn(owner, { deviceTime });
  const { punches } = await owner.day(DATE);
  expect(punches.map(({ deviceTime }) => deviceTime)).toEqual(spellings.map(() => '2026-03-02T08:00:00.000Z'));
});

it('takes ids in upper case, and answers each punch under the id that was sent', async () => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  const [id, requestId, membershipId] = [randomUUID(), randomUUID(), ana.membershipId].map((id) => id.toUpperCase());
  expect(await clockIn(ana, { id, membershipId })).toMatchObject({ id, state: 'counted' });
  expect(await clockIn(ana, { id: id.toLowerCase() })).toMatchObject({ id: id.toLowerCase(), state: 'counted' });
  expect((await ana.day(DATE)).punches).toHaveLength(1);

  const change = { punchId: id, proposedType: 'in', proposedTime: `${DATE}T07:00Z`, reason: 'Began early' };
  await ana.http('POST', '/corrections', { id: requestId, membershipId, ...change });
  const decision = await company.owner.http('POST', `/corrections/${requestId}/decision`, { status: 'approved' });
  expect(decision.body).toMatchObject({ status: 'approved' });
});

it('acts on the member in the path, whoever the body or the query names', async () => {
  const company = await foundCompany(server);
  const [ana, ben] = [await company.hire(), await company.hire()];
  const { http } = company.owner;
  const shiftsOf = async ({ membershipId }, more = '') =>
    (await http('GET', `/memberships/${membershipId}/shifts?from=${DATE}&to=${DATE}${more}`)).body.shifts;
  await company.schedule(ana, DATE, '09:00', '17:00');
  const [shift] = await shiftsOf(ana);

  await http('POST', `/memberships/${ben.membershipId}/shifts`, { ...shift, startLocal: '18:00', endLocal: '22:00' });
  expect(await shiftsOf(ana)).toEqual([shift]);
  expect(await shiftsOf(ben, `&membershipId=${ana.membershipId}`)).toMatchObject([{ startLocal: '18:00' }]);
});

it('reads an empty query value, and null for an optional field, as left out', async () => {
  const { owner, companyId } = await foundCompany(server);
  const status = await owner.http('GET', `/companies/${companyId}/status?branchId=&q=&status`);
  expect(status.body.members).toHaveLength(1);

  const account = { email: uniqueEmail(), password: PASSWORD, displayName: 'Sam', inviteToken: null };
  expect((await server.anonymous.http('POST', '/auth/sign-up', account)).status).toBe(200);
  expect((await owner.http('POST', '/companies', { name: 'Two', timeZone: 'UTC', preset: null })).status).toBe(200);

  const setPolicy = (fields) => owner.http('PUT', `/companies/${companyId}/policy`, fields);
  expect((await setPolicy({ graceMin: null })).status).toBe(400);
  await setPolicy({ dailyOvertimeAfterMin: null, effectiveFrom: null });
  expect((await owner.api.policies.get({ companyId })).policy.dailyOvertimeAfterMin).toBeNull();
});
