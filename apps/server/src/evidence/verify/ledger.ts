import { overlaps, type Period } from '@timekeeping/rules';
import type { RecordChange } from '@timekeeping/service';
import * as v from 'valibot';
import { type EntryLine, RecordLine } from '../format.ts';

/** A record as the chain has it, with the first and the latest entry that touched it. */
export interface ChainedRecord extends RecordChange {
  fields: Record<string, unknown>;
  firstSeq: number;
  seq: number;
}

/** A shift that moves to another date is deleted on the one and made on the other, so each date stands alone. */
export const keyOf = ({ kind, id, from }: Omit<RecordChange, 'fields'>) => `${kind} ${id} ${from}`;

const Changes = v.fallback(v.array(RecordLine), []);

/** Replays a chain. It is filed by month, so that replaying each of many locks costs no more than replaying it once. */
export function ledgerOf(chain: EntryLine[]) {
  const byMonth = Map.groupBy(
    chain.flatMap(({ seq, body }) => v.parse(Changes, body?.records).map((change) => Object.assign(change, { seq }))),
    ({ from, to }) => (from === to ? from.slice(0, 7) : 'longer'),
  );

  /** The records that bear on `window`, as they stood at the entry `upTo`. */
  return function recordsAt(window: Period, upTo = Number.POSITIVE_INFINITY): ChainedRecord[] {
    const months = { from: window.from.slice(0, 7), to: window.to.slice(0, 7) };
    const records = new Map<string, ChainedRecord>();
    for (const [month, changes] of byMonth) {
      if (month !== 'longer' && !overlaps({ from: month, to: month }, months)) continue;
      for (const change of changes) {
        if (change.seq > upTo || !overlaps(change, window)) continue;
        const key = keyOf(change);
        const { firstSeq = change.seq, fields } = records.get(key) ?? {};
        if (change.fields) records.set(key, { ...change, firstSeq, fields: { ...fields, ...change.fields } });
        else records.delete(key);
      }
    }
    return [...records.values()];
  };
}

export type Ledger = ReturnType<typeof ledgerOf>;
