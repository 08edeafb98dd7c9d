import { type AuditEntry, audit } from '../audit/audit.ts';
import type { Tx } from '../write.ts';

/** An account belongs to no company, so a change to its sign-in is recorded in each company that it opens. */
export async function auditAccount(tx: Tx, userId: string, action: AuditEntry['action'], by: 'self' | 'operator') {
  const people = await tx.db.selectFrom('people').select(['id', 'companyId']).where('userId', '=', userId).execute();
  for (const { id, companyId } of people) {
    await audit(tx, { by: { companyId, personId: by === 'self' ? id : null }, action, subjectId: id, personId: id });
  }
}
