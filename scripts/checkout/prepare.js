import { existsSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { withLock } from '../../bin/launcher/lock.js';
import { progress } from '../../bin/launcher/run.js';
import { install } from './install.js';
import { mobile, root, runTool } from './project.js';
import { digest, isStamped } from './stamp.js';

const NOT_IN_WEB_APP = /^(\..*|node_modules|test|coverage|dist|ios|android|expo-env\.d\.ts|.*\.tsbuildinfo)$/;

/** What can be built: scripts/build/NAME.js makes dist/NAME from these inputs and those that all targets share. */
const TARGETS = {
  server: { title: 'the server', inputs: () => ['package.json', 'apps/server/src'] },
  web: {
    title: 'the web app',
    inputs: () => [
      'scripts/service-worker',
      ...readdirSync(mobile)
        .filter((name) => !NOT_IN_WEB_APP.test(name))
        .map((name) => `apps/mobile/${name}`),
    ],
  },
};

/** @typedef {keyof typeof TARGETS} Target */

export const ALL_TARGETS = /** @type {Target[]} */ (Object.keys(TARGETS));

/** Installs the packages and builds the targets, as far as they are missing or stale. @param {Target[]} targets */
export async function prepare(targets) {
  await install();
  for (const target of targets) await build(target);
}

/** @param {Target} target */
async function build(target) {
  const { title, inputs } = TARGETS[target];
  const output = join(root, 'dist', target);
  const stamp = `${output}.stamp`;
  const sources = digest(root, [...sharedInputs(), ...inputs()].sort());
  const isFresh = () => existsSync(output) && isStamped(stamp, sources);
  if (isFresh()) return;

  await withLock(join(root, 'dist/.locks', target), async () => {
    if (isFresh()) return;
    progress(`Building ${title}…`);
    // Built aside, so that a failed build leaves the last good one in place.
    const staging = `${output}.next`;
    rmSync(staging, { recursive: true, force: true });
    await runTool('node', [`scripts/build/${target}.js`, staging]);
    for (const path of [stamp, output]) rmSync(path, { recursive: true, force: true });
    renameSync(staging, output);
    writeFileSync(stamp, sources);
  });
}

function sharedInputs() {
  const packages = readdirSync(join(root, 'packages'), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .flatMap(({ name }) => [`packages/${name}/package.json`, `packages/${name}/src`]);
  return ['package-lock.json', 'tsconfig.base.json', 'scripts/build', ...packages];
}
