import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { root } from '../checkout/project.js';
import { folderWith, startNode, writeFiles } from './fixtures.ts';

// As their Node-API versions.
const OLD_NODE = 9;
const NEW_NODE = 10;

const SERVE = `process.on('SIGTERM', () => { console.log('stopped'); process.exit(0); });
  setInterval(() => {}, 1000);
  console.log('listening');`;

// Stands in for the download: it links this test's own Node into the prefix that follows "create -qy -p".
const micromamba = (ending = '') => `#!/bin/sh
  PATH=/usr/bin:/bin
  echo download | tee -a downloads
  mkdir -p "$4/bin" && ln -s '${process.execPath}' "$4/bin/node" && sleep 0.3
  ${ending}`;

function installedPackage(main: string, files: Record<string, string> = { 'path/micromamba': micromamba() }) {
  const folder = folderWith({ 'package.json': '{"type":"module"}', 'dist/server/main.js': main, ...files });
  cpSync(join(root, 'bin'), join(folder, 'bin'), { recursive: true });
  const env = { PATH: join(folder, 'path'), TIMEKEEPING_CACHE_DIR: join(folder, 'cache') };
  const startUnder = (nodeApi: number, ...args: string[]) => {
    const pretend = `data:text/javascript,Object.defineProperty(process.versions,'napi',{value:'${nodeApi}'})`;
    return startNode(['--import', pretend, 'bin/timekeeping.js', ...args], { cwd: folder, env });
  };
  return { folder, startUnder };
}

test('an old Node without micromamba is told what to install', async () => {
  const result = await installedPackage('console.log("ran")', {}).startUnder(OLD_NODE).ended;
  expect(result).toMatchObject({ code: 1, stdout: '', stderr: expect.stringContaining('Install Node 24') });
});

test('a Node that is new enough runs the command itself', async () => {
  const result = await installedPackage('console.log("ran")', {}).startUnder(NEW_NODE).ended;
  expect(result).toMatchObject({ code: 0, stdout: 'ran\n', stderr: '' });
});

test('arguments, output and the exit code pass through an old Node, and two starts download once', async () => {
  const { folder, startUnder } = installedPackage('console.log(process.argv.slice(2).join("|")); process.exit(3)');
  const results = await Promise.all([1, 2].map(() => startUnder(OLD_NODE, 'calculate', 'a b.json').ended));
  for (const result of results) expect(result).toMatchObject({ code: 3, stdout: 'calculate|a b.json\n' });
  expect(readFileSync(join(folder, 'downloads'), 'utf8')).toBe('download\n');
});

test.each([
  ['fails', 'exit 1'],
  ['is killed with its launcher', 'kill -9 $PPID'],
])('a download that %s is made again', async (_, ending) => {
  const { folder, startUnder } = installedPackage('console.log("ran")', { 'path/micromamba': micromamba(ending) });
  expect((await startUnder(OLD_NODE).ended).code).not.toBe(0);
  writeFiles(folder, { 'path/micromamba': micromamba() });
  const result = await startUnder(OLD_NODE).ended;
  expect(result).toMatchObject({ code: 0, stdout: 'ran\n', stderr: expect.stringContaining('Fetching') });
});

test.each(['SIGTERM', 'SIGKILL'] as const)('the server shuts down when the launcher gets %s', async (signal) => {
  const { child, firstOutput, ended } = installedPackage(SERVE).startUnder(OLD_NODE, 'serve');
  await firstOutput;
  child.kill(signal);
  expect((await ended).stdout).toBe('listening\nstopped\n');
});

test('a command that dies of a signal takes the launcher with it', async () => {
  const { startUnder } = installedPackage('setInterval(() => {}, 1000); process.kill(process.pid, "SIGINT")');
  expect((await startUnder(OLD_NODE).ended).signal).toBe('SIGINT');
});
