import { DESKTOP, expect, expectAccessible, foundCompany, PASSWORD, signIn, swipe, test } from './support/index.ts';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function openSettings(phone) {
  await button(phone, 'More').click();
  await phone.getByRole('link', { name: 'Settings' }).click();
}

async function submitPassword(page, password, submit = 'Sign in') {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, submit).click();
}

test('a wrong password is refused, and the right one leads to the page that was wanted', async ({ server, device }) => {
  const ana = await (await foundCompany(server)).hire();
  const page = await device();
  await page.goto('/settings');
  await page.getByLabel('E-mail').fill(ana.email);
  await submitPassword(page, 'not the password');
  await expect(page.getByRole('alert')).toHaveText('Sign-in failed, try again');
  await expectAccessible(page);

  await page.route('**/api/**', (route) => route.abort());
  await submitPassword(page, PASSWORD);
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await page.unrouteAll();

  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  await page.goto('/sign-in?next=//elsewhere.invalid');
  await expect(page).toHaveURL('/');
  await page.goto('/export');
  await expect(page.getByRole('heading', { name: 'Not for your role' })).toBeVisible();
  await page.getByRole('link', { name: 'History' }).click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await openSettings(page);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await page.goto('/no/such/page');
  await button(page, 'Go to Punch').click();
  await expect(button(page, 'Clock in')).toBeVisible();
});

test('a reset link works once, and a device that it signs out keeps punching', async ({ server, device, deviceOf }) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  const phone = await deviceOf(ana);
  await expect(button(phone, 'Clock in')).toBeVisible();
  const { url } = await company.owner.api.accounts.issuePasswordReset(ana.key);

  const laptop = await device(DESKTOP);
  async function reset() {
    await laptop.goto(url);
    await laptop.getByLabel('New password').fill('a brand new password');
    await laptop.keyboard.press('Enter');
  }
  await reset();
  await expect(button(laptop, 'Clock in')).toBeVisible();
  await reset();
  await expect(laptop.getByRole('alert')).toContainText('expired or was already used');

  await swipe(phone, 'Clock in');
  await expect(button(phone, 'Clock out')).toBeVisible();
  await button(phone, 'Sign in again').click();
  await submitPassword(phone, 'a brand new password');
  await expect(phone.getByText('Synced', { exact: true })).toBeVisible();

  await openSettings(phone);
  await button(phone, 'Change password').click();
  await phone.getByLabel('Current password').fill('a brand new password');
  await phone.getByLabel('New password').fill(PASSWORD);
  await button(phone, 'Save').click();
  await expect(phone.getByText('Password changed')).toBeVisible();
  await server.anonymous.api.accounts.signIn({ email: ana.email, password: PASSWORD });
});

test('signing out keeps a waiting punch for its owner and shows the next person nothing', async ({
  server,
  deviceOf,
}) => {
  const company = await foundCompany(server, { name: 'Secret Works' });
  const ana = await company.hire();
  const ben = await (await foundCompany(server)).hire({ name: 'Ben Cole' });
  const page = await deviceOf(ana);
  await page.route('**/api/v1/punches', (route) => route.abort());
  await swipe(page, 'Clock in');
  await expect(button(page, 'Clock out')).toBeVisible();
  await openSettings(page);
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 punch or request has not been sent')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(page).toHaveURL('/sign-in');
  await page.unrouteAll();

  await page.getByLabel('E-mail').fill(ben.email);
  await submitPassword(page, PASSWORD);
  await expect(button(page, 'Clock in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Secret Works|Ana Ruiz/);
  expect(await ana.days('2026-03-02')).toEqual([]);

  await openSettings(page);
  await button(page, 'Sign out').click();
  await signIn(page, ana);
  await expect.poll(() => ana.days('2026-03-02')).toHaveLength(1);
});

test('someone with an account accepts an invitation, and then has two workspaces', async ({ server, device }) => {
  const ana = await (await foundCompany(server)).hire();
  const second = await foundCompany(server, { name: 'Borealis' });
  const { url } = await second.invite({ email: ana.email, role: 'team_lead' });
  const page = await device();
  await page.goto(url);
  await expect(button(page, 'Open in the app')).toBeVisible();
  await button(page, 'I already have an account').click();
  await submitPassword(page, PASSWORD, 'Sign in and join');
  await expect(page.getByRole('link', { name: 'Team' })).toBeVisible();

  await page.goto('/workspaces');
  await expect(page.getByRole('button', { name: /Borealis › Main/ })).toContainText('Team lead');
  await page.getByRole('button', { name: /Acme › Main/ }).click();
  await expect(button(page, 'Clock in')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Team' })).toBeHidden();

  await page.goto(url);
  await expect(page.getByRole('heading', { name: 'This invitation no longer works' })).toBeVisible();
});
