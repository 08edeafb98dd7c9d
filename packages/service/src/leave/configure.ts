import { leaveProblem, MAX_LEAVE_TYPES, problem } from '@timekeeping/contract';
import { reachMember } from '../access/reach.ts';
import { type Standing, standingIn } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { writeAsAdmin } from '../companies/parts.ts';
import { bit } from '../db/columns.ts';
import { DONE, signedIn } from '../procedure.ts';
import type { Tx } from '../write.ts';
import { type LeaveType, leaveSettingsOf, leaveTypesOf } from './setup.ts';

async function saveType(tx: Tx, by: Standing, type: LeaveType, types: Map<string, LeaveType>) {
  const { id, name, payCode } = type;
  const others = [...types.values()].filter((other) => other.id !== id);
  if (others.length >= MAX_LEAVE_TYPES) throw leaveProblem('TOO_MANY_LEAVE_TYPES');
  if (others.some((other) => other.payCode.toLowerCase() === payCode.toLowerCase())) {
    throw leaveProblem('PAY_CODE_TAKEN');
  }
  const terms = { paid: bit(type.paid), usesAllowance: bit(type.usesAllowance), retired: bit(type.retired) };
  await tx.db
    .insertInto('leave_types')
    .values({ companyId: by.companyId, id, name, payCode, ...terms })
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet({ name, payCode, ...terms }))
    .execute();
  await audit(tx, { by, action: 'leave_type.saved', subjectId: id, data: type });
}

export const leaveSetup = {
  setup: signedIn.leave.setup.handler(async ({ input, context: { db, viewer } }) => {
    const { companyId } = standingIn(viewer, input.companyId);
    return { ...(await leaveSettingsOf(db, companyId)), types: [...(await leaveTypesOf(db, companyId)).values()] };
  }),

  configure: signedIn.leave.configure.handler(({ input: { companyId, allowanceDays, standardDayMin }, context }) =>
    writeAsAdmin(context, companyId, async (tx, by) => {
      const settings = { allowanceHalves: allowanceDays === null ? null : allowanceDays * 2, standardDayMin };
      await tx.db
        .insertInto('leave_settings')
        .values({ companyId, ...settings })
        .onConflict((conflict) => conflict.column('companyId').doUpdateSet(settings))
        .execute();
      const data = { allowanceDays, standardDayMin };
      await audit(tx, { by, action: 'leave_settings.changed', subjectId: companyId, data });
      return DONE;
    }),
  ),

  addType: signedIn.leave.addType.handler(({ input: { companyId, ...fields }, context }) =>
    writeAsAdmin(context, companyId, async (tx, by) => {
      const id = tx.newId();
      await saveType(tx, by, { id, ...fields }, await leaveTypesOf(tx.db, companyId));
      return { id };
    }),
  ),

  updateType: signedIn.leave.updateType.handler(({ input: { companyId, ...fields }, context }) =>
    writeAsAdmin(context, companyId, async (tx, by) => {
      const types = await leaveTypesOf(tx.db, companyId);
      const before = types.get(fields.id);
      if (!before) throw problem('NOT_FOUND');
      await saveType(tx, by, { ...before, ...fields }, types);
      return DONE;
    }),
  ),

  setAllowance: signedIn.leave.setAllowance.handler(async ({ input: { membershipId, allowanceDays }, context }) => {
    const { companyId, personId } = (await reachMember(context.db, context.viewer, membershipId, 'admin')).member;
    return writeAsAdmin(context, companyId, async (tx, by) => {
      await tx.db.deleteFrom('leave_allowances').where('personId', '=', personId).execute();
      if (allowanceDays !== null) {
        const row = { companyId, personId, allowanceHalves: allowanceDays * 2 };
        await tx.db.insertInto('leave_allowances').values(row).execute();
      }
      await audit(tx, {
        by,
        action: 'leave_allowance.changed',
        subjectId: personId,
        personId,
        data: { allowanceDays },
      });
      return DONE;
    });
  }),
};
