import readWorkbook from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { refusal, useServer } from './support/index.ts';
import { CODES, csvOf, MARCH, pagesOf, payrollCompany } from './support/payroll.ts';
import { at, correct, move } from './support/records.ts';

const server = useServer();
const APRIL = { from: '2026-04-01', to: '2026-04-30' };
const sheetsOf = async ({ bytes }) =>
  Object.fromEntries((await readWorkbook(bytes)).map(({ sheet, data }) => [sheet, data]));
/** The reader takes a duration for a time so long after the workbook's first day, and one below zero for days. */
const minutesIn = (cell: Date | number) =>
  Math.round(typeof cell === 'number' ? cell * 1440 : (cell.getTime() - Date.UTC(1899, 11, 30)) / 60_000);
const minutesOf = (text: string) => {
  const [hours, minutes] = text.replace('-', '').split(':').map(Number);
  return (text.startsWith('-') ? -1 : 1) * (hours * 60 + minutes);
};
const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);

describe('the workbook', () => {
  it('has real dates, times and durations, and keeps names and numbers as text', async () => {
    const company = await payrollCompany(server);
    const ana = await company.hirePaid('=SUM(A1) <b>&', '007');
    await ana.work('2026-03-28T22:00:00+01:00', '2026-03-29T08:30:00+02:00');
    const { Days, People } = await sheetsOf(await company.exportFile({ ...MARCH, format: 'xlsx' }));
    const [name, , payrollId, , date, firstIn, lastOut, ...hours] = Days[1];
    expect([name, payrollId, date]).toEqual(['=SUM(A1) <b>&', '007', new Date('2026-03-28')]);
    expect([firstIn, lastOut].map(minutesIn)).toEqual(
      [new Date('2026-03-28T22:00Z'), new Date('2026-03-29T08:30Z')].map(minutesIn),
    );
    expect(hours.slice(0, 5).map(minutesIn)).toEqual([570, 0, 480, 90, 0]);
    expect(People.map(([first]) => first)).toEqual(['Name', '=SUM(A1) <b>&', 'Total']);
  });
});

describe('the timesheet to sign', () => {
  it('refuses more than 93 days', async () => {
    const { owner } = await payrollCompany(server);
    const file = owner.api.exports.timesheet({ ...owner.key, from: '2026-01-01', to: '2026-04-04' });
    expect(await refusal(file)).toBe('400 RANGE_TOO_LONG');
  });

  it('prints Latin, Greek and Cyrillic names, a page each, and only one for a worker’s own', async () => {
    const company = await payrollCompany(server);
    const names = ['Łukasz Nguyễn Şahin', 'Ελένη Παπαδοπούλου', 'Ґалина Қасымова'];
    const people = [];
    for (const name of names) people.push(await company.hirePaid(name, null));
    for (const member of people) await member.work(at('08:00'), at('12:00'));
    const pages = await pagesOf((await company.exportFile({ ...MARCH, format: 'pdf' })).bytes);
    expect(names.map((name) => pages.filter((page) => page.includes(name)).length)).toEqual([1, 1, 1]);

    const own = await people[1].api.exports.timesheet({ ...people[1].key, ...MARCH });
    expect(await pagesOf(await own.arrayBuffer())).toEqual([expect.stringContaining(names[1])]);
  });

  it('shows every interval, break and correction, with who, when and why', async () => {
    const company = await payrollCompany(server);
    const ana = await company.hirePaid('Ana Ruiz', null);
    await ana.punch('in', at('08:00'));
    await ana.punch('break_start', at('10:00'));
    await ana.punch('break_end', at('10:30'));
    const out = await ana.punch('out', at('12:00'));
    await ana.work(at('22:00'), at('02:00', '2026-03-03'));
    await correct(company.owner, ana, move(out, 'out', '12:30'));
    const [page] = await pagesOf((await company.exportFile({ ...MARCH, format: 'pdf' })).bytes);
    for (const text of [
      '08:00 – 12:30, break 10:00 – 10:30 22:00 – 02:00+1',
      'Removed clock-out 12:00 Added clock-out 12:30 Forgot to swipe Made by Olga Owner, 3 Mar 2026 02:00',
      'Total 8:00 0:30 8:00 0:00',
      'Employee: date and signature',
    ]) {
      expect(page).toContain(text);
    }
  });
});

describe('totals', () => {
  it('are the same in every file and timesheet, and a locked period’s files never change', async () => {
    const company = await payrollCompany(server);
    const { owner, companyId } = company;
    await company.save(CODES);
    const [ana, ben] = [await company.hirePaid('Ana Ruiz', '1'), await company.hirePaid('Ben Cole', '2')];
    const anaNorth = await company.place(ana, { branchId: await company.addBranch() });
    const [, out] = await ana.work(at('08:00'), at('17:30'));
    await anaNorth.work(at('08:00', '2026-03-03'), at('11:15', '2026-03-03'));
    await ben.work(at('07:00', '2026-03-03'), at('15:45', '2026-03-03'));
    await server.travelTo('2026-04-02T06:00:00Z');
    await owner.api.periods.lock({ companyId, ...MARCH });

    async function filesOf(range, regular: number, overtime: number) {
      const files = {};
      for (const format of ['csv', 'xlsx', 'pdf', 'summary', 'gusto', 'adp', 'paychex']) {
        files[format] = await company.exportFile({ ...range, format });
      }
      const rows = (format: string) =>
        csvOf(files[format])
          .slice(1)
          .map((line) => line.split(','));
      const decimal = (hours: string) => Number(hours) * 60;
      const pair = (lines, from: number, read) =>
        [from, from + 1].map((column) => sum(lines.map((line) => read(line[column]))));
      const { Days, People } = await sheetsOf(files.xlsx);
      const { totals } = await owner.api.periods.timesheets({ companyId, ...range });
      const pages = await pagesOf(files.pdf.bytes);
      const found = {
        timesheets: [totals.regularMin, totals.overtimeMin],
        csv: pair(rows('csv'), 6, minutesOf),
        days: pair(Days.slice(1), 9, minutesIn),
        people: pair(People.slice(1, -1), 7, minutesIn),
        total: pair(People.slice(-1), 7, minutesIn),
        pdf: pair(
          pages.map((page) => page.match(/Total \S+ \S+ (\S+) (\S+)/)),
          1,
          minutesOf,
        ),
        summary: pair(rows('summary'), 4, decimal),
        gusto: pair(rows('gusto'), 4, decimal),
        adp: pair(rows('adp'), 3, decimal),
        paychex: ['Hourly', 'OT'].map((code) =>
          sum(rows('paychex').map((row) => (row[4] === code ? decimal(row[7]) : 0))),
        ),
      };
      for (const [where, figures] of Object.entries(found)) expect(figures, where).toEqual([regular, overtime]);
      return { files, pages, bytes: Object.values(files).map(({ bytes }) => bytes.toString('base64')) };
    }

    const march = await filesOf(MARCH, 480 + 195 + 480, 90 + 45);
    await ana.work('2026-04-02T07:00:00Z', '2026-04-02T11:00:00Z');
    await correct(owner, ana, move(out, 'out', '15:00'));
    expect((await filesOf(MARCH, 480 + 195 + 480, 90 + 45)).bytes).toEqual(march.bytes);

    const april = await filesOf(APRIL, 240 - 60, -90);
    expect(april.pages[0]).toMatch(/Adjustment to a locked day -2:30 .* Removed clock-out 17:30/);
    expect((await sheetsOf(april.files.xlsx)).Days[1].at(-1)).toBe('Worked -2:30, Regular -1:00, Overtime -1:30');
    expect(april.files.gusto.notices).toEqual([{ reason: 'negative_hours', count: 1, names: ['Ana Ruiz'] }]);
  });
});

describe('a long export', () => {
  it('shows its progress, keeps its claim by it, and holds up no other company', async ({ onTestFinished }) => {
    const [big, small] = [await payrollCompany(server), await payrollCompany(server)];
    const { service } = server;
    const { runTask } = service;
    const [started, released] = [Promise.withResolvers(), Promise.withResolvers()];
    onTestFinished(() => void Object.assign(service, { runTask }));
    service.runTask = async (name, input, onProgress) => {
      if (input.companyId === big.companyId) {
        started.resolve(onProgress);
        await released.promise;
      }
      return runTask(name, input, onProgress);
    };

    const { id } = await big.owner.api.exports.create({ companyId: big.companyId, ...MARCH });
    const report = await started.promise;
    const row = () => service.store.db.selectFrom('exports').selectAll().where('id', '=', id).executeTakeFirst();
    const { dueAt } = await row();
    server.setClock(server.now() + 100_000);
    report(0.4);
    expect((await small.outcomeOf({})).status).toBe('ready');
    expect(await big.owner.api.exports.get({ id })).toMatchObject({ status: 'queued', percentDone: 40 });
    expect((await row()).dueAt).toBeGreaterThanOrEqual(dueAt + 100_000);
    released.resolve();
    await expect.poll(row, { timeout: 20_000 }).toMatchObject({ status: 'ready', percentDone: 100, dueAt: null });
  });
});
