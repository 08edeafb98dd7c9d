import type { Db } from './database.ts';

export type Lockable = 'company' | 'person' | 'people of company';

export interface Store {
  /** For reads. It sees only what is committed. */
  db: Db;
  /** Resolves once the body's changes are on disk. Operations call it through `write`. */
  transact<Result>(body: (db: Db) => Promise<Result>): Promise<Result>;
  lock(db: Db, what: Lockable, id: string): Promise<void>;
  /** Clears what has been erased out of the database's log. False while a long read still needs it. */
  scrub(): Promise<boolean>;
  /** Rewrites the database with nothing but its rows. That holds up everything, so a large one needs `mayPause`. */
  compact(mayPause: boolean): Promise<boolean>;
}
