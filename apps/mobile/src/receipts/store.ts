import { openSqliteFile } from '@/platform/sqlite-file';
import type { ReceiptStore } from './kept';

const MIGRATIONS = [
  `create table receipts (
    owner text not null, at integer not null, jws text not null, facts text not null, unique (owner, at, jws)
  ) strict`,
];

export function openReceiptStore(name: string): ReceiptStore {
  const inTurn = openSqliteFile(name, MIGRATIONS);
  return {
    put: (owner, receipts) =>
      inTurn((db) =>
        db.withTransactionAsync(async () => {
          for (const { at, jws, ...facts } of receipts) {
            await db.runAsync('replace into receipts values (?, ?, ?, ?)', owner, at, jws, JSON.stringify(facts));
          }
        }),
      ),
    read: (owner, { from, to }, limit = -1) =>
      inTurn(async (db) => {
        const rows = await db.getAllAsync<{ at: number; jws: string; facts: string }>(
          'select at, jws, facts from receipts where owner = ? and at >= ? and at < ? order by at desc limit ?',
          ...[owner, from, to, limit],
        );
        return rows.map(({ at, jws, facts }) => ({ at, jws, ...JSON.parse(facts) }));
      }),
    count: (owner) =>
      inTurn(async (db) => {
        const sql = 'select count(*) as total from receipts where owner = ?';
        return (await db.getFirstAsync<{ total: number }>(sql, owner))?.total ?? 0;
      }),
  };
}
