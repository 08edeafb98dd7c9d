import { clientFor, refusal } from '../apps/server/test/support/client.ts';
import { startProvider } from '../apps/server/test/support/oidc.ts';
import { startTestServer } from '../apps/server/test/support/server.ts';
import { authenticatorApp, enrol } from '../apps/server/test/support/two-step.ts';
import { DESKTOP, expect, expectAccessible, foundCompany, PASSWORD, test, uniqueEmail } from './support/index.ts';

const button = (within, name: string | RegExp) => within.getByRole('button', { name, exact: true });
const inDialog = (page, name: string) => button(page.getByRole('dialog'), name);

async function givePassword(page, { email }) {
  await page.goto('/sign-in');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
}

test('a company requires two steps, and a lead enrols, recovers and signs a lost device out', async ({
  server,
  device,
  deviceOf,
}) => {
  const company = await foundCompany(server);
  const lead = await company.hire({ name: 'Leo Lead', role: 'team_lead' });
  const { nextCode } = await enrol(server, company.owner);

  const admin = await device(DESKTOP);
  await givePassword(admin, company.owner);
  await admin.getByLabel('Six-digit code').fill(nextCode());
  await inDialog(admin, 'Continue').click();
  await admin.waitForURL('/');
  await admin.goto('/workspace/security');
  await admin.getByRole('switch').click();
  await button(admin, 'Require it').click();
  await expect(admin.getByText('Held back')).toBeVisible();

  const phone = await deviceOf(lead);
  await expect(phone.getByText(/Acme requires two-step sign-in/)).toBeVisible();
  await expect(button(phone, 'Clock in')).toBeEnabled();
  await button(phone, 'Set up').click();
  await expect(phone.getByText('This device')).toBeVisible();
  await button(phone, 'Set up').click();
  await phone.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await inDialog(phone, 'Continue').click();
  const secret = await phone.getByLabel('Setup key', { exact: true }).inputValue();
  await phone.getByLabel('Six-digit code').fill(authenticatorApp(server, secret)());
  await expectAccessible(phone);
  await inDialog(phone, 'Turn on').click();
  const recoveryCode = await phone
    .getByText(/^(\w{4}-){3}\w{4}$/)
    .first()
    .textContent();
  await inDialog(phone, 'I have saved them').click();
  await expect(phone.getByRole('link', { name: /^Team/ })).toBeVisible();

  const laptop = await device({ ...DESKTOP, colorScheme: 'dark' });
  await givePassword(laptop, lead);
  await laptop.getByLabel('Six-digit code').fill('12345');
  await inDialog(laptop, 'Continue').click();
  await expect(laptop.getByText(/That code is wrong/)).toBeVisible();
  await inDialog(laptop, 'Use a recovery code').click();
  await laptop.getByLabel('Recovery code').fill(recoveryCode);
  await inDialog(laptop, 'Continue').click();
  await laptop.getByRole('link', { name: 'Settings' }).click();
  await laptop.getByRole('button', { name: /^Security/ }).click();
  await expect(laptop.getByText('9 codes left')).toBeVisible();
  await expectAccessible(laptop);
  await button(laptop, /^Sign out Chrom/).click();
  await button(laptop, 'Sign out').click();
  await expect(button(laptop, /^Sign out Chrom/)).toHaveCount(0);
  await phone.reload();
  await expect(phone.getByText(/Your sign-in has ended/)).toBeVisible();
  await expect(admin.getByText('Saved')).toHaveCount(0);
  await expectAccessible(admin);
});

test('an admin makes a key, sees its use and revokes it, and the reference loads from the server alone', async ({
  server,
  deviceOf,
}) => {
  const { owner, companyId } = await foundCompany(server);
  const page = await deviceOf(owner);
  await page.goto('/workspace/api-keys');
  await button(page, 'New key').click();
  await page.getByLabel('Name', { exact: true }).fill('Payroll');
  await inDialog(page, 'Make key').click();
  await expect(page.getByText('Choose at least one')).toBeVisible();
  await page.getByRole('checkbox', { name: /Read timesheets/ }).click();
  await expectAccessible(page);
  await inDialog(page, 'Make key').click();
  const { api } = clientFor(server.url, await page.getByLabel('API key', { exact: true }).inputValue());
  expect((await api.status.list({ companyId })).members).toHaveLength(1);

  await page.reload();
  await expect(page.getByText(/^Last used/)).toBeVisible();
  await page.setViewportSize(DESKTOP.viewport);
  await button(page, 'Revoke Payroll').click();
  await button(page, 'Revoke').click();
  await expect(button(page, 'Revoke Payroll')).toHaveCount(0);
  expect(await refusal(api.status.list({ companyId }))).toBe('401 KEY_REFUSED');

  const complaints: string[] = [];
  page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
  await page.goto('/api/v1/docs');
  await page.getByText('Invite someone; inviting again').first().click();
  await expect(page.getByText('Open to API keys with the scope members.')).toBeVisible();
  expect(complaints).toEqual([]);
});

const withProvider = test.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  async server({}, use) {
    const provider = await startProvider();
    const server = await startTestServer({ env: provider.env });
    provider.serve(server);
    await use(server);
    await Promise.all([server.close(), provider.close()]);
  },
});

withProvider(
  'single sign-on admits by an invitation or a link, and never by an address',
  async ({ server, device }) => {
    const { owner, invite } = await foundCompany(server);
    async function signInAtProvider(page, action: string, login: string) {
      await button(page, action).click();
      await page.getByLabel('Login').fill(login);
      await button(page, 'Continue').click();
    }

    const newcomer = await device();
    await newcomer.goto((await invite({ email: uniqueEmail() })).url);
    await signInAtProvider(newcomer, 'Continue with Acme ID', 'sol');
    await expect(button(newcomer, 'Clock in')).toBeVisible();

    const page = await device();
    await page.goto('/sign-in');
    await signInAtProvider(page, 'Continue with Acme ID', owner.email.split('@')[0]);
    await expect(page.getByText(/No account is linked/)).toBeVisible();
    await expectAccessible(page);

    await givePassword(page, owner);
    await page.waitForURL('/');
    await page.goto('/security');
    // The provider remembers who is signed in there.
    await button(page, 'Link Acme ID').click();
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await button(page, 'Link').click();
    await expect(button(page, 'Unlink')).toBeVisible();

    const { nextCode } = await enrol(server, owner);
    await page.reload();
    await button(page, 'Sign in again').click();
    await button(page, 'Continue with Acme ID').click();
    await page.getByLabel('Six-digit code').fill(nextCode());
    await inDialog(page, 'Continue').click();
    await expect(page.getByText('10 codes left')).toBeVisible();
  },
);
