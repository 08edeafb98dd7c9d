import { sql } from 'kysely';
import { audit } from '../audit/audit.ts';
import { importRecord } from '../audit/company-records.ts';
import type { Tx } from '../write.ts';
import { actorOf, peopleOf } from './step.ts';
import type { ImportRow } from './tables.ts';

const asText = (value: string | null) => sql`cast(${value} as text)`;

/** An address or a number that has been taken since the preview fails on its constraint, and nobody is added. */
async function addMembers(tx: Tx, job: ImportRow) {
  const staged = peopleOf(tx, job);
  const identity = ['companyId', 'name', 'email', 'searchKey', 'employeeNumber'] as const;
  await tx.db
    .insertInto('people')
    .columns(['id', ...identity])
    .expression(staged.select(['personId', ...identity]))
    .execute();
  await tx.db
    .insertInto('memberships')
    .columns(['id', 'companyId', 'personId', 'branchId', 'teamId', 'role', 'status'])
    .expression(
      staged.select([
        'membershipId',
        'companyId',
        'personId',
        asText(job.branchId).as('branchId'),
        asText(job.teamId).as('teamId'),
        asText('employee').as('role'),
        sql`case when email is null then 'active' else 'invited' end`.as('status'),
      ]),
    )
    .execute();
}

/** Whether a period that was locked at `since` or later holds any of the import's days. */
export const meetsLock = (tx: Tx, job: ImportRow, since: number) =>
  peopleOf(tx, job)
    .innerJoin('period_locks as lock', 'lock.companyId', 'imported.companyId')
    .select('lock.id')
    .where('lock.reopenedAt', 'is', null)
    .where('lock.lockedAt', '>=', since)
    .whereRef('lock.from', '<=', 'imported.to')
    .whereRef('lock.to', '>=', 'imported.from')
    .limit(1)
    .executeTakeFirst();

/** After publishing or undoing. Exports and locks bring outdated days up to date first, so none sees half an import. */
export async function unsettle(tx: Tx, job: ImportRow) {
  const noIdentity = { name: null, email: null, searchKey: null, employeeNumber: null };
  await tx.db
    .updateTable('import_people')
    .set({ settled: 0, ...noIdentity })
    .where('importId', '=', job.id)
    .execute();
  if (job.kind === 'members') return tx.emit({ type: 'roster', companyId: job.companyId });

  await tx.lock('people of company', job.companyId);
  const dueAt = sql`case when since < ${tx.now} then since else ${tx.now} end`;
  await tx.db
    .insertInto('day_checks')
    .columns(['personId', 'companyId', 'dueAt'])
    .expression(peopleOf(tx, job).select(['personId', 'companyId', dueAt.as('dueAt')]))
    .onConflict((conflict) =>
      conflict
        .column('personId')
        .doUpdateSet((eb) => ({ dueAt: eb.ref('excluded.dueAt') }))
        .whereRef('day_checks.dueAt', '>', 'excluded.dueAt'),
    )
    .execute();
}

/** The one transaction in which all of an import begins to count. Its file was checked at `checkedAt`. */
export async function publish(tx: Tx, job: ImportRow, checkedAt: number) {
  await tx.lock('company', job.companyId);
  const removed = peopleOf(tx, job)
    .innerJoin('memberships', 'memberships.id', 'imported.membershipId')
    .select('memberships.id')
    .where('memberships.status', '=', 'removed');
  if ((job.kind === 'shifts' && (await removed.executeTakeFirst())) || (await meetsLock(tx, job, checkedAt + 1))) {
    throw new Error(`A member was removed or a period was locked during import ${job.id}`);
  }
  if (job.kind === 'members') await addMembers(tx, job);
  await unsettle(tx, job);
  const { kind, branchId, newCount: count } = job;
  await audit(tx, {
    by: actorOf(job),
    action: 'import.published',
    subjectId: job.id,
    data: { kind, branchId, count },
    records: [importRecord(job)],
  });
}
