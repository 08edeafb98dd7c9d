import { toJson } from '../db/columns.ts';
import { columnsOf, prepared } from '../db/prepared.ts';
import type { Tx } from '../write.ts';
import type { AuditTables } from './tables.ts';

type Row = AuditTables['audit_entries'];

export interface AuditEntry extends Pick<Row, 'action' | 'subjectId'> {
  by: { companyId: string; personId: string | null; apiKeyId?: string };
  /** The person whom it concerns, unless it concerns the company as a whole. */
  personId?: string;
  /** Kept for good, so never a name, a note, a reason or a person's coordinates: those stay in rows that can be erased. */
  data?: object;
}

const insertEntry = prepared((db, row: Row) =>
  db
    .insertInto('audit_entries')
    .values(columnsOf(row, 'id', 'companyId', 'at', 'action', 'actorId', 'personId', 'subjectId', 'data')),
);

/** Writes every audit entry. */
export async function audit(tx: Tx, { by, action, subjectId, personId, data = {} }: AuditEntry): Promise<void> {
  await insertEntry(tx.db, {
    id: tx.newId(),
    companyId: by.companyId,
    at: tx.now,
    action,
    actorId: by.personId,
    personId: personId ?? null,
    subjectId,
    data: toJson(by.apiKeyId ? { ...data, apiKeyId: by.apiKeyId } : data),
  });
}
