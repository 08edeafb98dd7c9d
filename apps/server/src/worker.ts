import { TASKS } from '@timekeeping/service';
import { readSnapshot } from './database/open.ts';
import { filesIn } from './platform/files.ts';
import type { TaskOrder } from './platform/task-runner.ts';

export default ({ location, name, input }: TaskOrder) =>
  readSnapshot<unknown>(location, (db) => TASKS[name]({ db, files: filesIn(location.dataDir) }, input as never));
