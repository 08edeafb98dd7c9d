import type { ExpressionBuilder, Kysely } from 'kysely';
import type { PersonKey } from '../days/timesheet.ts';
import type { Db } from '../db/database.ts';
import type { TaskContext } from '../tasks.ts';
import type { Handling } from './handling.ts';
import { INVENTORY } from './inventory.ts';

type Loose = Record<string, Record<string, unknown>>;
export type Entry = Handling<Record<string, unknown>> & { table: string };
export type Subject = PersonKey | { userId: string };

/** The inventory's columns are checked where it is written, so the code that walks it takes them as plain names. */
export const loosely = (db: Db) => db as unknown as Kysely<Loose>;

export function entriesFor(subject: Subject): Entry[] {
  return Object.entries(INVENTORY)
    .flatMap(([table, handlings]) => handlings.map((handling) => ({ table, ...handling }) as Entry))
    .filter(({ whose: [of] }) => (of === 'account' || of === 'session') === 'userId' in subject);
}

/** The condition that picks a subject's rows from an entry's table. */
export const belongsTo =
  ({ whose: [of, column] }: Entry, subject: Subject) =>
  (eb: ExpressionBuilder<Loose, string>) => {
    if ('userId' in subject) {
      const sessions = eb.selectFrom('sessions').select('id').where('userId', '=', subject.userId);
      return of === 'session' ? eb(column, 'in', sessions) : eb(column, '=', subject.userId);
    }
    const { companyId, personId } = subject;
    if (of === 'person') return eb.and({ companyId, [column]: personId });
    const parents = eb.selectFrom(of === 'punch' ? 'punches' : 'memberships');
    return eb(column, 'in', parents.select('id').where('personId', '=', personId));
  };

/** A task, since some tables have no index by person: each punch would pay for it. */
export async function readBatchKeys({ db }: TaskContext, input: { entry: Entry; person: PersonKey; batchBy: string }) {
  const { entry, person, batchBy } = input;
  const rows = loosely(db).selectFrom(entry.table).select(batchBy).distinct().where(belongsTo(entry, person));
  return (await rows.execute()).map((row) => row[batchBy]);
}
