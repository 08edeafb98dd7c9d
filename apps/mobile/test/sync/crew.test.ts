import { HOUR } from '@timekeeping/rules';
import { describe, expect, it, vi } from 'vitest';
import { viewCrew } from '@/sync/crew-view';
import { FIX, NETWORKS } from './device';
import { PLATFORMS } from './disks';
import { atWork } from './workplace';

describe.each(PLATFORMS)('on a %s', (platform) => {
  async function leading() {
    const { server, device, tab, ana, owner } = await atWork(platform);
    await tab.session.signOut();
    await tab.session.signIn(owner.credentials);
    const { companyId, branchId } = (await tab.api.accounts.me()).workspaces[0];
    const snapshot = await tab.outbox.fetchCrew({ companyId, branchId });
    const crew = () => viewCrew(snapshot, tab.items());
    const swipe = (type, chosen = crew()) => tab.outbox.punchCrew(companyId, type, chosen);
    return { server, device, tab, ana, owner, crew, swipe };
  }

  it('queues a day offline, sends it once though a reply is lost, and leaves the lead’s clock alone', async () => {
    const { server, device, tab, ana, owner, crew, swipe } = await leading();
    device.network = NETWORKS.down;
    const drawn = crew();
    await swipe('in', drawn);
    expect(await swipe('in', drawn)).toEqual([]);
    expect(await swipe('break_end')).toEqual([]);
    await tab.sync();
    expect(crew()).toMatchObject([{ state: 'on_shift' }]);
    expect(tab.view(owner)).toEqual({ state: 'off', open: null, lastPunchAt: null });
    server.pass(HOUR);
    await swipe('out');
    for (const network of [NETWORKS.losesReplies, NETWORKS.up]) {
      device.network = network;
      await tab.sync();
    }
    expect(tab.states()).toEqual(['synced', 'synced']);
    expect(crew()).toMatchObject([{ state: 'off' }]);
    expect(await ana.punches()).toMatchObject(['in', 'out'].map((type) => ({ type, source: 'crew', lat: FIX.lat })));
    expect(await owner.punches()).toEqual([]);
  });

  it('gives the lead an ordinary punch, with the one fix of the swipe', async () => {
    const { device, tab, ana, owner, crew, swipe } = await leading();
    device.takeFix = vi.fn(device.takeFix);
    const self = { ...owner, name: 'Olga', state: 'off', lastPunchAt: null, deadline: null, own: true };
    await swipe('in', [self, ...crew()]);
    await tab.sync();
    expect(device.takeFix).toHaveBeenCalledOnce();
    expect(tab.view(owner).state).toBe('on_shift');
    expect(await owner.punches()).toMatchObject([{ source: 'self', lat: FIX.lat }]);
    expect(await ana.punches()).toMatchObject([{ source: 'crew', madeBy: 'Olga Owner', lat: FIX.lat }]);
  });

  it('keeps a refused punch, which cannot be discarded', async () => {
    const { server, tab, ana, crew, swipe } = await leading();
    await tab.api.members.remove({ membershipId: ana.membershipId });
    server.pass(HOUR);
    const [{ id }] = await swipe('in');
    await tab.sync();
    await tab.outbox.discard(id);
    expect(tab.states()).toEqual(['failed']);
    expect(crew()).toMatchObject([{ state: 'off' }]);
  });
});
