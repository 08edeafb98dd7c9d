import { isLanguage, type Language } from '@timekeeping/contract';
import { getCalendars, getLocales } from 'expo-localization';

export const deviceTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

/** The first of the device's languages that the app has. */
export const deviceLanguage = (): Language =>
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find(isLanguage) ?? 'en';

/** A language as it is written in the device's region: en-GB is not en-US. */
export function localeOf(language: string): string {
  const locales = getLocales();
  const { regionCode } = locales.find(({ languageCode }) => languageCode === language) ?? locales[0];
  return regionCode ? `${language}-${regionCode}` : language;
}

/** Browsers do not tell the system's clock setting, so there the locale's habit decides. */
export const deviceUses24Hours = (): boolean =>
  getCalendars()[0].uses24hourClock ??
  !new Intl.DateTimeFormat(getLocales()[0].languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
