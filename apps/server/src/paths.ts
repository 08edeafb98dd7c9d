import { fileURLToPath } from 'node:url';
import manifest from '../../../package.json' with { type: 'json' };

// Node runs this module either as source, or inside one of the chunks that the build puts side by side in dist/server.
const isSource = import.meta.url.endsWith('.ts');

export const workerUrl: URL = new URL(isSource ? './worker.ts' : './worker.js', import.meta.url);

export const punchWorkerUrl: URL = new URL(`./punch-worker.${isSource ? 'ts' : 'js'}`, import.meta.url);

export const checkpointerUrl: URL = new URL(`./checkpointer.${isSource ? 'ts' : 'js'}`, import.meta.url);

export const backupProcessUrl: URL = new URL(`./backup-process.${isSource ? 'ts' : 'js'}`, import.meta.url);

export const webRoot: string = fileURLToPath(new URL(isSource ? '../../../dist/web' : '../web', import.meta.url));

export const docsViewerUrl: URL = new URL(
  isSource ? import.meta.resolve('rapidoc') : './docs-viewer.js',
  import.meta.url,
);

/** The build copies the two weights that are used, so that the package need not depend on the whole family. */
export const fontFile = (weight: '400Regular' | '600SemiBold'): string =>
  fileURLToPath(
    isSource
      ? new URL(`./${weight}/NotoSans_${weight}.ttf`, import.meta.resolve('@expo-google-fonts/noto-sans'))
      : new URL(`./NotoSans_${weight}.ttf`, import.meta.url),
  );

export const version: string = manifest.version;
