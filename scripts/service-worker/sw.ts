import { cacheNames, clientsClaim, setCacheNameDetails } from 'workbox-core';
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { openTapped, showPush } from './push.ts';

declare const self: ServiceWorkerGlobalScope;
// Filled in by scripts/build/service-worker.js.
declare const FILES: (PrecacheEntry & { forWorkers: boolean })[];
declare const VERSION: string;

const CACHE_PREFIX = 'timekeeping-app';
const EARLIER_VERSIONS_KEPT = 3;

// A new version takes over at once, since a kiosk's tab is never closed. A tab that is still on an earlier version may
// yet ask for a lazy chunk that the server no longer has, so each version has its own cache, and the last few stay.
setCacheNameDetails({ prefix: CACHE_PREFIX, suffix: VERSION });
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(dropOldestVersions()));
clientsClaim();

self.addEventListener('push', showPush);
self.addEventListener('notificationclick', openTapped);

// A worker's data plan is spared the managers' screens, the kiosk and on-device mode.
precacheAndRoute(self.location.search === '?whole' ? FILES : FILES.filter(({ forWorkers }) => forWorkers));
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/api\//] }));
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);

async function dropOldestVersions() {
  const oldestFirst = await caches.keys();
  const earlier = oldestFirst.filter((name) => name.startsWith(CACHE_PREFIX) && name !== cacheNames.precache);
  await Promise.all(earlier.slice(0, -EARLIER_VERSIONS_KEPT).map((name) => caches.delete(name)));
}
