import type { Push } from './push-ports';

const toBase64Url = (bytes: ArrayBuffer | null) =>
  btoa(String.fromCharCode(...new Uint8Array(bytes ?? [])))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

export const push: Push = {
  channel: 'browser',
  // A development build has no service worker.
  isAvailable: !__DEV__ && 'serviceWorker' in navigator && 'PushManager' in globalThis,

  async isAllowed({ ask }) {
    return (ask ? await Notification.requestPermission() : Notification.permission) === 'granted';
  },

  async subscribe({ webPushKey }) {
    const { pushManager } = await navigator.serviceWorker.ready;
    const earlier = await pushManager.getSubscription();
    if (earlier && toBase64Url(earlier.options.applicationServerKey) !== webPushKey) await earlier.unsubscribe();
    const subscription = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: webPushKey });
    const keys = { p256dh: toBase64Url(subscription.getKey('p256dh')), auth: toBase64Url(subscription.getKey('auth')) };
    return { channel: 'browser', address: subscription.endpoint, keys };
  },

  async unsubscribe() {
    const registration = await navigator.serviceWorker.ready;
    await (await registration.pushManager.getSubscription())?.unsubscribe();
    for (const notification of await registration.getNotifications()) notification.close();
  },

  onOpened(listener) {
    const hear = ({ data }: MessageEvent) => typeof data?.open === 'string' && listener(data.open);
    navigator.serviceWorker?.addEventListener('message', hear);
    return () => navigator.serviceWorker?.removeEventListener('message', hear);
  },
};
