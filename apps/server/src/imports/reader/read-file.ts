import { type ImportChoices, MAX_IMPORT_BYTES } from '@timekeeping/contract';
import type { Reading } from '@timekeeping/service';
import { hasDirections, readLogEntry, tidyLog } from './clock-log.ts';
import { type Columns, furtherTimes, keyOf, lacking } from './columns.ts';
import { provenOrder } from './dates.ts';
import { memberReader } from './members.ts';
import { splitMoment } from './moments.ts';
import {
  type AtLine,
  type Kind,
  MAX_ROWS,
  type Problem,
  problemOf,
  quoted,
  type Rows,
  tooManyRows,
  Unreadable,
} from './reading.ts';
import { overlapsIn, readShift } from './shifts.ts';
import type { Context } from './spans.ts';
import { readStint } from './stints.ts';
import { bodyOf, type Cells, cellsOf, findTable, type Line, type Sheet, type Table } from './table.ts';
import { textSheets } from './text-file.ts';

export type Choices = ImportChoices & { timeZone: string };

async function sheetsOf(bytes: Uint8Array, { encoding }: Choices): Promise<Sheet[]> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new Unreadable('The file is larger than 50 MB. Split it.');
  const start = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (start === 'd0cf11e0')
    throw new Unreadable('This is an old .xls workbook, or one with a password. Save it as .xlsx or CSV.');
  return start === '504b0304' ? (await import('./workbook.ts')).workbookSheets(bytes) : textSheets(bytes, encoding);
}

function* datesOf(body: Line[], columns: Columns) {
  for (const line of body) {
    const cells = cellsOf(line, columns);
    for (const field of ['date', 'endDate', 'start', 'end', 'time'] as const) {
      const cell = cells(field);
      if (cell.length > 5) yield splitMoment(cell)?.date ?? cell;
    }
  }
}

function readRows(kind: Kind, table: Table, choices: Choices, problems: Problem[]): AtLine<Rows[Kind]>[] {
  const { header, columns } = table;
  const { timeZone } = choices;
  const body = bodyOf(table);
  if (body.length > MAX_ROWS) throw tooManyRows();
  if (body.length === 0) throw new Unreadable('The file has headings and no rows.', { line: header.line });
  const dateOrder = choices.dateOrder ?? provenOrder(new Set(datesOf(body, columns)));
  const heading = (column = -1) => header.cells[column] ?? '';
  const [breakHeading, durationHeading] = [keyOf(heading(columns.break)), keyOf(heading(columns.duration))];
  const context: Context = { timeZone, dateOrder, breakHeading, durationHeading };
  // Whoever has chosen the columns has seen the others.
  const further = choices.columns ? [] : furtherTimes(header.cells, columns);

  const each = <Row>(read: (cells: Cells, line: number) => Row[]) =>
    body.flatMap((source) => {
      const { line, cells } = source;
      try {
        if (header.line > 0 && cells.slice(header.cells.length).some(Boolean)) {
          throw new Unreadable(
            'The row has more cells than there are headings. Put text with a separator in quotation marks.',
          );
        }
        const unread = further.find((column) => /\d/.test(cells[column] ?? ''));
        if (unread !== undefined) {
          throw new Unreadable(`The row has more times, under ${quoted(heading(unread))}. Give each pair its own row.`);
        }
        return read(cellsOf(source, columns), line).map((row) => ({ line, ...row }));
      } catch (error) {
        problems.push(problemOf(error, line));
        return [];
      }
    });

  if (kind === 'members') return each(memberReader());
  if (kind === 'shifts') {
    const shifts = each((cells) => readShift(cells, context));
    for (const overlap of overlapsIn(shifts, timeZone)) problems.push(overlap);
    return shifts;
  }
  if (columns.start !== undefined) return each((cells) => readStint(cells, context));
  const directed = hasDirections(body.map((line) => cellsOf(line, columns)));
  return tidyLog(
    each((cells) => readLogEntry(cells, context, directed)),
    directed,
    timeZone,
  );
}

/** The one reader of every import: CSV, TSV, XLSX and time clocks' logs. It touches no database. */
export async function readImportFile<K extends Kind>(
  kind: K,
  bytes: Uint8Array,
  choices: Choices,
): Promise<Reading<Rows[K]>> {
  const layout: Reading<unknown>['layout'] = { sheets: [], headings: [], columns: {} };
  const problems: Problem[] = [];
  try {
    const sheets = await sheetsOf(bytes, choices);
    layout.sheets = sheets.flatMap(({ name }) => name ?? []);
    const chosen = sheets.filter(({ name }) => name === null || name === (choices.sheet ?? name));
    if (chosen.length === 0)
      throw new Unreadable(`The workbook has no sheet named ${choices.sheet}.`, { asks: 'sheet' });
    const found = findTable(kind, chosen);
    const table = { ...found, columns: choices.columns ?? found.columns };
    Object.assign(layout, { headings: table.header.cells, columns: table.columns });
    const lack = lacking(kind, table.columns);
    if (lack) throw new Unreadable(lack, { line: table.header.line || 1, asks: 'columns' });

    const rows = readRows(kind, table, choices, problems) as unknown as AtLine<Rows[K]>[];
    const faulty = new Set(problems.map(({ line }) => line));
    return {
      rows: rows.filter(({ line }) => !faulty.has(line)),
      problems: problems.sort((a, b) => a.line - b.line),
      layout,
    };
  } catch (error) {
    return { rows: [], problems: [problemOf(error, 1)], layout };
  }
}
