import { describe, expect, it } from 'vitest';
import { foundCompany, refusal, signUp, uniqueEmail, useServer } from './support/index.ts';

const server = useServer({ env: { TIMEKEEPING_PUBLIC_URL: 'https://time.example.test/' } });
const workspacesOf = async ({ api }) => (await api.accounts.me()).workspaces;
const historyOf = (reader, member) => reader.api.history.days({ ...member.key, from: '2026-03-02', to: '2026-03-02' });

describe('invitations', () => {
  it('are not claimed by a matching address', async () => {
    const company = await foundCompany(server);
    const email = uniqueEmail();
    await company.invite({ email });
    expect(await workspacesOf(await signUp(server, { email }))).toEqual([]);
  });

  it('work once, also when two people try at the same moment', async () => {
    const company = await foundCompany(server);
    const { inviteToken } = await company.invite({ email: uniqueEmail() });
    const outcomes = await Promise.all([1, 2, 3].map(() => refusal(signUp(server, { inviteToken }))));
    expect(outcomes.sort()).toEqual(['403 LINK_EXPIRED', '403 LINK_EXPIRED', 'not refused']);
  });

  it('lapse after 14 days, when replaced, and when withdrawn', async () => {
    const company = await foundCompany(server);
    const email = uniqueEmail();
    const [replaced, aged] = [await company.invite({ email }), await company.invite({ email })];
    const withdrawn = await company.invite({ email: uniqueEmail() });
    await company.owner.api.members.remove({ membershipId: withdrawn.membershipId });
    const preview = ({ inviteToken }) => refusal(server.anonymous.api.invites.preview({ inviteToken }));
    expect(await Promise.all([replaced, withdrawn, aged].map(preview))).toEqual([
      '403 LINK_EXPIRED',
      '403 LINK_EXPIRED',
      'not refused',
    ]);
    server.setClock(aged.expiresAt);
    expect(await preview(aged)).toBe('403 LINK_EXPIRED');
  });

  it("never hand a worker's records to another account, and leave no account behind", async () => {
    const company = await foundCompany(server);
    const ana = await company.hire();
    const { inviteToken } = await company.invite({ email: ana.email, branchId: await company.addBranch() });
    const email = uniqueEmail();
    expect(await refusal(signUp(server, { email, inviteToken }))).toBe('403 INVITE_FOR_SOMEONE_ELSE');
    expect(await refusal(signUp(server, { email }))).toBe('not refused');
    await ana.api.invites.accept({ inviteToken });
    expect((await workspacesOf(ana)).map(({ branchName }) => branchName)).toEqual(['Main', 'North']);
  });

  it("refuse another company's branch, another branch's team, and someone who is already there", async () => {
    const [company, other] = [await foundCompany(server), await foundCompany(server)];
    const email = uniqueEmail();
    expect(await refusal(company.invite({ email, branchId: other.branchId }))).toBe('404 NOT_FOUND');
    expect(await refusal(company.invite({ email, teamId: other.teamId }))).toBe('404 NOT_FOUND');
    expect(await refusal(company.invite({ email, branchId: await company.addBranch(), teamId: company.teamId }))).toBe(
      '400 TEAM_NOT_IN_BRANCH',
    );
    expect(await refusal(company.invite({ email: company.owner.email }))).toBe('409 ALREADY_MEMBER');
    expect((await company.owner.api.members.list({ companyId: company.companyId })).members).toHaveLength(1);
  });

  it('link to the public address, and take the name from the account', async () => {
    const company = await foundCompany(server);
    const { url, inviteToken, membershipId } = await company.invite({ email: 'jo@example.test', role: 'team_lead' });
    expect(url).toBe(`https://time.example.test/invite#token=${inviteToken}`);
    await signUp(server, { name: 'Jo Müller', inviteToken });
    expect((await company.owner.api.members.list({ companyId: company.companyId })).members).toContainEqual(
      expect.objectContaining({
        membershipId,
        name: 'Jo Müller',
        email: 'jo@example.test',
        role: 'team_lead',
        status: 'active',
      }),
    );
  });
});

describe('roles', () => {
  it('keeps the last admin, also when two remove each other at once', async () => {
    const company = await foundCompany(server);
    const { owner } = company;
    await company.invite({ email: uniqueEmail(), role: 'admin' });
    expect(await refusal(owner.api.members.remove(owner.key))).toBe('409 LAST_ADMIN');
    expect(await refusal(owner.api.members.update({ ...owner.key, role: 'dept_manager' }))).toBe('409 LAST_ADMIN');
    const second = await company.hire({ role: 'admin' });
    await Promise.allSettled([owner.api.members.remove(second.key), second.api.members.remove(owner.key)]);
    expect([...(await workspacesOf(owner)), ...(await workspacesOf(second))]).toHaveLength(1);
  });

  it('hold from the next request, whatever the token', async () => {
    const company = await foundCompany(server);
    const [lead, ana] = [await company.hire({ role: 'team_lead' }), await company.hire()];
    expect(await refusal(historyOf(lead, ana))).toBe('not refused');
    await company.owner.api.members.update({ ...lead.key, role: 'employee' });
    expect(await refusal(historyOf(lead, ana))).toBe('404 NOT_FOUND');
    await company.owner.api.members.remove(ana.key);
    expect(await refusal(ana.api.punches.clock(ana.key))).toBe('404 NOT_FOUND');
  });

  it.each(['team_lead', 'dept_manager'])('give a %s with no team only themselves', async (role) => {
    const company = await foundCompany(server);
    const [manager, teamless] = [await company.hire({ role, teamId: null }), await company.hire({ teamId: null })];
    expect(await refusal(historyOf(manager, teamless))).toBe('404 NOT_FOUND');
    expect((await manager.api.members.list({ companyId: company.companyId })).members).toMatchObject([manager.key]);
  });
});

describe('moving and removing', () => {
  it('keeps the history, drops the coming shifts, and gives the history back on return', async () => {
    const company = await foundCompany(server);
    const ana = await company.hire();
    await company.schedule(ana, '2026-03-02', '08:00', '12:00');
    await company.schedule(ana, '2026-03-03', '08:00', '12:00');
    await ana.work('2026-03-02T08:00:00+01:00', '2026-03-02T12:00:00+01:00');
    await company.owner.api.members.remove(ana.key);
    await server.travelTo('2026-03-04T12:00:00+01:00');
    const back = await company.place(ana);
    expect(back.membershipId).toBe(ana.membershipId);
    expect(await back.days('2026-03-02', '2026-03-04')).toMatchObject([{ date: '2026-03-02', workedMin: 240 }]);
  });

  it('leaves the hours with the branch where they were worked', async () => {
    const company = await foundCompany(server);
    const ana = await company.hire();
    await ana.work('2026-03-02T08:00:00+01:00', '2026-03-02T12:00:00+01:00');
    const key = await company.owner.api.members.update({ ...ana.key, branchId: await company.addBranch() });
    expect(await workspacesOf(ana)).toMatchObject([{ ...key, branchName: 'North', teamId: null }]);
    expect((await historyOf(ana, ana)).totals.workedMin).toBe(240);
    expect((await historyOf(ana, { key })).totals.workedMin).toBe(0);
  });

  it('carries an open invitation along to the new branch', async () => {
    const company = await foundCompany(server);
    const { membershipId, inviteToken } = await company.invite({ email: uniqueEmail() });
    await company.owner.api.members.update({ membershipId, branchId: await company.addBranch() });
    expect(await workspacesOf(await signUp(server, { inviteToken }))).toMatchObject([{ branchName: 'North' }]);
  });
});

it('names the branch that someone was moved from, and says when they have left the company', async () => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  const { members } = company.owner.api;
  const withdrawn = await company.invite({ email: ana.email, branchId: await company.addBranch() });
  await members.remove(withdrawn);
  const moved = await members.update({ ...ana.key, branchId: await company.addBranch({ name: 'South' }) });
  expect(await ana.api.accounts.me()).toMatchObject({ workspaces: [moved], formerWorkspaces: [ana.key] });
  expect((await ana.api.accounts.me()).formerWorkspaces[0].leftOn).toBeUndefined();
  await members.remove(moved);
  const left = { leftOn: expect.any(String), tiles: null };
  expect(await ana.api.accounts.me()).toMatchObject({ workspaces: [], formerWorkspaces: [left, left] });
});

it('lets someone who has left read their own days, but not their team’s, the sites, or ask for a change', async () => {
  const company = await foundCompany(server);
  const { companyId, branchId, owner } = company;
  const [lena, ben] = [await company.hire({ role: 'team_lead' }), await company.hire()];
  await owner.api.sites.create({ companyId, branchId, name: 'Plaza', lat: 40.4, lng: -3.7, radiusM: 100 });
  await lena.upload('in', server.now() - 3_600_000);
  await lena.upload('out', server.now());
  await owner.api.members.remove(lena.key);
  const [{ date, workedMin }] = (await lena.api.history.days(lena.key)).days;
  expect(workedMin).toBe(60);
  expect(await lena.day(date)).toMatchObject({
    punches: [{ type: 'in' }, { type: 'out' }],
    fences: [],
    can: { request: false, correct: false, review: false },
  });
  expect(await refusal(lena.api.history.days(ben.key))).toBe('404 NOT_FOUND');
  expect(await refusal(lena.api.history.day({ ...ben.key, date }))).toBe('404 NOT_FOUND');
  expect(await refusal(ben.api.history.days(lena.key))).toBe('404 NOT_FOUND');
});
