import type { Instant } from '@timekeeping/rules';
import { audit } from '../audit/audit.ts';
import type { Db } from '../db/database.ts';
import type { Tx } from '../write.ts';
import { selectAuditors } from './grants.ts';

export const NO_LINK = { tokenHash: null, linkExpiresAt: null };

export async function invitedAuditor(db: Db, tokenHash: string, now: Instant) {
  const auditor = await selectAuditors(db)
    .innerJoin('companies', 'companies.id', 'auditors.companyId')
    .leftJoin('branches', 'branches.id', 'auditors.branchId')
    .select(['companies.name as companyName', 'branches.name as branchName'])
    .where('tokenHash', '=', tokenHash)
    .where('linkExpiresAt', '>', now)
    .where('endsAt', '>', now)
    .executeTakeFirst();
  return auditor && { ...auditor, role: 'auditor' as const };
}

/** Gives the id of the auditor's workspace. */
export async function beginAudit(tx: Tx, { companyId, personId }: { companyId: string; personId: string }) {
  await tx.db
    .updateTable('auditors')
    .set({ acceptedAt: tx.now, ...NO_LINK })
    .where('personId', '=', personId)
    .execute();
  await audit(tx, { by: { companyId, personId }, action: 'auditor.accepted', subjectId: personId });
  return personId;
}
