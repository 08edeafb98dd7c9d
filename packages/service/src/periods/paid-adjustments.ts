import { totalsOf } from '@timekeeping/rules';
import { type AuditEntry, audit } from '../audit/audit.ts';
import { adjustmentRecord } from '../audit/person-records.ts';
import { deleted } from '../audit/records.ts';
import { chunksOf } from '../db/chunks.ts';
import { toJson } from '../db/columns.ts';
import { groupBy } from '../db/group.ts';
import type { Tx } from '../write.ts';
import type { Adjustment } from './adjustments.ts';

type Actor = AuditEntry['by'];

/** On each person's own chain, since every worker's pack holds the company's. */
async function auditPaid(tx: Tx, by: Actor, lockId: string, action: 'adjustment.paid' | 'adjustment.reopened') {
  const rows = await tx.db
    .selectFrom('paid_adjustments as paid')
    .innerJoin('memberships', 'memberships.id', 'paid.membershipId')
    .selectAll('paid')
    .select('memberships.branchId')
    .where((eb) => eb.and({ 'paid.companyId': by.companyId, lockId }))
    .execute();
  for (const [personId, theirs] of groupBy(rows, (row) => row.personId)) {
    const paid = theirs.map(adjustmentRecord);
    const records = action === 'adjustment.paid' ? paid : paid.map(deleted);
    await audit(tx, { by, action, subjectId: lockId, personId, records });
  }
}

/** Notes what a lock has paid, so that no later period pays it again. */
export async function payAdjustments(tx: Tx, by: Actor, lockId: string, adjustments: Adjustment[]) {
  for (const some of chunksOf(adjustments)) {
    const rows = some.map(({ companyId, personId, membershipId, date, postedOn, ...minutes }) => ({
      ...{ companyId, personId, membershipId, date, postedOn, lockId },
      minutes: toJson(totalsOf([minutes])),
    }));
    await tx.db.insertInto('paid_adjustments').values(rows).execute();
  }
  await auditPaid(tx, by, lockId, 'adjustment.paid');
}

/** What a reopened lock had paid is owed again. */
export async function reopenAdjustments(tx: Tx, by: Actor, lockId: string) {
  await auditPaid(tx, by, lockId, 'adjustment.reopened');
  await tx.db
    .deleteFrom('paid_adjustments')
    .where((eb) => eb.and({ companyId: by.companyId, lockId }))
    .execute();
}
