import { DAY } from '@timekeeping/rules';
import { describe, expect, test } from 'vitest';
import { createDevice, NETWORKS } from '../sync/device';
import { PLATFORMS } from '../sync/disks';
import { atWork } from '../sync/workplace';

const stateOf = (tab) => tab.session.store.getState();

describe.each(PLATFORMS)('the session on a %s', (platform) => {
  test('a wrong password gives the server’s error and signs nobody in', async () => {
    const { server, ana } = await atWork(platform);
    const tab = createDevice(platform, server).launch();
    const attempt = tab.session.signIn({ ...ana.credentials, password: 'wrong' });
    await expect(attempt).rejects.toMatchObject({ code: 'SIGN_IN_FAILED', message: 'Sign-in failed, try again' });
    expect(stateOf(tab).account).toBeNull();
  });

  test('a refused refresh expires the session, and punches made meanwhile go up after signing in again', async () => {
    const { server, tab, ana } = await atWork(platform);
    server.pass(100 * DAY);
    server.expireTokens();
    await expect(tab.api.accounts.me()).rejects.toMatchObject({ status: 401 });
    expect(stateOf(tab)).toMatchObject({ expired: true, account: { user: { email: ana.credentials.email } } });
    await tab.punch(ana, 'in');
    await tab.sync();
    expect(tab.states()).toEqual(['pending']);
    await tab.session.signIn(ana.credentials);
    await tab.sync();
    expect([stateOf(tab).expired, tab.states()]).toEqual([false, ['synced']]);
  });

  test('the app opens offline as the same user, and no failure to refresh signs them out', async () => {
    const { device, tab, ana } = await atWork(platform);
    tab.session.chooseWorkspace(ana.membershipId);
    tab.kill();
    const relaunched = device.launch();
    const answers = [401, 502].map((status) => async () => new Response('Proxy', { status }));
    const crash = async () => Response.json({ code: 'INTERNAL_SERVER_ERROR', message: 'Oops' }, { status: 500 });
    const jsonPortal = async () => Response.json({ captive: true });
    for (const network of [NETWORKS.down, NETWORKS.losesReplies, NETWORKS.portal, jsonPortal, crash, ...answers]) {
      device.network = network;
      await expect(relaunched.api.accounts.me()).rejects.toSatisfy(({ status }) => status >= 500);
      expect(stateOf(relaunched)).toMatchObject({ expired: false, workspaceId: ana.membershipId });
    }
    device.network = NETWORKS.up;
    expect((await relaunched.api.accounts.me()).user.email).toBe(ana.credentials.email);
  });

  test('calls that meet an expired token share one refresh', async () => {
    const { server, device, tab } = await atWork(platform);
    server.expireTokens();
    await Promise.all(Array.from({ length: 5 }, () => tab.api.accounts.me()));
    expect(device.requests.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });

  test('the outbox outlives sign-out, and is neither shown to nor sent by the next user', async () => {
    const { device, tab, ana, owner } = await atWork(platform);
    device.network = NETWORKS.down;
    await tab.punch(ana, 'in');
    await tab.sync();
    await tab.session.signOut();
    device.network = NETWORKS.up;
    await tab.session.signIn(owner.credentials);
    await tab.sync();
    expect([tab.items(), await ana.punches()]).toEqual([[], []]);
    await tab.session.signOut();
    await tab.session.signIn(ana.credentials);
    await tab.sync();
    expect(await ana.punches()).toHaveLength(1);
  });
});

test('a request that hangs is given up as unreachable', async () => {
  const { device, tab } = await atWork('phone');
  device.network = (_send, _path, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
  const call = tab.api.accounts.me(undefined, { context: { timeoutMs: 50 } });
  await expect(call).rejects.toMatchObject({ code: 'UNREACHABLE' });
});

test('a sign-out made offline holds after a reload, and ends the cookie’s session once online', async () => {
  const { server, device, tab } = await atWork('browser');
  const { cookie } = device;
  const refresh = () =>
    fetch(`${server.url}/api/v1/auth/refresh`, { method: 'POST', headers: { cookie, 'x-cookie-session': '1' } });
  device.network = NETWORKS.down;
  await tab.session.signOut();
  device.network = NETWORKS.up;
  const reloaded = device.launch();
  expect([stateOf(reloaded).account, (await refresh()).status]).toEqual([null, 200]);
  await reloaded.session.finishSignOut();
  expect((await refresh()).status).toBe(401);
});

test('a tab that has not heard of another tab’s new user never calls as that user', async () => {
  const { device, tab, owner } = await atWork('browser');
  const remembered = new Map(device.values);
  tab.kill();
  const other = device.launch();
  await other.session.signIn(owner.credentials);
  other.kill();
  for (const [key, value] of remembered) device.values.set(key, value);
  device.requests.length = 0;
  await expect(device.launch().api.accounts.me()).rejects.toMatchObject({ code: 'NOT_SIGNED_IN' });
  expect(device.requests).toEqual(['/auth/refresh']);
});

test('a tab follows another tab to its new user, and drops the answer that was on its way', async () => {
  const { device, tab, owner } = await atWork('browser');
  const followed = new Promise((resolve) => tab.session.store.subscribe(resolve));
  device.network = (send, path) => (path === '/me' ? send().finally(() => followed) : send());
  const late = expect(tab.api.accounts.me()).rejects.toMatchObject({ code: 'NOT_SIGNED_IN' });
  await device.launch().session.signIn(owner.credentials);
  await late;
  expect((await tab.api.accounts.me()).user.email).toBe(owner.credentials.email);
});
