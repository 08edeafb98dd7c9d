import { type Period, postingDate } from '@timekeeping/rules';
import type { Lock } from '@/data/periods';

/** The locks that touch a range, and whether they cover all of it. */
export function locksOn(locks: readonly Lock[], { from, to }: Period) {
  return {
    touching: locks.filter((lock) => lock.from <= to && from <= lock.to),
    locked: postingDate(locks, from) > to,
  };
}
