import { DESKTOP, expect, expectAccessible, foundCompany, swipe, test } from './support';
import { at, expectState, lastPunch, punchesOf, tracks } from './support/punching.ts';

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, hasTouch: true };

test('acceptance 1: clocking in starts the timer and shows the coordinates', async ({ server, deviceOf }) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  await company.schedule(ana, '2026-03-02', '08:00', '16:00');
  const page = await deviceOf(ana, SMALL_PHONE);
  await expectState(page, 'Off');
  await expect(page.getByRole('group', { name: 'Today’s shift 08:00 – 16:00' })).toBeVisible();
  await expect.poll(() => tracks(page)).toEqual(['Clock in']);

  await page.getByRole('button', { name: 'Add a note' }).click();
  await page.getByLabel('Note', { exact: true }).fill('<b>Van 3</b>');
  await page.getByRole('button', { name: 'Done' }).click();
  await swipe(page, 'Clock in');

  await expectState(page, 'On shift');
  await expect(page.getByRole('timer')).toHaveText(/^00:00:0\d$/);
  await expect(page.getByText(/^Clocked in at 08:0\d$/)).toBeVisible();
  await expect(lastPunch(page)).toContainText('40.41680, -3.70380 ±12 m');
  await expect(lastPunch(page)).toContainText('Synced');
  await expect.poll(() => tracks(page)).toEqual(['Start break', 'Clock out']);
  for (const name of ['Start break', 'Clock out', '<b>Van 3</b>']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
  }
  expect(await punchesOf(ana)).toMatchObject([{ type: 'in', lat: 40.4168, accuracyM: 12, note: '<b>Van 3</b>' }]);
  await expectAccessible(page);
});

test('acceptance 2: a break pauses the timer, on a new device that picked up the shift', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const ana = await (await foundCompany(server)).hire();
  await ana.punch('in', at('08:00'), { note: 'Loading bay' });
  await travelTo(at('09:00'));
  const page = await deviceOf(ana, DESKTOP);
  await expectState(page, 'On shift');
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('Loading bay');
  await expect(lastPunch(page)).toContainText('40.41680, -3.70380');

  await swipe(page, 'Start break');
  await expectState(page, 'On break');
  await expect.poll(() => tracks(page)).toEqual(['End break']);
  const stopped = await page.getByRole('timer').textContent();
  await expect(lastPunch(page)).toContainText(/Start break.*Synced/);
  await travelTo(Date.parse((await punchesOf(ana))[1].deviceTime) + 2 * 60_000);
  await expect(page.getByRole('timer')).toHaveText(stopped);

  await swipe(page, 'End break');
  await expectState(page, 'On shift');
  await expect(page.getByRole('timer')).toHaveText(/^01:00:\d\d$/);
  await expect(page.getByRole('group', { name: 'Breaks 2 min' })).toBeVisible();
});

test('acceptance 3: denied location blocks Clock in, but a running shift can end', async ({ server, deviceOf }) => {
  const ana = await (await foundCompany(server)).hire();
  await ana.upload('in', at('07:00'));
  const page = await deviceOf(ana, { ...SMALL_PHONE, permissions: [] });
  await expect(page.getByText(/You can still end this shift/)).toBeVisible();
  await swipe(page, 'Clock out');
  await expect(lastPunch(page)).toContainText(/Clock out.*Synced/);
  expect((await ana.day('2026-03-02')).flags).toContain('no_location');

  await expect(page.getByText(/Clocking in needs your location/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Clock in', exact: true })).toBeDisabled();
  await expectAccessible(page);

  await page.context().grantPermissions(['geolocation']);
  await expect(page.getByRole('button', { name: 'Clock in', exact: true })).toBeEnabled();
  await expect(page.getByText('Location is off')).toBeHidden();
});

test('acceptance 12: Punch and History show only the chosen branch', async ({ server, deviceOf, travelTo }) => {
  const company = await foundCompany(server);
  const north = await company.hire({ branchId: await company.addBranch({ name: 'North' }) });
  const south = await company.place(north, { branchId: await company.addBranch({ name: 'South' }) });
  await north.work(at('09:00', '03'), at('12:00', '03'));
  await south.work(at('09:00', '04'), at('14:00', '04'));
  await south.punch('in', at('08:00', '05'), { note: 'South gate' });
  await travelTo(at('10:00', '05'));

  const page = await deviceOf(north, DESKTOP);
  await page.getByRole('button', { name: /North/ }).click();
  await expect(page.getByText('You are clocked in at South')).toBeVisible();
  await expect(lastPunch(page)).toContainText('3 Mar, 12:00');
  await expect(page.getByRole('timer')).toBeHidden();
  await expect(page.getByText('South gate')).toBeHidden();
  expect(await tracks(page)).toEqual([]);
  await page.getByRole('link', { name: 'History' }).click();
  await expect(page.getByRole('row')).toHaveText([/Date/, /3 Mar/]);

  await page.getByRole('link', { name: 'Punch' }).click();
  await page.getByRole('button', { name: 'Switch to South' }).click();
  await expect(page.getByRole('timer')).toHaveText(/^02:00:/);
  await page.getByRole('link', { name: 'History' }).click();
  await expect(page.getByRole('row')).toHaveText([/Date/, /5 Mar/, /4 Mar/]);
});

test('a forgotten clock-out becomes a request, and the next shift starts afresh', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  await company.schedule(ana, '2026-03-02', '09:00', '17:00');
  await ana.punch('in', at('09:00'));
  await ana.punch('break_start', at('16:30'));
  await travelTo(at('08:00', '03'));
  const page = await deviceOf(ana, SMALL_PHONE);

  await expect(page.getByText('Still working, or forgot?')).toBeVisible();
  expect(await tracks(page)).toEqual([]);
  await page.getByRole('button', { name: 'Still working' }).click();
  await expect.poll(() => tracks(page)).toEqual(['End break']);

  await travelTo(at('09:30', '04'));
  await page.reload();
  await expect(page.getByText(/too long ago to clock out now/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Still working' })).toBeHidden();
  await page.getByRole('button', { name: 'Forgot' }).click();
  const time = page.getByLabel('Time', { exact: true });
  await expect(time).toHaveValue('17:00');
  await time.fill('16:00');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Choose a time after your last punch (2 Mar, 16:30).')).toBeVisible();
  await expectAccessible(page);
  await time.fill('17:00');
  await page.getByRole('button', { name: 'Send request' }).click();

  await expectState(page, 'Off');
  await swipe(page, 'Clock in');
  await expect(page.getByRole('timer')).toHaveText(/^00:00:/);
  await expect.poll(() => punchesOf(ana, '2026-03-04')).toMatchObject([{ restart: true, state: 'counted' }]);
  const [request] = (await ana.day('2026-03-02')).corrections;
  await company.owner.api.corrections.decide({ id: request.id, status: 'approved' });
  expect(await ana.day('2026-03-02')).toMatchObject({ workedMin: 450, breakMin: 30, flags: ['corrected'] });
});

test('a wrong clock and a plain-HTTP address are explained, and stop no punch', async ({ server, deviceOf }) => {
  const ana = await (await foundCompany(server)).hire();
  const page = await deviceOf(ana);
  await expectState(page, 'Off');
  await page.clock.setSystemTime(server.now() + 90 * 60_000);
  // Loopback always counts as secure, and the tests reach no other address.
  await page.addInitScript(() => Object.defineProperty(window, 'isSecureContext', { value: false }));
  await page.reload();
  await expect(page.getByText('It is 1 h 30 min ahead')).toBeVisible();
  await expect(page.getByText(/only to https:\/\/ addresses/)).toBeVisible();
  await swipe(page, 'Clock in');
  await expect(lastPunch(page)).toContainText(/Synced.*No location/);
});
