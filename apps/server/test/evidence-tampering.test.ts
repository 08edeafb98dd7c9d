import { randomUUID } from 'node:crypto';
import { rederive, write } from '@timekeeping/service';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { bodyOf, linkOf } from '../../../packages/service/src/audit/chain.ts';
import { digest } from '../src/evidence/digest.ts';
import { verdictOn, WEEK, workedWeek } from './support/evidence.ts';
import { useServer } from './support/index.ts';
import { at, correct, iso, MONDAY, move, TUESDAY } from './support/records.ts';

const server = useServer();

const inDatabase = (change) => server.service.store.transact(change);
const set = (table: string, where, values) =>
  inDatabase((db) =>
    db
      .updateTable(table)
      .set(values)
      .where((eb) => eb.and(where))
      .execute(),
  );
const remove = (table: string, where) =>
  inDatabase((db) =>
    db
      .deleteFrom(table)
      .where((eb) => eb.and(where))
      .execute(),
  );
const rowOf = (table: string, where) =>
  server.service.store.db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(where))
    .executeTakeFirstOrThrow();
const insert = (table: string, row) => inDatabase((db) => db.insertInto(table).values(row).execute());
const entryOf = ({ id }) => rowOf('audit_entries', { subjectId: id, action: 'punch.recorded' });
const keyOf = ({ chainId, seq }) => ({ chainId, seq });

/** As a careful forger would, so that the stored hours agree with the forged rows. */
const recount = (week) => write(server.service, (tx) => rederive(tx, week, Date.parse(at('00:00'))));

/** Numbers and hashes a chain anew. With the server's secret, the forger can seal it too. */
async function rehash(chainId: string, seal?: (hash: string) => string) {
  const rows = await server.service.store.db
    .selectFrom('audit_entries')
    .selectAll()
    .where('chainId', '=', chainId)
    .orderBy('seq')
    .execute();
  await remove('audit_entries', { chainId });
  let prev = '';
  for (const [index, old] of rows.entries()) {
    const row = { ...old, seq: index + 1 };
    prev = digest(linkOf(row, prev, digest(bodyOf(row, JSON.parse(row.data), JSON.parse(row.records)))));
    await insert('audit_entries', { ...row, hash: prev, seal: seal?.(prev) ?? row.seal });
  }
}

async function shortenTuesday(week) {
  const { id } = week.punches[3];
  await set('punches', { id }, { deviceTime: Date.parse(at('16:00', TUESDAY)) });
  const entry = await entryOf({ id });
  await set('audit_entries', keyOf(entry), {
    records: entry.records.replace(iso('18:00', TUESDAY), iso('16:00', TUESDAY)),
  });
  await recount(week);
}

async function dropPunch(week, { id }) {
  await remove('audit_entries', keyOf(await entryOf({ id })));
  await remove('punch_details', { punchId: id });
  await remove('punches', { id });
  await recount(week);
}

it('finds nothing wrong where nobody has touched the database', async () => {
  const { pack, receipts } = await workedWeek(server);
  expect(await verdictOn(await pack(), receipts)).toMatchObject({
    faults: [],
    counts: { days: 2, receipts: 4, erased: 0 },
  });
});

// Each changes the database and returns what the first fault must say.
const FORGERIES = {
  async 'a punch’s time'(week) {
    const { id } = week.punches[3];
    await set('punches', { id }, { deviceTime: Date.parse(at('16:00', TUESDAY)) });
    await recount(week);
    return `Ana Ruiz: punch ${id} (out at ${iso('18:00', TUESDAY)}) was changed after entry 7: its time is "${iso('16:00', TUESDAY)}"`;
  },
  async 'a punch moved out of the range'({ punches: [, , , { id }] }) {
    await set('punches', { id }, { deviceTime: 0 });
    return new RegExp(`punch ${id} .* gone from the records`);
  },
  async 'a deleted punch'({ punches: [, , { id }] }) {
    await remove('punch_details', { punchId: id });
    await remove('punches', { id });
    return new RegExp(`punch ${id} .* gone from the records`);
  },
  async 'an inserted punch'({ punches }) {
    const id = randomUUID();
    await insert('punches', {
      ...(await rowOf('punches', { id: punches[3].id })),
      id,
      deviceTime: Date.parse(at('12:00', TUESDAY)),
    });
    return new RegExp(`punch ${id} .* no entry of the chain accounts for it`);
  },
  async 'a punch voided under another’s correction'({ companyId, punches: [, , , { id }], correction }) {
    await insert('punch_voids', { companyId, punchId: id, correctionId: correction.id });
    return new RegExp(`punch ${id} .* its voidedBy is`);
  },
  async 'a punch hidden in an import that does not count'({ punches: [, , , { id }] }) {
    await inDatabase(async (db) => {
      const { companyId, personId: requestedBy } = await db
        .selectFrom('punches')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      const { id: branchId } = await db
        .selectFrom('branches')
        .select('id')
        .where('companyId', '=', companyId)
        .executeTakeFirst();
      const fields = {
        kind: 'punches',
        fileName: '',
        choices: '{}',
        status: 'undone',
        percentDone: 0,
        newCount: 0,
        turn: 0,
        tries: 0,
        createdAt: 0,
      };
      await db
        .insertInto('imports')
        .values({ id, companyId, requestedBy, branchId, ...fields })
        .execute();
    });
    await set('punches', { id }, { importId: id });
    return new RegExp(`punch ${id} .* its importId is`);
  },
  async 'a note'({ punches: [{ id }] }) {
    await set('punch_details', { punchId: id }, { note: 'Came in drunk' });
    return new RegExp(`punch ${id} .* its note is not the one that was recorded`);
  },
  async 'a place, with its salt taken away'({ punches: [{ id }] }) {
    await set('punch_details', { punchId: id }, { lat: 41, placeSalt: null });
    return new RegExp(`punch ${id} .* its place is not`);
  },
  async 'a deleted note and place'({ punches: [{ id }] }) {
    await remove('punch_details', { punchId: id });
    return new RegExp(`punch ${id} .* its hasDetails is null`);
  },
  async 'a correction’s reason'({ correction: { id } }) {
    await set('corrections', { id }, { reason: 'Ana asked for it' });
    return `correction ${id} of ${MONDAY} was changed`;
  },
  async 'the minutes that a correction removed'({ correction: { id } }) {
    await set('corrections', { id }, { effectMin: 0 });
    return new RegExp(`correction ${id} .* its effectMin is 0, and was -30`);
  },
  async 'a manager’s correction passed off as their own'({ correction: { id } }) {
    await set('corrections', { id }, { personId: sql.ref('decidedBy') });
    return new RegExp(`correction ${id} .* its branchId is ""`);
  },
  async 'a correction that is no longer JSON'({ correction: { id } }) {
    await set('corrections', { id }, { change: '{' });
    return `correction ${id} is damaged in the database`;
  },
  async 'a switch of jobs'({ ana }) {
    const id = randomUUID();
    await ana.api.workJobs.switch({ id, ...ana.key, from: at('12:00'), jobId: null });
    await set('job_switches', { id }, { at: Date.parse(at('13:00')) });
    return new RegExp(`switch ${id} .* its time is`);
  },
  async 'an adjustment marked as paid in full'({ owner, companyId, ana, lead, punches, personId }) {
    await owner.api.periods.lock({ companyId, ...WEEK });
    server.setClock(at('12:00', '2026-03-16'));
    await correct(lead, ana, move(punches[3], 'out', '19:00', TUESDAY));
    await owner.api.periods.lock({ companyId, from: '2026-03-09', to: '2026-03-15' });
    await set('paid_adjustments', { personId }, { minutes: sql`replace(minutes, '60', '600')` });
    return new RegExp(`adjustment ${TUESDAY}.* its minutes is {"workedMin":600`);
  },
  async 'a shift'({ shiftId: id }) {
    await set('shifts', { id }, { startLocal: '08:00' });
    return new RegExp(`shift ${id} .* its startLocal is "08:00", and was "09:00"`);
  },
  async 'a deleted shift'({ shiftId: id }) {
    await remove('shifts', { id });
    return new RegExp(`shift ${id} .* gone`);
  },
  async 'approved leave'({ owner, ana, personId }) {
    await owner.api.leave.create({ ...ana.key, from: '2026-03-05', to: '2026-03-05' });
    await set('leave_days', { personId }, { minutes: 1 });
    return /leave 2026-03-05\/whole .* its minutes is 1/;
  },
  async 'a dispute turned into a confirmation'({ ana, personId }) {
    const { totals } = await ana.api.history.days({ ...ana.key, ...WEEK });
    await ana.api.periods.answer({ ...ana.key, ...WEEK, totals, status: 'disputed', comment: 'I left at five' });
    await set('timesheet_signatures', { personId }, { status: 'confirmed' });
    return /approval .* its status is "confirmed", and was "disputed"/;
  },
  async 'the policy'({ companyId }) {
    await set('policy_changes', { companyId }, { fields: '{"dailyOvertimeAfterMin":900}' });
    return /^Acme: policy .* was changed/;
  },
  async 'a time zone'({ companyId }) {
    await set('branches', { companyId }, { timeZone: 'Europe/London' });
    return /^Acme: branch .* its timeZone is "Europe\/London"/;
  },
  async 'a deleted holiday'({ owner, companyId, company: { branchId } }) {
    await owner.api.holidays.save({ companyId, branchId, date: TUESDAY, name: 'Feast' });
    await remove('holidays', { companyId });
    return new RegExp(`holiday ${TUESDAY}.* gone`);
  },
  async 'stored hours'({ personId }) {
    await set('days', { personId, date: TUESDAY }, { overtimeMin: 0 });
    return `the timesheet's line for ${TUESDAY} (open) gives overtime as "0:00", but the chain gives "2:00"`;
  },
  async 'the hours that screens show'({ personId }) {
    await set(
      'days',
      { personId, date: TUESDAY },
      { record: sql`replace(record, '"workedMin":600', '"workedMin":480')` },
    );
    return 'gives worked as "8:00"';
  },
  async 'a day that is no longer JSON'({ personId }) {
    await set('days', { personId, date: TUESDAY }, { record: '{' });
    return `the hours of ${TUESDAY} are damaged`;
  },
  async 'a day filed under another member'({ personId, lead }) {
    await set('days', { personId, date: TUESDAY }, lead.key);
    return `line for ${TUESDAY} (open) is missing`;
  },
  async 'an open day given an adjustment'({ personId }) {
    await set('days', { personId, date: TUESDAY }, { liveRecord: 'null' });
    return `line for ${TUESDAY} (locked) does not follow`;
  },
  async 'a deleted day'({ personId }) {
    await remove('days', { personId, date: TUESDAY });
    return `line for ${TUESDAY} (open) is missing`;
  },
  async 'locked hours'({ owner, companyId, personId }) {
    await owner.api.periods.lock({ companyId, ...WEEK });
    await set('days', { personId, date: TUESDAY }, { workedMin: 480 });
    return `line for ${TUESDAY} (locked) gives worked as "8:00"`;
  },
  async 'a deleted lock'({ owner, companyId }) {
    const { id } = await owner.api.periods.lock({ companyId, ...WEEK });
    await remove('period_locks', { id });
    return new RegExp(`lock ${id} .* gone`);
  },
  async 'an entry, together with its punch'(week) {
    await shortenTuesday(week);
    return `entry 7 (punch.recorded ${week.punches[3].id}) does not match its hash`;
  },
  async 'an entry that is no longer JSON'({ punches }) {
    await set('audit_entries', keyOf(await entryOf(punches[0])), { records: '[{' });
    return 'entry 4 does not match its hash';
  },
  async 'an entry dated past any calendar'({ punches }) {
    await set('audit_entries', keyOf(await entryOf(punches[0])), { at: 9e15 });
    return 'entry 4 does not match its hash';
  },
  async 'who made a correction'({ correction, personId }) {
    await set('audit_entries', { subjectId: correction.id, action: 'correction.approved' }, { actorId: personId });
    return `(correction.approved ${correction.id}) does not match its hash`;
  },
  async 'a deleted entry, together with its punch'(week) {
    await dropPunch(week, week.punches[2]);
    return 'entry 6 of the chain is missing';
  },
  async 'a deleted first entry'({ personId }) {
    await remove('audit_entries', { chainId: personId, seq: 1 });
    return 'entry 1 of the chain is missing';
  },
  async 'an inserted entry'({ punches }) {
    const entry = await entryOf(punches[3]);
    await insert('audit_entries', { ...entry, seq: 12 });
    return `entry 12 (punch.recorded ${punches[3].id}) does not match its hash`;
  },
  async 'two entries swapped'({ personId: chainId, punches }) {
    for (const [from, to] of [
      [4, 99],
      [5, 4],
      [99, 5],
    ])
      await set('audit_entries', { chainId, seq: from }, { seq: to });
    return `entry 4 (punch.recorded ${punches[1].id}) does not match its hash`;
  },
  async 'a chain hashed anew without the secret, and then punched on'(week) {
    await shortenTuesday(week);
    await rehash(week.personId);
    await week.ana.work(at('09:00', '2026-03-04'), at('10:00', '2026-03-04'));
    return `entry 7 (punch.recorded ${week.punches[3].id}) lacks the server's seal`;
  },
  async 'a chain rewritten with the secret, under a lock'(week) {
    await week.owner.api.periods.lock({ companyId: week.companyId, ...WEEK });
    await shortenTuesday(week);
    await rehash(week.personId, server.service.notary.seal);
    return `which the lock of ${WEEK.from} to ${WEEK.to} signed, has been rewritten`;
  },
};

it.each(Object.entries(FORGERIES))('names %s', async (_, forge) => {
  const week = await workedWeek(server);
  const told = await forge(week);
  expect((await week.faults())[0]).toMatch(told);
});

describe('what only receipts show', () => {
  it('a punch that was rewritten and sealed again with the server’s own secret', async () => {
    const week = await workedWeek(server);
    await shortenTuesday(week);
    await rehash(week.personId, server.service.notary.seal);
    expect(await week.faults()).toEqual([]);
    expect((await week.faults(week.receipts))[0]).toBe(
      `Ana Ruiz: punch ${week.punches[3].id} (out at ${iso('18:00', TUESDAY)}) has a receipt, but this history has it as out at ${iso('16:00', TUESDAY)}.`,
    );
  });

  it('a shift that was rewritten before a punch', async () => {
    const week = await workedWeek(server);
    await set('shifts', { id: week.shiftId }, { startLocal: '08:00' });
    await set('audit_entries', { subjectId: week.shiftId }, { records: sql`replace(records, '09:00', '08:00')` });
    await rehash(week.personId, server.service.notary.seal);
    await recount(week);
    expect(await week.faults()).toEqual([]);
    expect(await week.faults(week.receipts)).toEqual([
      expect.stringContaining('the chain up to entry 4 is not the one that the receipt'),
    ]);
  });

  it('the end of a chain that was cut off, with its punches', async () => {
    const week = await workedWeek(server);
    const last = await week.ana.work(at('09:00', '2026-03-04'), at('17:00', '2026-03-04'));
    for (const punch of last.toReversed()) await dropPunch(week, punch);
    expect(await week.faults()).toEqual([]);
    expect((await week.faults(last.map(({ receipt }) => receipt)))[0]).toMatch(
      `punch ${last[0].id} (in at ${iso('09:00', '2026-03-04')}) has a receipt, but is not in this history`,
    );
  });
});

it('does not vouch for a key that someone has put into the database', async () => {
  const { keys } = await server.anonymous.api.evidence.keys();
  await insert('signing_keys', {
    position: 99,
    publicKey: 'forged',
    sealed: (await rowOf('signing_keys', { position: 1 })).sealed,
  });
  expect(await server.anonymous.api.evidence.keys()).toEqual({ keys });
});
