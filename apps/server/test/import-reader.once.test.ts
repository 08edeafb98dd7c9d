import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readImportFile } from '../src/imports/reader/read-file.ts';
import { scratchFolder, timekeeping } from './support/backup.ts';
import { workbook } from './support/workbook.ts';

const read = (kind, file, choices = {}) =>
  readImportFile(kind, typeof file === 'string' ? Buffer.from(file) : file, { timeZone: 'Europe/Madrid', ...choices });
const brief = ({ rows, problems }) => [
  ...rows.map(({ line, time, ...row }) =>
    [...Object.values(row), ...(time ? [new Date(time).toISOString().slice(5, 19)] : [])].join(' '),
  ),
  ...problems.map(({ line, message }) => `${line}: ${message}`),
];
const said = async (kind, lines: string[], choices = {}) => brief(await read(kind, lines.join('\n'), choices));
const problem = (line: number, words: string) => expect.stringMatching(new RegExp(`^${line}: .*${words}`));

describe('files that cannot be read', () => {
  it.each([
    ['nothing', '', 'empty'],
    ['headings alone', 'Email,Start,End\n', 'no rows'],
    ['hours with no clock times', 'Date,Email,Hours\n2026-03-02,a@x.test,"7,5"', 'no clock times'],
    ['names alone', 'Name,Start,End\nAna,2026-03-02 08:00,12:00', 'e-mail address or an employee number'],
    ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old .xls'],
    ['half a workbook', workbook({ A: [['x']] }).subarray(0, 200), 'damaged'],
    ['over 50 MB', new Uint8Array(50 * 2 ** 20 + 1), 'larger than 50 MB'],
    ['over 50 MB once unpacked', zipSync({ big: new Uint8Array(51 * 2 ** 20) }, { level: 1 }), 'when unpacked'],
    ['over 500,000 rows', `Number,Time\n${'1,x\n'.repeat(500_001)}`, 'more than 500000 rows'],
  ])('%s', async (_, file, words) => {
    expect(brief(await read('punches', file))).toEqual([problem(1, words)]);
  });

  it('names the line of a quotation mark that swallows the rest', async () => {
    expect(await said('members', ['Name,Email', 'Ana,a@x.test', '"Ben,b@x.test', 'Cai,c@x.test'])).toEqual([
      problem(3, 'quotation mark'),
    ]);
  });
});

describe('files as people save them', () => {
  const clean = 'Name,Employee #,Email\nJürgen Müller,0102,j@x.test\n"Núñez, José",7,\n';
  const members = ['j@x.test Jürgen Müller 0102', ' Núñez, José 7'];
  it.each([
    ['clean', clean],
    ['a byte-order mark and CRLF', `\ufeff${clean.replaceAll('\n', '\r\n')}`],
    ['CR', clean.replaceAll('\n', '\r')],
    ['Windows-1252', Buffer.from(clean, 'latin1')],
    ['UTF-16 with tabs', Buffer.from(`\ufeff${clean.replace(/,(?! )/g, '\t')}`, 'utf16le')],
    ['accents apart', clean.normalize('NFD')],
    [
      'titles, gaps and spaces',
      'sep=;\nStaff, March\n\n NAME ; employee no. ;E-Mail\n;;\nJürgen  Müller ;="0102"; J@X.test\nNúñez, José;7;\nTotal;2;\n',
    ],
    [
      'first and last names',
      'First Name [Required],Last Name [Required],Email Address [Required],Employee ID\nJürgen,Müller,j@x.test,0102\n"Núñez,",José,,7',
    ],
    [
      'a workbook',
      workbook({
        Notes: [['Read me']],
        Staff: [
          ['Name', 'Employee #', 'Email'],
          ['Jürgen Müller', '0102', 'j@x.test'],
          ['Núñez, José', { text: 7 }],
        ],
      }),
    ],
  ])('%s', async (_, file) => {
    expect(brief(await read('members', file))).toEqual(members);
  });

  it.each([
    ['windows-1251', ['Иван Петров', 'Мария Соколова', 'Алексей Новиков']],
    ['windows-1252', ['Zoë Lefèvre', 'Søren Åberg', 'Íñigo O’Neil']],
    ['windows-1250', ['Łukasz Wiśniewski', 'Małgorzata Dąbrowska', 'Paweł Zieliński'], 'windows-1250'],
    ['windows-1252', ['José Núñez']],
    ['windows-1253', ['Νίκος Παπαδόπουλος']],
  ])('names in %s', async (encoding, names, chosen = undefined) => {
    const text = `Name;Email\r\n${names.map((name, index) => `${name};user${index}@example.test`).join('\r\n')}`;
    expect(
      (await read('members', createSinglebyteEncoder(encoding)(text), { encoding: chosen })).rows.map(
        ({ name }) => name,
      ),
    ).toEqual(names);
  });

  it('counts lines as an editor does, and keeps the good rows', async () => {
    const lines = [
      'Staff',
      '',
      'Name,Email',
      '"Ana',
      'Ruiz",a@x.test',
      'Ben,nope',
      'Cole, Cai,c@x.test',
      'Ann,A@x.test',
      'Ana Ruiz,a@x.test',
    ];
    expect(await said('members', lines)).toEqual([
      'a@x.test Ana Ruiz ',
      problem(6, 'e-mail'),
      problem(7, 'more cells'),
      problem(8, 'line 4'),
    ]);
  });

  it('asks which of two sheets is meant, and takes columns that a person has chosen', async () => {
    const file = workbook({ North: [['Email'], ['n@x.test']], South: [['Email'], ['s@x.test']] });
    expect((await read('members', file)).problems).toMatchObject([{ asks: 'sheet' }]);
    expect((await read('members', file, { sheet: 'South' })).rows).toMatchObject([{ email: 's@x.test' }]);
    expect(await said('members', ['Who;Badge', 'Ana;012'], { columns: { name: 0, employeeNumber: 1 } })).toEqual([
      ' Ana 012',
    ]);
  });
});

describe('dates and times', () => {
  const clockIn = (time: string, choices = {}) => said('punches', ['Number;Time', `1;${time}`], choices);

  it.each([
    '2026-03-21 14:05',
    '2026/3/21 2:05 PM',
    '21/03/2026 14:05:00',
    '3/21/26 2:05pm',
    '21.03.2026 14.05 Uhr',
    '21-Mar-26 2:05 p.m.',
    'Sat, March 21st, 2026 at 2:05 PM',
    '21. März 2026 14h05',
    '2026-03-21T13:05:00Z',
    '2026-03-21T08:05:00.000-05:00',
    '46102,5868055556',
  ])('%s', async (time) => {
    expect(await clockIn(time)).toEqual(['1 in 03-21T13:05:00']);
  });

  it.each([
    '2026-02-30 08:00',
    '2026-03-02 25:00',
    '2026-03-02 13:00 PM',
    '2026-03-02 08:60',
    '2026-03-02',
    '13/13/2026 08:00',
  ])('refuses %s', async (time) => {
    expect(await clockIn(time)).toEqual([problem(2, 'is not a')]);
  });

  it('asks where day and month cannot be told apart, unless another row tells', async () => {
    expect(await clockIn('03/04/2026 12:30 AM')).toEqual([problem(2, 'day or the month first')]);
    expect(await clockIn('03/04/2026 12:30 AM', { dateOrder: 'mdy' })).toEqual(['1 in 03-03T23:30:00']);
    expect(await said('punches', ['Number,Time', '1,03/04/2026 12:00', '1,13/04/2026 12:00'])).toEqual([
      '1 in 04-03T10:00:00',
      '1 in 04-13T10:00:00',
    ]);
    expect(await clockIn('13/04/2026 12:00', { dateOrder: 'mdy' })).toEqual([problem(2, 'not a date')]);
  });

  it("reads a workbook's own dates and times", async () => {
    const rows = [
      ['Email', 'Date', 'Start', 'End', 'Duration'],
      ['a@x.test', { date: 46083 }, { time: 22 / 24 }, { time: 0 }, { time: 2 / 24 }],
    ];
    expect(brief(await read('punches', workbook({ Hours: rows })))).toEqual([
      'a@x.test in 03-02T21:00:00',
      'a@x.test out 03-02T23:00:00',
    ]);
  });
});

describe('shifts', () => {
  const shifts = (...rows: string[]) => said('shifts', ['Number;Date;Start;End;Unpaid Break;Hours', ...rows]);

  it.each([
    ['22:00;6:00;30;', '22:00 06:00 30'],
    ['8:00 am;4:00 pm;0,5;7,5', '08:00 16:00 30'],
    ['8am;5pm;1;8', '08:00 17:00 60'],
    ['16:00;24:00;45 min;7:15', '16:00 00:00 45'],
  ])('%s', async (cells, shift) => {
    expect(await shifts(`1;2026-03-02;${cells}`)).toEqual([`1 2026-03-02 ${shift}`]);
  });

  it.each([
    ['8:00;17:00;1;', 'hours or minutes'],
    ['8:00;17:00;0;8', 'contradicts the times, which give 9:00'],
    ['8:00;9:00;60;', 'shorter than the shift'],
    ['8:00;2026-03-04 8:00;0;', 'longer than a day'],
  ])('refuses %s', async (cells, words) => {
    expect(await shifts(`1;2026-03-02;${cells}`)).toEqual([problem(2, words)]);
  });

  it('takes back-to-back shifts, and names an overlap across midnight', async () => {
    expect(
      await shifts('1;2026-03-02;14:00;22:00;;', '1;2026-03-02;22:00;06:00;;', '1;2026-03-03;05:00;09:00;;'),
    ).toEqual(['1 2026-03-02 14:00 22:00 0', '1 2026-03-02 22:00 06:00 0', problem(4, 'overlaps the shift on line 3')]);
  });
});

describe('punches', () => {
  it("reads this product's own CSV, and invents no break", async () => {
    const lines = [
      'employee email,name,date,first in,last out,worked,regular,overtime,flags',
      'a@x.test,Ana,2026-03-02,22:00,06:00,8:00,8:00,0:00,',
      'a@x.test,Ana,2026-03-04,,,0:00,0:00,0:00,absent',
      'a@x.test,Ana,2026-03-05,08:00,,0:00,0:00,0:00,missing_punch',
      'a@x.test,Ana,2026-03-06,08:00,16:30,8:00,8:00,0:00,',
    ];
    expect(await said('punches', lines)).toEqual([
      'a@x.test in 03-02T21:00:00',
      'a@x.test out 03-03T05:00:00',
      'a@x.test in 03-05T07:00:00',
      problem(5, 'contradicts'),
    ]);
  });

  it('takes a break with clock times, and refuses one without', async () => {
    const lines = [
      'Number,Date,In,Out,Break Start,Break End,Break',
      '1,2026-03-02,22:00,06:00,01:00,01:30,30',
      '1,2026-03-04,08:00,16:00,,,30',
    ];
    expect(await said('punches', lines)).toEqual([
      '1 in 03-02T21:00:00',
      '1 break_start 03-03T00:00:00',
      '1 break_end 03-03T00:30:00',
      '1 out 03-03T05:00:00',
      problem(3, 'no clock times'),
    ]);
  });

  it('lets the duration say which of a repeated hour is meant', async () => {
    const night = (duration) =>
      said('punches', ['Number,Date,From,To,Duration', `1,2026-10-24,22:00,02:30,${duration}`]);
    expect([(await night('4:30'))[1], (await night('5:30'))[1]]).toEqual([
      '1 out 10-25T00:30:00',
      '1 out 10-25T01:30:00',
    ]);
  });

  it("alternates a clock's punches within each day where it has no directions, and drops repeats", async () => {
    const log = ['02 08:00:00', '02 08:00:02', '02 12:00:00', '02 13:00:00', '03 08:00:00'].map(
      (time) => `   007\t2026-03-${time}\t1\t255\t1\t0`,
    );
    expect(await said('punches', log)).toEqual([
      '007 in 03-02T07:00:00',
      '007 out 03-02T11:00:00',
      '007 in 03-02T12:00:00',
      '007 in 03-03T07:00:00',
    ]);
  });

  it("follows a clock's state keys where they vary", async () => {
    const log = [4, 2, 3, 5].map((key, hour) => `9\t2026-03-02 1${hour}:00:00\t1\t${key}\t0`);
    expect((await read('punches', log.join('\r\n'))).rows.map(({ type }) => type)).toEqual([
      'in',
      'break_start',
      'break_end',
      'out',
    ]);
  });
});

it('previews on the command line, and fails where there are problems', async () => {
  const file = join(scratchFolder(), 'punches.csv');
  writeFileSync(file, 'Email,Type,Time\nA@x.test,Clock In,2026-03-02 08:00\na@x.test,nap,2026-03-02 09:00\n');
  const { failed, stdout } = await timekeeping([
    'import',
    'punches',
    file,
    '--preview',
    '--time-zone',
    'America/New_York',
  ]);
  expect([failed, JSON.parse(stdout)]).toEqual([
    true,
    {
      rows: [{ member: 'a@x.test', type: 'in', time: '2026-03-02T13:00:00.000Z' }],
      problems: [{ line: 3, message: expect.stringContaining('“nap” is not a kind of punch') }],
    },
  ]);
});
