import type { Instant, LocalDate, LocalTime, PunchType } from '@timekeeping/rules';

export const MAX_FILE_BYTES = 50 * 2 ** 20;
export const MAX_ROWS = 500_000;

/** Code pages that Excel saves in, and that a person can choose where names come out wrong. */
export const ENCODINGS = [
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1257',
  'macintosh',
  'shift_jis',
  'gb18030',
  'euc-kr',
] as const;

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** `member` is an e-mail address in lower case, else an employee number as written. */
export interface Rows {
  members: { email: string | null; name: string; employeeNumber: string | null };
  shifts: { member: string; date: LocalDate; startLocal: LocalTime; endLocal: LocalTime; breakMin: number };
  punches: { member: string; type: PunchType; time: Instant };
}
export type Kind = keyof Rows;

/** Lines count from 1, as in an editor or a spreadsheet. */
export type AtLine<Value> = Value & { line: number };

export interface Problem {
  line: number;
  message: string;
  /** The choice that would settle it. */
  asks?: 'dateOrder' | 'sheet' | 'columns';
}

/** Thrown for one row, or for the whole file where no row can be read. */
export class Unreadable extends Error {
  readonly details: Partial<Omit<Problem, 'message'>>;

  constructor(message: string, details: Unreadable['details'] = {}) {
    // A file can have half a million of these, and nobody reads their stacks.
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    super(message);
    Error.stackTraceLimit = stackTraceLimit;
    this.details = details;
  }
}

export function problemOf(error: unknown, line: number): Problem {
  if (!(error instanceof Unreadable)) throw error;
  return { line, message: error.message, ...error.details };
}

export const quoted = (text: string) => `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;

export const tooManyRows = () =>
  new Unreadable(`The file has more than ${MAX_ROWS.toLocaleString('en')} rows. Split it.`);
