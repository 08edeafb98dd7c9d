import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { unzipSync, zipSync } from 'fflate';

export const FORMATS_FOLDER = fileURLToPath(new URL('../../../../formats', import.meta.url));

/** What each version has stored, oldest first. */
export const frozenFormats = () =>
  readdirSync(FORMATS_FOLDER)
    .filter((name) => /^\d+$/.test(name))
    .sort((a, b) => Number(a) - Number(b))
    .map((name) => {
      const path = (file: string) => join(FORMATS_FOLDER, name, file);
      return { name, path, json: (file: string) => JSON.parse(readFileSync(path(file), 'utf8')) };
    });

export const ADD_A_MIGRATION =
  'Data that is already stored would lack this change. See “Stored formats” in CONTRIBUTING.md';
export const FREEZE_IT = 'This format has no samples yet. Run node scripts/task.js freeze-formats';

export function zipFolder(folder: string) {
  const paths = readdirSync(folder, { recursive: true }).filter((path) => statSync(join(folder, path)).isFile());
  return zipSync(Object.fromEntries(paths.map((path) => [path, readFileSync(join(folder, path))])), { level: 9 });
}

export function unzipInto(folder: string, zip: string) {
  for (const [path, bytes] of Object.entries(unzipSync(readFileSync(zip)))) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), bytes);
  }
}
