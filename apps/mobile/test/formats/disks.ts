import 'fake-indexeddb/auto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { IDBFactory } from 'fake-indexeddb';
import { openDB } from 'idb';
import { vi } from 'vitest';
import { openOutboxStore as phoneOutbox } from '@/platform/outbox-store';
import { openOutboxStore as browserOutbox } from '@/platform/outbox-store.web';
import { openReceiptStore as phoneReceipts } from '@/receipts/store';
import { openReceiptStore as browserReceipts } from '@/receipts/store.web';
import { unzipInto, zipFolder } from '../../../server/test/formats/folders.ts';
import { schemaOfFile } from '../../../server/test/formats/schema.ts';
import { scratchFolder } from '../../../server/test/support/backup.ts';

vi.mock('expo-sqlite', () => import('../sync/expo-sqlite'));

const [OUTBOX, RECEIPTS] = ['timekeeping-outbox', 'timekeeping-receipts'];

/** The files are taken as a killed app leaves them, with their write-ahead logs. */
function phone(frozen?: string) {
  const folder = scratchFolder();
  if (frozen) unzipInto(folder, frozen);
  const files = [OUTBOX, RECEIPTS].map((name) => join(folder, name));
  return {
    outbox: phoneOutbox(files[0]),
    receipts: phoneReceipts(files[1]),
    freeze: async () => zipFolder(folder),
    contents: async () => files.map((file) => readFileSync(file, 'base64')),
    schema: async () => files.map(schemaOfFile),
    async makeNewer() {
      for (const file of files) new Sqlite(file).exec('pragma user_version = 999').close();
    },
  };
}

async function describeStore(store) {
  const indexes = [...store.indexNames].map((name) => {
    const { keyPath, unique, multiEntry } = store.index(name);
    return { name, keyPath, unique, multiEntry };
  });
  const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
  return { name: store.name, keyPath: store.keyPath, indexes, records: keys.map((key, at) => [key, values[at]]) };
}

async function dumpIndexedDb() {
  const dumps = [];
  for (const name of [OUTBOX, RECEIPTS]) {
    const db = await openDB(name);
    const stores = [...db.objectStoreNames].map((store) => describeStore(db.transaction(store).store));
    dumps.push({ name, version: db.version, stores: await Promise.all(stores) });
    db.close();
  }
  return dumps;
}

async function loadIndexedDb({ name, version, stores }) {
  function upgrade(db) {
    for (const { name, keyPath, indexes, records } of stores) {
      const store = db.createObjectStore(name, { keyPath });
      for (const index of indexes) store.createIndex(index.name, index.keyPath, index);
      for (const [key, value] of records) store.put(value, keyPath ? undefined : key);
    }
  }
  (await openDB(name, version, { upgrade })).close();
}

/** A browser's own files are its maker's format, so what is frozen is each store's definition and records. */
async function browser(frozen?: string) {
  globalThis.indexedDB = new IDBFactory();
  for (const dump of frozen ? JSON.parse(readFileSync(frozen, 'utf8')) : []) await loadIndexedDb(dump);
  return {
    outbox: browserOutbox(OUTBOX),
    receipts: browserReceipts(RECEIPTS),
    freeze: async () => `${JSON.stringify(await dumpIndexedDb())}\n`,
    contents: dumpIndexedDb,
    schema: async () =>
      (await dumpIndexedDb()).map(({ version, stores }) => ({
        version,
        stores: stores.map(({ records, ...store }) => store),
      })),
    async makeNewer() {
      for (const name of [OUTBOX, RECEIPTS]) (await openDB(name, 999)).close();
    },
  };
}

/** `open` gives the app's stores on an empty disk, or on the one that is frozen in a format's `file`. */
export const DISKS = [
  { platform: 'phone', file: 'phone.zip', open: phone },
  { platform: 'browser', file: 'indexeddb.json', open: browser },
];
