import type { Page } from '@playwright/test';
import { DESKTOP, expect, expectAccessible, foundCompany, test } from './support/index.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').last().getByRole('button', { name, exact: true });

async function saveTimes(page: Page, start: string, end: string) {
  await page.getByLabel('Start', { exact: true }).fill(start);
  await page.getByLabel('End', { exact: true }).fill(end);
  await button(page, 'Save').click();
}

async function crew(server) {
  const company = await foundCompany(server);
  const lead = await company.hire({ name: 'Lena Lead', role: 'team_lead' });
  return { company, lead, ana: await company.hire({ name: 'Ana Ruiz' }), ben: await company.hire({ name: 'Ben Ito' }) };
}

test('a lead plans two weeks on a desktop', async ({ server, deviceOf }) => {
  const { company, lead, ana } = await crew(server);
  await company.hire({ name: 'Otto Elsewhere', teamId: await company.addTeam() });
  const page = await deviceOf(lead, DESKTOP);
  await page.goto('/schedule');
  const anasRow = page.getByRole('rowheader', { name: /Ana Ruiz/ });

  await test.step('a night shift shows its overtime, and refuses an overlap after midnight', async () => {
    await button(page, 'Add a shift for Ana Ruiz on Tue 3 Mar').click();
    await saveTimes(page, '22:00', '07:30');
    await expect(anasRow).toContainText('9:30 h1:30 overtime');
    await expect(page.getByText('Otto Elsewhere')).toBeHidden();

    await button(page, 'Add a shift for Ana Ruiz on Wed 4 Mar').click();
    await saveTimes(page, '07:00', '11:00');
    await expect(page.getByRole('alert')).toContainText('already has a shift at that time');
    await expectAccessible(page);
    await saveTimes(page, '12:00', '14:00');
  });

  await test.step('a day is split in two', async () => {
    await button(page, 'Ana Ruiz, Wed 4 Mar, 12:00 – 14:00').click();
    await button(page, 'Add another').click();
    await saveTimes(page, '18:00', '20:00');
    await expect(anasRow).toContainText('13:30 h');
  });

  await test.step('filling several people names what it skipped', async () => {
    await button(page, 'Add shifts').click();
    await page.getByRole('button', { name: /^People/ }).click();
    for (const name of ['Ana Ruiz', 'Ben Ito']) await page.getByRole('dialog').last().getByText(name).click();
    await inDialog(page, 'Done').click();
    await page.getByLabel('Start', { exact: true }).fill('09:00');
    await page.getByLabel('End', { exact: true }).fill('13:00');
    await button(page, 'Add 10 shifts').click();
    await expect(page.getByRole('dialog', { name: 'Added 9 shifts' })).toContainText(
      'Ana RuizWed 4 Mar, 09:00 – 13:00Overlaps another shift',
    );
    await button(page, 'Done').click();
    await expect(page.getByRole('rowheader', { name: /Total/ })).toContainText('49:30 h');
  });

  await test.step('the week is copied, and the copy undone', async () => {
    await button(page, 'Next week').click();
    await expect(anasRow).toHaveText('Ana Ruiz0:00 h');
    await button(page, 'Copy last week').click();
    await button(page, 'Copy shifts').click();
    await expect(page.getByRole('dialog', { name: 'Added 12 shifts' })).toBeVisible();
    await button(page, 'Undo').click();
    await expect(page.getByText('Deleted 12 shifts')).toBeVisible();
    await button(page, 'This week').click();
  });

  await test.step('a shift is repeated, and the week cleared', async () => {
    await button(page, 'Ana Ruiz, Tue 3 Mar, 22:00 – 07:30 +1 day').click();
    await button(page, 'Repeat').click();
    await button(page, 'Add 4 shifts').click();
    await button(page, 'Done').click();
    await button(page, 'Clear shifts').click();
    await button(page, 'Delete shifts').click();
    await expect(anasRow).toHaveText('Ana Ruiz0:00 h');
    const { shifts } = await ana.api.shifts.list({ ...ana.key, from: '2026-03-01', to: '2026-04-30' });
    expect(shifts.map(({ date }) => date)).toEqual(['2026-03-10', '2026-03-17', '2026-03-24']);
  });
});

test('a lead edits a day on a phone, through a loss of the network', async ({ server, deviceOf }) => {
  const { company, lead, ana, ben } = await crew(server);
  await company.schedule(ana, '2026-03-05', '09:00', '17:00');
  await company.schedule(ben, '2026-03-05', '06:00', '14:00');
  const page = await deviceOf(lead);
  await page.goto('/schedule');
  await page.getByRole('tab', { name: 'Thu 5, 2 people' }).click();

  await button(page, 'Ana Ruiz, Thu 5 Mar, 09:00 – 17:00').click();
  await page.context().setOffline(true);
  await saveTimes(page, '10:00', '18:30');
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await page.context().setOffline(false);
  await button(page, 'Save').click();
  await expect(button(page, 'Ana Ruiz, Thu 5 Mar, 10:00 – 18:30')).toBeVisible();

  await button(page, 'Ben Ito, Thu 5 Mar, 06:00 – 14:00').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete shift').click();
  await expect(page.getByRole('tab', { name: 'Thu 5, 1 person' })).toBeVisible();
});

test('an employee sees what is coming, also with no server, and subscribes to it', async ({ server, deviceOf }) => {
  const { company, ana } = await crew(server);
  await company.schedule(ana, '2026-03-02', '14:00', '22:00', 30);
  await company.schedule(ana, '2026-03-04', '22:00', '06:00');
  const page = await deviceOf(ana);
  await page.goto('/shifts');
  await expect(page.getByText('Today, Mon 2 Mar')).toBeVisible();
  await expect(page.getByRole('list', { name: 'After that' })).toContainText('Wed 4 Mar22:00 – 06:00 +1');

  await button(page, 'Make a calendar link').click();
  const url = await page.getByRole('textbox', { name: 'Calendar link' }).inputValue();
  expect(await (await fetch(url)).text()).toContain('DTSTART:20260302T130000Z');
  await expectAccessible(page);
  await button(page, 'Turn off').click();
  await inDialog(page, 'Turn off').click();
  await expect(button(page, 'Make a calendar link')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('14:00 – 22:00')).toBeVisible();
});
