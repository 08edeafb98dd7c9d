import { randomUUID } from 'node:crypto';
import { addDays } from '@timekeeping/rules';
import { expect, it } from 'vitest';
import { clientFor, foundCompany } from '../support/index.ts';
import { REASON } from '../support/records.ts';
import { report, sized, TIME_LIMIT } from './support/form.ts';
import { expectNothingLost } from './support/nothing-lost.ts';
import { hireMany, keepPunching } from './support/phones.ts';
import { freshLocation, servePair } from './support/processes.ts';
import { startLossyProxy } from './support/proxy.ts';

const DATES = Array.from({ length: sized(6, 300) }, (_, index) => addDays('2025-01-01', index));

/** Punches, corrections and token renewals, each sent until an answer gets through. */
async function repeatThroughProxy(servers, company) {
  const [ana, ...others] = await hireMany(company, 7);
  const proxy = await startLossyProxy(servers);
  const phones = keepPunching(others, proxy);

  const insist = (token: string, path: string, body: object) =>
    clientFor(proxy, token)
      .http('POST', path, body)
      .catch(() => insist(token, path, body));
  let { refreshToken } = company.owner.session;
  for (const date of DATES) {
    const renewal = await insist('', '/auth/refresh', { refreshToken });
    expect(renewal.status).toBe(200);
    ({ refreshToken } = renewal.body);
    const addPunches = [
      { type: 'in', time: `${date}T09:00:00Z` },
      { type: 'out', time: `${date}T17:00:00Z` },
    ];
    const correction = { id: randomUUID(), ...ana.key, addPunches, reason: REASON };
    expect((await insist(renewal.body.token, '/corrections', correction)).body).toMatchObject({ status: 'approved' });
    expect((await ana.day(date)).punches).toHaveLength(2);
  }

  await phones.progress(5);
  const acknowledged = await phones.finish();
  expect(Object.keys(phones.outcomes).sort()).toEqual(['counted', 'no answer']);
  report(`${acknowledged.length} punches, ${DATES.length} corrections, ${phones.outcomes['no answer']} answers lost`);
  return acknowledged;
}

/** Both devices' punches are kept, and the day counts once. */
async function raceDevices(servers, company) {
  const members = await hireMany(company, 4);
  const acknowledged = [];

  async function race({ token, membershipId, days }, date: string) {
    // The second device is two seconds later at each swipe. All four are on their way at once.
    const uploads = servers.flatMap(({ url }, device) =>
      Object.entries({ in: '09', out: '17' }).map(([type, hour]) => {
        const punch = { id: randomUUID(), membershipId, type, deviceTime: `${date}T${hour}:00:0${2 * device}Z` };
        return clientFor(url, token).api.punches.upload({ punches: [punch] });
      }),
    );
    acknowledged.push(...(await Promise.all(uploads)).map(({ results }) => results[0].id));
    expect(await days(date)).toMatchObject([{ workedMin: 480 }]);
  }
  for (const date of DATES) await Promise.all(members.map((member) => race(member, date)));

  report(`${members.length * DATES.length} races, ${acknowledged.length} punches`);
  return acknowledged;
}

// One test, since starting the servers takes longer than either part.
it('counts once what is repeated after a lost answer, or punched on two devices at once', TIME_LIMIT, async () => {
  const location = await freshLocation();
  const servers = await servePair(location);
  const company = await foundCompany(servers[0], { timeZone: 'UTC' });
  const repeated = await repeatThroughProxy(servers, company);
  await expectNothingLost(location, company, [...repeated, ...(await raceDevices(servers, company))]);
});
