import { downloadedLines } from './support/download.ts';
import { DESKTOP, expect, expectAccessible, foundCompany, test } from './support/index.ts';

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

  await page.getByRole('radio', { name: 'Last week' }).click();
  await generate.click();
  await expect(page.getByText('1 day has unresolved flags')).toBeVisible();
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
