import { HOUR, MINUTE } from '@timekeeping/rules';
import { describe, expect, test } from 'vitest';
import { createDevice, FIX, NETWORKS, never } from './device';
import { PLATFORMS } from './disks';
import { atWork } from './workplace';

describe.each(PLATFORMS)('punching on a %s', (platform) => {
  test('a punch that the state does not allow, or with a note too long, is refused and not stored', async () => {
    const { tab, ana } = await atWork(platform);
    await expect(tab.punch(ana, 'out')).rejects.toThrow('Not allowed now');
    await expect(tab.punch(ana, 'in', { note: 'x'.repeat(501) })).rejects.toThrow('Use at most 500 characters');
    expect(tab.items()).toEqual([]);
  });

  test('when the disk is full the caller gets the error and the state stays off', async () => {
    const { device, tab, ana } = await atWork(platform);
    device.diskFull = true;
    await expect(tab.punch(ana, 'in')).rejects.toThrow('Disk full');
    expect(tab.view(ana).state).toBe('off');
  });

  test('a swipe shows before its fix, and goes up with that fix and the swipe’s time', async () => {
    const { server, device, tab, ana } = await atWork(platform);
    const fix = Promise.withResolvers();
    device.takeFix = () => fix.promise;
    const swipedAt = server.now();
    await tab.punch(ana, 'in', { note: 'Gate 2' });
    expect(tab.view(ana).state).toBe('on_shift');
    server.pass(10_000);
    await tab.sync();
    expect(await ana.punches()).toEqual([]);
    fix.resolve(FIX);
    await tab.sync();
    expect(await ana.punches()).toMatchObject([
      { ...FIX, note: 'Gate 2', deviceTime: new Date(swipedAt).toISOString() },
    ]);
  });

  test('a punch killed while waiting for its fix goes up after the relaunch, with none', async () => {
    const { server, device, tab, ana } = await atWork(platform);
    device.takeFix = never;
    await tab.punch(ana, 'in');
    tab.kill();
    device.takeFix = async () => FIX;
    const relaunched = device.launch();
    await relaunched.sync();
    const [timer] = relaunched.timers;
    server.pass(timer.ms);
    await timer.task();
    expect(await ana.punches()).toMatchObject([{ type: 'in', lat: null }]);
  });

  test('a fix that comes after the phone has slept, or that the server would refuse, is left out', async () => {
    const { server, device, tab, ana } = await atWork(platform);
    device.takeFix = async () => server.pass(10 * MINUTE) ?? FIX;
    await tab.punch(ana, 'in');
    await tab.sync();
    device.takeFix = async () => ({ ...FIX, accuracyM: -1 });
    await tab.punch(ana, 'out');
    await tab.sync();
    expect((await ana.punches()).map(({ lat }) => lat)).toEqual([null, null]);
  });

  test('a break asks for no permission and waits only briefly for a fix', async () => {
    const { device, tab, ana } = await atWork(platform);
    const asked = [];
    device.takeFix = async (request) => asked.push(request) && null;
    await tab.punch(ana, 'in');
    await tab.punch(ana, 'break_start');
    expect(asked).toEqual([
      { withinMs: 15_000, mayAsk: true },
      { withinMs: 3000, mayAsk: false },
    ]);
  });

  test('the same swipe within 60 seconds makes one punch, and later it is not allowed', async () => {
    const { server, tab, ana } = await atWork(platform);
    await Promise.all([tab.punch(ana, 'in'), tab.punch(ana, 'in')]);
    server.pass(MINUTE);
    expect(await tab.punch(ana, 'in')).toBeNull();
    server.pass(1);
    await expect(tab.punch(ana, 'in')).rejects.toThrow('Not allowed now');
    expect(tab.items()).toHaveLength(1);
  });

  test('swipes keep their order when the device’s clock steps back', async () => {
    const { device, tab, ana } = await atWork(platform);
    device.network = NETWORKS.down;
    for (const type of ['in', 'break_start', 'break_end', 'out', 'in']) {
      await tab.punch(ana, type);
      device.clockAheadMs -= HOUR;
    }
    device.network = NETWORKS.up;
    await tab.sync();
    expect((await ana.punches()).map(({ type, state }) => `${type} ${state}`)).toEqual([
      'in counted',
      'break_start counted',
      'break_end counted',
      'out counted',
      'in counted',
    ]);
  });

  test('a swipe that had to be dated after one from a fast clock keeps its true time', async () => {
    const { device, tab, ana } = await atWork(platform);
    device.clockAheadMs += 5 * HOUR;
    await tab.punch(ana, 'in');
    await tab.sync();
    device.clockAheadMs -= 5 * HOUR;
    await tab.punch(ana, 'out');
    await tab.sync();
    const { deviceTime, clockOffsetMs, serverTime, state } = (await ana.punches())[1];
    expect(state).toBe('counted');
    expect(Math.abs(Date.parse(deviceTime) - clockOffsetMs - Date.parse(serverTime))).toBeLessThan(HOUR / 60);
  });

  test('the state never steps back between a swipe and the server’s next answer', async () => {
    const { tab, ana } = await atWork(platform);
    await tab.refreshClock(ana);
    const seen = new Set();
    tab.outbox.items.subscribe(() => seen.add(tab.view(ana).state));
    await tab.punch(ana, 'in');
    await tab.sync();
    await tab.refreshClock(ana);
    expect([tab.states(), [...seen], tab.view(ana).state]).toEqual([['synced'], ['on_shift'], 'on_shift']);
  });

  test('a new device picks up the running shift and its note, and ends it offline', async () => {
    const { server, tab, ana } = await atWork(platform);
    const clockIn = await tab.punch(ana, 'in', { note: 'Roof' });
    await tab.sync();
    server.pass(HOUR);
    const device = createDevice(platform, server);
    const other = device.launch();
    await other.session.signIn(ana.credentials);
    await other.refreshClock(ana);
    expect(other.view(ana).open).toMatchObject({ note: 'Roof', stint: { start: clockIn.at } });
    device.network = NETWORKS.down;
    await other.punch(ana, 'out');
    expect(other.view(ana).state).toBe('off');
  });

  test('a forgotten clock-out is requested and a new stint begun, all offline', async () => {
    const { server, device, tab, ana } = await atWork(platform);
    device.network = NETWORKS.down;
    const clockIn = await tab.punch(ana, 'in');
    await tab.outbox.setNote(ana, clockIn.id, 'First try');
    await tab.outbox.setNote(ana, clockIn.id, 'Second try');
    server.pass(3 * HOUR);
    const proposedTime = new Date(clockIn.at + HOUR).toISOString();
    const request = { membershipId: ana.membershipId, proposedType: 'out', proposedTime, reason: 'Forgot to swipe' };
    await expect(tab.outbox.requestCorrection(ana.companyId, { ...request, reason: 'x' })).rejects.toThrow('5 char');
    const id = await tab.outbox.requestCorrection(ana.companyId, request);
    await tab.punch(ana, 'in', { restart: true });
    device.network = NETWORKS.losesReplies;
    await tab.sync();
    device.network = NETWORKS.up;
    await tab.sync();
    expect(await ana.day()).toMatchObject({
      punches: [
        { note: 'Second try', state: 'counted' },
        { restart: true, state: 'counted' },
      ],
      corrections: [{ id, status: 'pending' }],
    });
  });
});

test('two tabs that swipe at once make one punch, and both hear of its upload', async () => {
  const { device, tab, ana } = await atWork('browser');
  const tabs = [tab, device.launch()];
  const heard = tabs.map((each) => new Promise((resolve) => each.outbox.onSettled(resolve)));
  device.network = NETWORKS.down;
  await Promise.all(tabs.map((each) => each.punch(ana, 'in')));
  device.network = NETWORKS.up;
  await tab.sync();
  expect(await Promise.all(heard)).toMatchObject([[{ type: 'in' }], [{ type: 'in' }]]);
  expect(await ana.punches()).toHaveLength(1);
});
