import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, foundCompany, swipe, test } from './support/index.ts';
import { at, lastPunch, punchesOf } from './support/punching.ts';

const CLI = 'apps/server/src/main.ts';

test('a worker is told of punches that were changed and deleted in the database, and saves the proof', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  const page = await deviceOf(ana);
  await swipe(page, 'Clock in');
  await expect(lastPunch(page)).toContainText('Synced');
  await travelTo(at('16:00'));
  await swipe(page, 'Clock out');
  await expect(lastPunch(page)).toContainText(/16:00.*Synced/);
  await page.goto(`/record/${ana.membershipId}/2026-03-02`);
  await expect(page.getByText('Signed receipt on this device')).toHaveCount(2);

  const [first, last] = await punchesOf(ana);
  const deviceTime = Date.parse(at('09:30'));
  await server.service.store.transact(async (db) => {
    await db.updateTable('punches').set({ deviceTime }).where('id', '=', first.id).execute();
    await db.deleteFrom('punch_details').where('punchId', '=', last.id).execute();
    await db.deleteFrom('punches').where('id', '=', last.id).execute();
  });
  await travelTo(at('17:00'));
  await page.goto('/');
  const alarm = page.getByRole('alert').filter({ hasText: '2 punches do not match their receipts' });
  await expect(alarm).toContainText('Clock out, 2 Mar 2026, 16:00', { timeout: 15_000 });
  await page.getByRole('link', { name: 'History' }).click();
  await expect(page).toHaveURL('/history');
  await alarm.getByRole('button', { name: 'See what to do' }).click();
  await expect(page.getByText('Clock in, 2 Mar 2026, 09:30')).toBeVisible();
  await expectAccessible(page);

  async function downloadedBy(name: string | RegExp) {
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name, exact: true }).click();
    return (await download).path();
  }
  const receipts = await downloadedBy(/^Save my receipts/);
  const lines = (await readFile(receipts, 'utf8')).split('\n');
  const payloads = lines.slice(0, -1).map((jws) => JSON.parse(Buffer.from(jws.split('.')[1], 'base64url').toString()));
  expect(payloads.map(({ punch }) => punch)).toEqual(
    [first, last].map(({ id, type, deviceTime: time }) => ({ id, type, time })),
  );

  await page.getByRole('button', { name: /^Download my evidence pack/ }).click();
  await expect(page.getByRole('button', { name: 'First year: 2026' })).toBeVisible();
  const pack = await downloadedBy('Download');
  const verdict = spawnSync(process.execPath, [CLI, 'verify', pack, '--receipts', receipts], { encoding: 'utf8' });
  expect(verdict.status).toBe(1);
  expect(verdict.stdout + verdict.stderr).toMatch(new RegExp(`${first.id}|${last.id}`));
});

test('someone who was removed still reads their days, and gets their evidence pack', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  await ana.work(at('08:00'), at('15:30'));
  await company.owner.api.members.remove(ana.key);
  await travelTo('2026-06-01T09:00:00+02:00');
  const page = await deviceOf(ana);
  await expect(page.getByRole('heading', { name: 'You are no longer in a company' })).toBeVisible();
  await page.getByRole('button', { name: /^Acme.*until 2 Mar 2026/ }).click();
  await page.getByText('Mon 2 Mar').click();
  await expect(page.getByRole('list', { name: 'Punches' }).getByRole('listitem')).toHaveText([/^08:00/, /^15:30/]);
  await expect(page.getByRole('button', { name: /correct/i })).toHaveCount(0);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Download my evidence pack/ }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  expect(spawnSync(process.execPath, [CLI, 'verify', await (await download).path()]).status).toBe(0);
});
