// Usage: node scripts/build/web.js OUTPUT_FOLDER
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { launch } from '../../bin/launcher/launch.js';
import { mobile, runTool } from '../checkout/project.js';
import { writeServiceWorker } from './service-worker.js';

const COMPRESSIBLE = /\.(html|js|css|json|webmanifest|svg|ico|ttf|otf|wasm)$/;
// The top qualities take many times as long, which every first start would wait for.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

launch(async ([folder = '']) => {
  const output = resolve(folder);
  // Expo's standard output is a list of every asset.
  await runTool('expo', ['export', '-p', 'web', '--output-dir', output], {
    cwd: mobile,
    stdio: ['ignore', 'ignore', 2],
  });
  await writeServiceWorker(output);
  const files = (await readdir(output, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && COMPRESSIBLE.test(entry.name))
    .map((entry) => join(entry.parentPath, entry.name));
  await Promise.all(files.map(precompress));
});

/** @param {string} file */
async function precompress(file) {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}
