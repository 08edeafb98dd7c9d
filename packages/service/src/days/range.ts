import { problem } from '@timekeeping/contract';
import type { Period } from '@timekeeping/rules';
import { daysBetween } from '@timekeeping/rules';

export function checkRange({ from, to }: Period, maxDays: number): void {
  if (to < from) throw problem('BAD_RANGE');
  if (daysBetween(from, to) >= maxDays) {
    throw problem('RANGE_TOO_LONG', { message: `Choose at most ${maxDays} days.`, data: { maxDays } });
  }
}
