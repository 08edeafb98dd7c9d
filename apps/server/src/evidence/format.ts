import { LocalDate, SigningKey } from '@timekeeping/contract';
import { addDays, type Period } from '@timekeeping/rules';
import { RECORD_KINDS } from '@timekeeping/service';
import * as v from 'valibot';

// The evidence pack, as docs/evidence.md describes it.

export const FORMAT = { format: 'timekeeping-evidence', formatVersion: 1 } as const;

export const FILES = {
  manifest: 'manifest.json',
  signature: 'manifest.jws',
  chain: 'chain.jsonl',
  records: 'records.jsonl',
  timesheet: 'timesheet.csv',
} as const;
export const COMPANY_FOLDER = 'company';

/** Overtime counts on from up to two weeks before a date, and a night's stints can end days after it. */
export const windowAround = ({ from, to }: Period): Period => ({ from: addDays(from, -21), to: addDays(to, 7) });

export const Label = v.object({ format: v.literal(FORMAT.format), formatVersion: v.number() });

export const Manifest = v.object({
  ...Label.entries,
  /** Of Timekeeping, whose rules counted the hours. */
  version: v.string(),
  company: v.object({ id: v.string(), name: v.string() }),
  from: LocalDate,
  to: LocalDate,
  madeAt: v.pipe(v.string(), v.isoTimestamp()),
  keys: v.array(SigningKey),
  people: v.array(v.object({ id: v.string(), name: v.string(), folder: v.string() })),
  /** Of branches, and of the others whom the records name by id. */
  names: v.record(v.string(), v.string()),
  /** The SHA-256 of each other file. */
  files: v.record(v.string(), v.string()),
});
export type Manifest = v.InferOutput<typeof Manifest>;

/** Taken as it is, since copying each field of each record is a good part of a check's time. */
const Fields = v.custom<Record<string, unknown>>((value) => typeof value === 'object' && value !== null);

export const RecordLine = v.object({
  kind: v.picklist(RECORD_KINDS),
  id: v.string(),
  from: v.string(),
  to: v.string(),
  fields: v.nullable(Fields),
  signature: v.nullish(v.string()),
});
export type RecordLine = v.InferOutput<typeof RecordLine>;

export const EntryLine = v.object({
  chainId: v.string(),
  seq: v.number(),
  prev: v.string(),
  from: v.nullable(v.string()),
  to: v.nullable(v.string()),
  reach: v.string(),
  /** Given in place of a body that is withheld. */
  digest: v.optional(v.string()),
  hash: v.string(),
  sealed: v.boolean(),
  body: v.optional(Fields),
});
export type EntryLine = v.InferOutput<typeof EntryLine>;
