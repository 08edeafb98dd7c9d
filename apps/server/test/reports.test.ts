import { describe, expect, it } from 'vitest';
import { foundCompany, refusal, useServer } from './support/index.ts';
import { csvOf } from './support/payroll.ts';
import { at, REASON } from './support/records.ts';

const server = useServer();
const march = (day: number) => `2026-03-${String(day).padStart(2, '0')}`;
const range = (from: number, to: number) => ({ from: march(from), to: march(to) });
const work = (member, day: number, from: string, to: string) => member.work(at(from, march(day)), at(to, march(day)));
const linesOf = async (file: File) => csvOf({ text: await file.text() });
const paid = ({ workedMin, regularMin, overtimeMin, doubleTimeMin }) => [
  workedMin,
  regularMin,
  overtimeMin,
  doubleTimeMin,
];
const sumOf = (rows) => rows.map(paid).reduce((sum, row) => sum.map((minutes, index) => minutes + row[index]));

async function reporting(options = {}) {
  const company = await foundCompany(server, options);
  const { companyId, owner } = company;
  return {
    ...company,
    ana: await company.hire(),
    summary: (input, by = owner) => by.api.reports.summary({ companyId, ...input }),
    outlook: async (by = owner) => (await by.api.reports.overtime({ companyId })).people,
  };
}

describe('the summary', () => {
  it('refuses a reversed range, more than a year, and an unknown report', async () => {
    const { summary, owner, companyId } = await reporting();
    expect(await refusal(summary(range(9, 2)))).toBe('400 BAD_RANGE');
    expect(await refusal(summary({ from: '2025-03-01', to: '2026-03-02' }))).toBe('400 RANGE_TOO_LONG');
    const unknown = owner.api.reports.summaryFile({ companyId, ...range(2, 8), report: 'constructor' });
    expect(await refusal(unknown)).toBe('400 BAD_INPUT');
    expect((await summary({ from: '2025-03-02', to: '2026-03-02' })).weeks).toHaveLength(54);
  });

  it('shows a lead nothing of other teams, nor of a member’s days at another branch', async () => {
    const { summary, outlook, ana, hire, place, addTeam, addBranch } = await reporting();
    const lead = await hire({ name: 'Leo Lead', role: 'team_lead' });
    const [teamId, branchId] = [await addTeam(), await addBranch()];
    await work(ana, 2, '08:00', '10:00');
    await work(await hire({ name: 'Ben Cole', teamId }), 2, '11:00', '21:00');
    await work(await place(ana, { branchId }), 3, '08:00', '17:00');

    const worked = async (filter, by?) => (await summary({ ...range(2, 8), ...filter }, by)).totals.workedMin;
    expect([await worked({}), await worked({ teamId }), await worked({ branchId })]).toEqual([1260, 600, 540]);
    expect([await worked({}, lead), await worked({ teamId }, lead), await worked({ branchId }, lead)]).toEqual([
      120, 0, 0,
    ]);
    expect([(await outlook()).length, await outlook(lead)]).toEqual([2, []]);
  });

  it('adds up to the timesheets and the payroll file, with locks, adjustments and leavers', async () => {
    const company = await reporting({ preset: 'us-california' });
    const { summary, ana, owner, companyId } = company;
    const ben = await company.hire({ name: 'Ben Cole', teamId: await company.addTeam() });
    const punches = await work(ana, 2, '08:00', '21:00');
    await work(ben, 3, '08:00', '17:30');
    await server.travelTo(at('06:00', march(9)));
    await owner.api.periods.lock({ companyId, ...range(1, 7) });
    const voidPunchIds = punches.map(({ id }) => id);
    await owner.api.corrections.create({ ...ana.key, voidPunchIds, reason: REASON });
    await work(ben, 10, '08:00', '18:00');
    await work(ana, 16, '08:00', '12:00');
    await owner.api.members.remove(ben.key);

    for (const dates of [range(1, 7), range(8, 21), range(3, 16)]) {
      const { totals, weeks, teams, people } = await summary(dates);
      const expected = paid((await owner.api.periods.timesheets({ companyId, ...dates })).totals);
      for (const rows of [[totals], weeks, teams, people]) expect(sumOf(rows)).toEqual(expected);
      const filed = csvOf(await company.exportFile(dates)).slice(1);
      const minutes = filed.map((line) => line.split(',')[5].match(/(-?)(\d+):(\d+)/));
      const inFile = minutes.reduce((sum, [, minus, h, m]) => sum + (minus ? -1 : 1) * (h * 60 + Number(m)), 0);
      expect(inFile).toBe(totals.workedMin);
    }
    expect((await summary(range(3, 16))).weeks).toMatchObject([
      { ...range(3, 7), workedMin: 570, adjustedMin: 0 },
      { ...range(8, 14), workedMin: 600 - 780, adjustedMin: -780, doubleTimeMin: -60 },
      { ...range(15, 16), workedMin: 240 },
    ]);
  });

  it('judges each scheduled day once, and leaves out leave, the future and the rest of a running shift', async () => {
    const { summary, schedule, ana, owner, companyId } = await reporting();
    for (const day of [2, 3, 4, 5, 9, 10]) await schedule(ana, march(day), '09:00', '17:00', 30);
    await owner.api.leave.create({ ...ana.key, ...range(5, 5) });
    await work(ana, 2, '09:05', '17:05');
    await work(ana, 3, '09:06', '17:06');
    await work(ana, 7, '09:00', '10:00');
    await server.travelTo(at('08:00', march(9)));
    await ana.punch('in', at('09:00', march(9)));
    await ana.punch('break_start', at('12:00', march(9)));
    await ana.punch('break_end', at('12:30', march(9)));
    const expected = [
      { scheduledMin: 3 * 450, workedMin: 1020, onTime: 1, late: 1, absent: 1 },
      { scheduledMin: 180, workedMin: 180, onTime: 1, late: 0, absent: 0 },
    ];
    expect((await summary(range(2, 15))).weeks).toMatchObject(expected);

    await owner.api.periods.lock({ companyId, ...range(2, 8) });
    await ana.punch('out', at('17:00', march(9)));
    await ana.upload('in', at('09:00', march(4)));
    await ana.upload('out', at('17:00', march(4)));
    expect((await summary(range(2, 15))).weeks).toMatchObject([expected[0], { scheduledMin: 450 }]);
  });

  it('splits hours and overtime by job, and has no lines where nobody worked on one', async () => {
    const { summary, ana, owner, companyId } = await reporting();
    const { id: jobId } = await owner.api.workJobs.create({ companyId, name: '=Roof' });
    for (const day of [2, 3]) {
      await work(ana, day, '08:00', '18:00');
      await owner.api.workJobs.assign({ ...ana.key, jobId, from: at('11:00', march(day)) });
    }
    await work(ana, 9, '08:00', '09:00');
    expect((await summary(range(9, 15))).jobs).toEqual([]);
    const { jobs, totals } = await summary(range(2, 15));
    expect(sumOf(jobs)).toEqual(paid(totals));
    expect(
      await linesOf(await owner.api.reports.summaryFile({ companyId, ...range(2, 15), report: 'hours-by-job' })),
    ).toEqual(['job,worked,regular,overtime,double_time', `"'=Roof",14:00,10:00,4:00,0:00`, ',7:00,7:00,0:00,0:00']);
  });

  it('downloads as CSV in which a name stays text', async () => {
    const { hire, schedule, owner, companyId, addTeam } = await reporting();
    const eve = await hire({
      name: '=HYPERLINK("x")',
      email: 'eve@example.test',
      teamId: await addTeam({ name: '@A' }),
    });
    await schedule(eve, march(2), '09:00', '17:00');
    await work(eve, 2, '09:30', '17:00');
    const file = async (report) => linesOf(await owner.api.reports.summaryFile({ companyId, ...range(2, 8), report }));
    expect(await file('punctuality-by-person')).toEqual([
      'name,branch,team,days_on_time,days_late,days_absent',
      expect.stringMatching(/^"'=HYPERLINK\(""x""\)",.+,"'@A",0,1,0$/),
    ]);
    expect((await file('schedule-by-week'))[1]).toBe('2026-03-02,2026-03-08,8:00,7:30,-0:30,0:00');
  });
});

describe('overtime ahead', () => {
  /** Nine paid hours are planned from Monday to Friday, under a weekly limit of forty. */
  async function longWeek() {
    const company = await reporting({ preset: 'us-federal' });
    for (const day of [2, 3, 4, 5, 6, 9]) await company.schedule(company.ana, march(day), '08:00', '18:00', 60);
    return company;
  }
  const startOf = ([first]) => first && [first.startsAt, first.workedMin, first.plannedOvertimeMin];
  const utc = (day: number, time: string) => new Date(at(time, march(day))).toISOString();

  it('follows the plan, then the hours really worked, and says when it would start', async () => {
    const { ana, outlook, owner, companyId } = await longWeek();
    expect(startOf(await outlook())).toEqual([utc(6, '12:00'), 0, 300]);
    await work(ana, 2, '08:00', '21:30');
    expect(startOf(await outlook())).toEqual([utc(5, '17:30'), 810, 570]);
    const lines = await linesOf(await owner.api.reports.overtimeFile({ companyId }));
    expect(lines[1]).toMatch(/^Ana Ruiz,.*,2026-03-01,13:30,0:00,36:00,9:30,2026-03-05,17:30$/);
  });

  it('runs an open stint to the end of its shift, less the break that is still to take', async () => {
    const { ana, outlook } = await longWeek();
    await ana.punch('in', at('07:30'));
    server.setClock(at('10:30'));
    expect(await outlook()).toMatchObject([{ workedMin: 180, plannedOvertimeMin: 330 }]);
    await ana.punch('break_start', at('12:00'));
    server.setClock(at('12:15'));
    expect(await outlook()).toMatchObject([{ workedMin: 270, plannedOvertimeMin: 330 }]);
    await ana.punch('break_end', at('13:30'));
    expect(await outlook()).toMatchObject([{ workedMin: 270, plannedOvertimeMin: 300 }]);
  });

  it('counts neither a missed shift, a missing clock-out nor leave', async () => {
    const missed = await longWeek();
    const [forgot, away] = [await longWeek(), await longWeek()];
    await away.owner.api.leave.create({ ...away.ana.key, ...range(6, 6) });
    expect(await away.outlook()).toEqual([]);
    await forgot.ana.punch('in', at('08:00'));
    server.setClock(at('08:04'));
    expect(await missed.outlook()).toHaveLength(1);
    server.setClock(at('08:06'));
    expect(await missed.outlook()).toEqual([]);
    server.setClock(at('07:00', march(3)));
    expect(await forgot.outlook()).toEqual([]);
  });

  it('lists overtime already worked after that which is coming', async () => {
    const { ana, hire, schedule, outlook } = await reporting();
    const [ben, cai] = [await hire({ name: 'Ben Cole' }), await hire({ name: 'Cai Dunn' })];
    await schedule(ben, march(4), '08:00', '16:01');
    await schedule(cai, march(4), '08:00', '16:00');
    await work(ana, 2, '08:00', '17:00');
    expect(await outlook()).toMatchObject([
      { name: 'Ben Cole', startsAt: utc(4, '16:00'), plannedOvertimeMin: 1 },
      { name: 'Ana Ruiz', startsAt: null, overtimeMin: 60, plannedMin: 0 },
    ]);
  });
});
