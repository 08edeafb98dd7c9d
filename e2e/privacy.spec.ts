import { readFile } from 'node:fs/promises';
import { at, MONDAY } from '../apps/server/test/support/records.ts';
import { DESKTOP, expect, expectAccessible, foundCompany, test } from './support/index.ts';

test('a worker downloads their data, asks for deletion, and learns the outcome without an account', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  await ana.work(at('08:00'), at('12:00'));
  await travelTo(at('13:00'));

  const phone = await deviceOf(ana);
  await phone.goto('/settings');
  const download = phone.waitForEvent('download');
  await phone.getByRole('button', { name: /Download my data/ }).click();
  const { companies } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(companies).toMatchObject([{ name: 'Acme', days: [{ workedMin: 240 }] }]);

  await phone.getByRole('button', { name: /Request data deletion/ }).click();
  await phone.getByRole('button', { name: 'Send request' }).click();
  await expect(phone.getByText('An admin has yet to decide.')).toBeVisible();
  await expectAccessible(phone);

  const desk = await deviceOf(company.owner, DESKTOP);
  await desk.goto('/alerts');
  await desk.getByRole('row', { name: /Ana Ruiz asks for their data to be deleted/ }).click();
  await desk
    .getByRole('list', { name: 'Deletion requests' })
    .getByRole('button', { name: /Ana Ruiz/ })
    .click();
  await desk.getByRole('radio', { name: 'Erase' }).click();
  await desk.getByLabel('Reason', { exact: true }).fill('Done, as you have left');
  await expectAccessible(desk);
  await desk.getByRole('button', { name: 'Erase for good' }).click();
  await expect(desk.getByRole('list', { name: 'Deletion requests' })).toContainText(/Former member \w{6}Done/, {
    timeout: 20_000,
  });
  await expectAccessible(desk);

  await phone.reload();
  await phone
    .getByRole('button', { name: /Sign in/ })
    .first()
    .click();
  await phone.getByRole('button', { name: 'See your deletion request' }).click();
  await expect(phone.getByText('Done, as you have left')).toBeVisible();
  await expect(phone.getByText('under a pseudonym until 2 Mar 2030')).toBeVisible();
  await expectAccessible(phone);
});

test('an admin limits how long coordinates are kept, and erases a former member', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const company = await foundCompany(server);
  const { owner } = company;
  await owner.api.members.remove((await company.hire()).key);
  await owner.work(at('08:00'), at('12:00'));
  await travelTo(at('09:00', '2026-03-12'));

  const phone = await deviceOf(owner);
  await phone.goto('/workspace/privacy');
  await phone.getByRole('button', { name: /Erase a former member/ }).click();
  await phone.getByRole('button', { name: /^Former member/ }).click();
  await phone.getByRole('radio', { name: /Ana Ruiz/ }).click();
  await phone.getByLabel('Reason', { exact: true }).fill('Asked by letter');
  await expectAccessible(phone);
  await phone.getByRole('button', { name: 'Erase for good' }).click();
  await expect(phone.getByRole('list', { name: 'Deletion requests' })).toContainText('Asked by letter');

  await phone.getByRole('button', { name: /^Coordinates of punches/ }).click();
  await phone.getByRole('radio', { name: '7 days' }).click();
  await phone.getByRole('button', { name: 'Save' }).click();
  await phone.getByRole('button', { name: 'Erase older data' }).click();
  await expect.poll(async () => (await owner.day(MONDAY)).punches[0].lat, { timeout: 20_000 }).toBeNull();
  await phone.goto(`/record/${owner.membershipId}/${MONDAY}`);
  await expect(phone.getByText('Location no longer kept')).toHaveCount(2);
  await expect(phone.getByText('No location')).toHaveCount(0);
});
