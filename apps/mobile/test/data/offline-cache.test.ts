import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { alwaysKeptOffline, connectOfflineCache, keptOffline } from '@/data/offline-cache';
import { NETWORKS } from '../sync/device';
import { atWork } from '../sync/workplace';

function cacheOf(tab) {
  const client = new QueryClient();
  connectOfflineCache(client, tab.session.store, tab.keyValue);
  return client;
}
const meOf = (tab) => ({ ...alwaysKeptOffline, queryKey: ['me'], queryFn: () => tab.api.accounts.me() });
const keysOf = (client) => client.getQueriesData({}).map(([[name]]) => name);

test('only the answers that opt in are there after a relaunch, also when their last refresh failed', async () => {
  const { device, tab, ana } = await atWork('phone');
  const client = cacheOf(tab);
  await client.fetchQuery(meOf(tab));
  await client.fetchQuery({ queryKey: ['team'], queryFn: () => 'Not kept' });
  device.network = NETWORKS.down;
  await expect(client.fetchQuery(meOf(tab))).rejects.toThrow('cannot be reached');
  const relaunched = cacheOf(device.launch());
  expect(keysOf(relaunched)).toEqual(['me']);
  expect(relaunched.getQueryData(['me']).user.email).toBe(ana.credentials.email);
});

test('an answer that the server now refuses is no longer kept', async () => {
  const { device, tab, ana, owner } = await atWork('phone');
  const client = cacheOf(tab);
  const fetchDays = ({ membershipId }) =>
    client.fetchQuery({ ...keptOffline, queryKey: ['days'], queryFn: () => tab.api.history.days({ membershipId }) });
  await fetchDays(ana);
  await expect(fetchDays(owner)).rejects.toThrow();
  expect(keysOf(cacheOf(device.launch()))).toEqual([]);
});

test('the oldest records make room, and what punching needs stays', async () => {
  const { device, tab } = await atWork('phone');
  const client = cacheOf(tab);
  await client.fetchQuery(meOf(tab));
  for (const [name, size] of Object.entries({ a: 4e5, b: 4e5, c: 4e5, huge: 2e6 })) {
    await client.fetchQuery({ ...keptOffline, queryKey: [name], queryFn: () => 'x'.repeat(size) });
  }
  expect(keysOf(cacheOf(device.launch())).sort()).toEqual(['b', 'c', 'me']);
});

test('sign-out leaves nothing of the user on an open screen or in the device’s store', async () => {
  const { device, tab, ana } = await atWork('browser');
  const client = cacheOf(tab);
  await client.fetchQuery(meOf(tab));
  const screen = new QueryObserver(client, { ...meOf(tab), enabled: false });
  screen.subscribe(() => {});
  await tab.session.signOut();
  expect(screen.getCurrentResult().data).toBeUndefined();
  expect([...device.values.values()].join()).not.toContain(ana.credentials.email);
});
