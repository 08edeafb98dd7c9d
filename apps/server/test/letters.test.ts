import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { readSettings } from '../src/settings.ts';
import { startMailServer, startPushService } from './support/channels.ts';
import { deliverAll } from './support/deliver.ts';
import { foundCompany, refusal, signUp, startTestServer, uniqueEmail, useServer } from './support/index.ts';

const mail = await startMailServer();
const server = useServer({ env: { ...mail.env, TIMEKEEPING_LOG_LEVEL: 'silent' } });
afterAll(() => mail.close());

const tokensTo = (email: string, subject?: RegExp) =>
  mail.to(email, subject).map(({ text }) => text.match(/#token=(\S+)/)[1]);
const askForReset = (email: string) => server.anonymous.api.notifications.mailReset({ email });
const reset = (resetToken: string) =>
  server.anonymous.api.accounts.resetPassword({ resetToken, password: 'a new password' });

async function deliverAfter(minutes: number) {
  server.setClock(server.now() + minutes * 60_000);
  await deliverAll(server);
}

describe('settings', () => {
  it('refuse a malformed SMTP address and a missing sender, without repeating the password', () => {
    expect(() => readSettings({ TIMEKEEPING_SMTP_URL: 'user:hunter2@mail' })).toThrow(
      /^TIMEKEEPING_SMTP_URL(?!.*hunter2)/,
    );
    expect(() => readSettings({ TIMEKEEPING_SMTP_URL: 'smtp://mail.example.test' })).toThrow('TIMEKEEPING_MAIL_FROM');
  });

  it('require TLS of a mail server on another machine', () => {
    const { smtp } = readSettings({ ...mail.env, TIMEKEEPING_SMTP_URL: 'smtp://mail.example.test:587' }).notifications;
    expect(smtp.url).toBe('smtp://mail.example.test:587?requireTLS=true');
  });

  it('leave off what is not set up, and keep Web Push from private addresses', async () => {
    const [plain, web] = [await startTestServer({ env: { TIMEKEEPING_WEB_PUSH: 'true' } }), await startPushService()];
    onTestFinished(() => plain.close().then(web.close));
    const company = await foundCompany(plain);
    const { notifications } = company.owner.api;
    expect((await notifications.offer()).channels).toEqual(['browser']);
    expect((await company.invite({ email: uniqueEmail() })).mailed).toBe(false);
    expect(await refusal(notifications.mailReset({ email: uniqueEmail() }))).toBe('409 NOT_SET_UP');
    const phone = { channel: 'phone', address: 'ExponentPushToken[x]' };
    expect(await refusal(notifications.addDevice(phone))).toBe('409 NOT_SET_UP');

    const browser = web.newBrowser();
    const device = { ...browser.device, address: browser.device.address.replace('http:', 'https:') };
    expect(await refusal(notifications.addDevice(device))).toBe('400 PUSH_ADDRESS_REFUSED');
    const send = (to) => plain.service.couriers.browser.send([{ to, title: 'Title', body: 'Body' }]);
    expect([await send(browser.device), browser.requests]).toMatchObject([[{ status: 'failed' }], []]);
  });
});

describe('an invitation', () => {
  it('waits sealed while the mail server defers it, and only its latest link goes out', async () => {
    const [company, email] = [await foundCompany(server), uniqueEmail()];
    mail.refusals.set(email, 451);
    await company.invite({ email });
    const { inviteToken, mailed } = await company.invite({ email });
    await deliverAll(server);
    const waiting = await server.service.store.db.selectFrom('letters').selectAll().execute();
    expect([mailed, waiting.length > 0]).toEqual([true, true]);
    expect(JSON.stringify(waiting)).not.toMatch(new RegExp(`${inviteToken}|${email}`));

    mail.refusals.clear();
    await deliverAfter(1);
    expect(tokensTo(email, /^Join Acme/)).toEqual([inviteToken]);
    expect(mail.to(email)[0].text).toContain(`${server.url}/invite#token=`);
  });

  it('is not tried again at an address that does not exist', async () => {
    const [company, email] = [await foundCompany(server), uniqueEmail()];
    mail.refusals.set(email, 550);
    await company.invite({ email });
    await deliverAll(server);
    await deliverAfter(60);
    expect(mail.triesOf(email)).toBe(1);
  });
});

describe('a forgotten password', () => {
  it('gets the same answers for an unknown address, three times in 15 minutes', async () => {
    const emails = [(await signUp(server)).email, uniqueEmail()];
    for (const email of emails) {
      for (let time = 0; time < 3; time++) expect(await askForReset(email)).toEqual({ ok: true });
      expect(await refusal(askForReset(email.toUpperCase()))).toBe('429 TOO_MANY_ATTEMPTS');
    }
    await deliverAll(server);
    expect(emails.map((email) => mail.to(email).length)).toEqual([3, 0]);
  });

  it('is mailed three times at most, also when the requests come all at once', async () => {
    const { email } = await signUp(server);
    const atOnce = (call) => Promise.all(Array.from({ length: 30 }, call));
    // Opens the connections, so that the requests arrive together.
    await atOnce(() => server.anonymous.http('GET', '/health'));
    await atOnce(() => refusal(askForReset(email)));
    await deliverAll(server);
    expect(mail.to(email)).toHaveLength(3);
  });

  it('gets a link that lapses after an hour, and leaves an admin’s link working', async () => {
    const company = await foundCompany(server);
    const ana = await company.hire();
    const { resetToken } = await company.owner.api.accounts.issuePasswordReset(ana.key);
    await askForReset(ana.email);
    await deliverAll(server);
    await deliverAfter(60);
    expect(await refusal(reset(tokensTo(ana.email, /new password/)[0]))).toBe('403 LINK_EXPIRED');
    expect((await reset(resetToken)).user.email).toBe(ana.email);
  });

  it('is replaced through the link, once, which ends the other sessions', async () => {
    const { email, api } = await signUp(server);
    await askForReset(email);
    await deliverAll(server);
    const [token] = tokensTo(email);
    expect((await reset(token)).user.email).toBe(email);
    expect([await refusal(reset(token)), await refusal(api.accounts.me())]).toEqual([
      '403 LINK_EXPIRED',
      '401 NOT_SIGNED_IN',
    ]);
  });
});
