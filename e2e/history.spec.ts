import { addDays } from '@timekeeping/rules';
import { DESKTOP, expect, expectAccessible, foundCompany, swipe, test } from './support';
import { at, expectState, lastPunch } from './support/punching.ts';

const figure = (page, name: string) =>
  page.getByRole('group', { name: 'Totals' }).getByRole('group', { name, exact: true });

test('acceptance 7: a period lists only its days, and the totals match them', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const ana = await (await foundCompany(server)).hire();
  // Twenty days up to 10 March. The last seven have an hour of overtime each.
  for (let day = 0; day < 20; day++) {
    const date = addDays('2026-02-19', day);
    await ana.work(`${date}T08:00:00+01:00`, `${date}T${day < 13 ? 14 : 17}:00:00+01:00`);
  }
  await travelTo(at('20:00', '10'));
  const page = await deviceOf(ana, DESKTOP);
  await page.getByRole('link', { name: 'History' }).click();
  const rows = page.getByRole('row').filter({ hasNotText: 'First in' });
  await expect(page.getByRole('radio', { name: '7d' })).toBeChecked();
  await expect(rows).toHaveCount(7);

  await page.getByRole('radio', { name: '14d' }).click();
  await expect(rows).toHaveCount(14);
  await expect(rows.first()).toContainText('10 Mar');
  await expect(rows.last()).toContainText('25 Feb');
  for (const name of ['Worked 105:00', 'Regular 98:00', 'Overtime 7:00'])
    await expect(figure(page, name)).toBeVisible();

  await rows.first().click();
  await expect(page.getByText('Tuesday, 10 March 2026')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Request correction' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('radio', { name: '30d' }).click();
  await expect(rows).toHaveCount(20);
  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(rows.last()).toContainText('1 Mar');
  await expect(page.getByRole('button', { name: 'Next month' })).toBeDisabled();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await expect(figure(page, 'Worked 60:00')).toBeVisible();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await expect(page.getByText('No attendance in this period.')).toBeVisible();
});

test('acceptance 8: nine and a half hours are 8:00 regular and 1:30 overtime', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const ana = await (await foundCompany(server)).hire();
  await ana.punch('in', at('08:00'));
  const page = await deviceOf(ana);
  await page.getByRole('link', { name: 'History' }).click();
  const row = page.getByRole('list', { name: 'Days' }).getByRole('button');
  await expect(row).toContainText('On shift');

  await page.getByRole('link', { name: 'Punch' }).click();
  await expectState(page, 'On shift');
  await travelTo(at('17:30'));
  await swipe(page, 'Clock out');
  await expect(lastPunch(page)).toContainText(/Clock out.*Synced/);

  await page.getByRole('link', { name: 'History' }).click();
  await expect(row).toContainText(/08:00 – 17:30.*Regular 8:00.*Overtime 1:30/);
  await expect(figure(page, 'Overtime 1:30')).toBeVisible();
  await expectAccessible(page);
  await row.click();
  await expect(page).toHaveURL(`/record/${ana.membershipId}/2026-03-02`);

  await page.goBack();
  await page.getByRole('button', { name: /^Missing a day/ }).click();
  await page.getByLabel('Date', { exact: true }).fill('2026-02-27');
  await page.getByRole('button', { name: 'Open day' }).click();
  await expect(page).toHaveURL(`/record/${ana.membershipId}/2026-02-27`);
});
