import { DAY, type Instant } from '@timekeeping/rules';
import type { Expression } from 'kysely';
import { batchesOf } from '../db/chunks.ts';
import type { Service } from '../ports.ts';
import { type Tx, write } from '../write.ts';
import { rederive } from './rederive.ts';

/** Work is counted in days to derive. A person costs about as much as 25, before any of theirs. */
const WORK_PER_PERSON = 25;
/** Little enough that punches get their turn in between. */
const WORK_AT_ONCE = 300;

/** Slices of people whose days are outdated from `since` on. The further back that is, the fewer go together. */
export const fewAtOnce = <Person extends { since: Instant | null }>(people: Person[], now: Instant) =>
  batchesOf(people, ({ since }) => WORK_PER_PERSON + Math.max(0, now - (since ?? now)) / DAY, WORK_AT_ONCE);

interface Whom {
  companyId: string;
  branchId: string | null;
  /** Narrows it to the people whom this query names. */
  among?: Expression<string>;
}

/** For a change that touches many people: it only notes the work, which `catchUpDays` does in short transactions. */
export async function markDaysOutdated(tx: Tx, where: Whom, since: Instant) {
  const dueAt = Math.min(since, tx.now);
  await tx.lock('people of company', where.companyId);
  let members = tx.db.selectFrom('memberships').where('companyId', '=', where.companyId);
  if (where.branchId) members = members.where('branchId', '=', where.branchId);
  if (where.among) members = members.where('personId', 'in', where.among);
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
    .select(['companyId', 'personId', 'dueAt as since'])
    .where('dueAt', '<=', service.now());
  if (companyId) due = due.where('companyId', '=', companyId);

  const failures: unknown[] = [];
  for (const people of fewAtOnce(await due.execute(), service.now())) {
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
