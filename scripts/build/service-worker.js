import { join } from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { root } from '../checkout/project.js';
import { digest } from '../checkout/stamp.js';

/** Adds sw.js, which precaches every file of the exported web app in `folder`. @param {string} folder */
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

  await build({
    entryPoints: [join(root, 'scripts/service-worker/sw.ts')],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { FILES: JSON.stringify(manifestEntries), VERSION: JSON.stringify(digest(folder, ['.'])) },
    logLevel: 'warning',
  });
}
