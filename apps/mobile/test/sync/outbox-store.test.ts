import { openDB } from 'idb';
import { describe, expect, test } from 'vitest';
import { openOutboxStore } from '@/platform/outbox-store.web';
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

  test('each of two connections builds on what the other has stored', async () => {
    const open = DISKS[platform]();
    const [one, other] = [open(), open()];
    for (const store of [one, other, one, other]) await store.update('ana', append);
    expect((await one.read('ana')).map(({ seq }) => seq)).toEqual([1, 2, 3, 4]);
  });

  test('of many rows, the oldest go and one changes, and the rest stay as they were', async () => {
    const open = DISKS[platform]();
    const store = open();
    const rows = Array.from({ length: 450 }, (_, seq) => ({ id: `r${seq}`, seq }));
    await store.update('ana', () => rows);
    const revise = (all) => all.slice(150).map((row) => (row.seq === 300 ? { ...row, note: 'late' } : row));
    const revised = await store.update('ana', revise);
    expect(await open().read('ana')).toEqual(revise(rows));
    expect(await store.update('ana', (all) => [...all])).toBe(revised);
  });

  test('one user’s rows are changed and removed without touching another’s', async () => {
    const store = DISKS[platform]()();
    for (const owner of ['ana', 'ana', 'ben']) await store.update(owner, append);
    await store.update('ana', ([, second]) => [{ ...second, note: "Müller's 🚧" }]);
    expect(await store.read('ana')).toEqual([{ id: 'z99', seq: 2, note: "Müller's 🚧" }]);
    expect(await store.read('ben')).toEqual([{ id: 'z100', seq: 1 }]);
  });
});

test('a browser keeps the rows that it stored one to a record', async () => {
  const old = await openDB('earlier', 1, {
    upgrade: (db) => db.createObjectStore('outbox', { keyPath: ['owner', 'item.id'] }),
  });
  const rows = append(append([]));
  for (const item of rows) await old.put('outbox', { owner: 'ana', item });
  await old.put('outbox', { owner: 'ben', item: rows[0] });
  old.close();
  expect(await openOutboxStore('earlier').read('ana')).toEqual(rows);
  expect(await openOutboxStore('earlier').read('ben')).toEqual([rows[0]]);
});
