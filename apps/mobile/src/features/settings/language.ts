import { isLanguage, type Language } from '@timekeeping/contract';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { CLOCKS, type Clock, deviceLanguage, errorMessage, i18n, setLanguage, useClockChoice } from '@/i18n';
import { keyValue } from '@/platform/key-value';
import { toast } from '@/ui';

/** False while the first language loads, so that no screen flashes up in English. */
export const useLanguageIsReady = create(() => true);

/** The choice belongs to the device, so that Sign-in is in it too. */
export async function chooseLanguage(language: Language): Promise<void> {
  try {
    await setLanguage(language);
    keyValue.set('language', language);
  } catch (error) {
    toast.error(errorMessage(error));
  }
}

export function chooseClock(clock: Clock): void {
  keyValue.set('clock', clock);
  useClockChoice.setState(clock);
}

export function restoreLanguage(): void {
  if (Platform.OS === 'web') i18n.on('languageChanged', (lang) => document.documentElement.setAttribute('lang', lang));
  useClockChoice.setState(CLOCKS.find((clock) => clock === keyValue.get('clock')) ?? 'device');
  const chosen = keyValue.get('language');
  const language = isLanguage(chosen) ? chosen : deviceLanguage();
  if (language === 'en') return;
  useLanguageIsReady.setState(false);
  // A language that fails to load must not keep anyone from punching.
  setLanguage(language)
    .catch(console.warn)
    .finally(() => useLanguageIsReady.setState(true));
}
