import { problem } from '@timekeeping/contract';
import { addDays, instantOf, type Period } from '@timekeeping/rules';
import { companyTimeZone } from '../companies/time-zone.ts';
import type { Db } from '../db/database.ts';

export interface Dates extends Partial<Period> {
  companyId: string;
  timeZone?: string;
}

/** The instants of a range of dates, `until` being the first one past it. */
export async function spanOf(db: Db, { companyId, from, to, ...chosen }: Dates) {
  if (from && to && to < from) throw problem('BAD_RANGE');
  const timeZone = chosen.timeZone ?? (await companyTimeZone(db, companyId));
  return {
    timeZone,
    since: from ? instantOf(from, '00:00', timeZone) : 0,
    until: to ? instantOf(addDays(to, 1), '00:00', timeZone) : Number.MAX_SAFE_INTEGER,
  };
}
