import { CompiledQuery } from 'kysely';
import type { Db } from './database.ts';
import { holdConnection } from './prepared.ts';
import { emptyLog, rewriteFile } from './sqlite-scrub.ts';
import type { Store } from './store.ts';

interface Waiting {
  body(db: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Bounds how long one commit keeps reads waiting. */
const MAX_BODIES_PER_COMMIT = 64;

const BEGIN = CompiledQuery.raw('begin immediate');
const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');
const SAVEPOINT = CompiledQuery.raw('savepoint body');
const UNDO = CompiledQuery.raw('rollback to body');
const RELEASE = CompiledQuery.raw('release body');

/** Runs the bodies one at a time, each in a savepoint, and answers none of them before the shared commit. */
async function commitTogether(db: Db, batch: Waiting[]) {
  const connection = await holdConnection(db);
  const answers: (() => void)[] = [];
  await connection.executeQuery(BEGIN);
  try {
    for (const { body, resolve, reject } of batch) {
      await connection.executeQuery(SAVEPOINT);
      try {
        const result = await body(db);
        answers.push(() => resolve(result));
      } catch (error) {
        // A full disk ends the whole transaction, savepoint and all. Its error is the one to report.
        await connection.executeQuery(UNDO).catch(() => Promise.reject(error));
        answers.push(() => reject(error));
      }
      await connection.executeQuery(RELEASE);
    }
    await connection.executeQuery(COMMIT);
  } catch (error) {
    await connection.executeQuery(ROLLBACK).catch(() => {});
    throw error;
  }
  for (const answer of answers) answer();
}

/**
 * SQLite has one writer and each commit waits for the disk, so writes that arrive together share a commit.
 * `reader` may be `writer` itself: reads then wait for the commit. `defer` lets more requests arrive first.
 */
export function createSqliteStore(writer: Db, reader: Db, defer: (run: () => void) => void): Store {
  const queue: Waiting[] = [];
  let draining = false;

  /** Waits for no time, only for the requests that came in while the last ones were being read. */
  function gather(before = 0) {
    defer(() => (queue.length > before && queue.length < MAX_BODIES_PER_COMMIT ? gather(queue.length) : drain()));
  }

  async function drain() {
    const batch = queue.splice(0, MAX_BODIES_PER_COMMIT);
    try {
      await writer.connection().execute((db) => commitTogether(db, batch));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    draining = queue.length > 0;
    if (draining) gather();
  }

  return {
    db: reader,
    transact: <Result>(body: (db: Db) => Promise<Result>) =>
      new Promise<Result>((resolve, reject) => {
        queue.push({ body, resolve: resolve as Waiting['resolve'], reject });
        if (!draining) gather();
        draining = true;
      }),
    lock: async () => {},
    scrub: () => writer.connection().execute(emptyLog),
    compact: (mayPause) => writer.connection().execute((db) => rewriteFile(db, mayPause)),
  };
}
