import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createLocks } from './locks';
import type { OutboxStore, Row } from './ports';
import { rowChanges } from './row-changes';

/** Only ever append: an update of the app finds punches waiting in the old schema. */
const MIGRATIONS = [
  `create table outbox (
    owner text not null, id text not null, seq integer not null, item text not null, primary key (owner, id)
  ) strict`,
];

async function open(name: string): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync(name);
  await db.execAsync('pragma journal_mode = wal; pragma synchronous = full');
  const version = (await db.getFirstAsync<{ user_version: number }>('pragma user_version'))?.user_version ?? 0;
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await db.withTransactionAsync(() => db.execAsync(`${migration}; pragma user_version = ${index + 1}`));
  }
  return db;
}

export function openOutboxStore<Item extends Row>(name: string): OutboxStore<Item> {
  const withLock = createLocks();
  let connection: SQLiteDatabase | undefined;

  // A transaction takes in every statement run on its connection meanwhile, so calls must not overlap.
  const inTurn = <Result>(task: (db: SQLiteDatabase) => Promise<Result>) =>
    withLock(name, async () => {
      connection ??= await open(name);
      return task(connection);
    });

  async function read(db: SQLiteDatabase, owner: string): Promise<Item[]> {
    const rows = await db.getAllAsync<{ item: string }>('select item from outbox where owner = ? order by seq', owner);
    return rows.map(({ item }) => JSON.parse(item));
  }

  return {
    read: (owner) => inTurn((db) => read(db, owner)),
    update: (owner, revise) =>
      inTurn(async (db) => {
        const before = await read(db, owner);
        const after = revise(before);
        const { written, removed } = rowChanges(before, after);
        await db.withTransactionAsync(async () => {
          for (const { id } of removed) await db.runAsync('delete from outbox where owner = ? and id = ?', owner, id);
          for (const item of written) {
            await db.runAsync(
              'replace into outbox values (?, ?, ?, ?)',
              owner,
              item.id,
              item.seq,
              JSON.stringify(item),
            );
          }
        });
        return after;
      }),
  };
}
