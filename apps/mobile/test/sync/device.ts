import { createORPCClient } from '@orpc/client';
import { onTestFinished } from 'vitest';
import { createServerProvider } from '@/data/server-provider';
import { createSession } from '@/data/session-store';
import { createLocks } from '@/platform/locks';
import { tokenStore as cookieTokens } from '@/platform/token-store.web';
import { viewClock } from '@/sync/clock-view';
import { createOutbox } from '@/sync/outbox';
import { DISKS } from './disks';

export const FIX = { lat: 40.41, lng: -3.7, accuracyM: 9, mocked: false };
export const never = () => new Promise(() => {});

/** What a network can do to a request. `send` passes it on to the server. */
export const NETWORKS = {
  up: (send) => send(),
  down: () => Promise.reject(new TypeError('fetch failed')),
  losesReplies: (send) => send().then(NETWORKS.down),
  portal: async () => new Response('<h1>Hotel Wi-Fi</h1>', { headers: { 'content-type': 'text/html' } }),
};

/**
 * A phone or a browser that talks to a real server. What outlives a process is here: the disk, the keychain or the
 * cookie, and the clock. Timers fire only when a test says so.
 */
export function createDevice(platform, server) {
  const openStore = DISKS[platform]();
  const withLock = createLocks();
  const values = new Map();
  const keychain = new Map();
  const listeners = new Set();
  const phoneTokens = {
    inCookie: false,
    read: async (owner) => keychain.get(owner),
    write: async (owner, token) => void keychain.set(owner, token),
    clear: async () => keychain.clear(),
  };
  const device = {
    values,
    cookie: '',
    network: NETWORKS.up,
    requests: [],
    clockAheadMs: 0,
    diskFull: false,
    takeFix: async () => FIX,
    receiptStore: undefined,
    /** Called before and after each of the app's dealings with the disk and the network. */
    atEachStep: (_tab) => {},
    launch,
  };

  async function send(request, init) {
    if (device.cookie) request.headers.set('cookie', device.cookie);
    const response = await fetch(request, init);
    for (const cookie of response.headers.getSetCookie()) [device.cookie] = cookie.split(';');
    return response;
  }

  /** Starts the app, or opens another tab of it. */
  function launch() {
    const death = Promise.withResolvers();
    const timers = new Set();
    let outbox = null;
    const tab = { alive: true, died: death.promise, timers, snapshot: undefined };

    // Nothing that a killed process was waiting for ever comes back to it.
    async function step(action) {
      device.atEachStep(tab);
      if (!tab.alive) await never();
      const [outcome] = await Promise.allSettled([action()]);
      device.atEachStep(tab);
      if (!tab.alive) await never();
      return outcome.status === 'fulfilled' ? outcome.value : Promise.reject(outcome.reason);
    }

    function announce(topic) {
      for (const other of listeners) {
        if (other.tab !== tab && other.topic === topic) setImmediate(() => other.tab.alive && other.listener());
      }
    }
    function listen(topic, listener) {
      const entry = { tab, topic, listener };
      listeners.add(entry);
      return () => listeners.delete(entry);
    }
    const tabs = {
      announce,
      listen,
      withLock: (name, task) => step(() => withLock(name, () => Promise.race([step(task), tab.died]))),
    };
    const keyValue = {
      get: (key) => values.get(key) ?? null,
      set: (key, value) => values.set(key, value) && announce('storage'),
      remove: (key) => values.delete(key) && announce('storage'),
      keys: () => [...values.keys()],
      watch: (listener) => listen('storage', listener),
    };
    const store = openStore();
    const storage = {
      read: (owner) => step(() => store.read(owner)),
      update: (owner, revise) =>
        step(() => (device.diskFull ? Promise.reject(new Error('Disk full')) : store.update(owner, revise))),
    };
    const timing = {
      now: () => server.now() + device.clockAheadMs,
      random: () => 0.5,
      after(ms, task) {
        const timer = { ms, task };
        timers.add(timer);
        return () => timers.delete(timer);
      },
    };
    const http = {
      tabs,
      tokens: platform === 'browser' ? cookieTokens : phoneTokens,
      fetch: (request, init) =>
        step(() => {
          const path = new URL(request.url).pathname.replace('/api/v1', '');
          device.requests.push(path);
          return device.network(() => send(request, init), path, request);
        }),
    };
    const createProvider = (address) => createServerProvider(address, http);
    const session = createSession({ keyValue, tabs, ownServer: server.url, createProvider });

    function followAccount({ account }, was) {
      if (account === was?.account) return;
      outbox?.close();
      if (!account) return;
      const api = createORPCClient(account.link);
      const takeFix = (request) => step(() => device.takeFix(request));
      const keepReceipts = device.receiptStore && ((all) => step(() => device.receiptStore.put(account.owner, all)));
      outbox = createOutbox({
        ...account,
        api,
        storage,
        tabs,
        timing,
        takeFix,
        keepReceipts,
        newId: () => crypto.randomUUID(),
      });
      Object.assign(tab, { api, outbox });
    }
    followAccount(session.store.getState());
    session.store.subscribe(followAccount);

    const items = () => outbox.items.getState().items;
    onTestFinished(() => tab.kill());
    return Object.assign(tab, {
      session,
      keyValue,
      items,
      states: () => items().map(({ delivery }) => delivery.state),
      view: (place) => viewClock(tab.snapshot, items(), place.companyId),
      punch: (place, type, options) => outbox.punch(place, tab.snapshot, type, options),
      async refreshClock(place) {
        tab.snapshot = await outbox.fetchClock(place.membershipId);
      },
      /** Lets a fix that has come be stored, and then waits for an upload to succeed or fail. */
      async sync() {
        await new Promise(setImmediate);
        await step(() => store.read(''));
        await outbox.syncNow();
      },
      kill() {
        tab.alive = false;
        death.resolve();
      },
    });
  }

  return device;
}
