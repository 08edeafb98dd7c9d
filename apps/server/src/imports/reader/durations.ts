import { HOUR, MINUTE } from '@timekeeping/rules';
import { quoted, Unreadable } from './reading.ts';

/** One thing that a written duration can mean, and how far rounding may have moved it. */
export interface Duration {
  ms: number;
  slack: number;
}

const number = (text = '0') => Number(text.replace(',', '.'));

/** A bare number has a meaning for each of `units`. */
export function readDuration(cell: string, units: readonly number[]): Duration[] {
  const text = cell.slice(0, 40).normalize('NFKC').toLowerCase();
  const [, hours, minutes, seconds] =
    /^(\d+):([0-5]\d)(?::([0-5]\d))?(?: ?h)?$/.exec(text) ??
    /^(?=.*[hm])(?:(\d+(?:[.,]\d+)?) ?h[a-z]*\.? ?)?(?:(\d+) ?(?:m[a-z]*\.?)?)?$/.exec(text) ??
    [];
  if (hours ?? minutes)
    return [{ ms: number(hours) * HOUR + number(minutes) * MINUTE + number(seconds) * 1000, slack: MINUTE }];

  const [bare, decimals = ''] = /^(?=.*\d)\d*(?:[.,](\d*))?$/.exec(text) ?? [];
  if (!bare) throw new Unreadable(`${quoted(cell)} is not a length of time. Write it like 0:30.`);
  return units.map((unit) => ({ ms: number(bare) * unit, slack: MINUTE + (decimals.length === 1 ? unit / 20 : 0) }));
}

export const matches = (meanings: Duration[], ms: number) =>
  meanings.some((meaning) => Math.abs(meaning.ms - ms) <= meaning.slack);

export const namesHours = (heading: string) =>
  /(hours?|hrs?|(?<!lunc|lengt)h|decimal|stunden|horas|heures)$/.test(heading);

/** The shortest break that a bare number of minutes is taken for, and so the end of those taken for hours. */
const FEW = 5;

/** A break's possible lengths. Products write "30" for minutes and "0.5" for hours, which leaves "1" open. */
export function readBreak(cell: string, heading: string): number[] {
  if (/^(|-|none|n\/a)$/i.test(cell)) return [0];
  const value = number(cell);
  const units = () => {
    if (/min/.test(heading)) return [MINUTE];
    if (namesHours(heading) || (value < FEW && !Number.isInteger(value))) return [HOUR];
    return value >= FEW || value === 0 ? [MINUTE] : [HOUR, MINUTE];
  };
  return readDuration(cell, units()).map(({ ms }) => ms);
}
