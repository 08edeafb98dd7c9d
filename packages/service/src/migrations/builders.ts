import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

export type Schema = Kysely<unknown>['schema'];

export const required = (column: ColumnDefinitionBuilder) => column.notNull();
export const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
export const refersTo = (table: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(`${table}.id`);
export const mayReferTo = (table: string) => (column: ColumnDefinitionBuilder) => column.references(`${table}.id`);

/** Starts a table whose rows belong to a company. */
export const companyTable = (schema: Schema, name: string) =>
  schema.createTable(name).addColumn('companyId', 'text', refersTo('companies'));

export const index = (schema: Schema, table: string, ...columns: string[]) =>
  schema
    .createIndex(`${table}_by_${columns.join('_')}`)
    .on(table)
    .columns(columns);
