import { isDeepStrictEqual } from 'node:util';
import { concealed, PERSONAL_FIELDS, type RecordChange } from '@timekeeping/service';
import { digest } from '../digest.ts';
import type { RecordLine } from '../format.ts';
import { type ChainedRecord, keyOf } from './ledger.ts';

/** These have no row to compare. */
const isChainOnly = ({ kind }: RecordChange, field?: string) =>
  kind === 'restore' || (kind === 'lock' && field === 'heads');

const isPersonal = (field: string) => (PERSONAL_FIELDS as readonly string[]).includes(field);

export function recordName({ kind, id, from, fields }: RecordChange): string {
  if (kind === 'punch') return `punch ${id} (${fields?.type} at ${fields?.time})`;
  return from > '0001-01-01' && !id.startsWith(from) ? `${kind} ${id} of ${from}` : `${kind} ${id}`;
}

function differencesOf(row: RecordLine, record: ChainedRecord) {
  const stored = concealed(row, digest).fields ?? {};
  const found: { field: string; is: unknown; was: unknown }[] = [];
  for (const field of new Set([...Object.keys(stored), ...Object.keys(record.fields)])) {
    const [is, was] = [stored[field] ?? null, record.fields[field] ?? null];
    if (is !== was && !isChainOnly(row, field) && !isDeepStrictEqual(is, was)) found.push({ field, is, was });
  }
  return row.to === record.to ? found : [...found, { field: 'last date', is: row.to, was: record.to }];
}

/** Compares the rows with what the chain says that they should be. */
export function compareRecords(rows: RecordLine[], chained: ChainedRecord[]) {
  const due = new Map(chained.filter((record) => !isChainOnly(record)).map((record) => [keyOf(record), record]));
  const faults: string[] = [];
  let erased = 0;

  for (const row of rows) {
    if (!row.fields) {
      faults.push(`${row.kind} ${row.id} is damaged in the database, and cannot be read.`);
      continue;
    }
    const record = due.get(keyOf(row));
    due.delete(keyOf(row));
    if (!record) {
      faults.push(`${recordName(row)} is in the records, but no entry of the chain accounts for it.`);
      continue;
    }
    const differences = differencesOf(row, record).flatMap(({ field, is, was }) => {
      if (!isPersonal(field)) return `its ${field} is ${JSON.stringify(is)}, and was ${JSON.stringify(was)}`;
      if (is !== null) return `its ${field} is not the one that was recorded`;
      erased++;
      return [];
    });
    if (differences[0]) faults.push(`${recordName(record)} was changed after entry ${record.seq}: ${differences[0]}.`);
  }
  for (const record of due.values()) {
    faults.push(`${recordName(record)} is on the chain as entry ${record.firstSeq}, but gone from the records.`);
  }
  return { faults, erased };
}
