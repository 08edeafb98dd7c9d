declare const self: ServiceWorkerGlobalScope;

export function showPush(event: PushEvent) {
  const { title, body, path } = event.data?.json() ?? {};
  event.waitUntil(self.registration.showNotification(title, { body, icon: '/icon-192.png', data: { path } }));
}

/** A tab that is open is told where to go, since loading a page in it would lose what was typed. */
async function openPage(path: string) {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  tab?.postMessage({ open: path });
  await (tab ? tab.focus() : self.clients.openWindow(self.location.origin + path));
}

export function openTapped(event: NotificationEvent) {
  event.notification.close();
  event.waitUntil(openPage(event.notification.data.path));
}
