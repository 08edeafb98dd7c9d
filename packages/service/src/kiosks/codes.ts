import type { Credentials } from '../ports.ts';

const BASE64URL = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
export const DIGITS = '0123456789';
/** No I, O, 0 or 1, which people confuse, and no signs, which scanners type wrongly on other keyboard layouts. */
export const LEGIBLE = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** Each character of the alphabet is equally likely. */
export function randomCode(credentials: Credentials, alphabet: string, length: number): string {
  const evenBelow = BASE64URL.length - (BASE64URL.length % alphabet.length);
  let code = '';
  while (code.length < length) {
    for (const character of credentials.newSecret()) {
      const value = BASE64URL.indexOf(character);
      if (value < evenBelow) code += alphabet.charAt(value % alphabet.length);
    }
  }
  return code.slice(0, length);
}
