import { highestRole, rankOf } from '@timekeeping/rules';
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
