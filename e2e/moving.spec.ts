import { DESKTOP, expect, expectAccessible, foundCompany, test } from './support';

test('a worker keeps their place on gaining a branch, and their history on leaving one', async ({
  server,
  deviceOf,
}) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  await ana.work('2026-03-02T08:00:00+01:00', '2026-03-02T17:30:00+01:00');
  const page = await deviceOf(ana);
  await page.getByRole('link', { name: 'History' }).click();
  const worked = page.getByRole('group', { name: 'Worked 9:30' });
  await expect(worked).toBeVisible();

  const north = await company.place(ana, { branchId: await company.addBranch() });
  const answered = page.waitForResponse((response) => response.url().endsWith('/me') && response.ok());
  await page.reload();
  await answered;
  await expect(worked).toBeVisible();
  await expect(page).toHaveURL('/history');

  await company.owner.api.members.remove(ana.key);
  await north.work('2026-03-02T20:00:00+01:00', '2026-03-02T21:00:00+01:00');
  await page.clock.fastForward('05:01');
  await page.getByRole('button', { name: 'Branch: North' }).click();
  await page.getByRole('radio', { name: /\(former\)/ }).click();
  await expect(worked).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Mon 2 Mar/ }).click();
  await expect(page.getByRole('button', { name: 'Request correction' })).toBeVisible();
});

test('an owner finds set-up from Punch, and lets a branch follow the company again', async ({ server, deviceOf }) => {
  const company = await foundCompany(server);
  const { owner, companyId } = company;
  const branchId = await company.addBranch();
  await owner.api.policies.change({ companyId, branchId, graceMin: 20 });
  const page = await deviceOf(owner, DESKTOP);
  await page.getByRole('button', { name: /Finish setting up/ }).click();
  await page.getByRole('button', { name: 'Hide the checklist' }).click();
  await page.getByRole('link', { name: 'Punch' }).click();
  await expect(page.getByRole('button', { name: 'Clock in', exact: true })).toBeVisible();
  await expect(page.getByText('Finish setting up')).toHaveCount(0);

  await page.goto('/workspace/policy');
  await page.getByRole('button', { name: /whole company/ }).click();
  await page.getByRole('radio', { name: 'North' }).click();
  await page.getByRole('button', { name: /^Follow the company/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByText(/Follows the company again/)).toBeVisible();
  await expect(page.getByText('Own rule')).toHaveCount(0);
  await owner.api.policies.change({ companyId, graceMin: 1 });
  expect((await owner.api.policies.get({ companyId, branchId })).policy.graceMin).toBe(1);
});
