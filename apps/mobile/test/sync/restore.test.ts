import { once } from 'node:events';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { freePort } from '../../../../scripts/testing/postgres.js';
import {
  backUpNow,
  scratchFolder,
  start,
  startBucket,
  tablesOf,
  timekeeping,
} from '../../../server/test/support/backup.ts';
import { clientFor, foundCompany, PASSWORD, signUp } from '../../../server/test/support/index.ts';
import { createDevice } from './device';

/** The server as an operator runs it, in its own process. */
async function serve(dataDir: string, port: number, env) {
  const { child, ended } = start(['serve', '--port', String(port), '--data', dataDir], env);
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  await once(child.stdout, 'data');
  return { output: () => output, crash: () => child.kill('SIGKILL') && ended };
}

test('after the data folder is lost, the bucket and the devices bring back every punch', async ({ skip }) => {
  const bucket = await startBucket(skip);
  const env = { ...bucket.env, TIMEKEEPING_SIGN_UP: 'open', TIMEKEEPING_BACKUP_FOLDER_DAYS: '0' };
  const [dataDir, port] = [join(scratchFolder(), 'data'), await freePort()];
  const url = `http://127.0.0.1:${port}`;
  const server = { url, now: Date.now, anonymous: clientFor(url) };
  const running = await serve(dataDir, port, env);
  const [, setupToken] = await vi.waitUntil(() => /#token=(\S+)/.exec(running.output()));
  const operator = await signUp(server, { setupToken });
  const company = await foundCompany(server);

  async function worker(platform) {
    const { email, membershipId } = await company.hire();
    const device = createDevice(platform, server);
    const tab = device.launch();
    const credentials = { email, password: PASSWORD };
    await tab.session.signIn(credentials);
    const place = { companyId: company.companyId, membershipId };
    return { device, tab, place, credentials };
  }
  const [ana, ben] = [await worker('phone'), await worker('browser')];
  const punched = [];
  async function punch({ tab, place }, type) {
    punched.push((await tab.punch(place, type)).id);
    await tab.sync();
  }

  for (const each of [ana, ben]) await punch(each, 'in');
  const { lastGood } = (await backUpNow(operator)).bucket;
  const backedUp = await tablesOf({ dataDir });
  // Opening the app again rotates Ben's refresh token past the one in the backup.
  const reopen = (each) => {
    each.tab.kill();
    each.tab = each.device.launch();
  };
  reopen(ben);
  for (const each of [ana, ben]) for (const type of ['break_start', 'break_end']) await punch(each, type);
  expect([...ana.tab.states(), ...ben.tab.states()]).toEqual(Array(6).fill('synced'));

  await running.crash();
  rmSync(dataDir, { recursive: true });
  const restore = (source: string, settings) => timekeeping(['restore', source, '--data', dataDir], settings);
  const file = join(bucket.folder, lastGood.name);
  const cut = join(scratchFolder(), 'cut.age');
  writeFileSync(cut, readFileSync(file).subarray(0, -1));
  expect((await restore(cut, env)).stderr).toMatch('damaged or incomplete');
  expect((await restore(file, { TIMEKEEPING_BACKUP_PASSPHRASE: 'not the right one' })).stderr).toMatch('does not open');
  expect(await restore('--from-bucket', env)).toMatchObject({ failed: false });
  expect(await tablesOf({ dataDir })).toEqual(backedUp);

  await serve(dataDir, port, { TIMEKEEPING_BACKUP_FOLDER_DAYS: '0' });
  reopen(ben);
  for (const each of [ana, ben]) await punch(each, 'out');
  expect([ana, ben].map(({ tab }) => tab.session.store.getState().expired)).toEqual([false, true]);
  await ben.tab.session.signIn(ben.credentials);
  await ben.tab.sync();

  const { punches } = await tablesOf({ dataDir });
  expect(punches.map((row) => JSON.parse(row).id).sort()).toEqual(punched.sort());
  for (const { tab } of [ana, ben]) {
    expect(tab.items().map(({ delivery }) => delivery)).toMatchObject(Array(4).fill({ state: 'synced', held: false }));
  }
}, 120_000);
