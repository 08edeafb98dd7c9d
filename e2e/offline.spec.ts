import { DESKTOP, expect, foundCompany, PHONE, swipe, test } from './support';
import { at, expectState, lastPunch, punchesOf } from './support/punching.ts';

const UPLOAD = '**/api/v1/punches';

/** From now on the browser takes requests for a position and never answers them. */
const loseTheSky = (page) =>
  page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = () => {};
  });

test('acceptance 6: an offline clock-out shows pending, then synced, and the manager sees Off', async ({
  server,
  deviceOf,
}) => {
  const { companyId, owner, hire } = await foundCompany(server);
  const ana = await hire();
  const statusOfAna = async () => (await owner.api.status.list({ companyId, q: ana.email })).members[0].status;
  await ana.upload('in', at('06:00'));
  const page = await deviceOf(ana);
  await expect(lastPunch(page)).toContainText('Synced');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Add a note' }).click();
  await page.getByLabel('Note', { exact: true }).fill('No signal in the cellar');
  await page.getByRole('button', { name: 'Done' }).click();
  await swipe(page, 'Clock out');
  await expectState(page, 'Off');
  await expect(lastPunch(page)).toContainText(/Clock out.*Pending/);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Worked today 2:0\d$/ })).toBeVisible();
  expect(await statusOfAna()).toBe('on_shift');

  await page.context().setOffline(false);
  await expect(lastPunch(page)).toContainText(/Clock out.*Synced/);
  await expect(page.getByText('Your waiting punch was sent')).toBeVisible();
  expect(await statusOfAna()).toBe('off');
  expect(await punchesOf(ana)).toMatchObject([{ note: 'No signal in the cellar' }, { type: 'out', lat: 40.4168 }]);
});

test('with no fix in 15 s, or a reload before it, a punch goes up with no location', async ({ server, deviceOf }) => {
  const ana = await (await foundCompany(server)).hire();
  const page = await deviceOf(ana);
  await loseTheSky(page);
  await swipe(page, 'Clock in');
  await expectState(page, 'On shift');
  await expect(lastPunch(page)).toContainText('Finding your location…');
  await page.clock.fastForward(15_000);
  await expect(lastPunch(page)).toContainText(/Synced.*No location/);

  await swipe(page, 'Clock out');
  await expect(lastPunch(page)).toContainText('Finding your location…');
  // The new page could get a fix, but that would be of another moment.
  await page.reload();
  await expectState(page, 'Off');
  await page.clock.fastForward(16_000);
  await expect(lastPunch(page)).toContainText(/Clock out.*Synced.*No location/);
  expect(await ana.day('2026-03-02')).toMatchObject({
    flags: ['no_location'],
    punches: [{ lat: null }, { type: 'out', lat: null }],
  });
});

test('a lost reply and a second tab still make one punch each, and a reload keeps a half-typed note', async ({
  server,
  deviceOf,
}) => {
  const ana = await (await foundCompany(server)).hire();
  const page = await deviceOf(ana, DESKTOP);
  const other = await page.context().newPage();
  await other.goto('/');
  await expectState(other, 'Off');

  await page.context().route(UPLOAD, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.bringToFront();
  await swipe(page, 'Clock in');
  await expectState(other, 'On shift');
  await other.bringToFront();
  await swipe(other, 'Start break');
  await page.bringToFront();
  await expectState(page, 'On break');
  await expect(lastPunch(page)).toContainText(/Start break.*Synced/);
  expect(await punchesOf(ana)).toMatchObject([{ type: 'in' }, { type: 'break_start' }]);

  await page.getByLabel('Note', { exact: true }).fill('Half a thou');
  await page.reload();
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('Half a thou');
  await expect.poll(async () => (await punchesOf(ana))[0].note).toBe('Half a thou');
});

test('a punch that no longer fits is held, and a refused one stays for a retry', async ({ server, deviceOf }) => {
  const ana = await (await foundCompany(server)).hire();
  await ana.upload('in', at('06:00'));
  const page = await deviceOf(ana);
  await expect(lastPunch(page)).toContainText('Synced');
  await page.context().setOffline(true);
  await ana.upload('out', at('07:00'));
  await swipe(page, 'Start break');
  await page.context().setOffline(false);
  await expect(page.getByRole('main').getByText('Not allowed now')).toBeVisible();
  await expect(page.getByText(/a manager will review it/)).toBeVisible();
  await expectState(page, 'Off');

  const asStranger = (route) =>
    route.continue({ postData: route.request().postData().replace(ana.membershipId, crypto.randomUUID()) });
  await page.route(UPLOAD, asStranger, { times: 1 });
  await swipe(page, 'Clock in');
  await expect(page.getByRole('main').getByText('Not permitted')).toBeVisible();
  await expect(lastPunch(page)).toContainText(/Clock in.*Failed/);
  await expectState(page, 'Off');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(lastPunch(page)).toContainText(/Clock in.*Synced/);
  await expectState(page, 'On shift');
});

test('the installed app opens offline the next day, punches, and syncs later', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const ana = await (await foundCompany(server)).hire();
  await ana.work(at('08:00'), at('12:00'));
  const page = await deviceOf(ana, { ...PHONE, serviceWorkers: 'allow' });
  await expect(lastPunch(page)).toContainText('Synced');
  await page.evaluate(() => navigator.serviceWorker.ready);
  const kept = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => url).join(' ');
  });
  const loaded = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .join(' '),
  );
  expect(kept).toMatch(/\/index-\w+\.js/);
  expect(`${kept} ${loaded}`).not.toMatch(/\/(schedule|inbox|reports|members|crew|kiosk|open|__shared)-|\.wasm/);

  await page.context().setOffline(true);
  await travelTo(at('08:00', '03'));
  await page.reload();
  await swipe(page, 'Clock in');
  await expect(lastPunch(page)).toContainText(/Pending.*40\.41680/);
  for (const place of ['shifts', 'leave', 'alerts', 'settings']) {
    await page.goto(`/${place}`);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(new RegExp(place, 'i'));
  }
  await page.goto('/history');
  await expect(page.getByRole('list', { name: 'Days' })).toContainText('08:00 – 12:00');
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole('list', { name: 'Days' })).toContainText(/3 Mar.*On shift/);
  await expect(page.getByText('Pending', { exact: true })).toBeHidden();
  expect(await punchesOf(ana, '2026-03-03')).toMatchObject([{ type: 'in', state: 'counted', lat: 40.4168 }]);
});

test('a screen that was never loaded says so offline, and leaves Punch in reach', async ({ server, deviceOf }) => {
  const page = await deviceOf(await (await foundCompany(server)).hire({ role: 'team_lead' }));
  await expectState(page, 'Off');
  const scripts = [];
  await page.route('**/*.js', (route) => scripts.push(route));
  await page.getByRole('link', { name: 'Team' }).click();
  await expect(page.getByRole('main').getByRole('progressbar')).toBeVisible();
  await page.context().setOffline(true);
  for (const script of scripts) await script.abort();
  await expect(page.getByText('Try again once you are online.')).toBeVisible();
  await page.getByRole('link', { name: 'Punch' }).click();
  await swipe(page, 'Clock in');
  await expectState(page, 'On shift');
});
