import { periodProblem } from '@timekeeping/contract';
import type { Period } from '@timekeeping/rules';
import { overlaps } from '@timekeeping/rules';
import type { Db } from '../db/database.ts';

/** The locks in force, oldest range first. */
export const locksOf = (db: Db, companyId: string) =>
  db
    .selectFrom('period_locks as lock')
    .innerJoin('people', 'people.id', 'lock.lockedBy')
    .select(['lock.id', 'lock.from', 'lock.to', 'lock.lockedAt', 'people.name as lockedBy'])
    .where('lock.companyId', '=', companyId)
    .where('lock.reopenedAt', 'is', null)
    .orderBy('lock.from')
    .execute();

/** With no `to`, the range has no end. */
export async function refuseIfLocked(
  db: Db,
  companyId: string,
  { from, to = '9999-12-31' }: Partial<Period> & { from: string },
) {
  const locks = await locksOf(db, companyId);
  if (locks.some((lock) => overlaps(lock, { from, to }))) throw periodProblem('PERIOD_LOCKED');
}

/** A locked day's times are shown in its branch's zone, so the zone is part of what was locked. */
export async function refuseIfBranchLocked(db: Db, companyId: string, branchId: string) {
  const { from } = await db
    .selectFrom('memberships')
    .innerJoin('days', (join) =>
      join.onRef('days.personId', '=', 'memberships.personId').onRef('days.membershipId', '=', 'memberships.id'),
    )
    .select((eb) => eb.fn.min<string | null>('days.date').as('from'))
    .where('memberships.companyId', '=', companyId)
    .where('memberships.branchId', '=', branchId)
    .executeTakeFirstOrThrow();
  if (from) await refuseIfLocked(db, companyId, { from });
}
