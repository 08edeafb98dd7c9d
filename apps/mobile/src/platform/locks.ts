import type { Tabs } from './ports';

/** Runs the tasks of one name one after another, within this process. */
export function createLocks(): Tabs['withLock'] {
  const lastTasks = new Map<string, Promise<unknown>>();
  return (name, task) => {
    const result = (lastTasks.get(name) ?? Promise.resolve()).then(task, task);
    lastTasks.set(name, result);
    return result;
  };
}
