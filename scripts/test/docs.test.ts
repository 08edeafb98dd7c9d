import { existsSync, globSync, readFileSync } from 'node:fs';
import { dirname, join, normalize } from 'node:path';
import { expect, test } from 'vitest';
import { root } from '../checkout/project.js';

const PAGES = globSync(['*.md', 'docs/*.md'], { cwd: root });

const read = (path: string) => readFileSync(join(root, path), 'utf8');
const proseOf = (page: string) => read(page).replace(/^ *```.*?```/gms, '');

/** As GitHub makes them. */
const anchorsOf = (page: string) =>
  [...proseOf(page).matchAll(/^#+ (.+)/gm)].map(([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\p{N} _-]/gu, '')
      .replaceAll(' ', '-'),
  );

const linksOf = (page: string) =>
  [...proseOf(page).matchAll(/\]\((?!https?:)([^)#]*)#?([^)]*)\)/g)].map(([, path, anchor]) => ({
    page,
    target: path ? normalize(join(dirname(page), path)) : page,
    anchor,
  }));

test('every link leads to a file and a heading that exist', () => {
  const isBroken = ({ target, anchor }) =>
    !existsSync(join(root, target)) || (anchor && !anchorsOf(target).includes(anchor));
  expect(PAGES.flatMap(linksOf).filter(isBroken)).toEqual([]);
});

test('the index leads to every page of the manual', () => {
  const listed = ['docs/README.md', ...linksOf('docs/README.md').map(({ target }) => target)];
  expect(PAGES.filter((page) => page.startsWith('docs/') && !listed.includes(page))).toEqual([]);
});

test('the manual names every setting that the server reads, and no other', () => {
  const settingsIn = (files: string[]) =>
    new Set(files.flatMap((file) => read(file).match(/TIMEKEEPING_\w*[A-Z]\b/g) ?? []));
  const inCode = settingsIn(globSync('apps/server/src/**/settings.ts', { cwd: root }));
  expect(settingsIn(PAGES)).toEqual(inCode.add('TIMEKEEPING_CACHE_DIR'));
});

test('each of the twelve acceptance checks names a test that runs', () => {
  const rows = [...read('docs/acceptance.md').matchAll(/^\| \d+ \|.*\| `(.+)` \| `(.+)` \|$/gm)];
  expect(rows).toHaveLength(12);
  for (const [row, file, name] of rows) expect(read(file).includes(`\ntest('${name}'`), row).toBe(true);
});
