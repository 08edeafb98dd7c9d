import { ChainHead, STATEMENTS } from '@timekeeping/contract';
import { type BranchRules, overlaps, type Period } from '@timekeeping/rules';
import { layerPolicies, type PolicyChange } from '@timekeeping/service';
import * as v from 'valibot';
import { type EntryLine, type Manifest, type RecordLine, windowAround } from '../format.ts';
import type { ChainedRecord, Ledger } from './ledger.ts';
import { recordName } from './records.ts';
import { openStatement } from './statement.ts';

export const ofKind = <Fields>(records: ChainedRecord[], kind: ChainedRecord['kind']) =>
  records.filter((record) => record.kind === kind).map((record) => ({ ...record, ...(record.fields as Fields) }));

/** What the company's chain says that hours are counted by. */
export interface Terms {
  rulebook: Map<string, BranchRules>;
  importIds: Set<string>;
}

function termsOf(records: ChainedRecord[]): Terms {
  const changes = ofKind<PolicyChange>(records, 'policy').sort(
    (a, b) => a.effectiveFrom.localeCompare(b.effectiveFrom) || (a.id < b.id ? -1 : 1),
  );
  const holidays = Map.groupBy(ofKind<{ branchId: string }>(records, 'holiday'), ({ branchId }) => branchId);
  const branches = ofKind<{ timeZone: string }>(records, 'branch').map(({ id, timeZone }): [string, BranchRules] => [
    id,
    {
      timeZone,
      policies: layerPolicies(changes, id),
      holidays: new Map(holidays.get(id)?.map(({ from }) => [from, ''])),
    },
  ]);
  return { rulebook: new Map(branches), importIds: new Set(ofKind(records, 'import').map(({ id }) => id)) };
}

/** The company as its chain has it: now, and at each lock that holds some of the range. */
export function companyFrom(recordsAt: Ledger, range: Period) {
  const records = recordsAt(windowAround(range));
  const locks = ofKind<{ heads?: Record<string, string>; reopenedAt?: string }>(records, 'lock')
    .filter((lock) => !lock.reopenedAt && overlaps(lock, range))
    .map((lock) => ({ ...lock, terms: termsOf(recordsAt(windowAround(lock), lock.firstSeq)) }));
  const restores = ofKind<{ backupMadeAt: string; restoredAt: string }>(records, 'restore');
  return { terms: termsOf(records), locks, restores };
}
export type Company = ReturnType<typeof companyFrom>;

const LockStatement = v.object({ lockId: v.string(), head: ChainHead });

export function lockSignatureFaults(rows: RecordLine[], chain: EntryLine[], { keys }: Manifest): string[] {
  const hashAt = new Map(chain.map(({ seq, hash }) => [seq, hash]));
  return rows
    .filter(({ kind }) => kind === 'lock')
    .flatMap((lock) => {
      const { kid, payload } = openStatement(STATEMENTS.lock, lock.signature ?? '') ?? {};
      if (!keys.some((key) => key.kid === kid) || !v.is(LockStatement, payload) || payload.lockId !== lock.id) {
        return `${recordName(lock)} does not bear the server's signature.`;
      }
      const { seq, hash } = payload.head;
      return hashAt.get(seq) === hash
        ? []
        : `the chain up to entry ${seq} is not the one that ${recordName(lock)} signed.`;
    });
}
