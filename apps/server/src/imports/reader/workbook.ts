import { MAX_IMPORT_BYTES } from '@timekeeping/contract';
import { DAY, formatMinutes, MINUTE } from '@timekeeping/rules';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { Unreadable } from './reading.ts';
import { HEADER_LINES, type Line, type Sheet } from './table.ts';

/** A cell with a time and no date counts from here. */
const DAY_ZERO = Date.UTC(1899, 11, 30);

/** Unpacks no more than the archive declares, and refuses one that declares too much. */
function withinLimit(bytes: Uint8Array): Buffer {
  let unpacked = 0;
  const filter = ({ originalSize, size }: { originalSize: number; size: number }) => {
    unpacked += Math.max(originalSize, size);
    if (unpacked > MAX_IMPORT_BYTES)
      throw new Unreadable('The workbook is larger than 50 MB when unpacked. Split it, or save it as CSV.');
    return true;
  };
  return Buffer.from(zipSync(unzipSync(bytes, { filter }), { level: 0 }));
}

// A workbook stores times as fractions of a day, which miss the second by a little.
const instantOf = (date: Date) => Math.round(date.getTime() / 1000) * 1000;

function textOf(cell: unknown, withTime: boolean): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  const instant = instantOf(cell);
  const iso = new Date(instant).toISOString();
  if (instant - DAY_ZERO < 366 * DAY)
    return formatMinutes(Math.floor((instant - DAY_ZERO) / MINUTE)) + iso.slice(16, 19);
  return iso.slice(0, withTime ? 19 : 10);
}

function linesOf(rows: unknown[][]): Line[] {
  // Midnight is a time only in a column that has other times too.
  const timed = new Set<number>();
  for (const row of rows) {
    for (const [column, cell] of row.entries())
      if (cell instanceof Date && instantOf(cell) % DAY !== 0) timed.add(column);
  }
  return rows
    .map((row, index) => ({ line: index + 1, cells: row.map((cell, column) => textOf(cell, timed.has(column))) }))
    .filter(({ cells }) => cells.some(Boolean));
}

export async function workbookSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return (await readWorkbook(withinLimit(bytes))).map(({ sheet, data }) => {
      const lines = linesOf(data);
      return { name: sheet, top: lines.slice(0, HEADER_LINES), lines: () => lines };
    });
  } catch (error) {
    if (error instanceof Unreadable) throw error;
    throw new Unreadable('The file is damaged, or is not an .xlsx workbook. Save it again as .xlsx or CSV.');
  }
}
