import { fill } from '../languages.ts';

/** Keyed by the English sentence as the code writes it, with `{{1}}`, `{{2}}`… for the values in it. */
export type Sentences = Record<string, string>;

const PLACEHOLDER = /{{\d}}/;
/** How `describeIssue` names a field. */
const OF_FIELD = /^([\w.]+: )(.+)$/s;

const literally = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/**
 * Errors, validation messages and import problems are English in the API and in stored rows, and are put into the
 * reader's language where they are shown. A sentence that the catalogue lacks, as from a newer server, stays English.
 */
export function translatorOf(sentences: Sentences): (english: string) => string {
  const exact = new Map(Object.entries(sentences));
  const patterns = [...exact]
    .filter(([english]) => PLACEHOLDER.test(english))
    // "Choose at most {{1}} days." goes before "Choose at most {{1}}".
    .sort(([a], [b]) => b.length - a.length)
    .map(([english, text]) => ({
      pattern: new RegExp(`^${english.split(PLACEHOLDER).map(literally).join('(.*)')}$`, 's'),
      text,
    }));

  function translate(english: string): string | undefined {
    if (exact.has(english)) return exact.get(english);
    for (const { pattern, text } of patterns) {
      const values = pattern.exec(english);
      if (values) return fill(text, Object.fromEntries(values.entries()));
    }
    return undefined;
  }

  function translateIssue(issue: string): string {
    const [, field = '', message = issue] = OF_FIELD.exec(issue) ?? [];
    return field + (translate(message) ?? message);
  }

  return (english) =>
    OF_FIELD.test(english) ? english.split('; ').map(translateIssue).join('; ') : (translate(english) ?? english);
}
