import { DESKTOP, expect, expectAccessible, foundCompany, swipe, test } from './support/index.ts';

const at = (time: string) => `2026-03-02T${time}:00+01:00`;
const STREAM = '**/status/stream';

test('acceptance 9: a chip and part of an e-mail address list only matching members on break', async ({
  server,
  deviceOf,
}) => {
  const company = await foundCompany(server);
  const teamId = await company.addTeam();
  const lead = await company.hire({ name: 'Lena Lead', role: 'team_lead', teamId });
  const crew = [
    ['Zoë Müller', 'zoe@north.test', ['in', 'break_start']],
    ['Ben Ode', 'ben@south.test', ['in', 'break_start']],
    ['Chen Wu', 'chen@north.test', ['in']],
    ['Dara Kaya', 'dara@north.test', []],
    ['Eli Roth', 'eli@south.test', []],
  ] as const;
  for (const [name, email, punches] of crew) {
    const member = await company.hire({ name, email, teamId });
    for (const [index, type] of punches.entries()) await member.upload(type, at(`07:${index * 3}0`));
  }

  const page = await deviceOf(lead);
  await page.getByRole('link', { name: 'Team' }).click();
  const rows = page.getByRole('list', { name: 'Members' }).getByRole('listitem');
  await expect(rows).toHaveText([/Ben Ode/, /Zoë Müller/, /Chen Wu/, /Dara Kaya/, /Eli Roth/, /Lena Lead/]);
  for (const name of ['On shift 1', 'On break 2', 'Absent 0', 'Off 3']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }

  await page.getByRole('radio', { name: 'On break' }).click();
  await expect(rows).toHaveText([/Ben Ode/, /Zoë Müller/]);
  await page.getByRole('searchbox').fill('@NORTH');
  await expect(rows).toHaveText([/Zoë Müller.*On break.*3\d min ago/]);
  await page.getByRole('searchbox').fill('muller zoe');

  await rows.click();
  await expect(page.getByRole('heading', { name: 'Zoë Müller' })).toBeVisible();
  await expect(page.getByText('40.41680, -3.70380')).toBeVisible();
  await expect(page.getByRole('radio', { name: '7d' })).toBeChecked();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(rows).toHaveText([/Zoë Müller/]);
});

test('acceptance 11: an employee is shown no hub, and a direct read is refused', async ({ server, deviceOf }) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  const page = await deviceOf(ana);
  await expect(page.getByRole('link', { name: 'History' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Team' })).toHaveCount(0);
  for (const path of ['/team', `/team/${company.owner.membershipId}`]) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: 'Not for your role' })).toBeVisible();
    await expect(page.getByText('Olga Owner')).toHaveCount(0);
  }
  expect((await ana.http('GET', `/companies/${company.companyId}/status`)).status).toBe(403);
});

test('a swipe on a phone reaches the hub over the stream, until its reader is demoted', async ({
  server,
  deviceOf,
  travelTo,
}) => {
  const company = await foundCompany(server);
  const lead = await company.hire({ name: 'Lena Lead', role: 'team_lead' });
  const [phone, hub] = [await deviceOf(await company.hire()), await deviceOf(lead, DESKTOP)];
  await hub.route('**/companies/*/status', (route) => route.abort());
  await hub.getByRole('link', { name: 'Team' }).click();
  const row = hub.getByRole('row', { name: /Ana Ruiz/ });
  await row.click();
  await expect(hub.getByText('Live', { exact: true })).toBeVisible();

  await swipe(phone, 'Clock in');
  await expect(row).toContainText(/On shift.*just now/);
  await expect(hub.getByText('40.41680, -3.70380')).toBeVisible();
  await travelTo(at('23:01'));
  await expect(row).toContainText('No clock-out');
  await expectAccessible(hub);

  await hub.unrouteAll();
  await company.owner.api.members.update({ ...lead.key, role: 'employee' });
  await expect(hub.getByRole('link', { name: 'Team' })).toHaveCount(0);
  await expect(hub.getByText('Ana Ruiz')).toHaveCount(0);
});

test('the hub polls where the stream is blocked, says when it is stale, and goes live again', async ({
  server,
  deviceOf,
}) => {
  const company = await foundCompany(server);
  const ana = await company.hire();
  const hub = await deviceOf(company.owner, DESKTOP);
  await hub.route(STREAM, (route) => route.abort());
  await hub.getByRole('link', { name: 'Team' }).click();
  const row = hub.getByRole('row', { name: /Ana Ruiz/ });
  await expect(row).toContainText('Off');
  await expect(hub.getByText('Updates every 5 seconds')).toBeVisible();
  await ana.upload('in', server.now());
  await hub.clock.fastForward(5000);
  await expect(row).toContainText('On shift');

  await hub.context().setOffline(true);
  await hub.clock.fastForward(5000);
  await expect(hub.getByText(/This is how things stood at/)).toBeVisible();
  await ana.upload('break_start', server.now());
  await hub.unroute(STREAM);
  await hub.context().setOffline(false);
  await expect(hub.getByText('Live', { exact: true })).toBeVisible();
  await expect(row).toContainText('On break');
  await expect(hub.getByText(/This is how things stood at/)).toHaveCount(0);
});
