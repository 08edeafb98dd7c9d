import type { MessagePort } from 'node:worker_threads';
import { type ImportReader, outageOf, TASKS } from '@timekeeping/service';
import { readSnapshot } from './database/open.ts';
import { writersWith } from './exports/writers.ts';
import type { TaskOrder } from './platform/task-runner.ts';

const REPORT_EVERY_MS = 500;

function reporterTo(port: MessagePort) {
  let reportedAt = Number.NEGATIVE_INFINITY;
  return (share: number) => {
    if (performance.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = performance.now();
    port.postMessage(share);
  };
}

// Loaded when needed, since most threads never read a file.
const readImportFile: ImportReader = async (...order) =>
  (await import('./imports/reader/read-file.ts')).readImportFile(...order);

export default ({ location, secretKey, name, input, progress }: TaskOrder) =>
  readSnapshot<unknown>(location, (db, files) =>
    TASKS[name](
      { db, files, writers: writersWith(secretKey), readImportFile, report: reporterTo(progress) },
      input as never,
    ),
  ).catch((error) => {
    const outage = outageOf(error);
    throw outage ? new Error(error.message, { cause: outage }) : error;
  });
