import { setTimeout } from 'node:timers/promises';
import { DAY, HOUR, MINUTE } from '@timekeeping/rules';
import { JOBS } from '@timekeeping/service';
import { expect, it, onTestFinished, vi } from 'vitest';
import { PRIVATE_TARGETS, sendDue, startErp } from './support/erp.ts';
import { erpCrew, inBrief } from './support/erp-crew.ts';
import { useServer } from './support/index.ts';
import { at } from './support/records.ts';

const server = useServer({ env: PRIVATE_TARGETS });
const wait = (ms: number) => server.setClock(server.now() + ms);
const eventually = (check) => vi.waitFor(check, { timeout: 10_000 });
const never = () => undefined;

it('retries after 1, 5 and 30 minutes and then hourly, with the same id, while later records wait', async () => {
  const statuses = [500, 408, 429, 503, 502];
  const { ana, erp, companyId, received, log, overview } = await erpCrew(server, () => statuses.shift() ?? 204);
  await ana.upload('in', at('05:00'));
  await ana.upload('out', at('06:00'));
  expect(inBrief(await received())).toEqual(['in counted']);
  expect((await overview()).counts).toEqual({ pending: 3, retrying: 1, error: 0 });
  const [{ id }] = await log('retrying');

  for (const pause of [MINUTE, 5 * MINUTE, 30 * MINUTE, HOUR]) {
    wait(pause - 1);
    expect(await received()).toEqual([]);
    wait(1);
    await sendDue(server, companyId);
    expect(erp.requests.splice(0).map(({ headers }) => headers['webhook-id'])).toEqual([id]);
  }
  wait(HOUR);
  expect(inBrief(await received())).toEqual(['in counted', 'day 0', 'out counted', 'day 60']);
});

it.each([
  ['600', 10 * MINUTE],
  ['Mon, 02 Mar 2026 10:00:00 GMT', 2 * HOUR],
  ['0', MINUTE],
  ['soon', MINUTE],
  ['99999999999999999999', DAY],
])('takes Retry-After %s as a wait of %i ms', async (retryAfter, pause) => {
  const { ana, received, log } = await erpCrew(server, (_, response) =>
    response.writeHead(429, { 'retry-after': retryAfter }).end(),
  );
  await ana.punch('in', at('09:00'));
  await received();
  expect(Date.parse((await log('retrying'))[0].retryAt) - server.now()).toBe(pause);
});

it('logs a refusal as an error, goes on, and replays it only on request', async () => {
  const { ana, erp, api, companyId, received, log } = await erpCrew(server, ({ type, workedMin }) =>
    type === 'punch' || workedMin === 0 ? 422 : 204,
  );
  await ana.work(at('09:00'), at('10:00'));
  await received();
  expect((await log()).map(({ state }) => state)).toEqual(['sent', 'error', 'superseded', 'error']);
  wait(2 * HOUR);
  expect(await received()).toEqual([]);

  erp.answer = () => 204;
  const [out] = await log('error');
  expect(out).toMatchObject({ name: ana.name, punchType: 'out', httpStatus: 422, attempts: 1 });
  expect(await api.replay({ companyId, id: out.id })).toEqual({ count: 1 });
  expect(await received()).toMatchObject([{ externalId: out.externalId, version: out.version }]);
  expect(await api.replay({ companyId })).toEqual({ count: 1 });
  expect(inBrief(await received())).toEqual(['in counted']);
});

it('replays no other company’s record', async () => {
  const theirs = await erpCrew(server, () => 400);
  await theirs.ana.punch('in', at('09:00'));
  await theirs.received();
  const { api, companyId } = await erpCrew(server);
  expect(await api.replay({ companyId, id: (await theirs.log())[0].id })).toEqual({ count: 0 });
  expect(await theirs.log('error')).toHaveLength(2);
});

it('follows no redirect', async () => {
  const elsewhere = await startErp();
  onTestFinished(elsewhere.close);
  const { ana, received, log } = await erpCrew(server, (_, response) =>
    response.writeHead(307, { location: elsewhere.url }).end(),
  );
  await ana.punch('in', at('09:00'));
  await received();
  expect(await log('error')).toMatchObject([{ httpStatus: 307 }, { httpStatus: 307 }]);
  expect(elsewhere.connections).toBe(0);
});

it('keeps each person’s order and sends each record once, with two senders at work among new punches', async () => {
  const { ana, lead, owner, received } = await erpCrew(server, () => setTimeout(2, 204));
  server.setClock(at('23:00'));
  const records = [];
  const punching = [ana, lead, owner].map(async (person) => {
    for (let hour = 10; hour < 20; hour++) {
      await person.upload(hour % 2 ? 'out' : 'in', at(`${hour}:00`));
      records.push(...(await received()));
    }
  });
  await Promise.all(punching);
  for (const { email } of [ana, lead, owner]) {
    const versions = records.filter(({ employeeEmail }) => employeeEmail === email).map(({ version }) => version);
    expect(versions).toEqual([...new Set(versions)].sort());
  }
  expect(records.filter(({ type }) => type === 'punch')).toHaveLength(30);
});

it('lets a silent ERP hold eight requests, and hold up no other company and no restart', async () => {
  const dead = await erpCrew(server, never);
  const people = await Promise.all(Array.from({ length: 10 }, () => dead.company.hire()));
  for (const person of people) await person.punch('in', at('09:00'));
  await eventually(() => expect(dead.erp.requests).toHaveLength(8));

  const alive = await erpCrew(server);
  await alive.lead.punch('in', at('09:00'));
  await eventually(() => expect(alive.erp.requests).toHaveLength(2));
  expect(dead.erp.take(dead.secret)).toHaveLength(8);

  await server.restart(() => {
    dead.erp.answer = () => 204;
  });
  expect(await dead.received()).toHaveLength(20);
  expect((await dead.log()).map(({ attempts }) => attempts)).toEqual(Array(20).fill(1));
});

it('takes over the claim of a server that went silent, and ignores that server’s late outcome', async () => {
  const held = [];
  const { ana, erp, received, log } = await erpCrew(server, (_, response) => void held.push(response));
  await ana.upload('in', at('06:00'));
  await eventually(() => expect(held).toHaveLength(1));
  erp.answer = () => 204;
  wait(MINUTE);
  expect(inBrief(await received())).toEqual(['in counted', 'in counted', 'day 0']);
  held[0].writeHead(400).end();
  await server.restart();
  expect(await log('sent')).toHaveLength(2);
});

it('forgets sent records after 30 days, and never the others', async () => {
  const { ana, received, log } = await erpCrew(server, ({ type }) => (type === 'punch' ? 400 : 204));
  await ana.work(at('09:00'), at('10:00'));
  await received();
  for (const [pause, left] of [
    [29 * DAY, 4],
    [DAY + 1, 2],
  ]) {
    wait(pause);
    await JOBS.sentErpRecords.run(server.service);
    expect(await log()).toHaveLength(left);
  }
});
