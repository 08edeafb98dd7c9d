import type { Page } from '@playwright/test';
import { DESKTOP, expect, expectAccessible, foundCompany, test } from './support/index.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('leave goes from the setup through a request and the inbox to the hub, the schedule and the record', async ({
  server,
  deviceOf,
}) => {
  const company = await foundCompany(server);
  const { owner } = company;
  const [ana, ben] = [await company.hire({ name: 'Ana Ruiz' }), await company.hire({ name: 'Ben Ito' })];
  await owner.api.leave.create({ ...ben.key, from: '2026-04-01', to: '2026-04-02', typeId: 'sick' });
  await owner.api.leave.create({ ...ben.key, from: '2026-03-31', to: '2026-03-31', part: 'second_half' });
  await company.schedule(ben, '2026-03-31', '09:00', '17:00');
  await company.schedule(ben, '2026-04-01', '09:00', '17:00');
  await company.schedule(ana, '2026-03-02', '06:00', '14:00', 30);
  const desk = await deviceOf(owner, DESKTOP);
  const phone = await deviceOf(ana);

  await test.step('an admin sets the allowance and takes the suggested holidays', async () => {
    await desk.goto('/workspace/leave');
    await desk.getByLabel('Days a year').fill('22');
    await button(desk, 'Save').click();
    await expect(desk.getByText('Saved')).toBeVisible();

    await desk.goto('/workspace/holidays');
    await button(desk, /Choose a calendar.*suggests Spain/).click();
    await button(desk, 'Save').click();
    await expect(button(desk, /^Good Friday/)).toBeVisible();
  });

  await test.step('a worker sees what a week would cost, and asks for it', async () => {
    await phone.goto('/leave');
    await button(phone, 'Request leave').click();
    await phone.getByLabel('First day').fill('2026-03-30');
    await phone.getByLabel('Last day').fill('2026-04-05');
    await expect(phone.getByText('Counts 4 days (32:00 h)')).toBeVisible();
    await expect(phone.getByText('Leaves 18 days in 2026')).toBeVisible();
    await phone.getByLabel('Note (optional)').fill('Easter with the family');
    await expectAccessible(phone);
    await button(phone, 'Send request').click();
    await expect(button(phone, 'Withdraw')).toBeVisible();
    await expectAccessible(phone);
  });

  await test.step('the inbox shows the balance and who else is away', async () => {
    await desk.goto('/inbox');
    const request = desk.getByRole('group', { name: 'Ana Ruiz' });
    await expect(request).toContainText(/Leaves 18 days in 2026.*Also away.*Ben Ito/);
    await expectAccessible(desk);
    await button(desk, /^Approve leave for Ana Ruiz/).click();
    await expect(request).toBeHidden();
  });

  await test.step('sick leave added by a manager takes the place of an absence', async () => {
    await desk.goto('/leave');
    await desk.getByRole('tab', { name: 'Team' }).click();
    await desk.getByText('Ana Ruiz').click();
    await button(desk, 'Add leave').click();
    await desk.getByRole('radio', { name: 'Sick leave' }).click();
    await button(desk, 'Save').click();
    await expect(desk.getByText('Sick leave · 1 day')).toBeVisible();
    await expectAccessible(desk);

    await desk.goto('/team');
    await expect(desk.getByRole('row', { name: /Ana Ruiz/ })).toContainText('On leave');
    await desk.goto('/schedule');
    await expect(desk.getByRole('row', { name: /Ana Ruiz/ })).toContainText('On leave');
    await expect(desk.getByText(/sick/i)).toBeHidden();
    for (let week = 0; week < 4; week++) await button(desk, 'Next week').click();
    await expect(desk.getByRole('columnheader', { name: /Good Friday/ })).toBeVisible();
    await expectAccessible(desk);

    await phone.goto('/history');
    await button(phone, /Sick leave.*7:30/).click();
    await expect(phone.getByText(/scheduled when the leave was approved. Paid under SICK/)).toBeVisible();
  });

  await test.step('the worker gives back the end of their week', async () => {
    await phone.goto('/leave');
    await button(phone, 'Cancel leave').click();
    await phone.getByLabel('Cancel from').fill('2026-04-02');
    await button(phone, 'Yes, cancel the leave').click();
    await expect(phone.getByText(/^Paid leave · 3 days/)).toBeVisible();
  });
});
