import { ALL_KINDS, HOUR_KINDS } from '@timekeeping/contract';
import { formatMinutes, type Minutes, NO_MINUTES } from '@timekeeping/rules';
import { type Cell, text } from './cells.ts';

export const BELOW_ZERO = { heading: 'Below zero', width: 44, style: 'indentedHeading' as const };

/** The durations that Excel cannot show in hours and minutes, in words. */
export function belowZero(some: Partial<Minutes>): Cell {
  const minutes = { ...NO_MINUTES, ...some };
  const kinds = ALL_KINDS.filter((kind) => minutes[kind] < 0);
  return text(
    kinds.map((kind) => `${HOUR_KINDS[kind].heading} ${formatMinutes(minutes[kind])}`).join(', '),
    'indented',
  );
}
