/** Lets the web app open with no network. */
export function installOfflineApp(): void {
  if (!__DEV__ && isSecureContext) navigator.serviceWorker?.register('/sw.js').catch(console.warn);
}

/** Asks the browser not to evict waiting punches when the disk runs low. Firefox puts the question to the person. */
export function keepStorage(): void {
  if (isSecureContext) navigator.storage.persist().catch(console.warn);
}
