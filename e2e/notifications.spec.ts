import { startMailServer, startPushService } from '../apps/server/test/support/channels.ts';
import { startTestServer } from '../apps/server/test/support/server.ts';
import { test as base, DESKTOP, expect, expectAccessible, foundCompany } from './support/index.ts';

const DATE = '2026-03-02';

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  async channels({}, use) {
    const [mail, web] = await Promise.all([startMailServer(), startPushService()]);
    await use({ mail, web });
    for (const service of [mail, web]) service.close();
  },
  async server({ channels: { mail, web } }, use) {
    const server = await startTestServer({ env: { ...mail.env, ...web.env } });
    server.setClock(`${DATE}T08:00:00+01:00`);
    await use(server);
    await server.close();
  },
});

/** A real subscription would call the browser maker's push service. */
function subscribeOnLoopback({ address, keys }) {
  const bytes = (text) => Uint8Array.from(atob(text.replaceAll('-', '+').replaceAll('_', '/')), (c) => c.charCodeAt(0));
  let subscription = null;
  PushManager.prototype.getSubscription = async () => subscription;
  PushManager.prototype.subscribe = async ({ applicationServerKey }) => {
    subscription = {
      endpoint: address,
      options: { applicationServerKey: bytes(applicationServerKey).buffer },
      getKey: (name) => bytes(keys[name]).buffer,
      unsubscribe: async () => (subscription = null),
    };
    return subscription;
  };
}

test('a lead chooses channels, is pushed an alert, and a tap opens the record', async ({
  server,
  channels,
  deviceOf,
}) => {
  const company = await foundCompany(server);
  const [ana, lead] = [await company.hire(), await company.hire({ name: 'Lena Lead', role: 'team_lead' })];
  const browser = channels.web.newBrowser();
  const page = await deviceOf(lead, { ...DESKTOP, serviceWorkers: 'allow', permissions: ['notifications'] });
  await page.addInitScript(subscribeOnLoopback, browser.device);
  await page.goto('/settings');

  const here = page.getByRole('switch', { name: 'Notify me in this browser' });
  await here.click();
  await expect(here).toBeEnabled({ timeout: 20_000 });
  await expect(here).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('button', { name: /How alerts reach you/ }).click();
  const late = page.getByRole('group', { name: 'Late arrivals' });
  await expect(late.getByRole('checkbox')).toHaveText(['Browser', 'E-mail']);
  await late.getByRole('checkbox', { name: 'E-mail' }).click();
  await expect.poll(async () => (await lead.api.notifications.choices()).choices[0].channels).toContain('email');
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await ana.punch('in', server.now());
  await company.schedule(ana, DATE, '07:30', '17:00');
  await expect.poll(() => channels.mail.to(lead.email, /Ana Ruiz clocked in late/)).toHaveLength(1);
  await expect.poll(() => browser.received).toHaveLength(1);

  const devtools = await page.context().newCDPSession(page);
  const registered = new Promise((resolve) => devtools.once('ServiceWorker.workerRegistrationUpdated', resolve));
  await devtools.send('ServiceWorker.enable');
  const [{ registrationId }] = (await registered).registrations;
  const data = JSON.stringify(browser.received[0]);
  await devtools.send('ServiceWorker.deliverPushMessage', { origin: server.url, registrationId, data });
  const [worker] = page.context().serviceWorkers();
  const shown = () => worker.evaluate(async () => (await registration.getNotifications()).map(({ title }) => title));
  await expect.poll(shown).toEqual(['Ana Ruiz clocked in late']);

  await worker.evaluate(async () => {
    const [notification] = await registration.getNotifications();
    // Only a person's tap may focus a window, or keep the worker alive.
    const waitUntil = (work) => work.catch(() => {});
    dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil }));
  });
  await expect(page).toHaveURL(`/record/${ana.membershipId}/${DATE}`);
});

test('a forgotten password is replaced through a mailed link', async ({ server, channels: { mail }, device }) => {
  const ana = await (await foundCompany(server)).hire();
  const page = await device();
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('E-mail', { exact: true }).fill(ana.email);
  await expectAccessible(page);
  await dialog.getByRole('button', { name: 'Send link' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();

  await expect.poll(() => mail.to(ana.email, /new password/)).toHaveLength(1);
  await page.goto(mail.to(ana.email, /new password/)[0].text.match(/http\S+/)[0]);
  await page.getByLabel('New password', { exact: true }).fill('a new password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Clock in', exact: true })).toBeVisible();
});
