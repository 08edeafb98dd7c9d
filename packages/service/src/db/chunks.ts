/** Slices for `in (…)` lists and multi-row inserts, which both databases limit. */
export function* chunksOf<Item>(items: readonly Item[], size = 500): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Slices in which the work adds up to no more than `limit`, unless one item alone is over it. */
export function* batchesOf<Item>(items: Iterable<Item>, workOf: (item: Item) => number, limit: number) {
  let batch: Item[] = [];
  let work = 0;
  for (const item of items) {
    if (batch.length > 0 && work + workOf(item) > limit) {
      yield batch;
      [batch, work] = [[], 0];
    }
    batch.push(item);
    work += workOf(item);
  }
  if (batch.length > 0) yield batch;
}
