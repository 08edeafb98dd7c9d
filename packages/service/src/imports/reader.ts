import type { ImportChoices, ImportKind, ImportPreview } from '@timekeeping/contract';
import type { Instant, LocalDate, LocalTime, PunchType } from '@timekeeping/rules';

/** `member` is an e-mail address in lower case, else an employee number as written. */
export interface ImportRows {
  members: { email: string | null; name: string; employeeNumber: string | null };
  shifts: { member: string; date: LocalDate; startLocal: LocalTime; endLocal: LocalTime; breakMin: number };
  punches: { member: string; type: PunchType; time: Instant };
}

/** Lines count from 1, as in an editor or a spreadsheet. */
export type AtLine<Value> = Value & { line: number };
export type LineProblem = ImportPreview['problems'][number];

export interface Reading<Row> {
  /** Those of the lines that have no problem. */
  rows: AtLine<Row>[];
  problems: LineProblem[];
  /** What a person needs in order to choose otherwise. */
  layout: ImportPreview['layout'];
}

/** Only a server has one. */
export type ImportReader = <Kind extends ImportKind>(
  kind: Kind,
  bytes: Uint8Array,
  choices: ImportChoices & { timeZone: string },
) => Promise<Reading<ImportRows[Kind]>>;
