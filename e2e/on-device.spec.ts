import { downloadedLines } from './support/download.ts';
import { expect, expectAccessible, PHONE, swipe, test } from './support/index.ts';
import { keptWhole } from './support/punching.ts';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('one person keeps their hours in the browser alone', async ({ device, travelTo }) => {
  const page = await device({ ...PHONE, serviceWorkers: 'allow' });
  const calls = [];
  await page.context().route('**/api/**', (route) => {
    calls.push(new URL(route.request().url()).pathname);
    return route.abort();
  });
  await page.goto('/');
  await button(page, 'Use on this device only').click();
  await expect(page.getByText('Your records live only here')).toBeVisible();
  await page.getByLabel('Your name').fill('Sole Müller');
  await page.getByLabel('Who you work for').fill('Myself');
  await expectAccessible(page);
  await button(page, 'Start').click();
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText(['Punch', 'History', 'Export', 'Settings']);

  await travelTo('2026-03-02T09:00:00+01:00');
  await swipe(page, 'Clock in');
  await expect(button(page, 'Clock out')).toBeVisible();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await travelTo('2026-03-02T18:30:00+01:00');
  await keptWhole(page);
  await page.context().setOffline(true);
  await page.reload();
  await swipe(page, 'Clock out');
  await expect(button(page, 'Clock in')).toBeVisible();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await expect(page.getByText('Offline', { exact: true })).toHaveCount(0);

  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Your records are open in another tab')).toBeVisible();
  await page.close();
  await button(secondTab, 'Try again').click();
  await expect(button(secondTab, 'Clock in')).toBeVisible();

  await secondTab.getByRole('link', { name: 'Settings' }).click();
  await secondTab.getByRole('button', { name: /Back to sign-in/ }).click();
  await button(secondTab, 'Use on this device only').click();
  await secondTab.getByRole('link', { name: 'Export' }).click();
  await button(secondTab, 'Generate').click();
  expect((await downloadedLines(secondTab)).slice(1)).toEqual([
    expect.stringMatching(/,Sole Müller,2026-03-02,09:00,18:3\d,9:[23]\d,8:00,1:[23]\d,$/),
  ]);
  expect(new Set(calls)).toEqual(new Set(['/api/v1/server']));
});
