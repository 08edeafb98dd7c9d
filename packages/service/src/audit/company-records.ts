import type { LocalDate } from '@timekeeping/rules';
import { fromJson } from '../db/columns.ts';
import type { Database } from '../db/database.ts';
import { ALL_DATES, isoTime, type RecordChange, type RecordKey } from './records.ts';

// Each function words a row for the chain when it is written, and again for a pack, where the two are compared.

export const standingKey = (kind: RecordKey['kind'], id: string): RecordKey => ({ kind, id, ...ALL_DATES });

export const branchRecord = ({ id, timeZone }: { id: string; timeZone: string }): RecordChange => ({
  ...standingKey('branch', id),
  fields: { timeZone },
});

export function policyRecord(row: Database['policy_changes']): RecordChange {
  const { branchId, effectiveFrom } = row;
  const fields = { branchId, effectiveFrom, fields: fromJson(row.fields), inherit: fromJson(row.inherit) };
  return { ...standingKey('policy', row.id), fields };
}

export const holidayRecord = ({ branchId, date }: { branchId: string; date: LocalDate }): RecordChange => ({
  kind: 'holiday',
  id: `${date}/${branchId}`,
  from: date,
  to: date,
  fields: { branchId, date },
});

type Lock = Pick<Database['period_locks'], 'id' | 'from' | 'to'>;

export const lockChange = ({ id, from, to }: Lock, fields: Record<string, unknown>): RecordChange => ({
  kind: 'lock',
  id,
  from,
  to,
  fields,
});

export const lockRecord = (row: Lock & Pick<Database['period_locks'], 'lockedBy' | 'lockedAt'>) =>
  lockChange(row, { lockedBy: row.lockedBy, lockedAt: isoTime(row.lockedAt) });

export const reopeningRecord = (row: Lock & Pick<Database['period_locks'], 'reopenedBy' | 'reopenedAt'>) =>
  lockChange(row, { reopenedBy: row.reopenedBy, reopenedAt: row.reopenedAt === null ? null : isoTime(row.reopenedAt) });

/** An import's punches and shifts count while this record exists. */
export const importRecord = ({ id }: { id: string }): RecordChange => ({ ...standingKey('import', id), fields: {} });
