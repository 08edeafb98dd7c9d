// The package's npm scripts. Each runs under the right Node and first installs and builds what it needs.
import { launch } from '../bin/launcher/launch.js';
import { SetupError } from '../bin/launcher/run.js';

launch(async ([name = '', ...args]) => {
  const { tasks } = await import('./tasks.js');
  const task = tasks[name];
  if (!task) throw new SetupError(`Usage: node scripts/task.js ${Object.keys(tasks).join('|')}`);
  await task(args);
});
