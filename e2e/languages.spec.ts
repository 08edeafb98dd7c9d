import { expect, expectAccessible, foundCompany, PHONE, test } from './support/index.ts';

test('the language follows the device until one is picked, and works offline', async ({ device }) => {
  const page = await device({ ...PHONE, locale: 'de-AT', serviceWorkers: 'allow' });
  const submit = () => page.locator('input[type=password]').press('Enter');
  await page.goto('/sign-in');
  await submit();
  await expect(page.getByText('Geben Sie Ihr Passwort ein')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');

  await page.getByRole('button', { name: /Deutsch$/ }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByText('Escribe tu contraseña')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
  await submit();
  await expect(page.getByText('Escribe tu contraseña')).toBeVisible();
});

test('times and their pickers follow the chosen clock', async ({ server, deviceOf }) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  await company.schedule(ana, '2026-03-03', '09:00', '17:30');
  const page = await deviceOf(company.owner);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Time format: As on this device' }).click();
  await page.getByRole('radio', { name: '12 hours' }).click();

  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto('/schedule');
  await page.getByRole('button', { name: 'Ana Ruiz, Tue 3 Mar, 9a – 5:30p' }).click();
  await page.getByLabel('End, hours').selectOption({ label: '12' });
  await page.getByLabel('End, AM or PM').selectOption({ label: 'AM' });
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  const shifts = () => ana.api.shifts.list({ ...ana.key, from: '2026-03-03', to: '2026-03-03' });
  await expect.poll(shifts).toMatchObject({ shifts: [{ startLocal: '09:00', endLocal: '00:30' }] });
});
