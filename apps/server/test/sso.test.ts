import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { readSettings } from '../src/settings.ts';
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
import { redirectOf, startProvider } from './support/oidc.ts';
import { enrol } from './support/two-step.ts';

const provider = await startProvider();
const server = useServer({ env: { ...provider.env, TIMEKEEPING_LOG_LEVEL: 'silent' } });
beforeAll(() => provider.serve(server));
afterAll(provider.close);

const proofOf = (login: string) => provider.proofOf(server, login);
const signIn = (proof) => server.anonymous.api.sso.signIn(proof);

async function link({ api }) {
  const login = randomUUID();
  await api.sso.link({ ...(await proofOf(login)), password: PASSWORD });
  return login;
}

it('refuses incomplete settings, and a provider that is not reached over HTTPS', () => {
  expect(() => readSettings({ TIMEKEEPING_OIDC_ISSUER: 'https://id.example.test' })).toThrow('CLIENT_ID: Required');
  expect(() => readSettings({ ...provider.env, TIMEKEEPING_OIDC_ISSUER: 'http://localhost.example.test' })).toThrow(
    'https',
  );
});

it('gives nothing for a matching address, with or without an invitation', async () => {
  const { owner, invite } = await foundCompany(server);
  expect(await refusal(signIn(await proofOf(owner.email.split('@')[0])))).toBe('403 SSO_NOT_LINKED');
  const stranger = await signUp(server);
  const { inviteToken } = await invite({ email: stranger.email });
  const proof = await proofOf(stranger.email.split('@')[0]);
  expect(await refusal(signIn({ ...proof, inviteToken }))).toBe('409 EMAIL_TAKEN');
});

it('links an identity to one account, with its password, until it is unlinked', async () => {
  const [ana, ben] = [await signUp(server), await signUp(server)];
  expect(await refusal(ana.api.sso.link(await proofOf('anyone')))).toBe('403 WRONG_PASSWORD');
  const login = await link(ana);
  expect(await refusal(ben.api.sso.link({ ...(await proofOf(login)), password: PASSWORD }))).toBe('409 SSO_TAKEN');
  expect((await ana.api.security.overview()).sso).toEqual({
    name: 'Acme ID',
    linked: true,
    email: `${login}@example.test`,
  });
  expect((await signIn(await proofOf(login))).user.email).toBe(ana.email);
  await ana.api.sso.unlink();
  expect(await refusal(signIn(await proofOf(login)))).toBe('403 SSO_NOT_LINKED');
});

it('hands over once, for ten minutes, and only to the app that began', async () => {
  const login = await link(await signUp(server));
  const [proof, late] = [await proofOf(login), await proofOf(login)];
  expect(await refusal(signIn({ ...proof, ticket: late.ticket }))).toBe('403 SSO_EXPIRED');
  const together = await Promise.all([refusal(signIn(proof)), refusal(signIn(proof))]);
  expect(together.sort()).toEqual(['403 SSO_EXPIRED', 'not refused']);
  server.setClock(server.now() + 10 * 60_000);
  expect(await refusal(signIn(late))).toBe('403 SSO_EXPIRED');
});

it('returns to a phone by its scheme, and fails an answer that is declined, swapped, forged or repeated', async () => {
  const answerFor = async (login: string) =>
    new URL(await provider.visit((await server.anonymous.api.sso.start({ returnTo: 'app' })).url, login));
  const outcome = async (answer: URL) => (await redirectOf(answer.href)).href;
  expect(await outcome(await answerFor(''))).toBe('timekeeping://sso?failure=denied');

  const [good, swapped] = [await answerFor('one'), await answerFor('two')];
  swapped.searchParams.set('state', good.searchParams.get('state'));
  expect(await outcome(swapped)).toBe('timekeeping://sso?failure=failed');
  swapped.searchParams.set('state', 'forged');
  expect(await outcome(swapped)).toBe(`${server.url}/sso?failure=expired`);
  expect(await outcome(good)).toMatch(/^timekeeping:\/\/sso\?handoff=/);
  expect(await outcome(good)).toBe('timekeeping://sso?failure=failed');
});

it('still asks for the second step', async () => {
  const ana = await signUp(server);
  const login = await link(ana);
  const { nextCode } = await enrol(server, ana);
  const proof = await proofOf(login);
  expect(await refusal(signIn(proof))).toBe('401 CODE_NEEDED');
  expect(await refusal(signIn({ ...proof, code: 'wrong' }))).toBe('403 WRONG_CODE');
  expect((await signIn({ ...proof, code: nextCode() })).user.email).toBe(ana.email);
});

it('makes an account with no password from an invitation, which a reset link unlinks', async () => {
  const [company, second] = [await foundCompany(server), await foundCompany(server)];
  const [email, login] = [uniqueEmail(), randomUUID()];
  const { inviteToken, membershipId } = await company.invite({ email });
  const { token, user } = await signIn({ ...(await proofOf(login)), inviteToken });
  const { api } = clientFor(server.url, token);
  expect(user).toMatchObject({ email, displayName: 'Sol Vega' });
  expect((await api.accounts.me()).workspaces).toMatchObject([{ membershipId }]);
  expect(await refusal(api.sso.unlink())).toBe('409 ONLY_WAY_IN');
  expect(await refusal(api.sso.link(await proofOf('someone-else')))).toBe('409 ONLY_WAY_IN');
  expect(await refusal(api.accounts.changePassword({ currentPassword: 'any', password: PASSWORD }))).toBe(
    '403 WRONG_PASSWORD',
  );

  const { resetToken } = await company.owner.api.accounts.issuePasswordReset({ membershipId });
  const reset = clientFor(server.url, (await api.accounts.resetPassword({ resetToken, password: PASSWORD })).token);
  expect(await refusal(signIn(await proofOf(login)))).toBe('403 SSO_NOT_LINKED');

  await signIn({ ...(await proofOf(await link(reset))), inviteToken: (await second.invite({ email })).inviteToken });
  expect((await reset.api.accounts.me()).workspaces).toHaveLength(2);
});

it('starts and takes punches while the provider hangs, and finds it again afterwards', async () => {
  const silent = await startProvider();
  const own = await startTestServer({ env: { ...silent.env, TIMEKEEPING_LOG_LEVEL: 'silent' } });
  onTestFinished(async () => void (await Promise.all([own.close(), silent.close()])));
  const start = () => refusal(own.anonymous.api.sso.start({ returnTo: 'web' }));
  const [waiting] = [start(), await once(silent.http, 'request')];
  expect((await (await foundCompany(own)).owner.upload('in', own.now())).state).toBe('counted');

  silent.http.closeAllConnections();
  expect(await waiting).toBe('503 SSO_UNAVAILABLE');
  silent.serve(own);
  expect(await start()).toBe('not refused');
});
