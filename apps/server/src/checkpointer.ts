import Sqlite from 'better-sqlite3';

/** Copies the write-ahead log into the database file. It waits for nobody, and nobody waits for it. */
export default function checkpoint(file: string): void {
  const sqlite = new Sqlite(file, { fileMustExist: true });
  try {
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('fullfsync = ON');
    // SQLite flushes the file only if no commit came in meanwhile, which is likelier the second time.
    for (const _ of [1, 2]) sqlite.pragma('wal_checkpoint(passive)');
  } finally {
    sqlite.close();
  }
}
