import { cpSync, existsSync, rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { root } from '../checkout/project.js';
import { folderWith, startNode, writeFiles } from './fixtures.ts';

const MAIN = `import { word } from 'rules';
  const { version, workerUrl, webRoot } = await import('./paths.ts');
  console.log(JSON.stringify({ word, version, worker: workerUrl.pathname, webRoot }));`;

/** The real launcher and build around a tiny project, whose install needs no registry. */
function tinyCheckout() {
  const outer = folderWith({});
  symlinkSync(join(root, 'node_modules'), join(outer, 'node_modules'));
  const folder = join(outer, 'checkout');
  const manifest = { name: 'tiny', version: '1.2.3', type: 'module', workspaces: ['packages/*'], dependencies: {} };
  const packages = {
    '': manifest,
    'node_modules/rules': { resolved: 'packages/rules', link: true },
    'packages/rules': { version: '1.0.0' },
  };
  writeFiles(folder, {
    'package.json': JSON.stringify(manifest),
    'package-lock.json': JSON.stringify({ lockfileVersion: 3, packages }),
    'packages/rules/package.json': '{"name":"rules","version":"1.0.0","exports":"./src/index.ts"}',
    'packages/rules/src/index.ts': 'export const word = "one";',
    'apps/server/src/main.ts': MAIN,
    'apps/server/src/worker.ts': '',
    'apps/server/src/backup-process.ts': '',
    'apps/server/src/checkpointer.ts': '',
    'apps/server/src/punch-worker.ts': '',
  });
  for (const path of ['bin', 'scripts', 'apps/server/src/paths.ts']) {
    cpSync(join(root, path), join(folder, path), { recursive: true });
  }
  return {
    folder,
    calculate: () => startNode([join(folder, 'bin/timekeeping.js'), 'calculate'], { cwd: outer }).ended,
  };
}

test('two first starts install and build once, without the web app, and print only the result', async () => {
  const { folder, calculate } = tinyCheckout();
  const results = await Promise.all([calculate(), calculate()]);
  const paths = { worker: join(folder, 'dist/server/worker.js'), webRoot: join(folder, 'dist/web') };
  for (const { stdout } of results) expect(JSON.parse(stdout)).toEqual({ word: 'one', version: '1.2.3', ...paths });
  const steps = results.flatMap(({ stderr }) => stderr.match(/^(Installing|Building).*/gm) ?? []);
  expect(steps.sort()).toEqual(['Building the server…', 'Installing packages…']);
  expect(existsSync(paths.worker)).toBe(true);
});

test('only a change of content builds again, and a broken source never runs the old build', async () => {
  const { folder, calculate } = tinyCheckout();
  const calculateWith = (source: string) => {
    writeFiles(folder, { 'packages/rules/src/index.ts': source });
    return calculate();
  };
  await calculate();
  expect(await calculateWith('export const word = "one";')).toMatchObject({ code: 0, stderr: '' });
  expect(await calculateWith('export const word = ;')).toMatchObject({ code: 1, stdout: '' });
  expect((await calculateWith('export const word = "two";')).stdout).toContain('"two"');
});

test('packages that npm installed are kept, unless the install was cut short', async () => {
  const { folder, calculate } = tinyCheckout();
  await calculate();
  rmSync(join(folder, 'node_modules/.timekeeping-installed'));
  expect(await calculate()).toMatchObject({ code: 0, stderr: '' });
  rmSync(join(folder, 'node_modules/.package-lock.json'));
  expect(await calculate()).toMatchObject({ code: 0, stderr: expect.stringContaining('Installing') });
});
