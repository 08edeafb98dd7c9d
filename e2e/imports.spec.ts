import { DESKTOP, expect, expectAccessible, foundCompany, test } from './support/index.ts';

test('an admin moves in: members with cards, one with no e-mail, and punches that are then undone', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const company = await foundCompany(server);
  await travelTo('2026-03-11T10:00:00+01:00');
  const page = await deviceOf(company.owner, DESKTOP);
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  async function choose(name: string, ...lines: string[]) {
    const picker = page.waitForEvent('filechooser');
    await button('Choose a file').click();
    await (await picker).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
  }

  await page.goto('/workspace/members');
  await button('Invite').click();
  await button('Add without e-mail').click();
  await page.getByLabel('Name', { exact: true }).fill('Nora Vik');
  await page.getByLabel('Employee number').fill('007');
  await button('Add member').click();
  await page.getByRole('table').getByText('Nora Vik').click();
  await page.getByText('Give them an account').click();
  await button('Create invitation').click();
  await button('Done').click();

  await page.getByRole('link', { name: 'Import' }).click();
  await expect(page.getByText('No imports yet')).toBeVisible();
  await choose('staff.csv', 'Name;E-mail;Staff ID', 'Ana <Ruiz>;ana@example.test;001', 'Ben Cole;;002');
  await button('Import 2 members').click();
  await page.evaluate(() => Object.assign(window, { print() {} }));
  await button('Print invitation cards').click();
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('article')).toHaveText([/^Ana <Ruiz>ana@example.testScan to join Acme/]);
  await page.emulateMedia({ media: 'screen' });
  await button('Close').click();

  await page.getByRole('radio', { name: 'Punches' }).click();
  await choose(
    'march.csv',
    'Staff ID,Date,Start,Left at',
    '007,03/02/2026,9:00 AM,5:00 PM',
    '002,03/03/2026,9:00 AM,1:00 PM',
  );
  await expect(page.getByText('Line 1')).toBeVisible();
  await expectAccessible(page);
  await button('End: Not used').click();
  await page.getByRole('radio', { name: 'Left at' }).click();
  await expect(button('End: Left at')).toBeEnabled();
  await button(/^What does 03\/04 mean/).click();
  await page.getByRole('radio', { name: 'March 4: month first' }).click();
  await button('Import 4 punches').click();
  await expect(page.getByText('Imported 4 punches')).toBeVisible();
  const exported = async () => (await company.exportFile({ from: '2026-03-01', to: '2026-03-10' })).text;
  expect(await exported()).toContain('Nora Vik,2026-03-02,09:00,17:00,8:00');

  await button('Undo this import').click();
  await button('Take back').click();
  await expect(page.getByText('Taken back: 4 punches.')).toBeVisible();
  expect(await exported()).not.toContain('Nora Vik');
  await button('Close').click();
  await expectAccessible(page);
});
