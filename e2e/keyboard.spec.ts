import type { Page } from '@playwright/test';
import { DESKTOP, expect, foundCompany, MADRID, test } from './support/index.ts';
import { expectState } from './support/punching.ts';

const focused = (page: Page) => page.locator(':focus');
const named = (page: Page, role, name: string | RegExp) => page.getByRole(role, { name, exact: true });

async function press(page: Page, ...keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Tabs on until the control has the focus, and checks that a ring shows it. */
async function tabTo(control) {
  await expect(control).toBeVisible();
  for (let stops = 0; stops < 60 && !(await control.evaluate((own) => own.matches(':focus'))); stops++) {
    await press(control.page(), 'Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'solid');
}

test('a keyboard alone punches, navigates, plans a shift and moves a map', async ({ server, deviceOf }) => {
  const company = await foundCompany(server);
  await company.hire();
  const page = await deviceOf(company.owner, { ...DESKTOP, reducedMotion: 'reduce' });

  await test.step('the first stop skips the sidebar, and Enter punches', async () => {
    await page.reload();
    await expectState(page, 'Off');
    await press(page, 'Tab');
    await expect(named(page, 'button', 'Skip to content')).toBeInViewport();
    await press(page, 'Enter');
    await expect(named(page, 'heading', 'Punch')).toBeFocused();
    await tabTo(named(page, 'button', 'Clock in'));
    await press(page, 'Enter');
    await expectState(page, 'On shift');
    await expect(page.locator('[role=status] [role=timer], [aria-live] [role=timer]')).toHaveCount(0);
  });

  await test.step('a new screen names the document and takes the focus', async () => {
    await tabTo(named(page, 'link', 'Schedule'));
    await press(page, 'Enter');
    await expect(named(page, 'heading', 'Schedule')).toBeFocused();
    await expect(page).toHaveTitle('Schedule · Timekeeping');
  });

  await test.step('arrows cross the grid, and a dialog keeps the focus and gives it back', async () => {
    await tabTo(named(page, 'button', 'Add a shift for Ana Ruiz on Mon 2 Mar'));
    await press(page, 'ArrowRight', 'ArrowDown');
    const cell = named(page, 'button', 'Add a shift for Olga Owner on Tue 3 Mar');
    await expect(cell).toBeFocused();
    await press(page, 'Enter');
    await tabTo(named(page.getByRole('dialog'), 'button', 'Save'));
    await press(page, 'Tab');
    await expect(named(page, 'button', 'Close')).toBeFocused();
    await press(page, 'Escape');
    await expect(cell).toBeFocused();
  });

  await test.step('arrows choose among chips and tabs, and a row hands the focus to its detail', async () => {
    await page.goto('/team');
    await tabTo(page.getByRole('row', { name: /Ana Ruiz/ }));
    await press(page, 'Enter');
    await expect(named(page, 'region', 'Details')).toBeFocused();
    await tabTo(page.getByRole('radio', { name: '7d' }));
    await press(page, 'ArrowRight');
    await expect(focused(page)).toBeChecked();
    await expect(page.getByRole('radio', { name: '7d' })).not.toBeChecked();
    await press(page, 'Escape');
    await expect(page.getByRole('row', { name: /Ana Ruiz/ })).toBeFocused();

    await page.goto('/reports');
    await tabTo(page.getByRole('tab').first());
    await press(page, 'ArrowLeft');
    await expect(page.getByRole('tab', { selected: true })).toHaveText('Punctuality');
    await expect(focused(page)).toHaveText('Punctuality');
  });

  await test.step('arrows move a map, and Enter puts the fence there', async () => {
    await page.goto(`/workspace/branches/${company.branchId}`);
    await page.getByRole('button', { name: /^Add site/ }).press('Enter');
    await named(page, 'button', 'Use where I am').press('Enter');
    await tabTo(page.getByRole('application', { name: 'Map' }));
    await press(page, 'ArrowUp', 'Enter');
    await expect.poll(async () => Number(await page.getByLabel('Latitude').inputValue())).toBeGreaterThan(MADRID.lat);
  });
});

test('a keyboard reaches every row of a long list, in order', async ({ server, deviceOf }) => {
  const company = await foundCompany(server);
  const page = await deviceOf(company.owner, DESKTOP);
  await page.route(/\/companies\/.+\/members(\?|$)/, async (route) => {
    const { members, ...rest } = await (await route.fetch()).json();
    const copy = (_, at) => ({ ...members[0], membershipId: `${at}`, name: `Person ${at + 1001}` });
    await route.fulfill({ json: { ...rest, members: Array.from({ length: 600 }, copy) } });
  });
  await page.goto('/workspace/members');
  await tabTo(page.getByRole('row', { name: /Person 1001/ }));
  await press(page, 'End');
  await expect(focused(page)).toContainText('Person 1600');
  for (let number = 1599; number > 1570; number--) {
    await press(page, number % 2 ? 'Shift+Tab' : 'ArrowUp');
    await expect(focused(page)).toContainText(`Person ${number}`);
  }
  await expect(focused(page)).toHaveAttribute('aria-rowindex', '572');
  await press(page, 'Home');
  await expect(focused(page)).toContainText('Person 1001');
});

test('a mouse that cannot drag punches with a click on each end of the track', async ({ server, deviceOf }) => {
  const company = await foundCompany(server);
  const page = await deviceOf(company.owner, DESKTOP);
  const track = named(page, 'button', 'Clock in');
  const end = { position: { x: (await track.boundingBox()).width - 20, y: 30 } };
  await track.dblclick(end);
  await expect(page.getByText('Slide all the way to the right')).toBeVisible();
  await track.click({ position: { x: 30, y: 30 } });
  await expectState(page, 'Off');
  await track.click(end);
  await expectState(page, 'On shift');
});
