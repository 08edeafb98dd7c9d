import type { OwnMembership, Viewer } from '../access/viewer.ts';
import { signedIn } from '../procedure.ts';
import { judgePunches } from './judge.ts';
import type { Upload } from './record.ts';

/**
 * A phone that is offline does not know that its owner was removed or moved. What they punched while a member is
 * still their wages, and so is what they punch for their old branch while they work at another.
 */
export function membershipFor(
  viewer: Viewer,
  { membershipId, deviceTime }: Pick<Upload, 'membershipId' | 'deviceTime'>,
): OwnMembership | undefined {
  const member = viewer.memberships.find((own) => own.membershipId === membershipId);
  if (!member || member.active) return member;
  if (member.removedAt === null) return undefined;
  const stillEmployed = viewer.memberships.some(({ active, personId }) => active && personId === member.personId);
  return stillEmployed || deviceTime <= member.removedAt ? member : undefined;
}

export const upload = signedIn.punches.upload.handler(({ input, context: { service, viewer } }) =>
  judgePunches(service, input, (punch) => {
    const member = membershipFor(viewer, punch);
    return member && { member, origin: { source: 'self', madeBy: member.personId, afterRemoval: !member.active } };
  }),
);
