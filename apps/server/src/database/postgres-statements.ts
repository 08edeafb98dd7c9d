import pg from 'pg';

const USES_BEFORE_NAMING = 10;
/** Each takes memory in every connection, until that closes. */
const MAX_NAMED = 250;
const MAX_COUNTED = 2000;
/** Longer ones hold lists of values, and seldom come again in the same shape. */
const MAX_LENGTH = 2500;

const names = new Map<string, string>();
const uses = new Map<string, number>();

function nameOf(text: string): string | undefined {
  if (names.has(text) || names.size === MAX_NAMED || text.length > MAX_LENGTH) return names.get(text);
  if (uses.size === MAX_COUNTED) uses.clear();
  const count = (uses.get(text) ?? 0) + 1;
  uses.set(text, count);
  if (count === USES_BEFORE_NAMING) names.set(text, `frequent_${names.size}`);
  return names.get(text);
}

/** Names the statements that come often, so that PostgreSQL keeps their plans: planning is most of what a punch costs it. */
export class PreparingClient extends pg.Client {
  override query(...args: unknown[]): never {
    const [text, values] = args;
    const named = typeof text === 'string' && Array.isArray(values) && values.length > 0;
    return Reflect.apply(super.query, this, named ? args.with(0, { text, name: nameOf(text) }) : args) as never;
  }
}
