import { HOUR } from '@timekeeping/rules';
import { toJson } from '../db/columns.ts';
import { isBriefOutage } from '../db/outages.ts';
import type { Service } from '../ports.ts';
import { write } from '../write.ts';
import { DRAFT_STATUSES } from './permission.ts';
import { publish } from './publish.ts';
import { settle } from './settle.ts';
import { stage, unstage } from './stage.ts';
import { CLAIM, Overtaken, step } from './step.ts';
import type { ImportRow } from './tables.ts';

const MAX_TRIES = 3;
/** Files hold more about people than is imported, such as birth dates, so an unused one is not kept. */
const DRAFT_KEPT_FOR = HOUR;

const claim = (service: Service, id: string) =>
  write(service, (tx) =>
    tx.db
      .updateTable('imports')
      .set((eb) => ({ dueAt: tx.now + CLAIM, tries: eb('tries', '+', 1), turn: eb('turn', '+', 1) }))
      .where('id', '=', id)
      .where('dueAt', '<=', tx.now)
      .returningAll()
      .executeTakeFirst(),
  );

/** Reads the file, and publishes it if that has been asked for. Until then a failure leaves nothing behind. */
async function readAndPublish(service: Service, job: ImportRow): Promise<boolean> {
  try {
    if (job.tries > MAX_TRIES) throw new Error(`Import ${job.id} was cut off ${MAX_TRIES} times`);
    await unstage(service, job);
    const now = service.now();
    const { preview, newCount, batches } = await service.runTask('planImport', { job, now });
    // What is stored may have changed since the preview, and the person then sees it again.
    if (job.status === 'reading' || preview.problemCount > 0 || newCount === 0) {
      await step(service, job, { status: 'previewed', preview: toJson(preview), newCount, dueAt: null });
      return false;
    }
    await stage(service, job, batches);
    await step(service, job, { publishedAt: service.now(), newCount }, (tx) => publish(tx, { ...job, newCount }, now));
    return true;
  } catch (error) {
    // A commit can succeed though its answer is lost. The next run then finishes the import.
    const stored = service.store.db.selectFrom('imports').select('publishedAt').where('id', '=', job.id);
    if (error instanceof Overtaken || isBriefOutage(error) || (await stored.executeTakeFirst())?.publishedAt)
      throw error;
    await unstage(service, job);
    await step(service, job, {});
    await service.files.remove(job.id);
    await step(service, job, { status: 'failed', preview: null, newCount: 0, dueAt: null });
    throw error;
  }
}

async function runImport(service: Service, id: string): Promise<void> {
  const job = await claim(service, id);
  if (!job) return;
  const isDecided = job.publishedAt !== null || job.status === 'undoing';
  if (!isDecided && !(await readAndPublish(service, job))) return;
  await service.files.remove(id);
  await settle(service, job);
}

/** One at a time, since reading the largest file takes about a gigabyte. */
export async function runDueImports(service: Service): Promise<void> {
  const due = service.store.db.selectFrom('imports').select('id').where('dueAt', '<=', service.now());
  const failures: unknown[] = [];
  for (const { id } of await due.orderBy('dueAt').execute()) {
    await runImport(service, id).catch((error) => error instanceof Overtaken || failures.push(error));
  }
  if (failures.length > 0) throw new AggregateError(failures, `${failures.length} imports failed`);
}

export const drafts = ({ store }: Service) =>
  store.db.selectFrom('imports').select('id').where('status', 'in', DRAFT_STATUSES);

/** The file goes first, so that no crash leaves one that no row names. */
export async function discardDraft(service: Service, id: string): Promise<void> {
  await service.files.remove(id);
  await write(service, (tx) =>
    tx.db.deleteFrom('imports').where('id', '=', id).where('status', 'in', DRAFT_STATUSES).execute(),
  );
}

export async function forgetOldDrafts(service: Service): Promise<void> {
  const old = drafts(service).where('createdAt', '<', service.now() - DRAFT_KEPT_FOR);
  for (const { id } of await old.execute()) await discardDraft(service, id);
}
