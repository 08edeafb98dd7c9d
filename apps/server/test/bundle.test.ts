import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { root } from '../../../scripts/checkout/project.js';
import { freePort } from '../../../scripts/testing/postgres.js';
import { scratchFolder, start, startBucket } from './support/backup.ts';
import { startExpoService, startMailServer, startPushService } from './support/channels.ts';
import { startErp } from './support/erp.ts';
import { clientFor, foundCompany, freshData, PASSWORD } from './support/index.ts';
import { startProvider } from './support/oidc.ts';
import { workbook } from './support/workbook.ts';

// The other tests run the source. These go once down each path that the built server loads late, since a library can
// lose its exports or its own files in the bundle.

const PATIENTLY = { timeout: 60_000, interval: 100 };
const onPostgres = Boolean(process.env.TEST_POSTGRES_URL);
vi.setConfig({ testTimeout: 180_000 });

let built: string;
beforeAll(async () => {
  // Inside the checkout, so that the libraries left out of the bundle are found.
  mkdirSync(join(root, 'dist'), { recursive: true });
  built = mkdtempSync(join(root, 'dist/tested-'));
  await promisify(execFile)(process.execPath, [join(root, 'scripts/build/server.js'), built]);
});
afterAll(() => rmSync(built, { recursive: true, force: true }));

const run = (args: string[], env = {}) => start(args, env, join(built, 'main.js'));

async function emptyData() {
  const data = await freshData();
  onTestFinished(data.remove);
  return data;
}

async function serve({ dataDir, DATABASE_URL }, env = {}) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const anonymous = clientFor(url);
  const settings = { DATABASE_URL, TIMEKEEPING_SIGN_UP: 'open', ...env };
  const { child, ended } = run(['serve', '--port', `${port}`, '--data', dataDir], settings);
  await vi.waitFor(() => anonymous.http('GET', '/ready'), PATIENTLY);
  return { url, anonymous, stop: () => child.kill() && ended };
}

const CLEAN_STOP = { failed: false, stderr: '' };

it('reaches every outside service, and writes every kind of file', async () => {
  const services = await Promise.all([startMailServer(), startPushService(), startExpoService(), startProvider()]);
  const [mail, web, expo, provider] = services;
  const erp = await startErp();
  onTestFinished(() => Promise.all([...services, erp].map((service) => service.close())));
  const metricsPort = await freePort();
  const server = await serve(await emptyData(), {
    ...Object.assign({}, ...services.map(({ env }) => env)),
    EXPO_BASE_URL: process.env.EXPO_BASE_URL,
    TIMEKEEPING_METRICS_PORT: `${metricsPort}`,
  });
  provider.serve(server);

  const company = await foundCompany(server);
  const { companyId, owner } = company;
  const { secret } = await owner.api.erp.connect({ companyId, kind: 'webhook', url: erp.url });
  const ana = await company.hire();
  const [phone, browser] = [expo.newPhone(), web.newBrowser()];
  const atDesk = await server.anonymous.api.accounts.signIn({ email: owner.email, password: PASSWORD });
  await owner.api.notifications.addDevice(phone.device);
  await clientFor(server.url, atDesk.token).api.notifications.addDevice(browser.device);
  const { id } = await ana.upload('in', Date.now());
  await ana.api.privacy.request({ companyId });
  await vi.waitFor(() => {
    expect([phone.received, browser.received, mail.to(owner.email), erp.requests].map(({ length }) => length)).toEqual([
      1, 1, 1, 2,
    ]);
  }, PATIENTLY);
  expect(erp.take(secret)).toMatchObject([{ type: 'punch', externalId: id }, { type: 'day' }]);

  const { inviteToken } = await company.invite({ email: 'sol@example.test' });
  const sol = await server.anonymous.api.sso.signIn({ ...(await provider.proofOf(server, 'sol')), inviteToken });
  expect(sol.user.email).toBe('sol@example.test');

  const today = new Date().toISOString().slice(0, 10);
  for (const [format, start] of Object.entries({ xlsx: 'PK', pdf: '%PDF' })) {
    expect((await company.exportFile({ from: today, to: today, format })).text).toMatch(new RegExp(`^${start}`));
  }
  expect(JSON.stringify(await owner.api.holidays.places({ companyId, branchId: company.branchId }))).toContain('Spain');

  const textAt = async (url: string) => (await fetch(url)).text();
  expect(await textAt(`${server.url}/api/v1/openapi.json`)).toContain('/punches');
  expect(await textAt(`${server.url}/api/v1/docs/viewer.js`)).toContain('rapi-doc');
  expect(await textAt(`http://127.0.0.1:${metricsPort}/metrics`)).toContain('operation="punches.upload"');
  expect(await server.stop()).toMatchObject(CLEAN_STOP);
});

it('backs up to a file and to a bucket, and restores from each', async ({ skip }) => {
  const bucket = await startBucket(skip);
  const data = await emptyData();
  const first = await serve(data);
  const { owner } = await foundCompany(first);
  const file = join(scratchFolder(), 'backup.tar.gz');
  const backup = run(['backup', '--data', data.dataDir, '--to', file], { DATABASE_URL: data.DATABASE_URL });
  expect(await backup.ended).toMatchObject(CLEAN_STOP);
  await first.stop();

  async function restored(args: string[]) {
    const target = await emptyData();
    const env = { DATABASE_URL: target.DATABASE_URL, ...bucket.env };
    expect(await run(['restore', ...args, '--data', target.dataDir], env).ended).toMatchObject({ failed: false });
    return target;
  }
  const second = await serve(await restored([file]), bucket.env);
  await vi.waitFor(() => expect(readdirSync(bucket.folder).join()).toMatch(/\.age$/), PATIENTLY);
  await second.stop();

  const third = await serve(await restored(['--from-bucket']));
  expect((await clientFor(third.url, owner.token).api.accounts.me()).user.email).toBe(owner.email);
  await third.stop();
});

it.skipIf(onPostgres)('previews a workbook', async () => {
  const file = join(scratchFolder(), 'members.xlsx');
  const rows = [
    ['email', 'name'],
    ['ana@example.test', 'Ana Ruiz'],
  ];
  writeFileSync(file, workbook({ Members: rows }));
  const { stdout } = await run(['import', 'members', file, '--preview', '--time-zone', 'UTC']).ended;
  expect(JSON.parse(stdout)).toMatchObject({ rows: [{ email: 'ana@example.test' }], problems: [] });
});
