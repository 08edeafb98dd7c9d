import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { KeyValue } from '@/platform/ports';
import { isRefusal } from './errors';
import type { Session } from './session-store';

const PREFIX = 'cache';
/** Raise it when the answer of a kept query changes shape. */
const VERSION = 1;
/** A browser gives the whole origin about five million. */
const MAX_CHARACTERS = 1_000_000;

type Keep = 'always' | 'recent';

/** Spread into a query's options to have it offline. The oldest such answers make room for newer ones. */
export const keptOffline = { gcTime: Number.POSITIVE_INFINITY, meta: { keep: 'recent' satisfies Keep } };
/** For the few answers that punching needs. */
export const alwaysKeptOffline = { ...keptOffline, meta: { keep: 'always' satisfies Keep } };

interface Entry {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
  keep: unknown;
}

/** Keeps the opted-in answers of the signed-in user on the device, and leaves nothing of one user for the next. */
export function connectOfflineCache(client: QueryClient, session: Session['store'], keyValue: KeyValue): void {
  const cache = client.getQueryCache();
  /** The sizes of the entries that may be dropped, oldest first. */
  const sizes = new Map<string, number>();
  let ownPrefix: string | null = null;

  function forget(key: string): void {
    sizes.delete(key);
    keyValue.remove(key);
  }

  function save(key: string, { queryKey, state, meta }: Query): void {
    const entry: Entry = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt, keep: meta?.keep };
    const text = JSON.stringify(entry);
    if (text.length > MAX_CHARACTERS) {
      forget(key);
      return;
    }
    sizes.delete(key);
    if (entry.keep === 'recent') sizes.set(key, text.length);
    let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    for (const [oldest, size] of sizes) {
      if (total <= MAX_CHARACTERS) break;
      total -= size;
      forget(oldest);
    }
    try {
      keyValue.set(key, text);
    } catch {
      // A full disk must not fail the query that was just answered.
      forget(key);
    }
  }

  function restore(prefix: string | null): void {
    const own: (Entry & { key: string; size: number })[] = [];
    for (const key of keyValue.keys().filter((name) => name.startsWith(PREFIX))) {
      const text = prefix && key.startsWith(prefix) ? keyValue.get(key) : null;
      if (text) own.push({ ...JSON.parse(text), key, size: text.length });
      else keyValue.remove(key);
    }
    for (const { key, size, queryKey, data, updatedAt, keep } of own.sort((a, b) => a.updatedAt - b.updatedAt)) {
      if (keep === 'recent') sizes.set(key, size);
      const query = cache.build(client, client.defaultQueryOptions({ ...keptOffline, queryKey, meta: { keep } }));
      query.setState({ data, dataUpdatedAt: updatedAt, status: 'success', isInvalidated: true });
    }
  }

  function switchTo(owner: string | undefined): void {
    // A reset, unlike a removal, also drops the answer on its way and tells the screens that show the query.
    for (const query of cache.getAll()) {
      query.reset();
      if (query.getObserversCount() === 0) cache.remove(query);
    }
    client.getMutationCache().clear();
    sizes.clear();
    ownPrefix = owner ? `${PREFIX}${VERSION} ${owner} ` : null;
    restore(ownPrefix);
  }

  cache.subscribe((event) => {
    if (event.type !== 'updated' || !ownPrefix || !event.query.meta?.keep) return;
    const key = ownPrefix + event.query.queryHash;
    if (event.action.type === 'success') save(key, event.query);
    if (event.action.type === 'error' && isRefusal(event.action.error)) forget(key);
  });

  switchTo(session.getState().account?.owner);
  session.subscribe(({ account, expired }, was) => {
    if (account !== was.account) switchTo(account?.owner);
    if (account && !expired && (account !== was.account || was.expired)) client.invalidateQueries();
  });
}
