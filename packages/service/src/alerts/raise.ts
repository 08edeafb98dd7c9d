import { columnsOf, prepared } from '../db/prepared.ts';
import type { Tx } from '../write.ts';
import type { AlertTables } from './tables.ts';

type Row = AlertTables['alerts'];
type About = Pick<Row, 'companyId' | 'membershipId'>;
type Cause = Pick<Row, 'kind' | 'date'> & { subjectId?: string };

const IDENTITY = ['membershipId', 'date', 'kind', 'subjectId', 'recipientId'] as const;

const upsertAlert = prepared((db, row: Omit<Row, 'readAt' | 'resolvedAt' | 'announcedAt'>) =>
  db
    .insertInto('alerts')
    .values(columnsOf(row, 'id', 'companyId', 'createdAt', ...IDENTITY))
    .onConflict((conflict) => conflict.columns(IDENTITY).doUpdateSet({ resolvedAt: null })),
);

/** Each alert is made once. If its cause returns, the same alert does. */
export async function raiseAlert(tx: Tx, { companyId, membershipId }: About, cause: Cause, recipientIds: string[]) {
  const alert = { companyId, membershipId, subjectId: '', ...cause, createdAt: tx.now };
  for (const recipientId of recipientIds) await upsertAlert(tx.db, { id: tx.newId(), recipientId, ...alert });
}

const markResolved = prepared((db, p: Pick<Row, 'membershipId' | 'date' | 'kind' | 'subjectId' | 'resolvedAt'>) =>
  db
    .updateTable('alerts')
    .set({ resolvedAt: p.resolvedAt })
    .where((eb) => eb.and(columnsOf(p, 'membershipId', 'date', 'kind', 'subjectId'))),
);

export async function resolveAlert(tx: Tx, { membershipId }: About, { kind, date, subjectId = '' }: Cause) {
  await markResolved(tx.db, { membershipId, date, kind, subjectId, resolvedAt: tx.now });
}
