import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { downloadedLines } from './support/download.ts';
import { test as base, DESKTOP, expect, expectAccessible, PASSWORD, PHONE, swipe } from './support/index.ts';

const MINUTE = 60_000;

const test = base.extend({
  // The built command on an empty folder, as its owner starts it.
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  async server({}, use) {
    const data = await mkdtemp(join(tmpdir(), 'timekeeping-first-run-'));
    const command = spawn(process.execPath, ['bin/timekeeping.js', 'serve', '--port', '0', '--data', data], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(command, 'exit');
    try {
      let link: string | undefined;
      for await (const line of createInterface(command.stdout)) {
        link = /http\S+\/setup#token=\S+/.exec(line)?.[0];
        if (link) break;
      }
      await use({ link, url: new URL(link).origin, now: Date.now });
    } finally {
      command.kill();
      await exited;
      await rm(data, { recursive: true, force: true });
    }
  },
});

test('from the printed link to a payroll file, through the screens alone', async ({ server, device }) => {
  test.setTimeout(150_000);
  const owner = await device(DESKTOP);
  await owner.goto('/');
  await expect(owner.getByText('This server has no account yet')).toBeVisible();

  await owner.goto(server.link);
  await owner.getByLabel('Your name').fill('Olga Owner');
  await owner.getByLabel('E-mail').fill('olga@example.test');
  await owner.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await expectAccessible(owner);
  await owner.getByRole('button', { name: 'Create account' }).click();

  await owner.getByLabel('Company name').fill('Müller & Söhne');
  await expect(owner.getByRole('button', { name: 'Overtime rules: Spain' })).toBeVisible();
  await expect(owner.getByText('Overtime starts after 8 hours in a day.')).toBeVisible();
  await expectAccessible(owner);
  await owner.getByRole('button', { name: 'Create company' }).click();

  await owner.getByRole('link', { name: 'Members' }).click();
  await owner.getByRole('button', { name: 'Invite', exact: true }).click();
  await owner.getByRole('dialog').getByLabel('E-mail').fill('ana@example.test');
  await owner.getByRole('button', { name: 'Create invitation' }).click();
  const invitation = await owner.getByRole('textbox', { name: 'Invitation link' }).inputValue();
  await owner.getByRole('button', { name: 'Close', exact: true }).click();

  const ana = await device(PHONE);
  await ana.goto(invitation);
  await expect(ana.getByRole('heading', { name: 'Join Müller & Söhne' })).toBeVisible();
  await expect(ana.getByLabel('E-mail')).toHaveValue('ana@example.test');
  await ana.getByLabel('Your name').fill('=Ana "Ani", Ruiz');
  await ana.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await expectAccessible(ana);
  await ana.getByRole('button', { name: 'Create account and join' }).click();
  await expect(ana.getByRole('button', { name: 'Clock in', exact: true })).toBeVisible();

  // This server keeps the real time, so the phone's clock runs up to it, within the difference that is tolerated.
  const start = Math.floor(Date.now() / MINUTE - 7) * MINUTE;
  const swipes = [
    ['Clock in', 0],
    ['Start break', 2],
    ['End break', 4],
    ['Clock out', 7],
  ];
  for (const [name, minute] of swipes) {
    await ana.clock.setFixedTime(start + minute * MINUTE);
    await swipe(ana, name);
    await expect(ana.getByRole('button', { name, exact: true })).toBeHidden();
    await expect(ana.getByText('Synced', { exact: true })).toBeVisible();
  }

  const inMadrid = (minute: number) =>
    new Date(start + minute * MINUTE).toLocaleString('sv', { timeZone: 'Europe/Madrid' });
  const [date, firstIn, lastOut] = [inMadrid(0).slice(0, 10), inMadrid(0).slice(11, 16), inMadrid(7).slice(11, 16)];
  await ana.getByRole('link', { name: 'History' }).click();
  await ana.getByRole('button').filter({ hasText: firstIn }).filter({ hasText: '0:05' }).click();
  await expect(ana).toHaveURL(new RegExp(`/record/.+/${date}`));
  await expect(ana.getByText('Start break').first()).toBeVisible();
  await expect(ana.getByText(/40\.4168/).first()).toBeVisible();

  await owner.getByRole('link', { name: 'Export' }).click();
  await owner.getByLabel('From', { exact: true }).fill(date);
  await owner.getByRole('button', { name: 'Generate' }).click();
  expect(await downloadedLines(owner)).toEqual([
    'employee email,name,date,first in,last out,worked,regular,overtime,flags',
    `ana@example.test,"'=Ana ""Ani"", Ruiz",${date},${firstIn},${lastOut},0:05,0:05,0:00,`,
  ]);

  await owner.goto(server.link);
  await expect(owner.getByRole('heading', { name: 'This server is already set up' })).toBeVisible();
});
