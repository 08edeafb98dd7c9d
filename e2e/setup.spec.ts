import type { Page } from '@playwright/test';
import { DESKTOP, expect, expectAccessible, foundCompany, MADRID, swipe, test } from './support/index.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const openSection = (page: Page, name: string) =>
  page.getByRole('navigation', { name: 'Workspace setup' }).getByRole('link', { name }).click();

async function choose(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}: `)).click();
  await page.getByRole('radio', { name: new RegExp(`^${option}`) }).click();
}

async function submit(page: Page, label = 'Save') {
  await button(page, label).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('the checklist takes an owner on a phone to the first punch, and goes away', async ({ server, deviceOf }) => {
  const { owner, companyId } = await foundCompany(server);
  const page = await deviceOf(owner);
  await page.goto('/workspace');
  await expect(page.getByText('0 of 4 done')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Name and fence/).click();
  await field(page, 'Name').fill('Sol');
  await button(page, 'Use where I am').click();
  await expect(field(page, 'Latitude')).toHaveValue(String(MADRID.lat));
  await field(page, 'Radius').fill('20');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a whole number from 50 to 2000')).toBeVisible();
  await field(page, 'Radius').fill('200');
  await expectAccessible(page);
  await submit(page);
  expect((await owner.api.companies.get({ companyId })).branches).toMatchObject([
    { name: 'Sol', geofenceLat: MADRID.lat, geofenceLng: MADRID.lng, geofenceRadiusM: 200 },
  ]);

  await button(page, /^Confirm the rules/).click();
  await button(page, 'Confirm rules').click();
  await expect(page.getByText('The rules were confirmed as they stood.')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Invite someone/).click();
  await field(page, 'E-mail').fill('ben@example.test');
  await button(page, 'Create invitation').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'The link as a QR code' })).toBeVisible();
  await expect(page.getByText(/set TIMEKEEPING_PUBLIC_URL/)).toBeVisible();
  await expectAccessible(page);
  await submit(page, 'Done');
  await expect(page.getByText('3 of 4 done')).toBeVisible();

  await button(page, /^Make the first punch/).click();
  await swipe(page, 'Clock in');
  await expect.poll(async () => (await owner.day('2026-03-02')).punches).toMatchObject([{ geofenceResult: 'inside' }]);
  const progress = page.waitForResponse(/\/progress$/);
  await page.goto('/workspace');
  expect(Object.values(await (await progress).json())).toEqual([true, true, true, true]);
  await expect(button(page, /^Members/)).toBeVisible();
  await expect(page.getByText('Get to your first punch')).toBeHidden();
});

test('an owner adds a branch, a site and a team, and moves and removes a member', async ({ server, deviceOf }) => {
  const { owner, companyId, hire } = await foundCompany(server);
  await hire({ name: 'Ana Müller' });
  const page = await deviceOf(owner, DESKTOP);
  await page.goto('/workspace/branches');

  await button(page, 'Add branch').click();
  await field(page, 'Name').fill('Venice');
  await button(page, /^Time zone: /).click();
  await page.getByRole('searchbox').fill('Los Angeles');
  await page.getByRole('radio', { name: /Los Angeles/ }).click();
  await expect(button(page, /California/)).toBeVisible();
  await submit(page);
  await button(page, /^Venice/).click();
  await button(page, 'Add site').click();
  await field(page, 'Name').fill('Pier');
  await field(page, 'Latitude').fill('33.9785');
  await field(page, 'Longitude').fill('-118.4683');
  await submit(page);
  await expect(button(page, /^Pier/)).toContainText('Within 150 m');
  const branchId = (await owner.api.companies.get({ companyId })).sites[0].branchId;
  expect((await owner.api.policies.get({ companyId, branchId })).policy.weeklyOvertimeAfterMin).toBe(2400);

  await openSection(page, 'Teams');
  await button(page, 'Add team').click();
  await field(page, 'Name').fill('Divers');
  await choose(page, 'Branch', 'Venice');
  await submit(page);
  await expect(button(page, /^Divers/)).toContainText('Venice · 0 members');

  await openSection(page, 'Members');
  await button(page, 'Invite').click();
  await field(page, 'E-mail').fill('ben@example.test');
  await choose(page, 'Role', 'Team lead');
  await choose(page, 'Team', 'No team');
  await expect(page.getByText(/^Without a team/)).toBeVisible();
  await button(page, 'Create invitation').click();
  await submit(page, 'Done');
  await expect(page.getByRole('row', { name: /ben@example.test/ })).toContainText('InvitedNo team');

  await page.getByRole('searchbox').fill('muller');
  await expect(page.getByRole('row')).toHaveCount(2);
  const ana = page.getByRole('row', { name: /Ana Müller/ });
  await ana.click();
  await button(page, 'Move to another branch').click();
  await expect(page.getByText(/history stays with Main/)).toBeVisible();
  await submit(page, 'Move');
  await expect(ana).toContainText('VeniceDivers');
  await ana.click();
  await button(page, 'Remove from Venice').click();
  await submit(page, 'Remove');
  await expect(page.getByText('Nobody matches')).toBeVisible();

  await page.getByRole('tab', { name: /Removed/ }).click();
  await ana.filter({ hasText: 'Venice' }).click();
  await button(page, /^Bring back/).click();
  await expect(field(page, 'Invitation link')).toHaveValue(/\/invite#token=/);
  await submit(page, 'Done');

  await openSection(page, 'Maps');
  await page.getByRole('radio', { name: 'Mapbox' }).click();
  await expect(page.getByText('The provider learns where people punch')).toBeVisible();
  await field(page, 'Mapbox public token').fill('sk.secret');
  await button(page, 'Save').click();
  await expect(page.getByText(/^Use a public token/)).toBeVisible();
  await expectAccessible(page);
});

test('an admin sees what a policy would have done to last month, then saves it', async ({ server, deviceOf }) => {
  server.setClock('2026-02-09T08:00:00+01:00');
  const { owner, companyId, hire } = await foundCompany(server);
  const ana = await hire();
  await ana.work('2026-02-10T08:00:00+01:00', '2026-02-10T17:00:00+01:00');
  server.setClock('2026-03-02T08:00:00+01:00');
  const page = await deviceOf(owner, DESKTOP);
  await page.goto('/workspace/policy');

  await button(page, 'Change rules').click();
  await button(page, 'Preview change').click();
  await expect(page.getByText('Nothing has changed yet.')).toBeVisible();
  await field(page, 'Worked in a day before overtime, hours').fill('7');
  await field(page, 'Worked in a day before overtime, minutes').fill('30');
  await page.getByRole('switch', { name: 'Weekly overtime' }).click();
  await page.getByLabel('Holds from').fill('2026-04-01');
  await expectAccessible(page);
  await button(page, 'Preview change').click();

  await expect(page.getByRole('dialog').getByRole('row', { name: /Ana Ruiz/ })).toContainText('8:00 → 7:301:00 → 1:30');
  await expectAccessible(page);
  await submit(page, 'Save change');
  await expect(page.getByText(/^Overtime starts after 7 h 30 min in a day\. Overtime starts after 40 h/)).toBeVisible();
  expect((await owner.api.policies.get({ companyId })).changes.at(-1)).toEqual({
    branchId: null,
    effectiveFrom: '2026-04-01',
    fields: { dailyOvertimeAfterMin: 450, weeklyOvertimeAfterMin: 2400 },
    inherit: [],
  });
});
