import readWorkbook from 'read-excel-file/node';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from './support/index.ts';
import { CODES, csvOf, MARCH, pagesOf, payrollCompany } from './support/payroll.ts';

const server = useServer();
let company: Awaited<ReturnType<typeof payrollCompany>>;

const fileOf = (format: string) => company.exportFile({ ...MARCH, format });
const linesOf = async (format: string) => csvOf(await fileOf(format));

// Ana works a morning, takes the afternoon and the next day off, and Ben is only sick. Later days have not come yet.
beforeAll(async () => {
  company = await payrollCompany(server);
  const [ana, ben] = [await company.hirePaid('Ana Ruiz', '1'), await company.hirePaid('Ben Cole', '2')];
  await ana.work('2026-03-02T09:00:00+01:00', '2026-03-02T13:00:00+01:00');
  const { create } = company.owner.api.leave;
  await create({ ...ana.key, from: '2026-03-02', to: '2026-03-02', part: 'second_half' });
  await create({ ...ana.key, from: '2026-03-03', to: '2026-03-03' });
  await create({ ...ben.key, from: '2026-03-31', to: '2026-04-02', typeId: 'sick' });
  await ben.api.leave.create({ ...ben.key, from: '2026-03-10', to: '2026-03-10' });
  await company.save(CODES);
});

test('the standard CSV keeps its columns, and has approved leave among the flags', async () => {
  const [header, ...lines] = await linesOf('csv');
  expect(header.split(',')).toHaveLength(9);
  expect(lines.map((line) => line.replace(/^[^,]*,/, ''))).toEqual([
    'Ana Ruiz,2026-03-02,09:00,13:00,4:00,4:00,0:00,leave PTO 4:00',
    'Ana Ruiz,2026-03-03,,,0:00,0:00,0:00,leave PTO 8:00',
    'Ben Cole,2026-03-31,,,0:00,0:00,0:00,leave SICK 8:00',
  ]);
});

test.each([
  ['summary', [/,PTO,SICK$/, /,4.00,4.00(,0.00){5},12.00,0.00$/, /,0.00,0.00,8.00$/]],
  ['gusto', [/,PTO,SICK$/, /^Ruiz,Ana,,1,4.00,0.00,0.00,12.00,0.00$/, /^Cole,Ben,,2,,,,0.00,8.00$/]],
  ['adp', [/(,Hours 3 Code,Hours 3 Amount){3}$/, /,1,4.00,0.00,,,PTO,12.00,,$/, /,2,,,,,,,SICK,8.00$/]],
  ['paychex', [/Hours$/, /,1,.*,4.00$/, /,1,,,PTO,,,12.00$/, /,2,,,SICK,,,8.00$/]],
])('%s has leave under its own code, beside the worked hours', async (format, expected) => {
  expect(await linesOf(format)).toEqual(expected.map((line) => expect.stringMatching(line)));
});

test('the workbook and the timesheet to sign total leave by code', async () => {
  const sheets = await readWorkbook((await fileOf('xlsx')).bytes);
  const people = sheets.find(({ sheet }) => sheet === 'People').data;
  expect(people[0].slice(-3, -1)).toEqual(['Leave PTO', 'Leave SICK']);
  expect(
    people
      .at(-1)
      .slice(-3, -1)
      .map((cell) => cell.getUTCHours()),
  ).toEqual([12, 8]);

  const pages = JSON.stringify(await pagesOf((await fileOf('pdf')).bytes));
  expect(pages).toMatch(/Paid leave.*Total.{0,9}PTO.{0,9}12:00.*Sick leave/);
});

test('Gusto’s file asks for a check of its leave columns', async () => {
  expect((await fileOf('gusto')).notices).toEqual([{ reason: 'leave_columns', count: 2, names: ['PTO', 'SICK'] }]);
});

test('the close screen has the leave that the files pay', async () => {
  const { timesheets } = await company.owner.api.periods.timesheets({ companyId: company.companyId, ...MARCH });
  expect(timesheets.map(({ leaveMin }) => leaveMin)).toEqual([720, 480, 0]);
});
