import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import { MAX_ROWS, tooManyRows, Unreadable } from './reading.ts';
import { HEADER_LINES, type Line, type Sheet } from './table.ts';

const SEPARATORS = [',', ';', '\t', '|'];
const DETECTION_SAMPLE = 200_000;

// Detection reads only a sample, and must not take UTF-8 whose first accent comes after it for something else.
const decode = (bytes: Uint8Array) =>
  legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : (chardet.detect(bytes.subarray(0, DETECTION_SAMPLE)) ?? undefined));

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
export function textSheets(bytes: Uint8Array): Sheet[] {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const top = text.slice(0, DETECTION_SAMPLE);
  return SEPARATORS.map((separator) => ({
    name: null,
    top: linesOf(top, separator, HEADER_LINES),
    lines: () => linesOf(text, separator),
  }));
}
