import type { PunchOrder, Recorded, Service } from '@timekeeping/service';
import { Piscina } from 'piscina';
import { punchWorkerUrl } from '../paths.ts';
import type { Batch, Outcomes } from '../punch-worker.ts';

/** So many punches at once are a shift change, and worth the thread's memory. */
const CROWD = 8;
const IDLE_MS = 20_000;
const MAX_PER_COMMIT = 64;

interface Waiting {
  order: PunchOrder;
  resolve(recorded: Recorded): void;
  reject(error: unknown): void;
}

export interface Writer {
  file: string;
  /** Runs `work`, which makes that many writes, while this process writes nothing else. */
  lend<Result>(writes: number, work: () => Promise<Result>): Promise<Result>;
}

/**
 * SQLite works on the thread that calls it, and that is over half of a punch's cost. Under load a second thread stores
 * the punches, while the first reads the next requests and answers the last. The two take turns at being the writer.
 */
export function punchThreadFor(writer: Writer, secretKey: string, { now, events }: Pick<Service, 'now' | 'events'>) {
  const pool = new Piscina<Batch, Outcomes>({
    filename: punchWorkerUrl.href,
    workerData: { file: writer.file, secretKey },
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 },
  });
  const queue: Waiting[] = [];
  let underWayHere = 0;
  let starting = false;
  let draining: Promise<void> | undefined;

  function answer(batch: Waiting[], { results, events: happened }: Outcomes) {
    for (const event of happened) events.publish(event);
    for (const [index, result] of results.entries()) {
      if ('recorded' in result) batch[index]?.resolve(result.recorded);
      else batch[index]?.reject(Object.assign(result.error, { cause: result.outage }));
    }
  }

  async function drain() {
    while (queue.length > 0) {
      const batch = queue.splice(0, MAX_PER_COMMIT);
      try {
        const outcomes = await writer.lend(batch.length, () =>
          pool.run({ orders: batch.map(({ order }) => order), now: now() }),
        );
        // Later, so that the thread has its next batch first.
        setImmediate(answer, batch, outcomes);
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    draining = undefined;
  }

  /** No punch waits for the start. If it fails, they go on being stored here. */
  async function start() {
    starting = true;
    await Promise.allSettled([pool.run({ orders: [], now: now() })]);
    starting = false;
  }

  return {
    record(order: PunchOrder, recordHere: () => Promise<Recorded>): Promise<Recorded> {
      if (pool.threads.length > 0 && !starting) {
        return new Promise((resolve, reject) => {
          queue.push({ order, resolve, reject });
          draining ??= drain();
        });
      }
      if (++underWayHere >= CROWD && !starting) void start();
      return recordHere().finally(() => underWayHere--);
    },
    async close() {
      await draining;
      await pool.destroy();
    },
  };
}
