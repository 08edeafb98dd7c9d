import { at, MONDAY } from '../apps/server/test/support/records.ts';
import { DESKTOP, expect, expectAccessible, foundCompany, PASSWORD, test } from './support/index.ts';

test('an auditor is invited, reads without a refusal or a coordinate, and is shut out after the last day', async ({
  server,
  device,
  deviceOf,
  travelTo,
}) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  await company.schedule(ana, MONDAY, '08:00', '12:00');
  await ana.work(at('08:00'), at('12:00'));
  await travelTo(at('13:00'));

  const admin = await deviceOf(company.owner, DESKTOP);
  await admin.goto('/workspace/auditors');
  await admin.getByRole('button', { name: 'Invite an auditor' }).click();
  await admin.getByLabel('Name', { exact: true }).fill('Ida Inspector');
  await admin.getByLabel('E-mail', { exact: true }).fill('ida@example.test');
  await admin.getByLabel('Last day').fill(MONDAY);
  await expectAccessible(admin);
  await admin.getByRole('button', { name: 'Create invitation' }).click();
  const link = await admin.getByRole('textbox', { name: 'Invitation link' }).inputValue();

  const desk = await device(DESKTOP);
  await desk.goto(link);
  await desk.getByLabel('Your name').fill('Ida');
  await desk
    .getByLabel(/password/i)
    .first()
    .fill(PASSWORD);
  await desk.getByRole('button', { name: 'Create account and join' }).click();
  await expect(desk.getByText('Until 2 Mar 2026')).toBeVisible();

  const refused: string[] = [];
  desk.on('response', (answer) => [403, 404].includes(answer.status()) && refused.push(answer.url()));
  const open = (name: string) => desk.getByRole('navigation').getByRole('link', { name, exact: true }).click();
  const noButton = (name: RegExp) => expect(desk.getByRole('button', { name })).toHaveCount(0);
  await open('People');
  await desk.getByRole('row', { name: /Ana Ruiz/ }).click();
  await expect(desk.getByText('Your access does not include locations.')).toBeVisible();
  await desk.getByRole('button', { name: 'Open the record' }).click();
  await expect(desk.getByRole('heading', { name: 'Punches' })).toBeVisible();
  await expect(desk.getByText('40.41680')).toHaveCount(0);
  await noButton(/Correct/);
  await open('Timesheets');
  await desk.getByRole('row', { name: /Ana Ruiz/ }).click();
  await expect(desk.getByRole('button', { name: /PDF/ })).toBeVisible();
  await noButton(/Approve|Lock/);
  await open('Schedule');
  await expect(desk.getByRole('row', { name: /Ana Ruiz/ })).toContainText('08:00');
  await noButton(/Add|Copy|Clear|Ana Ruiz/);
  await open('Audit');
  await expect(desk.getByText(/invited Ida Inspector as an auditor/)).toBeVisible();
  await open('Rules');
  await expect(desk.getByText(/Overtime/i).first()).toBeVisible();
  await open('Export');
  await desk.getByRole('button', { name: /Generate/ }).click();
  await expect(desk.getByRole('button', { name: /Download/ }).first()).toBeVisible();
  await open('People');
  await expect(desk.getByRole('row', { name: /Ana Ruiz/ })).toBeVisible();
  expect(refused).toEqual([]);

  await travelTo('2026-03-03T00:00:00+01:00');
  await expect(desk.getByText('Your access to the records of Acme ended on 2 Mar 2026')).toBeVisible({
    timeout: 20_000,
  });
  await expectAccessible(desk);

  await admin.reload();
  await admin.getByRole('button', { name: /Ida Inspector/ }).click();
  await admin.getByRole('switch', { name: /Coordinates/ }).click();
  await admin.getByRole('button', { name: 'Save' }).click();
  await expect(admin.getByText('Whole company · until 2 Apr 2026')).toBeVisible();
  await desk.getByRole('button', { name: /Check/ }).click();
  // Until the renewed access is in the device's cache, a fresh page opens on the workspace picker.
  await expect(async () => {
    await desk.goto(`/record/${ana.membershipId}/${MONDAY}`);
    await expect(desk.getByText('40.41680').first()).toBeVisible({ timeout: 5000 });
  }).toPass({ timeout: 30_000 });
});
