import { createORPCClient } from '@orpc/client';
import { onTestFinished } from 'vitest';
import { createHttpLink } from '@/data/http-link';
import { createServerProvider } from '@/data/server-provider';
import { createSession } from '@/data/session-store';
import { createLocks } from '@/platform/locks';
import { createOutbox } from '@/sync/outbox';
import { FIX, NETWORKS } from '../sync/device';

/** Stored keys hold the server's address, so it has one that outlasts its port. Requests go to the test's server. */
const ADDRESS = 'https://time.example.test';

/** The app's session and queues on `disk`. `memory` has its small values and its refresh tokens, as plain objects. */
export function launch(server, disk, memory = { values: {}, tokens: {} }) {
  const app = { memory, network: NETWORKS.down };
  async function send(request) {
    const { method, headers, url } = request;
    const body = (await request.text()) || undefined;
    return app.network(() => fetch(url.replace(ADDRESS, server.url), { method, headers, body }), url);
  }
  const tabs = { withLock: createLocks(), announce() {}, listen: () => () => {} };
  const keyValue = {
    get: (key) => memory.values[key] ?? null,
    set: (key, value) => Reflect.set(memory.values, key, value),
    remove: (key) => Reflect.deleteProperty(memory.values, key),
    watch: tabs.listen,
  };
  const tokens = {
    read: async (owner) => memory.tokens[owner],
    write: async (owner, token) => Reflect.set(memory.tokens, owner, token),
  };
  const createProvider = (address) => createServerProvider(address, { tabs, tokens, fetch: send });
  const session = createSession({ keyValue, tabs, ownServer: ADDRESS, createProvider });

  function outboxOf(owner, link, keepReceipts?) {
    const timing = { now: server.now, random: Math.random, after: () => () => {} };
    const ports = { owner, tabs, timing, keepReceipts, newId: () => crypto.randomUUID(), takeFix: async () => FIX };
    const outbox = createOutbox({ ...ports, api: createORPCClient(link), storage: disk.outbox });
    onTestFinished(outbox.close);
    return { ...outbox, owner, stored: () => disk.outbox.read(owner) };
  }

  return Object.assign(app, {
    session,
    ownOutbox() {
      const { owner, link } = session.store.getState().account;
      return outboxOf(owner, link, (receipts) => disk.receipts.put(owner, receipts));
    },
    kioskOutbox({ branchId, secret }) {
      const link = createHttpLink(ADDRESS, send, {});
      const call = (_path, input, options) => link.call(['kiosks', 'upload'], { ...input, secret }, options);
      return outboxOf(`kiosk ${ADDRESS} ${branchId}`, { call });
    },
  });
}
