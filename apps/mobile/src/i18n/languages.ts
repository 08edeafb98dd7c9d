import { type Language, translatorOf } from '@timekeeping/contract';
import { CATALOGUES } from './catalogues';
import { i18n } from './i18n';

const translators = new Map<string, (english: string) => string>();

async function load(language: keyof typeof CATALOGUES): Promise<void> {
  const [screens, sentences] = await CATALOGUES[language]();
  for (const [namespace, words] of Object.entries(screens.words)) i18n.addResourceBundle(language, namespace, words);
  translators.set(language, translatorOf(sentences.default));
}

let wanted: Language;

/** Fails, and changes nothing, if the language cannot be fetched. */
export async function setLanguage(language: Language): Promise<void> {
  wanted = language;
  if (language !== 'en' && !translators.has(language)) await load(language);
  if (wanted === language) await i18n.changeLanguage(language);
}

/** An error, a validation message or an import problem, which arrives in English, in the reader's language. */
export const translateSentence = (english: string): string => translators.get(i18n.language)?.(english) ?? english;
