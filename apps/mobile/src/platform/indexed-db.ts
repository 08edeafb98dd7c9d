import { problem } from '@timekeeping/contract';
import { type IDBPDatabase, type OpenDBCallbacks, openDB } from 'idb';

/**
 * Returns a way to run a task on a connection of its own. Safari drops the connections of a tab in the background, and
 * an open one would block a newer tab's upgrade.
 */
export const openIndexedDb =
  (name: string, version: number, upgrade: OpenDBCallbacks<unknown>['upgrade']) =>
  async <Result>(task: (db: IDBPDatabase) => Promise<Result>): Promise<Result> => {
    const db = await openDB(name, version, { upgrade }).catch((error) =>
      Promise.reject(error.name === 'VersionError' ? problem('NEWER_DATA') : error),
    );
    return task(db).finally(() => db.close());
  };
