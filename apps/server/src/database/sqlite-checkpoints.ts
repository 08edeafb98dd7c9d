import { Piscina } from 'piscina';
import { checkpointerUrl } from '../paths.ts';

const WRITES_PER_CHECKPOINT = 200;

/**
 * SQLite copies its log into the database file at the end of a commit, which holds up every request. Here a thread does
 * most of that beforehand. What it leaves, or fails at, is left to SQLite's own checkpoint.
 */
export function checkpointingAside(file: string) {
  const pool = new Piscina({ filename: checkpointerUrl.href, minThreads: 0, maxThreads: 1, idleTimeout: 10_000 });
  let writes = 0;
  let running: Promise<unknown> | undefined;

  function noteWrites(count: number) {
    writes += count;
    if (writes >= WRITES_PER_CHECKPOINT && !running) {
      writes = 0;
      running = Promise.allSettled([pool.run(file)]).then(() => {
        running = undefined;
      });
    }
  }

  return {
    noteWrites,
    async close() {
      await running;
      await pool.destroy();
    },
  };
}
