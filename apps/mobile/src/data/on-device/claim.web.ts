import { problems } from '@timekeeping/contract';
import { keepStorage } from '@/platform/offline-app';

/** After a reload, the page before may still be letting go. */
const WAIT_MS = 2000;

// Not a 4xx, which the outbox would take for a refusal of the punch.
const deviceProblem = problems({
  OPEN_IN_ANOTHER_TAB: [503, 'Your records are open in another tab. Use that one, or close it and try again.'],
  NEEDS_HTTPS: [503, 'A browser keeps records only for pages with an https:// address. Open the app at one.'],
});

let held = false;

/** Only one tab can have the database open. This one keeps it until it closes. */
export async function claimDatabase(): Promise<void> {
  if (held) return;
  if (!isSecureContext) throw deviceProblem('NEEDS_HTTPS');
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('device-database', { signal: AbortSignal.timeout(WAIT_MS) }, () => new Promise(() => resolve()))
      .catch(() => reject(deviceProblem('OPEN_IN_ANOTHER_TAB')));
  });
  held = true;
  keepStorage();
}
