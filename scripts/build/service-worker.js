import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { root } from '../checkout/project.js';
import { digest } from '../checkout/stamp.js';

/** The service and the database that run in the browser when there is no server. */
const ON_DEVICE_MODE = /\/(open|worker)-\w+\.js$|\.wasm$/;

/** The router's table is one line of the first script, and names each script that a route has yet to fetch. */
const routeTableOf = (/** @type {string} */ script) => /^.*"\.\/_layout\.tsx".*$/m.exec(script)?.[0] ?? '';

/** Adds sw.js, which precaches the exported web app in `folder`. @param {string} folder */
export async function writeServiceWorker(folder) {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Replaces workbox's default, which would skip the fonts that Expo puts under assets/node_modules.
    globIgnores: ['metadata.json', '**/*.map'],
    // Expo's file names carry a hash of their content, so the browser may take them from its HTTP cache.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  const scripts = manifestEntries.filter(({ url }) => url.endsWith('.js'));
  const routeTable = scripts.map(({ url }) => routeTableOf(readFileSync(join(folder, url), 'utf8'))).join();
  const files = manifestEntries.map((file) => ({
    ...file,
    forWorkers: !routeTable.includes(file.url) && !ON_DEVICE_MODE.test(file.url),
  }));

  await build({
    entryPoints: [join(root, 'scripts/service-worker/sw.ts')],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { FILES: JSON.stringify(files), VERSION: JSON.stringify(digest(folder, ['.'])) },
    logLevel: 'warning',
  });
}
