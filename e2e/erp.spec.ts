import { PRIVATE_TARGETS, startErp } from '../apps/server/test/support/erp.ts';
import { startTestServer } from '../apps/server/test/support/server.ts';
import { test as base, DESKTOP, expect, expectAccessible, foundCompany, PHONE } from './support/index.ts';

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  async server({}, use) {
    const server = await startTestServer({ env: PRIVATE_TARGETS });
    server.setClock('2026-03-02T08:00:00+01:00');
    await use(server);
    await server.close();
  },
  // biome-ignore lint/correctness/noEmptyPattern: as above
  async erp({}, use) {
    const erp = await startErp();
    await use(erp);
    erp.close();
  },
});

test('an admin connects an ERP, sends the past, replays what it refused, and disconnects', async ({
  server,
  erp,
  deviceOf,
}) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  await ana.work('2026-03-02T09:00:00+01:00', '2026-03-02T13:00:00+01:00');
  const page = await deviceOf(company.owner, DESKTOP);
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last().click();
  const soon = { timeout: 15_000 };

  await page.goto('/workspace/erp');
  await page.getByLabel('Address').fill('erp');
  await press('Connect');
  await expect(page.getByText('Enter an address like')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Address').fill(erp.url);
  await press('Connect');
  const secret = await page.getByRole('textbox', { name: 'Signing secret' }).inputValue();
  await press('I have copied it');
  await press('Send a test');
  await expect(page.getByText('The ERP took the test')).toBeVisible();
  expect(erp.take(secret)).toMatchObject([{ type: 'test' }]);

  erp.answer = ({ type }) => (type === 'punch' ? 422 : 204);
  await press('Send existing records');
  await press('Send');
  await expect(page.getByText('Refused (422).')).toHaveCount(2, soon);
  await expect(page.getByText('Some records were refused')).toBeVisible(soon);
  await expectAccessible(page);

  await page.setViewportSize(PHONE.viewport);
  erp.answer = () => 204;
  await page.getByRole('radio', { name: 'Error' }).click();
  await press(/^Replay Clock in/);
  await expect(page.getByText('Refused (422).')).toHaveCount(1);
  await press('Replay all');
  await expect(page.getByText('Up to date')).toBeVisible(soon);
  expect(erp.take(secret).map(({ kind, workedMin }) => kind ?? workedMin)).toEqual(['in', 'out', 240, 'in', 'out']);

  await press('Disconnect');
  await press('Disconnect');
  await expect(page.getByRole('button', { name: 'Connect', exact: true })).toBeVisible();
});
