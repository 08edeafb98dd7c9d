import { type Database, type Db, sqliteDialect } from '@timekeeping/service';
import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';

const MAX_CACHED_STATEMENTS = 500;

export function connectSqlite(file: string, { readonly }: { readonly: boolean }): Db {
  const sqlite = new Sqlite(file, { readonly });
  if (!readonly) {
    sqlite.pragma('journal_mode = WAL');
    // In WAL mode anything less may forget an acknowledged punch when the power fails.
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('fullfsync = ON');
    // 16 MB of log. A page that many commits change is then copied into the database file once, not each time.
    sqlite.pragma('wal_autocheckpoint = 4000');
    sqlite.pragma('foreign_keys = ON');
    // In KiB, half the default. The system's own cache holds the rest, and punches are no slower for it.
    sqlite.pragma('cache_size = -8000');
    // Else what has been erased stays readable in the file's free space.
    sqlite.pragma('secure_delete = ON');
    // Each write in a shared commit has a savepoint, whose undo log would otherwise go to a file.
    sqlite.pragma('temp_store = MEMORY');
  }

  const statements = new Map<string, Sqlite.Statement>();
  function statementFor(sql: string) {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      statement = sqlite.prepare(sql);
      statements.set(sql, statement);
    }
    return statement;
  }

  return new Kysely<Database>({
    dialect: sqliteDialect({
      query(sql, parameters) {
        const statement = statementFor(sql);
        if (statement.reader) return { rows: statement.all(parameters) };
        return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
      },
      close: () => sqlite.close(),
    }),
  });
}
