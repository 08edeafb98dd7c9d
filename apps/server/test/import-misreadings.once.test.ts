import { expect, it } from 'vitest';
import { readImportFile } from '../src/imports/reader/read-file.ts';

const read = (kind, ...lines: string[]) => readImportFile(kind, Buffer.from(lines.join('\n')), { timeZone: 'UTC' });
const times = ({ rows }) => rows.map(({ type, time }) => `${type} ${new Date(time).toISOString().slice(8, 16)}`);

it.each([
  ['a second pair of times', 'Number,Date,In,Out,In,Out', '1,2026-03-02,08:00,12:00,13:00,17:00', 'more times'],
  ['an end with no AM or PM', 'Number,Date,In,Out', '1,2026-03-02,9:00 AM,5:00', 'Add AM or PM'],
  ['hours that fit only as minutes', 'Number,Date,In,Out,Hours', '1,2026-03-02,08:00,08:08,8', 'contradicts'],
  ['a number that lost its digits', 'Number,Date,In,Out', '1.23457E+11,2026-03-02,08:00,16:00', 'shortened'],
  ['a row counter as the only number', '#,Name,Date,In,Out', '1,Ana,2026-03-02,08:00,16:00', 'employee number'],
])('refuses %s', async (_, headings, row, words) => {
  for (const kind of ['punches', 'shifts']) {
    expect(await read(kind, headings, row)).toMatchObject({
      rows: [],
      problems: [{ message: expect.stringContaining(words) }],
    });
  }
});

it('takes an early end as the next morning where the row shows that it is', async () => {
  const rows = ['1,2026-03-02,22:00,6:00,', '1,2026-03-04,9:00,5:00,20', '1,2026-03-06,9:00,5:00 AM,'];
  const { rows: shifts } = await read('shifts', 'Number,Date,In,Out,Hours', ...rows);
  expect(shifts.map(({ endLocal }) => endLocal)).toEqual(['06:00', '05:00', '05:00']);
});

it('keeps a record that begins like a total or a remark', async () => {
  const reading = await read(
    'punches',
    'Description,Email,Start date,Start time,Stop time',
    '# 12 leak,a@x.test,2026-03-02,08:00,09:00',
    'Total,a@x.test,2026-03-02,10:00,11:00',
    '# Checked by Olga',
    'Total,a@x.test,,,2:00',
  );
  expect([times(reading), reading.problems]).toEqual([
    ['in 02T08:00', 'out 02T09:00', 'in 02T10:00', 'out 02T11:00'],
    [],
  ]);
  expect((await read('members', 'First name,Last name,Number', 'Sum,Lee,12', 'Total,,1')).rows).toMatchObject([
    { name: 'Sum Lee' },
  ]);
});

it.each([
  ['Timesheet Meal Break', '0:30'],
  ['Meal Break (mins)', '30'],
  ['Lunch', '30'],
  ['Break Length', '30'],
  ['Unpaid Breaks (hrs)', '0.5'],
  ['Lunch Out,Lunch In', '12:00,12:30'],
])('finds the break under %s', async (headings, cells) => {
  const { rows } = await read('shifts', `Number,Date,Start,End,${headings}`, `1,2026-03-02,08:00,16:30,${cells}`);
  expect(rows).toMatchObject([{ breakMin: 30 }]);
});

it('punches the lunch of a time card, and follows a log’s directions over midnight', async () => {
  expect(
    times(
      await read('punches', 'Number,Date,Time In,Lunch Out,Lunch In,Time Out', '1,2026-03-02,8:00,12:00,13:00,17:00'),
    ),
  ).toEqual(['in 02T08:00', 'break_start 02T12:00', 'break_end 02T13:00', 'out 02T17:00']);
  expect(
    times(await read('punches', 'Number,Time,Clock Type', '1,2026-03-02 22:00,In', '1,2026-03-03 06:00,Out')),
  ).toEqual(['in 02T22:00', 'out 03T06:00']);
});

it('invites nobody whom the file shows to have left', async () => {
  const rows = ['a@x.test,Active', 'b@x.test,Suspended', 'c@x.test,Terminated'];
  expect(await read('members', 'Email Address [Required],Status [READ ONLY]', ...rows)).toMatchObject({
    rows: [{ email: 'a@x.test' }],
    problems: [{ line: 3 }, { line: 4 }],
  });
});

it('keeps a log’s order through the hour that repeats', async () => {
  const log = ['24 22:00:00\t1\t0', '25 02:45:00\t1\t2', '25 02:15:00\t1\t3', '25 06:00:00\t1\t1'];
  const file = Buffer.from(log.map((entry) => `7\t2026-10-${entry}`).join('\n'));
  expect(times(await readImportFile('punches', file, { timeZone: 'Europe/Madrid' }))).toEqual([
    'in 24T20:00',
    'break_start 25T00:45',
    'break_end 25T01:15',
    'out 25T05:00',
  ]);
});
