import type { FormatterModule } from 'i18next';
import { localeOf } from './device';

const formats = new Map<string, Intl.NumberFormat>();

/** Writes each number in a text as the reader does. Only a `count` is grouped, since another may be a year. */
export const localNumbers: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format(value, _format, language = 'en', options) {
    if (typeof value !== 'number') return value;
    const useGrouping = options?.interpolationkey === 'count';
    const key = `${language} ${useGrouping}`;
    const format = formats.get(key) ?? new Intl.NumberFormat(localeOf(language), { useGrouping });
    formats.set(key, format);
    return format.format(value);
  },
};
