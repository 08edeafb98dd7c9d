import { isLanguage, type Language } from '@timekeeping/contract';
import { de } from './de.ts';
import { en } from './en.ts';
import { es } from './es.ts';
import { fr } from './fr.ts';

const WORDS = { en, es, de, fr } satisfies Record<Language, typeof en>;
const TAG = /^([a-z]{2})(-(?:[a-z]{2}|\d{3}))?(?:-|$)/i;

/** The words for a language tag such as `es`, `de-AT` or `en-US-u-hc-h12`, or else the English ones. */
export function wordsIn(tag: string | null | undefined) {
  const [, code, region = ''] = TAG.exec(tag ?? '') ?? [];
  const asked = code?.toLowerCase();
  const language = isLanguage(asked) ? asked : 'en';
  const locale = language === asked ? language + region : language;
  return { language, locale, uses12Hours: Boolean(tag?.includes('-hc-h12')), ...WORDS[language] };
}

export type Words = ReturnType<typeof wordsIn>;
