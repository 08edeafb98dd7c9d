import type { Service } from '../ports.ts';
import { type Tx, write } from '../write.ts';
import { RECORDS_PER_WRITE, recordsOf } from './log.ts';

/** Makes lines due at once. One with a request under way keeps its claim, and goes on when that ends. */
function hurry(tx: Tx, companyId: string) {
  return tx.db
    .updateTable('erp_lines')
    .set((eb) => ({
      dueAt: eb
        .case()
        .when('claimId', 'is', null)
        .then(eb.cast<number>(eb.val(tx.now), 'bigint'))
        .elseRef('dueAt')
        .end(),
    }))
    .where('companyId', '=', companyId);
}

export const hurryWaitingLines = (tx: Tx, companyId: string) =>
  hurry(tx, companyId).where('dueAt', '>', tx.now).execute();

/** Puts failed records back in their lines, with their ids and versions as they were, and tells how many. */
export async function replayFailed(service: Service, companyId: string, onlyId: string | undefined): Promise<number> {
  const replayed = new Set<string>();
  for (const state of ['error', 'retrying'] as const) {
    let failed = recordsOf(service.store.db, companyId).select(['id', 'personId']).where('state', '=', state);
    if (onlyId) failed = failed.where('id', '=', onlyId);
    for (let after: string | undefined = ''; after !== undefined; ) {
      const rows = await failed.where('id', '>', after).orderBy('id').limit(RECORDS_PER_WRITE).execute();
      const ids: string[] = rows.map(({ id }) => id);
      if (ids.length > 0)
        await write(service, (tx) =>
          requeue(
            tx,
            companyId,
            ids,
            rows.map(({ personId }) => personId),
          ),
        );
      for (const id of ids) replayed.add(id);
      after = ids.at(-1);
    }
  }
  return replayed.size;
}

async function requeue(tx: Tx, companyId: string, ids: string[], personIds: string[]) {
  await hurry(tx, companyId).where('personId', 'in', personIds).execute();
  await tx.db
    .updateTable('erp_records')
    .set({ state: 'pending', attempts: 0, httpStatus: null, failure: null })
    .where((eb) => eb.and({ companyId, state: 'error' }))
    .where('id', 'in', ids)
    .execute();
}
