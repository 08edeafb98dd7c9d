import type { ImportPreview } from '@timekeeping/contract';
import { addDays, type Instant, type LocalDate } from '@timekeeping/rules';
import { chunksOf } from '../db/chunks.ts';
import { type Json, toJson } from '../db/columns.ts';
import type { Member } from '../members/member.ts';
import type { AtLine, ImportRows, LineProblem } from './reader.ts';
import type { ImportedPerson } from './tables.ts';

export type NewMember = ImportRows['members'];
export type NewShift = Omit<ImportRows['shifts'], 'member'>;
export type NewPunch = Omit<ImportRows['punches'], 'member'>;
type Summary = Pick<ImportedPerson, 'personId' | 'membershipId' | 'count' | 'since' | 'from' | 'to' | 'openAt'>;

/** Some of one person's rows. The first part brings the summary of all of them. */
export interface Part<Row> {
  personId: string;
  membershipId: string;
  summary?: Summary;
  rows: Row[];
}

/** A transaction's rows: a few milliseconds' worth. */
export const BATCH_ROWS = 200;
const SAMPLE_ROWS = 8;

/** Gathers what a file would add, and what is wrong with it. */
export function newDraft(problems: LineProblem[]) {
  const sample: ImportPreview['sample'] = [];
  /** Text, since that leaves the worker thread without holding up the main one. */
  const batches: Json<unknown[]>[] = [];
  const counts = { newCount: 0, knownCount: 0 };
  let batch: unknown[] = [];
  let batchRows = 0;

  function flush() {
    if (batch.length > 0) batches.push(toJson(batch));
    [batch, batchRows] = [[], 0];
  }

  function add(item: unknown, rows: number) {
    if (batchRows + rows > BATCH_ROWS) flush();
    batch.push(item);
    batchRows += rows;
    counts.newCount += rows;
  }

  function show<Row>(name: string, rows: AtLine<Row>[], valuesOf: (row: Row) => Record<string, string>) {
    for (const row of rows.slice(0, SAMPLE_ROWS - sample.length)) {
      sample.push({ line: row.line, name, values: valuesOf(row) });
    }
  }

  return {
    show,
    addMember: (member: NewMember) => add(member, 1),
    addRecords(
      { personId, membershipId }: Member,
      rows: unknown[],
      span: { since: Instant; first: LocalDate; last: LocalDate; openAt: Instant | null },
    ) {
      const { since, openAt } = span;
      // A punch after midnight can count for the day before.
      const dates = { from: addDays(span.first, -1), to: span.last };
      let summary: Summary | undefined = { personId, membershipId, count: rows.length, since, openAt, ...dates };
      for (const some of chunksOf(rows, BATCH_ROWS)) {
        add({ personId, membershipId, summary, rows: some }, some.length);
        summary = undefined;
      }
    },
    known(count = 1) {
      counts.knownCount += count;
    },
    refuse(rows: { line: number }[], message: string) {
      for (const { line } of rows) problems.push({ line, message });
    },
    finish() {
      flush();
      const byLine = new Map(problems.toReversed().map((problem) => [problem.line, problem]));
      return { ...counts, sample, batches, problems: [...byLine.values()].sort((a, b) => a.line - b.line) };
    },
  };
}

export type Draft = ReturnType<typeof newDraft>;
