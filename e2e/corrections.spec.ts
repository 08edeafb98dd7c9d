import { at, crew, iso, MONDAY } from '../apps/server/test/support/records.ts';
import { DESKTOP, expect, expectAccessible, test } from './support/index.ts';

test('acceptance 10: a lead changes a punch with a reason, and the old one stays in the history', async ({
  server,
  deviceOf,
}) => {
  const { lead, ana } = await crew(server);
  await ana.work(at('09:30'), at('17:00'));
  server.setClock(at('19:00'));
  const page = await deviceOf(lead, DESKTOP);
  await page.goto(`/record/${ana.membershipId}/${MONDAY}`);
  await page.getByRole('button', { name: /^09:30 Clock in/ }).click();
  const form = page.getByRole('dialog', { name: 'Correct the day' });
  const save = form.getByRole('button', { name: 'Save correction' });

  await form.getByLabel('Time of clock-in').fill('18:00');
  await expect(form.getByText(/impossible order/)).toBeVisible();
  await form.getByLabel('Reason').fill('Gate was locked');
  await save.click();
  await expect(form.getByText('This correction cannot be made.')).toBeVisible();

  await form.getByLabel('Time of clock-in').fill('09:00');
  await expect(form.getByRole('group', { name: 'Before' })).toContainText('7:30 worked');
  await expect(form.getByRole('group', { name: 'After' })).toContainText('8:00 worked+0:30');
  await form.getByLabel('Reason').fill('No');
  await save.click();
  await expect(form.getByText('Give a reason of at least 5 characters')).toBeVisible();
  await expectAccessible(page);
  await form.getByLabel('Reason').fill('Gate was locked');
  await save.click();

  await expect(form).toBeHidden();
  await expect(page.getByRole('group', { name: 'Worked 8:00' })).toBeVisible();
  await expect(page.getByText('Corrected', { exact: true })).toBeVisible();
  const punches = page.getByRole('list', { name: 'Punches' });
  await expect(punches.getByRole('listitem')).toHaveText([/09:00.*Correction by Leo Lead/, /09:30.*Voided/, /17:00/]);
  await expect(punches.getByText('09:30')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(page.getByRole('list', { name: 'Correction history' })).toHaveText(
    /Move clock-in from 09:30 to 09:00“Gate was locked”Changed by Leo Lead, 2 Mar, 19:0\d/,
  );
  expect(await ana.day(MONDAY)).toMatchObject({ firstIn: iso('09:00'), flags: ['corrected'] });
});

test('a night shift is requested offline, in the branch’s zone across a clock change, and then approved', async ({
  server,
  deviceOf,
}) => {
  const { lead, ana } = await crew(server);
  const saturday = '2026-10-24';
  server.setClock('2026-10-26T09:00:00+01:00');
  const phone = await deviceOf(ana, { viewport: { width: 360, height: 740 }, timezoneId: 'America/New_York' });
  await phone.goto(`/record/${ana.membershipId}/2026-10-25`);
  await expect(phone.getByText('No punches on this day')).toBeVisible();

  await phone.context().setOffline(true);
  await phone.getByRole('button', { name: 'Previous day' }).click();
  await expect(phone.getByText(/this day is not saved on this device/)).toBeVisible();
  await phone.getByRole('button', { name: 'Request correction' }).click();
  await phone.getByLabel('Time of clock-in').fill('20:00');
  await phone.getByLabel('Time of clock-out').fill('02:30');
  await expect(phone.getByLabel('Date of clock-out')).toHaveValue('2026-10-25');
  await phone.getByLabel('Reason').fill('My phone was flat');
  await phone.getByRole('button', { name: 'Send request' }).click();
  await expect(phone.getByText('Choose one of the two.')).toBeVisible();
  await phone.getByRole('radio', { name: 'After they went back' }).click();
  await expect(phone.getByRole('group', { name: 'After', exact: true })).toContainText('7:30 worked');
  await phone.getByRole('button', { name: 'Send request' }).click();
  const history = phone.getByRole('list', { name: 'Correction history' });
  await expect(history).toContainText('Not sent yetAdd clock-in at 20:00 Add clock-out at 25 Oct, 02:30');

  await phone.context().setOffline(false);
  await expect(history).toContainText('Requested by Ana Ruiz');

  const desk = await deviceOf(lead, DESKTOP);
  await desk.goto('/inbox');
  await desk.getByRole('row').getByText('Ana Ruiz').click();
  const request = desk.getByRole('list', { name: 'To review' });
  await expect(request.getByRole('group', { name: 'After' })).toContainText('+7:30');
  await request.getByLabel('Comment (optional)').fill('Seen on the gate log');
  await expectAccessible(desk);
  await request.getByRole('button', { name: 'Approve' }).click();
  await expect(desk.getByText('Nothing to review')).toBeVisible();

  await phone.reload();
  await expect(history).toHaveText(/Approved by Leo Lead, 26 Oct, 09:0\d“Seen on the gate log”/);
  expect(await ana.day(saturday)).toMatchObject({ workedMin: 450, lastOut: '2026-10-25T01:30:00.000Z' });
});
