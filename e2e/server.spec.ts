import { firstRunLink } from '@timekeeping/service';
import { expect, foundCompany, PHONE, signUp, test } from './support/index.ts';

test('only the operator finds the server’s page, and backs up from it', async ({ server, deviceOf }) => {
  const operator = await signUp(server, { setupToken: (await firstRunLink(server.service)).secret });
  await operator.api.companies.create({ name: 'Hosts', timeZone: 'Europe/Madrid' });
  const link = { name: /Server and backups/ };

  const admin = await deviceOf((await foundCompany(server)).owner);
  await admin.goto('/settings');
  await expect(admin.getByRole('heading', { name: 'About' })).toBeVisible();
  await expect(admin.getByRole('button', link)).toHaveCount(0);
  await admin.goto('/server');
  await expect(admin.getByText('This page is for the server’s operator')).toBeVisible();

  await server.service.backups.jobs['backup to folder'].run(server.service);
  server.setClock(server.now() + 60_000);
  const page = await deviceOf(operator, PHONE);
  await page.goto('/settings');
  await page.getByRole('button', link).click();
  const file = page.getByText(/timekeeping-\w+-\w+\.tar\.gz/);
  const first = await file.textContent();
  await expect(page.getByText('No copy leaves this server')).toBeVisible();
  await page.getByRole('button', { name: 'Back up now' }).click();
  await expect(file).not.toHaveText(first, { timeout: 30_000 });
  await expect(page.getByText('Good', { exact: true })).toBeVisible();
});
