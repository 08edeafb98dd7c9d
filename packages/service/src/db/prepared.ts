import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database.ts';

const placeholders = new Proxy({}, { get: (_, name) => Symbol(String(name)) });

/**
 * A query that is built and compiled once for each kind of database. Building costs more than SQLite takes to
 * answer, so the paths that every punch takes use this. `build` gets placeholders: it cannot branch on them.
 */
export function prepared<Params extends object, Row>(build: (db: Db, params: Params) => Compilable<Row>) {
  const compiled = new WeakMap<object, CompiledQuery<Row>>();
  return async (db: Db, params: Params): Promise<Row[]> => {
    const { adapter } = db.getExecutor();
    const query = compiled.get(adapter) ?? build(db, placeholders as Params).compile();
    compiled.set(adapter, query);
    const parameters = query.parameters.map((value) =>
      typeof value === 'symbol' ? params[value.description as keyof Params] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** The placeholders of the named columns, for a prepared insert. */
export function columnsOf<Row extends object, Name extends keyof Row>(row: Row, ...names: Name[]): Pick<Row, Name> {
  return Object.fromEntries(names.map((name) => [name, row[name]])) as Pick<Row, Name>;
}
