import { readFile } from 'node:fs/promises';
import { DESKTOP, expect, expectAccessible, foundCompany, test } from './support/index.ts';

test('an admin traces removed minutes to their correction, and the worker sees it too', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const company = await foundCompany(server);
  const lead = await company.hire({ name: 'Leo Lead', role: 'team_lead' });
  const ana = await company.hire();
  const [clockIn, clockOut] = await ana.work('2026-03-02T09:00:00+01:00', '2026-03-02T17:00:00+01:00');
  const move = ({ id }, proposedType, time, reason) => ({
    ...{ ...ana.key, punchId: id, proposedType, reason },
    proposedTime: `2026-03-02T${time}:00+01:00`,
  });
  await lead.api.corrections.create(move(clockOut, 'out', '16:15', 'Left with the crew'));
  await ana.api.corrections.create(move(clockIn, 'in', '08:30', 'Opened the gate first'));
  await travelTo('2026-03-06T18:00:00+01:00');

  const page = await deviceOf(company.owner, DESKTOP);
  await page.getByRole('link', { name: 'Audit', exact: true }).click();
  await expect(page.getByText('Olga Owner created the company')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Corrections' }).click();
  await expect(page.getByRole('group', { name: 'Time removed 0:45' })).toBeVisible();
  await expect(page.getByRole('table', { name: 'Unanswered requests' })).toContainText(/Ana Ruiz.*Leo Lead4 days/);
  await expectAccessible(page);

  await page
    .getByRole('table', { name: 'Corrections by manager' })
    .getByRole('row', { name: /Leo Lead/ })
    .click();
  await page.reload();
  const rows = page.getByRole('table', { name: 'Trail' }).getByRole('row');
  await expect(rows).toHaveText([
    /When/,
    /Leo Lead corrected the punches of Ana Ruiz.*Left with the crew.*17:00 → 16:15/,
  ]);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download CSV: Trail' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('-45,Left with the crew');

  const phone = await deviceOf(ana);
  await phone.getByRole('link', { name: 'History' }).click();
  await phone.getByRole('button', { name: 'Changes to my records' }).click();
  await expect(phone.getByText('−0:45 worked')).toBeVisible();
  await expectAccessible(phone);
  await phone.getByRole('button', { name: 'Open 2 Mar 2026 for Ana Ruiz' }).first().click();
  await expect(phone).toHaveURL(/record\/.+\/2026-03-02/);
});
