import { readFile } from 'node:fs/promises';
import { DESKTOP, expect, foundCompany, test } from './support/index.ts';

test('a manager sees hours, coming overtime and punctuality, and downloads one', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  const ben = await company.hire({ name: 'Ben Cole', teamId: await company.addTeam({ name: 'Crew' }) });
  for (const member of [ana, ben]) await company.schedule(member, '2026-03-02', '09:00', '17:00');
  await company.schedule(ana, '2026-03-12', '08:00', '18:00');
  await ana.work('2026-03-02T09:30:00+01:00', '2026-03-02T19:00:00+01:00');
  await ben.work('2026-03-09T09:00:00+01:00', '2026-03-09T12:00:00+01:00');
  await travelTo('2026-03-11T10:00:00+01:00');

  const page = await deviceOf(company.owner, DESKTOP);
  await page.getByRole('link', { name: 'Reports' }).click();
  await expect(
    page.getByRole('img', { name: /8 weeks, with 12:30 worked.*2 Mar had the most overtime: 1:30/ }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Table: Hours by team' }).click();
  await expect(page.getByRole('table', { name: 'Hours by team' }).getByRole('row', { name: /Crew/ })).toContainText(
    '3:00',
  );

  await page.getByRole('tab', { name: 'Overtime ahead' }).click();
  await expect(page.getByRole('img', { name: /Ana Ruiz: \+2:00 from Thu 16:00/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Against schedule' }).click();
  await expect(page.getByRole('group', { name: 'Difference -3:30' })).toBeVisible();

  await page.getByRole('tab', { name: 'Punctuality' }).click();
  await expect(page.getByRole('group', { name: 'Late 50% 1 day' })).toBeVisible();
  await page.getByRole('button', { name: 'Team: All teams' }).click();
  await page.getByRole('radio', { name: 'Crew' }).click();
  await page.reload();
  await expect(page.getByRole('group', { name: 'Absent 100% 1 day' })).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download CSV: Punctuality by person' }).click();
  const file = await download;
  expect(file.suggestedFilename()).toBe('punctuality-by-person_2026-01-19_2026-03-11.csv');
  const lines = (await readFile(await file.path(), 'utf8')).trimEnd().split('\r\n');
  expect(lines.slice(1)).toEqual([expect.stringMatching(/^Ben Cole,.+,Crew,0,0,1$/)]);

  await page.getByRole('button', { name: 'Team: Crew' }).click();
  await page.getByRole('radio', { name: 'All teams' }).click();
  await expect(page.getByRole('group', { name: 'Late 50% 1 day' })).toBeVisible();
});
