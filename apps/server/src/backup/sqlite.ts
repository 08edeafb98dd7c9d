import Sqlite from 'better-sqlite3';

function reading<Result>(file: string, read: (db: Sqlite.Database) => Result): Result {
  const db = new Sqlite(file, { readonly: true });
  try {
    return read(db);
  } finally {
    db.close();
  }
}

/** Copies one moment of the data without stopping writers, and without the free pages in which erased data lingers. */
export function copySqlite(file: string, to: string): void {
  reading(file, (db) => db.prepare('vacuum into ?').run(to));
  const verdict = reading(to, (db) => db.pragma('quick_check(1)', { simple: true }));
  if (verdict !== 'ok') throw new Error(`The database is damaged: ${verdict}`);
}
