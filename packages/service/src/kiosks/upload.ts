import { DAY } from '@timekeeping/rules';
import { isErased, selectRequests } from '../privacy/requests.ts';
import { open } from '../procedure.ts';
import { judgePunches } from '../punches/judge.ts';
import { kioskOf } from './device.ts';

/** A kiosk has no more to say of a punch than whose it is, what and when. */
const BARE = { note: null, lat: null, lng: null, mocked: null };

export const upload = open.kiosks.upload.handler(async ({ input, context: { service } }) => {
  const { id: kioskId, companyId, branchId, revokedAt, lastSeenAt } = await kioskOf(service, input.secret);
  // A kiosk sends its queue whenever it is in touch, so a revoked one holds nothing from long before its last contact.
  const earliest = revokedAt === null ? 0 : (lastSeenAt ?? revokedAt) - DAY;
  const { db } = service.store;
  const seats = db
    .selectFrom('memberships')
    .select(['id as membershipId', 'companyId', 'personId', 'branchId', 'status', 'removedAt'])
    .where((eb) => eb.and({ companyId, branchId }));

  return judgePunches(service, input, async ({ membershipId, deviceTime }) => {
    const member = await seats.where('id', '=', membershipId).executeTakeFirst();
    if (!member || (member.status !== 'active' && member.removedAt === null)) return undefined;
    // A kiosk that is offline knows of neither end. What was punched before it is still wages, but is looked at.
    const ends = [revokedAt, member.status === 'active' ? null : member.removedAt].filter((end) => end !== null);
    if (deviceTime < earliest || ends.some((end) => deviceTime > end)) return undefined;
    const requests = selectRequests(db).where('r.personId', '=', member.personId);
    if (member.status !== 'active' && (await requests.execute()).some(isErased)) return undefined;
    return {
      member,
      origin: { ...BARE, source: 'kiosk', kioskId, madeBy: member.personId, afterRemoval: ends.length > 0 },
    };
  });
});
