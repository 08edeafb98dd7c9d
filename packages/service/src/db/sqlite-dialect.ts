import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

/** One open SQLite connection: better-sqlite3 on a server, expo-sqlite on a device. */
export interface SqliteConnection {
  query(sql: string, parameters: readonly unknown[]): Promise<QueryResult<unknown>> | QueryResult<unknown>;
  close(): Promise<unknown> | unknown;
}

/** SQLite can roll back a schema change, and saying so makes a migration all or nothing. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/**
 * Where the value of a bare `?` could change a plan, SQLite compiles the statement again each time that it runs, which
 * costs ten times what a short query does. The plus sign changes no value, and keeps the planner from looking at it.
 */
class PlanOnceCompiler extends SqliteQueryCompiler {
  protected override getCurrentParameterPlaceholder() {
    return '+?';
  }
}

export function sqliteDialect(sqlite: SqliteConnection): Dialect {
  const connection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) =>
      (await sqlite.query(sql, parameters)) as QueryResult<Row>,
    streamQuery() {
      throw new Error('Read long results in pages: a stream would hold the connection.');
    },
  };
  const run = (sql: string) => async () => void (await connection.executeQuery(CompiledQuery.raw(sql)));
  const nothing = async () => {};
  return {
    createAdapter: () => new TransactionalAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new PlanOnceCompiler(),
    createDriver: () => ({
      init: nothing,
      acquireConnection: async () => connection,
      releaseConnection: nothing,
      beginTransaction: run('begin'),
      commitTransaction: run('commit'),
      rollbackTransaction: run('rollback'),
      destroy: async () => void (await sqlite.close()),
    }),
  };
}
