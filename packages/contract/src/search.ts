/** Letters that Unicode does not split into a base and an accent. */
const PLAIN: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ' };

/** Text without case or accents, so that "muller" finds "Müller". */
export const foldForSearch = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replace(/[ßæœøđłıς]/g, (letter) => PLAIN[letter] ?? letter);

/** A test of folded text: whether it holds every word that was typed, in any order. */
export function holdsWordsOf(search: string): (folded: string) => boolean {
  const words = foldForSearch(search).split(/\s+/).filter(Boolean);
  return (folded) => words.every((word) => folded.includes(word));
}
