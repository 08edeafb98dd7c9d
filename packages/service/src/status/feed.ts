import { scopeOf } from '@timekeeping/rules';
import type { Standing } from '../access/standing.ts';
import { createBell } from '../bell.ts';
import type { EventBus } from '../events.ts';
import type { Service } from '../ports.ts';
import { createBoard } from './board.ts';

/** Punches that come within this time of a read share the next one. */
const COALESCE_MS = 200;
/** How soon a status that time alone changes is noticed. */
const TICK_MS = 1000;

// Full reads are spaced by the size of the scope and the number of feeds, so they stay a small share of the server's time.
const sweepGapMs = (members: number, feeds: number) => Math.max(3000, members, feeds * 50);
const rosterGapMs = (members: number) => members / 5;
const staggerMs = (feeds: number) => Math.random() * feeds * 10;

export interface Reader {
  /** First called after a read that began after the reader joined. */
  hear(changedIds: string[]): void;
  fail(error: unknown): void;
}

/** The same for all who see the same members. */
export function scopeKeyOf({ companyId, personId, seats, auditor }: Standing): string {
  if (auditor) return auditor.branchId ?? companyId;
  const { everyone, teamIds, departmentIds } = scopeOf(seats);
  return everyone ? companyId : [personId, ...teamIds.sort(), ...departmentIds.sort()].join(' ');
}

type Join = (reader: Reader) => { board: ReturnType<typeof createBoard>; leave(): void };

/**
 * Keeps a board up to date for as long as it has readers. It reads the whole scope for a new reader unless it has
 * only just done so, after a change of the roster, and now and then to find what other servers wrote.
 */
function startFeed(service: Service, standing: Standing, feeds: Map<string, Join>): Join {
  const bell = createBell();
  const board = createBoard(service, standing, bell.ring);
  const readers = new Set<Reader>();
  const newcomers = new Set<Reader>();
  let rosterChanged = false;
  let rosterIsRead = false;
  let lastFullRead = 0;
  let nextFullRead = 0;

  const unsubscribe = service.events.subscribe(() => {
    rosterChanged = true;
    rosterIsRead = false;
    const soonest = Math.max(performance.now(), lastFullRead + rosterGapMs(board.size()));
    nextFullRead = Math.min(nextFullRead, soonest + staggerMs(feeds.size));
    bell.ring();
  }, standing.companyId);

  async function turn() {
    const waiting = new Set(newcomers);
    // After a change of the roster each reader checks its own scope, even if none of its members changed.
    const wakeAll = rosterChanged;
    rosterChanged = false;
    const isFresh = rosterIsRead && performance.now() < lastFullRead + rosterGapMs(board.size());
    const readAll = (waiting.size > 0 && !isFresh) || performance.now() >= nextFullRead;
    if (readAll) {
      rosterIsRead = true;
      lastFullRead = performance.now();
      nextFullRead = lastFullRead + sweepGapMs(board.size(), feeds.size) + staggerMs(feeds.size);
    }
    const changed = await (readAll ? board.readAll() : board.readOutdated());
    for (const reader of waiting) newcomers.delete(reader);
    for (const reader of readers) {
      if (waiting.has(reader) || (!newcomers.has(reader) && (wakeAll || changed.length > 0))) reader.hear(changed);
    }
  }

  async function run() {
    try {
      await bell.sleep(TICK_MS);
      while (readers.size > 0) {
        await turn();
        await new Promise((resolve) => setTimeout(resolve, COALESCE_MS));
        await bell.sleep(Math.max(0, Math.min(TICK_MS - COALESCE_MS, nextFullRead - performance.now())));
      }
    } catch (error) {
      for (const reader of readers) reader.fail(error);
    } finally {
      feeds.delete(scopeKeyOf(standing));
      unsubscribe();
      board.close();
    }
  }
  run();

  return function join(reader) {
    readers.add(reader);
    newcomers.add(reader);
    bell.ring();
    function leave() {
      readers.delete(reader);
      newcomers.delete(reader);
      bell.ring();
    }
    return { board, leave };
  };
}

const feedsOf = new WeakMap<EventBus, Map<string, Join>>();

/** Hubs with the same scope share one feed, so a hundred admins cost the database as much as one. */
export function joinFeed(service: Service, standing: Standing, reader: Reader) {
  const feeds = feedsOf.get(service.events) ?? new Map<string, Join>();
  feedsOf.set(service.events, feeds);
  const key = scopeKeyOf(standing);
  const join = feeds.get(key) ?? startFeed(service, standing, feeds);
  feeds.set(key, join);
  return join(reader);
}
