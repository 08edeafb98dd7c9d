import type { AlertKind } from '@timekeeping/contract';
import { addDays, HOUR, type Instant, localDate, roleOver } from '@timekeeping/rules';
import { ownMemberships, selectAccounts } from '../access/viewer.ts';
import { alertOutcome } from '../alerts/outcome.ts';
import type { Db } from '../db/database.ts';
import { groupBy } from '../db/group.ts';
import { selectMembers } from '../members/member.ts';

export const NEWS_FOR = 12 * HOUR;

/** After downtime or a late upload these are raised now, though about days long past. */
const NEWS_OF_A_DAY: AlertKind[] = ['late', 'no_show', 'missing_punch'];
const NEWS_FOR_DAYS = 2;

export type LiveAlert = Awaited<ReturnType<typeof alertsThatMatter>>[number];

/** Those of the alerts that are open, unread and recent, and whose reader has an account and may still see them. */
export async function alertsThatMatter(db: Db, ids: string[], now: Instant) {
  if (ids.length === 0) return [];
  const oldestDay = addDays(localDate(now, 'UTC'), -NEWS_FOR_DAYS);
  const alerts = await selectMembers(db)
    .innerJoin('alerts', 'alerts.membershipId', 'memberships.id')
    .innerJoin('companies', 'companies.id', 'alerts.companyId')
    .innerJoin('people as reader', 'reader.id', 'alerts.recipientId')
    .innerJoin('users', 'users.id', 'reader.userId')
    .leftJoin('user_languages', 'user_languages.userId', 'users.id')
    .select(['alerts.id', 'alerts.kind', 'alerts.date', 'alerts.recipientId', 'companies.name as companyName'])
    .select(['users.id as readerId', 'users.email as readerEmail', 'user_languages.language'])
    .select(alertOutcome)
    .where('alerts.id', 'in', ids)
    .where('alerts.readAt', 'is', null)
    .where('alerts.resolvedAt', 'is', null)
    .where('alerts.createdAt', '>', now - NEWS_FOR)
    .where((eb) => eb('alerts.kind', 'not in', NEWS_OF_A_DAY).or('alerts.date', '>=', oldestDay))
    .execute();
  if (alerts.length === 0) return [];

  // Seats as a request would find them, so a manager who still owes two-step sign-in hears only of themselves.
  const readerIds = [...new Set(alerts.map(({ readerId }) => readerId))];
  const readers = ownMemberships(await selectAccounts(db).where('users.id', 'in', readerIds).execute());
  const seatsOf = groupBy(
    readers.filter(({ active }) => active),
    ({ personId }) => personId,
  );
  return alerts.filter((alert) => {
    const seats = seatsOf.get(alert.recipientId);
    return seats && (alert.personId === alert.recipientId || roleOver(seats, alert));
  });
}
