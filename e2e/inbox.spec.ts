import { randomUUID } from 'node:crypto';
import { add, at, correct, crew, MONDAY, TUESDAY } from '../apps/server/test/support/records.ts';
import { DESKTOP, expect, expectAccessible, MADRID, PHONE, test } from './support/index.ts';

test('a lead clears the inbox in bulk on a desktop, and with one tap on a phone', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const { company, lead, ana } = await crew(server);
  const [bo, cy] = [await company.hire({ name: 'Bo Berg' }), await company.hire({ name: 'Cy Cole' })];
  await company.schedule(ana, MONDAY, '09:00', '17:00');
  await ana.punch('in', at('09:00'), { lat: null, lng: null });
  server.setClock(at('17:00'));
  const upload = (type: string, time: string, phoneClock: string) =>
    bo.api.punches.upload({
      sentAt: at(phoneClock),
      punches: [{ id: randomUUID(), ...bo.key, ...MADRID, type, deviceTime: at(time) }],
    });
  await upload('in', '09:00', '17:00');
  await upload('out', '17:45', '17:45');
  await correct(cy, cy, { addPunches: [add('out', '16:00')] });
  await travelTo(at('08:00', TUESDAY));

  const page = await deviceOf(lead, DESKTOP);
  await page.goto('/inbox');
  const row = (text: string) => page.getByRole('row').filter({ hasText: text });
  await expect(page.getByRole('radio', { name: 'All 5' })).toBeVisible();
  await expect(row('Uploaded late')).toContainText('was offline, clock right, arrived 8 h later');
  await expect(row('Device clock was wrong')).toContainText(
    'clock wrong by 45 min (ahead)Fix: Move clock-out from 17:45 to 17:00',
  );

  await row('Cy Cole').getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText(/Cy Cole, .*impossible order/)).toBeVisible();
  for (const text of ['Uploaded late', 'No location', 'Cy Cole']) await row(text).getByRole('checkbox').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Accept 2' }).click();
  await expect(page.getByRole('radio', { name: 'All 3' })).toBeVisible();
  await page.getByRole('button', { name: 'Reject 1' }).click();
  await page.getByLabel('Comment (optional)').fill('Add your clock-in too');
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(page.getByRole('radio', { name: 'All 2' })).toBeVisible();
  expect((await cy.day(MONDAY)).corrections).toMatchObject([{ status: 'rejected', comment: 'Add your clock-in too' }]);
  expect((await bo.day(MONDAY)).findings).toMatchObject([{ accepted: { by: 'Leo Lead' } }, { accepted: null }]);

  await page.setViewportSize(PHONE.viewport);
  const fix = (name: string) =>
    page.getByRole('listitem').filter({ hasText: name }).getByRole('button', { name: 'Apply fix' });
  await page.context().setOffline(true);
  await fix('Ana Ruiz').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached.');
  await expectAccessible(page);
  await page.context().setOffline(false);
  await fix('Ana Ruiz').click();
  await expect(fix('Ana Ruiz')).toBeHidden();
  await fix('Bo Berg').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect([(await ana.day(MONDAY)).workedMin, (await bo.day(MONDAY)).workedMin]).toEqual([480, 480]);
});
