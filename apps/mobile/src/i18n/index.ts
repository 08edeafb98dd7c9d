// Browsers run a module at its first use, and `useTranslation` needs this one without naming it.
import './i18n';

export { useTranslation } from 'react-i18next';
export { CLOCKS, type Clock, useClockChoice } from './clock';
export { deviceLanguage, deviceTimeZone } from './device';
export { errorMessage } from './errorMessage';
export { useFormat } from './format';
export { i18n } from './i18n';
export { setLanguage, translateSentence } from './languages';
