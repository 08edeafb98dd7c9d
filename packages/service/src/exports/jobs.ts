import { DAY, MINUTE } from '@timekeeping/rules';
import { catchUpDays } from '../days/catch-up.ts';
import type { Service } from '../ports.ts';
import { write } from '../write.ts';
import type { ExportRow } from './tables.ts';

/** After this long, an export whose server died is taken up again. Writing one twice does no harm. */
const CLAIM = 2 * MINUTE;
const MAX_TRIES = 3;
const KEPT_FOR = 7 * DAY;

const update = (service: Service, id: string, fields: Partial<ExportRow>) =>
  write(service, (tx) => tx.db.updateTable('exports').set(fields).where('id', '=', id).execute());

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

export async function runQueuedExports(service: Service): Promise<void> {
  const due = service.store.db.selectFrom('exports').select('id').where('dueAt', '<=', service.now()).orderBy('dueAt');
  for (const { id } of await due.execute()) {
    const request = await claim(service, id);
    if (!request) continue;
    try {
      if (request.tries > MAX_TRIES) throw new Error(`Export ${id} was cut off ${MAX_TRIES} times`);
      await catchUpDays(service, request.companyId);
      const counts = await service.runTask('writeExportFile', request);
      await update(service, id, { status: 'ready', dueAt: null, ...counts });
    } catch (error) {
      await update(service, id, { status: 'failed', dueAt: null });
      throw error;
    }
  }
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
