import { hash, randomUUID } from 'node:crypto';
import { saltedPin } from '@timekeeping/contract';
import { expect, it } from 'vitest';
import { clientFor, foundCompany, MADRID, refusal, useServer } from './support/index.ts';

const server = useServer();
const DATE = '2026-03-02';
const at = (time: string) => `${DATE}T${time}:00+01:00`;
const digest = (text: string) => hash('sha256', text, 'base64url');
const pair = (code: string) => server.anonymous.api.kiosks.pair({ code });

async function workplace() {
  server.setClock(at('07:00'));
  const company = await foundCompany(server);
  const { companyId, branchId, owner } = company;
  const admin = owner.api.kiosks;
  const ana = await company.hire();
  await owner.api.members.update({ ...ana.key, employeeNumber: '0042' });
  await admin.setPin({ ...ana.key, pin: '0815' });
  const newCode = () => admin.create({ companyId, branchId, name: 'Gate' });
  const { id, code } = await newCode();
  const { secret } = await pair(code.toLowerCase());
  const device = server.anonymous.api.kiosks;
  async function punch({ membershipId }, type, time: string, more = {}) {
    const punches = [{ id: randomUUID(), membershipId, type, deviceTime: at(time), ...more }];
    return (await device.upload({ secret, punches, sentAt: new Date(server.now()).toISOString() })).results[0];
  }
  const roster = async () => (await device.roster({ secret })).people;
  return { ...company, company, admin, ana, id, code, secret, newCode, punch, roster };
}

it('refuses a code that is used, revoked or expired, and then limits guesses', async () => {
  const { admin, companyId, code, newCode } = await workplace();
  const [revoked, expired] = [await newCode(), await newCode()];
  await admin.revoke({ companyId, id: revoked.id });
  for (const spent of [code, revoked.code]) expect(await refusal(pair(spent))).toBe('400 WRONG_PAIRING_CODE');
  server.setClock(at('07:16'));
  for (let guess = 0; guess < 10; guess++) expect(await refusal(pair(expired.code))).toBe('400 WRONG_PAIRING_CODE');
  expect(await refusal(pair((await newCode()).code))).toBe('429 TOO_MANY_ATTEMPTS');
  await server.service.store.transact((db) => db.deleteFrom('failed_attempts').execute());
});

it('pairs only one of two devices that send one code together', async () => {
  const { code } = await (await workplace()).newCode();
  const outcomes = await Promise.all([refusal(pair(code)), refusal(pair(code))]);
  expect(outcomes.sort()).toEqual(['400 WRONG_PAIRING_CODE', 'not refused']);
});

it('takes the secret for nothing else, and nothing else for the secret', async () => {
  const { secret, ana, owner } = await workplace();
  const asKiosk = clientFor(server.url, secret).api;
  expect(await refusal(asKiosk.history.day({ ...ana.key, date: DATE }))).toBe('401 NOT_SIGNED_IN');
  expect(await refusal(owner.api.kiosks.roster({ secret: 'guess' }))).toBe('401 KIOSK_REFUSED');
  expect(await refusal(owner.api.kiosks.upload({ secret: 'guess', punches: [] }))).toBe('401 KIOSK_REFUSED');
});

it('refuses a bad PIN, a PIN with no number, and a badge or a branch of another company', async () => {
  const { admin, ana, owner, companyId } = await workplace();
  const other = await foundCompany(server);
  expect(await refusal(admin.setPin({ ...ana.key, pin: '123' }))).toBe('400 BAD_INPUT');
  expect(await refusal(admin.setPin(owner.key))).toBe('409 PIN_NEEDS_NUMBER');
  const membershipIds = [ana.membershipId, other.owner.membershipId];
  expect(await refusal(admin.issueBadges({ companyId, membershipIds }))).toBe('404 NOT_FOUND');
  expect(await refusal(admin.create({ companyId, branchId: other.branchId, name: 'Gate' }))).toBe('404 NOT_FOUND');
});

it('knows and punches for its own branch only', async () => {
  const { company, admin, companyId, punch, roster, ana } = await workplace();
  const far = await company.hire({ branchId: await company.addBranch() });
  await admin.issueBadges({ companyId, membershipIds: [far.membershipId] });
  for (const stranger of [far, (await foundCompany(server)).owner]) {
    expect(await punch(stranger, 'in', '07:00')).toMatchObject({ state: 'refused', code: 'NOT_PERMITTED' });
  }
  const people = await roster();
  const { salt } = people[0].pin;
  expect(people).toEqual([
    {
      ...ana.key,
      name: 'Ana Ruiz',
      employeeNumber: '0042',
      pin: { salt, verifier: digest(saltedPin(salt, '0815')) },
      badgeDigest: null,
      state: 'off',
      lastPunchAt: null,
      deadline: null,
    },
  ]);
});

it('records a punch once, names the kiosk, and asks for no location', async () => {
  const { punch, ana, roster } = await workplace();
  const { id } = await punch(ana, 'in', '07:00', { ...MADRID, note: 'Not the kiosk’s to say' });
  expect(await punch(ana, 'in', '07:00', { id })).toMatchObject({ state: 'counted' });
  expect(await roster()).toMatchObject([{ state: 'on_shift' }]);
  server.setClock(at('12:00'));
  await punch(ana, 'out', '11:00');
  const day = await ana.day(DATE);
  const made = { source: 'kiosk', kioskName: 'Gate', madeBy: null, lat: null, note: null };
  expect(day.punches).toMatchObject([made, made]);
  expect(day.findings.map(({ kind }) => kind)).toEqual(['late_upload']);
});

it('knows that someone is on shift at their other branch', async () => {
  const { company, ana, roster } = await workplace();
  await (await company.place(ana, { branchId: await company.addBranch() })).punch('in', at('07:05'));
  expect(await roster()).toMatchObject([{ ...ana.key, state: 'on_shift' }]);
});

it('takes a revoked kiosk’s earlier punches for review, and nothing later', async () => {
  const { admin, companyId, id, punch, ana, roster } = await workplace();
  server.setClock(at('07:05'));
  await admin.revoke({ companyId, id });
  server.setClock(at('07:08'));
  expect(await punch(ana, 'in', '07:04')).toMatchObject({ state: 'counted' });
  expect(await punch(ana, 'out', '07:07')).toMatchObject({ state: 'refused' });
  expect((await ana.day(DATE)).findings).toMatchObject([{ kind: 'after_removal' }]);
  expect(await refusal(roster())).toBe('401 KIOSK_REFUSED');
});

it('lets a revoked kiosk date nothing more than a day before its last contact', async () => {
  const { admin, companyId, id, punch, ana, roster } = await workplace();
  const days = (count: number) => new Date(new Date(at('07:00')).getTime() + count * 86_400_000).toISOString();
  server.setClock(days(3));
  await roster();
  server.setClock(days(10));
  await admin.revoke({ companyId, id });
  expect(await punch(ana, 'in', '07:00', { deviceTime: days(1.9) })).toMatchObject({ state: 'refused' });
  expect(await punch(ana, 'in', '07:00', { deviceTime: days(2.1) })).toMatchObject({ state: 'counted' });
});

it('drops a removed member from the roster, and takes only their earlier punches', async () => {
  const { owner, punch, ana, roster } = await workplace();
  server.setClock(at('07:05'));
  await owner.api.members.remove(ana.key);
  expect(await roster()).toEqual([]);
  expect(await punch(ana, 'in', '07:04')).toMatchObject({ state: 'counted' });
  expect(await punch(ana, 'out', '07:07')).toMatchObject({ state: 'refused' });
});

it('takes no punch for someone who was erased, and keeps no PIN of theirs', async () => {
  const { owner, punch, ana, companyId } = await workplace();
  server.setClock(at('07:05'));
  await owner.api.members.remove(ana.key);
  await owner.api.privacy.eraseFormer({ ...ana.key, reason: 'She asked by letter' });
  expect(await punch(ana, 'in', '07:04')).toMatchObject({ state: 'refused' });
  const keys = server.service.store.db.selectFrom('kiosk_keys').selectAll().where('companyId', '=', companyId);
  await expect.poll(() => keys.execute(), { timeout: 20_000 }).toEqual([]);
});

it('replaces a badge, makes a PIN, and takes both away', async () => {
  const { admin, companyId, ana, roster } = await workplace();
  const issue = async () => (await admin.issueBadges({ companyId, membershipIds: [ana.membershipId] })).badges[0].badge;
  const [lost, fresh] = [await issue(), await issue()];
  const { pin } = await admin.setPin(ana.key);
  const [entry] = await roster();
  expect(lost).not.toBe(fresh);
  expect(pin).toMatch(/^\d{6}$/);
  expect(entry).toMatchObject({
    badgeDigest: digest(fresh),
    pin: { verifier: digest(saltedPin(entry.pin.salt, pin)) },
  });
  await admin.clearKeys(ana.key);
  expect(await roster()).toEqual([]);
});
