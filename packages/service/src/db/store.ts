import type { Db } from './database.ts';

export type Lockable = 'company' | 'person' | 'people of company';

export interface Store {
  /** For reads. It sees only what is committed. */
  db: Db;
  /** Resolves once the body's changes are on disk. Operations call it through `write`. */
  transact<Result>(body: (db: Db) => Promise<Result>): Promise<Result>;
  lock(db: Db, what: Lockable, id: string): Promise<void>;
}
