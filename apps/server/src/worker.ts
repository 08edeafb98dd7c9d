import { parentPort, workerData } from 'node:worker_threads';
import { TASKS } from '@timekeeping/service';
import { readSnapshot } from './database/open.ts';
import { filesIn } from './platform/files.ts';
import type { TaskOrder } from './platform/task-runner.ts';

const { location, name, input } = workerData as TaskOrder;
const files = filesIn(location.dataDir);
parentPort?.postMessage(await readSnapshot<unknown>(location, (db) => TASKS[name]({ db, files }, input as never)));
