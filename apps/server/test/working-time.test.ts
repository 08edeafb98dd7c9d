import { expect, test } from 'vitest';
import { foundCompany, refusal, useServer } from './support/index.ts';
import { add, at, correct, MONDAY, move, TUESDAY } from './support/records.ts';

const server = useServer();
const SUNDAY = '2026-03-01';

async function german() {
  server.setClock(at('06:00', SUNDAY));
  const company = await foundCompany(server, { timeZone: 'Europe/Berlin', preset: 'de' });
  return { company, companyId: company.companyId, owner: company.owner, ana: await company.hire() };
}

test.each([{ minRestMin: 5 }, { breakOwedMin: null }, { maxWeekMin: 20_000 }, { nightStart: '25:00' }])(
  'refuses the policy %j',
  async (fields) => {
    const { companyId, owner } = await german();
    expect(await refusal(owner.api.policies.change({ companyId, ...fields }))).toBe('400 BAD_INPUT');
  },
);

test('warnings show on the day and in the inbox, and hold up neither a file nor a lock', async () => {
  const { company, companyId, owner, ana } = await german();
  await ana.work(at('11:00'), at('22:00'));
  await ana.work(at('07:00', TUESDAY), at('12:00', TUESDAY));
  server.setClock(at('09:00', '2026-03-05'));

  expect(await ana.days(MONDAY, TUESDAY)).toMatchObject([
    { workedMin: 660, flags: [], warnings: ['short_break', 'long_day'] },
    { warnings: ['short_rest'], warningDetails: [{ kind: 'short_rest', minutes: 540, limitMin: 660 }] },
  ]);
  const inbox = async () => (await owner.api.review.list({ companyId })).items;
  const [rest, ...others] = await inbox();
  expect(rest).toMatchObject({ kind: 'short_rest', date: TUESDAY, warning: { minutes: 540 } });
  await owner.api.review.accept({
    items: [{ ...ana.key, date: TUESDAY, kind: rest.kind, punchIds: [rest.punches[0].id] }],
  });
  expect(await inbox()).toEqual(others);
  expect((await ana.day(TUESDAY)).warnings).toEqual(['short_rest']);

  const range = { from: MONDAY, to: TUESDAY };
  expect(await company.exportFile(range)).toMatchObject({ dayCount: 2, unresolvedDayCount: 0 });
  await owner.api.periods.lock({ companyId, ...range });
  expect(await ana.day(MONDAY)).toMatchObject({ locked: true, warnings: ['short_break', 'long_day'] });
});

test('correcting one day takes away the next day’s warning, and a changed limit holds from its date', async () => {
  const { companyId, owner, ana } = await german();
  const [, out] = await ana.work(at('17:00'), at('22:00'));
  await ana.work(at('07:00', TUESDAY), at('12:00', TUESDAY));
  await correct(owner, ana, move(out, 'out', '20:00'));
  expect((await ana.day(TUESDAY)).warnings).toEqual([]);
  await owner.api.policies.change({ companyId, effectiveFrom: TUESDAY, maxDayMin: 120 });
  expect((await ana.days(MONDAY, TUESDAY)).map(({ warnings }) => warnings)).toEqual([[], ['long_day']]);
});

test('a lock freezes premium minutes, and an adjustment carries what changes', async () => {
  const { companyId, owner, ana } = await german();
  await ana.work(at('20:00', SUNDAY), at('01:00'));
  server.setClock(at('09:00', '2026-03-05'));
  await owner.api.periods.lock({ companyId, from: SUNDAY, to: MONDAY });
  await correct(owner, ana, { addPunches: [add('break_start', '23:30', SUNDAY), add('break_end', '00:15')] });

  const day = await ana.day(SUNDAY);
  expect(day).toMatchObject({ nightMin: 120, sundayMin: 240, sinceLock: { nightMin: -45, sundayMin: -30 } });
  const { totals } = await ana.api.history.days({ ...ana.key, from: TUESDAY, to: TUESDAY });
  expect(totals).toMatchObject({ workedMin: -45, nightMin: -45, sundayMin: -30 });
});

test('the clock carries the limits and the stints of every branch, unless there are no limits', async () => {
  const { company, ana } = await german();
  const north = await company.place(ana, { branchId: await company.addBranch({ preset: 'standard' }) });
  await north.work(at('17:00'), at('22:00'));
  expect((await ana.api.punches.clock(ana.key)).recentWork).toMatchObject({
    limits: { minRestMin: 660 },
    ended: [{ date: MONDAY }],
  });
  expect((await north.api.punches.clock(north.key)).recentWork).toBeNull();
});

async function plannedWarnings({ companyId, owner }) {
  const { members } = await owner.api.schedules.week({ companyId, date: MONDAY });
  return members.flatMap(({ days }) => days.map(({ warningDetails }) => warningDetails.map(({ kind }) => kind)));
}

test('the schedule warns of what the plan would pass, also after a shift of the week before', async () => {
  const { company, ana } = await german();
  await company.schedule(ana, SUNDAY, '17:00', '22:00');
  await company.schedule(ana, MONDAY, '06:00', '14:30', 30);
  await company.schedule(ana, TUESDAY, '06:00', '17:00', 30);
  expect(await plannedWarnings(company)).toEqual([['short_rest'], ['short_break', 'long_day']]);
});

test('a planned hour of break covers California’s two meals', async () => {
  const company = await foundCompany(server, { timeZone: 'America/Los_Angeles', preset: 'us-california' });
  await company.schedule(company.owner, MONDAY, '06:00', '19:00', 60);
  await company.schedule(company.owner, TUESDAY, '06:00', '19:00', 45);
  expect(await plannedWarnings(company)).toEqual([[], ['short_break']]);
});
