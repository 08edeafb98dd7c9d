import { describe, expect, test } from 'vitest';
import { DISKS, PLATFORMS } from './disks';

const append = (rows) => [...rows, { id: `z${100 - rows.length}`, seq: rows.length + 1 }];

describe.each(PLATFORMS)('the outbox store of a %s', (platform) => {
  test('a change that throws stores nothing, and the next one works', async () => {
    const store = DISKS[platform]()();
    await expect(store.update('ana', () => JSON.parse('{'))).rejects.toThrow(SyntaxError);
    expect(await store.update('ana', append)).toHaveLength(1);
  });

  test('a change that fails halfway is undone', async () => {
    const store = DISKS[platform]()();
    const before = await store.update('ana', append);
    const unstorable = { id: 'b', seq: 3, toJSON: () => JSON.parse('{') };
    await expect(store.update('ana', () => [{ id: 'a', seq: 2 }, unstorable])).rejects.toThrow();
    expect(await store.read('ana')).toEqual(before);
  });

  test('changes made at once all count, and come back in order after a relaunch', async () => {
    const open = DISKS[platform]();
    const store = open();
    await Promise.all(Array.from({ length: 12 }, () => store.update('ana', append)));
    expect((await open().read('ana')).map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  });

  test('one user’s rows are changed and removed without touching another’s', async () => {
    const store = DISKS[platform]()();
    for (const owner of ['ana', 'ana', 'ben']) await store.update(owner, append);
    await store.update('ana', ([, second]) => [{ ...second, note: "Müller's 🚧" }]);
    expect(await store.read('ana')).toEqual([{ id: 'z99', seq: 2, note: "Müller's 🚧" }]);
    expect(await store.read('ben')).toEqual([{ id: 'z100', seq: 1 }]);
  });
});
