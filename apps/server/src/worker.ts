import { TASKS } from '@timekeeping/service';
import { readSnapshot } from './database/open.ts';
import type { TaskOrder } from './platform/task-runner.ts';

export default ({ location, name, input }: TaskOrder) =>
  readSnapshot<unknown>(location, (db, files) => TASKS[name]({ db, files }, input as never));
