import type { Page } from '@playwright/test';
import { DESKTOP, expect, expectAccessible, foundCompany, PHONE, swipe, test } from './support/index.ts';
import { at, expectState } from './support/punching.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first();

test('Punch warns of a break and of the rest, offline, and never stops a swipe', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const ana = await (await foundCompany(server, { preset: 'de' })).hire();
  await ana.punch('in', at('15:00'));
  const page = await deviceOf(ana);
  await expectState(page, 'On shift');
  await page.context().setOffline(true);
  async function wait(time: string, day?: string) {
    await travelTo(at(time, day));
    await page.clock.fastForward('01:00');
  }

  await wait('20:40');
  await expect(page.getByText('Take a break by 21:00')).toBeVisible();
  await expectAccessible(page);
  await wait('21:59');
  await expect(page.getByText('A break was due at 21:00')).toBeVisible();
  await swipe(page, 'Clock out');
  await expectState(page, 'Off');
  await wait('07:00', '03');
  await expect(page.getByText(/Your rest runs until 09:0\d/)).toBeVisible();
  await swipe(page, 'Clock in');
  await expectState(page, 'On shift');
});

test('an admin sets contract hours and limits; the worker sees the balance and the warnings', async ({
  server,
  deviceOf,
}) => {
  const company = await foundCompany(server, { preset: 'de' });
  const ana = await company.hire();
  await ana.work(at('13:00'), at('23:45'));
  await ana.work(at('08:00', '03'), at('14:00', '03'));
  await company.schedule(ana, '2026-03-05', '06:00', '17:00', 30);
  server.setClock(at('09:00', '04'));
  const desk = await deviceOf(company.owner, DESKTOP);

  await test.step('the inbox and the schedule give the figures', async () => {
    await desk.goto('/inbox');
    await expect(desk.getByText('8 h 15 min of rest before this day; the minimum is 11 h.')).toBeVisible();
    await desk.goto('/schedule');
    await expect(desk.getByText('Long day')).toBeVisible();
    await button(desk, /^Ana Ruiz, Thu 5 Mar/).click();
    await expect(desk.getByText('30 min of break; 45 min is due after 9 h of work.')).toBeVisible();
    await expectAccessible(desk);
  });

  await test.step('a limit is changed', async () => {
    await desk.goto('/workspace/policy');
    await button(desk, 'Change rules').click();
    await desk.getByLabel('Shortest rest, hours').fill('12');
    await button(desk, 'Preview change').click();
    await button(desk, 'Save change').click();
    await expect(desk.getByRole('dialog')).toBeHidden();
    await expect(desk.getByText('Less than 12 h of rest between two days gets a warning.').first()).toBeVisible();
  });

  await test.step('contract hours start with a debt', async () => {
    await desk.goto('/workspace/members');
    await desk.getByText('Ana Ruiz').click();
    await button(desk, 'Contract hours').click();
    await button(desk, 'Set contract hours').click();
    await desk.getByLabel('Holds from').fill('2026-03-02');
    await desk.getByLabel('Opening balance, hours').fill('2');
    await desk.getByRole('radio', { name: 'Take from the balance' }).click();
    await expectAccessible(desk);
    await button(desk, 'Save').click();
    await expect(desk.getByText('40:00 a week')).toBeVisible();
  });

  const phone = await deviceOf(ana, PHONE);
  await phone.goto('/history');
  await expect(phone.getByText('Short rest')).toBeVisible();
  await button(phone, /Contract balance/).click();
  await expect(phone.getByText('16:45 worked − 16:00 target − 2:00 entered = -1:15')).toBeVisible();
  await expectAccessible(phone);
  await phone.goto(`/record/${ana.membershipId}/2026-03-02`);
  await expect(phone.getByText('10 h 45 min worked; the limit for a day is 10 h.')).toBeVisible();
  await button(phone, /Night 0:45/).click();
  await expect(phone.getByText('23:00 – 23:45 · 0:45')).toBeVisible();
  await expectAccessible(phone);
});
