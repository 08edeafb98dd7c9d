import { expect, it } from 'vitest';
import { freePort } from '../../../../scripts/testing/postgres.js';
import { foundCompany } from '../support/index.ts';
import { report, sized, TIME_LIMIT } from './support/form.ts';
import { expectNothingLost } from './support/nothing-lost.ts';
import { hireMany, keepPunching } from './support/phones.ts';
import { freshLocation, serve } from './support/processes.ts';

const KILLS = sized(2, 50);

it('loses and repeats no punch through kill -9 under load', TIME_LIMIT, async () => {
  const location = await freshLocation();
  const port = await freePort();
  let server = await serve(location, { port });
  const company = await foundCompany(server);
  const phones = keepPunching(await hireMany(company, sized(8, 32)), server.url);

  for (let kill = 0; kill < KILLS; kill++) {
    // SQLite's punch thread starts only after a while under load, and must be killed too.
    await phones.progress(kill % 5 === 4 && !location.databaseUrl ? 120 : 9);
    await server.kill();
    server = await serve(location, { port });
  }

  const acknowledged = await phones.finish();
  expect(Object.keys(phones.outcomes).sort()).toEqual(['counted', 'no answer']);
  await expectNothingLost(location, company, acknowledged, { withPack: true });
  report(`${KILLS} kills, ${acknowledged.length} punches`);
});
