import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@timekeeping/rules';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { rotateSigningKey } from '../../../server/src/evidence/signing-keys.ts';
import { createVault } from '../../../server/src/platform/vault.ts';
import { foundCompany, startTestServer, type TestServer } from '../../../server/test/support/index.ts';
import { NETWORKS } from '../sync/device';
import { PLATFORMS } from '../sync/disks';
import { backUp } from '../sync/restoring';
import { deviceOf } from './worker';

const IN = Date.parse('2026-03-02T08:00:00.250+01:00');
const OUT = IN + 8 * HOUR;
const SECRET_KEY = 'a secret of the tests, long enough to be taken';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2026-03-02T06:00:00+01:00', env: { TIMEKEEPING_SECRET_KEY: SECRET_KEY } });
});
afterAll(() => server.close());

const inDatabase = (change) => server.service.store.transact((db) => change(db).execute());
const setPunch = (id, fields) => inDatabase((db) => db.updateTable('punches').set(fields).where('id', '=', id));
async function deletePunch(id) {
  for (const table of ['punch_details', 'open_findings'])
    await inDatabase((db) => db.deleteFrom(table).where('punchId', '=', id));
  await inDatabase((db) => db.deleteFrom('punches').where('id', '=', id));
}

async function hired(platform = 'phone') {
  server.setClock(IN - HOUR);
  const company = await foundCompany(server);
  const ana = await company.hire();
  const newDevice = () => deviceOf(server, ana, company.companyId, platform);
  const correct = (change) =>
    company.owner.api.corrections.create({ ...ana.key, date: '2026-03-02', reason: 'As agreed', ...change });
  async function byLead(type, time) {
    server.setClock(time);
    const punch = { id: randomUUID(), ...ana.key, type, deviceTime: new Date(time).toISOString() };
    await company.owner.api.crew.punch({ punches: [punch] });
    return punch.id;
  }
  return { company, ana, correct, byLead, newDevice, device: await newDevice() };
}

async function afterADay(platform = 'phone') {
  const world = await hired(platform);
  return { ...world, inId: await world.device.swipe('in', IN), outId: await world.device.swipe('out', OUT) };
}

/** Two punches a day, for that many days up to 1 March. */
async function workedBefore(ana, days) {
  const punches = Array.from({ length: days * 2 }, (_, index) => ({
    id: randomUUID(),
    ...ana.key,
    type: index % 2 ? 'out' : 'in',
    deviceTime: new Date((index % 2 ? OUT : IN) - (days - Math.floor(index / 2)) * DAY).toISOString(),
  }));
  await ana.api.punches.upload({ punches });
  return punches.map(({ id }) => id);
}

describe.each(PLATFORMS)('on a %s', (platform) => {
  test('a changed and a deleted punch are named, until the record is right again', async () => {
    const { device, inId, outId, correct } = await afterADay(platform);
    expect(await device.check()).toEqual([]);

    await setPunch(inId, { deviceTime: IN + 100 * DAY });
    await deletePunch(outId);
    expect(await device.check()).toMatchObject([
      { kind: 'missing', punchId: outId, type: 'out', at: OUT },
      { kind: 'changed', punchId: inId, at: IN, now: { type: 'in', at: IN + 100 * DAY } },
    ]);

    await setPunch(inId, { deviceTime: IN });
    await correct({ addPunches: [{ type: 'out', time: '2026-03-02T16:00:00+01:00' }] });
    expect(await device.check()).toEqual([]);
  });

  test('receipts outlast the outbox and a sign-out, and the next user has none of them', async () => {
    const { device, company, inId, outId } = await afterADay(platform);
    const later = await device.swipe('in', IN + 40 * DAY);
    expect(device.tab().items()).toHaveLength(1);
    await device.tab().session.signOut();
    await device.signIn(company.owner.email);
    expect([await device.count(), await device.check()]).toEqual([0, []]);
    await device.tab().session.signOut();
    device.relaunch();
    await device.signIn();
    expect((await device.kept()).map(({ punchId }) => punchId)).toEqual([later, outId, inId]);
  });
});

test('a punch stays pending until its receipt is on disk', async () => {
  const { device } = await hired();
  const { put } = device.receiptStore;
  device.receiptStore.put = () => Promise.reject(new Error('Disk full'));
  await device.swipe('in', IN);
  expect(device.tab().states()).toEqual(['pending']);
  device.receiptStore.put = put;
  await device.tab().sync();
  expect([device.tab().states(), await device.count()]).toEqual([['synced'], 1]);
});

test('a punch struck out under a correction that does not name it is an alarm', async () => {
  const { device, company, inId, outId, correct } = await afterADay();
  const { id: correctionId } = await correct({
    voidPunchIds: [outId],
    addPunches: [{ type: 'out', time: '2026-03-02T15:00:00+01:00' }],
  });
  const { companyId } = company;
  await inDatabase((db) => db.insertInto('punch_voids').values({ punchId: inId, companyId, correctionId }));
  expect(await device.check()).toMatchObject([{ kind: 'voided', punchId: inId }]);
});

test('a receipt with a bad signature, or for another punch, is an alarm until a good one comes', async () => {
  const { device } = await hired();
  const other = await (await foundCompany(server)).owner.upload('in', IN);
  const spoilers = [(jws) => `${jws.slice(0, -12)}${'A'.repeat(12)}`, () => other.receipt, () => 'thank you'];
  for (const [index, spoil] of spoilers.entries()) {
    device.network = async (send) => {
      const text = (await (await send()).text()).replace(/(?<="receipt":")[^"]+/g, spoil);
      return new Response(text, { headers: { 'content-type': 'application/json' } });
    };
    const punchId = await device.swipe(index % 2 ? 'out' : 'in', IN + index * HOUR);
    expect(await device.check()).toMatchObject([{ kind: 'unsigned', punchId }]);
    device.network = NETWORKS.up;
    expect(await device.check()).toEqual([]);
  }
});

test('no alarm for a correction, a repeated swipe, a new key, a move, a removal or a dead network', async () => {
  const { device, company, ana, outId, correct } = await afterADay();
  await ana.punch('out', OUT + 1000);
  await rotateSigningKey(server.service.store, createVault(SECRET_KEY));
  await server.restart();
  server.setClock(OUT + HOUR);
  await correct({ voidPunchIds: [outId], addPunches: [{ type: 'out', time: '2026-03-02T15:00:00+01:00' }] });
  const moved = await company.owner.api.members.update({ ...ana.key, branchId: await company.addBranch() });
  expect(await device.check()).toEqual([]);
  await company.owner.api.members.remove({ membershipId: moved.membershipId });
  expect(await device.check()).toEqual([]);
  expect((await device.kept()).map(({ sound }) => sound)).toEqual([true, true, true]);

  const { checkedAt } = device.report();
  server.setClock(OUT + DAY);
  for (device.network of [NETWORKS.down, NETWORKS.portal]) await expect(device.check()).rejects.toThrow();
  expect(device.report()).toMatchObject({ checkedAt, problems: [] });
});

test('a new phone gets what a lead punched as the chain has it, and so sees a change made before', async () => {
  const { byLead, newDevice } = await hired();
  const [, outId] = [await byLead('in', IN), await byLead('out', OUT)];
  await setPunch(outId, { deviceTime: OUT - 30 * MINUTE });
  const device = await newDevice();
  expect(await device.check()).toMatchObject([{ kind: 'changed', punchId: outId, at: OUT }]);
  expect(await device.count()).toBe(2);
});

test('older receipts are fetched at once, and then checked in turn', async () => {
  const { device, ana } = await hired();
  const ids = await workedBefore(ana, 170);
  expect(await device.check()).toEqual([]);
  expect(await device.count()).toBe(340);

  await deletePunch(ids[0]);
  device.requests.length = 0;
  expect(await device.check()).toEqual([]);
  expect(device.requests).toEqual(['/me/punches/search', '/me/punches/search']);
  for (const _turn of [1, 2]) expect(await device.check()).toMatchObject([{ kind: 'missing', punchId: ids[0] }]);
});

test('after a restore the device sends its punches again, and waits three days for a lead’s', async () => {
  const { device, ana, byLead } = await hired();
  const restore = await backUp(server);
  const own = [await device.swipe('in', IN), await device.swipe('out', OUT), await device.swipe('in', IN + 40 * DAY)];
  const leads = await byLead('out', OUT + 40 * DAY);
  await device.check();
  await restore();
  await device.signIn();

  expect(await device.check()).toEqual([]);
  expect((await ana.api.evidence.ownPunches({})).punches.map(({ id }) => id).reverse()).toEqual(own);
  server.setClock(OUT + 43 * DAY);
  expect(await device.check()).toMatchObject([{ kind: 'lost', punchId: leads }]);
});

test('nobody is told of another person’s punch, even by its id', async () => {
  const { company, inId } = await afterADay();
  expect((await company.owner.api.evidence.ownPunches({ held: [inId] })).punches).toEqual([]);
});
