import type { Store } from '../db/store.ts';

/** Reads the id of this line of the data's history, and stores `fresh` as that id where there is none yet. */
export const loadDataEpoch = (store: Store, fresh: string): Promise<string> =>
  store.transact(async (db) => {
    await db
      .insertInto('server_state')
      .values({ name: 'dataEpoch', value: fresh })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const row = db.selectFrom('server_state').select('value').where('name', '=', 'dataEpoch');
    return (await row.executeTakeFirstOrThrow()).value;
  });
