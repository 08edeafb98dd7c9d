import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@timekeeping/rules';
import { JOBS } from '@timekeeping/service';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { PRIVATE_TARGETS } from './support/erp.ts';
import { erpCrew } from './support/erp-crew.ts';
import { refusal, useServer } from './support/index.ts';
import { askAndErase, erasuresDone, filesHolding, GRANTED, tablesHolding } from './support/privacy.ts';
import { at, correct, crew, MONDAY, move, TUESDAY } from './support/records.ts';

const server = useServer({ env: PRIVATE_TARGETS });
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

/** A lead who has left words and places wherever they can be left, and a locked March. */
async function markedPerson() {
  const team = await crew(server);
  const { company, companyId, owner, ana } = team;
  const mark = `zq${randomUUID().slice(0, 8)}`;
  const place = { lat: 41 + Math.random(), lng: 2 + Math.random() };
  const zed = await company.hire({ name: `Zed ${mark}`, email: `${mark}@example.test`, role: 'team_lead' });
  await refusal(server.anonymous.api.accounts.signIn({ email: zed.email, password: 'not the password' }));
  await zed.api.schedules.makeCalendarLink({ companyId });
  await company.invite({ email: zed.email, branchId: await company.addBranch() });
  await company.schedule(zed, MONDAY, '07:00', '16:00');

  await zed.punch('in', at('08:00'), { ...place, note: `Note ${mark}` });
  const out = await zed.punch('out', at('17:00'), place);
  const [, anasOut] = await ana.work(at('08:00', TUESDAY), at('12:00', TUESDAY));
  const asked = await correct(zed, zed, { ...move(out, 'out', '18:00'), reason: `Reason ${mark}` });
  await owner.api.corrections.decide({ id: asked.id, status: 'approved', comment: `Comment ${mark}` });
  await correct(zed, ana, { ...move(anasOut, 'out', '11:00', TUESDAY), reason: `Wrote ${mark}` });

  await server.travelTo('2026-04-02T09:00:00Z');
  const { totals } = await zed.api.periods.timesheet({ ...zed.key, ...MARCH });
  await zed.api.periods.answer({ ...zed.key, ...MARCH, status: 'confirmed', comment: `Signed ${mark}`, totals });
  await owner.api.periods.lock({ companyId, ...MARCH });
  const earlier = await zed.api.privacy.request({ companyId });
  await owner.api.privacy.decide({ id: earlier.id, status: 'refused', reason: `Not yet, ${mark}` });

  const hoursOf = async ({ key }) => {
    const { days, totals } = await owner.api.history.days({ ...key, ...MARCH });
    return { days, totals };
  };
  return { ...team, zed, hoursOf, markers: [mark, place.lat, place.lng] };
}

it('erases a person from every table and file, and leaves their hours as they were', async () => {
  const team = await markedPerson();
  const { company, companyId, owner, zed, ana, hoursOf, markers } = team;
  const file = await company.exportFile(MARCH);
  const before = [await hoursOf(zed), await hoursOf(ana)];
  expect(before[0].totals).toMatchObject({ regularMin: 480, overtimeMin: 120 });
  expect(await tablesHolding(server, markers)).toEqual(
    expect.arrayContaining([
      'corrections',
      'deletion_requests',
      'failed_attempts',
      'people',
      'punch_details',
      'timesheet_signatures',
      'users',
    ]),
  );
  if (!process.env.TEST_POSTGRES_URL) expect((await filesHolding(server, markers)).length).toBeGreaterThan(3);

  await askAndErase(server, team, zed);
  expect(await tablesHolding(server, markers)).toEqual([]);
  expect(await filesHolding(server, markers)).toEqual([]);
  expect(await refusal(owner.api.exports.file({ id: file.id }))).toBe('404 NOT_FOUND');
  expect([await hoursOf(zed), await hoursOf(ana)]).toEqual(before);

  const seats = (await owner.api.members.list({ companyId })).members.filter(({ name }) =>
    /^Former member \w{6}$/.test(name),
  );
  expect(seats).toMatchObject([1, 2].map(() => ({ status: 'removed', email: null })));
  expect((await company.exportFile(MARCH)).text).toContain(seats[0].name);
  expect((await ana.day(TUESDAY)).punches[0].lat).not.toBeNull();
});

it('purges the hours when the retention period has passed, and nobody else’s', async () => {
  const team = await markedPerson();
  const { companyId, owner, zed, ana, hoursOf } = team;
  await owner.api.privacy.setSettings({ companyId, retentionYears: 1, coordinateDays: null });
  const { statusToken } = await askAndErase(server, team, zed);
  const { punches } = await owner.api.history.day({ ...zed.key, date: MONDAY });
  const [anas, decidedAt] = [await hoursOf(ana), server.now()];
  const purgeAfter = async (days: number) => {
    await server.travelTo(decidedAt + days * DAY);
    await JOBS.purges.run(server.service);
  };

  await purgeAfter(365);
  expect((await hoursOf(zed)).days).toHaveLength(1);
  expect(await refusal(server.anonymous.api.privacy.outcome({ statusToken }))).toBe('404 NOT_FOUND');
  await purgeAfter(366);
  expect((await hoursOf(zed)).days).toEqual([]);
  expect(
    await tablesHolding(
      server,
      punches.map(({ id }) => id),
    ),
  ).toEqual([]);
  expect(await hoursOf(ana)).toEqual(anas);
  expect((await owner.api.privacy.overview({ companyId })).requests[0]).toMatchObject({ purged: true, reason: null });
});

it('takes up an erasure that was cut off', async () => {
  const team = await markedPerson();
  const { id, statusToken } = await team.zed.api.privacy.request({ companyId: team.companyId });
  const crash = vi.spyOn(server.service, 'runTask').mockRejectedValue(new Error('The server died'));
  await team.owner.api.privacy.decide({ id, ...GRANTED });
  await vi.waitFor(() => expect(crash).toHaveBeenCalled());
  expect(await server.anonymous.api.privacy.outcome({ statusToken })).toMatchObject({ status: 'erasing' });

  await server.restart();
  await erasuresDone(server, team);
  expect(await tablesHolding(server, team.markers)).toEqual([]);
});

it('sends what waits for the ERP under the pseudonym, with no place', async () => {
  const team = await erpCrew(server, () => 503);
  await team.ana.work(at('08:00'), at('12:00'));
  await askAndErase(server, team, team.ana);
  await team.received();
  team.erp.answer = () => 204;
  server.setClock(server.now() + 2 * HOUR);
  const records = await team.received();
  expect(records.at(-1)).toMatchObject({ type: 'day', workedMin: 240, employeeEmail: null });
  expect(JSON.stringify(records)).not.toMatch(/Ana|ana|40\.4168/);
});

// SQLite moves rows between pages as they fill and empty, which is where stray copies come from.
it.skipIf(process.env.TEST_POSTGRES_URL)('leaves no bytes of many notes that lie among other people’s', async () => {
  const team = await crew(server);
  const { ana, lead } = team;
  const start = server.now();
  for (let batch = 0; batch < 8; batch++) {
    server.setClock(start + (batch + 1) * 100 * HOUR);
    for (const [member, word] of [
      [ana, 'xqsecret'],
      [lead, 'harmless'],
    ]) {
      const punches = Array.from({ length: 100 }, (_, n) => ({
        id: randomUUID(),
        ...member.key,
        type: n % 2 ? 'out' : 'in',
        deviceTime: new Date(start + (batch * 100 + n) * HOUR).toISOString(),
        note: `${word} `.repeat(1 + (n % 40)),
      }));
      await member.api.punches.upload({ punches });
    }
  }
  await server.service.store.transact((db) =>
    sql`delete from punch_details where rowid % 5 > 0 and note like 'h%'`.execute(db),
  );
  await askAndErase(server, team, ana);
  expect(await filesHolding(server, ['xqsecret', 'harmless'])).toEqual(['timekeeping.db: harmless']);
});

it.skipIf(process.env.TEST_POSTGRES_URL)(
  'rewrites a large database only once nobody has punched for a while',
  async () => {
    const team = await markedPerson();
    const { store } = server.service;
    await store.transact((db) => sql`insert into file_pieces values ('ballast', 0, zeroblob(40000000))`.execute(db));
    await team.ana.punch('in', server.now());
    const { id } = await askAndErase(server, team, team.zed);
    const request = store.db.selectFrom('deletion_requests').select('compactedAt').where('id', '=', id);

    await JOBS.compaction.run(server.service);
    expect(await request.execute()).toEqual([{ compactedAt: null }]);
    server.setClock(server.now() + HOUR);
    await JOBS.compaction.run(server.service);
    expect(await request.execute()).toEqual([{ compactedAt: server.now() }]);
    expect(await filesHolding(server, team.markers)).toEqual([]);
  },
);
