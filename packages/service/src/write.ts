import type { Instant } from '@timekeeping/rules';
import type { Notary } from './audit/notary.ts';
import type { Db } from './db/database.ts';
import type { Lockable } from './db/store.ts';
import type { ServiceEvent } from './events.ts';
import type { Service } from './ports.ts';

export interface Tx {
  db: Db;
  now: Instant;
  newId(): string;
  notary: Notary | undefined;
  /** Published once the transaction is on disk, and never if it fails. */
  emit(event: ServiceEvent): void;
  /** Makes other writers of this row wait for the commit. Take a company before its people. */
  lock(what: Lockable, id: string): Promise<void>;
}

type Writing = Pick<Service, 'store' | 'now' | 'newId' | 'notary'> & { events: Pick<Service['events'], 'publish'> };

/**
 * Makes every change. The body must await nothing but `tx`: on SQLite it holds up all other writers, and on
 * PostgreSQL it may run again after a deadlock. Hash and fetch before it.
 */
export async function write<Result>(service: Writing, body: (tx: Tx) => Promise<Result>): Promise<Result> {
  const { store } = service;
  let events: ServiceEvent[] = [];
  const result = await store.transact((db) => {
    events = [];
    const held = new Set<string>();
    return body({
      db,
      now: service.now(),
      newId: service.newId,
      notary: service.notary,
      emit: (event) => events.push(event),
      async lock(what, id) {
        if (held.has(what + id)) return;
        held.add(what + id);
        await store.lock(db, what, id);
      },
    });
  });
  for (const event of events) service.events.publish(event);
  return result;
}
