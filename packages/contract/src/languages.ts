/** Each is named in itself, so that someone who cannot read the current one can find theirs. */
export const LANGUAGES = { en: 'English', es: 'Español', de: 'Deutsch', fr: 'Français' } as const;
export type Language = keyof typeof LANGUAGES;

export const isLanguage = (code: unknown): code is Language => Object.keys(LANGUAGES).includes(code as string);

/** Puts values in a text's `{{placeholders}}`. */
export const fill = (text: string, values: Record<string, string | number>): string =>
  text.replace(/{{(\w+)}}/g, (_, name) => String(values[name] ?? ''));
