import { copyFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { DAY } from '@timekeeping/rules';
import Database from 'better-sqlite3';
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import { sqliteFileIn } from '../../../server/src/database/open.ts';
import {
  clientFor,
  foundCompany,
  PASSWORD,
  startTestServer,
  type TestServer,
} from '../../../server/test/support/index.ts';
import { createDevice } from './device';

const START = '2026-03-02T06:00:00+01:00';
const DATE = START.slice(0, 10);

let running: TestServer;
beforeAll(async () => {
  running = await startTestServer({ now: START });
});
afterEach(() => vi.useRealTimers());
afterAll(() => running.close());

/** Access tokens go by the system's clock, not by the one that the tests give the server. */
const expireTokens = () => vi.setSystemTime(Date.now() + DAY);

/** The pause lets the client see that its kept connections have closed. */
async function restart(whileDown) {
  await running.restart(whileDown);
  await setTimeout(50);
}

/** Returns a way to put the server back to this moment, with the new epoch that a restore gives it. */
async function backUp() {
  const file = sqliteFileIn(running.dataDir);
  await restart(() => copyFileSync(file, `${file}.backup`));
  return () =>
    restart(() => {
      copyFileSync(`${file}.backup`, file);
      new Database(file).exec("delete from server_state where name = 'dataEpoch'").close();
    });
}

/** Someone's place in the company, and their records as the server has them. */
function person({ email, membershipId }, companyId) {
  const credentials = { email, password: PASSWORD };
  // Tests expire tokens, so each look signs in afresh.
  const history = async () =>
    clientFor(running.url, (await running.anonymous.api.accounts.signIn(credentials)).token).api.history;

  async function punches() {
    const records = await history();
    const { days } = await records.days({ membershipId, from: '2026-03-01', to: '2026-03-31' });
    const details = await Promise.all(days.map(({ date }) => records.day({ membershipId, date })));
    return details.flatMap((day) => day.punches).sort((a, b) => a.deviceTime.localeCompare(b.deviceTime));
  }
  const day = async () => (await history()).day({ membershipId, date: DATE });
  return { companyId, membershipId, credentials, punches, day };
}

/** A new company on the real server, with its employee Ana signed in on a device. */
export async function atWork(platform) {
  running.setClock(START);
  const company = await foundCompany(running);
  const ana = person(await company.hire(), company.companyId);
  const { url, now } = running;
  const server = { url, now, backUp, expireTokens, pass: (ms) => running.setClock(now() + ms) };
  const device = createDevice(platform, server);
  const tab = device.launch();
  await tab.session.signIn(ana.credentials);
  return { server, device, tab, ana, owner: person(company.owner, company.companyId) };
}
