import { type BranchFields, companyProblem } from '@timekeeping/contract';
import { PRESETS } from '@timekeeping/rules';
import type * as v from 'valibot';
import { type AuditEntry, audit } from '../audit/audit.ts';
import { branchRecord, holidayRecord, standingKey } from '../audit/company-records.ts';
import { deleted } from '../audit/records.ts';
import { catchUpDays, markDaysOutdated } from '../days/catch-up.ts';
import { refuseIfBranchLocked } from '../periods/locks.ts';
import { ALWAYS, addPolicyChange } from '../policies/layers.ts';
import { DONE, signedIn } from '../procedure.ts';
import type { Tx } from '../write.ts';
import { partOfCompany, refuseIfAny, writeAsAdmin } from './parts.ts';
import { rulesChanged } from './rules.ts';

function branchColumns(input: v.InferOutput<typeof BranchFields>) {
  const { name, timeZone, geofenceLat = null, geofenceLng = null, geofenceRadiusM = null } = input;
  const given = [geofenceLat, geofenceLng, geofenceRadiusM].filter((value) => value !== null).length;
  if (given !== 0 && given !== 3) throw companyProblem('INCOMPLETE_FENCE');
  return { name, timeZone, geofenceLat, geofenceLng, geofenceRadiusM };
}

/** An entry of its own, since every evidence pack shows it and not every reader may see the fence. */
const auditZone = (tx: Tx, by: AuditEntry['by'], id: string, timeZone: string) =>
  audit(tx, {
    by,
    action: 'branch.zone_set',
    subjectId: id,
    data: { timeZone },
    records: [branchRecord({ id, timeZone })],
  });

export const branches = {
  create: signedIn.branches.create.handler(({ input, context }) =>
    writeAsAdmin(context, input.companyId, async (tx, by) => {
      const id = tx.newId();
      const columns = branchColumns(input);
      await tx.db
        .insertInto('branches')
        .values({ id, companyId: by.companyId, ...columns })
        .execute();
      await audit(tx, { by, action: 'branch.created', subjectId: id, data: columns });
      await auditZone(tx, by, id, input.timeZone);
      if (input.preset)
        await addPolicyChange(tx, by, { branchId: id, effectiveFrom: ALWAYS, fields: PRESETS[input.preset] });
      await rulesChanged(tx, by.companyId);
      return { id };
    }),
  ),

  update: signedIn.branches.update.handler(async ({ input, context }) => {
    const { companyId, id } = input;
    await writeAsAdmin(context, companyId, async (tx, by) => {
      const before = await partOfCompany(tx.db, 'branches', input);
      const columns = branchColumns(input);
      await tx.db.updateTable('branches').set(columns).where('id', '=', id).execute();
      await audit(tx, { by, action: 'branch.changed', subjectId: id, data: columns });
      await rulesChanged(tx, companyId);
      if (before.timeZone === input.timeZone) return;
      await refuseIfBranchLocked(tx.db, companyId, id);
      await auditZone(tx, by, id, input.timeZone);
      await markDaysOutdated(tx, { companyId, branchId: id }, 0);
    });
    await catchUpDays(context.service, companyId);
    return DONE;
  }),

  remove: signedIn.branches.remove.handler(({ input, context }) =>
    writeAsAdmin(context, input.companyId, async (tx, by) => {
      const { id } = await partOfCompany(tx.db, 'branches', input);
      for (const table of ['teams', 'memberships'] as const) {
        await refuseIfAny(
          tx.db.selectFrom(table).select('id').where('companyId', '=', by.companyId).where('branchId', '=', id),
        );
      }
      await tx.db.deleteFrom('sites').where('branchId', '=', id).execute();
      const policies = await tx.db.deleteFrom('policy_changes').where('branchId', '=', id).returning('id').execute();
      const holidays = await tx.db.deleteFrom('holidays').where('branchId', '=', id).returningAll().execute();
      await tx.db.deleteFrom('branches').where('id', '=', id).execute();
      const gone = [
        standingKey('branch', id),
        ...policies.map((policy) => standingKey('policy', policy.id)),
        ...holidays.map(holidayRecord),
      ];
      await audit(tx, { by, action: 'branch.deleted', subjectId: id, records: gone.map(deleted) });
      await rulesChanged(tx, by.companyId);
      return DONE;
    }),
  ),
};
