import type { Db } from './database.ts';
import type { Store } from './store.ts';

const DEADLOCK = '40P01';
const MAX_TRIES = 3;

export function createPostgresStore(db: Db): Store {
  return {
    db,
    async transact(body) {
      for (let tries = 1; ; tries++) {
        try {
          return await db.transaction().execute(body);
        } catch (error) {
          if (tries === MAX_TRIES || (error as { code?: string }).code !== DEADLOCK) throw error;
        }
      }
    },
    // Autovacuum frees the old rows in its own time.
    scrub: async () => true,
    compact: async () => true,
    async lock(tx, what, id) {
      const rows =
        what === 'company'
          ? tx.selectFrom('companies').select('id').where('id', '=', id)
          : tx
              .selectFrom('people')
              .select('id')
              .where(what === 'person' ? 'id' : 'companyId', '=', id)
              .orderBy('id');
      // A plain FOR UPDATE would also stop inserts that merely refer to the row.
      await rows.forNoKeyUpdate().execute();
    },
  };
}
