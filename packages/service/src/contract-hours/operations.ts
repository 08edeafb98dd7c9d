import type { ContractTerms, LocalDate, Weekday } from '@timekeeping/rules';
import { reachMember } from '../access/reach.ts';
import type { Viewer } from '../access/viewer.ts';
import { audit } from '../audit/audit.ts';
import { writeAsAdmin } from '../companies/parts.ts';
import { toJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { refuseIfLocked } from '../periods/locks.ts';
import type { Service } from '../ports.ts';
import { DONE, signedIn } from '../procedure.ts';
import { balanceOf, contractsOf } from './balance.ts';

/** Replaces the terms of one date, or with null takes them back. Every later balance follows from them. */
async function replaceTerms(
  context: { service: Service; db: Db; viewer: Viewer },
  { membershipId, effectiveFrom }: { membershipId: string; effectiveFrom: LocalDate },
  terms: (Pick<ContractTerms, 'weeklyMin' | 'openingMin'> & { weekdays: Weekday[] }) | null,
) {
  const { companyId, personId } = (await reachMember(context.db, context.viewer, membershipId, 'admin')).member;
  return writeAsAdmin(context, companyId, async (tx, by) => {
    await refuseIfLocked(tx.db, companyId, { from: effectiveFrom });
    const key = { personId, effectiveFrom };
    await tx.db
      .deleteFrom('contract_hours')
      .where((eb) => eb.and(key))
      .execute();
    if (terms) {
      const row = { companyId, membershipId, ...key, ...terms, weekdays: toJson(terms.weekdays) };
      await tx.db.insertInto('contract_hours').values(row).execute();
    }
    const action = terms ? 'contract_hours.set' : 'contract_hours.removed';
    await audit(tx, { by, action, subjectId: personId, personId, data: { effectiveFrom, ...terms } });
    return DONE;
  });
}

export const contractHours = {
  list: signedIn.contractHours.list.handler(async ({ input, context: { db, viewer } }) => {
    const { member } = await reachMember(db, viewer, input.membershipId, 'admin');
    return { contracts: await contractsOf(db, member) };
  }),

  set: signedIn.contractHours.set.handler(({ input: { membershipId, effectiveFrom, ...terms }, context }) =>
    replaceTerms(context, { membershipId, effectiveFrom }, terms),
  ),

  remove: signedIn.contractHours.remove.handler(({ input, context }) => replaceTerms(context, input, null)),

  balance: signedIn.contractHours.balance.handler(async ({ input, context: { service, db, viewer } }) => ({
    balance: await balanceOf(db, await reachMember(db, viewer, input.membershipId), service.now(), input.weeks),
  })),
};
