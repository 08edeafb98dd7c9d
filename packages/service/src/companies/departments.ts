import { audit } from '../audit/audit.ts';
import { DONE, signedIn } from '../procedure.ts';
import { partOfCompany, refuseIfAny, writeAsAdmin } from './parts.ts';

export const departments = {
  create: signedIn.departments.create.handler(({ input: { companyId, name }, context }) =>
    writeAsAdmin(context, companyId, async (tx, by) => {
      const id = tx.newId();
      await tx.db.insertInto('departments').values({ id, companyId, name }).execute();
      await audit(tx, { by, action: 'department.created', subjectId: id, data: { name } });
      return { id };
    }),
  ),

  update: signedIn.departments.update.handler(({ input: { name, ...key }, context }) =>
    writeAsAdmin(context, key.companyId, async (tx, by) => {
      const { id } = await partOfCompany(tx.db, 'departments', key);
      await tx.db.updateTable('departments').set({ name }).where('id', '=', id).execute();
      await audit(tx, { by, action: 'department.changed', subjectId: id, data: { name } });
      return DONE;
    }),
  ),

  remove: signedIn.departments.remove.handler(({ input, context }) =>
    writeAsAdmin(context, input.companyId, async (tx, by) => {
      const { id } = await partOfCompany(tx.db, 'departments', input);
      await refuseIfAny(tx.db.selectFrom('teams').select('id').where('departmentId', '=', id));
      await tx.db.deleteFrom('departments').where('id', '=', id).execute();
      await audit(tx, { by, action: 'department.deleted', subjectId: id });
      return DONE;
    }),
  ),
};
