import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { CsvError, parse } from 'csv-parse/sync';
import { detect } from 'jschardet';
import { MAX_ROWS, tooManyRows, Unreadable } from './reading.ts';
import { HEADER_LINES, type Line, type Sheet } from './table.ts';

const SEPARATORS = [',', ';', '\t', '|'];
const TOP_LENGTH = 200_000;

// One for each alphabet: a few names are too little to tell the Latin code pages apart, so the others must be chosen.
const detectEncodings = ['windows-1252', 'windows-1251', 'windows-1253', 'windows-1255', 'windows-1256'];

// Detection reads only a file's start, and must not decide for UTF-8 whose first accent comes later.
const encodingOf = (bytes: Uint8Array) =>
  isUtf8(bytes) ? 'utf-8' : (detect(bytes, { detectEncodings }).encoding ?? 'windows-1252');

function linesOf(text: string, delimiter: string, toLine?: number): Line[] {
  const lines: Line[] = [];
  let line = 1;
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      to_line: toLine,
      on_record(cells, { lines: last }) {
        if (cells.some(Boolean) && lines.push({ line, cells }) > MAX_ROWS + HEADER_LINES) throw tooManyRows();
        line = last + 1;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (!toLine) throw new Unreadable('A quotation mark on this line is not closed, or text follows it.', { line });
  }
  return lines;
}

/** One reading for each separator. The right one is the one under which the headings make sense. */
export function textSheets(bytes: Uint8Array, encoding: string = encodingOf(bytes)): Sheet[] {
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');
  const top = text.slice(0, TOP_LENGTH);
  return SEPARATORS.map((separator) => ({
    name: null,
    top: linesOf(top, separator, HEADER_LINES),
    lines: () => linesOf(text, separator),
  }));
}
