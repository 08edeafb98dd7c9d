import { addDays, type LocalDate, periodHolding } from '@timekeeping/rules';
import { companyRules } from '../companies/rules.ts';
import type { PersonKey } from '../days/timesheet.ts';
import { fromJson } from '../db/columns.ts';
import type { Tx } from '../write.ts';
import { queueForErp } from './queue.ts';

const DATES_AT_ONCE = 3;

/** Only notes the wish. Each line then takes a few dates whenever it is empty, so that new punches never wait long. */
export async function startResending(tx: Tx, companyId: string, from: LocalDate): Promise<void> {
  const people = tx.db
    .selectFrom('people')
    .where('companyId', '=', companyId)
    .select((eb) => [
      'id',
      'companyId',
      eb.lit(0).as('version'),
      eb.cast(eb.val(tx.now), 'bigint').as('dueAt'),
      eb.val(from).as('resendFrom'),
    ]);
  await tx.db
    .insertInto('erp_lines')
    .columns(['personId', 'companyId', 'version', 'dueAt', 'resendFrom'])
    .expression(people)
    .onConflict((conflict) =>
      conflict.column('personId').doUpdateSet((eb) => ({
        dueAt: eb.fn.coalesce('erp_lines.dueAt', 'excluded.dueAt'),
        resendFrom: eb.case().when('erp_lines.resendFrom', '<', from).thenRef('erp_lines.resendFrom').else(from).end(),
      })),
    )
    .execute();
}

/** Queues the person's next few dates as they are now, and tells where to go on. The caller holds the line. */
export async function resendSome(tx: Tx, person: PersonKey, from: LocalDate): Promise<LocalDate | null> {
  const days = tx.db.selectFrom('days').where('personId', '=', person.personId).where('date', '>=', from);
  const first = await days.select('date').orderBy('date').limit(1).executeTakeFirst();
  const next = first ? addDays(first.date, DATES_AT_ONCE) : null;
  if (next) {
    const { locks } = await companyRules(tx.db, person.companyId);
    const rows = await days.select(['membershipId', 'date', 'record', 'liveRecord']).where('date', '<', next).execute();
    const changes = rows.map(({ record, liveRecord, ...keys }) => ({
      ...person,
      ...keys,
      locked: periodHolding(locks, keys.date) !== undefined,
      before: null,
      after: fromJson(liveRecord ?? record),
    }));
    await queueForErp(tx, person, changes);
  }
  await tx.db.updateTable('erp_lines').set({ resendFrom: next }).where('personId', '=', person.personId).execute();
  return next;
}
