import { wordsIn } from '@timekeeping/service';

export function pdfWords(languageTag: string) {
  const { locale, uses12Hours, pdf } = wordsIn(languageTag);
  // With no region, English dates put the day first, as the other languages do.
  return { ...pdf, locale: locale === 'en' ? 'en-GB' : locale, uses12Hours };
}

export type Words = ReturnType<typeof pdfWords>;
