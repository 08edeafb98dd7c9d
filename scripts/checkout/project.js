import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { run } from '../../bin/launcher/run.js';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const mobile = join(root, 'apps/mobile');

/**
 * Runs one of the project's tools, or `node` or `npm`, under this Node and not the machine's default one.
 * @param {string} tool
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export function runTool(tool, args, options = {}) {
  const cwd = String(options.cwd ?? root);
  const folders = [dirname(process.execPath), join(cwd, 'node_modules/.bin'), join(root, 'node_modules/.bin')];
  const PATH = [...folders, process.env.PATH].join(delimiter);
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env, PATH };
  return run(tool, args, { ...options, cwd, env });
}
