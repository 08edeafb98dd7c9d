export { useTranslation } from 'react-i18next';
export { errorMessage } from './errorMessage';
export { deviceTimeZone, useFormat } from './format';
export { i18n, LANGUAGES, type Language, setLanguage } from './i18n';
