import { expect, test } from 'vitest';
import { refusal, useServer } from './support/index.ts';
import { at, correct, crew, MONDAY, move, TUESDAY } from './support/records.ts';

const server = useServer();
const WEDNESDAY = '2026-03-04';

async function contracted() {
  server.setClock(at('06:00'));
  const people = await crew(server);
  const { owner, ana } = people;
  const set = (terms = {}) =>
    owner.api.contractHours.set({ ...ana.key, effectiveFrom: MONDAY, weeklyMin: 2400, ...terms });
  const balance = async (by = ana, more = {}) => (await by.api.contractHours.balance({ ...ana.key, ...more })).balance;
  return { ...people, set, balance };
}

test.each([{ weeklyMin: -1 }, { weeklyMin: 10_081 }, { weekdays: [] }, { weekdays: ['Monday'] }, { openingMin: 1.5 }])(
  'refuses %j',
  async (terms) => expect(await refusal((await contracted()).set(terms))).toBe('400 BAD_INPUT'),
);

test('there is no balance with no contract, before it begins, or once it is taken back', async () => {
  const { set, balance, owner, ana } = await contracted();
  expect(await balance()).toBeNull();
  await set({ effectiveFrom: TUESDAY, openingMin: 90 });
  expect(await balance()).toBeNull();
  server.setClock(at('06:00', TUESDAY));
  expect(await balance()).toMatchObject({ balanceMin: 90, weeklyMin: 2400 });
  await owner.api.contractHours.remove({ ...ana.key, effectiveFrom: TUESDAY });
  expect(await balance()).toBeNull();
});

test('adds up every branch to yesterday, for those who may see them all', async () => {
  const { company, set, balance, ana, lead, owner } = await contracted();
  await set({ openingMin: -60 });
  await ana.work(at('09:00'), at('18:00'));
  await ana.work(at('09:00', TUESDAY), at('12:00', TUESDAY));
  expect(await balance(lead)).toMatchObject({ balanceMin: 0, through: MONDAY });

  const north = await company.place(ana, { branchId: await company.addBranch() });
  await north.work(at('13:00', TUESDAY), at('19:00', TUESDAY));
  server.setClock(at('09:00', WEDNESDAY));
  expect((await balance(owner)).weeks).toMatchObject([
    { openingMin: -60, workedMin: 1080, targetMin: 960, balanceMin: 60 },
  ]);
  expect(await balance(lead)).toBeNull();
});

test('gives the latest weeks with the balance before them, and stops when the person leaves', async () => {
  const { set, balance, owner, ana } = await contracted();
  await set({ effectiveFrom: '2026-02-09', weeklyMin: 600, weekdays: ['monday'] });
  expect(await balance(ana, { weeks: 2 })).toMatchObject({
    earlierMin: -600,
    weeks: [{ balanceMin: -1800 }, { balanceMin: -1200 }],
  });
  await owner.api.members.remove(ana.key);
  server.setClock(at('09:00', '2026-03-20'));
  expect(await balance(owner)).toMatchObject({ balanceMin: -2400, through: MONDAY });
});

test('a lock refuses a change of contract, and a later correction counts where it is paid', async () => {
  const { set, balance, companyId, owner, ana } = await contracted();
  await set();
  const [, out] = await ana.work(at('09:00'), at('17:00'));
  server.setClock(at('09:00', '2026-03-10'));
  await owner.api.periods.lock({ companyId, from: MONDAY, to: '2026-03-08' });
  for (const change of [
    () => set({ effectiveFrom: '2026-02-01' }),
    () => set({ effectiveFrom: '2026-03-08' }),
    () => owner.api.contractHours.remove({ ...ana.key, effectiveFrom: MONDAY }),
  ]) {
    expect(await refusal(change())).toBe('409 PERIOD_LOCKED');
  }
  await set({ effectiveFrom: '2026-03-09', weeklyMin: 300 });
  await correct(owner, ana, move(out, 'out', '18:00'));
  expect((await balance()).weeks).toMatchObject([
    { workedMin: 60, targetMin: 60 },
    { workedMin: 480, targetMin: 2400 },
  ]);
});

test('paid leave counts, and a public holiday or unpaid leave has no target', async () => {
  const { company, companyId, set, balance, owner, ana } = await contracted();
  await set();
  await owner.api.holidays.save({ companyId, branchId: company.branchId, date: WEDNESDAY, name: 'Feast' });
  await owner.api.leave.create({ ...ana.key, typeId: 'paid', from: MONDAY, to: MONDAY });
  await owner.api.leave.create({ ...ana.key, typeId: 'unpaid', from: TUESDAY, to: TUESDAY });
  await ana.work(at('09:00', WEDNESDAY), at('10:00', WEDNESDAY));
  server.setClock(at('09:00', '2026-03-05'));
  expect((await balance()).weeks).toMatchObject([
    { paidLeaveMin: 480, targetMin: 480, excusedMin: 960, balanceMin: 60 },
  ]);
  expect(await ana.day(WEDNESDAY)).toMatchObject({ holidayMin: 60 });
});
