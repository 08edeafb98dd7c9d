import type { Instant } from '@timekeeping/rules';
import { chunksOf } from '../db/chunks.ts';
import type { Service } from '../ports.ts';
import { type Tx, write } from '../write.ts';
import { rederive } from './rederive.ts';

/** Few enough that punches get their turn in between. */
const PEOPLE_AT_ONCE = 8;

/** For a change that touches many people: it only notes the work, which `catchUpDays` does in short transactions. */
export async function markDaysOutdated(tx: Tx, where: { companyId: string; branchId: string | null }, since: Instant) {
  const dueAt = Math.min(since, tx.now);
  await tx.lock('people of company', where.companyId);
  let members = tx.db.selectFrom('memberships').where('companyId', '=', where.companyId);
  if (where.branchId) members = members.where('branchId', '=', where.branchId);
  await tx.db
    .insertInto('day_checks')
    .columns(['personId', 'companyId', 'dueAt'])
    .expression(
      members.select((eb) => ['personId', 'companyId', eb.cast(eb.val(dueAt), 'bigint').as('dueAt')]).distinct(),
    )
    .onConflict((conflict) => conflict.column('personId').doUpdateSet({ dueAt }).where('day_checks.dueAt', '>', dueAt))
    .execute();
}

/** Brings up to date the days that time or a change of rules has outdated: absences, missing punches, their alerts. */
export async function catchUpDays(service: Service, companyId?: string): Promise<void> {
  let due = service.store.db
    .selectFrom('day_checks')
    .select(['companyId', 'personId'])
    .where('dueAt', '<=', service.now());
  if (companyId) due = due.where('companyId', '=', companyId);

  const failures: unknown[] = [];
  for (const people of chunksOf(await due.execute(), PEOPLE_AT_ONCE)) {
    const checks = people.map((person) =>
      write(service, async (tx) => {
        await tx.lock('person', person.personId);
        await rederive(tx, person, tx.now);
      }).catch((error) => failures.push(error)),
    );
    await Promise.all(checks);
  }
  // One person's fault must not hold up everyone else's alerts.
  if (failures.length > 0) throw new AggregateError(failures.slice(0, 3), `${failures.length} people’s days failed`);
}
