import { DAY, MINUTE } from '@timekeeping/rules';
import { createBell } from '../bell.ts';
import { catchUpDays } from '../days/catch-up.ts';
import { isBriefOutage } from '../db/outages.ts';
import type { Service } from '../ports.ts';
import { write } from '../write.ts';
import type { ExportRow } from './tables.ts';

/** After this long with no progress, an export whose server died is taken up again. Writing one twice does no harm. */
const CLAIM = 2 * MINUTE;
export const EXPORTS_AT_ONCE = 4;
const MAX_TRIES = 3;
const KEPT_FOR = 7 * DAY;

/** A report of progress that comes after the end changes nothing. */
const update = (service: Service, id: string, fields: Partial<ExportRow>) =>
  write(service, (tx) =>
    tx.db.updateTable('exports').set(fields).where('id', '=', id).where('status', '=', 'queued').execute(),
  );

const claim = (service: Service, id: string) =>
  write(service, (tx) =>
    tx.db
      .updateTable('exports')
      .set((eb) => ({ dueAt: tx.now + CLAIM, tries: eb('tries', '+', 1) }))
      .where('id', '=', id)
      .where('dueAt', '<=', tx.now)
      .returningAll()
      .executeTakeFirst(),
  );

async function runExport(service: Service, id: string): Promise<void> {
  const request = await claim(service, id);
  if (!request) return;
  const progress = (share: number) =>
    // The next report makes up for one that fails.
    void update(service, id, { percentDone: Math.floor(share * 100), dueAt: service.now() + CLAIM }).catch(() => {});
  try {
    if (request.tries > MAX_TRIES) throw new Error(`Export ${id} was cut off ${MAX_TRIES} times`);
    const caughtUpAt = service.now();
    await catchUpDays(service, request.companyId);
    const outcome = await service.runTask('writeExportFile', { ...request, caughtUpAt }, progress);
    await update(service, id, outcome ? { ...outcome, dueAt: null } : { dueAt: service.now() });
  } catch (error) {
    if (!isBriefOutage(error)) await update(service, id, { status: 'failed', dueAt: null });
    throw error;
  }
}

/** Each company's exports run in turn, beside those of other companies, so that a huge one holds up only its own. */
export async function runQueuedExports(service: Service): Promise<void> {
  const running = new Map<string, Promise<unknown>>();
  const tried = new Set<string>();
  const failures: unknown[] = [];
  const bell = createBell();
  const unsubscribe = service.events.subscribe(bell.ring, 'exports');
  try {
    for (;;) {
      const due = service.store.db
        .selectFrom('exports')
        .select(['id', 'companyId'])
        .where('dueAt', '<=', service.now());
      for (const { id, companyId } of await due.orderBy('dueAt').orderBy('id').execute()) {
        if (tried.has(id) || running.has(companyId) || running.size >= EXPORTS_AT_ONCE) continue;
        tried.add(id);
        const run = runExport(service, id).catch((error) => failures.push(error));
        running.set(
          companyId,
          run.then(() => {
            running.delete(companyId);
            bell.ring();
          }),
        );
      }
      if (running.size === 0) break;
      await bell.sleep(CLAIM);
    }
  } finally {
    unsubscribe();
    await Promise.all(running.values());
  }
  if (failures.length > 0) throw new AggregateError(failures, `${failures.length} exports failed`);
}

export async function removeExport(service: Service, id: string): Promise<void> {
  await service.files.remove(id);
  await write(service, (tx) => tx.db.deleteFrom('exports').where('id', '=', id).execute());
}

/** A file is a copy of personal data that is easy to make again, so it is not kept. */
export async function forgetOldExports(service: Service): Promise<void> {
  const old = service.store.db
    .selectFrom('exports')
    .select('id')
    .where('createdAt', '<', service.now() - KEPT_FOR);
  for (const { id } of await old.execute()) await removeExport(service, id);
}
