import { membersInScope, type Reach, reachMember } from '../access/reach.ts';
import { standingIn } from '../access/standing.ts';
import type { Viewer } from '../access/viewer.ts';
import { audit } from '../audit/audit.ts';
import { DONE, signedIn } from '../procedure.ts';
import { type Tx, write } from '../write.ts';
import { setLeaversPayrollId, setNumbers } from './numbers.ts';
import { setIdentity } from './people.ts';
import { refuseIfNoAdminLeft, refuseIfSeated, seatPerson, unseat } from './seats.ts';
import { create, invite } from './without-account.ts';

/** Reads the member again under the company's lock, so that two admins cannot each remove the other. */
async function lockForAdmin(tx: Tx, viewer: Viewer, membershipId: string): Promise<Reach> {
  const { member } = await reachMember(tx.db, viewer, membershipId, 'admin');
  await tx.lock('company', member.companyId);
  return reachMember(tx.db, viewer, membershipId, 'admin');
}

export const members = {
  create,
  invite,

  list: signedIn.members.list.handler(async ({ input, context: { db, viewer } }) => {
    const standing = standingIn(viewer, input.companyId, 'team_lead');
    let query = membersInScope(db, standing).select(['people.employeeNumber', 'people.payrollId']);
    if (input.branchId) query = query.where('memberships.branchId', '=', input.branchId);
    const found = await query.orderBy('people.searchKey').execute();
    const rows = found.map((row) => ({ ...row, hasAccount: row.userId !== null }));
    if (standing.role === 'admin' || standing.auditor) return { members: rows };
    return { members: rows.map((row) => ({ ...row, employeeNumber: null, payrollId: null })) };
  }),

  update: signedIn.members.update.handler(({ input, context: { service, viewer } }) =>
    write(service, async (tx) => {
      const { standing, member } = await lockForAdmin(tx, viewer, input.membershipId);
      const { personId, companyId } = member;
      if (member.status === 'removed') {
        await setLeaversPayrollId(tx, standing, personId, input);
        return { membershipId: member.membershipId };
      }
      if (input.name !== undefined && input.name !== member.name) {
        await setIdentity(tx, personId, { name: input.name, email: member.email });
        await audit(tx, { by: standing, action: 'person.renamed', subjectId: personId, personId });
      }
      await setNumbers(tx, standing, personId, input);

      const { branchId = member.branchId, role = member.role } = input;
      const moved = branchId !== member.branchId;
      const { teamId = moved ? null : member.teamId } = input;
      if (moved) await refuseIfSeated(tx, personId, branchId);
      const membershipId = await seatPerson(tx, standing, { personId, branchId, teamId, role, status: member.status });
      if (moved) {
        await tx.db.deleteFrom('invites').where('membershipId', '=', membershipId).execute();
        await tx.db
          .updateTable('invites')
          .set({ membershipId })
          .where('membershipId', '=', member.membershipId)
          .execute();
        await unseat(tx, standing, member, membershipId);
      }
      await refuseIfNoAdminLeft(tx, companyId);
      return { membershipId };
    }),
  ),

  remove: signedIn.members.remove.handler(({ input, context: { service, viewer } }) =>
    write(service, async (tx) => {
      const { standing, member } = await lockForAdmin(tx, viewer, input.membershipId);
      if (member.status !== 'removed') await unseat(tx, standing, member);
      await refuseIfNoAdminLeft(tx, member.companyId);
      return DONE;
    }),
  ),
};
