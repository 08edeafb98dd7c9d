import { expect, it, onTestFinished } from 'vitest';
import { freePort } from '../../../scripts/testing/postgres.js';
import { openInstallation } from '../src/installation.ts';
import { createLog } from '../src/log.ts';
import { createVault } from '../src/platform/vault.ts';
import { readSettings } from '../src/settings.ts';
import { foundCompany, freshData, refusal, startTestServer } from './support/index.ts';

async function started(env = {}) {
  const server = await startTestServer({ env });
  onTestFinished(server.close);
  return server;
}

it('is alive but not ready without its database', async () => {
  const { anonymous, service } = await started({ TIMEKEEPING_LOG_LEVEL: 'silent' });
  const probe = async () => [
    (await anonymous.http('GET', '/health')).status,
    (await anonymous.http('GET', '/ready')).status,
  ];
  expect(await probe()).toEqual([200, 200]);
  await service.store.db.destroy();
  expect(await probe()).toEqual([200, 503]);
});

it('serves metrics on their own port alone', async () => {
  const port = await freePort();
  const server = await started({ TIMEKEEPING_METRICS_PORT: `${port}` });
  const { owner } = await foundCompany(server);
  await owner.upload('in', Date.now());
  await refusal(server.anonymous.api.accounts.me());
  const text = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  expect(text).toContain('timekeeping_operation_seconds_count{operation="punches.upload",outcome="ok"} 1');
  expect(text).toContain('timekeeping_operation_seconds_count{operation="accounts.me",outcome="refused"} 1');
  expect(text).toContain('timekeeping_overdue_day_checks 0');
  for (const path of ['/metrics', '/api/v1/metrics']) {
    expect(await (await fetch(server.url + path)).text()).not.toContain('timekeeping_operation');
  }
});

it('refuses to start with another key than its data was made with, unless told that it is lost', async () => {
  const { dataDir, DATABASE_URL, remove } = await freshData();
  onTestFinished(remove);
  const start = async (env) =>
    (await openInstallation({ dataDir, settings: readSettings({ DATABASE_URL, ...env }) })).close();
  const other = { TIMEKEEPING_SECRET_KEY: 'another key of thirty-two letters' };
  await start({});
  await expect(start(other)).rejects.toThrow(/secret key is not the one/);
  await start({});
  await start({ ...other, TIMEKEEPING_ACCEPT_NEW_KEY: 'true' });
  await expect(start({})).rejects.toThrow(/secret key is not the one/);
  await start(other);
});

it('sends security headers, and HSTS only behind HTTPS', async () => {
  const headersOf = async (env) => (await (await started(env)).anonymous.http('GET', '/health')).headers;
  const [plain, secure] = [
    await headersOf({}),
    await headersOf({ TIMEKEEPING_PUBLIC_URL: 'https://time.example.test' }),
  ];
  expect(plain.get('content-security-policy')).toContain("frame-ancestors 'none'");
  expect(plain.get('x-content-type-options')).toBe('nosniff');
  expect([plain.has('strict-transport-security'), secure.has('strict-transport-security')]).toEqual([false, true]);
});

it("logs an error's words and none of its data", () => {
  const lines = [];
  const cause = Object.assign(new Error('duplicate key'), {
    detail: 'lat 40.4168',
    headers: { authorization: 'Bearer abc' },
  });
  const req = { method: 'GET', url: '/calendars/s3cret', routeOptions: { url: '/*' } };
  createLog('info', { write: (line) => lines.push(line) }).error({ err: new Error('failed', { cause }), req }, 'Oh');
  expect(JSON.parse(lines[0])).toMatchObject({ level: 'error', err: { causes: [{ message: 'duplicate key' }] } });
  expect(lines[0]).not.toMatch(/40\.4168|Bearer|s3cret/);
});

it('opens a stored secret only with its key, for its owner', () => {
  const vault = createVault('k'.repeat(32));
  const sealed = vault.seal('whsec_é', 'erp 1');
  expect([sealed.includes('whsec'), vault.unseal(sealed, 'erp 1')]).toEqual([false, 'whsec_é']);
  expect(() => vault.unseal(sealed, 'erp 2')).toThrow();
  expect(() => createVault('x'.repeat(32)).unseal(sealed, 'erp 1')).toThrow();
});
