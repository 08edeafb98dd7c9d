import { type ChainHead, type Receipt, STATEMENTS } from '@timekeeping/contract';
import type { Day, Instant } from '@timekeeping/rules';
import type { PersonKey } from '../days/timesheet.ts';
import type { Db } from '../db/database.ts';
import type { Service } from '../ports.ts';
import { isoTime } from './records.ts';

/** The entry that put a punch on its person's chain. */
export type PunchEntry = ChainHead & { at: Instant };

/** By punch, for at most 500 of the person's own. It reads the chain from its end, where such punches mostly are. */
export async function entriesOfPunches(db: Db, personId: string, punchIds: string[]) {
  if (punchIds.length === 0) return [];
  const entries = await db
    .selectFrom('audit_entries')
    .select(['subjectId', 'seq', 'hash', 'at', 'data'])
    .where('chainId', '=', personId)
    .where('action', '=', 'punch.recorded')
    .where('subjectId', 'in', punchIds)
    .orderBy('seq', 'desc')
    .limit(new Set(punchIds).size)
    .execute();
  return entries.map(({ subjectId, ...entry }) => [subjectId, entry] as const);
}

/** Call it after the commit, with the punch as it is stored. A punch that is sent again gets the same receipt. */
export function receiptFor(
  { notary }: Service,
  { companyId, personId }: PersonKey,
  { id, type, at }: Omit<Day['punches'][number], 'state'>,
  { seq, hash, at: receivedAt }: PunchEntry,
): string | undefined {
  const punch = { id, type, time: isoTime(at) };
  const receipt: Receipt = { companyId, personId, punch, head: { seq, hash }, receivedAt: isoTime(receivedAt) };
  return notary?.sign(STATEMENTS.receipt, receipt);
}
