import { ALL_KINDS } from '@timekeeping/contract';
import { formatMinutes, type Minutes, NO_MINUTES } from '@timekeeping/rules';
import { type Cell, text } from './cells.ts';
import type { XlsxWords } from './columns.ts';

/** The durations that Excel cannot show in hours and minutes, in words. */
export function belowZero(words: XlsxWords, some: Partial<Minutes>): Cell {
  const minutes = { ...NO_MINUTES, ...some };
  const kinds = ALL_KINDS.filter((kind) => minutes[kind] < 0);
  return text(kinds.map((kind) => `${words.kinds[kind]} ${formatMinutes(minutes[kind])}`).join(', '), 'indented');
}
