import type { Instant, Period } from '@timekeeping/rules';

export const RECORD_KINDS = [
  'punch',
  'correction',
  'switch',
  'shift',
  'leave',
  'approval',
  'adjustment',
  'branch',
  'policy',
  'holiday',
  'lock',
  'import',
  'restore',
] as const;

/** A row that hours rest on, and the dates that it bears on. */
export interface RecordKey extends Period {
  kind: (typeof RECORD_KINDS)[number];
  id: string;
}

/** Sets some fields of a record, of which the others stay, or with `null` deletes it. */
export interface RecordChange<Fields = Record<string, unknown>> extends RecordKey {
  fields: Fields | null;
}

/** The chain holds only salted digests of these, so erasing one with its salt leaves the chain whole and tells nothing. */
export const PERSONAL_FIELDS = ['place', 'note', 'reason', 'comment'] as const;

export const personal = (value: unknown, salt: string | null | undefined) =>
  value === null || value === undefined ? undefined : { value, salt: salt ?? null };

export function concealed(record: RecordChange, digest: (value: unknown) => string): RecordChange {
  let { fields } = record;
  for (const name of PERSONAL_FIELDS) if (fields?.[name]) fields = { ...fields, [name]: digest(fields[name]) };
  return { ...record, fields };
}

export const isoTime = (instant: Instant) => new Date(instant).toISOString();

export const ALL_DATES: Period = { from: '0001-01-01', to: '9999-12-31' };

export function onDateOf(instant: Instant): Period {
  const date = isoTime(instant).slice(0, 10);
  return { from: date, to: date };
}

export const deleted = ({ kind, id, from, to }: RecordKey): RecordChange => ({ kind, id, from, to, fields: null });
