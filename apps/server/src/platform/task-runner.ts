import type { TaskName, TaskRunner } from '@timekeeping/service';
import { Piscina } from 'piscina';
import type { DataLocation } from '../database/open.ts';
import { workerUrl } from '../paths.ts';

export interface TaskOrder {
  location: DataLocation;
  name: TaskName;
  input: unknown;
}

/** Tasks run in threads of their own, so they stall no punch. An idle thread ends, and its memory goes back. */
export function startTaskRunner(location: DataLocation) {
  const pool = new Piscina({ filename: workerUrl.href, minThreads: 0, maxThreads: 2, idleTimeout: 20_000 });
  const runTask = (name: TaskName, input: unknown) => pool.run({ location, name, input } satisfies TaskOrder);
  return { runTask: runTask as TaskRunner, close: () => pool.destroy() };
}
