// Hermes has no Intl.PluralRules. A new language adds its locale data here.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
