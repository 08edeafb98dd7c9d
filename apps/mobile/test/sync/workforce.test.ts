import { randomInt } from 'node:crypto';
import { addDays, DAY, HOUR, localDate, MINUTE } from '@timekeeping/rules';
import { expect, onTestFinished, test } from 'vitest';
import { isRefusal } from '@/data/errors';
import { allowedAt } from '@/sync/clock-view';
import { viewCrew } from '@/sync/crew-view';
import { picker } from '../../../server/test/faults/support/dice.ts';
import { IS_LONG, report, TIME_LIMIT } from '../../../server/test/faults/support/form.ts';
import { expectNothingLost } from '../../../server/test/faults/support/nothing-lost.ts';
import { foundCompany, PASSWORD, startTestServer } from '../../../server/test/support/index.ts';
import { createDevice, NETWORKS } from './device';
import { PLATFORMS } from './disks';

const { SEED } = process.env;
const SEEDS = SEED ? [Number(SEED)] : IS_LONG ? Array.from({ length: 25 }, () => randomInt(1e9)) : [1];
const STEPS = 250;
const ZONE = 'Europe/Madrid';
/** A run goes over the change to summer time. */
const START = '2026-03-23T06:00:00+01:00';

const busy = async () => Response.json({ code: 'BUSY', message: '' }, { status: 503, headers: { 'retry-after': '5' } });
const CONDITIONS = [NETWORKS.up, NETWORKS.up, NETWORKS.up, busy, ...Object.values(NETWORKS)];
const CLOCK_ERRORS = [0, 0, 0, 40_000, -7 * MINUTE, HOUR, -9 * HOUR, 2 * DAY, -3 * DAY, -400 * DAY];

/** Three workers, of whom one has two devices, and their manager, who punches for them too and corrects them. */
async function workforce(server, pick) {
  const company = await foundCompany(server);
  const { owner, companyId, branchId } = company;
  const workers = [];
  for (const name of ['Ana', 'Ben', 'Eva']) workers.push({ ...(await company.hire({ name })), companyId });
  const phones = [];
  for (const member of [{ ...owner, companyId }, ...workers, workers[0]]) {
    const device = createDevice(pick(...PLATFORMS), server);
    const tab = device.launch();
    await tab.session.signIn({ email: member.email, password: PASSWORD });
    phones.push({ member, device, tab });
  }
  const [lead, ...own] = phones;
  let crew = await lead.tab.outbox.fetchCrew({ companyId, branchId });
  const swiped = [];
  const done = { corrections: 0, requests: 0, decisions: 0 };
  const offline = () => {};
  const aDate = () => addDays(localDate(server.now(), ZONE), pick(0, 0, -1, -1, -2, -4));
  /** A change that does not fit the day is refused, as it should be. */
  const attempt = (name: string, call) =>
    call.then(
      () => done[name]++,
      (error) => (isRefusal(error) ? null : Promise.reject(error)),
    );

  async function aChange(member) {
    const punch = pick(null, ...(await member.day(aDate())).punches);
    const near = new Date(
      Date.parse(punch?.deviceTime ?? new Date(server.now() - DAY).toISOString()) + pick(-20, 3, 90) * MINUTE,
    );
    const add = { addPunches: [{ type: pick('in', 'out'), time: near.toISOString() }] };
    const move = { punchId: punch?.id, proposedType: punch?.type, proposedTime: near.toISOString() };
    return {
      ...member.key,
      reason: 'As we agreed',
      ...(punch ? pick(add, move, move, { voidPunchIds: [punch.id] }) : add),
    };
  }

  async function swipe({ member, device, tab } = pick(...own)) {
    const allowed = allowedAt(tab.view(member), server.now() + device.clockAheadMs).map((type) => [type]);
    const punch = await tab.punch(member, ...pick(...allowed, ...allowed, ['in', { restart: true }]));
    if (punch) swiped.push(punch.id);
  }

  const steps = [
    ...[swipe, swipe, swipe, swipe, swipe],
    async function punchCrew() {
      crew = await lead.tab.outbox.fetchCrew({ companyId, branchId }).catch(() => crew);
      const made = await lead.tab.outbox.punchCrew(companyId, pick('in', 'out'), viewCrew(crew, lead.tab.items()));
      swiped.push(...made.map(({ id }) => id));
    },
    ({ member, tab } = pick(...own)) => tab.refreshClock(member).catch(offline),
    ({ device } = pick(...phones)) => Object.assign(device, { network: pick(...CONDITIONS) }),
    ({ device } = pick(...phones)) => Object.assign(device, { clockAheadMs: pick(...CLOCK_ERRORS) }),
    function relaunch(phone = pick(...phones)) {
      phone.tab.kill();
      phone.tab = Object.assign(phone.device.launch(), { snapshot: phone.tab.snapshot });
    },
    () => company.schedule(pick(...workers), aDate(), ...pick(['08:00', '16:00'], ['22:00', '06:00'])).catch(isRefusal),
    async () => attempt('corrections', owner.api.corrections.create(await aChange(pick(...workers)))),
    async function request({ member, tab } = pick(...own)) {
      await attempt('requests', tab.outbox.requestCorrection(companyId, await aChange(member)));
    },
    async function decide() {
      const oldest = server.service.store.db.selectFrom('corrections').select('id').where('status', '=', 'pending');
      const request = await oldest.orderBy('requestedAt').orderBy('date').executeTakeFirst();
      const status = pick('approved', 'approved', 'rejected');
      if (request) await attempt('decisions', owner.api.corrections.decide({ ...request, status }));
    },
  ];
  return { company, phones, own, steps, swiped, done };
}

test.each(SEEDS)(
  'wrong clocks, outages and corrections lose nothing (replay with SEED=%i)',
  TIME_LIMIT,
  async (seed) => {
    const server = await startTestServer({ now: START });
    onTestFinished(server.close);
    const pick = await picker(seed);
    const { company, phones, own, steps, swiped, done } = await workforce(server, pick);
    // One at a time, so that a seed always gives the same order of arrival.
    async function syncAll() {
      for (const { tab } of phones) await tab.sync();
    }

    for (let count = 0; count < STEPS; count++) {
      await pick(...steps)();
      await syncAll();
      await server.travelTo(server.now() + pick(2000, 2 * MINUTE, 20 * MINUTE, HOUR, HOUR, 4 * HOUR));
    }

    for (const { device } of phones) Object.assign(device, { network: NETWORKS.up, clockAheadMs: 0 });
    // Twice, since a clock that was an hour ahead is then still within a wait that the server asked for.
    for (const wait of [HOUR, MINUTE]) {
      await server.travelTo(server.now() + wait);
      await syncAll();
    }
    for (const { member, tab } of own) {
      await tab.refreshClock(member);
      expect(tab.states()).not.toContain('pending');
      expect(tab.view(member).state).toBe(tab.snapshot.clock.state);
    }
    // By chance, a random seed may decide no request.
    expect(Math.min(swiped.length, ...(seed === 1 ? Object.values(done) : []))).toBeGreaterThan(0);
    await expectNothingLost({ dataDir: server.dataDir }, company, swiped, { now: server.now });
    report(`seed ${seed}: ${swiped.length} punches, ${JSON.stringify(done)}`);
  },
);
