import { OUTCOME_DAYS } from '@timekeeping/contract';
import { DAY, MINUTE } from '@timekeeping/rules';
import { audit } from '../audit/audit.ts';
import type { Service } from '../ports.ts';
import { write } from '../write.ts';
import { finishErasure } from './erase.ts';
import { isDueForPurge, type Row, selectRequests } from './requests.ts';
import { sweepPerson } from './sweep.ts';

/** How long nobody must have punched. */
const QUIET = 15 * MINUTE;

/** One person's fault must not hold up the others' erasure. */
async function forEach(requests: Row[], work: (request: Row) => Promise<void>) {
  const failures: unknown[] = [];
  for (const request of requests) await work(request).catch((error) => failures.push(error));
  if (failures.length > 0) throw new AggregateError(failures.slice(0, 3), `${failures.length} deletions failed`);
}

export async function finishErasures(service: Service): Promise<void> {
  const begun = await selectRequests(service.store.db).where('r.status', '=', 'erasing').execute();
  await forEach(begun, async (request) => {
    if (!(await finishErasure(service, request))) return;
    const compactedAt = (await service.store.compact(false)) ? service.now() : null;
    await write(service, ({ db }) =>
      db.updateTable('deletion_requests').set({ status: 'done', compactedAt }).where('id', '=', request.id).execute(),
    );
  });
}

/** For a database too large to be rewritten while people punch. */
export async function compactWhenQuiet(service: Service): Promise<void> {
  const { db } = service.store;
  const waiting = await selectRequests(db).where('r.status', '=', 'done').where('r.compactedAt', 'is', null).execute();
  if (waiting.length === 0) return;
  const now = service.now();
  const recent = db
    .selectFrom('statuses')
    .select('membershipId')
    .where('lastPunchAt', '>', now - QUIET)
    .where('lastPunchAt', '<=', now);
  if (!(await service.store.compact(!(await recent.executeTakeFirst())))) return;
  const ids = waiting.map(({ id }) => id);
  await write(service, (tx) =>
    tx.db.updateTable('deletion_requests').set({ compactedAt: now }).where('id', 'in', ids).execute(),
  );
}

/** The admin's reason may well name the person, so it stays only as long as they are given to read it. */
const forgetOutcomes = (service: Service) =>
  write(service, ({ db, now }) =>
    db
      .updateTable('deletion_requests')
      .set({ reason: null, tokenHash: null, userId: null })
      .where('status', '=', 'done')
      .where('tokenHash', 'is not', null)
      .where('decidedAt', '<=', now - OUTCOME_DAYS * DAY)
      .returning('id')
      .execute(),
  );

export async function purgeErasedPeople(service: Service): Promise<void> {
  if ((await forgetOutcomes(service)).length > 0) await service.store.scrub();

  const retained = selectRequests(service.store.db).where('r.status', '=', 'done').where('r.purgedAt', 'is', null);
  const due = (await retained.execute()).filter((row) => isDueForPurge(row, service.now()));
  await forEach(due, async (request) => {
    await sweepPerson(service, request, 'purge');
    if (!(await service.store.scrub())) return;
    await write(service, async (tx) => {
      const { id, companyId } = request;
      const first = await tx.db
        .updateTable('deletion_requests')
        .set({ purgedAt: tx.now })
        .where('id', '=', id)
        .where('purgedAt', 'is', null)
        .returning('id')
        .executeTakeFirst();
      if (first) await audit(tx, { by: { companyId, personId: null }, action: 'deletion.purged', subjectId: id });
    });
  });
}
