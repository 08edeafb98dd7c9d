import { statfsSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';

/** For the copy, its archive, and the punches that arrive meanwhile. */
const ROOM_PER_BYTE = 1.5;

/** A backup that filled the data's disk would stop punches. */
function checkRoom(file: string, folder: string): void {
  const { bavail, bsize } = statfsSync(folder);
  const needed = statSync(file).size * ROOM_PER_BYTE;
  if (bavail * bsize < needed) throw new Error(`A backup needs ${Math.ceil(needed / 1e6)} MB free on its disk.`);
}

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
  checkRoom(file, dirname(to));
  reading(file, (db) => {
    // The copy is temporary, and forcing it to disk would keep the server's commits waiting.
    db.pragma('synchronous = OFF');
    db.prepare('vacuum into ?').run(to);
  });
  const verdict = reading(to, (db) => db.pragma('quick_check(1)', { simple: true }));
  if (verdict !== 'ok') throw new Error(`The database is damaged: ${verdict}`);
}
