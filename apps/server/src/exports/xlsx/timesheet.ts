import { ALL_KINDS } from '@timekeeping/contract';
import { type Instant, localDate, localTime, type Minutes, totalsOf } from '@timekeeping/rules';
import {
  addToPerson,
  type ExportSource,
  JobTotals,
  leaveCodesOf,
  linesOf,
  type PayeeSheet,
  type PersonTotal,
  wordsIn,
} from '@timekeeping/service';
import { belowZero } from './below-zero.ts';
import { type Cell, date, duration, text, time } from './cells.ts';
import { columnsIn, type XlsxWords } from './columns.ts';
import { jobsSheet } from './work-jobs.ts';
import { type Worksheet, workbook } from './workbook.ts';

/** Excel's limit is 1,048,576, which leaves room for the person who crosses this line. */
const ROWS_PER_SHEET = 1_000_000;

const who = (person: Pick<PersonTotal, 'name' | 'employeeNumber' | 'payrollId'>) =>
  [person.name, person.employeeNumber, person.payrollId].map((value) => text(value));
const hours = (minutes: Minutes, style?: 'total') => ALL_KINDS.map((kind) => duration(minutes[kind], style));

function dayRows({ rules, branchName }: ExportSource, words: XlsxWords, sheet: PayeeSheet): Cell[][] {
  const { branchId } = sheet.member;
  const { timeZone } = rules.get(branchId);
  const clock = (at: Instant | null) => (at === null ? null : time(localDate(at, timeZone), localTime(at, timeZone)));
  const member = [...who(sheet.member), text(branchName(branchId))];
  return linesOf(sheet).map((day) => [
    ...member,
    date(day.date),
    clock(day.firstIn),
    clock(day.lastOut),
    ...hours(day),
    text(day.flags, 'indented'),
    belowZero(words, day),
  ]);
}

function peopleRows({ branchName }: ExportSource, words: XlsxWords, people: PersonTotal[], codes: string[]): Cell[][] {
  const leaveOf = (some: PersonTotal[], style?: 'total') =>
    codes.map((code) =>
      duration(
        some.reduce((sum, { leave }) => sum + (leave.get(code) ?? 0), 0),
        style,
      ),
    );
  const total = totalsOf(people.map(({ minutes }) => minutes));
  return [
    ...people.map((person) => [
      ...who(person),
      text(person.email),
      text(person.branchIds.map(branchName).join('; ')),
      ...hours(person.minutes),
      ...leaveOf([person]),
      belowZero(words, person.minutes),
    ]),
    [
      text(words.total, 'heading'),
      null,
      null,
      null,
      null,
      ...hours(total, 'total'),
      ...leaveOf(people, 'total'),
      belowZero(words, total),
    ],
  ];
}

async function* worksheets(source: ExportSource, words: XlsxWords): AsyncGenerator<Worksheet> {
  const columns = columnsIn(words);
  const people = new Map<string, PersonTotal>();
  const jobs = source.rules.hasJobs ? new JobTotals() : null;
  const sheets = source.sheets[Symbol.asyncIterator]();
  let next = await sheets.next();
  async function* untilFull() {
    for (let count = 0; !next.done && count < ROWS_PER_SHEET; next = await sheets.next()) {
      addToPerson(people, next.value);
      jobs?.add(next.value);
      const rows = dayRows(source, words, next.value);
      count += rows.length;
      yield rows;
    }
  }
  yield { name: words.sheets.days, columns: columns.days, rows: untilFull() };
  for (let part = 2; !next.done; part++)
    yield { name: `${words.sheets.days} ${part}`, columns: columns.days, rows: untilFull() };
  const everyone = [...people.values()];
  const codes = leaveCodesOf(everyone);
  yield {
    name: words.sheets.people,
    columns: columns.people(codes),
    rows: [peopleRows(source, words, everyone, codes)],
  };
  // A locked period's workbook stays as it was when the company adds its first job.
  if (jobs?.hasTimeOnJobs) yield await jobsSheet(source, words, jobs);
}

export function xlsxTimesheet(source: ExportSource) {
  const words = wordsIn(source.request.language).xlsx;
  return workbook(worksheets(source, words), words.daysUnit);
}
