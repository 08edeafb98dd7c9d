import type { DATE_ORDERS } from '@timekeeping/contract';
import type { LineProblem as Problem } from '@timekeeping/service';

export type { ImportKind as Kind } from '@timekeeping/contract';
export type { AtLine, ImportRows as Rows, LineProblem as Problem } from '@timekeeping/service';

export const MAX_ROWS = 500_000;
export type DateOrder = (typeof DATE_ORDERS)[number];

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

export const tooManyRows = () => new Unreadable(`The file has more than ${MAX_ROWS} rows. Split it.`);
