import { DESKTOP, expect, expectAccessible, foundCompany, MADRID, swipe, test } from './support';
import { at, expectState } from './support/punching.ts';

test('a job is suggested by its site, switched offline, and fixed on the record', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const company = await foundCompany(server);
  const { owner, companyId, branchId } = company;
  const ana = await company.hire();
  await owner.api.sites.create({ companyId, branchId, name: 'Plaza', ...MADRID, radiusM: 100 });
  await owner.api.workJobs.create({ companyId, name: 'Warranty calls', code: 'SVC' });

  const desk = await deviceOf(owner, DESKTOP);
  await desk.goto('/workspace/jobs');
  await desk.getByRole('button', { name: 'Add a job' }).click();
  await desk.getByLabel('Name', { exact: true }).fill('Fountain repair');
  await desk.getByRole('button', { name: /^Site/ }).click();
  await desk.getByRole('radio', { name: 'Plaza' }).click();
  await desk.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByRole('button', { name: /Fountain repair.*Plaza/ })).toBeVisible();

  const phone = await deviceOf(ana);
  await expect(phone.getByRole('button', { name: 'Choose a job' })).toBeVisible();
  await phone.context().setOffline(true);
  await swipe(phone, 'Clock in');
  await expectState(phone, 'On shift');
  await phone.getByRole('button', { name: 'Yes, work on Fountain repair' }).click();
  await travelTo(at('11:00'));
  await phone.getByRole('button', { name: /^Fountain repair since/ }).click();
  await phone.getByRole('radio', { name: /Warranty calls/ }).click();
  await expect(phone.getByRole('button', { name: 'Warranty calls since 11:00' })).toBeVisible();
  await expectAccessible(phone);
  await travelTo(at('13:00'));
  await swipe(phone, 'Clock out');
  await expect(phone.getByRole('button', { name: 'Choose a job' })).toBeVisible();
  await phone.context().setOffline(false);
  await expect.poll(async () => (await ana.day('2026-03-02')).jobs?.length, { timeout: 20_000 }).toBe(2);

  await desk.goto(`/record/${ana.membershipId}/2026-03-02`);
  await desk.getByRole('button', { name: /Warranty calls 11:00/ }).click();
  await desk.getByRole('button', { name: 'Job: Warranty calls' }).click();
  await desk.getByRole('radio', { name: /Fountain repair/ }).click();
  await desk.getByLabel('From', { exact: true }).fill('12:00');
  await desk.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByRole('button', { name: /Fountain repair 12:00 – 13:00/ })).toBeVisible();
  await expectAccessible(desk);
  const { jobs, workedMin } = await ana.day('2026-03-02');
  expect(jobs[0].minutes + jobs[1].minutes).toBe(workedMin);

  await desk.getByRole('button', { name: /^Worked/ }).click();
  await expect(desk.getByRole('dialog')).toContainText(/Jobs.*Fountain repair.*Warranty calls/);
});
