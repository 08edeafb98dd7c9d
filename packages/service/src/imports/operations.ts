import { companyProblem, importProblem } from '@timekeeping/contract';
import { type Standing, standingIn } from '../access/standing.ts';
import type { Viewer } from '../access/viewer.ts';
import { partOfCompany } from '../companies/parts.ts';
import { fromJson, toJson } from '../db/columns.ts';
import type { Service } from '../ports.ts';
import { DONE, signedIn } from '../procedure.ts';
import { type Tx, write } from '../write.ts';
import { invitations } from './invitations.ts';
import { discardDraft, drafts } from './jobs.ts';
import { isDraft, lowestRoleFor, maySee, reachImport } from './permission.ts';
import type { ImportRow } from './tables.ts';
import { templateOf } from './templates.ts';
import { refuseIfBeyondScope, withdraw } from './undo.ts';

const LISTED = 50;

const present = (job: ImportRow) => ({
  ...job,
  choices: fromJson(job.choices),
  preview: job.preview && fromJson(job.preview),
});

type Change = (tx: Tx, job: ImportRow, standing: Standing) => Promise<Partial<ImportRow>>;

/** Changes an import and hands it to the job, taking it from any run that has it. */
function queue({ service, viewer }: { service: Service; viewer: Viewer }, id: string, change: Change) {
  return write(service, async (tx) => {
    await tx.lock('company', (await reachImport(tx.db, viewer, id)).job.companyId);
    const { job, standing } = await reachImport(tx.db, viewer, id);
    const fields = await change(tx, job, standing);
    tx.emit({ type: 'work', job: 'imports' });
    const queued = tx.db
      .updateTable('imports')
      .set((eb) => ({ ...fields, turn: eb('turn', '+', 1), tries: 0, percentDone: 0, dueAt: tx.now }))
      .where('id', '=', id);
    return present(await queued.returningAll().executeTakeFirstOrThrow());
  });
}

/** Two at once could each add the same row. */
async function refuseIfAnyRuns(tx: Tx, { companyId }: ImportRow) {
  const running = tx.db
    .selectFrom('imports')
    .select('id')
    .where('companyId', '=', companyId)
    .where('status', 'in', ['importing', 'undoing']);
  if (await running.executeTakeFirst()) throw importProblem('IMPORT_RUNNING');
}

async function* bytesOf(file: Blob) {
  yield new Uint8Array(await file.arrayBuffer());
}

export const imports = {
  upload: signedIn.imports.upload.handler(async ({ input: { params, query, body }, context }) => {
    const { service, db, viewer } = context;
    const { companyId } = params;
    const { kind, branchId, teamId = null, fileName } = query;
    const { personId: requestedBy } = standingIn(viewer, companyId, lowestRoleFor(kind));
    await partOfCompany(db, 'branches', { companyId, id: branchId });
    if (teamId && (await partOfCompany(db, 'teams', { companyId, id: teamId })).branchId !== branchId) {
      throw companyProblem('TEAM_NOT_IN_BRANCH');
    }
    const earlier = drafts(service).where('companyId', '=', companyId).where('requestedBy', '=', requestedBy);
    for (const { id } of await earlier.execute()) await discardDraft(service, id);

    // The row comes first, so that the file is found and deleted whatever happens next.
    const id = service.newId();
    const request = { id, companyId, requestedBy, kind, branchId, teamId, fileName, choices: toJson({}) };
    const fresh = { status: 'reading', percentDone: 0, newCount: 0, turn: 0, tries: 0 } as const;
    await write(service, (tx) =>
      tx.db
        .insertInto('imports')
        .values({ ...request, ...fresh, createdAt: tx.now })
        .execute(),
    );
    await service.files.write(id, bytesOf(body));
    return queue(context, id, async () => ({})).catch(async (error) => {
      await discardDraft(service, id);
      throw error;
    });
  }),

  list: signedIn.imports.list.handler(async ({ input: { companyId }, context: { db, viewer } }) => {
    const standing = standingIn(viewer, companyId, 'team_lead');
    let query = db.selectFrom('imports').selectAll().where('companyId', '=', companyId);
    if (standing.role !== 'admin')
      query = query.where('requestedBy', '=', standing.personId).where('kind', '!=', 'members');
    const jobs = await query.orderBy('id', 'desc').limit(LISTED).execute();
    return { imports: jobs.filter((job) => maySee(standing, job)).map(present) };
  }),

  get: signedIn.imports.get.handler(async ({ input, context: { db, viewer } }) =>
    present((await reachImport(db, viewer, input.id)).job),
  ),

  choose: signedIn.imports.choose.handler(({ input: { id, ...choices }, context }) =>
    queue(context, id, async (_tx, job) => {
      if (!isDraft(job)) throw importProblem('IMPORT_STARTED');
      return { status: 'reading', choices: toJson(choices) };
    }),
  ),

  discard: signedIn.imports.discard.handler(async ({ input, context: { service, db, viewer } }) => {
    if (!isDraft((await reachImport(db, viewer, input.id)).job)) throw importProblem('IMPORT_STARTED');
    await discardDraft(service, input.id);
    return DONE;
  }),

  start: signedIn.imports.start.handler(({ input, context }) =>
    queue(context, input.id, async (tx, job) => {
      if (!isDraft(job)) throw importProblem('IMPORT_STARTED');
      const isClean = job.status === 'previewed' && job.preview && fromJson(job.preview).problemCount === 0;
      if (!isClean || job.newCount === 0) throw importProblem('IMPORT_NOT_READY');
      await refuseIfAnyRuns(tx, job);
      return { status: 'importing', preview: null };
    }),
  ),

  undo: signedIn.imports.undo.handler(async ({ input, context }) => {
    const reached = await reachImport(context.db, context.viewer, input.id);
    await refuseIfBeyondScope(context.db, reached.standing, reached.job);
    return queue(context, input.id, async (tx, job, standing) => {
      if (reached.job.status !== 'done' || job.status !== 'done') throw importProblem('IMPORT_NOT_DONE');
      await refuseIfAnyRuns(tx, job);
      await withdraw(tx, standing, job);
      return { status: 'undoing', publishedAt: null };
    });
  }),

  invitations,
  template: signedIn.imports.template.handler(({ input }) => templateOf(input.kind)),
};
