import { foldForSearch, type WorkJobFields, workJobProblem } from '@timekeeping/contract';
import type * as v from 'valibot';
import { standingIn } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { partOfCompany, partsOfCompany, writeAsAdmin } from '../companies/parts.ts';
import { rulesChanged } from '../companies/rules.ts';
import { DONE, signedIn } from '../procedure.ts';
import type { Tx } from '../write.ts';

type Fields = v.InferOutput<typeof WorkJobFields> & { companyId: string };

/** Files name a job by its name and code, so no two share either. */
async function checkedColumns({ db }: Tx, id: string, { companyId, name, siteId = null, ...fields }: Fields) {
  const code = fields.code || null;
  const same = (a: string | null, b: string | null) => a && b && foldForSearch(a) === foldForSearch(b);
  const others = (await partsOfCompany(db, 'work_jobs', companyId)).filter((job) => job.id !== id);
  if (others.some((job) => same(job.name, name) || same(job.code, code))) throw workJobProblem('JOB_NAME_TAKEN');

  const site = siteId === null ? null : await partOfCompany(db, 'sites', { companyId, id: siteId });
  const branchId = site?.branchId ?? fields.branchId ?? null;
  if (branchId !== null) await partOfCompany(db, 'branches', { companyId, id: branchId });
  return { name, code, branchId, siteId };
}

export const catalogue = {
  list: signedIn.workJobs.list.handler(async ({ input: { companyId }, context: { db, viewer } }) => {
    standingIn(viewer, companyId);
    const own = new Set(viewer.memberships.filter(({ active }) => active).map(({ branchId }) => branchId));
    const sites = (await partsOfCompany(db, 'sites', companyId)).filter(({ branchId }) => own.has(branchId));
    const siteOf = new Map<string | null, (typeof sites)[number]>(sites.map((site) => [site.id, site]));
    const jobs = await partsOfCompany(db, 'work_jobs', companyId);
    return {
      jobs: jobs.map((job) => ({ ...job, archived: job.archivedAt !== null, site: siteOf.get(job.siteId) ?? null })),
    };
  }),

  create: signedIn.workJobs.create.handler(({ input, context }) =>
    writeAsAdmin(context, input.companyId, async (tx, by) => {
      const id = tx.newId();
      const columns = { ...(await checkedColumns(tx, id, input)), archivedAt: input.archived ? tx.now : null };
      await tx.db
        .insertInto('work_jobs')
        .values({ id, companyId: by.companyId, ...columns })
        .execute();
      await audit(tx, { by, action: 'job.created', subjectId: id, data: columns });
      await rulesChanged(tx, by.companyId);
      return { id };
    }),
  ),

  update: signedIn.workJobs.update.handler(({ input, context }) =>
    writeAsAdmin(context, input.companyId, async (tx, by) => {
      const { id, archivedAt } = await partOfCompany(tx.db, 'work_jobs', input);
      const columns = {
        ...(await checkedColumns(tx, id, input)),
        archivedAt: input.archived ? (archivedAt ?? tx.now) : null,
      };
      await tx.db.updateTable('work_jobs').set(columns).where('id', '=', id).execute();
      await audit(tx, { by, action: 'job.changed', subjectId: id, data: columns });
      return DONE;
    }),
  ),

  remove: signedIn.workJobs.remove.handler(({ input, context }) =>
    writeAsAdmin(context, input.companyId, async (tx, by) => {
      const { id } = await partOfCompany(tx.db, 'work_jobs', input);
      const use = await tx.db.selectFrom('job_switches').select('id').where('jobId', '=', id).limit(1).execute();
      if (use.length > 0) throw workJobProblem('JOB_IN_USE');
      await tx.db.deleteFrom('work_jobs').where('id', '=', id).execute();
      await audit(tx, { by, action: 'job.deleted', subjectId: id });
      await rulesChanged(tx, by.companyId);
      return DONE;
    }),
  ),
};
