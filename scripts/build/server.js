// Usage: node scripts/build/server.js OUTPUT_FOLDER
import { cpSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { root } from '../checkout/project.js';

const [outdir = ''] = process.argv.slice(2);

const result = await build({
  absWorkingDir: root,
  entryPoints: [
    'apps/server/src/main.ts',
    'apps/server/src/worker.ts',
    'apps/server/src/checkpointer.ts',
    'apps/server/src/punch-worker.ts',
    'apps/server/src/backup-process.ts',
  ],
  outdir,
  bundle: true,
  splitting: true,
  // apps/server/src/paths.ts relies on every chunk lying beside the entry points.
  chunkNames: '[name]-[hash]',
  format: 'esm',
  platform: 'node',
  target: 'node22.14',
  external: Object.keys(manifest.dependencies),
  // Bundled CommonJS libraries still `require` Node's own modules.
  banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
  metafile: true,
  logLevel: 'warning',
}).catch(() => {
  // esbuild has printed what is wrong.
  process.exitCode = 1;
});

// Node finds the named exports of a CommonJS library that is imported late. The bundle gives only its default one.
const inputs = result?.metafile.inputs ?? {};
for (const [file, { imports }] of Object.entries(inputs).filter(([file]) => !file.includes('node_modules/'))) {
  for (const { kind, path, original } of imports) {
    if (kind !== 'dynamic-import' || inputs[path]?.format !== 'cjs') continue;
    console.error(`${file}: ${original} is CommonJS. Import it statically, in a file that is loaded late.`);
    process.exitCode = 1;
  }
}

/** @param {string} specifier @param {string} name */
const copyToBundle = (specifier, name) => cpSync(new URL(import.meta.resolve(specifier)), resolve(root, outdir, name));

copyToBundle('rapidoc', 'docs-viewer.js');
for (const file of ['400Regular/NotoSans_400Regular.ttf', '600SemiBold/NotoSans_600SemiBold.ttf', 'LICENSE_FONT']) {
  copyToBundle(`@expo-google-fonts/noto-sans/${file}`, basename(file));
}
