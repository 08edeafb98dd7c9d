import { ALL_KINDS, HOUR_KINDS } from '@timekeeping/contract';
import { type Instant, localDate, localTime, type Minutes, totalsOf } from '@timekeeping/rules';
import {
  addToPerson,
  type ExportSource,
  JobTotals,
  leaveCodesOf,
  linesOf,
  type PayeeSheet,
  type PersonTotal,
} from '@timekeeping/service';
import { BELOW_ZERO, belowZero } from './below-zero.ts';
import { type Cell, date, duration, text, time } from './cells.ts';
import { jobsSheet } from './work-jobs.ts';
import { type Worksheet, workbook } from './workbook.ts';

/** Excel's limit is 1,048,576, which leaves room for the person who crosses this line. */
const ROWS_PER_SHEET = 1_000_000;

const HOURS = ALL_KINDS.map((kind) => ({
  heading: HOUR_KINDS[kind].heading,
  width: 13,
  style: 'figureHeading' as const,
}));
const WHO = [
  { heading: 'Name', width: 28 },
  { heading: 'Employee number', width: 18 },
  { heading: 'Payroll id', width: 14 },
];
const DAY_COLUMNS = [
  ...WHO,
  { heading: 'Branch', width: 20 },
  { heading: 'Date', width: 12 },
  { heading: 'First in', width: 9, style: 'figureHeading' as const },
  { heading: 'Last out', width: 9, style: 'figureHeading' as const },
  ...HOURS,
  { heading: 'Flags', width: 28, style: 'indentedHeading' as const },
  BELOW_ZERO,
];
const PEOPLE_COLUMNS = [...WHO, { heading: 'E-mail', width: 34 }, { heading: 'Branches', width: 28 }, ...HOURS];

const who = (person: Pick<PersonTotal, 'name' | 'employeeNumber' | 'payrollId'>) =>
  [person.name, person.employeeNumber, person.payrollId].map((value) => text(value));
const hours = (minutes: Minutes, style?: 'total') => ALL_KINDS.map((kind) => duration(minutes[kind], style));

function dayRows({ rules, branchName }: ExportSource, sheet: PayeeSheet): Cell[][] {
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
    belowZero(day),
  ]);
}

function peopleRows({ branchName }: ExportSource, people: PersonTotal[], codes: string[]): Cell[][] {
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
      belowZero(person.minutes),
    ]),
    [
      text('Total', 'heading'),
      null,
      null,
      null,
      null,
      ...hours(total, 'total'),
      ...leaveOf(people, 'total'),
      belowZero(total),
    ],
  ];
}

async function* worksheets(source: ExportSource): AsyncGenerator<Worksheet> {
  const people = new Map<string, PersonTotal>();
  const jobs = source.rules.hasJobs ? new JobTotals() : null;
  const sheets = source.sheets[Symbol.asyncIterator]();
  let next = await sheets.next();
  async function* untilFull() {
    for (let count = 0; !next.done && count < ROWS_PER_SHEET; next = await sheets.next()) {
      addToPerson(people, next.value);
      jobs?.add(next.value);
      const rows = dayRows(source, next.value);
      count += rows.length;
      yield rows;
    }
  }
  yield { name: 'Days', columns: DAY_COLUMNS, rows: untilFull() };
  for (let part = 2; !next.done; part++) yield { name: `Days ${part}`, columns: DAY_COLUMNS, rows: untilFull() };
  const everyone = [...people.values()];
  const codes = leaveCodesOf(everyone);
  const leaveColumns = codes.map((code) => ({ heading: `Leave ${code}`, width: 16, style: 'figureHeading' as const }));
  yield {
    name: 'People',
    columns: [...PEOPLE_COLUMNS, ...leaveColumns, BELOW_ZERO],
    rows: [peopleRows(source, everyone, codes)],
  };
  // A locked period's workbook stays as it was when the company adds its first job.
  if (jobs?.hasTimeOnJobs) yield await jobsSheet(source, jobs);
}

export const xlsxTimesheet = (source: ExportSource) => workbook(worksheets(source));
