import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { progress, SetupError } from '../../bin/launcher/run.js';
import { install } from '../checkout/install.js';
import { mobile, root, runTool } from '../checkout/project.js';
import { withScratchFolder } from '../checkout/scratch.js';
import { startPostgres } from './postgres.js';
import { addUp, countsOf } from './totals.js';

// Both runners leave one core idle by default, which is half of a small machine.
const ALL_CORES = '--maxWorkers=100%';

/** Each runs its tests and writes a JSON report. @type {Record<string, (report: string) => Promise<void>>} */
const RUNNERS = {
  async vitest(report) {
    const projects = (await canRunPostgres()) ? [] : ['--project=!postgres'];
    const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${report}`];
    await runTool('vitest', ['run', ALL_CORES, ...projects, ...reporters], { stdio: 'inherit' });
  },
  // A test that leaves a punch waiting leaves the outbox's retry timer running too.
  jest: (report) =>
    runTool('jest', ['--ci', '--forceExit', ALL_CORES, '--json', `--outputFile=${report}`], {
      cwd: mobile,
      stdio: 'inherit',
    }),
  playwright: (report) =>
    runTool('playwright', ['test', '--reporter=list,json'], {
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
      stdio: 'inherit',
    }),
};

/** Runs the named runners, or all, and goes on after a failure. @param {string[]} names */
export async function runTests(names) {
  const runners = Object.entries(RUNNERS).filter(([name]) => names.length === 0 || names.includes(name));
  if (runners.length < names.length) throw new SetupError(`Usage: npm test -- [${Object.keys(RUNNERS).join('] [')}]`);
  await install();
  // Tests start many threads and processes from the source, and each would strip its types afresh.
  process.env.NODE_COMPILE_CACHE ??= join(root, 'node_modules/.cache/node');
  const { installChromium } = await import('./chromium.js');
  // The tests that need no browser can still run, and those that do will fail.
  await installChromium().catch((error) => progress(error.message));

  const results = [];
  for (const [name, runner] of runners) results.push(await count(name, runner));
  const { failed, line } = addUp(results);
  console.log(`\n${line}`);
  if (failed > 0) process.exitCode = 1;
}

/** @param {string} name @param {(report: string) => Promise<void>} runner */
function count(name, runner) {
  return withScratchFolder(async (folder) => {
    const report = join(folder, 'report.json');
    const start = Date.now();
    const failure = await runner(report).catch((error) => error);
    progress(
      `${name} ${failure ? `failed: ${failure.message}` : 'passed'} (${Math.round((Date.now() - start) / 1000)} s)`,
    );
    return countsOf(existsSync(report) ? JSON.parse(readFileSync(report, 'utf8')) : {}, !failure);
  });
}

async function canRunPostgres() {
  try {
    await (await startPostgres()).stop();
    return true;
  } catch (error) {
    if (process.env.CI === 'true') throw error;
    progress(`Skipping the tests on PostgreSQL. ${error instanceof Error ? error.message : error}`);
    return false;
  }
}
