import { MessageChannel, type MessagePort } from 'node:worker_threads';
import { EXPORTS_AT_ONCE, type TaskName, type TaskRunner } from '@timekeeping/service';
import { Piscina } from 'piscina';
import type { DataLocation } from '../database/open.ts';
import { workerUrl } from '../paths.ts';

export interface TaskOrder {
  location: DataLocation;
  /** For signing evidence packs. */
  secretKey: string;
  name: TaskName;
  input: unknown;
  progress: MessagePort;
}

/** Tasks run in threads of their own, so they stall no punch. An idle thread ends, and its memory goes back. */
export function startTaskRunner(location: DataLocation, secretKey: string) {
  // Exports can never take every thread, so a screen does not wait behind them.
  const maxThreads = EXPORTS_AT_ONCE + 1;
  const pool = new Piscina({ filename: workerUrl.href, minThreads: 0, maxThreads, idleTimeout: 20_000 });
  let closed = false;

  /** An outage, so that a job which is cut off keeps its claim, and is taken up again. */
  const stopping = () => new Error('The server is stopping', { cause: 'BUSY' });

  async function runTask(name: TaskName, input: unknown, onProgress = (_share: number) => {}) {
    if (closed) throw stopping();
    const { port1: reports, port2: progress } = new MessageChannel();
    reports.on('message', onProgress);
    const order: TaskOrder = { location, secretKey, name, input, progress };
    return pool
      .run(order, { transferList: [progress] })
      .catch((error) => Promise.reject(closed ? stopping() : error))
      .finally(() => reports.close());
  }

  function close() {
    closed = true;
    return pool.destroy();
  }
  return { runTask: runTask as TaskRunner, close };
}
