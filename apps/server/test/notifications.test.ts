import { createPublicKey, verify } from 'node:crypto';
import { JOBS } from '@timekeeping/service';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { startExpoService, startMailServer, startPushService } from './support/channels.ts';
import { deliverAll } from './support/deliver.ts';
import { clientFor, foundCompany, PASSWORD, refusal, useServer } from './support/index.ts';

const [mail, web, expo] = await Promise.all([startMailServer(), startPushService(), startExpoService()]);
const server = useServer({ env: { ...mail.env, ...web.env, ...expo.env, TIMEKEEPING_LOG_LEVEL: 'silent' } });
afterAll(() => [mail, web, expo].map((service) => service.close()));
afterEach(async () => {
  expo.state.answer = null;
  for (const table of ['alerts', 'letters', 'push_receipts', 'day_checks']) {
    await server.service.store.transact((db) => db.deleteFrom(table).execute());
  }
});

const DATE = '2026-03-02';
const at = (time: string, date = DATE) => `${date}T${time}:00+01:00`;
const titles = ({ received }) => received.map(({ title }) => title);
const alertMails = ({ email }) => mail.to(email, /^(?!Join)/);
const devicesLeft = async ({ device }) => {
  const { store, credentials } = server.service;
  const digest = credentials.digest(device.address);
  return (await store.db.selectFrom('push_devices').select('id').where('addressDigest', '=', digest).execute()).length;
};

const requireTwoStep = ({ companyId }) =>
  server.service.store.transact((db) => db.insertInto('two_step_rules').values({ companyId }).execute());

async function deliverAt(time: string, date = DATE) {
  server.setClock(at(time, date));
  await deliverAll(server);
}

/** A lead with a phone and a browser, and Ana, who is due at nine. */
async function crew() {
  const company = await foundCompany(server);
  const [lead, ana] = [await company.hire({ name: 'Lena Lead', role: 'team_lead' }), await company.hire()];
  const [phone, browser] = [expo.newPhone(), web.newBrowser()];
  const atDesk = await server.anonymous.api.accounts.signIn({ email: lead.email, password: PASSWORD });
  await lead.api.notifications.addDevice(phone.device);
  await clientFor(server.url, atDesk.token).api.notifications.addDevice(browser.device);
  await company.schedule(ana, DATE, '09:00', '17:00');
  async function arriveLate(member = ana, time = '09:07') {
    await member.punch('in', at(time), { note: 'At the dentist' });
    await deliverAll(server);
  }
  async function colleague() {
    const member = await company.hire({ name: 'Ben Ito' });
    await company.schedule(member, DATE, '09:00', '17:00');
    return member;
  }
  return { company, lead, ana, phone, browser, atDesk, arriveLate, colleague };
}

describe('what is not sent', () => {
  it.each([
    ['was read', ({ lead }) => lead.api.alerts.markAllRead()],
    ['has resolved', ({ company, shiftId }) => company.owner.api.shifts.remove({ id: shiftId })],
    ['is out of scope now', ({ company, ana }) => company.owner.api.members.update({ ...ana.key, teamId: null })],
    ['is for a removed member', ({ company, lead }) => company.owner.api.members.remove(lead.key)],
    ['is for a manager who owes two-step sign-in', ({ company }) => requireTwoStep(company)],
    ['is no longer wanted', ({ lead }) => lead.api.notifications.choose({ kind: 'late', channels: [] })],
    ['is too old', () => server.setClock(at('21:30'))],
  ])('a waiting alert that %s', async (_name, change) => {
    const all = await crew();
    const [{ id: shiftId }] = (await all.ana.api.shifts.list({ ...all.ana.key, from: DATE, to: DATE })).shifts;
    all.browser.status = 503;
    await all.arriveLate();
    await change({ ...all, shiftId });
    server.setClock(server.now() + 5 * 60_000);
    await deliverAll(server);
    expect(all.browser.requests).toHaveLength(1);
  });

  it('anything to a device whose session ended, or that someone else now uses', async () => {
    const { company, phone, browser, atDesk, arriveLate } = await crew();
    await company.owner.api.notifications.addDevice(phone.device);
    await server.anonymous.api.accounts.signOut({ refreshToken: atDesk.refreshToken });
    await arriveLate();
    expect([phone.received, browser.requests, await devicesLeft(browser)]).toEqual([[], [], 0]);
  });

  it('news of days long past, when the server comes back', async () => {
    const { lead, phone } = await crew();
    await server.travelTo(at('10:00', '2026-03-09'));
    await deliverAll(server);
    expect([(await lead.alerts()).length, phone.received, alertMails(lead)]).toEqual([1, [], []]);
  });

  it('anything to a malformed address', async () => {
    const { lead, browser } = await crew();
    const add = (device) => refusal(lead.api.notifications.addDevice(device));
    expect(await add({ channel: 'phone', address: 'nonsense' })).toBe('400 BAD_INPUT');
    expect(await add({ ...browser.device, keys: { p256dh: 'B', auth: '' } })).toBe('400 BAD_INPUT');
    expect(await add({ ...browser.device, address: 'ftp://127.0.0.1/x' })).toBe('400 PUSH_ADDRESS_REFUSED');
  });
});

describe('an alert', () => {
  it('goes once by each chosen channel, leads to the record, and tells no note or place', async () => {
    const { lead, ana, phone, browser, arriveLate } = await crew();
    await lead.api.notifications.choose({ kind: 'late', channels: ['email', 'phone', 'browser'] });
    await lead.api.notifications.reportLanguage({ language: 'xx-YY' });
    await arriveLate();
    await deliverAt('09:30');

    const path = `/record/${ana.membershipId}/${DATE}`;
    const words = { title: 'Ana Ruiz clocked in late', body: 'Mar 2, 2026 · Acme' };
    expect(browser.received).toEqual([{ ...words, path }]);
    expect(phone.received).toMatchObject([{ ...words, data: { path } }]);
    expect(expo.state.authorization).toBe('Bearer expo-secret');
    expect(alertMails(lead)).toMatchObject([
      { subject: words.title, text: expect.stringContaining(server.url + path) },
    ]);
    expect(JSON.stringify([phone.received, alertMails(lead)])).not.toMatch(/dentist|40\.41/);
    expect(alertMails(ana)).toEqual([]);
  });

  it('says which way a request was decided', async () => {
    const { company, lead, phone } = await crew();
    const { api } = company.owner;
    const change = { proposedType: 'in', proposedTime: at('05:00'), reason: 'Forgot to swipe' };
    const correction = await lead.api.corrections.create({ ...lead.key, ...change });
    await api.corrections.decide({ id: correction.id, status: 'rejected', comment: 'A day off' });
    await deliverAll(server);
    const leave = await lead.api.leave.create({ ...lead.key, from: '2026-03-09', to: '2026-03-09' });
    await api.leave.decide({ id: leave.id, status: 'approved' });
    await deliverAt('06:02');
    expect(titles(phone)).toEqual(['Your correction was rejected', 'Your leave was approved']);
  });

  it('is signed with the installation’s key, which is sealed and outlasts a restart', async () => {
    const { browser, arriveLate } = await crew();
    const { webPushKey } = await server.anonymous.api.notifications.offer();
    await server.restart();
    await arriveLate();
    const [, signed, signature] = browser.requests[0].authorization.match(/t=(.+)\.(.+), k=/);
    const point = Buffer.from(webPushKey, 'base64url');
    const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((part) => part.toString('base64url'));
    const key = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
    const proof = Buffer.from(signature, 'base64url');
    expect(verify('sha256', Buffer.from(signed), { key, dsaEncoding: 'ieee-p1363' }, proof)).toBe(true);
    for (const table of ['server_state', 'push_devices']) {
      const stored = JSON.stringify(await server.service.store.db.selectFrom(table).selectAll().execute());
      expect(stored).not.toMatch(new RegExp(`${webPushKey}|${browser.device.keys.auth}|PushToken`));
    }
  });

  it('keeps a name as text in a subject and a body', async () => {
    const { lead, ana } = await crew();
    const name = 'Añ <b>{count}$&\r\nBcc: x@example.test';
    await server.service.store.transact((db) =>
      db.updateTable('people').set({ name }).where('email', '=', ana.email).execute(),
    );
    await server.travelTo(at('18:00'));
    await deliverAll(server);
    const subject = 'Añ <b>{count}$& Bcc: x@example.test did not clock in for a shift';
    expect(alertMails(lead)).toMatchObject([{ subject, text: expect.stringContaining(subject) }]);
    expect(alertMails(lead)[0].html).toBeUndefined();
    expect(mail.to('x@example.test')).toEqual([]);
  });

  it('waits a minute after the last message, and goes as one with the others', async () => {
    const { browser, arriveLate, colleague } = await crew();
    const others = [await colleague(), await colleague(), await colleague()];
    await arriveLate();
    for (const member of others) await arriveLate(member);
    await JOBS.oldNotifications.run(server.service);
    await deliverAt('09:08');
    expect(titles(browser)).toEqual(['Ana Ruiz clocked in late', '3 new alerts']);
    expect(browser.received[1].path).toBe('/alerts');
  });
});

describe('a service that fails', () => {
  it('is tried again after 1, 2 and 4 minutes, and no redirect is followed', async () => {
    const { browser, arriveLate } = await crew();
    browser.status = 307;
    await arriveLate();
    const tries = [];
    for (const time of ['09:08', '09:09', '09:10', '09:13']) {
      await deliverAt(time);
      tries.push(browser.requests.length);
    }
    expect(tries).toEqual([2, 2, 3, 3]);
    browser.status = 201;
    await deliverAt('09:14');
    expect(browser.received).toHaveLength(1);
  });

  it.each(['<html>', '{"data":[7]}', '{"data":[]}', 'null'])('loses nothing when Expo answers %s', async (answer) => {
    const { phone, browser, arriveLate } = await crew();
    expo.state.answer = answer;
    await arriveLate();
    expect([phone.received.length, browser.received.length]).toEqual([0, 1]);
    expo.state.answer = null;
    await deliverAt('09:08');
    expect(phone.received).toHaveLength(1);
  });

  it('holds up no punch and no shutdown by never answering', async () => {
    const { lead, ana, phone, browser } = await crew();
    await lead.api.notifications.choose({ kind: 'late', channels: ['email', 'phone', 'browser'] });
    await deliverAll(server);
    [browser.status, expo.state.answer, expo.state.batches] = ['silence', 'silence', []];
    mail.refusals.set(lead.email, 'silence');
    const invited = mail.triesOf(lead.email);
    await ana.punch('in', at('09:07'));
    const tries = () => [browser.requests.length, expo.state.batches.length, mail.triesOf(lead.email)];
    await expect.poll(tries, { timeout: 8000 }).toEqual([1, 1, invited + 1]);
    expect(await ana.upload('break_start', server.now() + 1000)).toMatchObject({ state: 'counted' });

    await server.restart();
    [browser.status, expo.state.answer] = [201, null];
    mail.refusals.clear();
    await deliverAt('09:08');
    expect([browser.received.length, phone.received.length, alertMails(lead).length]).toEqual([1, 1, 1]);
  }, 15_000);

  it.each([404, 410])('loses a browser by answering %i, and a phone by its ticket', async (status) => {
    const { phone, browser, arriveLate } = await crew();
    [browser.status, phone.ticketError] = [status, 'DeviceNotRegistered'];
    await arriveLate();
    expect([await devicesLeft(browser), await devicesLeft(phone)]).toEqual([0, 0]);
  });

  it('loses a phone by its receipt, which is read after 15 minutes', async () => {
    const { phone, arriveLate } = await crew();
    phone.receiptError = 'DeviceNotRegistered';
    await arriveLate();
    await deliverAt('09:21');
    expect(await devicesLeft(phone)).toBe(1);
    await deliverAt('09:22');
    await expect.poll(() => devicesLeft(phone)).toBe(0);
  });

  it('reaches the others in a batch that has a token of another app', async () => {
    const { ana, phone, arriveLate } = await crew();
    await ana.api.notifications.addDevice(expo.newPhone('theirs').device);
    expo.state.batches = [];
    await arriveLate();
    expect([expo.state.batches, phone.received.length]).toEqual([[2, 1, 1], 1]);
  });
});
