import { REVIEW_BADGE_LIMIT, REVIEW_KINDS, type ReviewKind } from '@timekeeping/contract';
import type { Db } from '../db/database.ts';
import type { Waiting } from './waiting.ts';

export async function countByKind(db: Db, { requests, allFindings }: Waiting) {
  const pending = await requests.clearSelect().select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  const open = await db
    .selectFrom(allFindings.as('item'))
    .select(['kind', db.fn.countAll<number>().as('count')])
    .groupBy('kind')
    .execute();
  const counts = new Map<ReviewKind, number>(open.map(({ kind, count }) => [kind, count])).set(
    'request',
    pending.count,
  );
  const kinds = REVIEW_KINDS.map((kind) => ({ kind, count: counts.get(kind) ?? 0 })).filter(({ count }) => count > 0);
  return { total: kinds.reduce((sum, { count }) => sum + count, 0), kinds };
}

/** Every manager's app asks for this all day, so it stops counting where a badge stops showing. */
export async function countForBadge({ requests, leave, findings }: Waiting): Promise<number> {
  const pending = await requests.clearSelect().select('corrections.id').limit(REVIEW_BADGE_LIMIT).execute();
  const open = await findings.limit(REVIEW_BADGE_LIMIT - pending.length).execute();
  const asked = await leave
    .select('id')
    .limit(REVIEW_BADGE_LIMIT - pending.length - open.length)
    .execute();
  return pending.length + open.length + asked.length;
}
