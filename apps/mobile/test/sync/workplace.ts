import { DAY } from '@timekeeping/rules';
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import {
  clientFor,
  foundCompany,
  PASSWORD,
  startTestServer,
  type TestServer,
} from '../../../server/test/support/index.ts';
import { createDevice } from './device';
import { backUp } from './restoring';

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
  const server = { url, now, backUp: () => backUp(running), expireTokens, pass: (ms) => running.setClock(now() + ms) };
  const device = createDevice(platform, server);
  const tab = device.launch();
  await tab.session.signIn(ana.credentials);
  return { server, device, tab, ana, owner: person(company.owner, company.companyId) };
}
