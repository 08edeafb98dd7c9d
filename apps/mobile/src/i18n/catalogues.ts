import type { Language, Sentences } from '@timekeeping/contract';
import deSentences from '@timekeeping/contract/sentences/de.json';
import esSentences from '@timekeeping/contract/sentences/es.json';
import frSentences from '@timekeeping/contract/sentences/fr.json';
import * as de from './locales/de';
import * as es from './locales/es';
import * as fr from './locales/fr';

export type Catalogues = Record<Exclude<Language, 'en'>, () => Promise<[{ words: object }, { default: Sentences }]>>;

export const CATALOGUES: Catalogues = {
  es: async () => [es, { default: esSentences }],
  de: async () => [de, { default: deSentences }],
  fr: async () => [fr, { default: frSentences }],
};
