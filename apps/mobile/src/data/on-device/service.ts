import { createRouterClient } from '@orpc/server';
import { type Api, problem } from '@timekeeping/contract';
import {
  type Credentials,
  createEventBus,
  createSqliteStore,
  type Database,
  type Files,
  JOBS,
  loadDataEpoch,
  migrate,
  router,
  type Service,
  type SqliteConnection,
  type Store,
  sqliteDialect,
  TASKS,
  type TaskRunner,
} from '@timekeeping/service';
import { Kysely } from 'kysely';
import { parse, v7 } from 'uuid';
import type { KeyValue } from '@/platform/ports';
import { DEVICE_USER } from './identity';

const SESSION_ID = 'device-session';

interface Ports {
  sqlite: SqliteConnection;
  keyValue: KeyValue;
  now(): number;
  randomId(): string;
}

/** Nothing is signed or hashed here, so whatever needs a password or a secret link is refused. */
const noCredentials = new Proxy({} as Credentials, {
  get() {
    throw problem('NOT_PERMITTED');
  },
});

/** One person's CSV is a few kilobytes of text. */
function textFiles(keyValue: KeyValue): Files {
  const keyOf = (id: string) => `device.file ${id}`;
  return {
    async write(id, chunks) {
      let text = '';
      for await (const chunk of chunks) {
        if (typeof chunk !== 'string') throw new Error('Only text files can be made on a device');
        text += chunk;
      }
      keyValue.set(keyOf(id), text);
    },
    async open(id, { name, type }) {
      const text = keyValue.get(keyOf(id));
      return text === null ? null : new File([text], name, { type });
    },
    remove: async (id) => keyValue.remove(keyOf(id)),
  };
}

const seatDeviceUser = (store: Store, createdAt: number) =>
  store.transact(async (db) => {
    await db
      .insertInto('users')
      .values({ ...DEVICE_USER, isOperator: 1, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await db
      .insertInto('sessions')
      .values({ id: SESSION_ID, userId: DEVICE_USER.id, tokenHash: '', createdAt, refreshedAt: createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });

/** The server's own operations over the device's database, called as its one user. */
export async function startDeviceService({ sqlite, keyValue, now, randomId }: Ports): Promise<Api> {
  const db = new Kysely<Database>({ dialect: sqliteDialect(sqlite) });
  await migrate(db);
  // Not a timer: Android holds those back while the app is in the background.
  const store = createSqliteStore(db, db, queueMicrotask);
  await seatDeviceUser(store, now());

  let seq = 0;
  const files = textFiles(keyValue);
  const service: Service = {
    store,
    files,
    now,
    events: createEventBus(),
    credentials: noCredentials,
    runTask: ((name, input) => TASKS[name]({ db, files }, input as never)) as TaskRunner,
    newId: () => v7({ msecs: now(), seq: seq++, random: parse(randomId()) }),
    dataEpoch: await loadDataEpoch(store, randomId()),
    settings: { publicUrl: '', signUpOpen: false },
  };
  await JOBS.oldExports.run(service);

  // No loop drains the battery: what has fallen due is done when a screen next asks for something.
  async function context() {
    for (const job of [JOBS.days, JOBS.exports]) await job.run(service).catch(console.warn);
    return { service, sessionId: SESSION_ID, address: '' };
  }
  return createRouterClient(router, { context });
}
