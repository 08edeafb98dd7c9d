import type { PersonKey } from '../days/timesheet.ts';
import { chunksOf } from '../db/chunks.ts';
import type { Service } from '../ports.ts';
import { type Tx, write } from '../write.ts';
import { belongsTo, type Entry, entriesFor, loosely, type Subject } from './rows.ts';

type Stage = 'erase' | 'purge';

/** Few enough that punches get their turn in between. */
export const ROWS_AT_ONCE = 200;

const actsIn = (stage: Stage) => (entry: Entry) => entry[stage] !== 'keep' && entry[stage] !== 'apart';

async function apply(tx: Tx, entry: Entry, stage: Stage, subject: Subject, batch?: [string, unknown[]]) {
  const action = entry[stage];
  const db = loosely(tx.db);
  const owned: ReturnType<typeof belongsTo> = (eb) => {
    const whose = belongsTo(entry, subject)(eb);
    if (!batch) return whose;
    const inBatch = eb(batch[0], 'in', batch[1]);
    // A batch of punches' ids names its owner already, and listing all their punches again would cost more than the batch.
    return entry.whose[0] === 'punch' && entry.whose[1] === batch[0] ? inBatch : eb.and([whose, inBatch]);
  };
  if (typeof action === 'object') await db.updateTable(entry.table).set(action).where(owned).execute();
  else await db.deleteFrom(entry.table).where(owned).execute();
}

export async function sweepAccount(tx: Tx, userId: string): Promise<void> {
  for (const entry of entriesFor({ userId }).filter(actsIn('erase'))) await apply(tx, entry, 'erase', { userId });
}

/** Does what the inventory says, in short transactions. Doing it twice changes nothing, so a crash only delays it. */
export async function sweepPerson(service: Service, { companyId, personId }: PersonKey, stage: Stage): Promise<void> {
  const person = { companyId, personId };
  for (const entry of entriesFor(person).filter(actsIn(stage))) {
    const change = (batch?: [string, unknown[]]) =>
      write(service, async (tx) => {
        await tx.lock('person', personId);
        await apply(tx, entry, stage, person, batch);
      });
    const { batchBy } = entry;
    if (!batchBy) {
      await change();
      continue;
    }
    const keys = await service.runTask('readBatchKeys', { entry, person, batchBy });
    for (const chunk of chunksOf(keys, ROWS_AT_ONCE)) await change([batchBy, chunk]);
  }
}
