import { SetupError } from '../bin/launcher/run.js';
import { install } from './checkout/install.js';
import { ALL_TARGETS, prepare } from './checkout/prepare.js';
import { runTool } from './checkout/project.js';
import { checkPackage } from './checks/package.js';
import { runTests } from './testing/run-tests.js';

const TYPESCRIPT_PROJECTS = ['.', 'scripts/service-worker', 'apps/mobile'];

/** @type {Record<string, (args: string[]) => Promise<unknown>>} */
export const tasks = {
  install,
  test: runTests,
  'check-package': checkPackage,

  async build(names) {
    const targets = ALL_TARGETS.filter((target) => names.length === 0 || names.includes(target));
    if (targets.length < names.length) throw new SetupError(`What can be built: ${ALL_TARGETS.join(', ')}.`);
    await prepare(targets);
  },

  async bench(args) {
    await prepare(args.includes('--app') ? ALL_TARGETS : ['server']);
    await runTool('node', ['--experimental-strip-types', 'bench/main.ts', ...args], { stdio: 'inherit' });
  },

  async 'freeze-formats'([number = '']) {
    if (!/^\d*$/.test(number))
      throw new SetupError('Give the number of the format to make again, or none for a new one.');
    await install();
    const env = { ...process.env, FORMAT: number, TEST_POSTGRES_URL: '' };
    await runTool('vitest', ['run', '--config', 'apps/mobile/test/formats/freeze.config.mts'], { env });
  },

  async lint() {
    await install();
    await runTool('biome', ['check', '--error-on-warnings']);
    for (const project of TYPESCRIPT_PROJECTS) await runTool('tsc', ['-p', project]);
    await runTool('node', ['scripts/checks/words.js']);
    await runTool('depcruise', ['--config', 'scripts/checks/imports.js', 'apps', 'packages', 'bin']);
  },

  async 'check-phones'() {
    await install();
    const { checkPhones } = await import('./checks/phones.js');
    await checkPhones();
  },
};
