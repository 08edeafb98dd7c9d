import { workerData } from 'node:worker_threads';
import {
  createSqliteStore,
  type Outage,
  outageOf,
  type PunchOrder,
  type Recorded,
  recordPunches,
  type ServiceEvent,
  write,
} from '@timekeeping/service';
import { v7 as uuid } from 'uuid';
import { connectSqlite } from './database/sqlite.ts';
import { openNotary } from './evidence/notary.ts';

export interface Batch {
  orders: PunchOrder[];
  /** The server's clock, which need not be the machine's. */
  now: number;
}

export interface Outcomes {
  /** An error loses its `code` between threads, so the outage that it is goes beside it. */
  results: ({ recorded: Recorded } | { error: Error; outage: Outage | undefined })[];
  events: ServiceEvent[];
}

const db = connectSqlite(workerData.file, { readonly: false });
const store = createSqliteStore(db, db, queueMicrotask);
const notary = await openNotary(db, workerData.secretKey);

export default async function record({ orders, now }: Batch): Promise<Outcomes> {
  const events: ServiceEvent[] = [];
  const publish = (event: ServiceEvent) => void events.push(event);
  const service = { store, notary, now: () => now, newId: () => uuid(), events: { publish } };
  const results = orders.map((order) =>
    write(service, (tx) => recordPunches(tx, order)).then(
      (recorded) => ({ recorded }),
      (error) => ({ error: new Error(error.message), outage: outageOf(error) }),
    ),
  );
  return { results: await Promise.all(results), events };
}
