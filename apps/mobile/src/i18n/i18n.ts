import './plurals';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';
import { localNumbers } from './numbers';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

i18n
  .use(initReactI18next)
  .use(localNumbers)
  .init({
    resources: { en },
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React renders strings as text, so escaping here would show "O&#39;Brien".
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
