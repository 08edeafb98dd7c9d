import { type Compilable, type CompiledQuery, type DatabaseConnection, sql } from 'kysely';
import type { Db } from './database.ts';

const placeholders = new Proxy({}, { get: (_, name) => Symbol(String(name)) });

/** The connection under each `Db` that a transaction holds for itself. */
const held = new WeakMap<Db, DatabaseConnection>();

/** Lets prepared queries skip Kysely's queue for the connection, whose promises cost as much as a short query does. */
export async function holdConnection(db: Db): Promise<DatabaseConnection> {
  const connection = await db.getExecutor().provideConnection(async (own) => own);
  held.set(db, connection);
  return connection;
}

function template<Row>({ sql, query, queryId, parameters }: CompiledQuery<Row>) {
  const names = parameters.map((value) => (typeof value === 'symbol' ? value.description : undefined));
  return (params: object): CompiledQuery<Row> => ({
    sql,
    query,
    queryId,
    parameters: names.map((name, index) => (name ? params[name as keyof object] : parameters[index])),
  });
}

function runnerOf<Params extends object, Row>(build: (db: Db, params: Params) => Compilable<Row>) {
  const templates = new WeakMap<object, (params: Params) => CompiledQuery<Row>>();
  return (db: Db, params: Params) => {
    const { adapter } = db.getExecutor();
    let fill = templates.get(adapter);
    if (!fill) {
      fill = template(build(db, placeholders as Params).compile());
      templates.set(adapter, fill);
    }
    return (held.get(db) ?? db).executeQuery<Row>(fill(params));
  };
}

/**
 * A query that is built and compiled once for each kind of database. Building costs more than SQLite takes to
 * answer, so the paths that every punch takes use this. `build` gets placeholders: it cannot branch on them.
 */
export function prepared<Params extends object, Row>(build: (db: Db, params: Params) => Compilable<Row>) {
  const run = runnerOf(build);
  return async (db: Db, params: Params): Promise<Row[]> => (await run(db, params)).rows;
}

/** Like `prepared`, for a statement that may change nothing. It tells whether it did, for less than `returning` costs. */
export function preparedChange<Params extends object>(build: (db: Db, params: Params) => Compilable) {
  const run = runnerOf(build);
  return async (db: Db, params: Params): Promise<boolean> => Boolean((await run(db, params)).numAffectedRows);
}

/** The named columns of a row, or their placeholders for a prepared insert. */
export function columnsOf<Row extends object, Name extends keyof Row>(row: Row, ...names: Name[]): Pick<Row, Name> {
  const columns = {} as Pick<Row, Name>;
  for (const name of names) columns[name] = row[name];
  return columns;
}

/** For an upsert: the named columns as its insert offered them, so that no value is sent twice. */
export const asOffered = (names: readonly string[]) =>
  Object.fromEntries(names.map((name) => [name, sql.ref<never>(`excluded.${name}`)]));
