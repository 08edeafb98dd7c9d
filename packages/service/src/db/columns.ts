/** SQLite has no booleans, so both databases store 0 or 1. */
export type Bit = 0 | 1;
export const bit = (value: boolean | null | undefined): Bit => (value ? 1 : 0);

/** JSON text that remembers what it holds. */
export type Json<Value> = string & { readonly holds: Value };
export const toJson = <Value>(value: Value) => JSON.stringify(value) as Json<Value>;
export const fromJson = <Value>(json: Json<Value>): Value => JSON.parse(json);
