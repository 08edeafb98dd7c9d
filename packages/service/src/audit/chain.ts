import type { ChainHead } from '@timekeeping/contract';
import type { Db } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import { isoTime } from './records.ts';
import type { AuditTables } from './tables.ts';

export type EntryRow = AuditTables['audit_entries'];

const selectHead = prepared((db, { chainId }: { chainId: string }) =>
  db
    .selectFrom('audit_entries')
    .select(['seq', 'hash', 'reach'])
    .where('chainId', '=', chainId)
    .orderBy('seq', 'desc')
    .limit(1),
);

const NO_ENTRY = { seq: 0, hash: '', reach: '' };

export const headOf = async (db: Db, chainId: string) => (await selectHead(db, { chainId }))[0] ?? NO_ENTRY;

/** What an entry says. A pack can withhold it, and give only its digest. */
export const bodyOf = (
  row: Pick<EntryRow, 'salt' | 'companyId' | 'at' | 'action' | 'actorId' | 'personId' | 'subjectId'>,
  data: unknown,
  records: unknown,
) => ({
  salt: row.salt,
  companyId: row.companyId,
  at: isoTime(row.at),
  action: row.action,
  actorId: row.actorId,
  personId: row.personId,
  subjectId: row.subjectId,
  data,
  records,
});

/** What an entry's hash is taken of. */
export const linkOf = (
  { chainId, seq, from, to, reach }: Pick<EntryRow, 'chainId' | 'seq' | 'from' | 'to' | 'reach'>,
  prev: ChainHead['hash'],
  digest: string | undefined,
) => ({ chainId, seq, prev, from, to, reach, digest });
