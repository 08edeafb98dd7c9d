import type { ChainHead } from '@timekeeping/contract';
import { laterOf } from '@timekeeping/rules';
import { toJson } from '../db/columns.ts';
import { columnsOf, prepared } from '../db/prepared.ts';
import type { Tx } from '../write.ts';
import { bodyOf, type EntryRow, headOf, linkOf } from './chain.ts';
import { concealed, onDateOf, type RecordChange } from './records.ts';

export interface AuditEntry extends Pick<EntryRow, 'action' | 'subjectId'> {
  by: { companyId: string; personId: string | null; apiKeyId?: string };
  /** The person whom it concerns, unless it concerns the company as a whole. */
  personId?: string;
  /** Kept for good, so never a name, a note, a reason or a person's coordinates: those stay in rows that can be erased. */
  data?: object;
  /** What it did to the rows that hours rest on. A row that changes without this is reported as tampered with. */
  records?: RecordChange[];
}

const insertEntry = prepared((db, row: EntryRow) =>
  db.insertInto('audit_entries').values({
    ...columnsOf(row, 'chainId', 'seq', 'companyId', 'at', 'action', 'actorId', 'personId', 'subjectId', 'data'),
    ...columnsOf(row, 'records', 'from', 'to', 'reach', 'salt', 'hash', 'seal'),
  }),
);

function spanOf(records: RecordChange[]) {
  if (!records[0]) return { from: null, to: null };
  let { from, to } = records[0];
  for (const record of records) {
    if (record.from < from) from = record.from;
    to = laterOf(to, record.to);
  }
  return { from, to };
}

/** Writes every audit entry, onto the chain of the person whom it concerns or else of the company. */
export async function audit(tx: Tx, entry: AuditEntry): Promise<ChainHead> {
  const { by, action, subjectId, personId = null } = entry;
  const { notary } = tx;
  const chainId = personId ?? by.companyId;
  await tx.lock(personId ? 'person' : 'company', chainId);
  const head = await headOf(tx.db, chainId);

  const data = by.apiKeyId ? { ...entry.data, apiKeyId: by.apiKeyId } : (entry.data ?? {});
  const records = notary ? (entry.records ?? []).map((record) => concealed(record, notary.digest)) : [];
  const { from, to } = spanOf(records);
  const row: EntryRow = {
    chainId,
    seq: head.seq + 1,
    companyId: by.companyId,
    at: tx.now,
    action,
    actorId: by.personId,
    personId,
    subjectId,
    data: toJson(data),
    records: toJson(records),
    from,
    to,
    reach: laterOf(head.reach, to ?? onDateOf(tx.now).to),
    salt: notary?.newSalt() ?? '',
    hash: '',
    seal: '',
  };
  if (notary) {
    row.hash = notary.digest(linkOf(row, head.hash, notary.digest(bodyOf(row, data, records))));
    row.seal = notary.seal(row.hash);
  }
  await insertEntry(tx.db, row);
  return { seq: row.seq, hash: row.hash };
}

/** The salt that is stored beside a personal value, and erased with it. */
export const saltFor = ({ notary }: Tx, value: unknown) => (value && notary ? notary.newSalt() : null);
