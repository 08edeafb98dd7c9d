import type { Store } from '../db/store.ts';
import type { AccountTables } from './tables.ts';

/** Reads a value that is set once for an installation. The first server to ask sets it to `fresh`. */
export const settledValue = (
  store: Store,
  name: AccountTables['server_state']['name'],
  fresh: string,
): Promise<string> =>
  store.transact(async (db) => {
    await db
      .insertInto('server_state')
      .values({ name, value: fresh })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return (await db.selectFrom('server_state').select('value').where('name', '=', name).executeTakeFirstOrThrow())
      .value;
  });

/** The id of this line of the data's history. A restore starts a new one. */
export const loadDataEpoch = (store: Store, fresh: string) => settledValue(store, 'dataEpoch', fresh);
