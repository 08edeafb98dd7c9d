import type { Instant } from '@timekeeping/rules';
import { prepared } from '../db/prepared.ts';
import type { Job } from '../jobs.ts';
import type { Service } from '../ports.ts';
import { write } from '../write.ts';
import { post } from './connection.ts';
import { abandon, claimNext, settle } from './line.ts';

/** For each company on each server. Companies share no limit, so a dead ERP takes nothing from another. */
const REQUESTS_AT_ONCE = 8;

const selectDueCompanies = prepared((db, p: { now: Instant }) =>
  db
    .selectFrom('erp_connections as c')
    .select('companyId')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('erp_lines as l')
          .select('dueAt')
          .whereRef('l.companyId', '=', 'c.companyId')
          .where('dueAt', '<=', p.now),
      ),
    ),
);

/** Its job only starts requests, and waits for none. `stop` resolves once those under way have given their lines back. */
export function createErpSender(service: Service, onFault: (error: unknown) => void) {
  const workers = new Map<string, Set<Promise<void>>>();
  let stopped = false;

  async function work(companyId: string) {
    while (!stopped) {
      const claim = await write(service, (tx) => claimNext(tx, companyId));
      if (!claim) return;
      if (claim === 'look again') continue;
      addWorker(companyId);
      const attempt = await post(service, claim.connection, claim.queued.id, claim.record);
      await write<unknown>(service, (tx) =>
        stopped && attempt.failure ? abandon(tx, claim) : settle(tx, claim, attempt),
      );
    }
  }

  function addWorker(companyId: string) {
    const own = workers.get(companyId) ?? new Set();
    if (stopped || own.size >= REQUESTS_AT_ONCE) return;
    const worker: Promise<void> = work(companyId)
      .catch(onFault)
      .finally(() => own.delete(worker));
    workers.set(companyId, own.add(worker));
  }

  async function run() {
    for (const { companyId } of await selectDueCompanies(service.store.db, { now: service.now() }))
      addWorker(companyId);
  }

  return {
    jobs: { erp: { everyMs: 1000, run } } satisfies Record<string, Job>,
    async stop() {
      stopped = true;
      await Promise.all([...workers.values()].flatMap((own) => [...own]));
    },
  };
}
