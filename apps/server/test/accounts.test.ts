import { COOKIE_SESSION_HEADER } from '@timekeeping/contract';
import { firstRunLink, recoveryLink } from '@timekeeping/service';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  clientFor,
  foundCompany,
  PASSWORD,
  refusal,
  signUp,
  startTestServer,
  uniqueEmail,
  useServer,
} from './support/index.ts';

const server = useServer();
const DAY = 86_400_000;
const signIn = (email: string, password = PASSWORD) => server.anonymous.api.accounts.signIn({ email, password });
const refresh = ({ refreshToken }) => server.anonymous.api.accounts.refresh({ refreshToken });

describe('a fresh server', () => {
  it('gives one account to the first-run link, and the rest to invitations', async () => {
    const closed = await startTestServer({ env: { TIMEKEEPING_SIGN_UP: '' } });
    onTestFinished(closed.close);
    expect(await closed.anonymous.api.accounts.server()).toEqual({ firstRun: true, signUpOpen: false, ssoName: null });
    expect(await refusal(signUp(closed))).toBe('403 SIGN_UP_CLOSED');
    expect(await refusal(signUp(closed, { setupToken: 'a guess' }))).toBe('403 LINK_EXPIRED');

    const links = [await firstRunLink(closed.service), await firstRunLink(closed.service)];
    expect(links[0].url).toBe(`${closed.url}/setup#token=${links[0].secret}`);
    const tries = await Promise.allSettled(links.map(({ secret }) => signUp(closed, { setupToken: secret })));
    const [operator, ...others] = tries.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
    expect(others).toEqual([]);
    expect(await firstRunLink(closed.service)).toBeNull();

    const company = { name: 'Acme', timeZone: 'Europe/Madrid' };
    const { id: companyId, branchId } = await operator.api.companies.create(company);
    const { inviteToken } = await operator.api.invites.create({
      companyId,
      branchId,
      email: uniqueEmail(),
      role: 'admin',
    });
    const invited = await signUp(closed, { inviteToken });
    expect(await invited.api.accounts.me()).toMatchObject({ canCreateCompany: false, user: { isOperator: false } });
    expect(await refusal(invited.api.companies.create(company))).toBe('403 NOT_PERMITTED');
    expect(
      await refusal(invited.api.accounts.issuePasswordReset((await operator.api.accounts.me()).workspaces[0])),
    ).toBe('403 RESET_NOT_ALLOWED');
  });

  it('makes nobody the operator just for coming first, where sign-up is open', async () => {
    expect((await signUp(server)).session.user.isOperator).toBe(false);
  });
});

describe('signing in', () => {
  it('gives the same answer for a wrong password and an unknown address', async () => {
    const { email } = await signUp(server);
    expect(await refusal(signIn(email, 'wrong'))).toBe('401 SIGN_IN_FAILED');
    expect(await refusal(signIn(uniqueEmail()))).toBe('401 SIGN_IN_FAILED');
  });

  it('refuses a forged, an unsigned and a missing token', async () => {
    const [header, claims, signature] = (await signUp(server)).token.split('.');
    const unsigned = Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url');
    for (const token of [`${header}.${claims}.${signature.slice(4)}AAAA`, `${unsigned}.${claims}.`, 'x', undefined]) {
      expect(await refusal(clientFor(server.url, token).api.accounts.me())).toBe('401 NOT_SIGNED_IN');
    }
  });

  it('ignores the case of an address, and keeps one account for it', async () => {
    const { email } = await signUp(server);
    expect((await signIn(` ${email.toUpperCase()} `)).user.email).toBe(email);
    expect(await refusal(signUp(server, { email: email.toUpperCase() }))).toBe('409 EMAIL_TAKEN');
  });

  it('limits failed attempts for a while, and never good ones from the same address', async () => {
    const [victim, colleague] = [await signUp(server), await signUp(server)];
    for (let tries = 0; tries < 10; tries++) await refusal(signIn(victim.email, 'wrong'));
    const { status, headers } = await server.anonymous.http('POST', '/auth/sign-in', {
      email: victim.email,
      password: PASSWORD,
    });
    expect([status, headers.get('retry-after')]).toEqual([429, '900']);
    await Promise.all(Array.from({ length: 15 }, () => signIn(colleague.email)));
    server.setClock(server.now() + 15 * 60_000);
    expect((await signIn(victim.email)).user.email).toBe(victim.email);
  });
});

describe('sessions', () => {
  it('takes the old refresh token until the new one has been used', async () => {
    const { session: first } = await signUp(server);
    const lost = await refresh(first);
    const second = await refresh(first);
    expect(second.refreshToken).toBe(lost.refreshToken);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    await refresh(second);
    expect(await refusal(refresh(first))).toBe('401 NOT_SIGNED_IN');
  });

  it('ends at once on sign-out, and after 90 idle days', async () => {
    const [leaver, sleeper] = [await signUp(server), await signUp(server)];
    await server.anonymous.api.accounts.signOut({ refreshToken: leaver.session.refreshToken });
    expect(await refusal(leaver.api.accounts.me())).toBe('401 NOT_SIGNED_IN');
    server.setClock(server.now() + 90 * DAY);
    expect(await refusal(refresh(sleeper.session))).toBe('401 NOT_SIGNED_IN');
  });

  it("keeps a browser's refresh token where its scripts cannot read it", async () => {
    const { email } = await signUp(server);
    const { http } = server.anonymous;
    const browser = { [COOKIE_SESSION_HEADER]: '1' };
    const { body, headers } = await http('POST', '/auth/sign-in', { email, password: PASSWORD }, browser);
    expect(body.refreshToken).toBeUndefined();
    expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
    const cookie = headers.get('set-cookie').split(';')[0];
    expect((await http('POST', '/auth/refresh', {}, { cookie })).status).toBe(401);
    expect((await http('POST', '/auth/refresh', {}, { cookie, ...browser })).body.user.email).toBe(email);
  });

  it('survives a restart', async () => {
    const { api, email } = await signUp(server);
    await server.restart();
    expect((await api.accounts.me()).user.email).toBe(email);
  });
});

describe('passwords', () => {
  const reset = (resetToken: string) =>
    server.anonymous.api.accounts.resetPassword({ resetToken, password: 'a new password' });

  it('ends the other sessions when one is changed', async () => {
    const { api, email } = await signUp(server);
    const other = clientFor(server.url, (await signIn(email)).token);
    const change = (currentPassword) => api.accounts.changePassword({ currentPassword, password: 'a new password' });
    expect(await refusal(change('wrong'))).toBe('403 WRONG_PASSWORD');
    await change(PASSWORD);
    expect(await refusal(other.api.accounts.me())).toBe('401 NOT_SIGNED_IN');
    expect(await refusal(signIn(email))).toBe('401 SIGN_IN_FAILED');
    expect((await api.accounts.me()).user.email).toBe(email);
  });

  it("lets an admin's link reset it once, and tells the worker", async () => {
    const company = await foundCompany(server);
    const ana = await company.hire();
    const { resetToken } = await company.owner.api.accounts.issuePasswordReset(ana.key);
    const { api } = clientFor(server.url, (await reset(resetToken)).token);
    expect(await refusal(reset(resetToken))).toBe('403 LINK_EXPIRED');
    expect(await refusal(ana.api.accounts.me())).toBe('401 NOT_SIGNED_IN');
    expect((await api.alerts.list()).alerts).toMatchObject([{ kind: 'password_reset' }]);
  });

  it('gives an admin no way into an account that another company has too', async () => {
    const [first, second] = [await foundCompany(server), await foundCompany(server)];
    const ana = await first.hire();
    const { resetToken } = await first.owner.api.accounts.issuePasswordReset(ana.key);
    const there = await second.place(ana);
    expect(await refusal(reset(resetToken))).toBe('403 RESET_NOT_ALLOWED');
    await second.owner.api.members.remove(there.key);
    expect(await refusal(first.owner.api.accounts.issuePasswordReset(ana.key))).toBe('403 RESET_NOT_ALLOWED');
  });

  it('recovers a locked-out owner, for a day', async () => {
    const { owner } = await foundCompany(server);
    const stale = await recoveryLink(server.service, owner.email);
    server.setClock(server.now() + DAY);
    expect(await refusal(reset(stale.secret))).toBe('403 LINK_EXPIRED');
    expect((await reset((await recoveryLink(server.service, owner.email)).secret)).user.email).toBe(owner.email);
  });
});
