import { HOUR } from '@timekeeping/rules';
import { expect } from 'vitest';
import { ALL_TIME } from '@/receipts/kept';
import { viewCrew } from '@/sync/crew-view';
import { queuedAfter } from '@/sync/items';
import { PASSWORD } from '../../../server/test/support/index.ts';
import { NETWORKS } from '../sync/device';
import { launch } from './app';

async function hireCrew({ company, companyId, owner: { api } }, platform: string) {
  const { branchId } = company;
  const teamId = await company.addTeam({ name: `Crew ${platform}` });
  const lead = await company.hire({ name: `Lead ${platform}`, role: 'team_lead', teamId });
  const hire = (name: string) =>
    api.members.create({
      companyId,
      branchId,
      teamId,
      name: `${name} ${platform}`,
      employeeNumber: `${name}-${platform}`,
    });
  const [hand, leaver, atKiosk] = [await hire('Hand'), await hire('Leaver'), await hire('Kiosk')];
  await api.kiosks.setPin({ membershipId: atKiosk.membershipId, pin: '0815' });
  const { secret } = await api.kiosks.pair(await api.kiosks.create({ companyId, branchId, name: platform }));
  return { lead, hand, leaver, atKiosk, pairing: { branchId, secret } };
}

/** A lead's device that is also a kiosk. It has items of every kind: acknowledged, refused and waiting. */
export async function sampleDevice(server, team, platform: string, disk) {
  const { companyId, jobId, owner } = team;
  const { lead, hand, leaver, atKiosk, pairing } = await hireCrew(team, platform);
  const app = launch(server, disk);
  app.network = NETWORKS.up;
  await app.session.signIn({ email: lead.email, password: PASSWORD });
  const [own, kiosk] = [app.ownOutbox(), app.kioskOutbox(pairing)];
  const place = { companyId, membershipId: lead.membershipId };
  const crew = await own.fetchCrew({ companyId, branchId: pairing.branchId });

  const punchCrew = async (type, ...members) => {
    const isChosen = ({ membershipId }) => members.some((member) => member.membershipId === membershipId);
    await own.punchCrew(companyId, type, viewCrew(crew, await own.stored()).filter(isChosen));
  };
  const punchAtKiosk = (type) =>
    kiosk.change((items) => {
      const queued = queuedAfter(items, crypto.randomUUID(), { companyId: '', membershipId: atKiosk.membershipId });
      const bare = { note: null, fix: null, fixWait: null, aheadMs: 0, restart: false };
      return [...items, { ...queued, ...bare, kind: 'punch', at: server.now(), type }];
    });
  async function passAnHour() {
    await expect.poll(async () => (await own.stored()).some(({ fixWait }) => fixWait)).toBe(false);
    await Promise.all([own.syncNow(), kiosk.syncNow()]);
    await server.travelTo(server.now() + HOUR);
  }

  await owner.api.members.remove({ membershipId: leaver.membershipId });
  await passAnHour();
  const clockIn = await own.punch(place, undefined, 'in', { note: 'Muelle 3 🚧' });
  await punchCrew('in', hand, leaver);
  await punchAtKiosk('in');
  await passAnHour();

  app.network = NETWORKS.down;
  await own.switchJob(place, jobId, server.now());
  await own.setNote(place, clockIn.id, 'Muelle 3, später Halle 2');
  await passAnHour();
  await own.punch(place, undefined, 'out');
  await punchCrew('out', hand);
  await punchAtKiosk('out');
  const proposedTime = new Date(clockIn.at - HOUR / 4).toISOString();
  const request = { punchId: clockIn.id, proposedType: 'in', proposedTime, reason: 'Began at the gate' };
  await own.requestCorrection(companyId, { membershipId: lead.membershipId, ...request });
  await passAnHour();

  const [items, kioskItems] = [await own.stored(), await kiosk.stored()];
  expect([...items, ...kioskItems].map(({ kind, delivery }) => `${kind} ${delivery.state}`)).toEqual([
    ...['punch synced', 'crew synced', 'crew failed'],
    ...['job', 'note', 'punch', 'crew', 'correction'].map((kind) => `${kind} pending`),
    ...['punch synced', 'punch pending'],
  ]);
  const receipts = await disk.receipts.read(own.owner, ALL_TIME);
  return { memory: app.memory, pairing, items, kioskItems, receipts, date: proposedTime.slice(0, 10) };
}
