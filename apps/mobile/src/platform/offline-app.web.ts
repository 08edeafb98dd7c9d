import { keyValue } from './key-value';

const WHOLE = 'offline.whole';

/** Lets the web app open with no network. */
export function installOfflineApp(): void {
  const script = keyValue.get(WHOLE) ? '/sw.js?whole' : '/sw.js';
  if (!__DEV__ && isSecureContext) navigator.serviceWorker?.register(script).catch(console.warn);
}

/** From now on this browser keeps every screen offline, and not only a worker's. */
export function keepWholeApp(): void {
  keyValue.set(WHOLE, 'true');
  installOfflineApp();
}

/** Asks the browser not to evict waiting punches when the disk runs low. Firefox puts the question to the person. */
export function keepStorage(): void {
  if (isSecureContext) navigator.storage.persist().catch(console.warn);
}
