import { type IDBPDatabase, unwrap } from 'idb';
import { openIndexedDb } from './indexed-db';
import type { OutboxStore, Row } from './ports';
import { rowChanges } from './row-changes';

const STORE = 'outbox';

function upgrade(db: IDBPDatabase, oldVersion: number): void {
  if (oldVersion < 1) db.createObjectStore(STORE, { keyPath: ['owner', 'item.id'] }).createIndex('owner', 'owner');
}

export function openOutboxStore<Item extends Row>(name: string): OutboxStore<Item> {
  const inOrder = (rows: { item: Item }[]) => rows.map(({ item }) => item).sort((a, b) => a.seq - b.seq);

  const connected = openIndexedDb(name, 1, upgrade);

  return {
    read: (owner) => connected(async (db) => inOrder(await db.getAllFromIndex(STORE, 'owner', owner))),
    update: (owner, revise) =>
      connected(async (db) => {
        const transaction = db.transaction(STORE, 'readwrite', { durability: 'strict' });
        const { store } = transaction;
        const write = async () => {
          const before = inOrder(await store.index('owner').getAll(owner));
          try {
            const after = revise(before);
            const { written, removed } = rowChanges(before, after);
            for (const { id } of removed) unwrap(store).delete([owner, id]);
            for (const item of written) unwrap(store).put({ owner, item });
            return after;
          } catch (error) {
            // A failed request aborts the transaction by itself, but a throw would let it commit.
            transaction.abort();
            throw error;
          }
        };
        const [after] = await Promise.all([write(), transaction.done]);
        return after;
      }),
  };
}
