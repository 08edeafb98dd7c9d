import { addDays, MINUTE } from '@timekeeping/rules';
import { JOBS } from '@timekeeping/service';
import { expect, it } from 'vitest';
import { importer, problemsOf } from './support/imports.ts';
import { foundCompany, refusal, useServer } from './support/index.ts';

const NOW = '2026-03-20T12:00:00+01:00';
const server = useServer({ now: NOW });

async function setUp() {
  const company = await foundCompany(server);
  const ana = await company.hire();
  return {
    ...company,
    ...importer(company, company.owner),
    ana,
    /** Ana's rows, each `date,start,end`. */
    file: (...rows: string[]) => ['email,date,start,end', ...rows.map((row) => `${ana.email},${row}`)],
    worked: async () => (await ana.days('2026-03-01', '2026-03-20')).map(({ workedMin }) => workedMin),
    shifts: async () => (await ana.api.shifts.list({ ...ana.key, from: '2026-03-01', to: '2026-03-31' })).shifts,
  };
}

it('tells of unknown people and those out of scope alike, and refuses own, higher and future punches', async () => {
  const company = await setUp();
  const lead = await company.hire({ role: 'team_lead' });
  const other = await company.hire({ teamId: await company.addTeam() });
  const who = [other.email, 'nobody@example.test', lead.email, company.owner.email];
  const rows = [
    ...who.map((email) => `${email},2026-03-02,09:00,17:00`),
    `${company.ana.email},2026-03-20,09:00,17:00`,
  ];
  const draft = await importer(company, lead).preview('punches', ['email,date,start,end', ...rows]);
  expect(problemsOf(draft)).toEqual([
    `2 “${other.email}” is not among the members whom you manage at this branch.`,
    '3 “nobody@example.test” is not among the members whom you manage at this branch.',
    '4 Nobody imports their own punches. Ask another manager to import these.',
    '5 Olga Owner has a higher role than yours.',
    '6 It is in the future.',
  ]);
});

it('asks for the columns and the order of day and month, and reads the file again with the answers', async () => {
  const { ana, preview, choose } = await setUp();
  const draft = await preview('punches', ['email,date,a,b', `${ana.email},03/02/2026,09:00,17:00`], {});
  expect(draft.newCount).toBe(0);
  const columns = { email: 0, date: 1, start: 2, end: 3 };
  expect((await choose(draft, { columns })).preview.problems).toMatchObject([{ line: 2, asks: 'dateOrder' }]);
  expect((await choose(draft, { columns, dateOrder: 'mdy' })).preview.sample).toMatchObject([
    { name: 'Ana Ruiz', values: { date: '2026-03-02', time: '09:00', type: 'in' } },
    { values: { time: '17:00', type: 'out' } },
  ]);
});

it('imports punches once, also from another file, drops empty stints, and alerts nobody of old days', async () => {
  const { ana, owner, file, run, preview, worked, companyId } = await setUp();
  await run('shifts', file('2026-03-02,08:00,17:00', '2026-03-05,08:00,17:00'));
  const job = await run(
    'punches',
    file('2026-03-02,12:00,17:00', '2026-03-02,12:00,12:00', '2026-03-02,09:00,12:00', '2026-03-03,09:00,09:00'),
  );
  expect(job).toMatchObject({ status: 'done', newCount: 4 });
  expect(await worked()).toEqual([480, 0]);
  const day = await ana.day('2026-03-02');
  expect(day.flags).toEqual(['late']);
  expect(day.punches.map(({ source, state }) => `${source} ${state}`)).toEqual(Array(4).fill('import counted'));
  expect([...(await ana.alerts()), ...(await owner.alerts())]).toEqual([]);

  const log = ['email,time,type', `${ana.email},2026-03-02 09:00:30,in`, `${ana.email},2026-03-02 17:00,out`];
  expect(await preview('punches', log)).toMatchObject({ newCount: 0, preview: { knownCount: 2 } });
  const entries = server.service.store.db
    .selectFrom('audit_entries')
    .select('action')
    .where('companyId', '=', companyId);
  expect(await entries.where('subjectId', '=', job.id).orderBy('action').execute()).toEqual([
    { action: 'import.added' },
    { action: 'import.published' },
    { action: 'import.staged' },
  ]);
});

it('names stints and shifts that overlap others or lie in a locked period', async () => {
  const { ana, owner, companyId, file, run, preview, schedule } = await setUp();
  await run('punches', file('2026-03-09,09:00,17:00'));
  await schedule(ana, '2026-03-09', '09:00', '17:00');
  await owner.api.periods.lock({ companyId, from: '2026-03-01', to: '2026-03-04' });
  const rows = file(
    '2026-03-02,09:00,17:00',
    '2026-03-09,10:00,11:00',
    '2026-03-09,16:00,18:00',
    '2026-03-10,09:00,17:00',
  );
  for (const kind of ['shifts', 'punches']) {
    expect(problemsOf(await preview(kind, rows))).toEqual([
      '2 Its day is in a locked period.',
      expect.stringMatching(/^3 It overlaps/),
      expect.stringMatching(/^4 It overlaps/),
    ]);
  }
});

it('names a stint that is stored with another end, and completes one that has none', async () => {
  const { file, run, preview } = await setUp();
  await run('punches', file('2026-03-09,09:00,17:00', '2026-03-12,09:00,'));
  const draft = await preview('punches', file('2026-03-09,09:00,18:00', '2026-03-12,09:00,17:00'));
  expect(problemsOf(draft)).toEqual([expect.stringMatching(/^2 It overlaps/)]);
});

it('goes back to the preview when the schedule has changed since', async () => {
  const { ana, file, preview, start, schedule, shifts } = await setUp();
  const draft = await preview('shifts', file('2026-03-23,09:00,17:00', '2026-03-24,09:00,17:00'));
  await schedule(ana, '2026-03-24', '10:00', '12:00');
  expect(await start(draft)).toMatchObject({ status: 'previewed', preview: { problems: [{ line: 3 }] } });
  expect(await shifts()).toHaveLength(1);
});

it('undoes exactly what an import added', async () => {
  const { ana, file, run, undo, worked, shifts, schedule } = await setUp();
  await run('punches', file('2026-03-02,09:00,10:00'));
  const kept = await schedule(ana, '2026-03-23', '09:00', '17:00');
  const punchFile = file('2026-03-02,09:00,10:00', '2026-03-03,09:00,17:00');
  const punches = await run('punches', punchFile);
  const planned = await run('shifts', file('2026-03-23,09:00,17:00', '2026-03-24,09:00,17:00'));
  expect([await worked(), (await shifts()).length]).toEqual([[60, 480], 2]);

  await undo(punches);
  await undo(planned);
  expect([await worked(), await shifts()]).toMatchObject([[60], [{ id: kept }]]);
  const download = JSON.parse(await (await ana.api.privacy.download()).text());
  expect(download.companies[0].punches).toHaveLength(2);
  expect(await refusal(undo(punches))).toBe('409 IMPORT_NOT_DONE');
  await schedule(ana, '2026-03-24', '10:00', '12:00');
  await run('punches', punchFile);
  expect(await worked()).toEqual([60, 480]);
});

it('refuses to undo punches that were corrected, continued or locked since, or that are one’s own', async () => {
  const company = await setUp();
  const { ana, owner, companyId, file, run, undo } = company;
  const corrected = await run('punches', file('2026-03-02,09:00,'));
  await owner.api.corrections.create({
    ...ana.key,
    proposedType: 'out',
    proposedTime: '2026-03-02T17:00:00+01:00',
    reason: 'Forgot it',
  });
  expect(await refusal(undo(corrected))).toBe('409 UNDO_CORRECTED');

  const locked = await run('punches', file('2026-03-10,09:00,17:00'));
  await owner.api.periods.lock({ companyId, from: '2026-03-09', to: '2026-03-11' });
  expect(await refusal(undo(locked))).toBe('409 UNDO_LOCKED');

  const continued = await run('punches', file('2026-03-20,09:00,'));
  await ana.punch('out', NOW);
  expect(await refusal(undo(continued))).toBe('409 UNDO_CONTINUED');

  const otherAdmin = importer(company, await company.hire({ role: 'admin' }));
  const owners = await otherAdmin.run('punches', ['email,date,start,end', `${owner.email},2026-03-16,09:00,17:00`]);
  expect(await refusal(undo(owners))).toBe('403 NOT_PERMITTED');
});

// The transactions of 250 shifts: the claim, two batches, publishing, the person's days, and the end.
it.each([2, 3, 4, 5])(
  'is wholly out or wholly in after a crash that follows transaction %i, and then finishes',
  async (count) => {
    const { ana, owner, file, preview, finished, shifts } = await setUp();
    const dates = Array.from({ length: 250 }, (_, index) => addDays('2026-03-21', index));
    const { id } = await preview('shifts', file(...dates.map((date) => `${date},09:00,17:00`)));
    const { service } = server;
    const { store } = service;
    // Due only by the clock of the run that crashes, so that the server's own job leaves it alone.
    const soon = server.now() + MINUTE;
    await store.transact((db) =>
      db.updateTable('imports').set({ status: 'importing', dueAt: soon }).where('id', '=', id).execute(),
    );
    let left = count;
    const transact = (body) => (left-- > 0 ? store.transact(body) : Promise.reject(new Error('The power is off')));
    await expect(JOBS.imports.run({ ...service, now: () => soon, store: { ...store, transact } })).rejects.toThrow();

    expect(await shifts()).toHaveLength(count < 4 ? 0 : 11);
    expect(await ana.punch('in', NOW)).toMatchObject({ state: 'counted' });
    server.setClock(soon + 5 * MINUTE);
    await JOBS.imports.run(service);
    expect(await finished(await owner.api.imports.get({ id }))).toMatchObject({ status: 'done', newCount: 250 });
    expect(await store.db.selectFrom('shifts').select('id').where('importId', '=', id).execute()).toHaveLength(250);
  },
);
