import { MINUTE } from '@timekeeping/rules';
import type { Db } from '../db/database.ts';
import { needed, type Service } from '../ports.ts';
import { type Tx, write } from '../write.ts';
import { reportFailures } from './couriers.ts';

const READY_AFTER = 15 * MINUTE;
/** What Expo's library asks for in one request. */
const AT_ONCE = 300;

export const awaitReceipt = ({ db, now }: Tx, id: string, deviceId: string) =>
  db
    .insertInto('push_receipts')
    .values({ id, deviceId, sentAt: now, dueAt: now + READY_AFTER })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Forgets the phones that Apple or Google no longer know. A receipt that is not ready is asked for again later. */
export async function checkReceipts(service: Service): Promise<void> {
  const due = (db: Db) => db.selectFrom('push_receipts').select('id').where('dueAt', '<=', service.now());
  if (!(await due(service.store.db).limit(1).executeTakeFirst())) return;
  const claimed = await write(service, ({ db, now }) =>
    db
      .updateTable('push_receipts')
      .set({ dueAt: now + READY_AFTER })
      .where('id', 'in', due(db).limit(AT_ONCE))
      .where('dueAt', '<=', now)
      .returningAll()
      .execute(),
  );
  if (claimed.length === 0) return;

  const receipts = await needed(service.couriers?.phone).receipts(claimed.map(({ id }) => id));
  const gone = claimed.filter(({ id }) => receipts.get(id)?.status === 'gone').map(({ deviceId }) => deviceId);
  await write(service, async ({ db }) => {
    if (gone.length > 0) await db.deleteFrom('push_devices').where('id', 'in', gone).execute();
    if (receipts.size > 0)
      await db
        .deleteFrom('push_receipts')
        .where('id', 'in', [...receipts.keys()])
        .execute();
  });
  reportFailures([...receipts.values()]);
}
