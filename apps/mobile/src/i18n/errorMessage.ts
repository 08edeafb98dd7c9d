import { i18n } from './i18n';
import { translateSentence } from './languages';

// Each runtime words a failed fetch differently: Chromium, Firefox, Safari, React Native and expo/fetch.
const FETCH_FAILURE = /failed to fetch|networkerror|load failed|network request|fetch failed/i;

/** One sentence for a person: what happened and what to do. */
export function errorMessage(error: unknown): string {
  const { code, name, message } = Object(error) as Record<string, unknown>;
  const own = typeof message === 'string' ? message : '';
  const translated: unknown = typeof code === 'string' && i18n.t(`errors:${code}`, { defaultValue: '' });
  if (translated && typeof translated === 'string') return translated;
  if (name === 'TimeoutError' || name === 'AbortError' || FETCH_FAILURE.test(own)) return i18n.t('errors:network');
  return translateSentence(own) || i18n.t('errors:unknown');
}
