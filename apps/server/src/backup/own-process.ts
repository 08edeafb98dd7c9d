import { fork } from 'node:child_process';
import { HOUR } from '@timekeeping/rules';
import type { MadeBackup } from '@timekeeping/service';
import { backupProcessUrl } from '../paths.ts';
import type { Order } from './save.ts';

/** Ends an upload that a bucket keeps alive and never finishes. */
const LONGEST_MS = 3 * HOUR;

type Answer = { made?: MadeBackup; failure?: string };

/**
 * Makes a backup in a process of its own. Unlike a thread, that can run at a lower priority, be ended in the middle of
 * a copy, and run out of memory without taking the server along.
 */
export const saveInOwnProcess = (order: Order, scratch: string, signal?: AbortSignal) =>
  new Promise<MadeBackup>((resolve, reject) => {
    const child = fork(backupProcessUrl, {
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      timeout: LONGEST_MS,
      ...(signal && { signal }),
    });
    let answer: Answer = {};
    child.once('message', (message: Answer) => {
      answer = message;
      child.disconnect();
    });
    // A process that has started also exits, and its scratch folder must outlast it.
    child.on('error', (error) => child.pid === undefined && reject(error));
    child.once('exit', (code, killedBy) => {
      if (answer.made) resolve(answer.made);
      else reject(new Error(answer.failure ?? `The backup was cut off (${killedBy ?? `code ${code}`}).`));
    });
    child.send({ order, scratch });
  });
