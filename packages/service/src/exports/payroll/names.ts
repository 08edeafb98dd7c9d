const LAST_COMMA_FIRST = /^([^,]+),(?!\s*(?:jr|sr|ii|iii|iv)\.?$)([^,]+)$/i;
const FIRST_LAST = /^([^\s,]+)\s+([^\s,]+)$/;

/** Null where it would be a guess: nothing tells whether the middle of "Ana García López" is a first or a last name. */
export function splitName(name: string): [last: string, first: string] | null {
  const [, last, first] = LAST_COMMA_FIRST.exec(name) ?? [];
  if (last && first) return [last.trim(), first.trim()];
  const [, given, family] = FIRST_LAST.exec(name) ?? [];
  return given && family ? [family, given] : null;
}
