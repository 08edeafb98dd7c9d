import type { Row } from './ports';

export function rowChanges<Item extends Row>(before: readonly Item[], after: readonly Item[]) {
  const untouched = new Set(before);
  const keptIds = new Set(after.map(({ id }) => id));
  return {
    written: after.filter((item) => !untouched.has(item)),
    removed: before.filter(({ id }) => !keptIds.has(id)),
  };
}
