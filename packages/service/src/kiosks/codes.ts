import type { Credentials } from '../ports.ts';

export const DIGITS = '0123456789';
/** No I, O, 0 or 1, which people confuse, and no signs, which scanners type wrongly on other keyboard layouts. */
export const LEGIBLE = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const randomCode = ({ randomBelow }: Credentials, alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet[randomBelow(alphabet.length)]).join('');
