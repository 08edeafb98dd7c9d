import readWorkbook from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { foundCompany, MADRID, useServer } from './support/index.ts';
import { csvOf, MARCH } from './support/payroll.ts';
import { at, correct, crew, MONDAY, move, TUESDAY } from './support/records.ts';

const server = useServer();

async function withJobs() {
  const team = await crew(server);
  const { owner, companyId, ana, lead } = team;
  const addJob = async (name: string, more = {}) => (await owner.api.workJobs.create({ companyId, name, ...more })).id;
  return {
    ...team,
    addJob,
    roof: await addJob('Roof', { code: 'R1' }),
    wall: await addJob('=Wall'),
    choose: (jobId, time: string, more = {}) =>
      ana.api.workJobs.switch({ ...ana.key, id: crypto.randomUUID(), from: at(time), jobId, ...more }),
    assign: (jobId, time: string) => lead.api.workJobs.assign({ ...ana.key, from: at(time), jobId }),
    split: async (date = MONDAY) => ((await ana.day(date)).jobs ?? []).map(({ jobId, minutes }) => [jobId, minutes]),
  };
}
const refusal = (call: Promise<unknown>) => call.catch(({ code }) => code);

test('a name or code is used once, and a job with time on it is archived, not deleted', async () => {
  const { owner, companyId, addJob, roof, wall, choose } = await withJobs();
  expect(await refusal(addJob('roof'))).toBe('JOB_NAME_TAKEN');
  expect(await refusal(addJob('Other', { code: 'r1' }))).toBe('JOB_NAME_TAKEN');
  expect(await refusal(addJob('Far', { branchId: (await foundCompany(server)).branchId }))).toBe('NOT_FOUND');
  await choose(roof, '06:00');
  expect(await refusal(owner.api.workJobs.remove({ companyId, id: roof }))).toBe('JOB_IN_USE');
  await owner.api.workJobs.remove({ companyId, id: wall });
  await owner.api.workJobs.update({ companyId, id: roof, name: 'Roof', archived: true });
  expect((await owner.api.workJobs.list({ companyId })).jobs).toMatchObject([{ id: roof, archived: true }]);
});

test('an unknown, foreign or archived job ends the one before it, and the hours stay', async () => {
  const { owner, ana, company, companyId, addJob, roof, wall, choose, split } = await withJobs();
  const other = await foundCompany(server);
  const foreign = (await other.owner.api.workJobs.create({ companyId: other.companyId, name: 'Theirs' })).id;
  const elsewhere = await addJob('North only', { branchId: await company.addBranch() });
  await ana.punch('in', at('09:00'));
  server.setClock(at('11:00'));
  await owner.api.workJobs.update({ companyId, id: wall, name: 'Wall', archived: true });
  await ana.punch('out', at('17:00'));
  await choose(wall, '10:00');
  await choose(roof, '11:00');
  for (const jobId of [wall, foreign, elsewhere, 'nothing']) {
    expect(await refusal(choose(jobId, '12:00'))).toBe('JOB_CLOSED');
  }
  expect(await split()).toEqual([
    [wall, 60],
    [roof, 60],
  ]);
  expect((await ana.day(MONDAY)).workedMin).toBe(480);
});

test('a switch counts once and in any order, shows on the clock, and ends with its stint', async () => {
  const { ana, roof, wall, choose, split } = await withJobs();
  const id = crypto.randomUUID();
  server.setClock(at('13:00'));
  await choose(wall, '12:00');
  await choose(roof, '09:00', { id });
  await choose(wall, '09:00', { id });
  await ana.upload('in', at('09:00'));
  expect(await ana.api.punches.clock(ana.key)).toMatchObject({ hasJobs: true, open: { job: { jobId: wall } } });
  await ana.punch('out', at('17:00'));
  await ana.work(at('09:00', TUESDAY), at('10:00', TUESDAY));
  expect(await split()).toEqual([
    [roof, 180],
    [wall, 300],
  ]);
  expect(await split(TUESDAY)).toEqual([]);
});

test('a manager fixes or divides a part, which a late upload and a moved clock-in leave standing', async () => {
  const { ana, lead, roof, wall, choose, assign, split } = await withJobs();
  const [clockIn] = await ana.work(at('09:00'), at('17:00'));
  expect(await refusal(assign(roof, '08:59'))).toBe('NOT_IN_A_STINT');
  expect(await refusal(assign(roof, '17:00'))).toBe('NOT_IN_A_STINT');
  await choose(null, '11:00');
  await assign(roof, '09:00');
  await choose(wall, '09:00');
  expect(await split()).toEqual([[roof, 480]]);
  await correct(lead, ana, move(clockIn, 'in', '08:00'));
  await assign(wall, '08:30');
  expect(await split()).toEqual([
    [roof, 30],
    [wall, 510],
  ]);
});

test('a job gives its site to the people of that branch, and outlives the site', async () => {
  const { owner, ana, company, companyId, addJob } = await withJobs();
  const { branchId } = company;
  const site = await owner.api.sites.create({ companyId, branchId, name: 'Yard', ...MADRID, radiusM: 100 });
  const id = await addJob('Gate', { siteId: site.id });
  const seenBy = async ({ api }) => (await api.workJobs.list({ companyId })).jobs.find((job) => job.id === id);
  expect(await seenBy(ana)).toMatchObject({ branchId, site: { name: 'Yard', radiusM: 100 } });
  expect((await seenBy(await company.hire({ branchId: await company.addBranch() }))).site).toBeNull();
  await owner.api.sites.remove({ companyId, id: site.id });
  expect(await seenBy(ana)).toMatchObject({ branchId, siteId: null, site: null });
});

test('a lock freezes the split, and the files put its adjustments under no job', async () => {
  const { owner, ana, company, companyId, roof, wall, choose, assign, split } = await withJobs();
  await ana.work(at('09:00'), at('13:00'));
  await choose(roof, '09:00');
  await choose(wall, '12:00');
  const locked = await split();
  server.setClock(at('09:00', '2026-03-05'));
  await owner.api.periods.lock({ companyId, from: MONDAY, to: MONDAY });
  expect(await refusal(assign(wall, '09:00'))).toBe('PERIOD_LOCKED');
  await choose(wall, '10:00');
  await ana.upload('in', at('14:00'));
  await ana.upload('out', at('14:30'));
  expect(await split()).toEqual(locked);

  const lines = csvOf(await company.exportFile({ ...MARCH, format: 'jobs' }));
  expect(lines.slice(1).sort()).toEqual([
    ',,Ana Ruiz,"\'=Wall",,1:00,1:00,0:00,0:00,60',
    ',,Ana Ruiz,(no job),,0:30,0:30,0:00,0:00,30',
    ',,Ana Ruiz,Roof,R1,3:00,3:00,0:00,0:00,180',
  ]);
  const sheets = await readWorkbook((await company.exportFile({ ...MARCH, format: 'xlsx' })).bytes);
  const totalOf = (name: string) => {
    const { data } = sheets.find(({ sheet }) => sheet === name);
    return data.at(-1)[data[0].indexOf('Worked')].toISOString().slice(11, 16);
  };
  expect([totalOf('Jobs'), totalOf('People')]).toEqual(['04:30', '04:30']);
});

test('a company with no jobs has none on its clock or in its workbook', async () => {
  const { ana, company } = await crew(server);
  expect((await ana.api.punches.clock(ana.key)).hasJobs).toBe(false);
  const sheets = await readWorkbook((await company.exportFile({ ...MARCH, format: 'xlsx' })).bytes);
  expect(sheets.map(({ sheet }) => sheet)).toEqual(['Days', 'People']);
});

test('a locked period’s workbook is the same after the company’s first job', async () => {
  const { owner, ana, company, companyId } = await crew(server);
  await ana.work(at('09:00'), at('13:00'));
  await owner.api.periods.lock({ companyId, ...MARCH });
  const workbook = async () => readWorkbook((await company.exportFile({ ...MARCH, format: 'xlsx' })).bytes);
  const before = await workbook();
  await owner.api.workJobs.create({ companyId, name: 'Roof' });
  expect(await workbook()).toEqual(before);
});
