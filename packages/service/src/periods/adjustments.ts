import {
  type LocalDate,
  type Minutes,
  NO_MINUTES,
  type Period,
  postingDate,
  sameMinutes,
  totalsOf,
} from '@timekeeping/rules';
import { companyRules } from '../companies/rules.ts';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import type { MemberKeys } from '../members/tables.ts';

/** A whole company, or one person in it. */
export interface Whose {
  companyId: string;
  personId?: string | null;
}

export interface Adjustment extends MemberKeys, Minutes {
  date: LocalDate;
  postedOn: LocalDate;
}

export const whoseColumns = ({ companyId, personId }: Whose) => (personId ? { companyId, personId } : { companyId });

/**
 * The changes to locked days that are paid with this range. What is still owed for a day is the day as it derives now,
 * less the day as it was locked, less what later locks have paid for it.
 */
export async function adjustmentsIn(db: Db, whose: Whose, { from, to }: Period): Promise<Adjustment[]> {
  const { locks } = await companyRules(db, whose.companyId);
  if (!locks.some((lock) => lock.to < to)) return [];
  const keys = ['companyId', 'personId', 'membershipId', 'date'] as const;

  const paidRows = await db
    .selectFrom('paid_adjustments')
    .select([...keys, 'postedOn', 'minutes'])
    .where((eb) => eb.and(whoseColumns(whose)))
    .execute();
  const paid = paidRows.map(({ minutes, ...row }) => ({ ...row, ...fromJson(minutes) }));
  const paidFor = new Map<string, Minutes>();
  for (const row of paid) {
    const key = row.date + row.membershipId;
    paidFor.set(key, totalsOf([paidFor.get(key) ?? NO_MINUTES, row]));
  }

  const changedDays = await db
    .selectFrom('days')
    .select([...keys, 'record', 'liveRecord'])
    .where((eb) => eb.and(whoseColumns(whose)))
    .where('liveRecord', 'is not', null)
    .execute();
  const owed = changedDays.map(({ record, liveRecord, ...row }) => {
    const live = (liveRecord && fromJson(liveRecord)) ?? NO_MINUTES;
    const settled = [fromJson(record), paidFor.get(row.date + row.membershipId) ?? NO_MINUTES];
    return { ...row, postedOn: postingDate(locks, row.date), ...totalsOf([live], settled) };
  });

  return [...paid, ...owed.filter((minutes) => !sameMinutes(minutes, NO_MINUTES))]
    .filter(({ postedOn }) => from <= postedOn && postedOn <= to)
    .sort((a, b) => a.date.localeCompare(b.date) || a.postedOn.localeCompare(b.postedOn));
}
