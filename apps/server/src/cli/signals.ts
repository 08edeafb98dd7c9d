/** Longer than any request should take, and shorter than a service manager waits before it kills. */
const GRACE_MS = 8000;

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Closes cleanly on Ctrl-C or a service manager's stop. All that was answered is on disk, so giving up loses nothing. */
export function closeOnSignal(close: () => Promise<void>): void {
  new Promise((resolve) => {
    for (const signal of SIGNALS) process.on(signal, resolve);
  }).then(async () => {
    setTimeout(() => process.exit(1), GRACE_MS).unref();
    await close();
    process.exit(0);
  });
}

/** Unlike death by a signal, an exit lets unfinished files be removed. */
export function exitOnSignal(): void {
  for (const signal of SIGNALS) process.on(signal, () => process.exit(1));
}
