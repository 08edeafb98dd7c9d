import { audit } from '../audit/audit.ts';
import { DONE, signedIn } from '../procedure.ts';
import { partOfCompany, writeAsAdmin } from './parts.ts';
import { rulesChanged } from './rules.ts';

export const sites = {
  create: signedIn.sites.create.handler(({ input: { companyId, ...site }, context }) =>
    writeAsAdmin(context, companyId, async (tx, by) => {
      await partOfCompany(tx.db, 'branches', { companyId, id: site.branchId });
      const id = tx.newId();
      await tx.db
        .insertInto('sites')
        .values({ id, companyId, ...site })
        .execute();
      await audit(tx, { by, action: 'site.created', subjectId: id, data: site });
      await rulesChanged(tx, companyId);
      return { id };
    }),
  ),

  update: signedIn.sites.update.handler(({ input: { companyId, id, ...site }, context }) =>
    writeAsAdmin(context, companyId, async (tx, by) => {
      await partOfCompany(tx.db, 'sites', { companyId, id });
      await tx.db.updateTable('sites').set(site).where('id', '=', id).execute();
      await audit(tx, { by, action: 'site.changed', subjectId: id, data: site });
      await rulesChanged(tx, companyId);
      return DONE;
    }),
  ),

  remove: signedIn.sites.remove.handler(({ input, context }) =>
    writeAsAdmin(context, input.companyId, async (tx, by) => {
      const { id } = await partOfCompany(tx.db, 'sites', input);
      await tx.db.deleteFrom('sites').where('id', '=', id).execute();
      await audit(tx, { by, action: 'site.deleted', subjectId: id });
      await rulesChanged(tx, by.companyId);
      return DONE;
    }),
  ),
};
