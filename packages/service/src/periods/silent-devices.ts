import { addDays, DAY, type Instant, instantOf, type Period } from '@timekeeping/rules';
import type { Db } from '../db/database.ts';
import { byMembership } from '../db/group.ts';
import type { Member } from '../members/member.ts';
import { rowsFor } from './rows-for.ts';

/** An app sends its queue in order whenever it can, so a renewed session or an upload shows that it held nothing older. */
async function appsSeenAt(db: Db, people: { personId: string }[]) {
  const times = db
    .selectFrom('people')
    .innerJoin('sessions', 'sessions.userId', 'people.userId')
    .select((eb) => [
      'people.id',
      eb.fn.max('sessions.refreshedAt').as('refreshedAt'),
      eb
        .selectFrom('punches')
        .select('serverTime')
        .whereRef('personId', '=', 'people.id')
        .where('source', '=', 'self')
        .orderBy('deviceTime', 'desc')
        .limit(1)
        .as('uploadedAt'),
    ])
    .groupBy('people.id');
  const rows = await rowsFor(people, (ids) => times.where('people.id', 'in', ids));
  return new Map(rows.map(({ id, refreshedAt, uploadedAt }) => [id, Math.max(refreshedAt, uploadedAt ?? 0)]));
}

/** The leads who punched for each member in the period, give or take a day for the time zone. */
function leadsIn(db: Db, members: Member[], { from, to }: Period) {
  const leads = db
    .selectFrom('punches')
    .innerJoin('people as lead', 'lead.id', 'punches.madeBy')
    .select(['punches.membershipId', 'lead.id as personId', 'lead.name'])
    .distinct()
    .where('punches.deviceTime', '>=', Date.parse(from) - DAY)
    .where('punches.deviceTime', '<', Date.parse(to) + 2 * DAY)
    .where('punches.source', '=', 'crew');
  return rowsFor(members, (ids) => leads.where('punches.personId', 'in', ids));
}

/** The kiosks at which each member can punch, of those last seen before `before`. */
function kiosksOf(db: Db, members: Member[], before: Instant) {
  const kiosks = db
    .selectFrom('memberships as seat')
    .innerJoin('kiosk_keys as keys', 'keys.personId', 'seat.personId')
    .innerJoin('kiosks', 'kiosks.branchId', 'seat.branchId')
    .select(['seat.id as membershipId', 'kiosks.id', 'kiosks.name', 'kiosks.lastSeenAt'])
    .where((eb) => eb('keys.pinVerifier', 'is not', null).or('keys.badgeDigest', 'is not', null))
    .where('kiosks.revokedAt', 'is', null)
    .where('kiosks.lastSeenAt', '<', before)
    .$narrowType<{ lastSeenAt: Instant }>();
  return rowsFor(members, (ids) => kiosks.where('seat.personId', 'in', ids));
}

/** The devices that may still hold a member's punches, as they have not been online since the period ended. */
export async function silentDevicesIn(db: Db, members: Member[], period: Period, now: Instant) {
  const dayAfter = addDays(period.to, 1);
  const leads = await leadsIn(db, members, period);
  const seenAt = await appsSeenAt(db, [...members, ...leads]);
  const leadsOf = byMembership(leads);
  const kiosksAt = byMembership(await kiosksOf(db, members, Date.parse(dayAfter) + DAY));

  return (member: Member, timeZone: string) => {
    const endsAt = instantOf(dayAfter, '00:00', timeZone);
    if (member.status !== 'active' || now < endsAt) return [];
    const app = (kind: 'own' | 'lead', id: string, name: string) => ({
      kind,
      id,
      name,
      lastSeenAt: seenAt.get(id) ?? now,
    });
    return (
      [
        app('own', member.personId, member.name),
        ...kiosksAt(member).map((kiosk) => ({ ...kiosk, kind: 'kiosk' as const })),
        ...leadsOf(member).map(({ personId, name }) => app('lead', personId, name)),
      ]
        .filter(({ lastSeenAt }) => lastSeenAt < endsAt)
        // A worker reads this too, and has no business knowing when their lead was online.
        .map((device) => (device.kind === 'lead' ? { ...device, lastSeenAt: null } : device))
    );
  };
}
