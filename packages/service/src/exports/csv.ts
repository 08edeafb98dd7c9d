import Papa from 'papaparse';

/** Without it, Excel reads UTF-8 as the machine's own code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

// The library's own pattern stops at a line break, and would let a name of two lines through as a formula.
// A negative number or duration is no formula, and payroll must be able to read it.
const FORMULA = /^(?!-[\d:.]+$)[=+\-@\t\r]/;

/** Whole lines, in which users' text stays text when a spreadsheet opens it. */
export const csvLines = (rows: string[][]): string =>
  rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n` : '';
