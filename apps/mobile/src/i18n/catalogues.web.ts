import type { Catalogues } from './catalogues';

/** Each is loaded when it is chosen, and the service worker keeps it. */
export const CATALOGUES: Catalogues = {
  es: () => Promise.all([import('./locales/es'), import('@timekeeping/contract/sentences/es.json')]),
  de: () => Promise.all([import('./locales/de'), import('@timekeeping/contract/sentences/de.json')]),
  fr: () => Promise.all([import('./locales/fr'), import('@timekeeping/contract/sentences/fr.json')]),
};
