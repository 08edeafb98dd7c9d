import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { DEVICE_USER, ON_DEVICE } from '@/data/on-device/identity';
import { parseServerAddress } from '@/data/server-address';
import { deviceServiceOn } from './device-service';

const at = (time: string) => `2026-03-${time}:00+01:00`;

async function newDevice() {
  const db = new Sqlite(':memory:');
  const texts = new Map();
  const clock = { now: Date.parse(at('02T08:00')) };
  const start = () => deviceServiceOn(db, () => clock.now, texts);
  const api = await start();
  const { id: companyId, membershipId } = await api.companies.create({ name: 'Myself', timeZone: 'Europe/Madrid' });
  clock.now = Date.parse(at('02T09:00'));
  const fix = { lat: 40.41, lng: -3.7, accuracyM: 9 };
  await api.punches.upload({
    punches: [{ id: randomUUID(), membershipId, type: 'in', deviceTime: at('02T09:00'), ...fix }],
  });
  return { api, start, clock, texts, companyId, membershipId };
}

test('the device has no passwords or links, and no address leads to it', async () => {
  const { api, companyId } = await newDevice();
  const [{ branchId }] = (await api.accounts.me()).workspaces;
  const refused = { code: 'NOT_PERMITTED' };
  await expect(api.accounts.signIn({ email: DEVICE_USER.email, password: 'any' })).rejects.toMatchObject(refused);
  await expect(
    api.invites.create({ companyId, branchId, email: 'ben@example.test', role: 'employee' }),
  ).rejects.toMatchObject(refused);
  expect(parseServerAddress(ON_DEVICE).server).not.toBe(ON_DEVICE);
});

test('a clock-out forgotten while the app was closed is flagged, and its correction applies at once', async () => {
  const { start, clock, companyId, membershipId } = await newDevice();
  clock.now = Date.parse(at('03T10:00'));
  const api = await start();
  expect((await api.history.day({ membershipId, date: '2026-03-02' })).flags).toEqual(['missing_punch']);

  const correction = await api.corrections.create({
    membershipId,
    proposedType: 'out',
    proposedTime: at('02T18:30'),
    reason: 'Forgot to clock out',
  });
  expect(correction.status).toBe('approved');
  const { id } = await api.exports.create({ companyId, from: '2026-03-02', to: '2026-03-02' });
  expect(await (await api.exports.file({ id })).text()).toContain('2026-03-02,09:00,18:30,9:30,8:00,1:30,corrected');
});

test('after months unused the records are there and the old files are gone', async () => {
  const { api, start, clock, texts, companyId, membershipId } = await newDevice();
  await api.exports.file(await api.exports.create({ companyId, from: '2026-03-02', to: '2026-03-02' }));
  expect(texts.size).toBe(1);
  clock.now = Date.parse('2026-12-01T00:00:00Z');
  const { days } = await (await start()).history.days({ membershipId, from: '2026-03-02', to: '2026-03-02' });
  expect(days).toHaveLength(1);
  expect(texts.size).toBe(0);
});
