import { expect, expectAccessible, foundCompany, MADRID, PHONE, swipe, test } from './support/index.ts';
import { at, expectState, keptWhole, lastPunch, punchesOf } from './support/punching.ts';

test('a lead clocks the crew in and out with no signal, and a worker sees who did', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const company = await foundCompany(server);
  const lead = await company.hire({ name: 'Lena Lead', role: 'team_lead' });
  const [ben, chen] = [await company.hire({ name: 'Ben Ode' }), await company.hire({ name: 'Chen Wu' })];
  const zoe = await company.hire({ name: 'Zoë Müller' });
  await chen.upload('in', server.now());

  const page = await deviceOf(lead, { ...PHONE, serviceWorkers: 'allow' });
  await expect(page.getByRole('button', { name: 'Crew punching' })).toBeVisible();
  await keptWhole(page);
  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('button', { name: 'Crew punching' }).click();
  const rows = page.getByRole('list', { name: 'Crew' }).getByRole('listitem');
  await expect(rows).toHaveText([/Lena Lead \(you\)/, /Ben Ode.*Off/, /Chen Wu.*On shift/, /Zoë Müller.*Off/]);
  await page.getByRole('checkbox', { name: 'Everyone' }).click();
  await page.getByRole('checkbox', { name: 'Lena Lead' }).click();
  await page.getByRole('searchbox').fill('muller');
  await expect(rows).toHaveCount(1);
  await swipe(page, 'Clock crew in');
  await expect(page.getByText('Left out: Chen Wu (On shift)')).toBeVisible();
  await page.getByRole('searchbox').clear();
  await expect(rows).toHaveText([/Off$/, /On shift.*Pending/, /On shift$/, /On shift.*Pending/]);
  await expectAccessible(page);

  await travelTo(at('12:00'));
  await page.getByRole('radio', { name: 'Out', exact: true }).click();
  await swipe(page, 'Clock crew out');
  await expect(page.getByText(/Clock out at 12:0\d for 3 people/)).toBeVisible();
  expect(await punchesOf(ben)).toEqual([]);
  await page.context().setOffline(false);
  await expect(rows.filter({ hasText: 'Pending' })).toHaveCount(0);
  const made = ['in', 'out'].map((type) => ({ type, source: 'crew', madeBy: 'Lena Lead', lat: MADRID.lat }));
  for (const member of [ben, zoe]) expect(await punchesOf(member)).toMatchObject(made);
  await page.getByRole('button', { name: 'Back' }).click();
  await expectState(page, 'Off');
  await expect(lastPunch(page)).toHaveCount(0);
  await page.getByRole('link', { name: 'Team' }).click();
  await page.getByRole('button', { name: 'Crew punching' }).click();
  await expect(rows).toHaveCount(4);

  const worker = await deviceOf(ben);
  await expect(lastPunch(worker)).toContainText('Punched by Lena Lead');
  await worker.goto(`/record/${ben.membershipId}/2026-03-02`);
  await expect(worker.getByText('Punched by Lena Lead')).toHaveCount(2);
  await worker.goto('/crew');
  await expect(worker.getByRole('heading', { name: 'Not for your role' })).toBeVisible();
});
