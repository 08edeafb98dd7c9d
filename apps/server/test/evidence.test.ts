import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { addDays, DAY, HOUR, MINUTE } from '@timekeeping/rules';
import { JOBS } from '@timekeeping/service';
import * as fc from 'fast-check';
import { compactVerify, createLocalJWKSet } from 'jose';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startServer } from '../src/server.ts';
import { readSettings } from '../src/settings.ts';
import { scratchFolder, timekeeping } from './support/backup.ts';
import { filesIn, packOf, verdictOn, WEEK, workedWeek } from './support/evidence.ts';
import { importer } from './support/imports.ts';
import {
  clientFor,
  foundCompany,
  freshData,
  MADRID,
  PASSWORD,
  refusal,
  startTestServer,
  useServer,
} from './support/index.ts';
import { askAndErase, tablesHolding } from './support/privacy.ts';
import { add, at, correct, iso, MONDAY, TUESDAY } from './support/records.ts';

const server = useServer();
const textOf = (pack) => Object.entries(filesIn(pack)).flat().join('\n');

describe('a receipt', () => {
  it('is a JWS that another library checks with the published keys, and is the same when the punch comes again', async () => {
    const { ana, companyId, punches, personId } = await workedWeek(server);
    const keys = createLocalJWKSet(await server.anonymous.api.evidence.keys());
    const { payload, protectedHeader } = await compactVerify(punches[0].receipt, keys);
    expect(protectedHeader).toMatchObject({ alg: 'EdDSA', typ: 'timekeeping-receipt' });
    expect(JSON.parse(Buffer.from(payload).toString())).toEqual({
      companyId,
      personId,
      punch: { id: punches[0].id, type: 'in', time: iso('09:00') },
      head: { seq: 4, hash: expect.stringMatching(/^[\w-]{43}$/) },
      receivedAt: iso('09:00'),
    });
    expect(await ana.upload('in', at('09:00'), { id: punches[0].id })).toEqual(punches[0]);
  });

  it('comes with a held punch, and not with a refused one', async () => {
    const { ana, lead, punches } = await workedWeek(server);
    expect(await ana.punch('out', at('20:00', TUESDAY))).toMatchObject({ state: 'held', receipt: expect.any(String) });
    expect(await lead.upload('in', at('09:00'), { id: punches[0].id })).not.toHaveProperty('receipt');
  });
});

it('keeps one whole chain when a person’s and the company’s changes race', async () => {
  const { ana, owner, company, companyId, faults } = await workedWeek(server);
  await Promise.all(
    [0, 1, 2, 3, 4, 5].flatMap((n) => [
      ana.upload(n % 2 ? 'out' : 'in', Date.parse(at('19:00', TUESDAY)) - (n + 600) * 2 * MINUTE),
      company.schedule(ana, addDays(TUESDAY, n), '09:00', '17:00'),
      owner.api.accounts.issuePasswordReset(ana.key),
      owner.api.departments.create({ companyId, name: `D${n}` }),
    ]),
  );
  expect(await faults()).toEqual([]);
});

describe('who gets a pack', () => {
  it('gives a worker their own, also after they have left, with nothing of anyone else’s', async () => {
    const { company, companyId, owner, ana, pack, receipts } = await workedWeek(server);
    const bo = await company.hire({ name: 'Bo Berg' });
    const others = await bo.work(at('08:00', TUESDAY), at('12:00', TUESDAY));
    await owner.api.departments.create({ companyId, name: 'Layoffs' });
    await owner.api.periods.lock({ companyId, ...WEEK });
    await owner.api.members.remove(ana.key);

    const own = await pack(ana);
    expect(await verdictOn(own, receipts)).toMatchObject({ faults: [], manifest: { people: [{ name: 'Ana Ruiz' }] } });
    const boId = (await verdictOn(await pack(bo))).manifest.people[0].id;
    for (const secret of ['Bo Berg', boId, others[0].id, 'Layoffs']) expect(textOf(own)).not.toContain(secret);
    expect(textOf(own)).toContain(`Ana Ruiz,Main,${TUESDAY},locked,08:00,18:00,10:00,0:00,8:00,2:00`);
    expect(textOf(own)).toContain(`"type":"out","time":"${iso('18:00', TUESDAY)}"`);
  });

  it('refuses others’ packs to managers, API keys and a branch’s auditor, and a worker’s to colleagues', async () => {
    const { company, companyId, owner, ana, lead } = await workedWeek(server);
    const { branchId } = company;
    const manager = await company.hire({ role: 'dept_manager' });
    const key = clientFor(
      server.url,
      (await owner.api.apiKeys.create({ companyId, name: 'ERP', scopes: ['exports'] })).key,
    );
    const request = { companyId, format: 'evidence', ...WEEK };
    for (const { api } of [ana, lead, manager, key, await company.addAuditor({ branchId })]) {
      expect(await refusal(api.exports.create({ ...request, branchId }))).toBe('403 PACK_NOT_PERMITTED');
    }
    const [anas, all] = [await ana.api.exports.create(request), await owner.api.exports.create(request)];
    for (const { api } of [lead, manager, key]) {
      for (const { id } of [anas, all]) expect(await refusal(api.exports.file({ id }))).toMatch(/^40[34]/);
    }
  });

  it('withholds every coordinate from an auditor without the grant, and still holds', async () => {
    const { company, companyId, owner, pack } = await workedWeek(server);
    const fence = { geofenceLat: 40.4171, geofenceLng: -3.7041, geofenceRadiusM: 200 };
    await owner.api.branches.update({
      companyId,
      id: company.branchId,
      name: 'Main',
      timeZone: 'Europe/Madrid',
      ...fence,
    });
    await company.addBranch(fence);
    const theirs = await pack(await company.addAuditor());
    expect(textOf(theirs)).not.toMatch(/40\.41\d|-3\.70/);
    expect(await verdictOn(theirs)).toMatchObject({ faults: [], counts: { erased: 4 } });
    expect(textOf(await pack(await company.addAuditor({ seesCoordinates: true })))).toContain(`"lat":${MADRID.lat}`);
  });

  it('leaves out the years around the range', async () => {
    const { ana, pack } = await workedWeek(server);
    const [june] = await ana.work(at('09:00', '2026-06-01'), at('12:00', '2026-06-01'));
    const [september] = await ana.work(at('09:00', '2026-09-01'), at('12:00', '2026-09-01'));
    const summer = await pack(ana, { from: '2026-06-01', to: '2026-06-30' });
    expect(textOf(summer)).not.toMatch(new RegExp(`${september.id}|Gate 4|"seq":9,`));
    expect(await verdictOn(summer, [june.receipt, september.receipt])).toMatchObject({
      faults: [],
      counts: { days: 1, receipts: 2 },
    });
  });
});

describe('no false alarm', () => {
  it('after erasures, expired coordinates and the purge, which leave no salt behind', async () => {
    const { company, companyId, owner, ana, lead, receipts, pack, faults, punches } = await workedWeek(server);
    await owner.api.periods.lock({ companyId, ...WEEK });
    const { db } = server.service.store;
    const { placeSalt, noteSalt } = await db
      .selectFrom('punch_details')
      .selectAll()
      .where('punchId', '=', punches[0].id)
      .executeTakeFirst();
    await owner.api.privacy.setSettings({ companyId, retentionYears: 1, coordinateDays: 30 });
    server.setClock(server.now() + 40 * DAY);
    await JOBS.oldCoordinates.run(server.service);
    await askAndErase(server, company, lead);
    expect(await verdictOn(await pack(), receipts)).toMatchObject({ faults: [], counts: { erased: 5 } });

    await askAndErase(server, company, ana);
    expect(await verdictOn(await pack(), receipts)).toMatchObject({ faults: [], counts: { erased: 6 } });
    expect(await tablesHolding(server, [placeSalt, noteSalt])).not.toContain('punch_details');

    server.setClock(server.now() + 400 * DAY);
    // A purge that has been cut off before it could say that it is done.
    await JOBS.purges.run({ ...server.service, store: { ...server.service.store, scrub: async () => false } });
    expect(await faults()).toEqual([]);
    await JOBS.purges.run(server.service);
    expect(await faults()).toEqual([]);
  });

  it('after tomorrow becomes a holiday, on which a clock that is ahead has already punched', async () => {
    const { company, companyId, owner, ana, faults } = await workedWeek(server);
    server.setClock(at('06:00', '2026-03-04'));
    await ana.upload('in', at('01:00', '2026-03-05'));
    await ana.upload('out', at('05:00', '2026-03-05'));
    await owner.api.holidays.save({ companyId, branchId: company.branchId, date: '2026-03-05', name: 'Feast' });
    expect(await faults()).toEqual([]);
  });

  it('after the server’s clock has gone back for a while', async () => {
    const { company, ana, faults } = await workedWeek(server);
    for (const date of ['2026-03-07', '2026-03-08']) {
      await company.schedule(ana, date, '09:00', '17:00');
      await ana.work(at('10:00', date), at('17:00', date));
    }
    await ana.work(at('19:00'), at('20:00'));
    server.setClock(at('12:00', '2026-03-09'));
    expect(await faults()).toEqual([]);
    expect((await ana.day('2026-03-08')).flags).toEqual(['late']);
  });

  it('after the signing key is rotated, and after the secret is replaced', async () => {
    const own = await startTestServer({ now: at('06:00') });
    onTestFinished(own.close);
    const { ana, owner, companyId, receipts, faults } = await workedWeek(own);
    await owner.api.periods.lock({ companyId, ...WEEK });
    const rotated = await timekeeping(['rotate-key', '--data', own.dataDir], {
      DATABASE_URL: own.settings.databaseUrl,
    });
    await own.restart();
    const later = await ana.work(at('09:00', '2026-03-04'), at('10:00', '2026-03-04'));
    receipts.push(later[0].receipt);
    expect(JSON.parse(atob(later[0].receipt.split('.')[0])).kid).toBe(rotated.stdout.trim());
    expect(await faults(receipts)).toEqual([]);

    Object.assign(own.settings, { secretKey: 'another secret key, of enough characters', acceptNewKey: true });
    await own.restart();
    const { api } = clientFor(
      own.url,
      (await own.anonymous.api.accounts.signIn({ email: owner.email, password: PASSWORD })).token,
    );
    const verdict = await verdictOn(await packOf({ api }, { companyId, ...WEEK }), receipts);
    expect([verdict.faults, verdict.manifest.keys.length]).toEqual([[], 3]);
  });

  it('after a restore, once the device has sent its later punches again', async () => {
    const first = await startTestServer();
    onTestFinished(first.close);
    const company = await foundCompany(first);
    const ana = await company.hire();
    const punch = (type, hoursAgo) => ({
      id: randomUUID(),
      ...ana.key,
      type,
      deviceTime: new Date(Date.now() - hoursAgo * HOUR).toISOString(),
    });
    const send = async ({ api }, punches) =>
      (await api.punches.upload({ punches })).results.map(({ receipt }) => receipt);
    const receipts = await send(ana, [punch('in', 9), punch('out', 7)]);
    const file = join(scratchFolder(), 'backup.tar.gz');
    await timekeeping(['backup', '--data', first.dataDir, '--to', file], { DATABASE_URL: first.settings.databaseUrl });
    await company.schedule(ana, '2026-03-02', '09:00', '17:00');
    const later = [punch('in', 3), punch('out', 1)];
    receipts.push(...(await send(ana, later)));

    const { dataDir, DATABASE_URL, remove } = await freshData();
    onTestFinished(remove);
    await timekeeping(['restore', file, '--data', dataDir], { DATABASE_URL });
    const second = await startServer({ host: '127.0.0.1', port: 0, dataDir, settings: readSettings({ DATABASE_URL }) });
    onTestFinished(second.close);
    const again = clientFor(second.url, ana.session.token);
    const today = new Date().toISOString().slice(0, 10);
    const verdict = async () =>
      verdictOn(
        await packOf(again, { companyId: company.companyId, from: addDays(today, -2), to: addDays(today, 1) }),
        receipts,
      );

    expect((await verdict()).faults).toEqual(
      later.map(({ id }) => expect.stringMatching(`${id} .* is not in this history`)),
    );
    receipts.push(...(await send(again, later)));
    expect(await verdict()).toMatchObject({ faults: [], restores: [expect.anything()], counts: { receipts: 6 } });
  });

  it('after an import, its undoing, a move to another branch and a deleted branch', async () => {
    const { company, companyId, owner, ana, faults } = await workedWeek(server);
    const { run, undo } = importer(company, owner);
    server.setClock(at('12:00', '2026-03-07'));
    const punches = await run('punches', [
      'email,time,type',
      `${ana.email},2026-03-04 09:00,in`,
      `${ana.email},2026-03-04 17:00,out`,
    ]);
    const shifts = await run('shifts', [
      'email,date,start,end',
      `${ana.email},2026-03-04,08:00,17:00`,
      `${ana.email},2026-03-11,08:00,17:00`,
    ]);
    expect([punches.status, shifts.status, await faults()]).toEqual(['done', 'done', []]);
    await undo(punches);
    await undo(shifts);

    await owner.api.leave.create({ ...ana.key, from: '2026-03-09', to: '2026-03-10' });
    const [north, gone] = [await company.addBranch({ preset: 'de' }), await company.addBranch({ preset: 'eu' })];
    for (const branchId of [north, gone])
      await owner.api.holidays.follow({ companyId, branchId, country: 'DE', region: 'BE' });
    await owner.api.holidays.follow({ companyId, branchId: north, country: 'ES', region: null });
    await owner.api.branches.remove({ companyId, id: gone });
    await owner.api.members.update({ ...ana.key, branchId: north, teamId: null });
    expect(await faults()).toEqual([]);
  });

  const day = fc.integer({ min: 0, max: 34 });
  const minute = fc.integer({ min: 0, max: 1439 });
  const step = fc.oneof(
    {
      weight: 8,
      arbitrary: fc.record({
        do: fc.constant('work'),
        day,
        minute,
        length: fc.integer({ min: 2, max: 900 }),
        north: fc.boolean(),
      }),
    },
    ...['stray', 'shift', 'correct', 'note', 'leave', 'holiday', 'policy', 'lock', 'lock', 'reopen'].map((name) =>
      fc.record({ do: fc.constant(name), day, minute, north: fc.boolean() }),
    ),
  );

  it('whatever is punched, planned, corrected, locked and reopened, in any order', { timeout: 300_000 }, async () => {
    const presets = fc.constantFrom('standard', 'us-california', 'ca-alberta', 'de');
    const property = fc.asyncProperty(
      presets,
      fc.array(step, { minLength: 45, maxLength: 45 }),
      day,
      async (preset, steps, first) => {
        server.setClock(at('12:00', '2026-04-20'));
        const company = await foundCompany(server, { preset });
        const { owner, companyId } = company;
        const ana = await company.hire();
        const north = await company.place(ana, {
          branchId: await company.addBranch({ timeZone: 'America/Los_Angeles' }),
        });
        const [made, locks] = [[], []];
        for (const { do: name, day, minute, length, north: isNorth } of steps) {
          const [who, date] = [isNorth ? north : ana, addDays(MONDAY, day)];
          const time = Date.parse(date) + minute * MINUTE;
          const punch = async (type, at) => {
            server.setClock(at);
            made.push({ who, type, ...(await who.upload(type, at)) });
            server.setClock(Date.UTC(2026, 3, 20));
          };
          const some = made[minute % made.length];
          const actions = {
            work: () => punch('in', time).then(() => punch('out', time + length * MINUTE)),
            stray: () => punch(['in', 'out', 'break_start'][minute % 3], time),
            shift: () => company.schedule(who, date, `${String(minute % 24).padStart(2, '0')}:00`, '06:30'),
            correct: () => correct(owner, who, { addPunches: [add('in', '03:00', date), add('out', '04:10', date)] }),
            note: () => some?.who.api.punches.setNote({ id: some.id, note: minute % 2 ? 'Rain' : '' }),
            leave: () => owner.api.leave.create({ ...who.key, from: date, to: addDays(date, 1) }),
            holiday: () => owner.api.holidays.save({ companyId, branchId: company.branchId, date, name: 'Feast' }),
            policy: () =>
              owner.api.policies.change({ companyId, effectiveFrom: date, weeklyOvertimeAfterMin: 300 + minute }),
            lock: async () =>
              locks.push(await owner.api.periods.lock({ companyId, from: date, to: addDays(date, minute % 5) })),
            reopen: () =>
              locks[0] && owner.api.periods.reopen({ companyId, id: locks.shift().id, reason: 'Payroll asked' }),
          };
          // What the product refuses must leave no trace either.
          await Promise.resolve(actions[name]()).catch((error) => expect(error.status).toBe(409));
        }
        const pack = await packOf(owner, { companyId, from: addDays(MONDAY, first), to: '2026-04-30' });
        expect(
          (
            await verdictOn(
              pack,
              made.map(({ receipt }) => receipt),
            )
          ).faults,
        ).toEqual([]);
      },
    );
    await fc.assert(property, { seed: 8, numRuns: Number(process.env.PROPERTY_RUNS ?? 3), endOnFailure: true });
  });
});
