import { expect, type Page } from '@playwright/test';

/** A time in Madrid on a day of March 2026, before the clocks change. */
export const at = (time: string, day = '02') => `2026-03-${day}T${time}:00+01:00`;

export const expectState = (page: Page, state: string) =>
  expect(page.getByRole('main').getByRole('status').getByText(state, { exact: true })).toBeVisible();

export const lastPunch = (page: Page) => page.getByRole('group', { name: 'Last punch' });

/** The names of the swipe tracks on offer. */
export const tracks = (page: Page) =>
  page
    .getByRole('button', { name: /^(Clock in|Start break|End break|Clock out)$/ })
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));

export const punchesOf = async (member, date = '2026-03-02') => (await member.day(date)).punches;

/** Waits until the browser keeps every screen offline, as it does for all but workers. */
export const keptWhole = (page: Page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.scriptURL)).toContain('?whole');
