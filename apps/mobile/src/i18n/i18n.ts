import './plurals';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Each language is named in itself, so that someone who cannot read the current one can find theirs. */
export const LANGUAGES = [{ code: 'en', name: 'English' }] as const;
export type Language = (typeof LANGUAGES)[number]['code'];

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text, so escaping here would show "O&#39;Brien".
  interpolation: { escapeValue: false },
});

export async function setLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
}
