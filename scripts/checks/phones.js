import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { progress } from '../../bin/launcher/run.js';
import { mobile, runTool } from '../checkout/project.js';
import { withScratchFolder } from '../checkout/scratch.js';
import { permissionProblems } from './permissions.js';

const PLATFORMS = ['ios', 'android'];
/** A name from the first migration, which is in a bundle only if the service is. */
const OF_THE_SERVICE = 'one_membership_per_branch';
// React Native ships no Hermes compiler for Linux on Arm.
const hasHermes = !(process.platform === 'linux' && process.arch === 'arm64');

/** Without the optimiser, which takes most of a release build's time and refuses nothing. @param {string} file */
function compileForHermes(file) {
  const fromApp = createRequire(join(mobile, 'package.json'));
  const compiler = createRequire(fromApp.resolve('react-native/package.json')).resolve('hermes-compiler/package.json');
  const hermesc = join(
    dirname(compiler),
    'hermesc',
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
    'hermesc',
  );
  return promisify(execFile)(hermesc, ['-emit-binary', '-O0', '-w', '-out', `${file}.hbc`, file]);
}

/** What can be checked of the phone apps without Apple's and Google's SDKs. */
export function checkPhones() {
  return withScratchFolder(async (folder) => {
    await checkPermissions(folder);
    await exportApp(join(folder, 'app'));
  });
}

/** @param {string} folder */
async function checkPermissions(folder) {
  const file = join(folder, 'config.json');
  const output = openSync(file, 'w');
  await expo(['config', '--type', 'introspect', '--json'], output).finally(() => closeSync(output));
  assert.deepEqual(permissionProblems(JSON.parse(readFileSync(file, 'utf8'))._internal.modResults), []);
  progress('The native config asks for no background location and no overlay window.');
}

/** @param {string} folder */
async function exportApp(folder) {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await expo(['export', ...platforms, '--output-dir', folder, '--no-bytecode', '--no-minify']);
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  await Promise.all(
    PLATFORMS.map((name) => checkBundle(`The app for ${name}`, join(folder, fileMetadata[name].bundle))),
  );
}

/** @param {string} title @param {string} file */
async function checkBundle(title, file) {
  assert.ok(readFileSync(file).includes(OF_THE_SERVICE), `${title} lacks packages/service.`);
  if (hasHermes) await compileForHermes(file);
  progress(`${title} bundles with packages/service${hasHermes ? ', and compiles to Hermes bytecode' : ''}.`);
}

/** @param {string[]} args @param {number | 'ignore'} [stdout] */
function expo(args, stdout = 'ignore') {
  return runTool('expo', args, { cwd: mobile, stdio: ['ignore', stdout, 2] });
}
