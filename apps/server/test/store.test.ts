import { execFileSync } from 'node:child_process';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { openStore, sqliteFileIn } from '../src/database/open.ts';
import { freshData } from './support/index.ts';

async function emptyStore() {
  const data = await freshData();
  const location = { dataDir: data.dataDir, databaseUrl: data.DATABASE_URL };
  const store = await openStore(location);
  onTestFinished(() => store.close().then(data.remove));
  const insert = (db, key: string) =>
    db.insertInto('failed_attempts').values({ key, count: 1, expiresAt: 0 }).execute();
  const keys = async () =>
    (await store.db.selectFrom('failed_attempts').select('key').orderBy('key').execute()).map(({ key }) => key);
  return { store, location, insert, keys };
}

it('undoes a failed write alone, though others share its commit', async () => {
  const { store, insert, keys } = await emptyStore();
  const outcomes = await Promise.allSettled([
    store.transact((db) => insert(db, 'a')),
    store.transact((db) => insert(db, 'b').then(() => Promise.reject(new Error('changed its mind')))),
    store.transact((db) => insert(db, 'c').then(() => insert(db, 'c'))),
    store.transact((db) => insert(db, 'd')),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected', 'fulfilled']);
  expect(await keys()).toEqual(['a', 'd']);
});

it('shows a write to no reader before its commit, and to every reader once it is answered', async () => {
  const { store, insert, keys } = await emptyStore();
  const seenMeanwhile = await store.transact((db) => insert(db, 'a').then(keys));
  expect([seenMeanwhile, await keys()]).toEqual([[], ['a']]);
});

it.skipIf(process.env.TEST_POSTGRES_URL)(
  'waits for the disk, and answers nobody in a commit that a full disk ends',
  async () => {
    const { store, insert, keys } = await emptyStore();
    const pragma = (text: string) =>
      store.transact(async (db) => (await sql.raw(`pragma ${text}`).execute(db)).rows[0]);
    expect(await pragma('synchronous')).toEqual({ synchronous: 2 });

    await pragma('max_page_count = 1');
    const writes = ['a', 'b'.repeat(1_000_000), 'c'].map((key) =>
      store.transact((db) => insert(db, key)).then(() => key),
    );
    const answered = (await Promise.allSettled(writes)).flatMap((outcome) => outcome.value ?? []);
    expect(await keys()).toEqual(answered);
    await expect(writes[1]).rejects.toThrow(/full/);

    await pragma('max_page_count = 100000');
    await store.transact((db) => insert(db, 'later'));
    expect(await keys()).toContain('later');
  },
);

it.skipIf(process.env.TEST_POSTGRES_URL)('copies a busy log into the file long before it is full', async () => {
  const { store, location, insert, keys } = await emptyStore();
  await store.transact((db) => insert(db, 'the first write'));
  await Promise.all(Array.from({ length: 300 }, (_, index) => store.transact((db) => insert(db, `more ${index}`))));
  // Read by another process: closing the file here would drop SQLite's locks on it.
  const file = () => execFileSync('cat', [sqliteFileIn(location.dataDir)], { maxBuffer: 1e8 });
  await expect.poll(() => file().includes('the first write'), { timeout: 20_000 }).toBe(true);
  expect(await keys()).toHaveLength(301);
});

it('refuses data from a newer version, clearly', async () => {
  const { store, location } = await emptyStore();
  await store.transact((db) =>
    sql`insert into kysely_migration values ('9999-later', '2999-01-01T00:00:00.000Z')`.execute(db),
  );
  await expect(openStore(location)).rejects.toThrow(/newer version of Timekeeping/);
});
