// Usage: node scripts/checks/words.js [LANGUAGE…]
import { build } from 'esbuild';
import { root } from '../checkout/project.js';
import { catalogueProblems } from './catalogue.js';
import { sentencesInCode } from './sentences.js';

/** Bundled, since Node cannot import the app's modules as they are. @param {string} file */
async function load(file) {
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: [file],
    bundle: true,
    write: false,
    format: 'esm',
  });
  return import(`data:text/javascript,${encodeURIComponent(outputFiles[0]?.text ?? '')}`);
}

/** A catalogue is its file's only export. @param {string} file */
const catalogueIn = async (file) => {
  const exported = await load(file);
  return exported.default ?? Object.values(exported)[0];
};

const { LANGUAGES } = await load('packages/contract/src/languages.ts');
const named = process.argv.slice(2);
const languages = named.length > 0 ? named : Object.keys(LANGUAGES).filter((language) => language !== 'en');

const SENTENCES = 'packages/contract/src/sentences/*.json';
const CATALOGUES = [
  'apps/mobile/src/i18n/locales/*/index.ts',
  'apps/mobile/locales/*.json',
  'packages/service/src/words/*.ts',
  SENTENCES,
];

for (const path of CATALOGUES) {
  const english = path === SENTENCES ? sentencesInCode() : await catalogueIn(path.replace('*', 'en'));
  for (const language of languages) {
    const file = path.replace('*', language);
    for (const problem of catalogueProblems(english, await catalogueIn(file), language)) {
      console.error(`${file}: ${problem}`);
      process.exitCode = 1;
    }
  }
}
