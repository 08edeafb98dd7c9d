import { highestRole, rankOf } from '@timekeeping/rules';
import { nearestManagers } from '../access/managers.ts';
import type { Reach } from '../access/reach.ts';
import type { Db } from '../db/database.ts';

/** A manager corrects directly only other people, of the same or a lower role in any of their branches. */
export async function mayCorrect(db: Db, { member, own, role }: Reach): Promise<boolean> {
  if (own || !role) return false;
  const seats = await db
    .selectFrom('memberships')
    .select('role')
    .where('personId', '=', member.personId)
    .where('status', '=', 'active')
    .execute();
  return rankOf(role) >= rankOf(highestRole(seats));
}

/** A manager reviews anyone in scope, and themselves only where nobody else could. */
export async function mayReview(db: Db, { member, own, role }: Reach): Promise<boolean> {
  return role !== null && (!own || (await nearestManagers(db, member)).length === 0);
}
