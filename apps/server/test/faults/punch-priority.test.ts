import { expect, it, onTestFinished } from 'vitest';
import { foundCompany, startTestServer } from '../support/index.ts';
import { holdLock } from './support/locks.ts';

it.runIf(process.env.TEST_POSTGRES_URL)('takes a punch while stuck reads hold every other connection', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { owner, companyId } = await foundCompany(server);
  const lock = await holdLock(server.settings.databaseUrl, 'lock table kiosks');
  const reads = Array.from({ length: 30 }, () => owner.api.kiosks.list({ companyId }));
  await lock.blocks('kiosks');

  expect(await owner.upload('in', Date.now())).toMatchObject({ state: 'counted' });
  await lock.release();
  await Promise.all(reads);
});
