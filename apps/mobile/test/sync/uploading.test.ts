import { DAY, HOUR, MINUTE } from '@timekeeping/rules';
import { describe, expect, test } from 'vitest';
import { NETWORKS } from './device';
import { PLATFORMS } from './disks';
import { atWork } from './workplace';

const json =
  (body, status, headers = {}) =>
  async () =>
    Response.json(body, { status, headers });
const page =
  (status, headers = {}) =>
  async () =>
    new Response('<h1>Proxy</h1>', { status, headers });
const nextTimer = (tab) => [...tab.timers][0];

const OBSTACLES = {
  'no network': NETWORKS.down,
  'a lost reply': NETWORKS.losesReplies,
  'a portal that answers 200 with a page': NETWORKS.portal,
  'a portal that answers 200 with JSON': json({ captive: true }, 200),
  'a redirect': page(302, { location: '/login' }),
  'a proxy’s 401': page(401),
  'a proxy’s 404': page(404),
  'a crash of the server': json({ code: 'INTERNAL_SERVER_ERROR', message: 'Oops' }, 500),
};

describe.each(PLATFORMS)('uploading from a %s', (platform) => {
  test('a punch, a note and a request each outlast every obstacle, and arrive once', async () => {
    const { server, device, tab, ana } = await atWork(platform);
    const proposedTime = new Date(server.now() + MINUTE).toISOString();
    const request = { membershipId: ana.membershipId, proposedType: 'out', proposedTime, reason: 'Forgot to swipe' };
    const changes = [
      () => tab.punch(ana, 'in'),
      () => tab.outbox.setNote(ana, tab.items()[0].id, 'Roof'),
      () => tab.outbox.requestCorrection(ana.companyId, request),
    ];
    for (const change of changes) {
      device.network = NETWORKS.down;
      await change();
      for (const [name, network] of Object.entries(OBSTACLES)) {
        device.network = network;
        await tab.sync();
        expect(tab.states().at(-1), name).toBe('pending');
      }
      device.network = NETWORKS.up;
      await nextTimer(tab).task();
      server.pass(2 * MINUTE);
    }
    expect(tab.states()).toEqual(['synced', 'synced', 'synced']);
    expect(await ana.day()).toMatchObject({ punches: [{ note: 'Roof' }], corrections: [{ status: 'pending' }] });
  });

  test('refused items stay as failed with their reason, block nothing, and can be tried again', async () => {
    const { device, tab, ana, owner } = await atWork(platform);
    device.network = NETWORKS.down;
    const foreign = await tab.punch({ ...owner, companyId: 'elsewhere' }, 'in');
    await tab.outbox.setNote(ana, foreign.id, 'On a refused punch');
    await tab.punch(ana, 'in');
    device.network = NETWORKS.up;
    await tab.sync();
    expect(tab.states()).toEqual(['failed', 'failed', 'synced']);
    expect(tab.items()[0].delivery).toMatchObject({ code: 'NOT_PERMITTED', message: 'Not permitted' });

    await tab.outbox.retry(foreign.id);
    expect(tab.states()).toEqual(['pending', 'pending', 'synced']);
    await tab.sync();
    for (const { id } of tab.items()) await tab.outbox.discard(id);
    expect(tab.items().map(({ kind }) => kind)).toEqual(['punch', 'punch']);
  });

  test('a note that crashes the server does not keep the clock-out from it', async () => {
    const { server, device, tab, ana } = await atWork(platform);
    device.network = (send, path) => (path.endsWith('/note') ? OBSTACLES['a crash of the server']() : send());
    await tab.outbox.setNote(ana, (await tab.punch(ana, 'in')).id, 'Roof');
    server.pass(5000);
    await tab.punch(ana, 'out');
    await tab.sync();
    expect(tab.states()).toEqual(['synced', 'pending', 'synced']);
  });

  test('an upload tells the device’s clock, and renews an expired token on the way', async () => {
    const { server, device, tab, ana } = await atWork(platform);
    server.expireTokens();
    device.clockAheadMs = 20 * MINUTE;
    device.requests.length = 0;
    await tab.punch(ana, 'in');
    await tab.sync();
    expect(device.requests).toEqual(['/punches', '/auth/refresh', '/punches']);
    expect(await ana.punches()).toMatchObject([{ clockOffsetMs: 20 * MINUTE }]);
  });

  test.each(['an upload', 'an answer about the user'])('what a restore lost is sent again after %s', async (news) => {
    const { server, tab, ana } = await atWork(platform);
    const restore = await server.backUp();
    const clockIn = await tab.punch(ana, 'in');
    await tab.outbox.setNote(ana, clockIn.id, 'Roof');
    server.pass(HOUR);
    const [proposedType, proposedTime] = ['in', new Date(clockIn.at - MINUTE).toISOString()];
    const request = {
      membershipId: ana.membershipId,
      punchId: clockIn.id,
      proposedType,
      proposedTime,
      reason: 'Queue',
    };
    await tab.outbox.requestCorrection(ana.companyId, request);
    await tab.sync();
    await restore();
    expect(await ana.punches()).toEqual([]);

    if (news === 'an upload') await tab.punch(ana, 'out');
    else await tab.outbox.hearEpoch((await tab.api.accounts.me()).dataEpoch);
    await tab.sync();
    const day = await ana.day();
    expect([day.punches[0].note, day.corrections.length]).toEqual(['Roof', 1]);
    for (const { delivery } of tab.items()) expect(delivery).toMatchObject({ state: 'synced', held: false });
  });

  test('acknowledged punches are kept for 35 days', async () => {
    const { server, tab, ana } = await atWork(platform);
    const counts = [];
    for (const wait of [0, 35 * DAY, 3 * DAY]) {
      server.pass(wait);
      await tab.punch(ana, 'in');
      await tab.sync();
      counts.push(tab.items().length);
    }
    expect(counts).toEqual([1, 2, 2]);
  });
});

test('a long backlog goes up in order, in batches', async () => {
  const { server, device, tab, ana } = await atWork('phone');
  device.network = NETWORKS.down;
  for (let count = 0; count < 130; count++) {
    await tab.punch(ana, count % 2 ? 'out' : 'in');
    server.pass(2 * MINUTE);
  }
  await tab.sync();
  Object.assign(device, { network: NETWORKS.up, requests: [] });
  await tab.api.accounts.me();
  await tab.sync();
  expect(device.requests.filter((path) => path === '/punches')).toHaveLength(2);
  expect((await ana.punches()).map(({ id }) => id)).toEqual(tab.items().map(({ id }) => id));
});

test('the waits between failed tries grow to a limit', async () => {
  const { device, tab, ana } = await atWork('phone');
  device.network = NETWORKS.down;
  await tab.punch(ana, 'in');
  await tab.sync();
  const waits = [];
  for (let count = 0; count < 9; count++) {
    waits.push(nextTimer(tab).ms);
    await nextTimer(tab).task();
  }
  expect(waits[1]).toBe(2 * waits[0]);
  expect(waits.at(-1)).toBe(90_000);
});

test.each([
  ['the server', json({ code: 'BUSY', message: 'Later' }, 429, { 'retry-after': '300' })],
  ['a proxy', page(503, { 'retry-after': '300' })],
])('nothing is sent before the Retry-After of %s, even on returning to the app', async (_, network) => {
  const { server, device, tab, ana } = await atWork('phone');
  device.network = network;
  await tab.punch(ana, 'in');
  await tab.sync();
  device.network = NETWORKS.up;
  // The device's dice always say a half, so it waits half as long again.
  server.pass(449_000);
  await tab.sync();
  expect(tab.states()).toEqual(['pending']);
  server.pass(nextTimer(tab).ms);
  await nextTimer(tab).task();
  expect(tab.states()).toEqual(['synced']);
});
