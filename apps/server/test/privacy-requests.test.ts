import { describe, expect, it } from 'vitest';
import { foundCompany, PASSWORD, refusal, signUp, useServer } from './support/index.ts';
import { askAndErase, erasuresDone, GRANTED } from './support/privacy.ts';
import { at, crew } from './support/records.ts';

const server = useServer();
const kindsFor = async (member) => (await member.alerts()).map(({ kind }) => kind);
const signIn = ({ email }) => server.anonymous.api.accounts.signIn({ email, password: PASSWORD });

describe('refusals', () => {
  it('does not let the only admin ask, nor an admin decide their own request', async () => {
    const { companyId, owner, hire } = await foundCompany(server);
    expect(await refusal(owner.api.privacy.request({ companyId }))).toBe('409 LAST_ADMIN');
    await hire({ role: 'admin' });
    const { id } = await owner.api.privacy.request({ companyId });
    expect(await refusal(owner.api.privacy.decide({ id, ...GRANTED }))).toBe('403 OWN_DELETION');
  });

  it('leaves one admin when two erase each other at once', async () => {
    const { companyId, owner, hire } = await foundCompany(server);
    const other = await hire({ role: 'admin' });
    const [first, second] = await Promise.all([owner, other].map(({ api }) => api.privacy.request({ companyId })));
    const outcomes = await Promise.all([
      refusal(other.api.privacy.decide({ id: first.id, ...GRANTED })),
      refusal(owner.api.privacy.decide({ id: second.id, ...GRANTED })),
    ]);
    expect(outcomes.filter((outcome) => outcome === 'not refused')).toHaveLength(1);
  });

  it('needs a reason, and waits for someone who is clocked in', async () => {
    const { companyId, owner, ana } = await crew(server);
    const { id } = await ana.api.privacy.request({ companyId });
    expect(await refusal(owner.api.privacy.decide({ id, status: 'refused', reason: ' ' }))).toBe('400 BAD_INPUT');
    await ana.punch('in', at('08:00'));
    expect(await refusal(owner.api.privacy.decide({ id, ...GRANTED }))).toBe('409 STILL_ON_SHIFT');
    expect((await ana.api.privacy.ownRequests()).requests).toMatchObject([{ status: 'open' }]);
    expect(await ana.punch('out', at('12:00'))).toMatchObject({ state: 'counted' });
  });

  it('tells nothing for a made-up status link', async () => {
    expect(await refusal(server.anonymous.api.privacy.outcome({ statusToken: 'guess' }))).toBe('404 NOT_FOUND');
  });
});

describe('a request', () => {
  it('alerts the admins once, and is closed for good by a withdrawal', async () => {
    const { companyId, owner, lead, ana } = await crew(server);
    const [{ id }, again] = await Promise.all([1, 2].map(() => ana.api.privacy.request({ companyId })));
    expect(again.id).toBe(id);
    expect([await kindsFor(owner), await kindsFor(lead)]).toEqual([['deletion_requested'], []]);

    await ana.api.privacy.withdraw({ id });
    expect(await kindsFor(owner)).toEqual([]);
    expect(await refusal(owner.api.privacy.decide({ id, ...GRANTED }))).toBe('409 DELETION_CLOSED');
    expect((await ana.api.privacy.request({ companyId })).id).not.toBe(id);
  });

  it('shows the reason for a refusal', async () => {
    const { companyId, owner, ana } = await crew(server);
    const { id } = await ana.api.privacy.request({ companyId });
    const verdict = { status: 'refused', reason: 'You still work here' };
    await owner.api.privacy.decide({ id, ...verdict });
    expect((await ana.api.privacy.ownRequests()).requests).toMatchObject([verdict]);
    expect(await kindsFor(ana)).toEqual(['deletion_refused']);
  });

  it('shows its outcome by the status link once the account is gone, and frees the address', async () => {
    const team = await crew(server);
    const { ana } = team;
    const { statusToken } = await askAndErase(server, team, ana);
    expect(await refusal(ana.api.accounts.me())).toBe('401 NOT_SIGNED_IN');
    expect(await refusal(signIn(ana))).toMatch(/^401/);
    expect(await server.anonymous.api.privacy.outcome({ statusToken })).toMatchObject({
      ...GRANTED,
      companyName: 'Acme',
      purgeAt: '2030-03-02T05:00:00.000Z',
    });
    const anew = await signUp(server, { email: ana.email });
    expect(await anew.api.privacy.ownRequests()).toEqual({ requests: [] });
  });
});

describe('the account', () => {
  it('stays, with all else, for the other company, and goes when that erases too', async () => {
    const team = await crew(server);
    const other = await foundCompany(server, { name: 'Other' });
    const there = await other.place(team.ana);
    await there.punch('in', at('08:00'), { note: 'Gate code changed' });
    await there.punch('out', at('12:00'));
    const before = await there.day('2026-03-02');

    await askAndErase(server, team, team.ana);
    expect(await there.day('2026-03-02')).toEqual(before);
    expect((await there.api.accounts.me()).workspaces).toMatchObject([{ companyName: 'Other' }]);
    expect((await there.api.privacy.ownRequests()).requests).toMatchObject([GRANTED]);
    expect(await refusal(team.ana.day('2026-03-02'))).toBe('404 NOT_FOUND');

    await askAndErase(server, other, there);
    expect(await refusal(signIn(there))).toMatch(/^401/);
  });

  it('stays for the operator', async () => {
    const team = await crew(server);
    await server.service.store.transact((db) =>
      db.updateTable('users').set({ isOperator: 1 }).where('email', '=', team.ana.email).execute(),
    );
    await askAndErase(server, team, team.ana);
    expect(await team.ana.api.accounts.me()).toMatchObject({ user: { isOperator: true }, workspaces: [] });
  });
});

it('lets an admin erase a former member, once, and no present one', async () => {
  const team = await crew(server);
  const { companyId, owner, ana } = team;
  const erase = () => owner.api.privacy.eraseFormer({ ...ana.key, reason: 'Asked by letter' });
  const former = async () => (await owner.api.privacy.overview({ companyId })).formerMembers;
  expect(await refusal(erase())).toBe('409 STILL_A_MEMBER');
  await owner.api.members.remove(ana.key);
  expect(await former()).toMatchObject([{ name: 'Ana Ruiz' }]);

  await erase();
  await erasuresDone(server, team);
  expect(await former()).toEqual([]);
  expect(await refusal(signIn(ana))).toMatch(/^401/);
  expect(await refusal(erase())).toBe('409 ALREADY_ERASED');
});
