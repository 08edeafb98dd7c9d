import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { PRIVATE_TARGETS, sendDue } from './support/erp.ts';
import { erpCrew, inBrief } from './support/erp-crew.ts';
import { importer } from './support/imports.ts';
import { MADRID, useServer } from './support/index.ts';
import { at, correct, crew, MONDAY, move, TUESDAY } from './support/records.ts';

const server = useServer({ env: PRIVATE_TARGETS });
const rowsOf = (companyId) =>
  server.service.store.db.selectFrom('erp_records').selectAll().where('companyId', '=', companyId).execute();

it('queues nothing for a company with no ERP', async () => {
  const { ana, companyId } = await crew(server);
  await ana.work(at('09:00'), at('17:00'));
  expect(await rowsOf(companyId)).toEqual([]);
});

it('takes back the punches of an import that is undone', async () => {
  const { ana, company, owner, received } = await erpCrew(server);
  const { run, undo } = importer(company, owner);
  const job = await run('punches', ['email,date,start,end', `${ana.email},2026-02-23,09:00,17:00`]);
  expect(inBrief(await received())).toEqual(['in counted', 'out counted', 'day 480']);
  await undo(job);
  expect(inBrief(await received())).toEqual(['in voided', 'out voided', 'day 0']);
});

it('sends each punch and day, signed and in order, and a repeated upload not at all', async () => {
  const { ana, company, received } = await erpCrew(server);
  const [clockIn] = await ana.work(at('09:00'), at('18:30'));
  await ana.upload('in', at('09:00'), { id: clockIn.id });

  const records = await received();
  expect(inBrief(records)).toEqual(['in counted', 'day 0', 'out counted', 'day 570']);
  const employee = { employeeEmail: ana.email, employeeName: ana.name, branchId: company.branchId };
  expect(records[0]).toMatchObject({ type: 'punch', externalId: clockIn.id, ...employee, kind: 'in', voided: false });
  expect(records[0]).toMatchObject({ time: '2026-03-02T08:00:00Z', lat: MADRID.lat, lng: MADRID.lng });
  expect(records[3]).toMatchObject({ type: 'day', externalId: records[1].externalId, ...employee, date: MONDAY });
  expect(records[3]).toMatchObject({
    lastOut: '2026-03-02T17:30:00Z',
    regularMin: 480,
    overtimeMin: 90,
    sinceLock: null,
  });
  expect(records[3].version).toBeGreaterThan(records[1].version);
});

it('says when a punch is held, and again when it comes to count', async () => {
  const { ana, received } = await erpCrew(server);
  await ana.punch('out', at('17:00'));
  expect(inBrief(await received())).toContain('out held');
  await ana.upload('in', at('09:00'));
  expect(inBrief(await received())).toEqual(['in counted', 'out counted', 'day 480']);
});

it('sends a repeated swipe not at all, and voids a punch that turns out to be one', async () => {
  const { ana, received } = await erpCrew(server);
  const [, out] = await ana.work(at('09:00'), at('17:00'));
  await received();
  await ana.punch('out', at('17:00:20'));
  expect(await received()).toEqual([]);

  const earlier = await ana.upload('out', at('16:59:50'));
  expect((await received()).filter(({ type }) => type === 'punch')).toMatchObject([
    { externalId: earlier.id, state: 'counted', voided: false },
    { externalId: out.id, state: 'ignored', voided: true },
  ]);
});

it('sends a correction as the voided punch, the new one and the day', async () => {
  const { ana, lead, received } = await erpCrew(server);
  const [, out] = await ana.work(at('09:00'), at('17:00'));
  const before = await received();
  await correct(lead, ana, move(out, 'out', '16:00'));

  const after = await received();
  expect(inBrief(after)).toEqual(['out voided', 'out counted', 'day 420']);
  expect(after[0]).toMatchObject({ externalId: out.id, voided: true });
  expect(after[0].version).toBeGreaterThan(before[2].version);
  expect(after[1].source).toBe('correction');
});

it('sends a day that vanishes as zero', async () => {
  const { ana, owner, company, received } = await erpCrew(server);
  const id = await company.schedule(ana, MONDAY, '09:00', '17:00');
  await server.travelTo(at('18:00'));
  const [absent] = await received();
  expect(absent.flags).toEqual(['absent']);
  await owner.api.shifts.remove({ ...ana.key, id });
  expect(await received()).toMatchObject([{ externalId: absent.externalId, workedMin: 0, firstIn: null, flags: [] }]);
});

it('tells a locked day’s change once, with the difference, and not again when the period reopens', async () => {
  const { ana, owner, companyId, received } = await erpCrew(server);
  await ana.work(at('09:00'), at('13:00'));
  server.setClock(at('09:00', TUESDAY));
  const { id } = await owner.api.periods.lock({ companyId, from: MONDAY, to: MONDAY });
  const paid = (await received()).at(-1);
  await ana.upload('in', at('14:00'));
  await ana.upload('out', at('15:00'));
  const changed = (await received()).at(-1);
  expect(changed).toMatchObject({ externalId: paid.externalId, workedMin: 300, sinceLock: { workedMin: 60 } });

  await owner.api.periods.reopen({ companyId, id, reason: 'Late punches' });
  expect(await received()).toEqual([]);
});

it('keeps nothing personal in the queue, and does not send what was erased meanwhile', async () => {
  const { ana, erp, api, companyId, received } = await erpCrew(server, (record, response) =>
    response.writeHead(503).end(JSON.stringify(record)),
  );
  await ana.punch('in', at('09:00'), { note: 'At the dentist' });
  await received();
  expect(JSON.stringify(await rowsOf(companyId))).not.toMatch(/Ana|example\.test|40\.41|dentist/);

  await server.service.store.transact((db) =>
    db.deleteFrom('punch_details').where('companyId', '=', companyId).execute(),
  );
  erp.answer = () => 204;
  await api.replay({ companyId });
  expect((await received())[0]).toMatchObject({ kind: 'in', lat: null, lng: null });
});

it('sends existing records from a date, as they are now', async () => {
  const { ana, api, companyId, connect, received, overview } = await erpCrew(server);
  await api.disconnect({ companyId });
  for (const date of [MONDAY, TUESDAY, '2026-03-20']) await ana.work(at('09:00', date), at('10:00', date));
  const { secret } = await connect();
  await api.resend({ companyId, from: TUESDAY });

  const records = await received(secret);
  expect(inBrief(records)).toEqual(['in counted', 'out counted', 'day 60', 'in counted', 'out counted', 'day 60']);
  expect(records.flatMap(({ date }) => date ?? [])).toEqual([TUESDAY, '2026-03-20']);
  expect((await overview()).resending).toBe(false);
});

it('leaves the manual’s receiver with each minute once, whatever is corrected or sent again', async () => {
  const { ana, lead, api, companyId, secret, connect } = await erpCrew(server);
  const manual = await readFile(new URL('../../../docs/erp.md', import.meta.url), 'utf8');
  const FILE = join(server.dataDir, 'receiver.sqlite');
  const receiver = spawn(process.execPath, ['--input-type=module', '-e', manual.match(/```js\n(.*?)```/s)[1]], {
    cwd: import.meta.dirname,
    env: { SECRET: secret, PORT: '0', FILE },
  });
  onTestFinished(() => void receiver.kill());
  await connect({ url: String(await once(receiver.stdout, 'data')).trim(), keepSecret: true });

  expect(await api.test({ companyId })).toMatchObject({ accepted: true });
  const [, out] = await ana.work(at('09:00'), at('17:00'));
  await correct(lead, ana, move(out, 'out', '16:00'));
  await api.resend({ companyId, from: MONDAY });
  await sendDue(server, companyId);
  const db = new Database(FILE, { readonly: true });
  const kept = db.prepare('select body from records').pluck().all().map(JSON.parse);
  db.close();
  expect(inBrief(kept).sort()).toEqual(['day 420', 'in counted', 'out counted', 'out voided']);

  await connect({ url: (await api.get({ companyId })).connection.url });
  expect(await api.test({ companyId })).toMatchObject({ accepted: false, httpStatus: 401 });
});
