import { Worker } from 'node:worker_threads';
import type { TaskName, TaskRunner } from '@timekeeping/service';
import type { DataLocation } from '../database/open.ts';
import { workerUrl } from '../paths.ts';

export interface TaskOrder {
  location: DataLocation;
  name: TaskName;
  input: unknown;
}

/** Each task gets a thread of its own, so it stalls no punch, and its memory goes back when it ends. */
export const taskRunnerFor = (location: DataLocation) =>
  ((name, input) =>
    new Promise<unknown>((resolve, reject) => {
      new Worker(workerUrl, { workerData: { location, name, input } satisfies TaskOrder })
        .once('message', resolve)
        .once('error', reject)
        .once('exit', (code) => reject(new Error(`The task ${name} ended with code ${code} and no result`)));
    })) as TaskRunner;
