import type { Row } from './ports';

export function rowChanges<Item extends Row>(before: readonly Item[], after: readonly Item[]) {
  // Most changes are to the last few of thousands of rows.
  let same = 0;
  while (same < before.length && before[same] === after[same]) same++;
  const [was, is] = [before.slice(same), after.slice(same)];
  const untouched = new Set(was);
  const keptIds = new Set(is.map(({ id }) => id));
  return {
    written: is.filter((item) => !untouched.has(item)),
    removed: was.filter(({ id }) => !keptIds.has(id)),
  };
}
