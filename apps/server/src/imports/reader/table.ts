import { type Columns, type Field, lacking, recognise } from './columns.ts';
import { type Kind, Unreadable } from './reading.ts';

/** How far down the headings are looked for. */
export const HEADER_LINES = 50;

export interface Line {
  line: number;
  cells: string[];
}

export interface Sheet {
  /** Null in a text file. */
  name: string | null;
  top: Line[];
  lines(): Line[];
}

export interface Table {
  sheet: Sheet;
  /** A time clock's log has no headings, and so line 0. */
  header: Line;
  columns: Columns;
}

/** A ZKTeco attlog: employee number, local time, how the person was verified, and the state key that was pressed. */
function asClockLog(sheet: Sheet): Table[] {
  const isEntry = ({ cells: [number = '', time = ''] }: Line) =>
    /^\w+$/.test(number) && /^\d{4}-\d\d-\d\d[ T]\d/.test(time);
  if (!sheet.top[0] || !isEntry(sheet.top[0])) return [];
  return [{ sheet, header: { line: 0, cells: [] }, columns: { employeeNumber: 0, time: 1, type: 3 } }];
}

/** A row that will do comes before one that merely has many known headings, and that before a merely wide one. */
function meritOf(kind: Kind, { columns, header }: Table): number {
  const usable = lacking(kind, columns) === null ? 1e6 : 0;
  return usable + Object.keys(columns).length * 1e3 + Math.min(999, header.cells.filter(Boolean).length);
}

/** Finds the sheet, the separator and the row of headings, past any titles. */
export function findTable(kind: Kind, sheets: Sheet[]): Table {
  const tables = sheets
    .flatMap((sheet) => [
      ...(kind === 'punches' ? asClockLog(sheet) : []),
      ...sheet.top.map((header) => ({ sheet, header, columns: recognise(kind, header.cells) })),
    ])
    .sort((a, b) => meritOf(kind, b) - meritOf(kind, a));
  if (!tables[0]) throw new Unreadable('The file is empty.');

  const usable = new Set(tables.filter(({ columns }) => !lacking(kind, columns)).map(({ sheet }) => sheet.name));
  if (usable.size > 1)
    throw new Unreadable(`Several sheets could be meant: ${[...usable].join(', ')}. Choose one.`, { asks: 'sheet' });
  return tables[0];
}

/** One row's cells by field. A missing cell is empty. */
export type Cells = (field: Field) => string;

/** Drops what copying leaves behind, and the apostrophe that keeps a spreadsheet from seeing a formula. */
const tidy = (cell: string) =>
  cell
    .normalize('NFC')
    .replace(/[\0\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^'(?=[=+\-@\d])|^="(.*)"$/, '$1');

export const cellsOf =
  ({ cells }: Line, columns: Columns): Cells =>
  (field) =>
    tidy(cells[columns[field] ?? -1] ?? '');

const ASIDE = /^(#( |$)|(grand )?totals?:?$|sum(me)?:?$)/i;

/** A remark or a total. A record can begin alike, as with a task called "Total", but it says whose it is and more. */
function isAside(row: Line, columns: Columns): boolean {
  const first = row.cells.find(Boolean) ?? '';
  if (!ASIDE.test(first)) return false;
  const cells = cellsOf(row, columns);
  const has = (...fields: Field[]) => fields.some((field) => cells(field) && cells(field) !== tidy(first));
  const namesSomeone = has('email', 'employeeNumber', 'member');
  const isMember = 'name' in columns || 'firstName' in columns;
  return !(namesSomeone && (isMember ? has('email', 'name', 'lastName') : has('date', 'start', 'time')));
}

/** The rows below the headings, less repeated headings, remarks and totals. */
export function bodyOf({ sheet, header, columns }: Table): Line[] {
  const headings = header.cells.join();
  return sheet
    .lines()
    .filter((row) => row.line > header.line && row.cells.join() !== headings && !isAside(row, columns));
}
