import assert from 'node:assert/strict';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { progress } from '../../bin/launcher/run.js';
import { mobile, runTool } from '../checkout/project.js';
import { withScratchFolder } from '../checkout/scratch.js';
import { permissionProblems } from './permissions.js';

const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC = 'c61fbc03c103191f';
/** A name from the first migration, which is in a bundle only if the service is. */
const OF_THE_SERVICE = 'one_membership_per_branch';
// React Native ships no Hermes compiler for Linux on Arm.
const hasHermes = !(process.platform === 'linux' && process.arch === 'arm64');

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
  await expo(['export', ...platforms, '--output-dir', folder, ...(hasHermes ? [] : ['--no-bytecode'])]);
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) checkBundle(`The app for ${platform}`, join(folder, fileMetadata[platform].bundle));
}

/** @param {string} title @param {string} file */
function checkBundle(title, file) {
  const content = readFileSync(file);
  if (hasHermes) assert.equal(content.toString('hex', 0, 8), HERMES_MAGIC, `${title} is not Hermes bytecode.`);
  assert.ok(content.includes(OF_THE_SERVICE), `${title} lacks packages/service.`);
  progress(
    `${title}, with packages/service: ${Math.round(content.length / 1024)} kB of ${hasHermes ? 'Hermes bytecode' : 'JavaScript'}.`,
  );
}

/** @param {string[]} args @param {number | 'ignore'} [stdout] */
function expo(args, stdout = 'ignore') {
  return runTool('expo', args, { cwd: mobile, stdio: ['ignore', stdout, 2] });
}
