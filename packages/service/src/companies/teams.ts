import { audit } from '../audit/audit.ts';
import { DONE, signedIn } from '../procedure.ts';
import { partOfCompany, refuseIfAny, writeAsAdmin } from './parts.ts';

export const teams = {
  create: signedIn.teams.create.handler(({ input: { companyId, ...team }, context }) =>
    writeAsAdmin(context, companyId, async (tx, by) => {
      await partOfCompany(tx.db, 'branches', { companyId, id: team.branchId });
      await partOfCompany(tx.db, 'departments', { companyId, id: team.departmentId });
      const id = tx.newId();
      await tx.db
        .insertInto('teams')
        .values({ id, companyId, ...team })
        .execute();
      await audit(tx, { by, action: 'team.created', subjectId: id, data: team });
      return { id };
    }),
  ),

  update: signedIn.teams.update.handler(({ input: { companyId, id, ...team }, context }) =>
    writeAsAdmin(context, companyId, async (tx, by) => {
      await partOfCompany(tx.db, 'teams', { companyId, id });
      await partOfCompany(tx.db, 'departments', { companyId, id: team.departmentId });
      await tx.db.updateTable('teams').set(team).where('id', '=', id).execute();
      await audit(tx, { by, action: 'team.changed', subjectId: id, data: team });
      tx.emit({ type: 'roster', companyId });
      return DONE;
    }),
  ),

  remove: signedIn.teams.remove.handler(({ input, context }) =>
    writeAsAdmin(context, input.companyId, async (tx, by) => {
      const { id } = await partOfCompany(tx.db, 'teams', input);
      await refuseIfAny(tx.db.selectFrom('memberships').select('id').where('teamId', '=', id));
      await tx.db.deleteFrom('teams').where('id', '=', id).execute();
      await audit(tx, { by, action: 'team.deleted', subjectId: id });
      return DONE;
    }),
  ),
};
