import { DESKTOP, expect, foundCompany, swipe, test } from './support/index.ts';

const DATE = '2026-03-02';
const at = (time: string) => `${DATE}T${time}:00+01:00`;

test('acceptance 4: a clock-in at 09:07 flags the day, and alerts the employee and the lead', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const company = await foundCompany(server);
  const [ana, lead] = [await company.hire(), await company.hire({ name: 'Lena Lead', role: 'team_lead' })];
  await company.schedule(ana, DATE, '09:00', '17:00');
  await travelTo(at('09:07'));
  const phone = await deviceOf(ana);
  await swipe(phone, 'Clock in');
  await expect.poll(async () => (await ana.alerts()).map(({ kind }) => kind)).toEqual(['late']);

  await phone.getByRole('link', { name: 'History' }).click();
  await expect(phone.getByText('Late', { exact: true })).toBeVisible();
  await phone.getByRole('link', { name: /Alerts/ }).click();
  await expect(phone.getByRole('list', { name: 'Today' }).getByRole('listitem')).toHaveText([
    /You clocked in late.*New/,
  ]);

  const desk = await deviceOf(lead, DESKTOP);
  await desk.getByRole('link', { name: 'Alerts, 1 waiting' }).click();
  const row = desk.getByRole('row', { name: /Ana Ruiz clocked in late/ });
  await expect(row).toContainText('New');
  await row.click();
  await expect(desk).toHaveURL(`/record/${ana.membershipId}/${DATE}`);
  await desk.getByRole('link', { name: 'Alerts', exact: true }).click();
  await expect(row).toBeVisible();
  await expect(row).not.toContainText('New');
});

test('acceptance 5: past the check hour an open shift is flagged and alerted, in any company', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  const other = await foundCompany(server, { name: 'Borealis', timeZone: 'Asia/Tokyo' });
  const moonlighting = await other.place(ana);
  const phone = await deviceOf(ana);
  await phone.getByRole('button', { name: /Acme/ }).click();
  await swipe(phone, 'Clock in');
  await expect.poll(async () => (await ana.days(DATE)).length).toBe(1);
  await moonlighting.upload('in', `${DATE}T10:15:00+09:00`);
  await travelTo(at('23:00'));

  await phone.getByRole('link', { name: 'History' }).click();
  await expect(phone.getByText('Missing punch', { exact: true })).toBeVisible();
  await phone.getByRole('link', { name: /Alerts/ }).click();
  const alerts = phone.getByRole('button', { name: /You have a missing punch/ });
  await expect(alerts).toHaveCount(2);
  await phone.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(phone.getByText('New', { exact: true })).toHaveCount(0);
  await expect(phone.getByRole('link', { name: 'Alerts', exact: true })).toBeVisible();

  await alerts.filter({ hasText: 'Borealis' }).click();
  await expect(phone).toHaveURL(`/record/${moonlighting.membershipId}/${DATE}`);
  await expect(phone.getByText('10:15').first()).toBeVisible();
});
