import { en } from './en.ts';

const WORDS = new Map<string, typeof en>([['en', en]]);

/** The words in a reader's language, or else in English. */
export function wordsIn(language: string | null) {
  const locale = [language, language?.split('-')[0]].find((tag) => tag && WORDS.has(tag)) ?? 'en';
  return { locale, ...(WORDS.get(locale) ?? en) };
}
