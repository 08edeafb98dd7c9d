import type { Api } from '@timekeeping/contract';
import type { Instant } from '@timekeeping/rules';
import { hasStatus } from '@/data/errors';
import type { KeptReceipt } from '@/receipts/kept';
import { type AnyPunch, awaitsFix, type Items, isPending, isPunch } from './items';
import { lastEpoch, mayBeLost, requeueLost, settle } from './ledger';
import type { Queue } from './queue';
import { sendOne, sendPunches } from './send';

/** Well below the server's limit, so that a batch gets through a weak signal before the timeout. */
const BATCH_SIZE = 100;

/** One's own punches and a crew's go by different routes, so a batch is of one kind. */
function leadingPunches(waiting: Items, now: Instant): AnyPunch[] {
  const batch: AnyPunch[] = [];
  for (const item of waiting.slice(0, BATCH_SIZE)) {
    if (!isPunch(item) || item.kind !== waiting[0]?.kind) break;
    if (awaitsFix(item, now)) break;
    batch.push(item);
  }
  return batch;
}

export type KeepReceipts = (receipts: KeptReceipt[]) => Promise<void>;

export function createUploader(queue: Queue, api: Api, now: () => Instant, keepReceipts?: KeepReceipts) {
  let heardEpoch: string | undefined;

  async function uploadPunches(batch: AnyPunch[]): Promise<void> {
    const { verdicts, receipts, dataEpoch } = await sendPunches(api, batch, now());
    // Before the acknowledgement, so that after a crash the punch goes again and brings its receipt again.
    if (receipts.length > 0) await keepReceipts?.(receipts);
    heardEpoch = dataEpoch;
    // After a restore the batch was judged without the punches before it, so it goes again behind those.
    await queue.update((items) =>
      items.some((item) => mayBeLost(item, dataEpoch))
        ? requeueLost(items, dataEpoch)
        : settle(items, verdicts, dataEpoch, now()),
    );
  }

  return {
    async hearEpoch(dataEpoch: string): Promise<void> {
      heardEpoch = dataEpoch;
      await queue.update((items) => requeueLost(items, dataEpoch));
    },

    /** Sends all that can go, in order. Returns how long a punch will yet wait for its fix, or null. */
    async drain(): Promise<number | null> {
      const crashes = new Map<string, unknown>();
      for (;;) {
        const items = await queue.reload();
        const waiting = items.filter((item) => isPending(item) && !crashes.has(item.id));
        const [first] = waiting;
        const time = now();
        if (!first && crashes.size > 0) throw [...crashes.values()][0];
        if (!first) return null;
        if (isPunch(first)) {
          const batch = leadingPunches(waiting, time);
          if (batch.length === 0) return (first.fixWait?.until ?? time) - time;
          await uploadPunches(batch);
          continue;
        }
        // These answers name no epoch. One that is out of date only means that the item is sent once more.
        const dataEpoch = heardEpoch ?? lastEpoch(items);
        try {
          const verdict = await sendOne(api, first);
          await queue.update((latest) => settle(latest, [verdict], dataEpoch, now()));
        } catch (error) {
          // A note or a request that the server trips over must not keep punches from it.
          if (!hasStatus(error, 500)) throw error;
          crashes.set(first.id, error);
        }
      }
    },
  };
}
