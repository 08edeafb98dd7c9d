import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { pagesOf } from '../apps/server/test/support/payroll.ts';
import { downloadedLines } from './support/download.ts';
import { DESKTOP, expect, expectAccessible, foundCompany, test } from './support/index.ts';

async function download(page: Page, button: Locator) {
  const [file] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return readFile(await file.path());
}

test('an admin exports a period and a team, and is told of unresolved days', async ({ server, deviceOf, travelTo }) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  const ben = await company.hire({ name: 'Ben Cole', teamId: await company.addTeam({ name: 'Crew' }) });
  await ana.work('2026-03-02T09:00:00+01:00', '2026-03-02T18:30:00+01:00');
  await ben.punch('in', '2026-03-08T09:00:00+01:00');
  await travelTo('2026-03-11T10:00:00+01:00');

  const page = await deviceOf(company.owner, DESKTOP);
  await page.getByRole('link', { name: 'Export' }).click();
  const generate = page.getByRole('button', { name: 'Generate' });
  await page.getByLabel('From', { exact: true }).fill('2025-12-08');
  await expect(page.getByText('That is 94 days. Choose at most 93.')).toBeVisible();
  await generate.click();
  await expect(page.getByText('Check the marked fields.')).toBeVisible();
  await page.getByLabel('From', { exact: true }).fill('2025-12-09');
  await expect(page.getByText('93 days. A file holds up to 93.')).toBeVisible();

  await page.getByRole('button', { name: 'Period: The dates below' }).click();
  await page.getByRole('radio', { name: 'Last week' }).click();
  await generate.click();
  await expect(page.getByText('1 day has flags to review')).toBeVisible();
  expect((await downloadedLines(page)).slice(1)).toEqual([
    `${ana.email},Ana Ruiz,2026-03-02,09:00,18:30,9:30,8:00,1:30,`,
    `${ben.email},Ben Cole,2026-03-08,09:00,,0:00,0:00,0:00,missing_punch`,
  ]);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Team: All teams' }).click();
  await page.getByRole('radio', { name: 'Crew' }).click();
  await generate.click();
  await expect(page.getByRole('region', { name: 'Your export' })).toContainText('Crew');
  expect((await downloadedLines(page)).slice(1)).toEqual([expect.stringContaining('Ben Cole')]);
  await expect(page.getByRole('table', { name: 'Recent exports' }).getByText('Ready')).toHaveCount(2);

  await page.getByRole('button', { name: 'Open the inbox' }).click();
  await expect(page).toHaveURL('/inbox');
});

test('a payroll file is refused until everyone, a leaver too, has an id and the codes are set', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  await ana.work('2026-03-02T09:00:00+01:00', '2026-03-02T18:30:00+01:00');
  await travelTo('2026-04-02T10:00:00+02:00');
  const phone = await deviceOf(ana);
  await phone.goto('/history');
  const pdf = await download(phone, phone.getByRole('button', { name: 'Timesheet as PDF' }));
  expect(await pagesOf(pdf)).toEqual([expect.stringContaining('Ana Ruiz')]);
  await phone.close();
  await company.owner.api.members.remove(ana.key);

  const page = await deviceOf(company.owner, DESKTOP);
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const MARCH = '/export?from=2026-03-01&to=2026-03-31';

  await page.goto(MARCH);
  await button('Format: Standard CSV').click();
  await page.getByRole('radio', { name: 'Paychex Flex' }).click();
  await button('Generate').click();
  await expect(page.getByRole('alert').filter({ hasText: 'no payroll id' })).toContainText('Ana Ruiz');
  await expect(button('Period: Last month')).toBeVisible();
  await expectAccessible(page);

  await button('Enter payroll ids').click();
  await page.getByRole('textbox', { name: 'Ana Ruiz (has left)' }).fill('007');
  await expectAccessible(page);
  await button('Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button('Open Payroll files').first().click();
  await page.getByLabel('Regular', { exact: true }).fill('Hourly');
  await page.getByLabel('Overtime', { exact: true }).fill('OT');
  await page.getByLabel('Paychex client id').fill('0042');
  await button('Save').click();
  await expect(page.getByText('1 person has none')).toBeVisible();
  await expect.poll(async () => (await company.owner.api.exports.settings(company)).paychexClientId).toBe('0042');
  await expectAccessible(page);

  await page.goto(MARCH);
  await expect(button('Format: Paychex Flex')).toBeVisible();
  await button('Generate').click();
  const lines = (await download(page, button('Download'))).toString().trimEnd().split('\r\n');
  expect(lines.slice(1)).toEqual(['0042,007,,,Hourly,,,8.00', '0042,007,,,OT,,,1.50']);
});
