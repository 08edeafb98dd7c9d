import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { API_PREFIX } from '@timekeeping/contract';
import { expect, it, onTestFinished } from 'vitest';
import { foundCompany } from '../support/index.ts';
import { IS_LONG, report, sized, TIME_LIMIT } from './support/form.ts';
import { expectNothingLost } from './support/nothing-lost.ts';
import { hireMany, nthPunch, outcomeOf } from './support/phones.ts';
import { freshLocation, serve } from './support/processes.ts';

const BUSY = '503 BUSY, retry after 5';
const onPostgres = Boolean(process.env.TEST_POSTGRES_URL);
/** The default, where it can be: on a slow machine, PostgreSQL's pool would give up on so many first. */
const BACKLOG = IS_LONG && !onPostgres ? 2000 : 40;

async function crowdAt(env = {}) {
  const location = await freshLocation();
  const server = await serve(location, { env });
  const company = await foundCompany(server);
  const members = await hireMany(company, Math.max(10, BACKLOG / 40));
  const agent = new Agent({ keepAlive: true, maxFreeSockets: Infinity });
  onTestFinished(() => agent.destroy());
  const acknowledged = [];
  let made = 0;

  function send({ path, token = company.owner.token, body }) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const sending = request(server.url + API_PREFIX + path, { agent, headers, method: body ? 'POST' : 'GET' });
    const answer = once(sending, 'response').then(async ([response]) => {
      const got = { status: response.statusCode, headers: new Headers(response.headers), body: await json(response) };
      if (got.body.results) acknowledged.push(got.body.results[0].id);
      return got.status === 200 ? 'ok' : outcomeOf(got);
    });
    return { written: once(sending.end(JSON.stringify(body)), 'finish'), answer };
  }

  const CALLS = {
    probe: () => ({ path: '/ready' }),
    hub: () => ({ path: `/companies/${company.companyId}/status` }),
    punch() {
      const member = members[made % members.length];
      const punches = [nthPunch(member, Math.floor(made++ / members.length))];
      return { path: '/punches', token: member.token, body: { punches } };
    },
  };

  /** Each call has a connection of its own, and all arrive while the server stands still. Counts the answers by kind. */
  async function burst(counts: Record<string, number>, pauseMs = 0) {
    const kinds = Object.entries(counts).flatMap(([kind, count]) => Array(count).fill(kind));
    await Promise.all(kinds.map(() => send({ path: '/health' }).answer));
    server.child.kill('SIGSTOP');
    const calls = kinds.map((kind) => send(CALLS[kind]()));
    await Promise.all([setTimeout(pauseMs), ...calls.map(({ written }) => written)]);
    server.child.kill('SIGCONT');
    const tally = Object.fromEntries(Object.keys(counts).map((kind) => [kind, {}]));
    for (const [index, outcome] of (await Promise.all(calls.map(({ answer }) => answer))).entries()) {
      tally[kinds[index]][outcome] = (tally[kinds[index]][outcome] ?? 0) + 1;
    }
    report(JSON.stringify(tally));
    return tally;
  }
  return { burst, check: () => expectNothingLost(location, company, acknowledged) };
}

// Counting requests is the same on both databases.
const test = it.runIf(IS_LONG || !onPostgres);

test('refuses nobody at 300 connections, though it stood still for a while', TIME_LIMIT, async () => {
  const { burst, check } = await crowdAt();
  expect(await burst({ punch: 300, hub: 20 }, sized(500, 15_000))).toEqual({ punch: { ok: 300 }, hub: { ok: 20 } });
  await check();
});

test(
  'sheds long reads first, punches last and probes never, and stores no punch that it shed',
  TIME_LIMIT,
  async () => {
    const { burst, check } = await crowdAt({ TIMEKEEPING_MAX_BACKLOG: `${BACKLOG}` });
    const someShed = { ok: expect.any(Number), [BUSY]: expect.any(Number) };
    const half = BACKLOG / 2;
    expect(await burst({ hub: BACKLOG, punch: half })).toEqual({ hub: someShed, punch: { ok: half } });
    expect(await burst({ punch: 2 * BACKLOG, probe: 5 })).toEqual({ punch: someShed, probe: { ok: 5 } });
    expect(await burst({ hub: 5, punch: 5 })).toEqual({ hub: { ok: 5 }, punch: { ok: 5 } });
    await check();
  },
);
