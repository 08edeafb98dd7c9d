import { type IDBPDatabase, unwrap } from 'idb';
import { openIndexedDb } from '@/platform/indexed-db';
import { ALL_TIME, type KeptReceipt, type ReceiptStore, type Span } from './kept';

const STORE = 'receipts';

function upgrade(db: IDBPDatabase): void {
  db.createObjectStore(STORE, { keyPath: ['owner', 'receipt.at', 'receipt.jws'] });
}

// A key sorts after its own beginning, so the receipts at `to` lie outside.
const keysIn = (owner: string, { from, to }: Span) => IDBKeyRange.bound([owner, from], [owner, to]);

export function openReceiptStore(name: string): ReceiptStore {
  const connected = openIndexedDb(name, 1, upgrade);
  return {
    put: (owner, receipts) =>
      connected((db) => {
        const transaction = db.transaction(STORE, 'readwrite', { durability: 'strict' });
        for (const receipt of receipts) unwrap(transaction.store).put({ owner, receipt });
        return transaction.done;
      }),
    read: (owner, span, limit) =>
      connected(async (db) => {
        const receipts: KeptReceipt[] = [];
        let cursor = await db.transaction(STORE).store.openCursor(keysIn(owner, span), 'prev');
        while (cursor && receipts.length !== limit) {
          receipts.push(cursor.value.receipt);
          cursor = await cursor.continue();
        }
        return receipts;
      }),
    count: (owner) => connected((db) => db.count(STORE, keysIn(owner, ALL_TIME))),
  };
}
