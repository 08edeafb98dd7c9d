import { type IDBPDatabase, type IDBPTransaction, unwrap } from 'idb';
import { openIndexedDb } from './indexed-db';
import type { OutboxStore, Row } from './ports';
import { rowChanges } from './row-changes';

// A lead's device keeps tens of thousands of punches, and a browser takes seconds to read that many records. So rows
// lie a hundred to a page, as JSON, and are read again only when their owner's revision is not the one last seen.
const STORES = ['pages', 'revisions'];
const PAGE_SIZE = 100;

type Transaction<Mode extends IDBTransactionMode> = IDBPTransaction<unknown, string[], Mode>;

const pageOf = ({ seq }: Row) => Math.floor(seq / PAGE_SIZE);

/** Stores anew each page of `rows` that one of `changed` lies on, and gives the new revision. */
function writePages(transaction: IDBTransaction, owner: string, rows: readonly Row[], changed: readonly Row[]) {
  const pages = new Map<number, Row[]>(changed.map((row) => [pageOf(row), []]));
  for (const row of rows) pages.get(pageOf(row))?.push(row);
  const store = transaction.objectStore('pages');
  for (const [page, onPage] of pages) {
    if (onPage.length > 0) store.put(JSON.stringify(onPage), [owner, page]);
    else store.delete([owner, page]);
  }
  // Not a count, which would repeat itself after the site's data was cleared.
  const revision = Math.random();
  transaction.objectStore('revisions').put(revision, owner);
  return revision;
}

async function upgrade(db: IDBPDatabase, oldVersion: number, _: unknown, transaction: Transaction<'versionchange'>) {
  for (const name of STORES) db.createObjectStore(name);
  if (oldVersion === 0) return;
  const records: { owner: string; item: Row }[] = await transaction.objectStore('outbox').getAll();
  for (const owner of new Set(records.map((record) => record.owner))) {
    const rows = records.filter((record) => record.owner === owner).map(({ item }) => item);
    writePages(unwrap(transaction), owner, rows, rows);
  }
  db.deleteObjectStore('outbox');
}

export function openOutboxStore<Item extends Row>(name: string): OutboxStore<Item> {
  const lastSeen = new Map<string, { revision: number | undefined; items: readonly Item[] }>();

  const connected = openIndexedDb(name, 2, upgrade);

  async function read(transaction: Transaction<'readonly' | 'readwrite'>, owner: string) {
    const revision = await transaction.objectStore('revisions').get(owner);
    const seen = lastSeen.get(owner);
    if (seen && seen.revision === revision) return seen.items;
    const pages = await transaction.objectStore('pages').getAll(IDBKeyRange.bound([owner], [owner, []]));
    const items = pages.flatMap((page): Item[] => JSON.parse(page)).sort((a, b) => a.seq - b.seq);
    lastSeen.set(owner, { revision, items });
    return items;
  }

  return {
    read: (owner) => connected((db) => read(db.transaction(STORES), owner)),
    update: (owner, revise) =>
      connected(async (db) => {
        const transaction = db.transaction(STORES, 'readwrite', { durability: 'strict' });
        const write = async () => {
          const before = await read(transaction, owner);
          try {
            const items = revise(before);
            const { written, removed } = rowChanges(before, items);
            if (written.length + removed.length === 0) return before;
            const revision = writePages(unwrap(transaction), owner, items, [...written, ...removed]);
            // If the commit fails, the disk never has this revision, and the next call reads it again.
            lastSeen.set(owner, { revision, items });
            return items;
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
