import type { SQLiteDatabase } from 'expo-sqlite';
import type { OutboxStore, Row } from './ports';
import { rowChanges } from './row-changes';
import { openSqliteFile } from './sqlite-file';

const MIGRATIONS = [
  `create table outbox (
    owner text not null, id text not null, seq integer not null, item text not null, primary key (owner, id)
  ) strict`,
];

export function openOutboxStore<Item extends Row>(name: string): OutboxStore<Item> {
  const inTurn = openSqliteFile(name, MIGRATIONS);
  const lastSeen = new Map<string, readonly Item[]>();
  let seenVersion: number | undefined;

  // A lead's device keeps tens of thousands of punches, so they are read again only after another connection's commit.
  async function read(db: SQLiteDatabase, owner: string): Promise<readonly Item[]> {
    const version = (await db.getFirstAsync<{ data_version: number }>('pragma data_version'))?.data_version;
    if (version !== seenVersion) lastSeen.clear();
    seenVersion = version;
    const seen = lastSeen.get(owner);
    if (seen) return seen;
    const rows = await db.getAllAsync<{ item: string }>('select item from outbox where owner = ? order by seq', owner);
    const items = rows.map(({ item }) => JSON.parse(item));
    lastSeen.set(owner, items);
    return items;
  }

  return {
    read: (owner) => inTurn((db) => read(db, owner)),
    update: (owner, revise) =>
      inTurn(async (db) => {
        const before = await read(db, owner);
        const after = revise(before);
        const { written, removed } = rowChanges(before, after);
        if (written.length + removed.length === 0) return before;
        lastSeen.delete(owner);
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
        lastSeen.set(owner, after);
        return after;
      }),
  };
}
