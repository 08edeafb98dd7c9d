import { MINUTE } from '@timekeeping/rules';
import { describe, expect, test } from 'vitest';
import { allowedAt } from '@/sync/clock-view';
import { picker } from '../../../server/test/faults/support/dice.ts';
import { FIX, NETWORKS, never } from './device';
import { PLATFORMS } from './disks';
import { atWork } from './workplace';

const ROUNDS = 120;
const NETWORK_NAMES = ['up', 'up', 'up', ...Object.keys(NETWORKS)];

describe.each(PLATFORMS)('a %s under random kills, outages, lost replies and clock changes', (platform) => {
  test.each([1, 2, 3])('gets every swipe to the server exactly once, in order (seed %i)', async (seed) => {
    const { server, device, tab, ana } = await atWork(platform);
    const pick = await picker(seed);
    let tabs = platform === 'browser' ? [tab, device.launch()] : [tab];
    const confirmed = [];
    let unconfirmed = 0;
    let kills = 0;
    const unlessKilled = (each, action) => Promise.race([action.catch(() => null), each.died]);

    async function relaunchTheKilled() {
      await new Promise(setImmediate);
      tabs = tabs.map((each) => (each.alive ? each : Object.assign(device.launch(), { snapshot: each.snapshot })));
    }

    async function swipe(each, type) {
      const punch = await unlessKilled(each, each.punch(ana, type));
      if (punch) confirmed.push(punch.id);
      if (punch === undefined) unconfirmed++;
    }

    device.network = (send) => NETWORKS[pick(...NETWORK_NAMES)](send);
    device.takeFix = () =>
      pick(
        async () => FIX,
        async () => null,
        never,
      )();
    device.atEachStep = (each) => {
      if (!each.alive || !pick(true, ...Array(60).fill(false))) return;
      each.kill();
      kills++;
    };

    for (let round = 0; round < ROUNDS; round++) {
      await relaunchTheKilled();
      const each = pick(...tabs);
      const type = pick(...allowedAt(each.view(ana), server.now()));
      await pick(
        () => swipe(each, type),
        () => Promise.all(tabs.map((any) => swipe(any, type))),
        () => unlessKilled(each, each.sync()),
        () => unlessKilled(each, each.refreshClock(ana)),
      )();
      if (round % 10 === 0) server.expireTokens();
      server.pass(pick(1000, 20_000, 2 * MINUTE, 10 * MINUTE));
      device.clockAheadMs = pick(0, 0, 0, 0, -30 * MINUTE, 5 * MINUTE);
    }

    Object.assign(device, { network: NETWORKS.up, atEachStep: () => {}, clockAheadMs: 0 });
    for (const each of tabs) each.kill();
    server.pass(10 * MINUTE);
    await relaunchTheKilled();
    const [last] = tabs;
    await last.sync();
    const shown = last.view(ana).state;
    await last.refreshClock(ana);

    const stored = await ana.punches();
    const ids = stored.map(({ id }) => id);
    expect(Math.min(kills, confirmed.length)).toBeGreaterThan(5);
    expect(ids).toEqual(last.items().map(({ id }) => id));
    expect(ids.filter((id) => confirmed.includes(id))).toEqual(confirmed);
    // A swipe that was cut short may have been stored or not.
    expect(ids.length).toBeLessThanOrEqual(confirmed.length + unconfirmed);
    expect(new Set([...stored.map(({ state }) => state), ...last.states()])).toEqual(new Set(['counted', 'synced']));
    expect(shown).toBe(last.snapshot.clock.state);
  });
});
