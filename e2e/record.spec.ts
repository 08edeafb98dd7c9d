import type { Page } from '@playwright/test';
import { add, at, correct, crew, MONDAY } from '../apps/server/test/support/records.ts';
import { expect, MADRID, swipe, test } from './support/index.ts';

const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
const MARKUP = '<img src=x onerror="throw 1"><b>Roof</b> & {{name}} $t(title)';

/** Answers every request that is not for the test's own server, so that none leaves. */
async function interceptOutside(page: Page, serverUrl: string) {
  const outside = { urls: [] as string[], failing: false };
  await page.route(
    (url) => url.origin !== serverUrl,
    (route) => {
      outside.urls.push(route.request().url());
      return outside.failing ? route.abort() : route.fulfill({ contentType: 'image/png', body: PIXEL });
    },
  );
  return outside;
}

test('a record shows its note as text, and its map with no provider, with tiles and when tiles fail', async ({
  server,
  deviceOf,
}) => {
  const { company, companyId, owner, ana } = await crew(server);
  await owner.api.sites.create({ companyId, branchId: company.branchId, name: 'Yard', ...MADRID, radiusM: 100 });
  await ana.punch('in', at('09:00'), { note: MARKUP });
  await ana.punch('out', at('18:30'), { lat: 40.42, accuracyM: 30 });
  await correct(ana, ana, { addPunches: [add('in', '07:00'), add('out', '08:00')], reason: MARKUP });
  const page = await deviceOf(ana);
  const outside = await interceptOutside(page, server.url);
  const map = page.getByRole('img', { name: 'Map' });
  const credit = page.getByText('© OpenStreetMap contributors');

  await page.goto(`/record/${ana.membershipId}/${MONDAY}`);
  await expect(page.getByRole('group', { name: 'Overtime 1:30' })).toBeVisible();
  await expect(page.getByRole('button', { name: /18:30.*40\.42000, -3\.70380 ±30 m.*Outside the site/ })).toBeVisible();
  await expect(page.getByText(MARKUP, { exact: true })).toBeVisible();
  await expect(page.getByText(`“${MARKUP}”`)).toBeVisible();
  await expect(page.getByText('Yard radius 100 m')).toBeVisible();
  await expect(map.locator('svg')).toBeVisible();
  expect(outside.urls).toEqual([]);

  await owner.api.companies.update({ companyId, mapProvider: 'openstreetmap' });
  await page.reload();
  await expect(credit).toBeVisible();
  await expect(map.locator('img').first()).toHaveJSProperty('naturalWidth', 1);
  expect(outside.urls.filter((url) => !/^https:\/\/tile\.openstreetmap\.org\/\d+\/\d+\/\d+\.png$/.test(url))).toEqual(
    [],
  );

  outside.failing = true;
  await page.reload();
  await expect(page.getByText('The street map did not load.')).toBeVisible();
  await expect(page.getByText('40.42000, -3.70380', { exact: true })).toBeVisible();
  await expect(credit).toBeHidden();

  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(page.getByText('No punches on this day')).toBeVisible();
  await expect(page).toHaveURL(/\/2026-03-01$/);
});

test('one’s own record is there without the server, with the punch that is still on the device', async ({
  server,
  deviceOf,
}) => {
  const { ana } = await crew(server);
  await ana.punch('in', at('08:00'));
  server.setClock(at('12:00'));
  const page = await deviceOf(ana);
  const record = `/record/${ana.membershipId}/${MONDAY}`;
  const punches = page.getByRole('list', { name: 'Punches' }).getByRole('listitem');
  await expect(page.getByRole('button', { name: 'Clock out', exact: true })).toBeVisible();
  await page.goto(record);
  await expect(page.getByRole('group', { name: /Worked 0:00 \+4:0\d so far/ })).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await swipe(page, 'Clock out');
  await expect(page.getByRole('button', { name: 'Clock in', exact: true })).toBeVisible();
  await page.goto(record);
  await expect(page.getByText(/This is the day as it stood on 2 Mar, 12:0\d/)).toBeVisible();
  await expect(punches).toHaveText([/08:00Clock in/, /12:0\dClock out.*Pending on this device/]);
});
