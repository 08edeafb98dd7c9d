import { type Day, derive, type Instant } from '@timekeeping/rules';
import { alertOnFlags } from '../alerts/flags.ts';
import { columnsOf, prepared } from '../db/prepared.ts';
import { queueForErp } from '../erp/queue.ts';
import type { Tx } from '../write.ts';
import { selectStoredDays, storeDays } from './store-days.ts';
import { storeFindings } from './store-findings.ts';
import { storeStatuses } from './store-statuses.ts';
import type { DayTables } from './tables.ts';
import { loadSeating, loadWindow, type PersonKey } from './timesheet.ts';

const upsertCheck = prepared((db, row: DayTables['day_checks']) =>
  db
    .insertInto('day_checks')
    .values(columnsOf(row, 'personId', 'companyId', 'dueAt'))
    .onConflict((conflict) => conflict.column('personId').doUpdateSet({ dueAt: row.dueAt })),
);

const deleteCheck = prepared((db, { personId }: PersonKey) =>
  db.deleteFrom('day_checks').where('personId', '=', personId),
);

/**
 * Rebuilds all that follows from a person's punches, shifts and policy after a change at `changedAt`, and returns the
 * days that it looked at. The caller has locked the person.
 */
export async function rederive(tx: Tx, { companyId, personId }: PersonKey, changedAt: Instant): Promise<Day[]> {
  const person = { companyId, personId };
  const seating = await loadSeating(tx.db, person, changedAt, tx.now);
  const stored = await selectStoredDays(tx.db, { personId, from: seating.windowGiven([]).fromDate });
  const timesheet = await loadWindow(tx.db, seating, stored);
  const { days, status, onLeave, nextChangeAt } = derive(timesheet, timesheet.fromDate);

  const changes = await storeDays(tx, person, timesheet, stored, days);
  for (const change of changes) {
    await storeFindings(tx, change);
    await alertOnFlags(tx, change);
  }
  if (timesheet.rulebook.hasErp) await queueForErp(tx, person, changes);
  await storeStatuses(tx, person, timesheet, days, { ...status, onLeave });

  if (nextChangeAt !== (timesheet.seats[0]?.dueAt ?? null)) {
    await (nextChangeAt === null ? deleteCheck(tx.db, person) : upsertCheck(tx.db, { ...person, dueAt: nextChangeAt }));
  }
  return days;
}
