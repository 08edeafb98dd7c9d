import { LANGUAGES, type Language, setLanguage } from '@/i18n';
import { keyValue } from '@/platform/key-value';

const KEY = 'language';

/** The choice belongs to the device, so that Sign-in is in it too. */
export function chooseLanguage(language: Language): void {
  keyValue.set(KEY, language);
  setLanguage(language);
}

export function restoreLanguage(): void {
  const chosen = LANGUAGES.find(({ code }) => code === keyValue.get(KEY));
  if (chosen) setLanguage(chosen.code);
}
