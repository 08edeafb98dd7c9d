import { expect, it } from 'vitest';
import { clientFor, foundCompany, refusal, uniqueEmail, useServer } from './support/index.ts';
import { enrol } from './support/two-step.ts';

const server = useServer();

async function keyOf(admin, companyId: string, fields = {}) {
  const { id, key } = await admin.api.apiKeys.create({ companyId, name: 'ERP', scopes: ['members'], ...fields });
  const { api } = clientFor(server.url, key);
  return { id, key, api, use: () => refusal(api.members.list({ companyId })) };
}

it('refuses a key that is unknown, revoked or expired', async () => {
  const { owner, companyId } = await foundCompany(server);
  expect(await refusal(clientFor(server.url, 'tk_made-up').api.members.list({ companyId }))).toBe('401 KEY_REFUSED');
  const [revoked, expiring] = [await keyOf(owner, companyId), await keyOf(owner, companyId, { expiresInDays: 1 })];
  const other = await foundCompany(server);
  expect(await refusal(other.owner.api.apiKeys.revoke({ companyId: other.companyId, id: revoked.id }))).toBe(
    '404 NOT_FOUND',
  );
  await owner.api.apiKeys.revoke({ companyId, id: revoked.id });
  expect([await revoked.use(), await expiring.use()]).toEqual(['401 KEY_REFUSED', 'not refused']);
  server.setClock(server.now() + 24 * 3_600_000);
  expect(await expiring.use()).toBe('401 KEY_REFUSED');
});

it('opens none of its maker’s other companies', async () => {
  const { owner, companyId } = await foundCompany(server);
  const second = await owner.api.companies.create({ name: 'Second', timeZone: 'UTC' });
  const { api } = await keyOf(owner, companyId, { scopes: ['timesheets'] });
  expect(await refusal(api.members.list({ companyId: second.id }))).toBe('404 NOT_FOUND');
  expect(await refusal(api.status.member({ membershipId: second.membershipId }))).toBe('404 NOT_FOUND');
});

it('dies for good when its maker stops being an admin, but not when they move', async () => {
  const company = await foundCompany(server);
  const { owner, companyId } = company;
  const [demoted, removed] = [await company.hire({ role: 'admin' }), await company.hire({ role: 'admin' })];
  const keys = [await keyOf(demoted, companyId), await keyOf(removed, companyId), await keyOf(owner, companyId)];
  await owner.api.members.update({ ...demoted.key, role: 'dept_manager' });
  await owner.api.members.update({ ...demoted.key, role: 'admin' });
  await owner.api.members.remove(removed.key);
  await owner.api.members.update({ ...owner.key, branchId: await company.addBranch() });
  expect(await Promise.all(keys.map(({ use }) => use()))).toEqual([
    '401 KEY_REFUSED',
    '401 KEY_REFUSED',
    'not refused',
  ]);
});

it('rests while its maker lacks the two-step sign-in that the company requires', async () => {
  const { owner, companyId, hire } = await foundCompany(server);
  const admin = await hire({ role: 'admin' });
  const { use } = await keyOf(admin, companyId);
  await enrol(server, owner);
  await owner.api.twoStep.setRule({ companyId, required: true });
  expect(await use()).toBe('401 KEY_REFUSED');
  await enrol(server, admin);
  expect(await use()).toBe('not refused');
});

it('manages employees, and gives or takes no power beyond that', async () => {
  const company = await foundCompany(server);
  const { owner, companyId, branchId } = company;
  const [ana, lead] = [await company.hire(), await company.hire({ role: 'team_lead' })];
  const [invitedAdmin, withoutAccount] = [uniqueEmail(), uniqueEmail()];
  await company.invite({ email: invitedAdmin, role: 'admin' });
  await owner.api.members.remove(await company.invite({ email: withoutAccount }));
  const { api } = await keyOf(owner, companyId);
  const invite = (email: string, role = 'employee') => api.invites.create({ companyId, branchId, email, role });

  for (const beyond of [
    () => invite(uniqueEmail(), 'team_lead'),
    () => invite(invitedAdmin),
    () => invite(withoutAccount),
    () => api.members.update({ ...ana.key, role: 'admin' }),
    () => api.members.update({ ...lead.key, role: 'employee' }),
    () => api.members.update({ ...owner.key, name: 'Renamed' }),
    () => api.members.remove(lead.key),
  ]) {
    expect(await refusal(beyond())).toBe('403 KEY_FOR_EMPLOYEES_ONLY');
  }
  const newcomer = uniqueEmail();
  expect((await invite(newcomer)).membershipId).toBe((await invite(newcomer)).membershipId);
  expect(await refusal(api.members.remove(ana.key))).toBe('not refused');
});

it('is stored only as a hash, shows its last use, and is named in the audit trail', async () => {
  const { owner, companyId, branchId } = await foundCompany(server);
  const { id, key, api } = await keyOf(owner, companyId);
  const listed = async () => (await owner.api.apiKeys.list({ companyId })).keys;
  expect(await listed()).toMatchObject([
    { name: 'ERP', ending: key.slice(-4), madeBy: 'Olga Owner', lastUsedAt: null },
  ]);
  await api.invites.create({ companyId, branchId, email: uniqueEmail(), role: 'employee' });
  expect((await listed())[0].lastUsedAt).toBe(new Date(server.now()).toISOString());
  await owner.api.apiKeys.revoke({ companyId, id });

  const { db } = server.service.store;
  expect(JSON.stringify(await db.selectFrom('api_keys').selectAll().execute())).not.toContain(key.slice(3));
  const trail = await db.selectFrom('audit_entries').selectAll().orderBy('action').execute();
  expect(trail.filter((entry) => JSON.stringify(entry).includes(id)).map(({ action }) => action)).toEqual([
    'api_key.created',
    'api_key.revoked',
    'member.placed',
  ]);
});
