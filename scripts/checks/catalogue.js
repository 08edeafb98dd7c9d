/** @typedef {{ [key: string]: string | Catalogue }} Catalogue */

const PLURAL = /_(zero|one|two|few|many|other)$/;

/** @param {Catalogue} catalogue @returns {[string, string][]} */
const entriesOf = (catalogue, prefix = '') =>
  Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );

/** The singular may spell its number out. @param {string} key @param {string} text */
const placeholdersOf = (key, text) =>
  [...new Set(text.match(/{{.*?}}|\$t\(.*?\)/g))]
    .filter((name) => !(name === '{{count}}' && key.endsWith('_one')))
    .sort()
    .join(' ') || 'none';

/** Spanish and French have one more form for exact millions, which nothing here counts to. @param {string} language */
function pluralFormsOf(language) {
  const rules = new Intl.PluralRules(language);
  return [...new Set([1.5, ...Array(200).keys()].map((count) => rules.select(count)))];
}

/**
 * Each way in which a translation differs in shape from the English.
 * @param {Catalogue} english @param {Catalogue} translation @param {string} language
 */
export function catalogueProblems(english, translation, language) {
  const [source, found] = [new Map(entriesOf(english)), new Map(entriesOf(translation))];
  const forms = pluralFormsOf(language);
  const expected = new Map(source);
  for (const [key, text] of source) {
    const stem = key.replace(PLURAL, '');
    // A language may need plural forms where English has one text for every count.
    const isPlural =
      key.endsWith('_other') || (key === stem && text.includes('{{count}}') && found.has(`${key}_other`));
    if (!isPlural) continue;
    for (const dropped of [stem, `${stem}_one`]) expected.delete(dropped);
    for (const form of forms) expected.set(`${stem}_${form}`, source.get(`${stem}_${form}`) ?? text);
  }

  const faults = [...expected].flatMap(([key, text]) => {
    const translated = found.get(key);
    if (!translated?.trim()) {
      return `missing ${PLURAL.test(key) ? 'plural form' : 'key'} "${key}"${key === text ? '' : `: ${JSON.stringify(text)}`}`;
    }
    const [wanted, given] = [placeholdersOf(key, text), placeholdersOf(key, translated)];
    return wanted === given ? [] : `placeholders of "${key}" are ${given}, and in English ${wanted}`;
  });
  return [...faults, ...[...found.keys()].filter((key) => !expected.has(key)).map((key) => `extra key "${key}"`)];
}
